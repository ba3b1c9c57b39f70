"""Finds the periods in which the vehicle stays in one position."""

from collections.abc import Iterator

import numpy as np

from sidestand.services.tracks.fixes import (
    Fixes,
    Floats,
    Indices,
    Mask,
    compute_norms,
    compute_prefix_sums,
    estimate_diameter,
)
from sidestand.services.tracks.motion import (
    DRIFT_DIAMETER_METERS,
    MIN_RIDING_KMH,
    STATIONARY_WINDOW_SECONDS,
    compute_trend,
    find_pause_steps,
    find_stationary_steps,
)

MIN_EXCURSION_METERS = 300
MIN_EXCURSION_FIX_COUNT = 3
# A U-turn also looks stationary, but only briefly.
MIN_STOP_SECONDS = 60


def find_stops(fixes: Fixes, is_rolling: Mask) -> list[slice]:
    """Return the fixes that are certainly within each stop, without its arrival and departure."""
    trend = compute_trend(fixes, STATIONARY_WINDOW_SECONDS)
    is_stationary = find_stationary_steps(trend) | find_pause_steps(fixes, is_rolling)
    stationary_steps = np.flatnonzero(is_stationary & ~is_rolling)
    if len(stationary_steps) == 0:
        return []
    trip_boundaries = find_trip_boundaries(fixes, is_rolling, stationary_steps, trend.center)
    return [
        slice(steps[0], steps[-1] + 2)
        for group in np.split(stationary_steps, trip_boundaries)
        for steps in split_by_position(group, trend.center)
        if fixes.epoch_seconds[steps[-1] + 1] - fixes.epoch_seconds[steps[0]] >= MIN_STOP_SECONDS
    ]


def find_trip_boundaries(
    fixes: Fixes, is_rolling: Mask, stationary_steps: Indices, centers: Floats
) -> Indices:
    """Return the indices into `stationary_steps` that follow rolling or a real excursion.

    One or two distant fixes that report no speed are a multipath error, not an excursion.
    """
    latest_stationary_step = np.zeros(len(fixes), dtype=np.intp)
    latest_stationary_step[stationary_steps] = stationary_steps
    latest_centers = centers.take(np.maximum.accumulate(latest_stationary_step), axis=0)
    is_distant = compute_norms(fixes.ecef - latest_centers) > MIN_EXCURSION_METERS

    def count_between_stationary_steps(mask: Mask) -> Floats:
        return np.diff(compute_prefix_sums(mask)[stationary_steps])

    follows_trip = (
        (count_between_stationary_steps(is_rolling) > 0)
        | (count_between_stationary_steps(is_distant) >= MIN_EXCURSION_FIX_COUNT)
        | (count_between_stationary_steps(is_distant & (fixes.speed_kmh >= MIN_RIDING_KMH)) > 0)
    )
    return np.flatnonzero(follows_trip) + 1


def split_by_position(steps: Indices, centers: Floats) -> Iterator[Indices]:
    """Split `steps` at change points until drift explains each part (binary segmentation)."""
    pending = [steps]
    while pending:
        part = pending.pop()
        points = centers.take(part, axis=0)
        if estimate_diameter(points) <= DRIFT_DIAMETER_METERS:
            yield part
        else:
            index = find_change_point(points)
            pending += [part[index:], part[:index]]


def find_change_point(points: Floats) -> int:
    """Return the index that splits `points` into two parts with the least total variance."""
    deviations = compute_norms(np.cumsum(points - points.mean(axis=0), axis=0)[:-1])
    left_counts = np.arange(1, len(points))
    return int(np.argmax(deviations**2 / (left_counts * (len(points) - left_counts)))) + 1
