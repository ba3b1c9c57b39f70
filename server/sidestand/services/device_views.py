"""Devices as the app sees them: with status, address, expiry and command state derived."""

from collections.abc import Sequence
from datetime import date, datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.models.alarm import AlarmType
from sidestand.models.command import Command, CommandState
from sidestand.models.device import Device
from sidestand.schemas.base import build_avatar_url
from sidestand.schemas.command import Command as CommandResponse
from sidestand.schemas.device import AlertPrefs, DeviceStatus, LatestFix, SettingsSync
from sidestand.schemas.device import Device as DeviceResponse
from sidestand.services.commands import list_latest_commands
from sidestand.services.expiry import get_remaining_days, is_expired
from sidestand.services.row_addresses import find_row_addresses
from sidestand.services.status import get_device_status, is_low_voltage


async def describe_devices(
    session: AsyncSession, devices: Sequence[Device], now: datetime, today: date
) -> list[DeviceResponse]:
    unexpired = [device for device in devices if not is_expired(device.tracker.expires_at, today)]
    fixes = await describe_latest_fixes(session, unexpired, now)
    commands = await list_latest_commands(session, [device.id for device in devices])
    return [
        build_device_response(
            device,
            fixes.get(device.id, LatestFix()),
            [command for command in commands if command.device_id == device.id],
            today,
        )
        for device in devices
    ]


async def describe_latest_fixes(
    session: AsyncSession, devices: Sequence[Device], now: datetime
) -> dict[int, LatestFix]:
    """Return each device's latest fix, by device id."""
    addresses = await find_row_addresses(session, devices)
    return {
        device.id: build_latest_fix(device, address, now)
        for device, address in zip(devices, addresses, strict=True)
    }


def build_latest_fix(device: Device, address: str | None, now: datetime) -> LatestFix:
    status = get_device_status(device.last_fix_at, device.speed_kmh, now)
    return LatestFix(
        status=status,
        status_since=device.last_fix_at if status is DeviceStatus.OFFLINE else device.status_since,
        last_fix_at=device.last_fix_at,
        lat=device.lat,
        lng=device.lng,
        speed_kmh=device.speed_kmh,
        heading=device.heading,
        acc_on=device.acc_on,
        voltage=device.voltage,
        is_low_voltage=is_low_voltage(device.voltage, device.tracker.nominal_voltage),
        address=address,
    )


def build_device_response(
    device: Device, fix: LatestFix, latest_commands: Sequence[Command], today: date
) -> DeviceResponse:
    expires_at = device.tracker.expires_at
    return DeviceResponse(
        **dict(fix),
        imei=device.imei,
        owner_id=device.owner_id,
        nickname=device.nickname,
        avatar_url=build_avatar_url(device.avatar_name),
        sensitivity=device.sensitivity,
        acc_disarm=device.acc_disarm,
        alert_prefs=AlertPrefs.model_validate(
            {member.value: member not in device.muted_alarm_types for member in AlarmType}
        ),
        settings_sync=get_settings_sync(latest_commands),
        latest_commands=[CommandResponse(**command.model_dump()) for command in latest_commands],
        expires_at=expires_at,
        remaining_days=get_remaining_days(expires_at, today),
        is_expired=is_expired(expires_at, today),
    )


def get_settings_sync(latest_commands: Sequence[Command]) -> SettingsSync:
    """Pending while any command is, and otherwise the outcome of the newest one."""
    if any(command.state is CommandState.SENT for command in latest_commands):
        return SettingsSync.PENDING
    newest = max(latest_commands, key=lambda command: command.sequence_number, default=None)
    if newest is not None and newest.state is CommandState.FAILED:
        return SettingsSync.FAILED
    return SettingsSync.SYNCED
