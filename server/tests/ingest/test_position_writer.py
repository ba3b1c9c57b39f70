"""Requests that share a transaction still get their own results."""

import asyncio
from concurrent.futures import wait

import psycopg
import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from sidestand.database import DATABASE_UNAVAILABLE_ERRORS, POOL_SIZE
from sidestand.models.position import Position
from sidestand.services.ingest.position_writer import FULL_GROUP_RECORD_COUNT, MAX_TRANSACTION_COUNT
from tests.faults.database_control import DatabaseControl
from tests.support.clients import IMEI, OTHER_IMEI, build_ingest_result
from tests.support.databases import count_rows, drop_connections


@pytest.fixture
def writer(client, owner, platform):
    platform.provision_tracker(OTHER_IMEI)
    owner.bind_device(OTHER_IMEI).raise_for_status()
    return client.app.state.context.position_writer


@pytest.fixture
def build_record(clock):
    return lambda imei=IMEI, **fields: {"imei": imei, "ts": clock(), "lat": 48.1, "lng": 0} | fields


@pytest.fixture
def write_together(client, writer):
    """Queue the batches in one iteration of the event loop; return their results or errors."""

    async def write(batches):
        return await asyncio.gather(*map(writer.write_batch, batches), return_exceptions=True)

    return lambda *batches: client.portal.call(write, batches)


def test_concurrent_requests_share_one_transaction(write_together, build_record, database):
    write_together([build_record(IMEI)], [build_record(OTHER_IMEI)])

    transaction_ids = database.scalars(text("SELECT xmin::text FROM positions")).all()
    assert len(transaction_ids) == 2
    assert len(set(transaction_ids)) == 1


def test_rejected_index_refers_to_the_request_that_sent_the_record(write_together, build_record):
    first, second = write_together(
        [build_record()], [build_record(OTHER_IMEI), build_record(lat=0)]
    )

    assert first.model_dump(by_alias=True) == build_ingest_result(accepted=1)
    assert [(record.index, record.code) for record in second.rejected] == [(1, "no_fix")]


@pytest.mark.parametrize("has_newer_fix", [False, True])
def test_record_in_two_requests_is_accepted_once(write_together, build_record, has_newer_fix):
    if has_newer_fix:
        write_together([build_record()])
    record = build_record(ts="2027-01-10T12:00:00Z")

    results = write_together([record], [record])

    counts = [(result.accepted_count, result.duplicate_count) for result in results]
    assert counts == [(1, 0), (0, 1)]


def test_failed_transaction_fails_each_of_its_requests(write_together, build_record, database_url):
    drop_connections(database_url)

    errors = write_together([build_record(IMEI)], [build_record(OTHER_IMEI)])

    assert [isinstance(error, DATABASE_UNAVAILABLE_ERRORS) for error in errors] == [True, True]


def test_cancelled_request_does_not_fail_the_others(client, writer, build_record):
    async def write_and_cancel_first():
        first, second = (
            asyncio.create_task(writer.write_batch([build_record(imei)]))
            for imei in (IMEI, OTHER_IMEI)
        )
        await asyncio.sleep(0)
        first.cancel()
        return await second

    assert client.portal.call(write_and_cancel_first).accepted_count == 1


def test_locked_device_does_not_block_other_devices(
    client, writer, write_together, build_record, database, database_url
):
    with psycopg.connect(database_url) as connection:
        connection.execute("SELECT FROM devices WHERE imei = %s FOR UPDATE", [IMEI])
        blocked = client.portal.start_task_soon(writer.write_batch, [build_record(IMEI)])
        DatabaseControl(connection).wait_until_blocked()

        write_together([build_record(OTHER_IMEI)])

        assert count_rows(database, Position) == 1
    assert blocked.result().accepted_count == 1


def test_record_that_the_database_refuses_fails_only_its_request(
    write_together, build_record, database
):
    database.connection().execute(text("ALTER TABLE positions ADD CHECK (lat < 50)"))
    database.commit()

    error, result = write_together([build_record(IMEI, lat=60)], [build_record(OTHER_IMEI)])

    assert isinstance(error, IntegrityError)
    assert result.accepted_count == 1


def test_backlog_of_positions_leaves_connections_for_alarms(
    client, writer, platform, build_record, database_url
):
    batch = [build_record(IMEI)] * FULL_GROUP_RECORD_COUNT
    with psycopg.connect(database_url) as connection:
        connection.execute("SELECT FROM devices WHERE imei = %s FOR UPDATE", [IMEI])
        backlog = [
            client.portal.start_task_soon(writer.write_batch, batch) for _ in range(POOL_SIZE + 2)
        ]
        DatabaseControl(connection).wait_until_blocked(MAX_TRANSACTION_COUNT)

        response = platform.post("/platform/alarms", json=platform.build_alarm(imei=OTHER_IMEI))
    wait(backlog)

    assert response.status_code == 200
