"""Two processes find the same work due, and start on it at the same moment."""

from collections import Counter
from datetime import timedelta

import pytest

from sidestand.clock import get_system_time
from tests.faults.ingest import IMEIS, bind_devices
from tests.faults.server_process import build_mail_variables
from tests.faults.waiting import wait_until

# Offline alarms, command timeouts, expiry reminders and backup mail. The timeouts queue the
# commands that the delivery job posts.
DEVICE_LOCKING_JOB_COUNT = 4
EFFECTS = ("offline alarm", "offline push", "expiry reminder", "restore command", "backup mail")


@pytest.fixture
def overdue_owner(rider, platform, clock, database_control):
    """An account whose devices became due for each job while no worker was running jobs."""
    clock.now = get_system_time() - timedelta(minutes=15)
    database_control.connection.execute("UPDATE users SET email_confirmed_at = now()")
    bind_devices(rider, platform, remaining_days=5)
    for imei in IMEIS:
        platform.send_position(imei=imei)
        platform.send_alarm(imei=imei)
        rider.send_command(imei=imei, value="dull").raise_for_status()
    return rider


@pytest.fixture
def count_effects(overdue_owner, command_receiver, smtp_server):
    """Count each (effect, IMEI) pair. A device's nickname is its IMEI."""

    def count():
        payloads = overdue_owner.list_push_payloads()
        records_by_effect = {
            "offline alarm": overdue_owner.list_alarms(type="offline"),
            "offline push": [item for item in payloads if item.get("type") == "offline"],
            "expiry reminder": [item for item in payloads if item["kind"] == "expiryReminder"],
            "restore command": [
                item for item in command_receiver.commands if item["value"] == "medium"
            ],
            "backup mail": [
                {"imei": imei}
                for subject in smtp_server.list_subjects()
                for imei in IMEIS
                if imei in subject and "wire" in subject.lower()
            ],
        }
        return Counter(
            (effect, record["imei"]) for effect in EFFECTS for record in records_by_effect[effect]
        )

    return count


def test_each_job_has_its_effect_once(count_effects, start_servers, database_control, smtp_server):
    expected = Counter((effect, imei) for effect in EFFECTS for imei in IMEIS)

    with database_control.lock_table("devices", "EXCLUSIVE"):
        servers = start_servers(2, **build_mail_variables(smtp_server))
        database_control.wait_until_blocked(len(servers) * DEVICE_LOCKING_JOB_COUNT)

    wait_until(lambda: count_effects() >= expected, "every job has had its effect")
    wait_until(lambda: not database_control.count_connections("state <> 'idle'"), "the jobs end")
    assert count_effects() == expected
