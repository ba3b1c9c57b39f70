"""Mails the alarms that stay unread, in groups of one device and type.

A worker leases a group and commits before it talks to the SMTP server, so no lock or connection
waits for mail. Alarms that arrive during MAIL_INTERVAL are covered by the group's next mail.
"""

import asyncio
from dataclasses import dataclass
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import text
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.clock import Clock
from sidestand.config import Settings
from sidestand.database import execute_sql
from sidestand.gateways.mail import Mail, SendResult, send_mail
from sidestand.models.alarm import Alarm, AlarmType
from sidestand.models.device import Device
from sidestand.models.mail import BackupMailState
from sidestand.models.push import PushRegistration
from sidestand.models.user import User
from sidestand.services.expiry import get_service_date, is_expired
from sidestand.services.mail_texts import build_alarm_mail

UNREAD_DELAY = timedelta(seconds=60)
MAIL_INTERVAL = timedelta(minutes=10)
RETRY_DELAY = timedelta(seconds=30)
# Longer than a send can take. The groups of a worker that stopped are taken over after it.
LEASE_DURATION = timedelta(seconds=60)
# An alarm that could not be mailed for this long is given up.
MAIL_RETRY_TIMEOUT = timedelta(days=2)
MAX_CONCURRENT_MAILS = 5

# Offline alarms come last: a network outage raises thousands, and a theft must not wait for them.
SELECT_DUE_GROUPS = text("""
    SELECT alarms.device_id, alarms.type
    FROM alarms LEFT JOIN backup_mail_states AS state USING (device_id, type)
    WHERE NOT is_read AND received_at > :oldest AND received_at <= :newest
        AND (state.device_id IS NULL OR (received_at > handled_until AND next_attempt_at <= :now))
    GROUP BY alarms.device_id, alarms.type
    ORDER BY alarms.type = 'offline', min(received_at)
    LIMIT :limit
""")

# Returns no row if the device was unbound or another worker was first.
LEASE_GROUP = text("""
    INSERT INTO backup_mail_states AS state (device_id, type, handled_until, next_attempt_at)
    SELECT id, :type, :oldest, :lease_end FROM devices WHERE id = :device_id FOR KEY SHARE
    ON CONFLICT (device_id, type) DO UPDATE SET next_attempt_at = excluded.next_attempt_at
    WHERE state.next_attempt_at <= :now
    RETURNING greatest(handled_until, :oldest)
""")


@dataclass(frozen=True)
class AlarmGroup:
    """The alarms of one device and type with `received_after < received_at <= received_until`."""

    device_id: int
    type: AlarmType
    received_after: datetime
    received_until: datetime


async def send_backup_mails(session: AsyncSession, settings: Settings, clock: Clock) -> None:
    """Send the mails that are due, committing after each step."""
    if not settings.is_mail_enabled:
        return
    # Listed again for each few mails, so that a new theft alarm goes ahead of a backlog.
    while keys := await list_due_groups(session, clock()):
        mails: dict[AlarmGroup, Mail] = {}
        for device_id, alarm_type in keys:
            now = clock()
            if group := await lease_group(session, device_id, alarm_type, now):
                if mail := await build_group_mail(session, settings, group, now):
                    mails[group] = mail
                else:
                    await release_group(session, group, group.received_until, now)
            await session.commit()
        results = await asyncio.gather(
            *(send_mail(settings, mail, clock()) for mail in mails.values())
        )
        for group, result in zip(mails, results, strict=True):
            handled_until = (
                group.received_until if result is SendResult.SENT else group.received_after
            )
            delay = RETRY_DELAY if result is SendResult.UNAVAILABLE else MAIL_INTERVAL
            await release_group(session, group, handled_until, clock() + delay)
            await session.commit()


async def list_due_groups(session: AsyncSession, now: datetime) -> list[tuple[int, AlarmType]]:
    parameters = {
        "now": now,
        "oldest": now - MAIL_RETRY_TIMEOUT,
        "newest": now - UNREAD_DELAY,
        "limit": MAX_CONCURRENT_MAILS,
    }
    rows = await execute_sql(session, SELECT_DUE_GROUPS, parameters)
    return [(device_id, AlarmType(alarm_type)) for device_id, alarm_type in rows]


async def lease_group(
    session: AsyncSession, device_id: int, alarm_type: AlarmType, now: datetime
) -> AlarmGroup | None:
    parameters = {
        "device_id": device_id,
        "type": alarm_type.value,
        "now": now,
        "oldest": now - MAIL_RETRY_TIMEOUT,
        "lease_end": now + LEASE_DURATION,
    }
    handled_until = (await execute_sql(session, LEASE_GROUP, parameters)).scalar()
    if handled_until is None:
        return None
    return AlarmGroup(device_id, alarm_type, handled_until, now - UNREAD_DELAY)


async def release_group(
    session: AsyncSession, group: AlarmGroup, handled_until: datetime, next_attempt_at: datetime
) -> None:
    await session.exec(
        update(BackupMailState)
        .where(
            col(BackupMailState.device_id) == group.device_id,
            col(BackupMailState.type) == group.type,
        )
        .values(handled_until=handled_until, next_attempt_at=next_attempt_at)
    )


async def build_group_mail(
    session: AsyncSession, settings: Settings, group: AlarmGroup, now: datetime
) -> Mail | None:
    """Return None if the group's alarms have been read or must not be mailed."""
    statement = (
        select(Alarm, Device, User, func.count().over())
        .join(Device, col(Device.id) == Alarm.device_id)
        .join(User, col(User.id) == Device.owner_id)
        .where(
            Alarm.device_id == group.device_id,
            Alarm.type == group.type,
            Alarm.received_at > group.received_after,
            Alarm.received_at <= group.received_until,
            ~col(Alarm.is_read),
        )
        .order_by(col(Alarm.ts).desc())
        .limit(1)
        .execution_options(populate_existing=True)
    )
    row = (await session.exec(statement)).first()
    if row is None:
        return None
    alarm, device, user, alarm_count = row
    if (
        user.email is None
        or user.email_confirmed_at is None
        or alarm.type in device.muted_alarm_types
        or is_expired(device.tracker.expires_at, get_service_date(now, settings.service_time_zone))
    ):
        return None
    time_zone = await find_phone_time_zone(session, user) or settings.service_time_zone
    return build_alarm_mail(user.email, device.nickname, alarm, alarm_count, time_zone)


async def find_phone_time_zone(session: AsyncSession, user: User) -> ZoneInfo | None:
    name = await session.scalar(
        select(PushRegistration.time_zone)
        .where(PushRegistration.user_id == user.id)
        .order_by(col(PushRegistration.updated_at).desc())
        .limit(1)
    )
    return ZoneInfo(name) if name else None
