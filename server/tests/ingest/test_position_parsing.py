from datetime import UTC, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sidestand.services.ingest.positions import parse_position
from sidestand.services.ingest.records import parse_batch
from tests.support.clients import IMEI
from tests.support.clock import NOW

RECORD = {"imei": IMEI, "ts": "2027-01-10T12:00:00Z", "lat": 48.1, "lng": 11.5}
NOON = datetime(2027, 1, 10, 12, tzinfo=UTC)
FIELD_NAMES = [*RECORD, "speedKmh", "heading", "accOn", "voltage"]


def parse_value(value):
    """Return the parsed record or its reject code."""
    records, rejections = parse_batch([value], lambda item: parse_position(item, NOW))
    return (records | rejections)[0]


@pytest.mark.parametrize(
    "ts",
    [
        "2027-01-10T12:00:00Z",
        "2027-01-10T14:00:00+02:00",
        "2027-01-10T12:00:00+0000",
        "2027-01-10T12:00:00.000Z",
        "2027-01-10 12:00:00Z",
        1_799_582_400,
        1_799_582_400.0,
        1_799_582_400_000,
        "1799582400",
    ],
)
def test_time_formats_give_the_same_instant(ts):
    assert parse_value(RECORD | {"ts": ts}).ts == NOON


@pytest.mark.parametrize(
    ("ts", "expected"),
    [
        ("2007-05-27T12:00:00Z", NOON),
        ("2007-05-25T12:00:00Z", datetime(2007, 5, 25, 12, tzinfo=UTC)),
        ("2027-01-10T12:10:00Z", datetime(2027, 1, 10, 12, 10, tzinfo=UTC)),
    ],
)
def test_only_a_week_rollover_is_corrected(ts, expected):
    assert parse_value(RECORD | {"ts": ts}).ts == expected


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"ts": "2027-01-10T12:00:00"}, "missing_time_zone"),
        ({"ts": "2027-01-10T12:10:01Z"}, "future_time"),
        ({"ts": "2035-01-10T12:00:00Z"}, "future_time"),
        ({"ts": "2007-05-27T13:00:00Z"}, "future_time"),
        ({"ts": "9999-12-31T23:59:59-23:00"}, "future_time"),
        ({"ts": "0001-01-01T00:00:00+23:00"}, "invalid_time"),
        ({"ts": 0}, "invalid_time"),
        ({"ts": "10/01/2027"}, "invalid_time"),
        ({"ts": None}, "invalid_time"),
        ({"lat": 0, "lng": 0}, "no_fix"),
        ({"lat": 90.1}, "invalid_coordinates"),
        ({"lng": -180.1}, "invalid_coordinates"),
        ({"lat": float("nan")}, "invalid_coordinates"),
        ({"lat": None}, "invalid_coordinates"),
        ({"lat": True}, "invalid_coordinates"),
        ({"lat": "48,1"}, "invalid_coordinates"),
        ({"imei": IMEI[:14]}, "invalid_imei"),
        ({"imei": "\x00" * 15}, "invalid_imei"),
    ],
)
def test_reject_code_names_the_cause(fields, expected_code):
    assert parse_value(RECORD | fields) == expected_code


@pytest.mark.parametrize("value", [None, 5, "text", []])
def test_record_must_be_an_object(value):
    assert parse_value(value) == "invalid_record"


@pytest.mark.parametrize(("lat", "lng"), [(0, 11.5), (48.1, 0), (-90, 180)])
def test_equator_meridian_and_limits_are_real_locations(lat, lng):
    record = parse_value(RECORD | {"lat": lat, "lng": lng})

    assert (record.lat, record.lng) == (lat, lng)


@pytest.mark.parametrize(
    "fields",
    [
        {"satellites": 9},
        {"imei": int(IMEI)},
        {"lat": "48.1", "lng": "11.5"},
        {"speedKmh": None, "heading": None, "accOn": None, "voltage": None},
        {"speedKmh": -1, "heading": -1, "voltage": -1},
    ],
)
def test_other_spellings_give_the_same_record(fields):
    assert parse_value(RECORD | fields) == parse_value(RECORD)


def test_numeric_imei_regains_its_leading_zero():
    assert parse_value(RECORD | {"imei": 12345000000120}).imei == "012345000000120"


@given(
    field=st.sampled_from(FIELD_NAMES),
    value=st.none() | st.booleans() | st.integers() | st.floats() | st.text(),
)
def test_any_json_value_gives_a_record_or_a_reject_code(field, value):
    records, rejections = parse_batch([RECORD | {field: value}], lambda v: parse_position(v, NOW))

    assert len(records) + len(rejections) == 1


@pytest.mark.parametrize(
    "fields",
    [
        {"speedKmh": ""},
        {"speedKmh": float("inf")},
        {"heading": 511},
        {"accOn": "maybe"},
        {"voltage": "N/A", "heading": True},
    ],
)
def test_unusable_optional_reading_counts_as_missing(fields):
    assert parse_value(RECORD | fields) == parse_value(RECORD)
