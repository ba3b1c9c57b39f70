from functools import partial
from uuid import uuid4

import pytest

from sidestand import jobs
from tests.support.clients import IMEI, get_error
from tests.support.concurrency import run_concurrently


@pytest.fixture
def command(owner):
    """A sent command that sets the sensitivity to dull."""
    return owner.send_command().json()


@pytest.fixture
def failed_command(command, clock, run_job):
    clock.advance(seconds=60)
    run_job(jobs.fail_timed_out_commands)
    return command


def get_sync_state(rider):
    device = rider.get_device()
    return device["settingsSync"], device["sensitivity"]


def test_command_is_pending_and_leaves_the_setting_unchanged(owner):
    response = owner.send_command("setSensitivity", "dull")

    assert response.status_code == 202
    assert response.json() == {
        "id": response.json()["id"],
        "imei": IMEI,
        "kind": "setSensitivity",
        "value": "dull",
        "state": "sent",
        "sentAt": "2027-01-10T12:05:00Z",
    }
    assert owner.get_device()["latestCommands"] == [response.json()]
    assert get_sync_state(owner) == ("pending", "medium")


@pytest.mark.parametrize(
    ("kind", "value", "field", "expected"),
    [
        ("setSensitivity", "dull", "sensitivity", "dull"),
        ("setAccDisarm", "true", "accDisarm", True),
    ],
)
def test_acknowledgement_applies_the_setting(owner, platform, kind, value, field, expected):
    command = owner.send_command(kind, value).json()

    assert platform.acknowledge_command(command["id"]).status_code == 204

    device = owner.get_device()
    assert (device["settingsSync"], device[field]) == ("synced", expected)


def test_repeated_acknowledgement_does_not_undo_a_newer_command(owner, platform, command):
    platform.acknowledge_command(command["id"])
    platform.acknowledge_command(owner.send_command(value="sensitive").json()["id"])

    assert platform.acknowledge_command(command["id"]).status_code == 204

    assert get_sync_state(owner) == ("synced", "sensitive")


def test_unknown_command_cannot_be_acknowledged(platform):
    assert get_error(platform.acknowledge_command(uuid4())) == (404, "command_not_found")


@pytest.mark.parametrize(
    ("kind", "value"), [("setSensitivity", "true"), ("setAccDisarm", "dull"), ("reboot", "true")]
)
def test_value_must_fit_the_kind(owner, kind, value):
    assert get_error(owner.send_command(kind, value)) == (422, "validation_error")


def test_only_one_command_of_a_kind_is_pending(owner):
    responses = run_concurrently(*[owner.send_command] * 3)

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "command_pending")] * 2


def test_latest_commands_has_the_newest_of_each_kind(owner, platform, command):
    platform.acknowledge_command(command["id"])
    newest = [owner.send_command("setAccDisarm", "true"), owner.send_command(value="sensitive")]

    assert owner.get_device()["latestCommands"] == [response.json() for response in newest]


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(59.9, "pending"), (60, "failed")])
def test_command_fails_at_60_seconds(owner, command, clock, run_job, elapsed_seconds, expected):
    clock.advance(seconds=elapsed_seconds)

    run_job(jobs.fail_timed_out_commands)

    assert get_sync_state(owner) == (expected, "medium")


def test_late_acknowledgement_leaves_the_command_failed(owner, platform, failed_command):
    assert platform.acknowledge_command(failed_command["id"]).status_code == 204

    assert get_sync_state(owner) == ("failed", "medium")


def test_deadline_holds_even_before_the_job_has_run(owner, platform, command, clock, run_job):
    clock.advance(seconds=60)

    platform.acknowledge_command(command["id"])
    run_job(jobs.fail_timed_out_commands)

    assert get_sync_state(owner) == ("failed", "medium")


def test_new_command_clears_the_failure(owner, platform, failed_command):
    platform.acknowledge_command(owner.send_command().json()["id"])

    assert get_sync_state(owner) == ("synced", "dull")


def test_failure_restores_the_confirmed_value_once_across_workers(
    command, command_receiver, client, start_worker, clock, run_job
):
    workers = [client, start_worker()]
    clock.advance(seconds=60)

    run_concurrently(*(partial(run_job, jobs.fail_timed_out_commands, item) for item in workers))
    run_concurrently(*(partial(run_job, jobs.deliver_commands, item) for item in workers))

    expected = [("setSensitivity", "dull"), ("setSensitivity", "medium")]
    assert command_receiver.list_settings() == expected


def test_restore_command_is_invisible_to_the_app(
    owner, platform, failed_command, command_receiver, run_job
):
    run_job(jobs.deliver_commands)

    assert platform.acknowledge_command(command_receiver.commands[-1]["id"]).status_code == 204

    assert owner.get_device()["latestCommands"] == [failed_command | {"state": "failed"}]


def test_unanswered_restore_command_is_not_restored_again(
    failed_command, command_receiver, clock, run_job
):
    run_job(jobs.deliver_commands)
    clock.advance(seconds=60)

    run_job(jobs.fail_timed_out_commands)
    run_job(jobs.deliver_commands)

    assert len(command_receiver.commands) == 2


def test_new_command_cancels_an_undelivered_restore_command(
    owner, failed_command, command_receiver
):
    owner.send_command(value="sensitive")

    assert [value for _, value in command_receiver.list_settings()] == ["dull", "sensitive"]
