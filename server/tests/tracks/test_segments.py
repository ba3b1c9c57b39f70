import numpy as np
import pytest

from sidestand.services.tracks.builder import build_track
from tests.tracks.simulation import Recording, build_rows, remove_speeds


@pytest.mark.parametrize("rows", [np.empty((0, 4)), build_rows([(48.1, 11.5)])], ids=len)
def test_fewer_than_two_fixes_give_an_empty_track(rows):
    assert build_track(rows).model_dump() == {
        "segments": [],
        "distance_meters": 0,
        "duration_seconds": 0,
        "top_speed_kmh": 0,
    }


@pytest.mark.parametrize(("gap_seconds", "segment_count"), [(1_800, 1), (1_801, 2)])
def test_track_splits_at_gaps_over_30_minutes(gap_seconds, segment_count):
    rows = Recording().move(1_000).add_gap(gap_seconds / 60, north_meters=5_000).move(1_000).rows

    assert len(build_track(rows).segments) == segment_count


@pytest.mark.parametrize(("stop_minutes", "segment_count"), [(25, 1), (35, 2)])
def test_track_splits_at_stops_over_30_minutes(stop_minutes, segment_count):
    rows = Recording().move(1_000).park(stop_minutes, drift_meters=30).move(1_000).rows

    assert len(build_track(rows).segments) == segment_count


def test_totals_sum_the_segments_without_the_gap():
    rows = Recording().move(1_000).add_gap(minutes=60, north_meters=50_000).move(2_000, kmh=80).rows

    track = build_track(rows)

    assert (track.distance_meters, track.duration_seconds, track.top_speed_kmh) == (3_000, 180, 80)


def test_move_during_a_silence_shows_both_positions():
    recording = Recording().park(60, drift_meters=20).add_gap(minutes=60, north_meters=50_000)

    segments = build_track(recording.park(60, drift_meters=20).rows).segments

    latitudes = [point["lat"] for segment in segments for point in segment.points]
    assert latitudes == pytest.approx([48.1, 48.55], abs=0.001)


def test_hourly_fixes_of_a_parked_vehicle_are_no_movement():
    rows = Recording(interval_seconds=3_600).park(24 * 60, drift_meters=100).rows

    assert build_track(rows).segments == []


def test_antimeridian_is_crossed_the_short_way():
    rows = build_rows([(-16.8, 179.999), (-16.8, -179.999)], interval_seconds=20)

    assert build_track(rows).distance_meters == 213


@pytest.mark.parametrize("reported_kmh", [0, np.nan])
def test_speed_is_derived_when_the_tracker_reports_none(reported_kmh):
    rows = Recording().move(5_000, kmh=50, reported_kmh=reported_kmh).rows

    assert build_track(rows).top_speed_kmh == pytest.approx(50, abs=0.5)


@pytest.mark.parametrize(("reported_kmh", "top_speed_kmh"), [(65, 65), (250, 40)])
def test_reported_speed_counts_only_if_the_positions_allow_it(reported_kmh, top_speed_kmh):
    rows = Recording().move(2_000).rows
    rows[7, 3] = reported_kmh

    assert build_track(rows).top_speed_kmh == pytest.approx(top_speed_kmh, abs=0.5)


def test_small_jump_does_not_raise_the_derived_top_speed():
    rows = remove_speeds(Recording(interval_seconds=1).move(2_000).rows)
    rows[90:, 1] += 0.0002

    assert build_track(rows).top_speed_kmh == pytest.approx(40, abs=0.5)
