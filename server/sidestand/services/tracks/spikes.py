"""Removes single wrong fixes that a long interval makes look reachable."""

import numpy as np

from sidestand.services.tracks.fixes import Fixes, compute_norms

MIN_SPIKE_METERS = 300
MIN_SPIKE_SPEED_RATIO = 2


def remove_spikes(fixes: Fixes) -> Fixes:
    """Drop each fix that is far from both neighbours, if no reported speed explains that."""
    leg_meters = np.minimum(fixes.step_meters[:-1], fixes.step_meters[1:])
    indices = np.flatnonzero(leg_meters > MIN_SPIKE_METERS) + 1
    chord_meters = compute_norms(fixes.ecef[indices + 1] - fixes.ecef[indices - 1])
    leg_kmh = np.minimum(fixes.step_kmh[indices - 1], fixes.step_kmh[indices])
    reported_kmh = np.max([fixes.speed_kmh[indices + offset] for offset in (-1, 0, 1)], axis=0)
    is_spike = (leg_meters[indices - 1] > chord_meters + MIN_SPIKE_METERS) & (
        leg_kmh > MIN_SPIKE_SPEED_RATIO * reported_kmh
    )
    if not is_spike.any():
        return fixes
    return fixes[np.delete(np.arange(len(fixes)), indices[is_spike])]
