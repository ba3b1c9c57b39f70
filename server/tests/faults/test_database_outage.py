"""PostgreSQL drops or refuses the server's connections."""

import json
from contextlib import ExitStack

import pytest

from tests.contract.operations import OPERATIONS, build_request, create_account, send_request
from tests.faults.ingest import IMEIS, RECORD_KINDS, build_batches, post_batch, post_until_stored
from tests.faults.server_process import build_mail_variables, wait_for_signal
from tests.faults.waiting import wait_until
from tests.support.clients import build_ingest_result, get_error

UNAVAILABLE = (503, "database_unavailable")
ALL_ACCEPTED = build_ingest_result(accepted=len(IMEIS))


def wait_until_healthy(server):
    wait_until(lambda: server.client.get("/health").is_success, "/health succeeds")


@pytest.mark.parametrize("kind", RECORD_KINDS)
def test_connection_lost_during_commit_is_a_503_and_stores_nothing(
    server, fleet_owner, database_control, executor, kind
):
    [batch] = build_batches(server.platform, kind, batch_count=1)
    with database_control.block_commits(kind):
        request = executor.submit(post_batch, server.platform, kind, batch)
        database_control.wait_until_blocked()

        database_control.drop_connections()

    assert get_error(request.result()) == UNAVAILABLE
    assert database_control.count_rows(kind) == database_control.count_rows("push_messages") == 0
    assert post_until_stored(server.platform, kind, batch) == ALL_ACCEPTED


def test_repeated_connection_loss_under_load_loses_no_acknowledged_record(
    server, fleet_owner, database_control, executor
):
    batches = {kind: build_batches(server.platform, kind, 40) for kind in RECORD_KINDS}
    requests = [
        executor.submit(post_until_stored, server.platform, kind, batches[kind][index])
        for index in range(40)
        for kind in RECORD_KINDS
    ]

    for request in requests[::10]:
        request.result()
        database_control.drop_connections()

    assert [request.result()["rejected"] for request in requests] == [[]] * 80
    row_counts = [database_control.count_rows(name) for name in (*RECORD_KINDS, "push_messages")]
    assert row_counts == [400, 400, 400]


def test_connection_lost_while_reading_a_track_is_a_503(server, database_control, executor):
    account = create_account(server)
    with database_control.lock_table("positions", "ACCESS EXCLUSIVE"):
        parts = build_request("get_track", account)
        request = executor.submit(send_request, account.rider, "get_track", parts)
        database_control.wait_until_blocked()

        database_control.drop_connections()

    assert get_error(request.result()) == UNAVAILABLE


def test_every_operation_that_needs_the_database_is_a_503_during_an_outage(
    start_servers, database_control, smtp_server
):
    [server] = start_servers(**build_mail_variables(smtp_server))
    account = create_account(server)
    names = OPERATIONS.keys() - {"get_avatar", "get_server_config"}

    def call_operation(name):
        caller = account.get_caller(OPERATIONS[name][1])
        return send_request(caller, name, build_request(name, account))

    with database_control.cause_outage():
        errors = {name: get_error(call_operation(name)) for name in names}

    # In particular no 401, which would sign the phone out.
    assert errors == dict.fromkeys(names, UNAVAILABLE)


def test_read_only_database_is_a_503_until_it_accepts_writes(server, fleet_owner, database_control):
    [batch] = build_batches(server.platform, "alarms", batch_count=1)
    with database_control.refuse_writes():
        wait_until_healthy(server)

        assert get_error(post_batch(server.platform, "alarms", batch)) == UNAVAILABLE

    assert post_until_stored(server.platform, "alarms", batch) == ALL_ACCEPTED


def test_open_socket_signals_an_alarm_after_an_outage(server, fleet_owner, database_control):
    [batch] = build_batches(server.platform, "alarms", batch_count=1)
    with server.open_socket(fleet_owner) as socket:
        with database_control.cause_outage():
            assert get_error(post_batch(server.platform, "alarms", batch)) == UNAVAILABLE
        # The last of the signals with which the server makes up for those that it may have missed.
        wait_for_signal(socket, "devicesChanged")

        post_until_stored(server.platform, "alarms", batch)

        wait_for_signal(socket, "pushAvailable")
    assert len(fleet_owner.list_push_payloads()) == len(IMEIS)


def test_server_started_during_an_outage_serves_its_waiting_socket_afterwards(
    rider, start_servers, database_control
):
    with ExitStack() as sockets:
        with database_control.cause_outage():
            [server] = start_servers()
            assert get_error(server.client.get("/health")) == UNAVAILABLE
            socket = sockets.enter_context(server.connect_socket())
            socket.send(json.dumps({"token": rider.token}))

        wait_for_signal(socket, "ready")
    wait_until_healthy(server)


def test_jobs_resume_after_an_outage(server, fleet_owner, database_control):
    command = fleet_owner.send_command(imei=IMEIS[0]).json()
    with database_control.cause_outage():
        wait_until(lambda: "Job fail_timed_out_commands" in server.read_log(), "a job fails")

    database_control.connection.execute("UPDATE commands SET sent_at = sent_at - interval '1 min'")

    wait_until_healthy(server)
    wait_until(lambda: fleet_owner.get_device(IMEIS[0])["settingsSync"] != "pending", "a timeout")
    [latest_command] = fleet_owner.get_device(IMEIS[0])["latestCommands"]
    assert (latest_command["id"], latest_command["state"]) == (command["id"], "failed")
