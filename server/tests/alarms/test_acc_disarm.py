import pytest

from tests.support.clients import build_ingest_result
from tests.support.clock import get_time_ago

DISARMED = build_ingest_result(rejected={0: "acc_disarmed"})
RAISED = build_ingest_result(accepted=1)


@pytest.fixture
def disarmed_owner(owner, platform):
    platform.acknowledge_command(owner.send_command("setAccDisarm", "true").json()["id"])
    return owner


def test_vibration_with_the_ignition_on_is_neither_stored_nor_pushed(disarmed_owner, platform):
    platform.send_position(accOn=True)

    assert platform.send_alarm(type="vibration") == DISARMED
    assert disarmed_owner.list_alarms() == disarmed_owner.list_push_payloads() == []


@pytest.mark.parametrize("alarm_type", ["wireCut", "offline", "lowVoltage"])
def test_other_types_still_pass(disarmed_owner, platform, alarm_type):
    platform.send_position(accOn=True)

    platform.send_alarm(type=alarm_type)

    assert [payload["type"] for payload in disarmed_owner.list_push_payloads()] == [alarm_type]


@pytest.mark.parametrize(
    ("ignition_by_age_seconds", "expected"),
    [
        pytest.param({}, RAISED, id="no-position"),
        pytest.param({0: False}, RAISED, id="off"),
        pytest.param({20: True, 10: None}, RAISED, id="unknown"),
        pytest.param({20: True, 10: False}, RAISED, id="switched-off-before"),
        pytest.param({10: False, -10: True}, RAISED, id="switched-on-after"),
        pytest.param({10: True, -10: False}, DISARMED, id="switched-off-after"),
        pytest.param({600: True}, DISARMED, id="ten-minutes-old"),
        pytest.param({601: True}, RAISED, id="over-ten-minutes-old"),
    ],
)
def test_ignition_is_that_of_the_newest_position_before_the_alarm(
    disarmed_owner, platform, ignition_by_age_seconds, expected
):
    platform.post_positions(
        [
            platform.build_position(ts=get_time_ago(seconds=age), accOn=is_on)
            for age, is_on in ignition_by_age_seconds.items()
        ]
    )

    assert platform.send_alarm(type="vibration") == expected


def test_unacknowledged_setting_does_not_disarm(owner, platform):
    owner.send_command("setAccDisarm", "true")
    platform.send_position(accOn=True)

    assert platform.send_alarm(type="vibration") == RAISED
