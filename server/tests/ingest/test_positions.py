from functools import partial

import pytest
from sqlmodel import select

from sidestand.models.position import Position
from tests.support.clients import IMEI, OTHER_IMEI, build_ingest_result, get_error
from tests.support.clock import get_time_ago
from tests.support.concurrency import run_concurrently
from tests.support.databases import count_rows


def test_fix_is_stored_with_its_readings(owner, platform, database):
    result = platform.send_position(ts="2027-01-10T14:04:00.250+02:00")

    assert result == build_ingest_result(accepted=1)
    assert database.exec(select(Position)).one().model_dump(exclude={"device_id"}) == {
        "ts": get_time_ago(seconds=59.75),
        "lat": 48.1,
        "lng": 11.5,
        "speed_kmh": 40,
        "heading": 90,
        "acc_on": True,
    }


@pytest.mark.parametrize("batch_size", [1, 3])
def test_late_fixes_are_stored_without_moving_the_marker_back(owner, platform, batch_size):
    fixes = [
        platform.build_position(ts=f"2027-01-10T12:00:{second}Z", lat=lat)
        for second, lat in [("20", 48.102), ("00", 48.100), ("10", 48.101)]
    ]

    batches = [fixes[start : start + batch_size] for start in range(0, 3, batch_size)]
    results = [platform.post_positions(batch) for batch in batches]

    assert sum(result["acceptedCount"] for result in results) == 3
    assert owner.get_position()["lat"] == 48.102


def test_retry_is_a_duplicate_and_changes_nothing(owner, platform):
    platform.send_position()

    assert platform.send_position(lat=50) == build_ingest_result(duplicate=1)
    assert owner.get_position()["lat"] == 48.1


def test_first_of_two_equal_times_in_a_batch_is_kept(owner, platform, database):
    result = platform.post_positions([platform.build_position(lat=lat) for lat in (48.1, 50)])

    assert result == build_ingest_result(accepted=1, duplicate=1)
    assert owner.get_position()["lat"] == database.exec(select(Position.lat)).one() == 48.1


def test_old_fix_that_is_resent_reads_as_offline(owner, platform, clock, database):
    platform.send_position(ts="2027-01-10T09:00:00Z", speedKmh=11)
    clock.advance(minutes=5)

    platform.send_position(ts="2027-01-10T09:00:00Z", speedKmh=11)

    assert owner.get_position()["status"] == "offline"
    assert count_rows(database, Position) == 1


@pytest.mark.parametrize("fields", [{"lat": 0, "lng": 0}, {"ts": "2035-01-10T12:00:00Z"}])
def test_rejected_fix_does_not_block_the_next_one(owner, platform, database, fields):
    platform.send_position(**fields)

    platform.send_position(lat=48.2)

    assert owner.get_position()["lat"] == 48.2
    assert count_rows(database, Position) == 1


def test_bad_records_do_not_fail_their_batch(owner, platform):
    platform.provision_tracker(OTHER_IMEI)
    batch = [
        platform.build_position(imei=OTHER_IMEI),
        "text",
        platform.build_position(),
        platform.build_position(lat=0, lng=0),
        platform.build_position(imei="990000000009999"),
    ]

    assert platform.post_positions(batch) == build_ingest_result(
        accepted=1,
        rejected={0: "device_not_bound", 1: "invalid_record", 3: "no_fix", 4: "device_not_bound"},
    )


@pytest.mark.parametrize(
    "fields",
    [
        '"ts": "2027-01-11T11:00:00+23:00", "lat": 48.1',
        '"ts": 1799582400, "lat": 5e-324',
        '"ts": 1799582400, "lat": 48.1, "speedKmh": -Infinity',
    ],
)
def test_extreme_but_valid_values_are_stored(owner, platform, fields):
    body = f'{{"imei": "{IMEI}", "lng": 11.5, {fields}}}'

    response = platform.post(
        "/platform/positions", content=body, headers={"Content-Type": "application/json"}
    )

    assert response.json() == build_ingest_result(accepted=1)


@pytest.mark.parametrize(
    ("field", "expected"), [("status", "parked"), ("speedKmh", None), ("voltage", 12.4)]
)
def test_state_after_a_fix_without_readings(owner, platform, field, expected):
    platform.send_position(ts=get_time_ago(seconds=10), voltage=12.4)

    platform.post_positions(platform.build_record({}))

    assert owner.get_position()[field] == expected


def test_first_binding_accepts_past_fixes(owner, platform):
    assert platform.send_position(ts=get_time_ago(days=7)) == build_ingest_result(accepted=1)


@pytest.mark.parametrize("record_count", [0, 5_000])
def test_batch_up_to_the_limit_is_stored(owner, platform, record_count):
    batch = [platform.build_position(ts=get_time_ago(seconds=age)) for age in range(record_count)]

    assert platform.post_positions(batch) == build_ingest_result(accepted=record_count)


@pytest.mark.parametrize("path", ["/platform/positions", "/platform/alarms"])
@pytest.mark.parametrize(
    ("body", "expected"),
    [([{}] * 5_001, (413, "batch_too_large")), ("text", (422, "validation_error"))],
)
def test_unusable_body_is_refused(platform, path, body, expected):
    assert get_error(platform.post(path, json=body)) == expected


def test_concurrent_batches_that_share_devices_all_commit(rider, platform, database):
    imeis = [platform.provision_tracker(f"99{index:013d}")["imei"] for index in range(10)]
    for imei in imeis:
        rider.bind_device(imei)
    batches = [
        [
            platform.build_position(imei=imei, ts=get_time_ago(seconds=age), voltage=11)
            for imei in imeis[:: 1 if age % 2 else -1]
        ]
        for age in range(8)
    ]

    run_concurrently(*(partial(platform.post_positions, batch) for batch in batches * 2))

    assert count_rows(database, Position) == 80
    assert {device["lastFixAt"] for device in rider.get_json("/devices")} == {
        "2027-01-10T12:05:00Z"
    }
    assert len(rider.list_alarms()) == 10


def test_key_is_checked_before_the_body_is_parsed(client):
    headers = {"Content-Type": "application/json"}

    response = client.post("/platform/positions", content="[{", headers=headers)

    assert response.status_code == 401
