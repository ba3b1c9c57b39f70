"""Creating accounts and checking their credentials."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.errors import ApiError, ErrorCode
from sidestand.models.user import User
from sidestand.schemas.account import SignInRequest, SignUpRequest
from sidestand.services.identifiers import is_email, normalize_identifier
from sidestand.services.password_hashing import hash_password, verify_password
from sidestand.services.rate_limits import RateLimit, consume_attempt, refund_attempt
from sidestand.services.sessions import build_session_ended_error

SIGN_UPS_PER_IP = RateLimit("sign_ups_per_ip", 60, timedelta(hours=1))
FAILED_SIGN_INS_PER_IP = RateLimit("failed_sign_ins_per_ip", 100, timedelta(minutes=15))
# Never per account alone: a stranger's failures would lock the owner out.
FAILED_SIGN_INS_PER_ACCOUNT_AND_IP = RateLimit(
    "failed_sign_ins_per_account_and_ip", 10, timedelta(minutes=15)
)


async def create_user(
    session: AsyncSession, request: SignUpRequest, client_ip: str, now: datetime
) -> User:
    """Add an account. The rate limit's count is committed first."""
    identifier = normalize_identifier(request.identifier, request.phone_region)
    await consume_attempt(session, {SIGN_UPS_PER_IP: client_ip}, now)
    user = User(
        email=identifier if is_email(identifier) else None,
        phone_number=None if is_email(identifier) else identifier,
        password_hash=await hash_password(request.password),
        display_name=request.display_name,
        created_at=now,
    )
    session.add(user)
    try:
        await session.flush()
    except IntegrityError:
        raise ApiError(ErrorCode.IDENTIFIER_TAKEN, "identifier already has an account") from None
    return user


async def verify_credentials(
    session: AsyncSession, request: SignInRequest, client_ip: str, now: datetime
) -> User:
    """Return the account, locked. The rate limits' counts are committed first."""
    identifier = normalize_identifier(request.identifier, request.phone_region)
    user = await find_user(session, identifier)
    password_hash = user.password_hash if user else None
    subjects = {
        FAILED_SIGN_INS_PER_IP: client_ip,
        FAILED_SIGN_INS_PER_ACCOUNT_AND_IP: f"{identifier} {client_ip}",
    }
    await consume_attempt(session, subjects, now)
    is_match = await verify_password(request.password, password_hash)
    # Checking the hash again under the lock refuses a password that was changed meanwhile.
    if not (
        user and is_match and (await lock_user(session, user.id)).password_hash == password_hash
    ):
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "identifier or password is wrong")
    await refund_attempt(session, subjects)
    return user


async def find_user(session: AsyncSession, identifier: str) -> User | None:
    """Look an account up by the result of `normalize_identifier`."""
    column = User.email if is_email(identifier) else User.phone_number
    return (await session.exec(select(User).where(column == identifier))).one_or_none()


async def get_user(session: AsyncSession, user_id: UUID) -> User:
    user = await session.get(User, user_id)
    if user is None:
        raise build_session_ended_error()
    return user


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Reload and lock the account. A transaction locks its user before any device."""
    user = await session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise build_session_ended_error()
    return user
