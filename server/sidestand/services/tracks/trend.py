"""Low-pass motion: how the mean position changes across a step."""

from typing import NamedTuple

import numpy as np

from sidestand.services.tracks.fixes import (
    KMH_PER_METER_PER_SECOND,
    Fixes,
    Floats,
    Indices,
    compute_norms,
    compute_prefix_sums,
)


class Trend(NamedTuple):
    """For each step, a window of fixes before it compared with a window after it."""

    center: Floats
    shift_meters: Floats
    speed_kmh: Floats
    spread_meters: Floats


def compute_trend(fixes: Fixes, steps: Indices, window_seconds: float) -> Trend:
    """Average the fixes within `window_seconds` before and after `steps`, at least one each."""
    seconds = fixes.epoch_seconds - fixes.epoch_seconds[0]
    middles = steps + 1
    starts = np.searchsorted(seconds, seconds[steps] - window_seconds)
    stops = np.searchsorted(seconds, seconds[middles] + window_seconds, side="right")
    counts_before, counts_after, counts = middles - starts, stops - middles, stops - starts

    def compute_mean_and_shift(values: Floats) -> tuple[Floats, Floats]:
        sums = compute_prefix_sums(values)
        middle_sums = sums[middles]
        before, after = middle_sums - sums[starts], sums[stops] - middle_sums
        return (before + after) / counts, after / counts_after - before / counts_before

    # Offsets from the first fix keep the sums of squares within float64's precision.
    offsets = fixes.ecef - fixes.ecef[0]
    means, shifts = zip(*map(compute_mean_and_shift, offsets.T), strict=True)
    mean_offsets = np.array(means).T
    mean_squares, _ = compute_mean_and_shift(compute_norms(offsets) ** 2)
    _, shift_seconds = compute_mean_and_shift(seconds)
    shift_meters = compute_norms(np.array(shifts).T)
    return Trend(
        center=mean_offsets + fixes.ecef[0],
        shift_meters=shift_meters,
        speed_kmh=shift_meters / shift_seconds * KMH_PER_METER_PER_SECOND,
        spread_meters=np.sqrt((mean_squares - compute_norms(mean_offsets) ** 2).clip(min=0)),
    )
