"""The columnar form in which every step handles fixes.

A step is the move between two consecutive fixes: step `i` leads from fix `i` to fix `i + 1`.
"""

from dataclasses import dataclass
from functools import cached_property
from itertools import pairwise
from typing import Self

import numpy as np
from numpy.typing import NDArray

from sidestand.services.ecef import convert_to_ecef

Floats = NDArray[np.float64]
Indices = NDArray[np.intp]
Mask = NDArray[np.bool_]

KMH_PER_METER_PER_SECOND = 3.6
MAX_STEP_SECONDS = 30 * 60


@dataclass(frozen=True)
class Fixes:
    """Fixes in strictly increasing time order. An unknown `speed_kmh` is NaN."""

    epoch_seconds: Floats
    lat: Floats
    lng: Floats
    speed_kmh: Floats
    ecef: Floats

    @classmethod
    def from_rows(cls, rows: Floats) -> Self:
        """Sort (epoch_seconds, lat, lng, speed_kmh) `rows` and drop repeated timestamps."""
        _, order = np.unique(rows[:, 0], return_index=True)
        epoch_seconds, lat, lng, speed_kmh = rows.T.take(order, axis=1)
        return cls(epoch_seconds, lat, lng, speed_kmh, convert_to_ecef(lat, lng))

    def __len__(self) -> int:
        return len(self.epoch_seconds)

    def __getitem__(self, key: slice | Indices | Mask) -> Self:
        columns = (self.epoch_seconds, self.lat, self.lng, self.speed_kmh)
        epoch_seconds, lat, lng, speed_kmh = (column[key] for column in columns)
        # Indexing each axis separately is faster, and keeps the column-major order.
        ecef = np.array([axis[key] for axis in self.ecef.T]).T
        return type(self)(epoch_seconds, lat, lng, speed_kmh, ecef)

    @cached_property
    def step_seconds(self) -> Floats:
        return np.diff(self.epoch_seconds)

    @cached_property
    def step_meters(self) -> Floats:
        return compute_norms(np.diff(self.ecef, axis=0))

    @cached_property
    def step_kmh(self) -> Floats:
        return self.step_meters / self.step_seconds * KMH_PER_METER_PER_SECOND

    @cached_property
    def odometer_meters(self) -> Floats:
        return compute_prefix_sums(self.step_meters)


def compute_norms(vectors: Floats) -> Floats:
    norms: Floats = np.sqrt(np.einsum("ij,ij->i", vectors, vectors))
    return norms


def compute_median(values: Floats) -> Floats:
    """Return the upper median along the first axis; `np.median` is slow on small arrays."""
    median: Floats = np.sort(values, axis=0)[len(values) // 2]
    return median


def compute_prefix_sums(values: Floats | Mask) -> Floats:
    """Return `sums` such that `sums[stop] - sums[start]` is the sum of `values[start:stop]`."""
    sums: Floats = np.cumulative_sum(values, axis=0, dtype=np.float64, include_initial=True)
    return sums


def estimate_diameter(ecef: Floats) -> float:
    """Return a close lower bound of the greatest distance between two points, in linear time."""
    extreme_point = ecef[compute_norms(ecef - ecef[0]).argmax()]
    return float(compute_norms(ecef - extreme_point).max())


def find_runs(mask: Mask) -> tuple[Indices, Indices]:
    """Return the start and the exclusive stop of each run of true values in `mask`."""
    edges = np.flatnonzero(np.diff(mask, prepend=False, append=False))
    return edges[::2], edges[1::2]


def mark_runs(mask: Mask, is_run_selected: Mask) -> Mask:
    """Return `mask` with only those of its runs that `is_run_selected` marks."""
    starts, stops = find_runs(mask)
    selection = np.zeros_like(mask)
    selection[mask] = np.repeat(is_run_selected, stops - starts)
    return selection


def find_steps_near_in_time(fixes: Fixes, steps: Indices, is_marked: Mask, seconds: float) -> Mask:
    """Mark the `steps` that start within `seconds` of the start of a step in `is_marked`."""
    marked_times, times = fixes.epoch_seconds[:-1][is_marked], fixes.epoch_seconds[steps]
    return marked_times.searchsorted(times - seconds) < marked_times.searchsorted(times + seconds)


def split_at_steps(is_boundary: Mask) -> list[slice]:
    """Return the slices of fixes that remain when the steps in `is_boundary` are cut."""
    bounds = [0, *(np.flatnonzero(is_boundary) + 1).tolist(), len(is_boundary) + 1]
    return [slice(start, stop) for start, stop in pairwise(bounds)]
