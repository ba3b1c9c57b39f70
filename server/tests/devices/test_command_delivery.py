import pytest

from sidestand import jobs
from tests.support.clients import IMEI


def test_command_is_posted_with_its_deadline(owner, command_receiver):
    command = owner.send_command().json()

    assert command_receiver.last_path == "/commands"
    assert command_receiver.commands == [
        {
            "id": command["id"],
            "imei": IMEI,
            "kind": "setSensitivity",
            "value": "dull",
            "deadline": "2027-01-10T12:06:00Z",
        }
    ]


@pytest.mark.parametrize(
    ("settings_overrides", "expected_header"),
    [({"tracker_platform_token": "outbound"}, "Bearer outbound"), ({}, None)],
)
def test_command_carries_the_configured_token(owner, command_receiver, expected_header):
    owner.send_command()

    assert command_receiver.last_headers["Authorization"] == expected_header


def test_acknowledgement_may_arrive_before_the_reply(owner, platform, command_receiver):
    command_receiver.before_reply = lambda command: platform.acknowledge_command(command["id"])

    owner.send_command()

    device = owner.get_device()
    assert (device["settingsSync"], device["sensitivity"]) == ("synced", "dull")


@pytest.mark.parametrize(("reply_status", "expected_count"), [(202, 1), (503, 2), (None, 2)])
def test_another_worker_retries_unless_the_platform_accepted(
    owner, command_receiver, clock, run_job, start_worker, reply_status, expected_count
):
    command_receiver.reply_status = reply_status
    command_id = owner.send_command().json()["id"]
    clock.advance(seconds=5)

    run_job(jobs.deliver_commands, start_worker())

    assert [command["id"] for command in command_receiver.commands] == [command_id] * expected_count
    assert owner.get_device()["settingsSync"] == "pending"


@pytest.mark.parametrize("elapsed_seconds", [4, 60])
def test_no_retry_before_the_interval_or_past_the_deadline(
    owner, command_receiver, clock, run_job, elapsed_seconds
):
    command_receiver.reply_status = 503
    owner.send_command()
    clock.advance(seconds=elapsed_seconds)

    run_job(jobs.deliver_commands)

    assert len(command_receiver.commands) == 1
