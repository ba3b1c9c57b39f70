"""Offline alarms that the server raises after `OFFLINE_TIMEOUT` without a fix."""

from datetime import date, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.models.alarm import AlarmType
from sidestand.models.device import Device, Tracker
from sidestand.models.job import JobRun
from sidestand.services.alarms.raising import raise_alarms
from sidestand.services.alarms.rules import AlarmCandidate
from sidestand.services.devices import lock_devices
from sidestand.services.status import OFFLINE_TIMEOUT

JOB_NAME = "raise_offline_alarms"
DOWNTIME_THRESHOLD = timedelta(minutes=1)
RECOVERY_GRACE_PERIOD = timedelta(minutes=2)
# Short transactions keep ingest moving when a whole mobile network goes down.
OFFLINE_BATCH_SIZE = 200


async def raise_offline_alarms(session: AsyncSession, now: datetime, today: date) -> None:
    """Raise one alarm for each new outage, committing after each batch."""
    is_paused = await record_run(session, now)
    await session.commit()
    if is_paused:
        return
    offline_cutoff = now - OFFLINE_TIMEOUT
    resumed_at = col(Tracker.service_resumed_at)
    conditions = (
        col(Device.last_fix_at) < offline_cutoff,
        ~col(Device.is_outage_reported),
        col(Tracker.expires_at) >= today,
        # While the service was expired, the server was the one that discarded the fixes.
        resumed_at.is_(None) | (resumed_at < offline_cutoff),
    )
    while devices := await lock_devices(session, *conditions, limit=OFFLINE_BATCH_SIZE):
        candidates = [AlarmCandidate(device, AlarmType.OFFLINE, now) for device in devices]
        await raise_alarms(session, candidates, now)
        for device in devices:
            device.is_outage_reported = True
        await session.commit()


async def record_run(session: AsyncSession, now: datetime) -> bool:
    """Record this run, and return whether trackers are still catching up after downtime."""
    await session.exec(
        insert(JobRun)
        .values(name=JOB_NAME, last_run_at=now, paused_until=now)
        .on_conflict_do_nothing()
    )
    run = await session.get_one(JobRun, JOB_NAME, with_for_update=True)
    if now - run.last_run_at > DOWNTIME_THRESHOLD:
        run.paused_until = now + RECOVERY_GRACE_PERIOD
    run.last_run_at = max(run.last_run_at, now)
    return now < run.paused_until
