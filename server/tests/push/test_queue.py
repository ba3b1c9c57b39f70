from functools import partial

import pytest
from sqlmodel import select

from sidestand import jobs
from sidestand.models.push import PushRegistration
from tests.support.clients import Rider, get_error, sign_in
from tests.support.clock import get_time_ago
from tests.support.concurrency import run_concurrently


@pytest.fixture
def message(owner, platform):
    platform.send_alarm()
    return owner.get_json("/push/messages")[0]


@pytest.fixture
def second_phone(owner, client):
    phone = sign_in(client)
    phone.register_push()
    return phone


def acknowledge_message(phone, message):
    return phone.post(f"/push/messages/{message['id']}/ack")


@pytest.mark.parametrize(("method", "path"), [("GET", "/push/messages"), ("POST", "/push/test")])
def test_session_without_a_registration_is_told_so(rider, method, path):
    assert get_error(rider.request(method, path)) == (404, "push_registration_not_found")


def test_message_is_redelivered_by_any_worker_until_acknowledged(owner, message, start_worker):
    assert Rider(start_worker(), owner.token).get_json("/push/messages") == [message]


def test_acknowledgement_removes_the_message_and_is_repeatable(owner, message):
    assert [acknowledge_message(owner, message).status_code for _ in range(2)] == [204, 204]

    assert owner.list_push_payloads() == []


def test_each_phone_has_its_own_queue(owner, second_phone, message):
    acknowledge_message(owner, message)

    assert second_phone.list_push_payloads() == [message["payload"]]


def test_another_account_cannot_acknowledge_a_message(owner, other_rider, message):
    acknowledge_message(other_rider, message)

    assert owner.get_json("/push/messages") == [message]


def test_registering_again_keeps_the_queue(owner, message):
    owner.register_push(time_zone="Asia/Tokyo")

    assert owner.get_json("/push/messages") == [message]


@pytest.mark.parametrize(
    ("time_zone", "expected"), [("Asia/Calcutta", "Asia/Calcutta"), ("GMT+05:30", "UTC")]
)
def test_unknown_time_zone_does_not_prevent_registration(rider, database, time_zone, expected):
    rider.register_push(time_zone=time_zone)

    assert database.exec(select(PushRegistration.time_zone)).one() == expected


def test_phone_that_changes_account_gets_no_earlier_messages(owner, other_rider, platform):
    owner.register_push("shared-phone")
    platform.send_alarm()

    other_rider.register_push("shared-phone")
    platform.send_alarm(type="vibration")

    assert other_rider.list_push_payloads() == []
    assert get_error(owner.get("/push/messages")) == (404, "push_registration_not_found")


def test_burst_is_delivered_oldest_first_in_pages_of_100(owner, platform):
    burst = [
        platform.build_alarm(type="vibration", ts=get_time_ago(seconds=age))
        for age in range(600, 0, -5)
    ]
    platform.post_alarms([*burst, platform.build_alarm(type="wireCut")])

    first_page = owner.get_json("/push/messages")
    for message in first_page:
        acknowledge_message(owner, message)

    assert len(first_page) == 100
    remaining_types = [payload["type"] for payload in owner.list_push_payloads()]
    assert remaining_types == ["vibration"] * 20 + ["wireCut"]


def test_test_message_goes_to_the_calling_phone_only(owner, second_phone):
    assert owner.post("/push/test").status_code == 204

    assert owner.list_push_payloads() == [{"kind": "test", "ts": "2027-01-10T12:05:00Z"}]
    assert second_phone.list_push_payloads() == []


def test_sign_out_racing_alarms_loses_none_for_the_other_phone(owner, second_phone, platform):
    alarms = [partial(platform.send_alarm, ts=get_time_ago(seconds=age)) for age in range(5)]

    run_concurrently(*alarms, partial(owner.post, "/auth/signout"))

    assert len(second_phone.list_push_payloads()) == 5


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(30, 1), (31, 0)])
def test_messages_are_kept_for_30_days(
    owner, message, clock, run_job, elapsed_days, expected_count
):
    clock.advance(days=elapsed_days)

    run_job(jobs.delete_stale_rows)

    assert len(owner.list_push_payloads()) == expected_count


@pytest.mark.parametrize("path", ["/alarms/{alarmId}/read", "/alarms/read-all"])
def test_reading_an_alarm_withdraws_its_message_from_that_phone(owner, message, path):
    owner.post(path.format(**message["payload"]))

    assert owner.list_push_payloads() == []


def test_reading_an_alarm_leaves_its_message_for_another_phone(owner, second_phone, message):
    owner.post("/alarms/read-all")

    assert len(second_phone.list_push_payloads()) == 1


def test_renewal_withdraws_a_queued_reminder(owner, platform, run_job):
    platform.provision_tracker(remaining_days=1)
    run_job(jobs.send_expiry_reminders)
    assert len(owner.list_push_payloads()) == 1

    platform.provision_tracker(remaining_days=365)

    assert owner.list_push_payloads() == []


def test_expiry_hides_the_queued_alarms_of_the_device(owner, platform, clock):
    platform.provision_tracker(remaining_days=0)
    platform.send_alarm()

    clock.advance(days=1)

    assert owner.list_push_payloads() == []
