"""Classifies each step as riding, rolling, stationary, or none of these."""

from typing import NamedTuple

import numpy as np

from sidestand.services.tracks.fixes import (
    KMH_PER_METER_PER_SECOND,
    Fixes,
    Floats,
    Mask,
    compute_norms,
    compute_prefix_sums,
    estimate_diameter,
    find_runs,
    mark_runs,
)


class RunLength(NamedTuple):
    step_count: int
    seconds: float
    meters: float


# A receiver at rest wanders up to 100 m from its true position and reports up to 15 km/h.
DRIFT_RADIUS_METERS = 110
DRIFT_DIAMETER_METERS = 2 * DRIFT_RADIUS_METERS
MIN_RIDING_KMH = 18
MIN_RIDING_RUN = RunLength(step_count=1, seconds=0, meters=50)

MIN_ROLLING_KMH = 5
MIN_REPORTED_ROLLING_RUN = RunLength(step_count=3, seconds=15, meters=60)
MIN_INFERRED_ROLLING_RUN = RunLength(step_count=10, seconds=20, meters=60)
# The chord of two steps over their length; 0.8 allows a turn of about 75 degrees.
MIN_STRAIGHTNESS = 0.8

MAX_PAUSE_SECONDS = 15 * 60
MIN_PAUSE_DRIFT_METERS = 10

STATIONARY_WINDOW_SECONDS = 60
MAX_STATIONARY_KMH = 1.5


class Trend(NamedTuple):
    """For each step, the mean positions of a window before it and a window after it, compared."""

    center: Floats
    shift_meters: Floats
    speed_kmh: Floats
    spread_meters: Floats


def find_riding_steps(fixes: Fixes) -> Mask:
    """Mark the steps in which the reported speed and the positions both exceed any drift."""
    reported_kmh = np.minimum(fixes.speed_kmh[:-1], fixes.speed_kmh[1:])
    is_riding = (reported_kmh >= MIN_RIDING_KMH) & (fixes.step_kmh >= reported_kmh / 3)
    return keep_long_runs(fixes, is_riding, MIN_RIDING_RUN)


def find_rolling_steps(fixes: Fixes) -> Mask:
    """Mark riding and slower but sustained motion, as in a car park or a queue.

    Without a reported speed, motion shows as steps that continue in a similar direction.
    """
    # One slow fix between two riding fixes is a tight turn, and does not end the run.
    neighbor_kmh = np.pad(np.minimum(fixes.speed_kmh[:-2], fixes.speed_kmh[2:]), 1)
    speed_kmh = np.where(neighbor_kmh >= MIN_RIDING_KMH, neighbor_kmh, fixes.speed_kmh)
    reported_kmh = np.minimum(speed_kmh[:-1], speed_kmh[1:])
    chord_meters = compute_norms(fixes.ecef[2:] - fixes.ecef[:-2])
    is_straight = chord_meters >= MIN_STRAIGHTNESS * (
        fixes.step_meters[1:] + fixes.step_meters[:-1]
    )
    is_displaced = fixes.step_kmh >= MIN_ROLLING_KMH
    is_reported = is_displaced & (reported_kmh >= MIN_ROLLING_KMH)
    is_inferred = is_displaced & np.isnan(reported_kmh) & np.append(is_straight, True)
    return (
        find_riding_steps(fixes)
        | keep_long_runs(fixes, is_reported, MIN_REPORTED_ROLLING_RUN)
        | keep_long_runs(fixes, is_inferred, MIN_INFERRED_ROLLING_RUN)
    )


def keep_long_runs(fixes: Fixes, is_marked: Mask, minimum: RunLength) -> Mask:
    starts, stops = find_runs(is_marked)
    is_long = (
        (stops - starts >= minimum.step_count)
        & (fixes.epoch_seconds[stops] - fixes.epoch_seconds[starts] >= minimum.seconds)
        & (fixes.odometer_meters[stops] - fixes.odometer_meters[starts] >= minimum.meters)
    )
    return mark_runs(is_marked, is_long)


def find_pause_steps(fixes: Fixes, is_rolling: Mask) -> Mask:
    """Mark the short breaks in rolling whose path is mostly drift.

    These can be too short for the windows of `find_stationary_steps`.
    """
    starts, stops = find_runs(~is_rolling)
    path_meters = fixes.odometer_meters[stops] - fixes.odometer_meters[starts]
    chord_meters = compute_norms(fixes.ecef[stops] - fixes.ecef[starts])
    is_pause = (path_meters > 2 * chord_meters + MIN_PAUSE_DRIFT_METERS) & (
        fixes.epoch_seconds[stops] - fixes.epoch_seconds[starts] <= MAX_PAUSE_SECONDS
    )
    for index in np.flatnonzero(is_pause):
        span = slice(starts[index], stops[index] + 1)
        is_pause[index] = (
            estimate_diameter(fixes.ecef[span]) <= DRIFT_DIAMETER_METERS
            and np.median(fixes.speed_kmh[span]) < MIN_ROLLING_KMH
        )
    return mark_runs(~is_rolling, is_pause)


def find_stationary_steps(trend: Trend) -> Mask:
    """Mark the steps whose fixes stay together and whose mean moves slowly or within the noise.

    Uniform motion at any speed shifts the mean by 1.7 times the spread; noise by much less.
    """
    has_no_trend = (trend.speed_kmh < MAX_STATIONARY_KMH) | (
        trend.shift_meters < trend.spread_meters
    )
    return has_no_trend & (trend.spread_meters <= DRIFT_RADIUS_METERS)


def compute_trend(fixes: Fixes, window_seconds: float) -> Trend:
    """Average the fixes within `window_seconds` before and after each step, at least one each."""
    seconds = fixes.epoch_seconds - fixes.epoch_seconds[0]
    starts = np.searchsorted(seconds, seconds[:-1] - window_seconds)
    stops = np.searchsorted(seconds, seconds[1:] + window_seconds, side="right")
    middles = np.arange(1, len(fixes))

    # Offsets from the first fix keep the sums of squares within float64's precision.
    offsets = fixes.ecef - fixes.ecef[0]
    sums = compute_prefix_sums(np.column_stack([offsets, seconds, compute_norms(offsets) ** 2]))
    start_sums, middle_sums, stop_sums = sums.take(starts, 0), sums[1:-1], sums.take(stops, 0)
    mean_before = (middle_sums - start_sums) / (middles - starts)[:, np.newaxis]
    mean_after = (stop_sums - middle_sums) / (stops - middles)[:, np.newaxis]
    mean = (stop_sums - start_sums) / (stops - starts)[:, np.newaxis]

    shift = mean_after - mean_before
    shift_meters = compute_norms(shift[:, :3])
    variance = mean[:, 4] - compute_norms(mean[:, :3]) ** 2
    return Trend(
        center=mean[:, :3] + fixes.ecef[0],
        shift_meters=shift_meters,
        speed_kmh=shift_meters / shift[:, 3] * KMH_PER_METER_PER_SECOND,
        spread_meters=np.sqrt(variance.clip(min=0)),
    )
