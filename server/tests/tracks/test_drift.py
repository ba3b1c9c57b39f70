import numpy as np
import pytest

from sidestand.services.tracks.builder import build_track
from tests.tracks.simulation import Recording, build_rows, remove_speeds

parametrize_speed = pytest.mark.parametrize("transform", [np.copy, remove_speeds])
parametrize_interval = pytest.mark.parametrize("interval_seconds", [1, 10, 60])


@parametrize_speed
@parametrize_interval
@pytest.mark.parametrize("correlation_seconds", [0.01, 60, 600])
def test_hours_of_drift_are_no_movement(interval_seconds, correlation_seconds, transform):
    rows = Recording(interval_seconds).park(8 * 60, 100, correlation_seconds).rows

    assert build_track(transform(rows)).segments == []


def test_repeated_position_with_a_stuck_speed_is_no_movement():
    assert build_track(build_rows([(48.1, 11.5)] * 100, speed_kmh=40)).segments == []


@parametrize_interval
@pytest.mark.parametrize("reported_kmh", [4, 0, np.nan])
def test_slow_push_between_parked_periods_is_counted(interval_seconds, reported_kmh):
    recording = Recording(interval_seconds).park(60, drift_meters=20)
    recording.move(500, kmh=4, reported_kmh=reported_kmh, noise_meters=1).park(60, drift_meters=20)

    assert build_track(recording.rows).distance_meters == pytest.approx(500, rel=0.05)


def test_push_in_stages_that_are_each_within_the_drift_is_counted():
    recording = Recording().park(60, drift_meters=10)
    recording.move(150, kmh=3).park(10, drift_meters=10).move(150, kmh=3).park(10, drift_meters=10)
    recording.move(150, kmh=3).park(60, drift_meters=10)

    assert build_track(recording.rows).distance_meters == pytest.approx(450, rel=0.05)


@parametrize_interval
def test_van_ride_that_reports_speed_zero_is_counted(interval_seconds):
    recording = Recording(interval_seconds).park(60, drift_meters=100)
    recording.move(5_000, kmh=50, reported_kmh=0).park(60, drift_meters=100)

    assert build_track(recording.rows).distance_meters == pytest.approx(5_000, rel=0.03)


@parametrize_speed
@pytest.mark.parametrize("interval_seconds", [1, 10, 30])
@pytest.mark.parametrize("stop_minutes", [0.5, 3])
def test_route_with_many_stops_keeps_its_length(interval_seconds, stop_minutes, transform):
    recording = Recording(interval_seconds)
    for index, meters in enumerate([400, 120, 700, 250] * 8):
        recording.move(meters, kmh=25, bearing=index % 3 * 60).park(stop_minutes, drift_meters=5)

    assert build_track(transform(recording.rows)).distance_meters == pytest.approx(11_760, rel=0.02)


def test_slow_laps_of_a_car_park_before_a_ride_are_counted():
    recording = Recording(interval_seconds=1).park(5)
    for bearing in [0, 90, 180, 270] * 4:
        recording.move(50, kmh=12, bearing=bearing)

    assert build_track(recording.move(1_000).rows).distance_meters == pytest.approx(1_800, rel=0.02)


def test_u_turn_without_reported_speed_is_not_a_stop():
    rows = Recording().move(600, kmh=10).move(600, kmh=10, bearing=180).rows

    assert build_track(remove_speeds(rows)).distance_meters == pytest.approx(1_200, rel=0.01)


def test_parked_time_before_and_after_a_ride_is_not_duration():
    rows = Recording().park(20, drift_meters=20).move(2_000).park(20, drift_meters=20).rows

    assert build_track(rows).duration_seconds == 180


def test_silence_of_a_sleeping_tracker_before_a_ride_is_not_duration():
    recording = Recording(interval_seconds=600).park(60).add_gap(minutes=8, north_meters=80)
    recording.interval_seconds = 10

    track = build_track(recording.move(2_000).rows)

    assert (track.distance_meters, track.duration_seconds) == (2_080, 180)


def test_smooth_drift_between_two_rides_adds_no_distance():
    recording = Recording().move(2_000)
    angles = np.arange(1_000) / 10
    recording.add_leg(80 * np.column_stack([np.cos(angles), np.sin(angles)]), speed_kmh=0)

    assert build_track(recording.move(2_000).rows).distance_meters == 4_000
