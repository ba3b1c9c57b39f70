from functools import partial

import pytest

from tests.support.clients import IMEI
from tests.support.clock import format_time, get_time_ago
from tests.support.concurrency import run_concurrently


def report_low_voltage(platform, source, **fields):
    if source == "reading":
        return platform.send_position(voltage=11, **fields)
    return platform.send_alarm(type="lowVoltage", **fields)


def test_low_reading_raises_an_alarm_at_its_fix(owner, platform):
    platform.send_position(ts="2027-01-10T12:04:00Z", lat=48.2, voltage=11.49)

    [payload] = owner.list_push_payloads()
    assert payload["type"] == "lowVoltage"
    assert (payload["ts"], payload["lat"]) == ("2027-01-10T12:04:00Z", 48.2)


@pytest.mark.parametrize(("nominal_voltage", "voltage"), [(12, 11.5), (12, None), (6, 6.3)])
def test_ordinary_reading_raises_none(owner, platform, nominal_voltage, voltage):
    platform.provision_tracker(IMEI, nominalVoltage=nominal_voltage)

    platform.send_position(voltage=voltage)

    assert owner.list_alarms() == []


def test_reading_older_than_the_last_fix_raises_none(owner, platform):
    platform.send_position(voltage=12.6)

    platform.send_position(ts=get_time_ago(minutes=1), voltage=11)

    assert owner.list_alarms() == []


def test_retained_low_reading_does_not_raise_another(owner, platform, clock):
    platform.send_position(voltage=11)
    clock.advance(hours=2)

    platform.send_position(voltage=None)

    assert len(owner.list_alarms()) == 1


@pytest.mark.parametrize("first_source", ["reading", "alarm"])
@pytest.mark.parametrize("second_source", ["reading", "alarm"])
@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(3599, 1), (3600, 2)])
def test_alarms_from_either_source_are_an_hour_apart(
    owner, platform, clock, first_source, second_source, elapsed_seconds, expected_count
):
    report_low_voltage(platform, first_source)
    clock.advance(seconds=elapsed_seconds)

    report_low_voltage(platform, second_source)

    assert len(owner.list_alarms()) == expected_count


def test_late_report_within_the_hour_before_an_alarm_is_a_duplicate(owner, platform):
    report_low_voltage(platform, "reading")

    result = report_low_voltage(platform, "alarm", ts=get_time_ago(minutes=59))

    assert result["duplicateCount"] == 1


def test_batch_of_low_readings_raises_one_alarm_an_hour(owner, platform):
    ages = range(0, 100, 10)

    platform.post_positions(
        [platform.build_position(ts=get_time_ago(minutes=age), voltage=11) for age in ages]
    )

    expected = [format_time(get_time_ago(minutes=age)) for age in (30, 90)]
    assert [alarm["ts"] for alarm in owner.list_alarms()] == expected


def test_concurrent_reports_raise_one_alarm(owner, platform):
    run_concurrently(
        *(
            partial(report_low_voltage, platform, source, ts=get_time_ago(seconds=age))
            for age, source in enumerate(["reading", "alarm"] * 3)
        )
    )

    assert len(owner.list_push_payloads()) == 1
