"""Connections to PostgreSQL.

A route commits before it returns, so that a success status means "stored". Services leave the
commit to their caller unless their docstring says otherwise.
"""

from collections.abc import Mapping, Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import CursorResult, TextClause, exc
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

SessionFactory = async_sessionmaker[AsyncSession]

# A lost or read-only connection, an aborted transaction or an exhausted pool: a retry can succeed.
DATABASE_UNAVAILABLE_ERRORS = (
    exc.OperationalError,
    exc.InterfaceError,
    exc.InternalError,
    exc.TimeoutError,
)

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 10

# The TCP options detect a database host that disappears without closing its connections.
CONNECTION_OPTIONS: dict[str, Any] = {
    "connect_timeout": 5,
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 25_000,
    # The timeout frees the locks of a worker that freezes or loses its network in a transaction.
    "options": "-c timezone=UTC -c idle_in_transaction_session_timeout=15s",
}


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        database_url,
        connect_args=CONNECTION_OPTIONS,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Parameters include coordinates and password hashes, which must not reach the log.
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


async def execute_sql(
    session: AsyncSession, statement: TextClause, parameters: Mapping[str, object]
) -> CursorResult[*tuple[Any, ...]]:
    """Run SQL text in the session's transaction, without the ORM's overhead."""
    connection = await session.connection()
    return await connection.execute(statement, parameters)


def encode_rows(rows: object) -> str:
    """Encode a list of dicts, dataclasses or models as the argument of `json_to_recordset`."""
    return to_json(rows, by_alias=False).decode()


def encode_array(values: Sequence[object]) -> str:
    """Encode numbers, times, digit strings or None as a PostgreSQL array literal.

    For these types the JSON syntax differs only in its brackets. The driver's own encoder is ten
    times slower.
    """
    return f"{{{to_json(values)[1:-1].decode()}}}"
