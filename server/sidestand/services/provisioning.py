"""The tracker platform's registry of units."""

from datetime import date, datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.models.device import Device, Tracker
from sidestand.schemas.platform import ProvisionRequest
from sidestand.services.devices import build_device_not_found_error
from sidestand.services.expiry import is_expired
from sidestand.services.push import withdraw_expiry_reminders
from sidestand.services.signals import Signal, send_signal


async def provision_tracker(
    session: AsyncSession, imei: str, request: ProvisionRequest, now: datetime, today: date
) -> Tracker:
    """Create the tracker, or renew it."""
    new_tracker = Tracker(imei=imei, expires_at=request.expires_at)
    await session.exec(insert(Tracker).values(new_tracker.model_dump()).on_conflict_do_nothing())
    tracker = await lock_tracker(session, imei)
    if is_expired(tracker.expires_at, today) and not is_expired(request.expires_at, today):
        tracker.service_resumed_at = now
    if tracker.expires_at != request.expires_at:
        await withdraw_expiry_reminders(session, imei)
    tracker.expires_at = request.expires_at
    if request.nominal_voltage is not None:
        tracker.nominal_voltage = request.nominal_voltage
    owner_ids = await session.exec(select(Device.owner_id).where(Device.imei == imei))
    await send_signal(session, Signal.DEVICES_CHANGED, owner_ids)
    return tracker


async def lock_tracker(session: AsyncSession, imei: str) -> Tracker:
    tracker = await session.get(Tracker, imei, with_for_update={"key_share": True})
    if tracker is None:
        raise build_device_not_found_error(imei)
    return tracker
