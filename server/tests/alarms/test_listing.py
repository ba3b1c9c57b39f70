from uuid import uuid4

import pytest

from tests.support.clients import IMEI, OTHER_IMEI, get_error
from tests.support.clock import get_time_ago


@pytest.fixture
def alarms(owner, platform):
    """Four alarms of two devices, newest first. The middle two have the same time."""
    platform.provision_tracker(OTHER_IMEI)
    owner.bind_device(OTHER_IMEI, "Vespa")
    platform.post_alarms(
        [
            platform.build_alarm(imei=imei, type=alarm_type, ts=get_time_ago(minutes=age))
            for imei, alarm_type, age in [
                (IMEI, "vibration", 2),
                (OTHER_IMEI, "wireCut", 3),
                (IMEI, "wireCut", 1),
                (OTHER_IMEI, "vibration", 2),
            ]
        ]
    )
    return owner.list_alarms()


def test_account_without_alarms_gets_an_empty_page(rider):
    assert rider.get_json("/alarms") == {
        "items": [],
        "nextCursor": None,
        "unreadCount": 0,
        "serverTime": "2027-01-10T12:05:00Z",
    }


def test_alarms_are_listed_newest_first(alarms):
    assert [alarm["ts"][11:16] for alarm in alarms] == ["12:04", "12:03", "12:03", "12:02"]


def test_pages_neither_skip_nor_repeat_when_a_new_alarm_arrives(owner, platform, alarms):
    first_page = owner.get_json("/alarms", limit=2)
    platform.send_alarm()

    last_page = owner.get_json("/alarms", limit=2, cursor=first_page["nextCursor"])

    assert first_page["items"] + last_page["items"] == alarms
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize(
    "query", [{"type": "wireCut"}, {"imei": OTHER_IMEI}, {"type": "vibration", "imei": IMEI}]
)
def test_filters_narrow_the_items_but_not_the_unread_count(owner, alarms, query):
    page = owner.get_json("/alarms", **query)

    assert page["items"] == [alarm for alarm in alarms if query.items() <= alarm.items()]
    assert page["unreadCount"] == 4


@pytest.mark.parametrize("query", [{"limit": 0}, {"limit": 101}, {"cursor": "x"}, {"type": "x"}])
def test_invalid_query_is_refused(rider, query):
    assert get_error(rider.get("/alarms", params=query)) == (422, "validation_error")


def test_detail_equals_the_list_item(owner, alarms):
    assert owner.get_json(f"/alarms/{alarms[-1]['id']}") == alarms[-1]


def test_unknown_alarm_is_not_found(rider):
    assert get_error(rider.get(f"/alarms/{uuid4()}")) == (404, "alarm_not_found")


def test_marking_one_alarm_read_is_repeatable(owner, alarms):
    path = f"/alarms/{alarms[0]['id']}/read"

    assert [owner.post(path).status_code, owner.post(path).status_code] == [204, 204]

    page = owner.get_json("/alarms")
    assert [alarm["read"] for alarm in page["items"]] == [True, False, False, False]
    assert page["unreadCount"] == 3


def test_mark_all_read_clears_the_unread_count(owner, alarms):
    owner.post("/alarms/read-all")

    assert owner.get_json("/alarms")["unreadCount"] == 0


def test_other_accounts_neither_see_nor_read_the_alarms(owner, other_rider, alarms):
    other_rider.post("/alarms/read-all")

    assert other_rider.list_alarms() == []
    assert owner.get_json("/alarms")["unreadCount"] == 4


def test_mark_all_read_leaves_an_alarm_that_arrived_after_the_page(owner, platform, clock):
    platform.send_alarm()
    server_time = owner.get_json("/alarms")["serverTime"]
    clock.advance(seconds=1)
    platform.send_alarm()

    owner.post("/alarms/read-all", params={"receivedUntil": server_time})

    assert [alarm["read"] for alarm in owner.list_alarms()] == [False, True]
