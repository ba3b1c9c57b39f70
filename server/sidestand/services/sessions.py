"""Sign-in sessions. A token has no expiry of its own: it is valid while its row is."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlmodel import bindparam, col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.errors import ApiError, ErrorCode
from sidestand.models.user import UserSession
from sidestand.services.signals import Signal, send_signal

JWT_ALGORITHM = "HS256"
SESSION_IDLE_TIMEOUT = timedelta(days=180)
# Use is recorded at this resolution, so that polling does not write on every request.
SESSION_RENEWAL_INTERVAL = timedelta(hours=1)

SELECT_LAST_USE = select(UserSession.last_used_at).where(UserSession.id == bindparam("session_id"))


@dataclass(frozen=True)
class Caller:
    """The claims of a token whose signature is valid."""

    user_id: UUID
    session_id: UUID


def create_session(
    session: AsyncSession, user_id: UUID, jwt_secret: SecretStr, now: datetime
) -> str:
    """Add a session for the user and return its token."""
    user_session = UserSession(user_id=user_id, last_used_at=now)
    session.add(user_session)
    claims = {"sub": str(user_id), "sid": str(user_session.id)}
    return jwt.encode(claims, load_key(jwt_secret), JWT_ALGORITHM)


def decode_token(token: str, jwt_secret: SecretStr) -> Caller:
    try:
        claims = jwt.decode(token, load_key(jwt_secret), [JWT_ALGORITHM])
    except jwt.InvalidTokenError:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The session token is invalid") from None
    return Caller(user_id=UUID(claims["sub"]), session_id=UUID(claims["sid"]))


async def verify_session(session: AsyncSession, caller: Caller, now: datetime) -> None:
    """Raise `unauthorized` if the session has ended. Otherwise record its use, which commits."""
    result = await session.exec(SELECT_LAST_USE, params={"session_id": caller.session_id})
    last_used_at = result.one_or_none()
    if last_used_at is None or now - last_used_at > SESSION_IDLE_TIMEOUT:
        raise build_session_ended_error()
    if now - last_used_at >= SESSION_RENEWAL_INTERVAL:
        await session.exec(
            update(UserSession)
            .where(col(UserSession.id) == caller.session_id)
            .values(last_used_at=now)
        )
        await session.commit()


async def revoke_session(session: AsyncSession, caller: Caller) -> None:
    """End one session, with its push registration, queued messages and sockets."""
    await session.exec(delete(UserSession).where(col(UserSession.id) == caller.session_id))
    await send_signal(session, Signal.SESSIONS_REVOKED, [caller.user_id])


async def revoke_user_sessions(
    session: AsyncSession, user_id: UUID, kept_session_id: UUID | None = None
) -> None:
    """End all of a user's sessions except `kept_session_id`."""
    await session.exec(
        delete(UserSession).where(
            col(UserSession.user_id) == user_id, col(UserSession.id) != kept_session_id
        )
    )
    await send_signal(session, Signal.SESSIONS_REVOKED, [user_id])


async def delete_idle_sessions(session: AsyncSession, now: datetime) -> None:
    await session.exec(
        delete(UserSession).where(col(UserSession.last_used_at) < now - SESSION_IDLE_TIMEOUT)
    )


def load_key(jwt_secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(jwt_secret.get_secret_value(), JWT_ALGORITHM)


def build_session_ended_error() -> ApiError:
    return ApiError(ErrorCode.UNAUTHORIZED, "The session has ended")
