from functools import partial

import pytest

from sidestand import jobs
from sidestand.services import backup_mail
from tests.account.calls import EMAIL, confirm_address, request_confirmation
from tests.account.smtp_server import ACCEPTED
from tests.support.clients import IMEI, OTHER_IMEI
from tests.support.clock import get_time_ago
from tests.support.concurrency import run_concurrently

WIRE_CUT_SUBJECT = "Wire cut alarm: Bonneville"


@pytest.fixture
def unread_alarm(confirmed_owner, platform):
    platform.send_alarm()
    return confirmed_owner.list_alarms()[0]


@pytest.mark.parametrize(("seconds", "expected_recipients"), [(59, []), (60, [EMAIL])])
def test_unread_alarm_is_mailed_after_60_seconds(
    unread_alarm, run_mail_job_after, smtp_server, seconds, expected_recipients
):
    run_mail_job_after(seconds=seconds)

    assert smtp_server.recipients == expected_recipients


def test_alarm_is_mailed_without_a_registered_phone(
    confirmed_owner, unread_alarm, run_mail_job_after, smtp_server
):
    confirmed_owner.post("/auth/signout")

    run_mail_job_after(seconds=60)

    assert "12:05:00 on Sunday 10 January 2027 (UTC)" in smtp_server.mails[0].get_content()


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        pytest.param("POST", "/alarms/read-all", None, id="read"),
        pytest.param("PATCH", f"/devices/{IMEI}", {"alertPrefs": {"wireCut": False}}, id="muted"),
        pytest.param("DELETE", f"/devices/{IMEI}", None, id="unbound"),
    ],
)
def test_dismissed_alarm_is_not_mailed(
    confirmed_owner, unread_alarm, run_mail_job_after, smtp_server, method, path, body
):
    confirmed_owner.request(method, path, json=body).raise_for_status()

    run_mail_job_after(seconds=60)

    assert smtp_server.mails == []


def test_alarm_of_an_expired_device_is_not_mailed(
    unread_alarm, platform, run_mail_job_after, smtp_server
):
    platform.provision_tracker(remaining_days=-1)

    run_mail_job_after(seconds=60)

    assert smtp_server.mails == []


def test_alarm_is_not_mailed_to_an_unconfirmed_address(
    owner, platform, run_mail_job_after, smtp_server
):
    platform.send_alarm()

    run_mail_job_after(seconds=60)

    assert smtp_server.mails == []


def test_alarm_is_not_mailed_to_a_pending_address(
    confirmed_owner, unread_alarm, run_mail_job_after, smtp_server
):
    request_confirmation(confirmed_owner, "new@example.com")
    smtp_server.clear()

    run_mail_job_after(seconds=60)

    assert smtp_server.recipients == [EMAIL]


def test_confirming_does_not_mail_earlier_alarms(owner, platform, run_mail_job_after, smtp_server):
    platform.send_alarm()
    run_mail_job_after(hours=1)
    confirm_address(owner, smtp_server)

    run_mail_job_after(minutes=1)

    assert smtp_server.mails == []


def test_alarm_is_mailed_once_by_concurrent_and_restarted_workers(
    unread_alarm, start_worker, run_job, clock, smtp_server
):
    runs = [partial(run_job, jobs.send_backup_mails, start_worker()) for _ in range(3)]
    clock.advance(seconds=60)

    run_concurrently(*runs)
    clock.advance(hours=1)
    run_job(jobs.send_backup_mails, start_worker())

    assert smtp_server.list_subjects() == [WIRE_CUT_SUBJECT]


def test_mail_of_a_stopped_worker_is_sent_when_its_lease_ends(
    unread_alarm, run_mail_job_after, smtp_server, monkeypatch
):
    async def stop_worker(*arguments):
        raise RuntimeError("The worker stopped")

    with monkeypatch.context() as patch:
        patch.setattr(backup_mail, "send_mail", stop_worker)
        with pytest.raises(RuntimeError):
            run_mail_job_after(seconds=60)

    run_mail_job_after(seconds=60)

    assert smtp_server.list_subjects() == [WIRE_CUT_SUBJECT]


def test_mail_is_retried_after_an_smtp_outage(unread_alarm, run_mail_job_after, smtp_server):
    smtp_server.stop()
    run_mail_job_after(seconds=60)
    smtp_server.start()

    run_mail_job_after(seconds=30)

    assert smtp_server.list_subjects() == [WIRE_CUT_SUBJECT]


@pytest.mark.parametrize(
    ("reply", "seconds", "expected_count"),
    [("451 Try later", 30, 1), ("550 No such user", 599, 0), ("550 No such user", 600, 1)],
)
def test_permanent_refusal_is_retried_less_often(
    unread_alarm, run_mail_job_after, smtp_server, reply, seconds, expected_count
):
    smtp_server.recipient_reply = reply
    run_mail_job_after(seconds=60)
    smtp_server.recipient_reply = ACCEPTED

    run_mail_job_after(seconds=seconds)

    assert len(smtp_server.mails) == expected_count


@pytest.mark.parametrize(("seconds", "expected_count"), [(599, 1), (600, 2)])
def test_later_alarm_is_mailed_ten_minutes_after_the_previous_mail(
    unread_alarm, platform, run_mail_job_after, smtp_server, seconds, expected_count
):
    run_mail_job_after(seconds=60)
    platform.send_alarm()

    run_mail_job_after(seconds=seconds)

    assert len(smtp_server.mails) == expected_count


def test_late_report_of_an_earlier_alarm_is_mailed(
    unread_alarm, platform, run_mail_job_after, smtp_server
):
    run_mail_job_after(seconds=60)
    platform.send_alarm(ts=get_time_ago(days=3))

    run_mail_job_after(minutes=10)

    assert "Thursday 7 January" in smtp_server.mails[1].get_content()


@pytest.mark.parametrize("fields", [{"type": "vibration"}, {"imei": OTHER_IMEI}])
def test_other_type_or_device_does_not_wait_ten_minutes(
    confirmed_owner, unread_alarm, platform, run_mail_job_after, smtp_server, fields
):
    platform.provision_tracker(OTHER_IMEI)
    confirmed_owner.bind_device(OTHER_IMEI)
    run_mail_job_after(seconds=60)
    platform.send_alarm(**fields)

    run_mail_job_after(seconds=60)

    assert len(smtp_server.mails) == 2


def test_unbinding_does_not_wait_for_the_smtp_server(
    confirmed_owner, unread_alarm, run_mail_job_after, smtp_server
):
    statuses = []
    smtp_server.before_reply = lambda: statuses.append(
        confirmed_owner.delete(f"/devices/{IMEI}").status_code
    )

    run_mail_job_after(seconds=60)

    assert statuses == [204]
