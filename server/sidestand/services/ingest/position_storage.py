"""The statements of position ingest, whatever the size of the batch.

Each column is sent as one array. The arrays are in subqueries, which hides their length from the
planner: it then reuses one plan, with index look-ups, instead of scanning all devices.
"""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import fields
from operator import attrgetter

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.database import encode_array, execute_sql
from sidestand.schemas.platform import PositionRecord
from sidestand.services.ingest.device_state import DeviceState

DeviceFix = tuple[DeviceState, PositionRecord]

# The SQL types of the PositionRecord and DeviceState fields that are written.
FIX_COLUMNS = {
    "ts": "timestamptz",
    "lat": "float8",
    "lng": "float8",
    "speed_kmh": "float8",
    "heading": "float8",
    "acc_on": "boolean",
}
STATE_COLUMNS = {
    "voltage": "float8",
    "status_since": "timestamptz",
    "status_lat": "float8",
    "status_lng": "float8",
    "is_outage_reported": "boolean",
    "outage_ended_at": "timestamptz",
}


def format_select(columns: Mapping[str, str]) -> str:
    """Return a SELECT of the rows that the array parameters named in `columns` form."""
    expressions = (
        f"unnest((SELECT CAST(:{name} AS {sql_type}[]))) AS {name}"
        for name, sql_type in columns.items()
    )
    return f"SELECT {', '.join(expressions)}"


LOCK_DEVICE_STATES = text(f"""
    SELECT {", ".join(field.name for field in fields(DeviceState))}
    FROM devices JOIN trackers USING (imei)
    WHERE imei = ANY(CAST((SELECT CAST(:imeis AS text[])) AS text[]))
    ORDER BY imei
    FOR NO KEY UPDATE OF devices
""")

STORE_NEWEST_FIXES = text(f"""
    WITH fixes AS (
        {format_select({"id": "integer", "is_last": "boolean"} | FIX_COLUMNS | STATE_COLUMNS)}
    ), updated_devices AS (
        UPDATE devices
        SET last_fix_at = fix.ts, lat = fix.lat, lng = fix.lng, speed_kmh = fix.speed_kmh,
            heading = fix.heading, acc_on = fix.acc_on,
            {", ".join(f"{name} = fix.{name}" for name in STATE_COLUMNS)}
        FROM fixes AS fix
        WHERE devices.id = fix.id AND fix.is_last
    )
    INSERT INTO positions (device_id, {", ".join(FIX_COLUMNS)})
    SELECT id, {", ".join(FIX_COLUMNS)} FROM fixes
    ON CONFLICT DO NOTHING
""")

STORE_LATE_FIXES = text(f"""
    INSERT INTO positions (device_id, {", ".join(FIX_COLUMNS)})
    {format_select({"id": "integer"} | FIX_COLUMNS)}
    ON CONFLICT DO NOTHING
    RETURNING device_id, ts
""")


async def lock_device_states(
    session: AsyncSession, imeis: Collection[str]
) -> dict[str, DeviceState]:
    """Load and lock the bound devices among `imeis`, by IMEI."""
    rows = await execute_sql(session, LOCK_DEVICE_STATES, {"imeis": encode_array(list(imeis))})
    states = (DeviceState(*row) for row in rows.all())
    return {state.imei: state for state in states}


async def store_newest_fixes(session: AsyncSession, fixes: Sequence[DeviceFix]) -> None:
    """Write `fixes` and the states that they were applied to. None of them is a duplicate."""
    if not fixes:
        return
    states, records = zip(*fixes, strict=True)
    parameters = (
        encode_columns(records, FIX_COLUMNS)
        | encode_columns(states, ["id", *STATE_COLUMNS])
        | {"is_last": encode_array([state.last_fix_at == fix.ts for state, fix in fixes])}
    )
    await execute_sql(session, STORE_NEWEST_FIXES, parameters)


async def store_late_fixes(session: AsyncSession, fixes: Mapping[int, DeviceFix]) -> list[int]:
    """Write `fixes`, which leave their states unchanged, and return the keys of the duplicates."""
    if not fixes:
        return []
    states, records = zip(*fixes.values(), strict=True)
    parameters = encode_columns(records, FIX_COLUMNS) | encode_columns(states, ["id"])
    inserted = {tuple(row) for row in await execute_sql(session, STORE_LATE_FIXES, parameters)}
    duplicate_keys = []
    for key, (state, fix) in fixes.items():
        if (state.id, fix.ts) in inserted:
            inserted.remove((state.id, fix.ts))
        else:
            duplicate_keys.append(key)
    return duplicate_keys


def encode_columns(rows: Sequence[object], names: Collection[str]) -> dict[str, str]:
    return {name: encode_array(list(map(attrgetter(name), rows))) for name in names}
