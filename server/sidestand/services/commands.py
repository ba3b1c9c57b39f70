"""Command state transitions: sent, then acknowledged or failed. See also `command_delivery`."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import distinct_on
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.errors import ApiError, ErrorCode
from sidestand.models.command import Command, CommandKind, CommandState
from sidestand.models.device import DEFAULT_ACC_DISARM, DEFAULT_SENSITIVITY, Device, Sensitivity
from sidestand.schemas.command import CreateCommandRequest
from sidestand.services.devices import lock_devices
from sidestand.services.signals import Signal, send_signal

COMMAND_TIMEOUT = timedelta(seconds=60)
RESTORE_COMMAND_RETENTION = timedelta(days=1)

IS_SENT = col(Command.state) == CommandState.SENT
IS_RESTORE_COMMAND = col(Command.device_id).is_(None)


async def create_command(
    session: AsyncSession, device: Device, request: CreateCommandRequest, now: datetime
) -> Command:
    """Add a command for the locked `device`."""
    is_same_setting = (col(Command.device_id) == device.id) & (col(Command.kind) == request.kind)
    if await session.scalar(select(Command.id).where(is_same_setting, IS_SENT)):
        raise ApiError(
            ErrorCode.COMMAND_PENDING,
            f"Device {device.imei} has not acknowledged the previous {request.kind} command",
        )
    await cancel_restore_commands(session, device.imei, request.kind)
    command = Command(
        imei=device.imei,
        device_id=device.id,
        kind=request.kind,
        value=request.value,
        sent_at=now,
        next_attempt_at=now,
    )
    session.add(command)
    await send_signal(session, Signal.DEVICES_CHANGED, [device.owner_id])
    return command


async def add_restore_command(
    session: AsyncSession, imei: str, kind: CommandKind, value: str, now: datetime
) -> None:
    """Queue a command that brings the tracker in line with the server and has no other effect."""
    await cancel_restore_commands(session, imei, kind)
    session.add(Command(imei=imei, kind=kind, value=value, sent_at=now, next_attempt_at=now))


async def restore_default_settings(session: AsyncSession, imei: str, now: datetime) -> None:
    for kind, value in (
        (CommandKind.SET_SENSITIVITY, DEFAULT_SENSITIVITY),
        (CommandKind.SET_ACC_DISARM, DEFAULT_ACC_DISARM),
    ):
        await add_restore_command(session, imei, kind, format_setting(value), now)


async def cancel_restore_commands(session: AsyncSession, imei: str, kind: CommandKind) -> None:
    """Stop retrying older values, which could otherwise reach the tracker after a newer one."""
    await session.exec(
        update(Command)
        .where(col(Command.imei) == imei, col(Command.kind) == kind, IS_RESTORE_COMMAND, IS_SENT)
        .values(state=CommandState.FAILED)
    )


async def acknowledge_command(session: AsyncSession, command_id: UUID, now: datetime) -> None:
    """Apply the command's value to its device, unless it is settled or past its deadline."""
    command = await session.get(Command, command_id)
    if command is None:
        raise ApiError(ErrorCode.COMMAND_NOT_FOUND, f"Command {command_id} was not found")
    devices = await lock_devices(session, col(Device.id) == command.device_id)
    result = await session.exec(
        update(Command)
        .where(col(Command.id) == command_id, IS_SENT, col(Command.sent_at) > now - COMMAND_TIMEOUT)
        .values(state=CommandState.ACKED)
    )
    if result.rowcount and devices:
        apply_setting(devices[0], command)
        await send_signal(session, Signal.DEVICES_CHANGED, [devices[0].owner_id])


async def fail_timed_out_commands(session: AsyncSession, now: datetime) -> None:
    """Fail overdue commands. The tracker may have applied one, so restore the confirmed value."""
    is_timed_out = IS_SENT & (col(Command.sent_at) <= now - COMMAND_TIMEOUT)
    device_ids = (await session.exec(select(Command.device_id).where(is_timed_out))).all()
    if not device_ids:
        return
    devices = await lock_devices(session, col(Device.id).in_(device_ids))
    device_by_id = {device.id: device for device in devices}
    failed = await session.exec(
        update(Command)
        .where(is_timed_out, IS_RESTORE_COMMAND | col(Command.device_id).in_(device_by_id))
        .values(state=CommandState.FAILED)
        .returning(col(Command.device_id), col(Command.kind))
    )
    for device_id, kind in failed.all():
        if device := device_by_id.get(device_id):
            await add_restore_command(session, device.imei, kind, get_setting(device, kind), now)
            await send_signal(session, Signal.DEVICES_CHANGED, [device.owner_id])


async def list_latest_commands(
    session: AsyncSession, device_ids: Sequence[int]
) -> Sequence[Command]:
    """Return the newest command of each kind for each device."""
    statement = (
        select(Command)
        .where(col(Command.device_id).in_(device_ids))
        .ext(distinct_on(col(Command.device_id), col(Command.kind)))
        .order_by(col(Command.device_id), col(Command.kind), col(Command.sequence_number).desc())
    )
    return (await session.exec(statement)).all()


async def delete_old_restore_commands(session: AsyncSession, now: datetime) -> None:
    is_old = col(Command.sent_at) < now - RESTORE_COMMAND_RETENTION
    await session.exec(delete(Command).where(IS_RESTORE_COMMAND, is_old))


def apply_setting(device: Device, command: Command) -> None:
    if command.kind is CommandKind.SET_SENSITIVITY:
        device.sensitivity = Sensitivity(command.value)
    else:
        device.acc_disarm = command.value == format_setting(True)


def get_setting(device: Device, kind: CommandKind) -> str:
    is_sensitivity = kind is CommandKind.SET_SENSITIVITY
    return format_setting(device.sensitivity if is_sensitivity else device.acc_disarm)


def format_setting(value: Sensitivity | bool) -> str:
    return str(value).lower()
