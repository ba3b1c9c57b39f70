"""Resetting a forgotten password. No response, or its timing, tells whether an account exists."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.config import Settings
from sidestand.gateways.mail import send_mail
from sidestand.models.mail import CodePurpose
from sidestand.models.user import User
from sidestand.schemas.password import ResetPasswordRequest
from sidestand.services import email_codes
from sidestand.services.accounts import find_user, lock_user
from sidestand.services.identifiers import normalize_identifier
from sidestand.services.mail_texts import build_password_reset_mail
from sidestand.services.password_hashing import hash_password
from sidestand.services.rate_limits import RateLimit, consume_attempt, refund_attempt
from sidestand.services.sessions import revoke_user_sessions

RESET_CODES_PER_IP = RateLimit("reset_codes_per_ip", 30, timedelta(hours=1))
# The second limit bounds the guesses at one account. The first keeps one stranger from using it up.
RESET_CODES_PER_ACCOUNT_AND_IP = RateLimit("reset_codes_per_account_and_ip", 5, timedelta(hours=6))
RESET_CODES_PER_ACCOUNT = RateLimit("reset_codes_per_account", 12, timedelta(hours=6))
FAILED_RESETS_PER_IP = RateLimit("failed_resets_per_ip", 30, timedelta(minutes=15))
# Below the attempts that a code allows, so that one IP address cannot void the owner's code.
FAILED_RESETS_PER_ACCOUNT_AND_IP = RateLimit(
    "failed_resets_per_account_and_ip", email_codes.MAX_CODE_ATTEMPTS - 1, timedelta(minutes=15)
)

NONEXISTENT_USER_ID = UUID(int=0)


async def consume_reset_attempt(
    session: AsyncSession, identifier: str, client_ip: str, now: datetime
) -> None:
    """Apply the rate limits, which are the same whether or not `identifier` has an account."""
    subjects = {
        RESET_CODES_PER_IP: client_ip,
        RESET_CODES_PER_ACCOUNT_AND_IP: f"{identifier} {client_ip}",
        RESET_CODES_PER_ACCOUNT: identifier,
    }
    await consume_attempt(session, subjects, now)


async def send_reset_code(
    session: AsyncSession, settings: Settings, identifier: str, now: datetime
) -> None:
    """Commit a code and mail it, if the account has a confirmed address. Run after the response."""
    user = await find_user(session, identifier)
    if user is None:
        return
    user = await lock_user(session, user.id)
    if user.email is None or user.email_confirmed_at is None:
        return
    code = email_codes.generate_code()
    code_hash = email_codes.hash_code(code, settings)
    await email_codes.store_code(
        session, user.id, CodePurpose.RESET_PASSWORD, user.email, code_hash, now
    )
    await session.commit()
    await send_mail(settings, build_password_reset_mail(user.email, code), now)


async def reset_password(
    session: AsyncSession,
    settings: Settings,
    request: ResetPasswordRequest,
    client_ip: str,
    now: datetime,
) -> User:
    """Set the password and end every session. The attempt's count is committed first."""
    identifier = normalize_identifier(request.identifier, request.phone_region)
    user = await find_user(session, identifier)
    # An unknown account runs the same statements and the same commit as a wrong code.
    user_id = user.id if user else NONEXISTENT_USER_ID
    code_hash = email_codes.hash_code(request.code, settings)
    is_valid = await email_codes.attempt_code(
        session, user_id, CodePurpose.RESET_PASSWORD, code_hash, now
    )
    subjects = {
        FAILED_RESETS_PER_IP: client_ip,
        FAILED_RESETS_PER_ACCOUNT_AND_IP: f"{identifier} {client_ip}",
    }
    await consume_attempt(session, subjects, now)
    if not is_valid:
        raise email_codes.build_invalid_code_error()

    password_hash = await hash_password(request.new_password)
    user = await lock_user(session, user_id)
    await email_codes.redeem_code(session, user_id, code_hash)
    user.password_hash = password_hash
    await revoke_user_sessions(session, user_id)
    await refund_attempt(session, subjects)
    return user
