"""Values at the edge of what JSON, Python and PostgreSQL hold, in an otherwise valid request."""

import math
from urllib.parse import quote

import pytest

from tests.contract.operations import OPERATIONS, OPERATIONS_WITH_INPUT, build_request, send_request

EXTREME_VALUES = [
    *("", "\x00", "valid text\x00", "a\x00@example.com", "\ud800 lone surrogate", "x" * 5_000),
    *("٣" * 15, "²" * 15, "+" + "9" * 40, "../", "%s %(name)s :name ' \\"),
    *(math.nan, math.inf, -math.inf, "NaN", "-Infinity", 1e308, -1e308, 5e-324),
    *(-1, 2**31, 2**63, -(2**63), 10**400, 253_402_300_799, -62_135_596_800),
    *("0000-01-01", "0001-01-01", "9999-12-31", "0000-01-01T00:00:00Z"),
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59.999999-23:59"),
    *(None, True, [], {}, [["\x00"]], {"\ud800": math.nan}),
]
READ_PATHS = ("/account", "/devices", "/alarms", "/push/messages")


def encode_value(part_name, value):
    if part_name == "body":
        return value
    text = str(value).encode(errors="replace").decode()
    return quote(text, safe="") if part_name == "path" else text


def generate_variants(request):
    """Yield (description, request) for each extreme value in each field of `request`."""
    for part_name, part in request.items():
        for field_name in part:
            for value in EXTREME_VALUES:
                changed_part = part | {field_name: encode_value(part_name, value)}
                yield f"{field_name}={value!a:.40}", request | {part_name: changed_part}


@pytest.mark.parametrize("operation_id", OPERATIONS_WITH_INPUT)
def test_extreme_value_causes_no_server_error(account, reset_rate_limits, operation_id):
    caller = account.get_caller(OPERATIONS[operation_id][1])

    def get_status(request):
        reset_rate_limits()
        return send_request(caller, operation_id, request).status_code

    variants = list(generate_variants(build_request(operation_id, account)))
    assert variants, f"build_request has no fields for {operation_id}"
    assert [description for description, request in variants if get_status(request) >= 500] == []
    # What was accepted must also be readable.
    assert [account.rider.get(path).status_code for path in READ_PATHS] == [200] * len(READ_PATHS)


@pytest.mark.parametrize(
    "instant",
    [
        "0001-01-01T00:00:00Z",
        "0001-01-01T00:00:00+23:59",
        "9999-12-31T23:59:59.999999Z",
        "9999-12-31T23:59:59-23:59",
    ],
)
def test_track_at_an_end_of_the_calendar_is_empty(shared_account, instant):
    path = f"/devices/{shared_account.imei}/track"

    assert shared_account.rider.get_json(path, **{"from": instant, "to": instant})["segments"] == []


@pytest.mark.parametrize(
    ("expires_at", "is_expired"), [("0001-01-01", True), ("9999-12-31", False)]
)
def test_expiry_at_an_end_of_the_calendar_is_listed(account, expires_at, is_expired):
    account.platform.provision_tracker(account.imei, expiresAt=expires_at)

    device = account.rider.get_device(account.imei)

    assert (device["expiresAt"], device["isExpired"]) == (expires_at, is_expired)
