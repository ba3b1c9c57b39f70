from functools import partial

import pytest
from sqlmodel import update

from sidestand import jobs
from sidestand.models.alarm import Alarm
from sidestand.models.device import Device
from sidestand.models.position import Position, PositionPurge
from sidestand.models.push import PushMessage
from sidestand.services import unbinding
from tests.support.clients import IMEI, OTHER_IMEI, build_ingest_result, get_error
from tests.support.clock import NOW, get_time_ago
from tests.support.concurrency import run_concurrently
from tests.support.databases import count_rows

DEVICE_TABLES = (Device, Position, PositionPurge, Alarm, PushMessage)


def count_device_rows(database):
    return [count_rows(database, model) for model in DEVICE_TABLES]


def build_ride(platform, fix_count):
    return [
        platform.build_position(ts=get_time_ago(seconds=10 * index), lat=48.1 + index / 1000)
        for index in range(fix_count)
    ]


@pytest.fixture
def first_owner(owner, platform):
    """An owner with a ride, an alarm, a queued push message and changed settings."""
    platform.post_positions(build_ride(platform, 20))
    platform.send_alarm()
    platform.acknowledge_command(owner.send_command("setSensitivity", "dull").json()["id"])
    platform.acknowledge_command(owner.send_command("setAccDisarm", "true").json()["id"])
    owner.patch(f"/devices/{IMEI}", json={"alertPrefs": {"offline": False}})
    return owner


@pytest.fixture
def second_owner(first_owner, other_rider, clock):
    first_owner.delete(f"/devices/{IMEI}")
    clock.advance(hours=1)
    other_rider.bind_device(IMEI).raise_for_status()
    other_rider.register_push()
    return other_rider


def test_unbinding_deletes_all_rows_of_the_device(first_owner, database):
    assert first_owner.delete(f"/devices/{IMEI}").status_code == 204

    assert count_device_rows(database) == [0, 0, 0, 0, 0]


def test_unbinding_keeps_the_rows_of_other_devices(first_owner, platform, database):
    platform.provision_tracker(OTHER_IMEI)
    first_owner.bind_device(OTHER_IMEI)
    platform.send_position(imei=OTHER_IMEI)
    platform.send_alarm(imei=OTHER_IMEI)

    first_owner.delete(f"/devices/{IMEI}")

    assert count_device_rows(database) == [1, 1, 0, 1, 1]


def test_history_longer_than_a_purge_batch_is_deleted(first_owner, database, monkeypatch):
    monkeypatch.setattr(unbinding, "PURGE_BATCH_SIZE", 3)

    first_owner.delete(f"/devices/{IMEI}")

    assert count_rows(database, Position) == 0


def test_job_finishes_a_purge_that_a_restart_interrupted(database, run_job):
    database.add_all([PositionPurge(device_id=7), Position(device_id=7, ts=NOW, lat=1, lng=1)])
    database.commit()

    run_job(jobs.purge_positions)

    assert count_device_rows(database) == [0, 0, 0, 0, 0]


def test_unbinding_deletes_the_avatar_file(owner, database, settings):
    settings.upload_directory.mkdir()
    avatar_path = settings.upload_directory / "avatar.jpg"
    avatar_path.touch()
    database.exec(update(Device).values(avatar_name=avatar_path.name))

    owner.delete(f"/devices/{IMEI}")

    assert not avatar_path.exists()


def test_unbinding_sends_the_tracker_the_defaults(first_owner, command_receiver):
    command_receiver.commands.clear()

    first_owner.delete(f"/devices/{IMEI}")

    expected = [("setAccDisarm", "false"), ("setSensitivity", "medium")]
    assert sorted(command_receiver.list_settings()) == expected


def test_binding_again_repeats_the_defaults(owner, command_receiver, clock, run_job):
    owner.delete(f"/devices/{IMEI}")
    clock.advance(days=7)
    run_job(jobs.fail_timed_out_commands)
    command_receiver.commands.clear()

    owner.bind_device()
    run_job(jobs.deliver_commands)

    expected = [("setAccDisarm", "false"), ("setSensitivity", "medium")]
    assert sorted(command_receiver.list_settings()) == expected


def test_ingest_racing_an_unbind_leaves_no_row(owner, platform, database):
    ride = build_ride(platform, 600)

    run_concurrently(
        *(partial(platform.post_positions, ride[start::4]) for start in range(4)),
        platform.send_alarm,
        partial(owner.delete, f"/devices/{IMEI}"),
    )

    assert count_device_rows(database) == [0, 0, 0, 0, 0]


def test_operator_releases_a_tracker(first_owner, other_rider, platform):
    assert platform.delete(f"/platform/devices/{IMEI}/binding").status_code == 204

    assert first_owner.get_json("/devices") == []
    assert other_rider.bind_device(IMEI).status_code == 201


def test_releasing_an_unbound_tracker_succeeds(platform):
    platform.provision_tracker(IMEI)

    assert platform.delete(f"/platform/devices/{IMEI}/binding").status_code == 204


def test_releasing_an_unprovisioned_tracker_is_not_found(platform):
    response = platform.delete(f"/platform/devices/{IMEI}/binding")

    assert get_error(response) == (404, "device_not_found")


def test_second_owner_gets_the_device_as_new_with_its_expiry_date(second_owner, platform):
    platform.provision_tracker(OTHER_IMEI)

    never_bound = second_owner.bind_device(OTHER_IMEI).json()

    assert second_owner.get_device(IMEI) == never_bound | {"imei": IMEI}


@pytest.mark.parametrize("is_purged", [True, False])
def test_second_owner_sees_no_history_of_the_first(request, monkeypatch, is_purged):
    if not is_purged:
        monkeypatch.setattr(jobs, "purge_positions", jobs.delete_stale_rows)
    second_owner = request.getfixturevalue("second_owner")

    period = {"from": "2027-01-10T00:00:00Z", "to": "2027-01-11T00:00:00Z"}
    assert second_owner.get_json(f"/devices/{IMEI}/track", **period)["segments"] == []
    assert second_owner.list_alarms() == []
    assert second_owner.list_push_payloads() == []


def test_records_from_before_the_second_binding_are_rejected(second_owner, platform):
    expected = build_ingest_result(rejected={0: "before_binding"})

    assert platform.send_position(ts=NOW) == expected
    assert platform.send_alarm(ts=NOW) == expected


def test_first_owner_gets_nothing_of_the_second(first_owner, second_owner, platform):
    platform.send_alarm()

    assert len(second_owner.list_push_payloads()) == 1
    assert first_owner.list_push_payloads() == []
    assert first_owner.list_alarms() == []
