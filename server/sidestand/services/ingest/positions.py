"""Position ingest: lock the batch's devices, apply the rules in Python, write in bulk."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, timedelta
from typing import Any

from pydantic import TypeAdapter, ValidationError
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.models.alarm import AlarmType
from sidestand.models.device import Device
from sidestand.schemas.platform import PositionRecord, RejectCode
from sidestand.services.alarms.raising import raise_alarms
from sidestand.services.alarms.rules import AlarmCandidate
from sidestand.services.devices import lock_devices
from sidestand.services.ingest.device_state import apply_fix, is_newest_fix
from sidestand.services.ingest.position_storage import (
    DeviceFix,
    lock_device_states,
    store_late_fixes,
    store_newest_fixes,
)
from sidestand.services.ingest.records import (
    MAX_CLOCK_SKEW,
    Outcome,
    find_binding_rejection,
    has_fix,
    list_outcomes,
    parse_batch,
)
from sidestand.services.status import is_low_voltage

GPS_EPOCH = datetime(1980, 1, 6, tzinfo=UTC)
# The GPS week number has 10 bits. Old firmware reports dates this much too early.
GPS_WEEK_ROLLOVER = timedelta(weeks=1024)
ROLLOVER_TOLERANCE = timedelta(days=1)
OPTIONAL_FIELD_NAMES = {"speedKmh", "speed_kmh", "heading", "accOn", "acc_on", "voltage"}

POSITION_VALIDATOR = TypeAdapter(PositionRecord).validator


async def record_positions(
    session: AsyncSession, batch: Sequence[object], now: datetime, today: date
) -> list[Outcome]:
    records, rejections = parse_batch(batch, lambda value: parse_position(value, now))
    states = await lock_device_states(session, {record.imei for record in records.values()})

    newest_fixes: list[DeviceFix] = []
    late_fixes: dict[int, DeviceFix] = {}
    low_voltage_fixes: list[PositionRecord] = []
    for index, fix in sorted(records.items(), key=lambda item: item[1].ts):
        state = states.get(fix.imei)
        if state is None:
            rejections[index] = RejectCode.DEVICE_NOT_BOUND
        elif code := find_binding_rejection(
            fix.ts, state.history_starts_at, state.expires_at, today
        ):
            rejections[index] = code
        elif is_newest_fix(state, fix):
            apply_fix(state, fix, now)
            newest_fixes.append((state, fix))
            if is_low_voltage(fix.voltage, state.nominal_voltage):
                low_voltage_fixes.append(fix)
        else:
            late_fixes[index] = (state, fix)

    await store_newest_fixes(session, newest_fixes)
    duplicate_indices = await store_late_fixes(session, late_fixes)
    if low_voltage_fixes:
        await raise_low_voltage_alarms(session, low_voltage_fixes, now)
    return list_outcomes(len(batch), rejections, duplicate_indices)


def validate_position(value: Any) -> PositionRecord:
    """Treat an unusable optional reading as missing, so that it never costs the location."""
    try:
        record: PositionRecord = POSITION_VALIDATOR.validate_python(value)
    except ValidationError as error:
        field_names = {details["loc"][0] if details["loc"] else "" for details in error.errors()}
        if not field_names <= OPTIONAL_FIELD_NAMES:
            raise
        record = POSITION_VALIDATOR.validate_python(value | dict.fromkeys(field_names))
    return record


def parse_position(value: object, now: datetime) -> PositionRecord | RejectCode:
    record = validate_position(value)
    if not has_fix(record.lat, record.lng):
        return RejectCode.NO_FIX
    age = now - record.ts
    if abs(age - GPS_WEEK_ROLLOVER) <= ROLLOVER_TOLERANCE:
        age -= GPS_WEEK_ROLLOVER
    if age < -MAX_CLOCK_SKEW:
        return RejectCode.FUTURE_TIME
    if age > now - GPS_EPOCH:
        return RejectCode.INVALID_TIME
    # In UTC: ISO 8601 allows offsets that PostgreSQL refuses.
    record.ts = now - age
    return record


async def raise_low_voltage_alarms(
    session: AsyncSession, fixes: Sequence[PositionRecord], now: datetime
) -> None:
    devices = await lock_devices(session, col(Device.imei).in_({fix.imei for fix in fixes}))
    device_by_imei = {device.imei: device for device in devices}
    candidates = [
        AlarmCandidate(device_by_imei[fix.imei], AlarmType.LOW_VOLTAGE, fix.ts, (fix.lat, fix.lng))
        for fix in fixes
    ]
    await raise_alarms(session, candidates, now)
