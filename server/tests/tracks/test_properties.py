from itertools import pairwise

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from sidestand.services.tracks.builder import build_track
from tests.tracks.simulation import START_SECONDS, Recording

repeatable = settings(deadline=None, derandomize=True, database=None)
seeds = st.integers(0, 2**32 - 1)
intervals = st.sampled_from([2, 10, 30])
legs = st.tuples(st.integers(1_500, 5_000), st.integers(25, 120), st.integers(0, 359))
arbitrary_fixes = st.tuples(
    st.sampled_from([0.001, 1, 10, 60, 1_800, 4_000]),
    st.floats(48.1, 48.103) | st.floats(-90, 90),
    st.floats(11.5, 11.503) | st.floats(-180, 180),
    st.sampled_from([np.nan, 0, 10, 40, 1_000]),
)


@repeatable
@given(seeds, intervals, legs, legs)
def test_arrival_order_and_duplicates_change_nothing(seed, interval_seconds, first, second):
    recording = Recording(interval_seconds, seed).move(*first).park(10, drift_meters=50)
    rows = recording.move(*second).rows
    duplicates = recording.random.choice(rows, size=30)

    shuffled_rows = recording.random.permutation(np.concatenate([rows, duplicates]))

    assert build_track(shuffled_rows) == build_track(rows)


@repeatable
@given(
    seed=seeds,
    interval_seconds=intervals,
    route=st.lists(legs, min_size=2, max_size=2),
    park_index=st.integers(0, 2),
    minutes=st.integers(3, 240),
    drift_meters=st.integers(0, 100),
    correlation_seconds=st.sampled_from([0.01, 60, 600]),
)
def test_parked_period_adds_no_distance(
    seed, interval_seconds, route, park_index, minutes, drift_meters, correlation_seconds
):
    recording = Recording(interval_seconds, seed)
    for leg in route[:park_index]:
        recording.move(*leg)
    recording.park(minutes, drift_meters, correlation_seconds)
    for leg in route[park_index:]:
        recording.move(*leg)

    route_meters = sum(meters for meters, _, _ in route)
    assert build_track(recording.rows).distance_meters == pytest.approx(route_meters, abs=10)


@repeatable
@given(st.lists(arbitrary_fixes, min_size=1, max_size=40))
def test_any_fixes_give_points_in_time_order(fixes):
    rows = np.array(fixes)
    rows[:, 0] = START_SECONDS + rows[:, 0].cumsum()

    times = [point["ts"] for segment in build_track(rows).segments for point in segment.points]

    assert all(earlier < later for earlier, later in pairwise(times))
