import pytest

from sidestand.models.alarm import Alarm
from tests.support.clients import IMEI, OTHER_IMEI, Platform, build_ingest_result
from tests.support.clock import NOW, format_time, get_time_ago
from tests.support.concurrency import run_concurrently
from tests.support.databases import count_rows


@pytest.mark.parametrize("alarm_type", ["vibration", "wireCut", "offline", "lowVoltage"])
def test_alarm_is_stored_and_pushed_with_its_address(owner, platform, alarm_type):
    result = platform.send_alarm(type=alarm_type, ts="2027-01-10T03:00:00Z")

    [alarm] = owner.list_alarms()
    expected = {
        "imei": IMEI,
        "nickname": "Bonneville",
        "type": alarm_type,
        "ts": "2027-01-10T03:00:00Z",
        "lat": 48.1,
        "lng": 11.5,
        "isLastKnownPosition": False,
        "address": alarm["address"],
    }
    assert result == build_ingest_result(accepted=1)
    assert alarm["address"].startswith("Near ")
    assert alarm == expected | {"id": alarm["id"], "read": False}
    assert owner.list_push_payloads() == [expected | {"kind": "alarm", "alarmId": alarm["id"]}]


def test_concurrent_retries_on_two_workers_give_one_alarm(owner, platform, start_worker, clock):
    second_worker = Platform(start_worker(), clock)

    results = run_concurrently(platform.send_alarm, second_worker.send_alarm)
    results.append(platform.send_alarm())

    assert sorted(result["duplicateCount"] for result in results) == [0, 1, 1]
    assert len(owner.list_alarms()) == len(owner.list_push_payloads()) == 1


def test_retry_in_one_batch_and_another_time_format_is_a_duplicate(owner, platform):
    times = ["2027-01-10T12:00:00Z", "2027-01-10T14:00:00+02:00", 1_799_582_400_000]

    result = platform.post_alarms([platform.build_alarm(ts=ts) for ts in times])

    assert result == build_ingest_result(accepted=1, duplicate=2)


@pytest.mark.parametrize("fields", [{"type": "vibration"}, {"imei": OTHER_IMEI}])
def test_another_type_or_device_at_the_same_time_is_a_separate_alarm(owner, platform, fields):
    platform.provision_tracker(OTHER_IMEI)
    owner.bind_device(OTHER_IMEI)
    platform.send_alarm()

    assert platform.send_alarm(**fields) == build_ingest_result(accepted=1)


@pytest.mark.parametrize(
    "coordinates", [{"lat": 0, "lng": 0}, {"lat": None}, {"lat": 91}, {"lng": "east"}]
)
def test_alarm_without_usable_coordinates_gets_the_last_position(owner, platform, coordinates):
    platform.send_position(lat=48.2, lng=11.6)

    platform.send_alarm(**coordinates)

    [payload] = owner.list_push_payloads()
    assert (payload["lat"], payload["lng"], payload["isLastKnownPosition"]) == (48.2, 11.6, True)
    assert payload["address"] == owner.get_position()["address"]


def test_alarm_without_any_position_is_still_pushed(owner, platform):
    platform.post_alarms({"imei": IMEI, "type": "wireCut"})

    [payload] = owner.list_push_payloads()
    assert (payload["lat"], payload["address"], payload["isLastKnownPosition"]) == (
        None,
        None,
        False,
    )


UNUSABLE_TIMES = [
    "2035-01-10T12:00:00Z",
    "2027-01-10T12:10:01Z",
    "2026-01-10T12:04:59Z",
    "2007-05-27T12:00:00Z",
    "0001-01-01T00:00:00+23:00",
    "2027-01-10T12:00:00",
    "soon\x00",
    None,
]


@pytest.mark.parametrize("ts", UNUSABLE_TIMES)
def test_unusable_time_becomes_the_receipt_time(owner, platform, ts):
    platform.send_alarm(ts=ts)

    assert [alarm["ts"] for alarm in owner.list_alarms()] == [format_time(NOW)]


@pytest.mark.parametrize("ts", UNUSABLE_TIMES)
def test_retry_with_an_unusable_time_is_a_duplicate(owner, platform, clock, ts):
    platform.send_alarm(ts=ts)
    clock.advance(minutes=2)

    assert platform.send_alarm(ts=ts) == build_ingest_result(duplicate=1)


@pytest.mark.parametrize("ts", ["2027-01-10T12:10:00Z", "2026-01-10T12:05:00Z"])
def test_time_at_the_limits_is_kept(owner, platform, ts):
    platform.send_alarm(ts=ts)

    assert owner.list_alarms()[0]["ts"] == ts


@pytest.mark.parametrize(
    ("ts", "elapsed_minutes", "expected_count"),
    [
        (None, 5, 2),
        (0, 4, 1),
        (0, 5, 2),
        ("2080-01-06T00:00:00Z", 24 * 60, 2),
        (NOW, 90 * 24 * 60, 1),
    ],
)
def test_stopped_clock_does_not_hide_later_alarms(
    owner, platform, clock, ts, elapsed_minutes, expected_count
):
    platform.send_alarm(ts=ts)
    clock.advance(minutes=elapsed_minutes)

    platform.send_alarm(ts=ts)

    assert len(owner.list_alarms()) == expected_count


@pytest.mark.parametrize("ts", ["2035-01-01T00:00:00Z", "2027-01-10T12:05:00"])
def test_late_retry_from_a_wrong_but_running_clock_is_a_duplicate(owner, platform, clock, ts):
    platform.send_alarm(ts=ts)
    clock.advance(hours=3)

    assert platform.send_alarm(ts=ts)["duplicateCount"] == 1


def test_same_wrong_time_at_another_position_is_a_separate_alarm(owner, platform):
    platform.send_alarm(ts="2080-01-06T00:00:00Z")

    assert platform.send_alarm(ts="2080-01-06T00:00:00Z", lat=48.4)["acceptedCount"] == 1


def test_bad_records_do_not_fail_their_batch(owner, platform, database):
    batch = [
        platform.build_alarm(type="geofence"),
        platform.build_alarm(imei=OTHER_IMEI),
        platform.build_alarm(),
        platform.build_alarm(imei=None),
    ]

    assert platform.post_alarms(batch) == build_ingest_result(
        accepted=1, rejected={0: "invalid_type", 1: "device_not_bound", 3: "invalid_imei"}
    )
    assert count_rows(database, Alarm) == 1


def test_switched_off_type_is_stored_but_not_pushed(owner, platform):
    owner.patch(f"/devices/{IMEI}", json={"alertPrefs": {"vibration": False}})

    platform.post_alarms([platform.build_alarm(type=name) for name in ("vibration", "wireCut")])

    assert len(owner.list_alarms()) == 2
    assert [payload["type"] for payload in owner.list_push_payloads()] == ["wireCut"]


def test_batch_is_pushed_in_time_order(owner, platform):
    times = [get_time_ago(seconds=age) for age in (10, 30, 20)]

    platform.post_alarms([platform.build_alarm(ts=ts) for ts in times])

    pushed_times = [payload["ts"] for payload in owner.list_push_payloads()]
    assert pushed_times == [format_time(ts) for ts in sorted(times)]
