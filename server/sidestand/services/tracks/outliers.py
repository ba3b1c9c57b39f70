"""Removes fixes that the vehicle cannot have reached: spikes, short runs and a wrong first fix."""

import math
from typing import NamedTuple

import numpy as np

from sidestand.services.tracks.fixes import (
    KMH_PER_METER_PER_SECOND,
    MAX_STEP_SECONDS,
    Fixes,
    Floats,
    Mask,
    compute_prefix_sums,
    split_at_steps,
)

MAX_SPEED_KMH = 350
MAX_ACCELERATION_METERS_PER_SECOND_SQUARED = 3
POSITION_TOLERANCE_METERS = 30
SPEED_TOLERANCE_FACTOR = 1.5
MEDIAN_WINDOW_OFFSETS = np.arange(-3, 4)

# Scores are in seconds of recording.
MAX_FIX_SCORE = 60
JUMP_PENALTY_PER_METER = 0.2
MAX_JUMP_PENALTY = 600
PREDECESSOR_CANDIDATE_COUNT = 8


class Run(NamedTuple):
    """Consecutive fixes with no jump or gap between them."""

    span: slice
    score: float
    start_seconds: float
    end_seconds: float
    start_point: list[float]
    end_point: list[float]
    entry_kmh: float


def remove_outliers(fixes: Fixes) -> Fixes:
    """Cut the fixes at each implausible step, and keep the best-scoring sequence of the runs."""
    if len(fixes) < 2:
        return fixes
    local_kmh = estimate_local_speeds(fixes)
    is_jump = fixes.step_meters > compute_reach_meters(local_kmh, fixes.step_seconds)
    if not is_jump.any():
        return fixes
    runs = build_runs(fixes, is_jump | (fixes.step_seconds > MAX_STEP_SECONDS), local_kmh)
    is_kept = np.zeros(len(fixes), dtype=bool)
    for run in select_runs(runs):
        is_kept[run.span] = True
    return fixes[is_kept]


def estimate_local_speeds(fixes: Fixes) -> Floats:
    """Return each step's reported speed, raised to its neighbours' median where it is too low."""
    reported_kmh = np.nan_to_num(fixes.speed_kmh)
    local_kmh = np.maximum(reported_kmh[:-1], reported_kmh[1:])
    steps = np.flatnonzero(fixes.step_meters > compute_reach_meters(local_kmh, fixes.step_seconds))
    # Repeating the first or last step instead would make a jump there its own median.
    margin = MEDIAN_WINDOW_OFFSETS[-1]
    padded_kmh = np.pad(fixes.step_kmh, margin, mode="reflect")
    window_kmh = padded_kmh[steps[:, np.newaxis] + margin + MEDIAN_WINDOW_OFFSETS]
    local_kmh[steps] = np.maximum(local_kmh[steps], np.median(window_kmh, axis=1))
    return local_kmh


def compute_reach_meters(speed_kmh: Floats | float, seconds: Floats | float) -> Floats:
    """Return the greatest plausible distance in `seconds`, starting and ending at `speed_kmh`."""
    cruise_speed = speed_kmh * SPEED_TOLERANCE_FACTOR / KMH_PER_METER_PER_SECOND
    mean_speed = cruise_speed + MAX_ACCELERATION_METERS_PER_SECOND_SQUARED * seconds / 4
    max_speed = MAX_SPEED_KMH / KMH_PER_METER_PER_SECOND
    return np.minimum(mean_speed, max_speed) * seconds + POSITION_TOLERANCE_METERS


def build_runs(fixes: Fixes, is_boundary: Mask, local_kmh: Floats) -> list[Run]:
    # A fix scores the interval to its nearer neighbour, so that a gap adds no weight.
    intervals = np.pad(fixes.step_seconds, 1, mode="edge")
    scores = compute_prefix_sums(np.minimum(intervals[:-1], intervals[1:]).clip(max=MAX_FIX_SCORE))
    return [
        Run(
            span=span,
            score=float(scores[span.stop] - scores[span.start]),
            start_seconds=float(fixes.epoch_seconds[span.start]),
            end_seconds=float(fixes.epoch_seconds[span.stop - 1]),
            start_point=fixes.ecef[span.start].tolist(),
            end_point=fixes.ecef[span.stop - 1].tolist(),
            entry_kmh=float(local_kmh[max(span.start - 1, 0)]),
        )
        for span in split_at_steps(is_boundary)
    ]


def select_runs(runs: list[Run]) -> list[Run]:
    """Maximise the kept runs' scores minus the penalties of their jumps (dynamic programming)."""
    totals: list[float] = []
    predecessors: list[int | None] = []
    best_index = 0
    for index, run in enumerate(runs):
        best_total, predecessor = 0.0, None
        recent_indices = range(max(index - PREDECESSOR_CANDIDATE_COUNT, 0), index)
        for candidate in [best_index, *reversed(recent_indices)] if index else []:
            if totals[candidate] > best_total:
                total = totals[candidate] - compute_jump_penalty(runs[candidate], run)
                if total > best_total:
                    best_total, predecessor = total, candidate
        totals.append(best_total + run.score + compute_edge_bonus(runs, index))
        predecessors.append(predecessor)
        best_index = max(best_index, index, key=totals.__getitem__)

    selected_runs = []
    cursor: int | None = best_index
    while cursor is not None:
        selected_runs.append(runs[cursor])
        cursor = predecessors[cursor]
    return selected_runs


def compute_jump_penalty(previous_run: Run, run: Run) -> float:
    meters = math.dist(previous_run.end_point, run.start_point)
    if meters <= compute_reach_meters(run.entry_kmh, run.start_seconds - previous_run.end_seconds):
        return 0
    return min(meters * JUMP_PENALTY_PER_METER, MAX_JUMP_PENALTY)


def compute_edge_bonus(runs: list[Run], index: int) -> float:
    """Favour a first and last run that agree with each other over a longer run between them."""
    if index == len(runs) - 1 > 1 and compute_jump_penalty(runs[0], runs[-1]) == 0:
        return MAX_FIX_SCORE
    return 0
