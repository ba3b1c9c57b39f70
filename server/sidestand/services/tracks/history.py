"""Reads a device's positions in bulk and returns their track."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from typing import Any, cast

import numpy as np
import psycopg
from sqlalchemy.exc import OperationalError
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.errors import ApiError, ErrorCode
from sidestand.schemas.track import Track
from sidestand.services.tracks.builder import build_track
from sidestand.services.tracks.fixes import Floats

MAX_RANGE = timedelta(days=7)

# A build blocks for tens of milliseconds and allocates tens of megabytes, so one runs at a time.
BUILD_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="track")

# One value of packed big-endian rows, so that Python creates no object per position.
# `point_send` packs two float8 values per call.
READ_PACKED_POSITIONS = """
    SELECT string_agg(
        point_send(point(date_part('epoch', ts), lat))
            || point_send(point(lng, COALESCE(speed_kmh, 'NaN'))),
        ''
    )
    FROM positions
    WHERE device_id = %s AND ts BETWEEN %s AND %s
"""


async def get_track(session: AsyncSession, device_id: int, start: datetime, end: datetime) -> Track:
    """Return the track from `start` to `end`, both inclusive. Closes `session` after reading."""
    check_range(start, end)
    rows = await read_positions(session, device_id, start, end)
    await session.close()
    return await asyncio.get_running_loop().run_in_executor(BUILD_EXECUTOR, build_track, rows)


def check_range(start: datetime, end: datetime) -> None:
    if end < start:
        raise ApiError(ErrorCode.RANGE_REVERSED, "`to` must not be earlier than `from`")
    if end - start > MAX_RANGE:
        raise ApiError(
            ErrorCode.RANGE_TOO_LONG, f"`to` must be at most {MAX_RANGE.days} days after `from`"
        )


async def read_positions(
    session: AsyncSession, device_id: int, start: datetime, end: datetime
) -> Floats:
    """Use the driver's binary format, which SQLAlchemy lacks: it halves the time of the read."""
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = cast(psycopg.AsyncConnection[Any], pooled_connection.driver_connection)
    try:
        cursor = await connection.execute(
            READ_PACKED_POSITIONS, (device_id, start, end), binary=True
        )
    except psycopg.OperationalError as error:
        await session.invalidate()
        raise OperationalError(READ_PACKED_POSITIONS, None, error) from error
    [(packed_rows,)] = await cursor.fetchall()
    return np.frombuffer(packed_rows or b"", dtype=">f8").astype(np.float64).reshape(-1, 4)
