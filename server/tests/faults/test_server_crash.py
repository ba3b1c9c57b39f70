"""The server's process ends or freezes while the tracker platform is posting."""

import signal
from contextlib import suppress

import httpx2
import pytest
from websockets import CloseCode, ConnectionClosed

from tests.faults.ingest import (
    IMEIS,
    RECORD_KINDS,
    build_batches,
    post_batch,
    post_until_stored,
)
from tests.faults.waiting import TIMEOUT_SECONDS, wait_until
from tests.support.clients import build_ingest_result

ALL_DUPLICATES = build_ingest_result(duplicate=len(IMEIS))


def post_until_disconnected(platform, kind, sent_batches, acknowledged_batches):
    with suppress(httpx2.TransportError):
        for batch in build_batches(platform, kind, batch_count=2_000):
            sent_batches.append((kind, batch))
            post_batch(platform, kind, batch).raise_for_status()
            acknowledged_batches.append((kind, batch))


def count_records(batches, kind):
    return sum(len(batch) for batch_kind, batch in batches if batch_kind == kind)


def test_kill_during_ingest_loses_and_duplicates_nothing(
    server, fleet_owner, start_servers, database_control, executor
):
    sent, acknowledged = [], []
    senders = [
        executor.submit(post_until_disconnected, server.platform, kind, sent, acknowledged)
        for kind in RECORD_KINDS
    ]
    wait_until(
        lambda: all(count_records(acknowledged, kind) >= 100 for kind in RECORD_KINDS),
        "100 records of each kind are acknowledged",
    )

    server.kill()
    assert [sender.result() for sender in senders] == [None, None]
    [restarted] = start_servers()

    results = [post_until_stored(restarted.platform, *request) for request in sent]
    assert all(results[sent.index(request)] == ALL_DUPLICATES for request in acknowledged)
    assert database_control.count_rows("positions") == count_records(sent, "positions")
    assert database_control.count_rows("alarms") == count_records(sent, "alarms")
    assert database_control.count_rows("push_messages") == count_records(sent, "alarms")


def test_alarm_that_commits_after_the_kill_is_pushed_once(
    server, fleet_owner, start_servers, database_control, executor
):
    [batch] = build_batches(server.platform, "alarms", batch_count=1)
    with database_control.block_commits("alarms"):
        request = executor.submit(post_batch, server.platform, "alarms", batch)
        database_control.wait_until_blocked()
        server.kill()
    [restarted] = start_servers()

    assert isinstance(request.exception(), httpx2.TransportError)
    assert post_until_stored(restarted.platform, "alarms", batch) == ALL_DUPLICATES
    payloads = restarted.connect_rider(fleet_owner).list_push_payloads()
    assert sorted(payload["imei"] for payload in payloads) == IMEIS


def test_shutdown_closes_sockets_and_finishes_the_request_in_progress(
    server, fleet_owner, database_control, executor
):
    [batch] = build_batches(server.platform, "positions", batch_count=1)
    with server.open_socket(fleet_owner) as socket, database_control.block_commits("positions"):
        request = executor.submit(post_batch, server.platform, "positions", batch)
        database_control.wait_until_blocked()

        shutdown = executor.submit(server.stop)

        with pytest.raises(ConnectionClosed):
            wait_until(lambda: not socket.recv(TIMEOUT_SECONDS), "the socket closes")
    shutdown.result()
    assert socket.close_code == CloseCode.SERVICE_RESTART
    assert request.result().json() == build_ingest_result(accepted=len(IMEIS))


@pytest.mark.parametrize("server_count", [2])
def test_frozen_worker_does_not_keep_its_devices_locked(
    servers, fleet_owner, database_control, executor
):
    frozen, healthy = servers
    [batch] = build_batches(frozen.platform, "alarms", batch_count=1)
    with database_control.connection.transaction():
        database_control.connection.execute("SELECT FROM devices FOR UPDATE")
        request = executor.submit(post_batch, frozen.platform, "alarms", batch)
        database_control.wait_until_blocked()
        frozen.process.send_signal(signal.SIGSTOP)

    result = post_until_stored(healthy.platform, "alarms", batch)
    frozen.process.send_signal(signal.SIGCONT)

    assert result == build_ingest_result(accepted=len(IMEIS))
    assert request.result().status_code == 503
