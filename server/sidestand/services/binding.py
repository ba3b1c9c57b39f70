"""Binding a tracker to an account."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.errors import ApiError, ErrorCode
from sidestand.models.device import Device
from sidestand.schemas.device import BindDeviceRequest
from sidestand.services.accounts import lock_user
from sidestand.services.commands import restore_default_settings
from sidestand.services.provisioning import lock_tracker
from sidestand.services.rate_limits import RateLimit, consume_attempt, refund_attempt
from sidestand.services.signals import Signal, send_signal

MAX_DEVICES_PER_ACCOUNT = 10

# IMEIs are sequential, so unlimited attempts would find other people's unbound trackers.
FAILED_BINDS_PER_IP = RateLimit("failed_binds_per_ip", 60, timedelta(hours=1))
FAILED_BINDS_PER_ACCOUNT = RateLimit("failed_binds_per_account", 20, timedelta(hours=1))


async def bind_device(
    session: AsyncSession, user_id: UUID, request: BindDeviceRequest, client_ip: str, now: datetime
) -> Device:
    """Add a device to the account. The rate limits' counts are committed first."""
    subjects = {FAILED_BINDS_PER_IP: client_ip, FAILED_BINDS_PER_ACCOUNT: str(user_id)}
    await consume_attempt(session, subjects, now)

    # The user's lock guards the device limit, and the tracker's lock its single binding.
    await lock_user(session, user_id)
    tracker = await lock_tracker(session, request.imei)
    await check_unbound(session, user_id, request.imei)
    await check_device_limit(session, user_id)

    device = Device(
        imei=tracker.imei,
        tracker=tracker,
        owner_id=user_id,
        nickname=request.nickname,
        history_starts_at=now if tracker.has_been_bound else None,
    )
    if tracker.has_been_bound:
        # A tracker that was unpowered when it was unbound still has its last owner's settings.
        await restore_default_settings(session, tracker.imei, now)
    tracker.has_been_bound = True
    session.add(device)
    await session.flush()
    await refund_attempt(session, subjects)
    await send_signal(session, Signal.DEVICES_CHANGED, [user_id])
    return device


async def check_unbound(session: AsyncSession, user_id: UUID, imei: str) -> None:
    owner_id = (await session.exec(select(Device.owner_id).where(Device.imei == imei))).first()
    if owner_id == user_id:
        raise ApiError(ErrorCode.DEVICE_ALREADY_OWNED, f"Device {imei} is already in this account")
    if owner_id is not None:
        raise ApiError(ErrorCode.DEVICE_ALREADY_BOUND, f"Device {imei} belongs to another account")


async def check_device_limit(session: AsyncSession, user_id: UUID) -> None:
    statement = select(func.count()).where(Device.owner_id == user_id)
    if (await session.exec(statement)).one() >= MAX_DEVICES_PER_ACCOUNT:
        raise ApiError(
            ErrorCode.DEVICE_LIMIT_REACHED,
            f"An account can hold at most {MAX_DEVICES_PER_ACCOUNT} devices",
        )
