"""Signals to a user's open sockets on any worker, sent with PostgreSQL's NOTIFY."""

from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.database import execute_sql

SIGNAL_CHANNEL = "sidestand_signals"

NOTIFY_ALL = text(
    "SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) AS payload"
)


class Signal(StrEnum):
    PUSH_AVAILABLE = "pushAvailable"
    DEVICES_CHANGED = "devicesChanged"
    ALARMS_CHANGED = "alarmsChanged"
    # Not forwarded to the client: the socket checks its session and closes if it is gone.
    SESSIONS_REVOKED = "sessionsRevoked"


async def send_signal(session: AsyncSession, signal: Signal, user_ids: Iterable[UUID]) -> None:
    """Signal the users' sockets if and when the transaction commits."""
    payloads = [f"{user_id} {signal}" for user_id in set(user_ids)]
    if payloads:
        await execute_sql(session, NOTIFY_ALL, {"channel": SIGNAL_CHANNEL, "payloads": payloads})


def parse_signal(payload: str) -> tuple[UUID, Signal]:
    user_id, signal = payload.split()
    return UUID(user_id), Signal(signal)
