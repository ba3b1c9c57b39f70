"""Splits a series of position estimates where the vehicle really moved (binary segmentation)."""

from collections.abc import Iterator

import numpy as np

from sidestand.services.tracks.fixes import Floats, compute_median, compute_norms, estimate_diameter
from sidestand.services.tracks.motion import DRIFT_DIAMETER_METERS

MIN_SHIFT_METERS = 50
MIN_SHIFT_TO_NOISE_RATIO = 10
MIN_PART_LENGTH = 5


def split_by_position(centers: Floats, span: slice) -> Iterator[slice]:
    """Yield consecutive parts of `span` in which drift explains the spread of `centers`."""
    pending = [span]
    while pending:
        part = pending.pop()
        index = find_move(centers[part])
        if index is None:
            yield part
        else:
            pending += [slice(part.start + index, part.stop), slice(part.start, part.start + index)]


def find_move(points: Floats) -> int | None:
    """Return the index of a shift that exceeds any drift, or far exceeds this receiver's drift."""
    diameter = estimate_diameter(points)
    if diameter < MIN_SHIFT_METERS:
        return None
    index = find_change_point(points)
    is_move = diameter > DRIFT_DIAMETER_METERS or are_distinct(points[:index], points[index:])
    return index if is_move else None


def are_distinct(before: Floats, after: Floats) -> bool:
    if min(len(before), len(after)) < MIN_PART_LENGTH:
        return False
    center_before, center_after = compute_median(before), compute_median(after)
    noise_meters = max(
        compute_norms(before - center_before).mean(),
        compute_norms(after - center_after).mean(),
    )
    shift_meters = float(np.linalg.norm(center_after - center_before))
    return bool(shift_meters >= max(MIN_SHIFT_METERS, MIN_SHIFT_TO_NOISE_RATIO * noise_meters))


def find_change_point(points: Floats) -> int:
    """Return the index that splits `points` into two parts with the least total variance."""
    deviations = compute_norms(np.cumsum(points - points.mean(axis=0), axis=0)[:-1])
    left_counts = np.arange(1, len(points))
    return int(np.argmax(deviations**2 / (left_counts * (len(points) - left_counts)))) + 1
