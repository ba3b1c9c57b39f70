import numpy as np
import pytest

from sidestand.services.tracks.builder import build_track
from sidestand.services.tracks.simplification import MAX_POINT_COUNT
from tests.tracks.simulation import START_SECONDS, Recording, build_rows, build_winding_week


def get_offsets_seconds(segment):
    return [point["ts"].timestamp() - START_SECONDS for point in segment.points]


def test_straight_ride_at_constant_speed_keeps_only_its_ends():
    [segment] = build_track(Recording().move(10_000).rows).segments

    assert get_offsets_seconds(segment) == [0, 900]


def test_corner_is_kept():
    north = [(48.1 + index / 1_000, 11.5) for index in range(10)]
    east = [(48.109, 11.5 + index * 0.0015) for index in range(1, 10)]

    [segment] = build_track(build_rows(north + east)).segments

    assert (48.109, 11.5) in [(point["lat"], point["lng"]) for point in segment.points]


@pytest.mark.parametrize("stop_seconds", [30, 600])
def test_stop_on_a_straight_road_keeps_its_arrival_and_departure_times(stop_seconds):
    rows = Recording().move(1_000).park(stop_seconds / 60).move(1_000).rows

    [segment] = build_track(rows).segments

    assert get_offsets_seconds(segment) == [0, 90, 100 + stop_seconds, 190 + stop_seconds]


def test_straight_ride_across_the_antimeridian_keeps_only_its_ends():
    longitudes = (np.arange(179.99, 180.01, 0.001) + 180) % 360 - 180

    [segment] = build_track(build_rows([(-16.8, lng) for lng in longitudes])).segments

    assert len(segment.points) == 2


def test_week_of_riding_is_reduced_to_the_point_limit():
    [segment] = build_track(build_winding_week()).segments

    assert MAX_POINT_COUNT / 2 < len(segment.points) <= MAX_POINT_COUNT


def test_distance_is_measured_before_simplification():
    rows = build_winding_week()

    assert build_track(rows).distance_meters == pytest.approx((len(rows) - 1) * 100, rel=0.005)


def test_every_segment_keeps_both_ends():
    rows = build_winding_week()
    rows = rows[np.arange(len(rows)) % 720 < 500]

    offsets = [get_offsets_seconds(segment) for segment in build_track(rows).segments]

    expected_ends = [(start, start + 4_990) for start in range(0, 7 * 86_400, 7_200)]
    assert [(seconds[0], seconds[-1]) for seconds in offsets] == expected_ends
