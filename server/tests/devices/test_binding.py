from functools import partial

import pytest

from tests.support.clients import IMEI, OTHER_IMEI, get_error
from tests.support.concurrency import run_concurrently


def provision_trackers(platform, tracker_count):
    return [platform.provision_tracker(f"99{index:013d}")["imei"] for index in range(tracker_count)]


def test_new_account_has_no_devices(rider):
    assert rider.get_json("/devices") == []


def test_bound_device_has_the_defaults_and_no_fix(rider, platform):
    platform.provision_tracker(IMEI, remaining_days=40)

    response = rider.bind_device(IMEI, " Bonneville ")

    fix_fields = "statusSince lastFixAt lat lng speedKmh heading accOn voltage address"
    assert response.status_code == 201
    assert response.json() == dict.fromkeys(fix_fields.split()) | {
        "imei": IMEI,
        "ownerId": rider.get_json("/account")["id"],
        "nickname": "Bonneville",
        "avatarUrl": None,
        "status": "offline",
        "isLowVoltage": False,
        "sensitivity": "medium",
        "accDisarm": False,
        "alertPrefs": {"vibration": True, "wireCut": True, "offline": True, "lowVoltage": True},
        "settingsSync": "synced",
        "latestCommands": [],
        "expiresAt": "2027-02-19",
        "remainingDays": 40,
        "isExpired": False,
    }
    assert rider.get_json("/devices") == [response.json()]


@pytest.mark.parametrize(
    ("typed", "imei"),
    [
        ("012345000000120", "012345000000120"),
        ("990000000001019", "990000000001019"),
        ("99 000000 000101 8", IMEI),
        (" 99-000000-000101-8\n", IMEI),
    ],
)
def test_any_15_digits_can_be_bound(rider, platform, typed, imei):
    platform.provision_tracker(imei)

    assert rider.bind_device(typed).json()["imei"] == imei


@pytest.mark.parametrize(
    ("imei", "nickname"),
    [(IMEI[:14], "Bike"), ("89990000000000123456", "Bike"), (IMEI, " "), (IMEI, "x" * 21)],
)
def test_invalid_imei_or_nickname_is_refused(rider, imei, nickname):
    assert get_error(rider.bind_device(imei, nickname)) == (422, "validation_error")


def test_unprovisioned_tracker_is_not_found(rider):
    assert get_error(rider.bind_device(IMEI)) == (404, "device_not_found")


def test_tracker_of_another_account_is_already_bound(owner, other_rider):
    assert get_error(other_rider.bind_device(IMEI)) == (409, "device_already_bound")


def test_own_tracker_is_already_owned(owner):
    assert get_error(owner.bind_device(IMEI)) == (409, "device_already_owned")


def test_one_of_two_racing_accounts_gets_the_tracker(rider, other_rider, platform):
    platform.provision_tracker(IMEI)

    responses = run_concurrently(rider.bind_device, other_rider.bind_device)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_concurrent_binds_stop_at_ten_devices(rider, platform):
    imeis = provision_trackers(platform, 13)

    responses = run_concurrently(*(partial(rider.bind_device, imei) for imei in imeis))

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "device_limit_reached")] * 3
    assert len(rider.get_json("/devices")) == 10


def test_devices_are_listed_in_binding_order_for_their_owner_only(rider, other_rider, platform):
    first, second, third = provision_trackers(platform, 3)
    rider.bind_device(third)
    other_rider.bind_device(second)
    rider.bind_device(first)

    assert [device["imei"] for device in rider.get_json("/devices")] == [third, first]


def test_nickname_can_be_changed(owner):
    owner.patch(f"/devices/{IMEI}", json={"nickname": "Street Twin"})

    assert owner.get_device()["nickname"] == "Street Twin"


def test_alert_switches_change_one_at_a_time(owner):
    owner.patch(f"/devices/{IMEI}", json={"alertPrefs": {"wireCut": False, "offline": False}})

    owner.patch(f"/devices/{IMEI}", json={"alertPrefs": {"offline": True}})

    expected = {"vibration": True, "wireCut": False, "offline": True, "lowVoltage": True}
    assert owner.get_device()["alertPrefs"] == expected


def test_nominal_voltage_defaults_to_12(platform):
    assert platform.provision_tracker(OTHER_IMEI)["nominalVoltage"] == 12


def test_renewal_keeps_the_nominal_voltage(platform):
    platform.provision_tracker(IMEI, nominalVoltage=48)

    assert platform.provision_tracker(IMEI, remaining_days=730)["nominalVoltage"] == 48
