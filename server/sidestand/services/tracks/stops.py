"""Finds the periods in which the vehicle stays in one position."""

import numpy as np

from sidestand.services.tracks.change_points import split_by_position
from sidestand.services.tracks.fixes import (
    Fixes,
    Floats,
    Indices,
    Mask,
    compute_norms,
    compute_prefix_sums,
    find_runs,
    find_steps_near_in_time,
    mark_runs,
    split_at_steps,
)
from sidestand.services.tracks.motion import (
    DRIFT_DIAMETER_METERS,
    DRIFT_RADIUS_METERS,
    MIN_RIDING_KMH,
    MIN_ROLLING_KMH,
)
from sidestand.services.tracks.trend import Trend, compute_trend

# The longer window finds drift that is smooth enough to resemble a slow push for a minute.
STATIONARY_WINDOWS_SECONDS = (60, 600)
MAX_STATIONARY_KMH = 1.5
MAX_PAUSE_SECONDS = 15 * 60
MIN_PAUSE_DRIFT_METERS = 10
MIN_EXCURSION_METERS = 300
MIN_EXCURSION_FIX_COUNT = 3
# A U-turn also looks stationary, but only briefly.
MIN_STOP_SECONDS = 60


def find_stops(fixes: Fixes, is_rolling: Mask) -> list[slice]:
    """Return the fixes that are certainly within each stop, without its arrival and departure."""
    steps, centers = find_stationary_steps(fixes, is_rolling)
    if len(steps) == 0:
        return []
    start_seconds, end_seconds = fixes.epoch_seconds[steps], fixes.epoch_seconds[steps + 1]

    def is_long(span: slice) -> bool:
        return bool(end_seconds[span.stop - 1] - start_seconds[span.start] >= MIN_STOP_SECONDS)

    groups = split_at_steps(find_trips_between(fixes, is_rolling, steps, centers))
    return [
        slice(steps[span.start], steps[span.stop - 1] + 2)
        for group in filter(is_long, groups)
        for span in filter(is_long, split_by_position(centers, group))
    ]


def find_stationary_steps(fixes: Fixes, is_rolling: Mask) -> tuple[Indices, Floats]:
    """Return the steps in which the vehicle is at rest, and an estimate of its position in each."""
    is_stationary = find_pause_steps(fixes, is_rolling)
    centers = fixes.ecef[:-1].copy(order="K")
    candidates = np.flatnonzero(~is_rolling & ~is_stationary)
    for window_seconds in STATIONARY_WINDOWS_SECONDS:
        trend = compute_trend(fixes, candidates, window_seconds)
        is_trendless = has_no_trend(trend)
        is_stationary[candidates[is_trendless]] = True
        centers[candidates[is_trendless]] = trend.center[is_trendless]
        is_explained = is_stationary | is_rolling
        candidates = candidates[
            ~find_steps_near_in_time(fixes, candidates, is_explained, 2 * window_seconds)
        ]
        if len(candidates) == 0:
            break
    return np.flatnonzero(is_stationary), centers[is_stationary]


def has_no_trend(trend: Trend) -> Mask:
    """Mark the steps whose fixes stay together and whose mean moves slowly or within the noise.

    Uniform motion at any speed shifts the mean by 1.7 times the spread; noise by much less.
    """
    is_slow = trend.speed_kmh < MAX_STATIONARY_KMH
    is_noise = trend.shift_meters < trend.spread_meters
    return (is_slow | is_noise) & (trend.spread_meters <= DRIFT_RADIUS_METERS)


def find_pause_steps(fixes: Fixes, is_rolling: Mask) -> Mask:
    """Mark the breaks in rolling that are mostly drift, even if too short to show in the trend."""
    starts, stops = find_runs(~is_rolling)
    run_starts = np.repeat(starts, stops - starts)
    is_distant = np.zeros_like(is_rolling)
    is_distant[~is_rolling] = (
        compute_norms(fixes.ecef[1:][~is_rolling] - fixes.ecef[run_starts]) > DRIFT_DIAMETER_METERS
    )
    distant_counts = compute_prefix_sums(is_distant)
    slow_counts = compute_prefix_sums(fixes.speed_kmh < MIN_ROLLING_KMH)
    path_meters = fixes.odometer_meters[stops] - fixes.odometer_meters[starts]
    chord_meters = compute_norms(fixes.ecef[stops] - fixes.ecef[starts])
    is_pause = (
        (path_meters > 2 * chord_meters + MIN_PAUSE_DRIFT_METERS)
        & (fixes.epoch_seconds[stops] - fixes.epoch_seconds[starts] <= MAX_PAUSE_SECONDS)
        & (distant_counts[stops] == distant_counts[starts])
        & (slow_counts[stops] - slow_counts[starts] >= (stops - starts) / 2)
    )
    return mark_runs(~is_rolling, is_pause)


def find_trips_between(fixes: Fixes, is_rolling: Mask, steps: Indices, centers: Floats) -> Mask:
    """Mark each pair of consecutive stationary `steps` with rolling or an excursion in between.

    One or two distant fixes that report no speed are a multipath error, not an excursion.
    """
    span = slice(steps[0], steps[-1])
    latest_centers = np.repeat(centers[:-1], np.diff(steps), axis=0)
    is_distant = compute_norms(fixes.ecef[span] - latest_centers) > MIN_EXCURSION_METERS
    is_travel = is_rolling[span] | (is_distant & (fixes.speed_kmh[span] >= MIN_RIDING_KMH))
    travel_counts, distant_counts = (
        np.diff(compute_prefix_sums(mask)[steps - steps[0]]) for mask in (is_travel, is_distant)
    )
    has_trip: Mask = (travel_counts > 0) | (distant_counts >= MIN_EXCURSION_FIX_COUNT)
    return has_trip
