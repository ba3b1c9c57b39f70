"""The durable push queue: one per registered phone, emptied only by acknowledgements."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import Uuid
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.errors import ApiError, ErrorCode
from sidestand.models.alarm import Alarm
from sidestand.models.device import Device, Tracker
from sidestand.models.push import PushMessage, PushRegistration
from sidestand.schemas.push import PushPayload, TestPayload
from sidestand.services.sessions import Caller
from sidestand.services.signals import Signal, send_signal

MAX_LISTED_MESSAGES = 100
MESSAGE_RETENTION = timedelta(days=30)

# FOR KEY SHARE: a concurrent sign-out waits, instead of failing the insert that follows.
KEY_SHARE_LOCK = {"read": True, "key_share": True}


async def queue_messages(
    session: AsyncSession, payloads: Sequence[tuple[Device, PushPayload]], now: datetime
) -> None:
    """Queue each payload, in order, for every registered phone of its device's owner."""
    if not payloads:
        return
    registrations = await session.exec(
        select(PushRegistration.user_id, PushRegistration.session_id)
        .where(col(PushRegistration.user_id).in_({device.owner_id for device, _ in payloads}))
        .with_for_update(read=True, key_share=True)
    )
    session_ids_by_user = defaultdict(list)
    for user_id, session_id in registrations:
        session_ids_by_user[user_id].append(session_id)
    await send_signal(session, Signal.PUSH_AVAILABLE, session_ids_by_user)
    session.add_all(
        build_message(session_id, device.id, payload, now)
        for device, payload in payloads
        for session_id in session_ids_by_user[device.owner_id]
    )


async def queue_test_message(session: AsyncSession, caller: Caller, now: datetime) -> None:
    if not await session.get(PushRegistration, caller.session_id, with_for_update=KEY_SHARE_LOCK):
        raise build_not_registered_error()
    session.add(build_message(caller.session_id, None, TestPayload(ts=now), now))
    await send_signal(session, Signal.PUSH_AVAILABLE, [caller.user_id])


async def list_messages(
    session: AsyncSession, caller: Caller, today: date
) -> Sequence[PushMessage]:
    """Leave out the alarms of expired devices. Their reminders hold no position, and stay."""
    is_expired_alarm = (
        select(Device)
        .join(Tracker)
        .where(Device.id == PushMessage.device_id, Tracker.expires_at < today)
        .where(col(PushMessage.payload)["kind"].as_string() == "alarm")
        .exists()
    )
    statement = (
        select(PushMessage)
        .where(PushMessage.session_id == caller.session_id, ~is_expired_alarm)
        .order_by(col(PushMessage.sequence_number))
        .limit(MAX_LISTED_MESSAGES)
    )
    messages = (await session.exec(statement)).all()
    if not messages and await session.get(PushRegistration, caller.session_id) is None:
        raise build_not_registered_error()
    return messages


async def acknowledge_message(session: AsyncSession, caller: Caller, message_id: UUID) -> None:
    """Remove the message from the caller's queue. Repeating this changes nothing."""
    await session.exec(
        delete(PushMessage).where(
            col(PushMessage.id) == message_id, col(PushMessage.session_id) == caller.session_id
        )
    )


async def withdraw_read_alarm_messages(session: AsyncSession, caller: Caller) -> None:
    """Keep alarms that were read on the caller's phone from sounding on it later."""
    alarm_id = col(PushMessage.payload)["alarmId"].as_string().cast(Uuid)
    is_read = select(Alarm).where(Alarm.id == alarm_id, Alarm.is_read).exists()
    await session.exec(
        delete(PushMessage).where(col(PushMessage.session_id) == caller.session_id, is_read)
    )


async def withdraw_expiry_reminders(session: AsyncSession, imei: str) -> None:
    await session.exec(
        delete(PushMessage).where(
            col(PushMessage.device_id).in_(select(Device.id).where(Device.imei == imei)),
            col(PushMessage.payload)["kind"].as_string() == "expiryReminder",
        )
    )


async def delete_old_messages(session: AsyncSession, now: datetime) -> None:
    is_old = col(PushMessage.created_at) < now - MESSAGE_RETENTION
    await session.exec(delete(PushMessage).where(is_old))


def build_message(
    session_id: UUID, device_id: int | None, payload: PushPayload, now: datetime
) -> PushMessage:
    return PushMessage(
        session_id=session_id,
        device_id=device_id,
        payload=payload.model_dump(mode="json", by_alias=True),
        created_at=now,
    )


def build_not_registered_error() -> ApiError:
    return ApiError(ErrorCode.PUSH_REGISTRATION_NOT_FOUND, "This session has no push registration")
