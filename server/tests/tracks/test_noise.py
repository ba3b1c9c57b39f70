import numpy as np
import pytest

from sidestand.services.tracks.builder import build_track
from tests.tracks.simulation import METERS_PER_DEGREE, Recording, remove_speeds


def displace_fix(rows, index, east_meters):
    rows[index, 2] += east_meters / METERS_PER_DEGREE[1]
    return rows


@pytest.mark.parametrize("index", [0, -1])
@pytest.mark.parametrize(("interval_seconds", "error_meters"), [(10, 300), (60, 5_000)])
def test_wrong_fix_at_either_end_gives_a_parked_vehicle_no_trip(
    index, interval_seconds, error_meters
):
    rows = displace_fix(Recording(interval_seconds).park(480).rows, index, error_meters)

    assert build_track(rows).segments == []


def test_wrong_hourly_fix_gives_a_parked_vehicle_no_trip():
    rows = displace_fix(Recording(3_600).park(24 * 60).rows, 12, 1_000)

    assert build_track(rows).segments == []


@pytest.mark.parametrize(("interval_seconds", "error_meters"), [(30, 1_000), (60, 3_000)])
def test_spike_at_a_long_interval_adds_no_distance(interval_seconds, error_meters):
    rows = displace_fix(Recording(interval_seconds).move(8_000).rows, 5, error_meters)

    assert build_track(rows).distance_meters == pytest.approx(8_000, rel=0.01)


def test_stop_plays_back_at_zero_speed():
    rows = Recording().move(2_000).park(20).move(2_000).rows
    points = build_track(rows).segments[0].points

    playback_kmh = np.interp(
        rows[rows[:, 3] == 0, 0],
        [point["ts"].timestamp() for point in points],
        [point["speed_kmh"] for point in points],
    )

    assert playback_kmh.max() == 0


def test_van_ride_after_a_real_ride_has_its_derived_speed():
    rows = Recording().move(2_000, kmh=30).park(10).move(20_000, kmh=80, reported_kmh=0).rows

    assert build_track(rows).top_speed_kmh == pytest.approx(80, abs=1)


@pytest.mark.parametrize("interval_seconds", [1, 10])
def test_heavy_noise_does_not_multiply_the_length_of_a_push(interval_seconds):
    rows = Recording(interval_seconds).move(2_000, kmh=4, noise_meters=25).rows

    assert build_track(rows).distance_meters == pytest.approx(2_000, rel=0.2)


def test_noise_does_not_multiply_the_length_of_a_push_without_speeds():
    rows = remove_speeds(Recording(1).move(2_000, kmh=4, noise_meters=5).rows)

    assert build_track(rows).distance_meters == pytest.approx(2_000, rel=0.2)
