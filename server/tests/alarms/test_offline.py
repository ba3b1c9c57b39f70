from functools import partial

import pytest

from sidestand import jobs
from sidestand.services.alarms import offline
from tests.support.clients import IMEI, OTHER_IMEI, build_ingest_result
from tests.support.clock import get_time_ago
from tests.support.concurrency import run_concurrently


@pytest.fixture
def run_for_minutes(clock, run_job):
    """Let time pass with the job running, now and once a minute."""

    def run(minute_count):
        run_job(jobs.raise_offline_alarms)
        for _ in range(minute_count):
            clock.advance(minutes=1)
            run_job(jobs.raise_offline_alarms)

    return run


@pytest.fixture
def reported_outage(owner, platform, run_for_minutes):
    """The tracker has been silent since 10:00, and has its offline alarm."""
    platform.send_position(ts="2027-01-10T10:00:00Z")
    run_for_minutes(1)
    assert len(owner.list_alarms()) == 1


@pytest.mark.parametrize(("silent_seconds", "expected_count"), [(600, 0), (601, 1)])
def test_alarm_is_raised_after_ten_minutes(
    owner, platform, run_job, silent_seconds, expected_count
):
    platform.send_position(ts=get_time_ago(seconds=silent_seconds))

    run_job(jobs.raise_offline_alarms)

    assert len(owner.list_push_payloads()) == expected_count


def test_alarm_is_at_the_last_known_position(owner, reported_outage):
    [alarm] = owner.list_alarms()

    assert (alarm["type"], alarm["lat"], alarm["isLastKnownPosition"]) == ("offline", 48.1, True)


def test_device_that_never_had_a_fix_raises_none(owner, run_for_minutes):
    run_for_minutes(11)

    assert owner.list_alarms() == []


@pytest.mark.parametrize("times", [["10:00"], ["10:01", "11:30"], ["11:56"]])
def test_resent_or_buffered_fixes_do_not_end_the_outage(
    owner, platform, reported_outage, run_for_minutes, times
):
    platform.post_positions([platform.build_position(ts=f"2027-01-10T{ts}:00Z") for ts in times])

    run_for_minutes(11)

    assert len(owner.list_alarms()) == 1


def test_next_outage_has_its_own_alarm(owner, platform, reported_outage, run_for_minutes):
    platform.send_position()

    run_for_minutes(11)

    assert len(owner.list_alarms()) == 2


def test_platform_report_after_the_server_alarm_is_a_duplicate(platform, reported_outage):
    assert platform.send_alarm(type="offline") == build_ingest_result(duplicate=1)


def test_late_platform_report_of_a_reported_outage_is_a_duplicate(platform, reported_outage):
    platform.send_position()

    result = platform.send_alarm(type="offline", ts="2027-01-10T10:10:00Z")

    assert result == build_ingest_result(duplicate=1)


def test_server_raises_none_after_the_platform_report(owner, platform, run_for_minutes):
    platform.send_position()
    platform.send_alarm(type="offline")

    run_for_minutes(11)

    assert len(owner.list_alarms()) == 1


def test_late_platform_report_does_not_silence_the_next_outage(owner, platform, run_for_minutes):
    platform.send_position()
    platform.send_alarm(type="offline", ts=get_time_ago(minutes=30))

    run_for_minutes(11)

    assert len(owner.list_alarms()) == 2


def test_two_workers_and_the_platform_raise_one_alarm(owner, platform, start_worker, run_job):
    platform.send_position(ts=get_time_ago(minutes=11))

    run_concurrently(
        partial(run_job, jobs.raise_offline_alarms),
        partial(run_job, jobs.raise_offline_alarms, start_worker()),
        partial(platform.send_alarm, type="offline", ts=get_time_ago(minutes=1)),
    )

    assert len(owner.list_push_payloads()) == 1


def test_trackers_that_resume_after_server_downtime_raise_none(
    owner, platform, clock, run_for_minutes
):
    platform.send_position()
    run_for_minutes(0)
    clock.advance(minutes=20)

    run_for_minutes(1)
    platform.send_position()
    run_for_minutes(5)

    assert owner.list_alarms() == []


@pytest.mark.parametrize(("uptime_minutes", "expected_count"), [(1, 0), (2, 1)])
def test_tracker_still_silent_two_minutes_after_downtime_raises_one(
    owner, platform, clock, run_for_minutes, uptime_minutes, expected_count
):
    platform.send_position()
    run_for_minutes(0)
    clock.advance(minutes=20)

    run_for_minutes(uptime_minutes)

    assert len(owner.list_alarms()) == expected_count


@pytest.mark.parametrize(("renewed_minutes", "expected_count"), [(10, 0), (11, 1)])
def test_silence_counts_only_from_the_renewal_of_an_expired_device(
    owner, platform, run_for_minutes, renewed_minutes, expected_count
):
    platform.send_position(ts=get_time_ago(days=3))
    platform.provision_tracker(IMEI, remaining_days=-1)
    run_for_minutes(1)

    platform.provision_tracker(IMEI, remaining_days=365)
    run_for_minutes(renewed_minutes)

    assert len(owner.list_alarms()) == expected_count


def test_one_run_covers_more_devices_than_a_batch(owner, platform, run_job, monkeypatch):
    monkeypatch.setattr(offline, "OFFLINE_BATCH_SIZE", 1)
    platform.provision_tracker(OTHER_IMEI)
    owner.bind_device(OTHER_IMEI)
    platform.send_position(ts=get_time_ago(minutes=11))
    platform.send_position(ts=get_time_ago(minutes=11), imei=OTHER_IMEI)

    run_job(jobs.raise_offline_alarms)

    assert len(owner.list_alarms()) == 2


def test_report_dated_before_the_last_fix_covers_the_current_outage(
    owner, platform, run_for_minutes
):
    platform.send_position(ts="2027-01-10T11:50:00Z")
    platform.send_alarm(type="offline", ts="2027-01-10T11:49:59Z")

    run_for_minutes(2)

    assert len(owner.list_alarms()) == 1


def test_two_late_reports_of_one_past_outage_raise_one_alarm(owner, platform):
    platform.send_position()
    platform.send_alarm(type="offline", ts="2027-01-10T11:00:00Z")

    platform.send_alarm(type="offline", ts="2027-01-10T11:05:00Z")

    assert len(owner.list_alarms()) == 1


def test_report_after_a_fix_dated_ahead_covers_the_outage(owner, platform, run_for_minutes):
    platform.send_position(ts="2027-01-10T12:06:00Z")
    platform.send_alarm(type="offline")

    run_for_minutes(13)

    assert len(owner.list_alarms()) == 1


@pytest.mark.parametrize(("gap_seconds", "expected_count"), [(60, 1), (61, 0)])
def test_gap_of_over_a_minute_between_runs_is_downtime(
    owner, platform, clock, run_for_minutes, gap_seconds, expected_count
):
    platform.send_position(ts=get_time_ago(minutes=10))
    run_for_minutes(0)
    clock.advance(seconds=gap_seconds)

    run_for_minutes(0)

    assert len(owner.list_alarms()) == expected_count
