"""Removes the distance that position noise adds while the vehicle is slow."""

from typing import NamedTuple

import numpy as np

from sidestand.services.tracks.fixes import (
    KMH_PER_METER_PER_SECOND,
    Fixes,
    Floats,
    Mask,
    compute_prefix_sums,
)
from sidestand.services.tracks.trend import compute_trend

MAX_SLOW_KMH = 7
NOISY_STEP_KMH = 10


class ThinningScale(NamedTuple):
    window_seconds: float
    max_step_seconds: float
    spacing_meters: float


FINE_SCALE = ThinningScale(window_seconds=10, max_step_seconds=20, spacing_meters=20)
COARSE_SCALE = ThinningScale(window_seconds=60, max_step_seconds=45, spacing_meters=80)


def thin_slow_fixes(fixes: Fixes) -> Fixes:
    """Keep slow fixes only every few metres of progress, since shorter steps are mostly noise.

    The coarse scale also flattens turns, so it applies only where noise makes the steps faster
    than the reported speed.
    """
    is_reported_slow = compute_reported_speeds(fixes) < MAX_SLOW_KMH
    noisy_step_count = np.count_nonzero(fixes.step_kmh[is_reported_slow] > NOISY_STEP_KMH)
    if noisy_step_count > np.count_nonzero(is_reported_slow) / 2:
        fixes = thin_steps(fixes, is_reported_slow, COARSE_SCALE)
    return thin_steps(fixes, ~(compute_reported_speeds(fixes) >= MAX_SLOW_KMH), FINE_SCALE)


def compute_reported_speeds(fixes: Fixes) -> Floats:
    return np.minimum(fixes.speed_kmh[:-1], fixes.speed_kmh[1:])


def thin_steps(fixes: Fixes, is_candidate: Mask, scale: ThinningScale) -> Fixes:
    is_candidate = is_candidate & (fixes.step_seconds <= scale.max_step_seconds)
    if not (is_candidate[:-1] & is_candidate[1:]).any():
        return fixes
    trend = compute_trend(fixes, np.flatnonzero(is_candidate), scale.window_seconds)
    trend_kmh = np.full(len(is_candidate), float(MAX_SLOW_KMH))
    trend_kmh[is_candidate] = trend.speed_kmh
    is_slow = trend_kmh < MAX_SLOW_KMH
    progress = compute_prefix_sums(trend_kmh / KMH_PER_METER_PER_SECOND * fixes.step_seconds)
    has_progressed = np.diff(progress // scale.spacing_meters) > 0
    is_dropped = is_slow[:-1] & is_slow[1:] & ~has_progressed[:-1]
    return fixes[~np.pad(is_dropped, 1)]
