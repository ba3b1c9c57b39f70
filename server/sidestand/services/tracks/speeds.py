"""Gives every fix of a segment a usable speed."""

from dataclasses import replace

import numpy as np

from sidestand.services.tracks.fixes import (
    KMH_PER_METER_PER_SECOND,
    Fixes,
    Floats,
    Mask,
    compute_norms,
)
from sidestand.services.tracks.motion import MIN_ROLLING_KMH, RunLength, keep_long_runs
from sidestand.services.tracks.outliers import MAX_SPEED_KMH

DERIVED_SPEED_WINDOW_SECONDS = 5
MAX_ACCELERATION_KMH_PER_SECOND = 3
MAX_SPEED_GAIN_KMH = 120
REPORTED_SPEED_TOLERANCE_KMH = 30
MIN_CARRIED_KMH = 30
MIN_CARRIED_RUN = RunLength(step_count=3, seconds=20, meters=300)


def fill_speeds(segment: Fixes) -> Fixes:
    """Derive the speed from the positions wherever the reported one is missing or implausible.

    A segment that reports 0 throughout was carried or pushed, so its speeds count as missing.
    """
    if len(segment) == 1:
        return replace(segment, speed_kmh=np.nan_to_num(segment.speed_kmh))
    is_usable = (segment.speed_kmh <= compute_speed_limits(segment)) & (segment.speed_kmh > 0).any()
    is_usable &= ~find_carried_fixes(segment)
    if is_usable.all():
        return segment
    return replace(
        segment, speed_kmh=np.where(is_usable, segment.speed_kmh, derive_speeds(segment))
    )


def find_carried_fixes(segment: Fixes) -> Mask:
    """Mark the fixes that keep reporting no speed while the positions move, as in a van."""
    reported_kmh = np.maximum(segment.speed_kmh[:-1], segment.speed_kmh[1:])
    is_carried = (reported_kmh < MIN_ROLLING_KMH) & (segment.step_kmh >= MIN_CARRIED_KMH)
    if is_carried.any():
        is_carried = keep_long_runs(segment, is_carried, MIN_CARRIED_RUN)
    is_carried_fix: Mask = np.append(is_carried, False) | np.append(False, is_carried)
    return is_carried_fix


def compute_speed_limits(segment: Fixes) -> Floats:
    """Return the highest speed at each fix that is consistent with one of its two steps."""
    step_limits = (
        segment.step_kmh
        + np.minimum(segment.step_seconds * MAX_ACCELERATION_KMH_PER_SECOND, MAX_SPEED_GAIN_KMH)
        + REPORTED_SPEED_TOLERANCE_KMH
    )
    padded_limits = np.pad(step_limits, 1)
    return np.maximum(padded_limits[:-1], padded_limits[1:]).clip(max=MAX_SPEED_KMH)


def derive_speeds(segment: Fixes) -> Floats:
    """Return the lower of the mean speeds before and after each fix, which ignores single jumps."""
    seconds = segment.epoch_seconds
    earlier = np.searchsorted(seconds, seconds[1:] - DERIVED_SPEED_WINDOW_SECONDS, side="right") - 1
    later = np.searchsorted(seconds, seconds[:-1] + DERIVED_SPEED_WINDOW_SECONDS)
    earlier, later = earlier.clip(min=0), later.clip(max=len(segment) - 1)
    before = compute_norms(segment.ecef[1:] - segment.ecef[earlier]) / (
        seconds[1:] - seconds[earlier]
    )
    after = compute_norms(segment.ecef[later] - segment.ecef[:-1]) / (seconds[later] - seconds[:-1])
    speeds: Floats = np.minimum(np.append(np.inf, before), np.append(after, np.inf))
    speeds[[0, -1]] = speeds[:2].min(), speeds[-2:].min()
    return np.minimum(speeds * KMH_PER_METER_PER_SECOND, MAX_SPEED_KMH)
