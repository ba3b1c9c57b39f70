from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from sidestand.models.device import Sensitivity
from sidestand.schemas.base import ApiModel, Imei, SingleLine
from sidestand.schemas.command import Command

Nickname = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=20), SingleLine
]


class DeviceStatus(StrEnum):
    MOVING = auto()
    PARKED = auto()
    OFFLINE = auto()


class SettingsSync(StrEnum):
    SYNCED = auto()
    PENDING = auto()
    FAILED = auto()


class AlertPrefs(ApiModel):
    vibration: bool
    wire_cut: bool
    offline: bool
    low_voltage: bool


class AlertPrefsUpdate(ApiModel):
    """An omitted type keeps its value."""

    vibration: bool | None = None
    wire_cut: bool | None = None
    offline: bool | None = None
    low_voltage: bool | None = None


class BindDeviceRequest(ApiModel):
    imei: Imei
    nickname: Nickname


class UpdateDeviceRequest(ApiModel):
    nickname: Nickname | None = None
    alert_prefs: AlertPrefsUpdate | None = None


class LatestFix(ApiModel):
    """The defaults describe a device without a fix."""

    status: DeviceStatus = DeviceStatus.OFFLINE
    status_since: datetime | None = None
    last_fix_at: datetime | None = None
    lat: float | None = None
    lng: float | None = None
    speed_kmh: float | None = None
    heading: float | None = None
    acc_on: bool | None = None
    voltage: float | None = None
    is_low_voltage: bool = False
    address: str | None = None


class DevicePosition(LatestFix):
    server_time: datetime


class Device(LatestFix):
    imei: str
    owner_id: UUID
    nickname: str
    avatar_url: str | None
    sensitivity: Sensitivity
    acc_disarm: bool
    alert_prefs: AlertPrefs
    settings_sync: SettingsSync
    latest_commands: list[Command] = Field(description="The newest command of each kind.")
    expires_at: date
    remaining_days: int = Field(description="0 on the last day of service, then negative.")
    is_expired: bool
