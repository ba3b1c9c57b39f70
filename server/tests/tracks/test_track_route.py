from datetime import UTC, datetime, timedelta

import pytest
from sqlmodel import func, select

from sidestand.models.position import Position
from tests.support.clients import IMEI, OTHER_IMEI, get_error
from tests.support.clock import NOW
from tests.tracks.simulation import build_winding_week

RIDE_START = NOW - timedelta(minutes=5)


def request_track(rider, start=NOW - timedelta(days=7), end=NOW):
    return rider.get(f"/devices/{IMEI}/track", params={"from": str(start), "to": str(end)})


def send_ride(platform, order=(0, 1, 2), **fields):
    for index in order:
        ts = RIDE_START + timedelta(seconds=10 * index)
        platform.send_position(ts=ts, lat=48.1 + index / 1_000, **fields)


def test_fixes_that_arrive_out_of_order_give_a_track_in_time_order(owner, platform):
    send_ride(platform, order=(2, 0, 1))

    totals = {"distanceMeters": 222, "durationSeconds": 20, "topSpeedKmh": 40}
    points = [
        {"ts": "2027-01-10T12:00:00Z", "lat": 48.1, "lng": 11.5, "speedKmh": 40},
        {"ts": "2027-01-10T12:00:20Z", "lat": 48.102, "lng": 11.5, "speedKmh": 40},
    ]
    assert request_track(owner).json() == {"segments": [{"points": points} | totals]} | totals


def test_fixes_without_speed_are_read(owner, platform):
    send_ride(platform, order=range(5), speedKmh=None)

    assert request_track(owner).json()["distanceMeters"] == 445


def test_range_includes_both_ends_and_nothing_else(owner, platform):
    send_ride(platform, order=range(5))

    start, end = RIDE_START + timedelta(seconds=10), RIDE_START + timedelta(seconds=30)

    assert request_track(owner, start, end).json()["distanceMeters"] == 222


def test_another_device_is_not_in_the_track(owner, platform):
    platform.provision_tracker(OTHER_IMEI)
    owner.bind_device(OTHER_IMEI).raise_for_status()
    send_ride(platform, imei=OTHER_IMEI)

    assert request_track(owner).json()["segments"] == []


def test_outlier_stays_stored(owner, platform, database):
    send_ride(platform)
    platform.send_position(ts=RIDE_START + timedelta(seconds=5), lng=-11.5)

    request_track(owner).raise_for_status()

    assert database.exec(select(func.min(Position.lng))).one() == -11.5


@pytest.mark.parametrize(
    ("start", "end"),
    [
        (NOW - timedelta(days=7), NOW),
        (NOW, NOW),
        ("0001-01-01T00:00:00+23:00", "0001-01-02T00:00:00Z"),
        ("9999-12-30T00:00:00Z", "9999-12-31T23:59:59-23:00"),
    ],
)
def test_valid_range_without_fixes_gives_an_empty_track(owner, start, end):
    assert request_track(owner, start, end).json()["segments"] == []


@pytest.mark.parametrize(
    ("start", "code"),
    [
        (NOW - timedelta(days=7, seconds=1), "range_too_long"),
        (NOW + timedelta(seconds=1), "range_reversed"),
        ("2027-01-10T00:00:00", "validation_error"),
        ("yesterday", "validation_error"),
    ],
)
def test_invalid_range_is_refused_with_its_cause(owner, start, code):
    assert get_error(request_track(owner, start)) == (422, code)


def test_expired_device_has_no_track(owner, platform):
    platform.provision_tracker(remaining_days=-1)

    assert get_error(request_track(owner)) == (403, "service_expired")


def test_another_account_cannot_read_the_track(owner, other_rider):
    assert get_error(request_track(other_rider)) == (404, "device_not_found")


def test_week_of_riding_is_under_100_kb_on_the_wire(owner, platform):
    records = [
        platform.build_position(ts=datetime.fromtimestamp(seconds, UTC), lat=lat, lng=lng)
        for seconds, lat, lng, _ in build_winding_week().tolist()
    ]
    for start in range(0, len(records), 5_000):
        platform.post_positions(records[start : start + 5_000])

    response = request_track(owner)

    assert response.json()["durationSeconds"] == 604_790
    assert int(response.headers["content-length"]) < 100_000
