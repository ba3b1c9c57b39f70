"""Reading a user's alarms and marking them read. Expired devices' alarms stay hidden."""

from datetime import UTC, date, datetime, timedelta
from uuid import UUID

from sqlmodel import col, func, select, tuple_, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.errors import ApiError, ErrorCode
from sidestand.models.alarm import Alarm, AlarmType
from sidestand.models.device import Device
from sidestand.schemas.alarm import Alarm as AlarmResponse
from sidestand.schemas.alarm import AlarmPage
from sidestand.services.devices import get_owned_device, list_owned_devices
from sidestand.services.expiry import check_not_expired, is_expired
from sidestand.services.signals import Signal, send_signal

# The last alarm of a page: its time in epoch microseconds, and its id.
CURSOR_PATTERN = r"^[0-9]{1,17}_[0-9a-f]{32}$"
UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

IS_UNREAD = ~col(Alarm.is_read)


async def list_alarms(
    session: AsyncSession,
    user_id: UUID,
    now: datetime,
    today: date,
    *,
    alarm_type: AlarmType | None,
    imei: str | None,
    cursor: str | None,
    limit: int,
) -> AlarmPage:
    devices = await list_unexpired_devices(session, user_id, today)
    statement = (
        select(Alarm)
        .where(Alarm.owner_id == user_id, col(Alarm.device_id).in_(devices))
        .order_by(col(Alarm.ts).desc(), col(Alarm.id).desc())
        .limit(limit + 1)
    )
    if imei is not None:
        device = await get_owned_device(session, user_id, imei)
        check_not_expired(device, today)
        statement = statement.where(Alarm.device_id == device.id)
    if alarm_type is not None:
        statement = statement.where(Alarm.type == alarm_type)
    if cursor is not None:
        statement = statement.where(tuple_(col(Alarm.ts), col(Alarm.id)) < decode_cursor(cursor))
    alarms = (await session.exec(statement)).all()
    unread_count_statement = select(func.count()).where(
        col(Alarm.device_id).in_(devices), IS_UNREAD
    )
    return AlarmPage(
        items=[AlarmResponse.from_row(alarm, devices[alarm.device_id]) for alarm in alarms[:limit]],
        next_cursor=encode_cursor(alarms[limit - 1]) if len(alarms) > limit else None,
        unread_count=(await session.exec(unread_count_statement)).one(),
        server_time=now,
    )


async def get_alarm(
    session: AsyncSession, user_id: UUID, alarm_id: UUID, today: date
) -> AlarmResponse:
    statement = (
        select(Alarm, Device).join(Device).where(Alarm.id == alarm_id, Alarm.owner_id == user_id)
    )
    row = (await session.exec(statement)).first()
    if row is None:
        raise ApiError(ErrorCode.ALARM_NOT_FOUND, f"Alarm {alarm_id} was not found")
    alarm, device = row
    check_not_expired(device, today)
    return AlarmResponse.from_row(alarm, device)


async def mark_alarm_read(
    session: AsyncSession, user_id: UUID, alarm_id: UUID, today: date
) -> None:
    alarm = await get_alarm(session, user_id, alarm_id, today)
    if not alarm.read:
        await session.exec(update(Alarm).where(col(Alarm.id) == alarm_id).values(is_read=True))
        await send_signal(session, Signal.ALARMS_CHANGED, [user_id])


async def mark_all_alarms_read(
    session: AsyncSession, user_id: UUID, today: date, received_until: datetime | None
) -> None:
    devices = await list_unexpired_devices(session, user_id, today)
    statement = update(Alarm).where(col(Alarm.device_id).in_(devices), IS_UNREAD)
    if received_until is not None:
        statement = statement.where(col(Alarm.received_at) <= received_until.astimezone(UTC))
    await session.exec(statement.values(is_read=True))
    await send_signal(session, Signal.ALARMS_CHANGED, [user_id])


async def list_unexpired_devices(
    session: AsyncSession, user_id: UUID, today: date
) -> dict[int, Device]:
    return {
        device.id: device
        for device in await list_owned_devices(session, user_id)
        if not is_expired(device.tracker.expires_at, today)
    }


def encode_cursor(alarm: Alarm) -> str:
    return f"{(alarm.ts - UNIX_EPOCH) // MICROSECOND}_{alarm.id.hex}"


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, alarm_id = cursor.split("_")
    return UNIX_EPOCH + int(microseconds) * MICROSECOND, UUID(alarm_id)
