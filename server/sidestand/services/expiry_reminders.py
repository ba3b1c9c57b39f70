"""Reminders at 30, 7 and 1 days before a device's service expires."""

from datetime import date, datetime, timedelta

from sqlmodel import col, exists
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.models.device import Device, Tracker
from sidestand.models.push import PushRegistration
from sidestand.schemas.push import ExpiryReminderPayload
from sidestand.services.devices import lock_devices
from sidestand.services.expiry import get_remaining_days
from sidestand.services.push import queue_messages

# Most urgent first: a device reminded at one threshold is no longer due at the wider ones.
REMINDER_THRESHOLDS_DAYS = (1, 7, 30)


async def queue_expiry_reminders(session: AsyncSession, now: datetime, today: date) -> None:
    """Queue each device's most urgent due reminder, committing after each threshold."""
    for threshold_days in REMINDER_THRESHOLDS_DAYS:
        devices = await lock_devices(
            session,
            col(Tracker.expires_at).between(today, today + timedelta(days=threshold_days)),
            col(Device.reminded_expires_at).is_distinct_from(Tracker.expires_at)
            | (col(Device.reminded_threshold_days) > threshold_days),
            # A reminder waits until there is a phone to receive it.
            exists().where(col(PushRegistration.user_id) == Device.owner_id),
        )
        for device in devices:
            device.reminded_expires_at = device.tracker.expires_at
            device.reminded_threshold_days = threshold_days
        payloads = [(device, build_reminder(device, today)) for device in devices]
        await queue_messages(session, payloads, now)
        await session.commit()


def build_reminder(device: Device, today: date) -> ExpiryReminderPayload:
    return ExpiryReminderPayload(
        imei=device.imei,
        nickname=device.nickname,
        remaining_days=get_remaining_days(device.tracker.expires_at, today),
        expires_at=device.tracker.expires_at,
    )
