from datetime import timedelta

import pytest

from sidestand.services.status import get_device_status, is_low_voltage
from tests.support.clock import NOW, format_time, get_time_ago

METERS_PER_DEGREE_OF_LATITUDE = 111_195


@pytest.mark.parametrize(
    ("age_seconds", "speed_kmh", "expected"),
    [
        (0, 5, "parked"),
        (0, 5.01, "moving"),
        (0, None, "parked"),
        (600, 40, "moving"),
        (600.001, 40, "offline"),
        (601, 0, "offline"),
        (-60, 40, "moving"),
    ],
)
def test_status_follows_age_and_speed(age_seconds, speed_kmh, expected):
    assert get_device_status(NOW - timedelta(seconds=age_seconds), speed_kmh, NOW) == expected


@pytest.mark.parametrize(
    ("voltage", "nominal_voltage", "expected"),
    [(11.49, 12, True), (0, 12, True), (11.5, 12, False), (None, 12, False), (6.3, 6, False)],
)
def test_voltage_is_low_below_11_5_on_a_12_volt_system(voltage, nominal_voltage, expected):
    assert is_low_voltage(voltage, nominal_voltage) is expected


def test_position_reports_the_latest_fix(owner, platform, clock):
    platform.send_position(voltage=11.2)
    clock.advance(seconds=7)

    position = owner.get_position()

    assert position.pop("address").startswith("Near ")
    assert position == {
        "serverTime": "2027-01-10T12:05:07Z",
        "status": "moving",
        "statusSince": "2027-01-10T12:05:00Z",
        "lastFixAt": "2027-01-10T12:05:00Z",
        "lat": 48.1,
        "lng": 11.5,
        "speedKmh": 40,
        "heading": 90,
        "accOn": True,
        "voltage": 11.2,
        "isLowVoltage": True,
    }


def test_device_without_a_fix_is_offline(owner):
    position = owner.get_position()

    assert (position["status"], position["lastFixAt"], position["lat"]) == ("offline", None, None)


def test_offline_status_dates_from_the_last_fix(owner, platform, clock):
    platform.send_position(ts=get_time_ago(minutes=1))
    platform.send_position()
    clock.advance(minutes=11)

    position = owner.get_position()

    assert (position["status"], position["statusSince"]) == ("offline", format_time(NOW))


@pytest.mark.parametrize(
    ("fixes", "expected_minutes_ago"),
    [
        pytest.param([(3, 40, 0), (2, 0, 0), (1, 0, 0)], 2, id="parks"),
        pytest.param([(3, 0, 0), (2, 40, 0), (1, 40, 600)], 2, id="rides-off"),
        pytest.param([(3, 0, 0), (2, 0, 199), (1, 0, -199)], 3, id="drifts"),
        pytest.param([(3, 0, 0), (2, 4, 120), (1, 4, 201)], 1, id="is-pushed-away"),
        pytest.param([(11, 0, 0), (1, 0, 0)], 11, id="pauses-ten-minutes"),
        pytest.param([(12, 0, 0), (1, 0, 0)], 1, id="was-offline"),
    ],
)
def test_status_dates_from_its_first_fix(owner, platform, fixes, expected_minutes_ago):
    platform.post_positions(
        [
            platform.build_position(
                ts=get_time_ago(minutes=minutes_ago),
                speedKmh=speed_kmh,
                lat=48.1 + north_meters / METERS_PER_DEGREE_OF_LATITUDE,
            )
            for minutes_ago, speed_kmh, north_meters in fixes
        ]
    )

    expected = format_time(get_time_ago(minutes=expected_minutes_ago))
    assert owner.get_position()["statusSince"] == expected


def test_drift_across_the_antimeridian_does_not_restart_parking(owner, platform):
    parked_at = get_time_ago(minutes=1)
    platform.send_position(ts=parked_at, speedKmh=0, lat=-16.8, lng=179.9998)

    platform.send_position(speedKmh=0, lat=-16.8, lng=-179.9998)

    assert owner.get_position()["statusSince"] == format_time(parked_at)
