"""Alarm ingest. An alarm is never dropped for its time or its coordinates."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, timedelta
from hashlib import sha256

from pydantic import AwareDatetime, TypeAdapter, ValidationError
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.models.device import Device
from sidestand.schemas.platform import AlarmRecord, IngestResult, Latitude, Longitude, RejectCode
from sidestand.services.alarms.raising import raise_alarms
from sidestand.services.alarms.rules import AlarmCandidate, Verdict, format_report_key
from sidestand.services.devices import lock_devices
from sidestand.services.ingest.records import (
    MAX_CLOCK_SKEW,
    build_result,
    check_binding,
    has_fix,
    parse_batch,
)

MAX_ALARM_AGE = timedelta(days=365)

# A tracker with a stopped or missing clock reports the same time for separate alarms, so such a
# time identifies a retry only for a while.
IMPLAUSIBLE_TIME_RETRY_WINDOW = timedelta(days=1)
UNREADABLE_TIME_RETRY_WINDOW = timedelta(minutes=5)

TIME_ADAPTER: TypeAdapter[datetime] = TypeAdapter(AwareDatetime)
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
        if code := check_binding(candidate.ts, device.history_starts_at, expires_at, today):
            rejections[index] = code
        else:
            candidates[index] = candidate

    verdicts = await raise_alarms(session, list(candidates.values()), now)
    for index, verdict in zip(candidates, verdicts, strict=True):
        if verdict is Verdict.ACC_DISARMED:
            rejections[index] = RejectCode.ACC_DISARMED
    return build_result(len(batch), verdicts.count(Verdict.RAISED), rejections)


def build_candidate(device: Device, record: AlarmRecord, now: datetime) -> AlarmCandidate:
    candidate = AlarmCandidate(device, record.type, now, parse_coordinates(record))
    reported_at = parse_time(record)
    if reported_at is None:
        candidate.report_key = sha256(ascii(record.ts).encode()).hexdigest()
        candidate.retry_window = UNREADABLE_TIME_RETRY_WINDOW
        return candidate
    candidate.report_key = format_report_key(reported_at)
    if -MAX_CLOCK_SKEW <= now - reported_at <= MAX_ALARM_AGE:
        candidate.ts = reported_at
    else:
        candidate.retry_window = IMPLAUSIBLE_TIME_RETRY_WINDOW
    return candidate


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
