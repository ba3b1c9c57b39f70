"""Two processes share one database."""

from functools import partial

import pytest

from tests.faults.ingest import IMEIS, RECORD_KINDS, build_batch, build_batches, post_batch
from tests.faults.server_process import wait_for_signal
from tests.faults.waiting import wait_until
from tests.support.clients import post_sign_in
from tests.support.concurrency import run_concurrently

DEVICE_TABLES = ("devices", "positions", "position_purges", "alarms", "push_messages")


@pytest.fixture
def server_count():
    return 2


def test_alarm_posted_to_one_worker_reaches_a_socket_on_the_other(servers, fleet_owner):
    with servers[1].open_socket(fleet_owner) as socket:
        servers[0].platform.send_alarm(imei=IMEIS[0])

        wait_for_signal(socket, "pushAvailable")

    [payload] = servers[1].connect_rider(fleet_owner).list_push_payloads()
    assert (payload["imei"], payload["type"]) == (IMEIS[0], "wireCut")


def test_concurrent_batches_in_opposite_device_orders_do_not_deadlock(
    servers, fleet_owner, database_control
):
    def post_batches(server, kind, batches, step):
        return [post_batch(server.platform, kind, batch[::step]).status_code for batch in batches]

    batches = {kind: build_batches(servers[0].platform, kind, 15) for kind in RECORD_KINDS}
    senders = [
        partial(post_batches, server, kind, batches[kind], step)
        for server in servers
        for kind in RECORD_KINDS
        for step in (1, -1)
    ]

    # PostgreSQL aborts one transaction of a deadlock, which would be a 503.
    assert run_concurrently(*senders) == [[200] * 15] * 8
    row_counts = [database_control.count_rows(name) for name in (*RECORD_KINDS, "push_messages")]
    assert row_counts == [150, 150, 150]


@pytest.mark.parametrize(
    "paths", [[f"/devices/{imei}" for imei in IMEIS], ["/account"]], ids=["devices", "account"]
)
def test_ingest_racing_an_unbind_leaves_no_row(
    servers, fleet_owner, database_control, executor, paths
):
    def post_until_unbound(platform, kind):
        rejected = []
        while len(rejected) < len(IMEIS):
            batch = build_batch(platform, kind, platform.clock())
            rejected = post_batch(platform, kind, batch).raise_for_status().json()["rejected"]
        return {record["code"] for record in rejected}

    senders = [
        executor.submit(post_until_unbound, server.platform, kind)
        for server in servers
        for kind in RECORD_KINDS
    ]
    wait_until(lambda: all(map(database_control.count_rows, RECORD_KINDS)), "ingest is running")

    statuses = {fleet_owner.delete(path).status_code for path in paths}

    assert statuses == {204}
    assert [sender.result() for sender in senders] == [{"device_not_bound"}] * 4
    wait_until(lambda: not database_control.count_rows("position_purges"), "the purges end")
    row_counts = {name: database_control.count_rows(name) for name in DEVICE_TABLES}
    assert row_counts == dict.fromkeys(DEVICE_TABLES, 0)


def test_rate_limit_follows_the_forwarded_address_across_workers(servers, fleet_owner):
    def fail_sign_in(server, forwarded_for):
        server.client.headers["X-Forwarded-For"] = forwarded_for
        return post_sign_in(server.client, password="wrong").status_code

    # A proxy appends the peer's address to whatever the peer claims.
    statuses = [
        fail_sign_in(servers[index % 2], f"198.51.100.{index}, 203.0.113.1") for index in range(12)
    ]

    assert statuses == [401] * 10 + [429] * 2
    assert fail_sign_in(servers[0], "203.0.113.2") == 401
