"""Service runs through the whole of `expires_at`. `today` is the date in SERVICE_TIME_ZONE."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from sidestand.errors import ApiError, ErrorCode
from sidestand.models.device import Device


def get_service_date(now: datetime, service_time_zone: ZoneInfo) -> date:
    return now.astimezone(service_time_zone).date()


def get_remaining_days(expires_at: date, today: date) -> int:
    return (expires_at - today).days


def is_expired(expires_at: date, today: date) -> bool:
    return expires_at < today


def check_not_expired(device: Device, today: date) -> None:
    if is_expired(device.tracker.expires_at, today):
        raise ApiError(
            ErrorCode.SERVICE_EXPIRED,
            f"The service of device {device.imei} expired after {device.tracker.expires_at}",
        )
