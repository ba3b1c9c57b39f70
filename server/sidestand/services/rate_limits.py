"""Fixed-window rate limits, counted in PostgreSQL so that they hold across workers."""

import math
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.errors import ApiError, ErrorCode
from sidestand.models.rate_limit import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


async def consume_attempt(
    session: AsyncSession, subjects: Mapping[RateLimit, str], now: datetime
) -> None:
    """Count one attempt against each limit's subject and commit, or raise `rate_limited`.

    To limit failures only, call this before the attempt and `refund_attempt` after a success.
    Counting first keeps concurrent attempts within the limit too.
    """
    for limit, subject in subjects.items():
        counter = await increment_counter(session, limit, subject, now)
        if counter.attempt_count > limit.max_attempts:
            retry_seconds = math.ceil((counter.window_ends_at - now).total_seconds())
            await session.rollback()
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"The limit {limit.name} allows {limit.max_attempts} attempts per {limit.window}",
                headers={"Retry-After": str(retry_seconds)},
            )
    await session.commit()


async def refund_attempt(session: AsyncSession, subjects: Mapping[RateLimit, str]) -> None:
    for limit, subject in subjects.items():
        await session.exec(
            update(RateLimitCounter)
            .where(col(RateLimitCounter.key) == build_counter_key(limit, subject))
            .where(col(RateLimitCounter.attempt_count) > 0)
            .values(attempt_count=RateLimitCounter.attempt_count - 1)
        )


async def delete_ended_counters(session: AsyncSession, now: datetime) -> None:
    ended_keys = (
        select(RateLimitCounter.key)
        .where(RateLimitCounter.window_ends_at <= now)
        .with_for_update(skip_locked=True)
    )
    await session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.key).in_(ended_keys)))


async def increment_counter(
    session: AsyncSession, limit: RateLimit, subject: str, now: datetime
) -> RateLimitCounter:
    first_attempt = insert(RateLimitCounter).values(
        key=build_counter_key(limit, subject), attempt_count=1, window_ends_at=now + limit.window
    )
    is_window_open = col(RateLimitCounter.window_ends_at) > now
    statement = first_attempt.on_conflict_do_update(
        index_elements=["key"],
        set_={
            "attempt_count": case((is_window_open, RateLimitCounter.attempt_count + 1), else_=1),
            "window_ends_at": case(
                (is_window_open, RateLimitCounter.window_ends_at),
                else_=first_attempt.excluded.window_ends_at,
            ),
        },
    ).returning(col(RateLimitCounter.attempt_count), col(RateLimitCounter.window_ends_at))
    return RateLimitCounter(**(await session.exec(statement)).mappings().one())


def build_counter_key(limit: RateLimit, subject: str) -> str:
    return sha256(f"{limit.name} {subject}".encode()).hexdigest()
