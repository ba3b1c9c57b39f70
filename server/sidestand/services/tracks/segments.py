"""Splits fixes into the segments in which the vehicle moved."""

import math
from collections.abc import Iterator
from itertools import pairwise

from sidestand.services.tracks.drift import collapse_stops
from sidestand.services.tracks.fixes import (
    MAX_STEP_SECONDS,
    Fixes,
    estimate_diameter,
    split_at_steps,
)
from sidestand.services.tracks.motion import DRIFT_DIAMETER_METERS, find_riding_steps
from sidestand.services.tracks.outliers import MAX_SPEED_KMH

MAX_JUMP_METERS = 3_000
MIN_RELOCATION_METERS = 500


def find_segments(fixes: Fixes) -> list[Fixes]:
    """Return the periods of movement in time order, without drift."""
    recordings = split_at_gaps(fixes)
    trips = [find_trips(recording) for recording in recordings]
    segments = [trip for recording_trips in trips for trip in recording_trips]
    relocations = {fix.epoch_seconds[0]: fix for fix in find_relocations(recordings, trips)}
    return sorted([*segments, *relocations.values()], key=lambda segment: segment.epoch_seconds[0])


def split_at_gaps(fixes: Fixes) -> list[Fixes]:
    """Split at silences, and at impossible jumps between two runs that were too long to drop."""
    is_jump = (fixes.step_kmh > MAX_SPEED_KMH) & (fixes.step_meters > MAX_JUMP_METERS)
    return [
        fixes[span] for span in split_at_steps(is_jump | (fixes.step_seconds > MAX_STEP_SECONDS))
    ]


def find_trips(recording: Fixes) -> list[Fixes]:
    """Return the movement in a gapless `recording`. A long stop becomes a gap once collapsed."""
    if not has_movement(recording):
        return []
    return [trip for trip in split_at_gaps(collapse_stops(recording)) if has_movement(trip)]


def has_movement(fixes: Fixes) -> bool:
    return len(fixes) > 1 and (
        estimate_diameter(fixes.ecef) > DRIFT_DIAMETER_METERS
        or bool(find_riding_steps(fixes).any())
    )


def find_relocations(recordings: list[Fixes], trips: list[list[Fixes]]) -> Iterator[Fixes]:
    """Yield single fixes that show a move during a gap, when no trip shows the new position.

    Otherwise a vehicle that was carried away with its tracker jammed would have no track.
    """
    for (before, trips_before), (after, trips_after) in pairwise(
        zip(recordings, trips, strict=True)
    ):
        if not trips_after and math.dist(before.ecef[-1], after.ecef[0]) > MIN_RELOCATION_METERS:
            if not trips_before:
                yield before[-1:]
            yield after[:1]
