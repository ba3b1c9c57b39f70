import numpy as np
import pytest

from sidestand.services.tracks.builder import build_track
from tests.tracks.simulation import METERS_PER_DEGREE, Recording, build_rows, remove_speeds

WRONG = (48.101, -11.5)


@pytest.mark.parametrize(
    "coordinates",
    [
        pytest.param([(48.1, 11.5), WRONG, (48.101, 11.5)], id="one fix"),
        pytest.param([(48.1, 11.5), WRONG, WRONG, WRONG, (48.101, 11.5)], id="short run"),
        pytest.param([(48.1, 11.5), WRONG, (-48.1, 11.5), (48.101, 11.5)], id="unrelated fixes"),
        pytest.param([WRONG, (48.1, 11.5), (48.101, 11.5)], id="first fix"),
        pytest.param([(48.1, 11.5), (48.101, 11.5), WRONG], id="last fix"),
    ],
)
def test_unreachable_fixes_add_no_distance(coordinates):
    assert build_track(build_rows(coordinates)).distance_meters == 111


@pytest.mark.parametrize("interval_seconds", [1, 10, 60])
@pytest.mark.parametrize("wrong_fixes", [slice(0, 3), slice(4, 9), slice(1, None, 3)], ids=str)
def test_wrong_hemisphere_is_not_drawn(interval_seconds, wrong_fixes):
    rows = Recording(interval_seconds).move(20_000).rows
    rows[wrong_fixes, 2] *= -1

    [segment] = build_track(rows).segments

    assert {point["lng"] for point in segment.points} == {11.5}


@pytest.mark.parametrize(("interval_seconds", "jump_meters"), [(1, 80), (10, 400)])
@pytest.mark.parametrize("transform", [np.copy, remove_speeds])
def test_multipath_jump_while_riding_adds_no_distance(interval_seconds, jump_meters, transform):
    rows = Recording(interval_seconds).move(3_000).rows
    rows[12:14, 2] += jump_meters / METERS_PER_DEGREE[1]

    assert build_track(transform(rows)).distance_meters == pytest.approx(3_000, abs=1)


@pytest.mark.parametrize("interval_seconds", [1, 10, 60, 300])
def test_multipath_jump_while_parked_is_no_movement(interval_seconds):
    rows = Recording(interval_seconds).park(120, drift_meters=10).rows
    rows[len(rows) // 2, 1] += 600 / METERS_PER_DEGREE[0]

    assert build_track(rows).segments == []


def test_wrong_first_fix_after_a_night_of_silence_is_dropped():
    rows = Recording().move(1_000).add_gap(minutes=600).move(1_000).rows
    rows[10, 2] *= -1

    [_, segment] = build_track(rows).segments

    assert {point["lng"] for point in segment.points} == {11.5}


def test_impossible_jump_between_two_long_rides_keeps_both_and_is_not_counted():
    rows = Recording().move(20_000).add_gap(minutes=1, north_meters=90_000).move(20_000).rows

    distances = [segment.distance_meters for segment in build_track(rows).segments]

    assert distances == pytest.approx([20_000, 20_000], abs=10)


def test_ride_at_280_kmh_is_kept():
    rows = remove_speeds(Recording().move(20_000, kmh=280).rows)

    assert build_track(rows).distance_meters == pytest.approx(20_000, abs=1)
