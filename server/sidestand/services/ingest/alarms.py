"""Alarm ingest. An alarm is never dropped for its time or its coordinates."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, timedelta
from hashlib import sha256

from pydantic import AwareDatetime, NaiveDatetime, TypeAdapter, ValidationError
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.models.device import Device
from sidestand.schemas.platform import AlarmRecord, IngestResult, Latitude, Longitude, RejectCode
from sidestand.services.alarms.raising import raise_alarms
from sidestand.services.alarms.rules import AlarmCandidate, AlarmOutcome, format_report_key
from sidestand.services.devices import lock_devices
from sidestand.services.ingest.records import (
    MAX_CLOCK_SKEW,
    build_result,
    find_binding_rejection,
    has_fix,
    list_outcomes,
    parse_batch,
)

MAX_ALARM_AGE = timedelta(days=365)

# A tracker with a stopped or missing clock reports the same time for separate alarms, so such a
# time identifies a retry only for a while.
RUNNING_CLOCK_RETRY_WINDOW = timedelta(days=1)
STOPPED_CLOCK_RETRY_WINDOW = timedelta(minutes=5)
# A time this close to now comes from a running clock whose zone is wrong or missing.
MAX_ZONE_OFFSET = timedelta(days=1)

TIME_ADAPTER: TypeAdapter[datetime] = TypeAdapter(AwareDatetime)
LOCAL_TIME_ADAPTER: TypeAdapter[datetime] = TypeAdapter(NaiveDatetime)
COORDINATES_ADAPTER = TypeAdapter(tuple[Latitude, Longitude])


async def record_alarms(
    session: AsyncSession, batch: Sequence[object], now: datetime, today: date
) -> IngestResult:
    records, rejections = parse_batch(batch, AlarmRecord.model_validate)
    imeis = {record.imei for record in records.values()}
    devices = await lock_devices(session, col(Device.imei).in_(imeis))
    device_by_imei = {device.imei: device for device in devices}

    candidates: dict[int, AlarmCandidate] = {}
    for index, record in records.items():
        device = device_by_imei.get(record.imei)
        if device is None:
            rejections[index] = RejectCode.DEVICE_NOT_BOUND
            continue
        candidate = build_candidate(device, record, now)
        expires_at = device.tracker.expires_at
        if code := find_binding_rejection(
            candidate.ts, device.history_starts_at, expires_at, today
        ):
            rejections[index] = code
        else:
            candidates[index] = candidate

    outcomes = await raise_alarms(session, list(candidates.values()), now)
    duplicate_indices = []
    for index, outcome in zip(candidates, outcomes, strict=True):
        if outcome is AlarmOutcome.ACC_DISARMED:
            rejections[index] = RejectCode.ACC_DISARMED
        elif outcome is AlarmOutcome.DUPLICATE:
            duplicate_indices.append(index)
    return build_result(list_outcomes(len(batch), rejections, duplicate_indices))


def build_candidate(device: Device, record: AlarmRecord, now: datetime) -> AlarmCandidate:
    candidate = AlarmCandidate(device, record.type, now, parse_coordinates(record))
    reported_at = parse_time(record)
    if reported_at is not None and -MAX_ZONE_OFFSET <= now - reported_at <= MAX_ALARM_AGE:
        # The same key whether a retry arrives before or after the reported time has come.
        candidate.report_key = format_report_key(reported_at)
        if reported_at - now <= MAX_CLOCK_SKEW:
            candidate.ts = reported_at
        return candidate
    # A retry also repeats the coordinates.
    report = (reported_at or record.ts, candidate.coordinates)
    candidate.report_key = sha256(ascii(report).encode()).hexdigest()
    is_future = reported_at is not None and reported_at > now
    candidate.retry_window = (
        RUNNING_CLOCK_RETRY_WINDOW
        if is_future or has_current_local_time(record, now)
        else STOPPED_CLOCK_RETRY_WINDOW
    )
    return candidate


def has_current_local_time(record: AlarmRecord, now: datetime) -> bool:
    try:
        local_time = LOCAL_TIME_ADAPTER.validate_python(record.ts)
    except ValidationError:
        return False
    return abs(local_time.replace(tzinfo=UTC) - now) <= MAX_ZONE_OFFSET


def parse_time(record: AlarmRecord) -> datetime | None:
    try:
        return TIME_ADAPTER.validate_python(record.ts).astimezone(UTC)
    except (ValidationError, OverflowError):
        return None


def parse_coordinates(record: AlarmRecord) -> tuple[float, float] | None:
    try:
        lat, lng = COORDINATES_ADAPTER.validate_python((record.lat, record.lng))
    except ValidationError:
        return None
    return (lat, lng) if has_fix(lat, lng) else None
