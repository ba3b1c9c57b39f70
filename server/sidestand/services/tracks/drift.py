"""Removes the distance that a receiver adds while the vehicle is at rest."""

from collections.abc import Iterator
from dataclasses import replace
from itertools import zip_longest
from typing import NamedTuple

import numpy as np

from sidestand.services.tracks.fixes import (
    Fixes,
    Floats,
    Mask,
    compute_median,
    compute_norms,
)
from sidestand.services.tracks.motion import (
    DRIFT_DIAMETER_METERS,
    DRIFT_RADIUS_METERS,
    find_rolling_steps,
)
from sidestand.services.tracks.stops import MAX_STATIONARY_KMH, find_stops

MIN_NOISE_RADIUS_METERS = 5
# Of two-dimensional Gaussian noise, 94% lies within twice the median distance.
NOISE_RADIUS_PER_MEDIAN_DISTANCE = 2

MIN_SLEEP_SECONDS = 120


class Stop(NamedTuple):
    """Fix indices: the first and last of a stop, and the one that represents its position."""

    arrival: int
    departure: int
    anchor: int


def collapse_stops(fixes: Fixes) -> Fixes:
    """Replace each stop by its arrival and departure times, both at one representative position.

    A stop at the start of `fixes` has no arrival, and one at the end has no departure.
    """
    is_rolling = find_rolling_steps(fixes)
    is_rolling_fix = np.append(is_rolling, False) | np.append(False, is_rolling)
    cores = find_stops(fixes, is_rolling)
    arrivals, departures, anchors = (
        np.array(list(extend_stops(fixes, is_rolling_fix, cores)), dtype=np.intp).reshape(-1, 3).T
    )

    depth_changes = np.zeros(len(fixes) + 1)
    depth_changes[arrivals] += 1
    depth_changes[departures + 1] -= 1
    is_in_stop = np.cumsum(depth_changes[:-1]) > 0
    is_kept = ~is_in_stop
    is_kept[arrivals[arrivals > 0]] = True
    is_kept[departures[departures < len(fixes) - 1]] = True

    position_sources = np.arange(len(fixes))
    position_sources[arrivals] = position_sources[departures] = anchors
    speed_kmh = np.where(is_in_stop, 0, fixes.speed_kmh)
    return replace(
        fixes[position_sources[is_kept]],
        epoch_seconds=fixes.epoch_seconds[is_kept],
        speed_kmh=speed_kmh[is_kept],
    )


def extend_stops(fixes: Fixes, is_rolling_fix: Mask, cores: list[slice]) -> Iterator[Stop]:
    """Extend each core in turn, never into the previous stop or the next core."""
    lower_bound = 0
    for core, next_core in zip_longest(cores, cores[1:]):
        upper_bound = max(next_core.start, core.stop) if next_core else len(fixes)
        stop = extend_stop(fixes, is_rolling_fix, core, slice(lower_bound, upper_bound))
        lower_bound = stop.departure + 1
        yield stop


def extend_stop(fixes: Fixes, is_rolling_fix: Mask, core: slice, bounds: slice) -> Stop:
    """Extend the `core` of a stop, within `bounds`, to the fixes where travel ends and resumes."""
    core = slice(max(core.start, bounds.start), core.stop)
    distances = compute_norms(fixes.ecef[bounds] - compute_median(fixes.ecef[core]))
    first, last = core.start - bounds.start, core.stop - 1 - bounds.start
    core_distances = distances[first : last + 1]
    noise_radius = max(
        NOISE_RADIUS_PER_MEDIAN_DISTANCE * float(compute_median(core_distances)),
        MIN_NOISE_RADIUS_METERS,
    )
    is_rolling = is_rolling_fix[bounds]
    arrival = first - count_edge_fixes(distances[first::-1], is_rolling[first::-1], noise_radius)
    departure = last + count_edge_fixes(distances[last:], is_rolling[last:], noise_radius)
    # A fix taken while rolling is more accurate than any average of drift.
    rolling_ends = [index for index in (arrival, departure) if is_rolling[index]]
    anchor = rolling_ends[0] if rolling_ends else first + int(core_distances.argmin())
    arrival, departure = bounds.start + arrival, bounds.start + departure
    if arrival > bounds.start and is_sleep_step(fixes, arrival - 1):
        arrival -= 1
    if departure < bounds.stop - 1 and is_sleep_step(fixes, departure):
        departure += 1
    return Stop(arrival, departure, bounds.start + anchor)


def is_sleep_step(fixes: Fixes, step: int) -> bool:
    """Trackers report rarely while parked, so a long, nearly still step is part of the stop."""
    return bool(
        fixes.step_seconds[step] >= MIN_SLEEP_SECONDS
        and fixes.step_kmh[step] < MAX_STATIONARY_KMH
        and fixes.step_meters[step] <= DRIFT_DIAMETER_METERS
    )


def count_edge_fixes(distances: Floats, is_rolling: Mask, noise_radius: float) -> int:
    """Count the fixes after index 0 that belong to the stop; the arrays lead away from it."""
    is_travel = is_rolling | (distances > DRIFT_DIAMETER_METERS)
    if not is_travel.any() and distances.max() <= max(2 * noise_radius, DRIFT_RADIUS_METERS):
        return len(distances) - 1
    travel_index = int(is_travel.argmax()) if is_travel.any() else len(distances) - 1
    if is_rolling[travel_index] and distances[travel_index] <= 2 * noise_radius:
        return travel_index
    nearby_indices = np.flatnonzero(distances[: travel_index + 1] <= noise_radius)
    index = int(nearby_indices.max(initial=0))
    # Travel that starts inside the noise radius shows as steadily growing distances.
    while index > 0 and distances[index - 1] < distances[index]:
        index -= 1
    return index
