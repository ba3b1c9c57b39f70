"""Checking and changing the password of a signed-in account."""

from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.errors import ApiError, ErrorCode
from sidestand.models.user import User
from sidestand.schemas.password import ChangePasswordRequest
from sidestand.services.accounts import get_user, lock_user
from sidestand.services.email_codes import delete_user_codes
from sidestand.services.password_hashing import hash_password, verify_password
from sidestand.services.rate_limits import RateLimit, consume_attempt, refund_attempt
from sidestand.services.sessions import Caller, revoke_user_sessions

# Per session, so that whoever holds a stolen phone cannot stop the owner from revoking it.
WRONG_PASSWORDS_PER_SESSION = RateLimit("wrong_passwords_per_session", 10, timedelta(minutes=15))


async def change_password(
    session: AsyncSession, caller: Caller, request: ChangePasswordRequest, now: datetime
) -> None:
    """Set the password, and end the account's other sessions and its e-mailed codes."""
    verified_hash = await verify_current_password(session, caller, request.current_password, now)
    new_hash = await hash_password(request.new_password)
    user = await lock_verified_user(session, caller, verified_hash)
    user.password_hash = new_hash
    await delete_user_codes(session, user.id)
    await revoke_user_sessions(session, user.id, kept_session_id=caller.session_id)


async def verify_current_password(
    session: AsyncSession, caller: Caller, password: str, now: datetime
) -> str:
    """Return the hash that `password` matches, or raise `wrong_password`. This commits."""
    password_hash = (await get_user(session, caller.user_id)).password_hash
    subjects = {WRONG_PASSWORDS_PER_SESSION: str(caller.session_id)}
    await consume_attempt(session, subjects, now)
    if not await verify_password(password, password_hash):
        raise build_wrong_password_error()
    await refund_attempt(session, subjects)
    await session.commit()
    return password_hash


async def lock_verified_user(session: AsyncSession, caller: Caller, verified_hash: str) -> User:
    """Lock the account, unless its password has changed since `verified_hash` was read."""
    user = await lock_user(session, caller.user_id)
    if user.password_hash != verified_hash:
        raise build_wrong_password_error()
    return user


def build_wrong_password_error() -> ApiError:
    return ApiError(ErrorCode.WRONG_PASSWORD, "currentPassword is wrong")
