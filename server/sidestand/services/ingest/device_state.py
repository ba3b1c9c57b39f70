"""A device's latest state, and how a fix changes it."""

import math
from dataclasses import dataclass
from datetime import date, datetime

from sidestand.schemas.device import DeviceStatus
from sidestand.schemas.platform import PositionRecord
from sidestand.services.status import OFFLINE_TIMEOUT, get_device_status

# GPS drift stays within this radius. A parked bike beyond it is being pushed or carried.
PARKED_RADIUS_METERS = 200
EARTH_RADIUS_METERS = 6_371_000


@dataclass(slots=True)
class DeviceState:
    """The Device and Tracker columns that the rules read, without the ORM's overhead."""

    id: int
    imei: str
    history_starts_at: datetime | None
    expires_at: date
    nominal_voltage: int
    last_fix_at: datetime | None
    speed_kmh: float | None
    voltage: float | None
    status_since: datetime | None
    status_lat: float | None
    status_lng: float | None
    is_outage_reported: bool
    outage_ended_at: datetime | None


def is_newest_fix(state: DeviceState, fix: PositionRecord) -> bool:
    return state.last_fix_at is None or fix.ts > state.last_fix_at


def apply_fix(state: DeviceState, fix: PositionRecord, now: datetime) -> None:
    """Move `state` forward to `fix`, which must be the newest."""
    if starts_new_status(state, fix):
        state.status_since, state.status_lat, state.status_lng = fix.ts, fix.lat, fix.lng
    # Buffered fixes from during an outage do not end it.
    if state.is_outage_reported and now - fix.ts < OFFLINE_TIMEOUT:
        state.is_outage_reported = False
        state.outage_ended_at = now
    state.last_fix_at = fix.ts
    state.speed_kmh = fix.speed_kmh
    if fix.voltage is not None:
        state.voltage = fix.voltage


def starts_new_status(state: DeviceState, fix: PositionRecord) -> bool:
    previous_status = get_device_status(state.last_fix_at, state.speed_kmh, fix.ts)
    status = get_device_status(fix.ts, fix.speed_kmh, fix.ts)
    if status is not previous_status or state.status_lat is None or state.status_lng is None:
        return True
    return status is DeviceStatus.PARKED and (
        get_distance_meters(state.status_lat, state.status_lng, fix.lat, fix.lng)
        > PARKED_RADIUS_METERS
    )


def get_distance_meters(lat_a: float, lng_a: float, lat_b: float, lng_b: float) -> float:
    """Return the equirectangular distance, which is accurate over a few kilometres."""
    north_degrees = lat_b - lat_a
    east_degrees = math.remainder(lng_b - lng_a, 360) * math.cos(math.radians(lat_a))
    return EARTH_RADIUS_METERS * math.radians(math.hypot(north_degrees, east_degrees))
