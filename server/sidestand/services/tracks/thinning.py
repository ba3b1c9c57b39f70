"""Removes the distance that position noise adds while the vehicle is slow."""

import numpy as np

from sidestand.services.tracks.fixes import KMH_PER_METER_PER_SECOND, Fixes, compute_prefix_sums
from sidestand.services.tracks.trend import compute_trend

SLOW_WINDOW_SECONDS = 10
MAX_SLOW_KMH = 7
SLOW_FIX_SPACING_METERS = 20


def thin_slow_fixes(fixes: Fixes) -> Fixes:
    """Keep slow fixes only every few metres of progress, since shorter steps are mostly noise."""
    is_candidate = (fixes.step_seconds <= 2 * SLOW_WINDOW_SECONDS) & (
        np.minimum(fixes.speed_kmh[:-1], fixes.speed_kmh[1:]) < MAX_SLOW_KMH
    )
    if not is_candidate.any():
        return fixes
    trend_kmh = np.full(len(is_candidate), float(MAX_SLOW_KMH))
    trend = compute_trend(fixes, np.flatnonzero(is_candidate), SLOW_WINDOW_SECONDS)
    trend_kmh[is_candidate] = trend.speed_kmh
    is_slow = trend_kmh < MAX_SLOW_KMH
    progress = compute_prefix_sums(trend_kmh / KMH_PER_METER_PER_SECOND * fixes.step_seconds)
    has_progressed = np.diff(progress // SLOW_FIX_SPACING_METERS) > 0
    is_dropped = is_slow[:-1] & is_slow[1:] & ~has_progressed[:-1]
    return fixes[~np.pad(is_dropped, 1)]
