"""The two statements of position ingest, whatever the size of the batch."""

from collections.abc import Collection, Sequence
from dataclasses import fields

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.database import encode_rows, execute_sql
from sidestand.schemas.platform import PositionRecord
from sidestand.services.ingest.device_state import DeviceState

LOCK_DEVICE_STATES = text(f"""
    SELECT {", ".join(field.name for field in fields(DeviceState))}
    FROM devices JOIN trackers USING (imei)
    WHERE imei = ANY(CAST(:imeis AS varchar[]))
    ORDER BY imei
    FOR NO KEY UPDATE OF devices
""")

STORE_POSITIONS = text("""
    WITH updated_devices AS (
        UPDATE devices
        SET last_fix_at = state.last_fix_at, lat = state.lat, lng = state.lng,
            speed_kmh = state.speed_kmh, heading = state.heading, acc_on = state.acc_on,
            voltage = state.voltage, status_since = state.status_since,
            status_lat = state.status_lat, status_lng = state.status_lng,
            is_outage_reported = state.is_outage_reported, outage_ended_at = state.outage_ended_at
        FROM json_to_recordset(CAST(:states AS json)) AS state(
            id integer, last_fix_at timestamptz, lat float8, lng float8, speed_kmh float8,
            heading float8, acc_on boolean, voltage float8, status_since timestamptz,
            status_lat float8, status_lng float8, is_outage_reported boolean,
            outage_ended_at timestamptz
        )
        WHERE devices.id = state.id
    )
    INSERT INTO positions (device_id, ts, lat, lng, speed_kmh, heading, acc_on)
    SELECT *
    FROM json_to_recordset(CAST(:positions AS json)) AS fix(
        device_id integer, ts timestamptz, lat float8, lng float8, speed_kmh float8,
        heading float8, acc_on boolean
    )
    ON CONFLICT DO NOTHING
""")


async def lock_device_states(
    session: AsyncSession, imeis: Collection[str]
) -> dict[str, DeviceState]:
    """Load and lock the bound devices among `imeis`, by IMEI."""
    rows = await execute_sql(session, LOCK_DEVICE_STATES, {"imeis": list(imeis)})
    states = (DeviceState(*row) for row in rows.all())
    return {state.imei: state for state in states}


async def store_positions(
    session: AsyncSession,
    fixes: Sequence[tuple[DeviceState, PositionRecord]],
    changed_states: Collection[DeviceState],
) -> int:
    """Write the fixes and the states, and return how many of the fixes were new."""
    positions = [
        {
            "device_id": state.id,
            "ts": fix.ts,
            "lat": fix.lat,
            "lng": fix.lng,
            "speed_kmh": fix.speed_kmh,
            "heading": fix.heading,
            "acc_on": fix.acc_on,
        }
        for state, fix in fixes
    ]
    parameters = {"positions": encode_rows(positions), "states": encode_rows(list(changed_states))}
    return (await execute_sql(session, STORE_POSITIONS, parameters)).rowcount
