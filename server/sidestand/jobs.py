"""Scheduled work. Each job reads what is due from the database and locks it, so restarts and
extra workers change nothing."""

import logging
from collections.abc import Awaitable, Callable, Mapping
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.context import ServerContext
from sidestand.database import DATABASE_UNAVAILABLE_ERRORS
from sidestand.services import (
    backup_mail,
    command_delivery,
    commands,
    push,
    rate_limits,
    sessions,
    unbinding,
)
from sidestand.services.alarms import offline
from sidestand.services.expiry import get_service_date
from sidestand.services.expiry_reminders import queue_expiry_reminders

Job = Callable[[AsyncSession, ServerContext], Awaitable[None]]
Schedule = Mapping[Job, timedelta]

logger = logging.getLogger(__name__)


async def deliver_commands(session: AsyncSession, context: ServerContext) -> None:
    await command_delivery.deliver_commands(session, context.platform_client, context.clock())


async def fail_timed_out_commands(session: AsyncSession, context: ServerContext) -> None:
    await commands.fail_timed_out_commands(session, context.clock())


async def raise_offline_alarms(session: AsyncSession, context: ServerContext) -> None:
    now = context.clock()
    today = get_service_date(now, context.settings.service_time_zone)
    await offline.raise_offline_alarms(session, now, today)


async def send_expiry_reminders(session: AsyncSession, context: ServerContext) -> None:
    now = context.clock()
    today = get_service_date(now, context.settings.service_time_zone)
    await queue_expiry_reminders(session, now, today)


async def send_backup_mails(session: AsyncSession, context: ServerContext) -> None:
    await backup_mail.send_backup_mails(session, context.settings, context.clock)


async def purge_positions(session: AsyncSession, context: ServerContext) -> None:
    await unbinding.purge_positions(session)


async def delete_stale_rows(session: AsyncSession, context: ServerContext) -> None:
    for delete_rows in (
        rate_limits.delete_ended_counters,
        sessions.delete_idle_sessions,
        push.delete_old_messages,
        commands.delete_old_restore_commands,
    ):
        await delete_rows(session, context.clock())
        await session.commit()


SCHEDULE: Schedule = {
    deliver_commands: timedelta(seconds=2),
    fail_timed_out_commands: timedelta(seconds=1),
    raise_offline_alarms: timedelta(seconds=5),
    send_backup_mails: timedelta(seconds=5),
    send_expiry_reminders: timedelta(seconds=15),
    purge_positions: timedelta(seconds=10),
    delete_stale_rows: timedelta(minutes=10),
}


async def run_job(job: Job, context: ServerContext) -> None:
    """Run `job` and commit. While the database is down, the work waits for a later run."""
    try:
        async with context.session_factory() as session:
            await job(session, context)
            await session.commit()
    except DATABASE_UNAVAILABLE_ERRORS as error:
        logger.warning("Job %s could not use the database: %s", job.__name__, error)


def create_scheduler(schedule: Schedule, context: ServerContext) -> AsyncIOScheduler:
    # Without a grace time of None, a run that a busy event loop delays by 1 s is skipped.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval in schedule.items():
        scheduler.add_job(
            run_job, "interval", (job, context), name=job.__name__, seconds=interval.total_seconds()
        )
    return scheduler
