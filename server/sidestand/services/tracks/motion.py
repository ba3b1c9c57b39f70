"""Classifies each step as riding, rolling, or neither."""

from typing import NamedTuple

import numpy as np

from sidestand.services.tracks.fixes import (
    Fixes,
    Floats,
    Indices,
    Mask,
    compute_norms,
    find_runs,
    find_steps_near_in_time,
    mark_runs,
)


class RunLength(NamedTuple):
    step_count: int
    seconds: float
    meters: float


# A stationary receiver drifts up to 100 m from its true position and reports up to 15 km/h.
DRIFT_RADIUS_METERS = 110
DRIFT_DIAMETER_METERS = 2 * DRIFT_RADIUS_METERS
MIN_RIDING_KMH = 18
# Some trackers repeat their last speed at rest, so the positions must confirm part of it.
MIN_DISPLACEMENT_RATIO = 0.1
MIN_RIDING_RUN = RunLength(step_count=1, seconds=0, meters=50)

MIN_ROLLING_KMH = 5
MIN_REPORTED_ROLLING_RUN = RunLength(step_count=3, seconds=15, meters=60)
MIN_INFERRED_ROLLING_RUN = RunLength(step_count=10, seconds=20, meters=60)
# The chord of two steps over their length; 0.8 allows a turn of about 75 degrees.
MIN_STRAIGHTNESS = 0.8
TRAVEL_WINDOW_SECONDS = 90
MAX_ROLLING_SECONDS = 5 * 60


def find_riding_steps(fixes: Fixes) -> Mask:
    """Mark the steps in which the reported speed and the positions both exceed any drift."""
    reported_kmh = np.minimum(fixes.speed_kmh[:-1], fixes.speed_kmh[1:])
    is_displaced = fixes.step_kmh >= reported_kmh * MIN_DISPLACEMENT_RATIO
    is_riding = (reported_kmh >= MIN_RIDING_KMH) & is_displaced
    return keep_long_runs(fixes, is_riding, MIN_RIDING_RUN)


def find_rolling_steps(fixes: Fixes) -> Mask:
    """Mark riding and slower but sustained motion, as in a car park or a queue.

    Without a reported speed, motion shows as steps that continue in a similar direction.
    Drift can imitate both, so slow motion counts only within a few minutes of real travel.
    """
    speed_kmh = fill_speed_dropouts(fixes.speed_kmh, MIN_RIDING_KMH)
    reported_kmh = np.minimum(speed_kmh[:-1], speed_kmh[1:])
    is_reported = (reported_kmh >= MIN_ROLLING_KMH) & (
        fill_speed_dropouts(fixes.step_kmh, MIN_ROLLING_KMH) >= MIN_ROLLING_KMH
    )
    is_inferred = (
        np.isnan(reported_kmh) & (fixes.step_kmh >= MIN_ROLLING_KMH) & find_straight_steps(fixes)
    )
    is_riding = find_riding_steps(fixes)
    is_sustained = keep_long_runs(fixes, is_reported, MIN_REPORTED_ROLLING_RUN)
    is_sustained |= keep_long_runs(fixes, is_inferred, MIN_INFERRED_ROLLING_RUN)
    slow_steps = np.flatnonzero(is_sustained & ~is_riding)

    is_travel = is_riding.copy()
    is_travel[slow_steps] = find_steps_beyond_drift(fixes, slow_steps)
    is_rolling = is_riding.copy()
    is_rolling[slow_steps] = find_steps_near_in_time(
        fixes, slow_steps, is_travel, MAX_ROLLING_SECONDS
    )
    return is_rolling


def find_steps_beyond_drift(fixes: Fixes, steps: Indices) -> Mask:
    """Mark the `steps` around which the position changes by more than drift can explain."""
    seconds = fixes.epoch_seconds
    earlier = np.searchsorted(seconds, seconds[steps] - TRAVEL_WINDOW_SECONDS)
    later = np.searchsorted(seconds, seconds[steps] + TRAVEL_WINDOW_SECONDS, side="right") - 1
    return compute_norms(fixes.ecef[later] - fixes.ecef[earlier]) > DRIFT_DIAMETER_METERS


def fill_speed_dropouts(speed_kmh: Floats, min_neighbor_kmh: float) -> Floats:
    """Bridge one low value between two fast ones: a tight turn, or a repeated position."""
    padded_kmh = np.concatenate([[0], speed_kmh, [0]])
    neighbor_kmh = np.minimum(padded_kmh[:-2], padded_kmh[2:])
    return np.where(neighbor_kmh >= min_neighbor_kmh, neighbor_kmh, speed_kmh)


def find_straight_steps(fixes: Fixes) -> Mask:
    chord_meters = compute_norms(fixes.ecef[2:] - fixes.ecef[:-2])
    path_meters = fixes.step_meters[1:] + fixes.step_meters[:-1]
    return np.append(chord_meters >= MIN_STRAIGHTNESS * path_meters, True)


def keep_long_runs(fixes: Fixes, is_marked: Mask, minimum: RunLength) -> Mask:
    starts, stops = find_runs(is_marked)
    is_long = (
        (stops - starts >= minimum.step_count)
        & (fixes.epoch_seconds[stops] - fixes.epoch_seconds[starts] >= minimum.seconds)
        & (fixes.odometer_meters[stops] - fixes.odometer_meters[starts] >= minimum.meters)
    )
    return mark_runs(is_marked, is_long)
