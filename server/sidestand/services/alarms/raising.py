"""The one path by which an alarm is stored and pushed, whatever its source."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.database import encode_rows, execute_sql
from sidestand.models.alarm import Alarm
from sidestand.models.device import Device
from sidestand.schemas.push import AlarmPayload
from sidestand.services.alarms.rules import (
    LOW_VOLTAGE_INTERVAL,
    MAX_IGNITION_AGE,
    AlarmCandidate,
    AlarmOutcome,
    BatchHistory,
    StoredHistory,
    evaluate_candidate,
    mark_raised,
)
from sidestand.services.push import queue_messages
from sidestand.services.row_addresses import find_row_addresses
from sidestand.services.signals import Signal, send_signal

SELECT_STORED_HISTORY = text("""
    SELECT
        EXISTS (
            SELECT FROM alarms
            WHERE device_id = candidate.device_id AND report_key = candidate.report_key
                AND type = candidate.type
                AND received_at > coalesce(candidate.retry_window_start, '-infinity')
        ),
        EXISTS (
            SELECT FROM alarms
            WHERE device_id = candidate.device_id AND type = 'lowVoltage'
                AND ts > candidate.ts - :low_voltage_interval
                AND ts < candidate.ts + :low_voltage_interval
        ),
        (
            SELECT acc_on FROM positions
            WHERE device_id = candidate.device_id
                AND ts BETWEEN candidate.ts - :max_ignition_age AND candidate.ts
            ORDER BY ts DESC LIMIT 1
        ) IS TRUE
    FROM json_to_recordset(CAST(:candidates AS json)) AS candidate(
        index integer, device_id integer, type varchar, ts timestamptz, report_key varchar,
        retry_window_start timestamptz
    )
    ORDER BY candidate.index
""")


async def raise_alarms(
    session: AsyncSession, candidates: Sequence[AlarmCandidate], now: datetime
) -> list[AlarmOutcome]:
    """Store and push the candidates that pass the rules, and return each one's outcome.

    The devices' locks make every "only once" rule hold across requests and workers.
    """
    if not candidates:
        return []
    histories = await load_stored_histories(session, candidates, now)
    batch = BatchHistory()
    outcomes: dict[int, AlarmOutcome] = {}
    raised = []
    for index, candidate in sorted(enumerate(candidates), key=lambda pair: pair[1].ts):
        outcomes[index] = evaluate_candidate(candidate, histories[index], batch)
        if outcomes[index] is AlarmOutcome.RAISED:
            mark_raised(candidate, batch, now)
            raised.append((candidate.device, build_alarm(candidate, now)))
    await store_alarms(session, raised, now)
    return [outcomes[index] for index in range(len(candidates))]


async def load_stored_histories(
    session: AsyncSession, candidates: Sequence[AlarmCandidate], now: datetime
) -> list[StoredHistory]:
    rows = [
        {
            "index": index,
            "device_id": candidate.device.id,
            "type": candidate.type,
            "ts": candidate.ts,
            "report_key": candidate.report_key,
            "retry_window_start": now - candidate.retry_window if candidate.retry_window else None,
        }
        for index, candidate in enumerate(candidates)
    ]
    parameters = {
        "candidates": encode_rows(rows),
        "low_voltage_interval": LOW_VOLTAGE_INTERVAL,
        "max_ignition_age": MAX_IGNITION_AGE,
    }
    result = await execute_sql(session, SELECT_STORED_HISTORY, parameters)
    return [StoredHistory(*row) for row in result]


def build_alarm(candidate: AlarmCandidate, now: datetime) -> Alarm:
    device = candidate.device
    lat, lng = candidate.coordinates or (device.lat, device.lng)
    return Alarm(
        device_id=device.id,
        owner_id=device.owner_id,
        type=candidate.type,
        ts=candidate.ts,
        received_at=now,
        report_key=candidate.report_key,
        lat=lat,
        lng=lng,
        is_last_known_position=candidate.coordinates is None and lat is not None,
    )


async def store_alarms(
    session: AsyncSession, alarms: Sequence[tuple[Device, Alarm]], now: datetime
) -> None:
    addresses = await find_row_addresses(session, [alarm for _, alarm in alarms])
    for (_, alarm), address in zip(alarms, addresses, strict=True):
        alarm.address = address
        session.add(alarm)
    payloads = [
        (device, build_payload(device, alarm))
        for device, alarm in alarms
        if alarm.type not in device.muted_alarm_types
    ]
    await queue_messages(session, payloads, now)
    await send_signal(session, Signal.ALARMS_CHANGED, (device.owner_id for device, _ in alarms))


def build_payload(device: Device, alarm: Alarm) -> AlarmPayload:
    return AlarmPayload(
        **alarm.model_dump(), alarm_id=alarm.id, imei=device.imei, nickname=device.nickname
    )
