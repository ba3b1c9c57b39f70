"""Reduces a track to the points that its shape and its timing need."""

import numpy as np
import shapely

from sidestand.services.tracks.fixes import Fixes, Floats, Indices, compute_prefix_sums

MAX_POINT_COUNT = 5_000
MIN_TOLERANCE_METERS = 1.0
INITIAL_TOLERANCE_PER_METER = 5e-6
MIN_TOLERANCE_GROWTH = 1.3
METERS_PER_DEGREE = 111_195
# Sets how far a timing error of one second counts, compared with an error in position.
TIMING_METERS_PER_SECOND = 2
# Douglas-Peucker takes quadratic time on repeated laps, so it runs on lines of bounded length.
MAX_LINE_LENGTH = 512


def simplify_segments(segments: list[Fixes]) -> list[Fixes]:
    """Return `segments` with at most MAX_POINT_COUNT points in total.

    Simplifying the path on the map keeps corners. Simplifying the graph of distance over time
    keeps the start and end of each stop and every marked change of speed.
    """
    if not segments:
        return []
    lengths = [len(segment) for segment in segments]
    starts = np.cumulative_sum(lengths, include_initial=True)
    line_ids = np.concatenate(
        [
            start + np.arange(length) // MAX_LINE_LENGTH
            for start, length in zip(starts[:-1], lengths, strict=True)
        ]
    )
    planes = [
        np.concatenate([project(segment) for segment in segments])
        for project in (project_path, project_timing)
    ]
    total_meters = sum(segment.odometer_meters[-1] for segment in segments)
    tolerance = max(total_meters * INITIAL_TOLERANCE_PER_METER, MIN_TOLERANCE_METERS)
    indices = select_points(planes, line_ids, tolerance)
    return [
        segment[segment_indices - start]
        for segment, start, segment_indices in zip(
            segments,
            starts,
            np.split(indices, np.searchsorted(indices, starts[1:-1])),
            strict=False,
        )
    ]


def project_path(segment: Fixes) -> Floats:
    """Return east and north coordinates in metres that are continuous across the antimeridian."""
    lng_steps = (np.diff(segment.lng) + 180) % 360 - 180
    east_degrees = compute_prefix_sums(lng_steps * np.cos(np.radians(segment.lat[1:])))
    return np.column_stack([east_degrees * METERS_PER_DEGREE, segment.lat * METERS_PER_DEGREE])


def project_timing(segment: Fixes) -> Floats:
    return np.column_stack(
        [segment.epoch_seconds * TIMING_METERS_PER_SECOND, segment.odometer_meters]
    )


def select_points(planes: list[Floats], line_ids: Indices, tolerance: float) -> Indices:
    """Raise the tolerance until the points that any of the `planes` needs are few enough."""
    indices = np.arange(len(line_ids))
    while True:
        is_kept = np.zeros(len(indices), dtype=bool)
        for plane in planes:
            is_kept[simplify_lines(plane.take(indices, axis=0), line_ids[indices], tolerance)] = (
                True
            )
        indices = indices[is_kept]
        if len(indices) <= MAX_POINT_COUNT:
            return indices
        # The point count falls more slowly than the tolerance rises.
        tolerance *= max((len(indices) / MAX_POINT_COUNT) ** 1.5, MIN_TOLERANCE_GROWTH)


def simplify_lines(points: Floats, line_ids: Indices, tolerance: float) -> Indices:
    """Return the indices of the `points` that Douglas-Peucker keeps in each line."""
    is_line_start = np.diff(line_ids, prepend=-1) != 0
    # A repeated first point makes a line of one point valid. Shapely carries z through unchanged.
    indices = np.repeat(np.arange(len(points)), is_line_start + 1)
    lines = shapely.linestrings(
        np.column_stack([points.take(indices, axis=0), indices]),
        indices=np.cumsum(is_line_start)[indices] - 1,
    )
    simplified_lines = shapely.simplify(lines, tolerance, preserve_topology=False)
    kept_indices = shapely.get_coordinates(simplified_lines, include_z=True)[:, 2].astype(np.intp)
    line_starts = np.flatnonzero(is_line_start)
    return np.concatenate([kept_indices, line_starts, line_starts - 1])
