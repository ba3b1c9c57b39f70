from datetime import UTC, datetime
from functools import partial

import pytest

from sidestand import jobs
from tests.support.clients import IMEI, OTHER_IMEI, build_ingest_result, get_error
from tests.support.concurrency import run_concurrently


@pytest.fixture
def expired_alarm(owner, platform):
    """The alarm of a device that had a fix and has since expired."""
    platform.send_position()
    platform.send_alarm()
    [alarm] = owner.list_alarms()
    platform.provision_tracker(IMEI, remaining_days=-1)
    return alarm


def list_reminded_days(rider):
    return [payload["remainingDays"] for payload in rider.list_push_payloads()]


@pytest.mark.parametrize(
    ("settings_overrides", "utc_time", "expected"),
    [
        ({}, (10, 23, 59, 59), (0, False)),
        ({}, (11, 0, 0, 0), (-1, True)),
        ({"service_time_zone": "Asia/Tokyo"}, (10, 14, 59, 59), (0, False)),
        ({"service_time_zone": "Asia/Tokyo"}, (10, 15, 0, 0), (-1, True)),
    ],
)
def test_service_runs_through_its_last_day(owner, platform, clock, utc_time, expected):
    platform.provision_tracker(IMEI, remaining_days=0)
    clock.now = datetime(2027, 1, *utc_time, tzinfo=UTC)

    device = owner.get_device()

    assert (device["remainingDays"], device["isExpired"]) == expected


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/devices/{imei}/position"),
        ("GET", "/alarms?imei={imei}"),
        ("GET", "/alarms/{id}"),
        ("POST", "/alarms/{id}/read"),
    ],
)
def test_expired_data_is_refused(owner, expired_alarm, method, path):
    response = owner.request(method, path.format(**expired_alarm))

    assert get_error(response) == (403, "service_expired")


def test_expired_device_is_listed_without_its_position(owner, expired_alarm):
    device = owner.get_device()

    assert [device[field] for field in ("lat", "lng", "address", "lastFixAt")] == [None] * 4


def test_alarm_list_leaves_out_only_the_expired_device(owner, platform, expired_alarm):
    platform.provision_tracker(OTHER_IMEI)
    owner.bind_device(OTHER_IMEI)
    platform.send_alarm(imei=OTHER_IMEI)

    page = owner.get_json("/alarms")

    assert ([alarm["imei"] for alarm in page["items"]], page["unreadCount"]) == ([OTHER_IMEI], 1)


def test_nothing_is_stored_after_expiry(platform, expired_alarm, clock):
    clock.advance(minutes=1)
    expected = build_ingest_result(rejected={0: "service_expired"})

    assert platform.send_position() == expected
    assert platform.send_alarm() == expected


def test_renewal_brings_stored_history_back_unread(owner, platform, expired_alarm):
    owner.post("/alarms/read-all")

    platform.provision_tracker(IMEI, remaining_days=365)

    assert owner.list_alarms() == [expired_alarm]
    assert owner.get_position()["lat"] == 48.1


def test_reminder_names_the_device_and_the_date(owner, platform, run_job):
    platform.provision_tracker(IMEI, remaining_days=30)

    run_job(jobs.send_expiry_reminders)

    assert owner.list_push_payloads() == [
        {
            "kind": "expiryReminder",
            "imei": IMEI,
            "nickname": "Bonneville",
            "remainingDays": 30,
            "expiresAt": "2027-02-09",
        }
    ]


def test_daily_runs_remind_at_30_7_and_1_days(owner, platform, clock, run_job):
    platform.provision_tracker(IMEI, remaining_days=32)

    for _ in range(35):
        run_job(jobs.send_expiry_reminders)
        clock.advance(days=1)

    assert list_reminded_days(owner) == [30, 7, 1]


@pytest.mark.parametrize(("remaining_days", "expected"), [(5, [5]), (0, [0]), (-1, [])])
def test_after_downtime_only_the_most_urgent_reminder_is_sent(
    owner, platform, run_job, remaining_days, expected
):
    platform.provision_tracker(IMEI, remaining_days=remaining_days)

    run_job(jobs.send_expiry_reminders)

    assert list_reminded_days(owner) == expected


@pytest.mark.parametrize(("new_remaining_days", "expected"), [(30, [30]), (1, [1])])
def test_only_a_new_date_rearms_the_reminders(
    owner, platform, run_job, new_remaining_days, expected
):
    platform.provision_tracker(IMEI, remaining_days=1)
    run_job(jobs.send_expiry_reminders)

    platform.provision_tracker(IMEI, remaining_days=new_remaining_days)
    run_job(jobs.send_expiry_reminders)

    assert list_reminded_days(owner) == expected


def test_reminder_waits_for_a_registered_phone(rider, platform, run_job):
    platform.provision_tracker(IMEI, remaining_days=5)
    rider.bind_device(IMEI)
    run_job(jobs.send_expiry_reminders)

    rider.register_push()
    run_job(jobs.send_expiry_reminders)

    assert list_reminded_days(rider) == [5]


def test_two_workers_send_one_reminder(owner, platform, client, start_worker, run_job):
    platform.provision_tracker(IMEI, remaining_days=7)
    workers = [client, start_worker()]

    run_concurrently(*(partial(run_job, jobs.send_expiry_reminders, item) for item in workers))

    assert list_reminded_days(owner) == [7]
