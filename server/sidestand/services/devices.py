"""Finding, locking and editing devices.

A device's row lock guards everything that belongs to the device. Transactions take these locks
in IMEI order, and before any lock on the device's other rows, so that they cannot deadlock.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import contains_eager
from sqlmodel import bindparam, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.errors import ApiError, ErrorCode
from sidestand.models.device import Device, Tracker
from sidestand.schemas.device import UpdateDeviceRequest
from sidestand.services.signals import Signal, send_signal

SELECT_OWNED_DEVICE = select(Device).where(
    Device.owner_id == bindparam("user_id"), Device.imei == bindparam("imei")
)


async def list_owned_devices(session: AsyncSession, user_id: UUID) -> Sequence[Device]:
    """Return the user's devices in the order in which they were bound."""
    statement = select(Device).where(Device.owner_id == user_id).order_by(col(Device.id))
    return (await session.exec(statement)).all()


async def get_owned_device(session: AsyncSession, user_id: UUID, imei: str) -> Device:
    result = await session.exec(SELECT_OWNED_DEVICE, params={"user_id": user_id, "imei": imei})
    device = result.one_or_none()
    if device is None:
        raise build_device_not_found_error(imei)
    return device


async def lock_owned_device(session: AsyncSession, user_id: UUID, imei: str) -> Device:
    devices = await lock_devices(session, col(Device.owner_id) == user_id, col(Device.imei) == imei)
    if not devices:
        raise build_device_not_found_error(imei)
    return devices[0]


async def lock_devices(
    session: AsyncSession, *conditions: ColumnElement[bool], limit: int | None = None
) -> Sequence[Device]:
    """Load and lock the devices that meet `conditions`, which may also refer to Tracker."""
    statement = (
        select(Device)
        .join(Tracker)
        .options(contains_eager(Device.tracker))  # type: ignore[arg-type]
        .where(*conditions)
        .order_by(Device.imei)
        .limit(limit)
        .with_for_update(of=Device, key_share=True)
        .execution_options(populate_existing=True)
    )
    return (await session.exec(statement)).all()


async def update_device(
    session: AsyncSession, device: Device, request: UpdateDeviceRequest
) -> None:
    """Apply the fields that `request` has to the locked `device`."""
    if request.nickname is not None:
        device.nickname = request.nickname
    if request.alert_prefs is not None:
        changes = request.alert_prefs.model_dump(by_alias=True, exclude_none=True)
        preferences = dict.fromkeys(device.muted_alarm_types, False) | changes
        device.muted_alarm_types = [name for name, is_on in preferences.items() if not is_on]
    await send_signal(session, Signal.DEVICES_CHANGED, [device.owner_id])


def build_device_not_found_error(imei: str) -> ApiError:
    return ApiError(ErrorCode.DEVICE_NOT_FOUND, f"Device {imei} was not found")
