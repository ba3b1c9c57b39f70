from datetime import timedelta
from threading import Event

from sqlmodel import select

from sidestand import jobs
from tests.support.databases import drop_connections


def test_worker_runs_its_schedule(start_worker):
    has_run = Event()

    async def record_run(session, context):
        await session.exec(select(1))
        has_run.set()

    start_worker(schedule={record_run: timedelta(milliseconds=50)})

    assert has_run.wait(timeout=30)


def test_job_logs_a_lost_connection_instead_of_raising(run_job, database_url, caplog):
    run_job(jobs.purge_positions)
    drop_connections(database_url)

    run_job(jobs.purge_positions)

    assert "Job purge_positions could not use the database" in caplog.text
