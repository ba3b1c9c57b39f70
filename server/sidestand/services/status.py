"""What a device's latest readings mean."""

from datetime import datetime, timedelta

from sidestand.schemas.device import DeviceStatus

OFFLINE_TIMEOUT = timedelta(minutes=10)
MOVING_THRESHOLD_KMH = 5
LOW_VOLTAGE_THRESHOLD_VOLTS = 11.5
MONITORED_NOMINAL_VOLTS = 12


def get_device_status(
    last_fix_at: datetime | None, speed_kmh: float | None, now: datetime
) -> DeviceStatus:
    if last_fix_at is None or now - last_fix_at > OFFLINE_TIMEOUT:
        return DeviceStatus.OFFLINE
    if speed_kmh is not None and speed_kmh > MOVING_THRESHOLD_KMH:
        return DeviceStatus.MOVING
    return DeviceStatus.PARKED


def is_low_voltage(voltage: float | None, nominal_voltage: int) -> bool:
    return (
        voltage is not None
        and voltage < LOW_VOLTAGE_THRESHOLD_VOLTS
        and nominal_voltage == MONITORED_NOMINAL_VOLTS
    )
