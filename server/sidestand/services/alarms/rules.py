"""Which reported or detected events become alarms."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from enum import Enum, auto

from sidestand.models.alarm import AlarmType
from sidestand.models.device import Device
from sidestand.services.status import OFFLINE_TIMEOUT

LOW_VOLTAGE_INTERVAL = timedelta(hours=1)
# An older position says nothing about the ignition, and unknown ignition means alert.
MAX_IGNITION_AGE = timedelta(minutes=10)


class AlarmOutcome(Enum):
    RAISED = auto()
    # A retry, or another report of an outage or a low battery that already has its alarm.
    DUPLICATE = auto()
    ACC_DISARMED = auto()


@dataclass
class AlarmCandidate:
    """An event of a locked device. Without coordinates it gets the last known position."""

    device: Device
    type: AlarmType
    ts: datetime
    coordinates: tuple[float, float] | None = None
    # Identifies a retry, together with the device and the type. Defaults to `ts`.
    report_key: str = ""
    # How long after its receipt an alarm with the same key counts as this one. None: always.
    retry_window: timedelta | None = None

    def __post_init__(self) -> None:
        self.report_key = self.report_key or format_report_key(self.ts)


@dataclass(frozen=True)
class StoredHistory:
    """What the database held about a candidate before its batch."""

    is_retry: bool
    has_nearby_low_voltage_alarm: bool
    was_ignition_on: bool


@dataclass
class BatchHistory:
    """The alarms that the current batch has raised so far."""

    report_keys: set[tuple[int, AlarmType, str]] = field(default_factory=set)
    low_voltage_times: defaultdict[int, list[datetime]] = field(
        default_factory=lambda: defaultdict(list)
    )


def format_report_key(ts: datetime) -> str:
    return ts.astimezone(UTC).isoformat()


def evaluate_candidate(
    candidate: AlarmCandidate, stored: StoredHistory, batch: BatchHistory
) -> AlarmOutcome:
    device = candidate.device
    if stored.is_retry or (device.id, candidate.type, candidate.report_key) in batch.report_keys:
        return AlarmOutcome.DUPLICATE
    match candidate.type:
        case AlarmType.VIBRATION if device.acc_disarm and stored.was_ignition_on:
            return AlarmOutcome.ACC_DISARMED
        case AlarmType.OFFLINE if is_outage_reported(device, candidate.ts):
            return AlarmOutcome.DUPLICATE
        case AlarmType.LOW_VOLTAGE if is_low_voltage_reported(candidate, stored, batch):
            return AlarmOutcome.DUPLICATE
    return AlarmOutcome.RAISED


def mark_raised(candidate: AlarmCandidate, batch: BatchHistory, now: datetime) -> None:
    """Record what later candidates are evaluated against."""
    device = candidate.device
    batch.report_keys.add((device.id, candidate.type, candidate.report_key))
    if candidate.type is AlarmType.LOW_VOLTAGE:
        batch.low_voltage_times[device.id].append(candidate.ts)
    if candidate.type is AlarmType.OFFLINE:
        last_fix_at = device.last_fix_at
        if (
            last_fix_at is None
            # A fix can be dated a few minutes ahead.
            or candidate.ts >= min(last_fix_at, now)
            or now - last_fix_at > OFFLINE_TIMEOUT
        ):
            device.is_outage_reported = True
        else:
            # A late report of a past outage must not suppress the alarm for the next one.
            device.outage_ended_at = last_fix_at


def is_outage_reported(device: Device, ts: datetime) -> bool:
    is_past_outage = device.outage_ended_at is not None and ts < device.outage_ended_at
    return device.is_outage_reported or is_past_outage


def is_low_voltage_reported(
    candidate: AlarmCandidate, stored: StoredHistory, batch: BatchHistory
) -> bool:
    return stored.has_nearby_low_voltage_alarm or any(
        abs(candidate.ts - ts) < LOW_VOLTAGE_INTERVAL
        for ts in batch.low_voltage_times[candidate.device.id]
    )
