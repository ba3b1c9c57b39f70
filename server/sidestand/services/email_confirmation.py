"""Confirming an account's e-mail address, or replacing it with a confirmed one."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.config import Settings
from sidestand.errors import ApiError, ErrorCode
from sidestand.gateways.mail import SendResult, send_mail
from sidestand.models.mail import CodePurpose
from sidestand.models.user import User
from sidestand.schemas.email import EmailConfirmationRequest
from sidestand.services import email_codes
from sidestand.services.accounts import find_user, get_user, lock_user
from sidestand.services.identifiers import normalize_email
from sidestand.services.mail_texts import build_confirmation_mail
from sidestand.services.passwords import lock_verified_user, verify_current_password
from sidestand.services.rate_limits import RateLimit, consume_attempt, refund_attempt
from sidestand.services.sessions import Caller

CODES_PER_IP = RateLimit("confirmation_codes_per_ip", 60, timedelta(hours=1))
CODES_PER_ACCOUNT = RateLimit("confirmation_codes_per_account", 5, timedelta(hours=1))
CODES_PER_ADDRESS = RateLimit("confirmation_codes_per_address", 10, timedelta(hours=1))

# Below the app's request timeout of 8 s, so that the app can name the cause.
SEND_TIMEOUT_SECONDS = 7


async def send_confirmation_code(
    session: AsyncSession,
    settings: Settings,
    caller: Caller,
    request: EmailConfirmationRequest,
    client_ip: str,
    now: datetime,
) -> None:
    """Mail a code, then store it. The rate limits' counts are committed first."""
    email_codes.check_mail_enabled(settings)
    user = await get_user(session, caller.user_id)
    password_hash = user.password_hash
    email = user.email if request.email is None else normalize_email(request.email)
    if email is None:
        raise ApiError(ErrorCode.VALIDATION_ERROR, "email is required: the account has no address")
    if request.current_password is not None:
        await verify_current_password(session, caller, request.current_password, now)

    address_owner = await find_user(session, email)
    mail_subjects = {CODES_PER_ACCOUNT: str(user.id), CODES_PER_ADDRESS: email}
    await consume_attempt(session, {CODES_PER_IP: client_ip} | mail_subjects, now)
    if address_owner is not None and address_owner.id != user.id:
        raise build_email_taken_error()

    code = email_codes.generate_code()
    mail = build_confirmation_mail(email, code)
    if await send_mail(settings, mail, now, SEND_TIMEOUT_SECONDS) is not SendResult.SENT:
        await refund_attempt(session, mail_subjects)
        await session.commit()
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "The SMTP server did not accept the mail")

    await lock_verified_user(session, caller, password_hash)
    code_hash = email_codes.hash_code(code, settings)
    await email_codes.store_code(session, user.id, CodePurpose.CONFIRM_EMAIL, email, code_hash, now)


async def confirm_email(
    session: AsyncSession, settings: Settings, user_id: UUID, code: str, now: datetime
) -> User:
    """Give the account the address that `code` was mailed to. A failed attempt is committed."""
    user = await lock_user(session, user_id)
    code_hash = email_codes.hash_code(code, settings)
    if not await email_codes.attempt_code(
        session, user_id, CodePurpose.CONFIRM_EMAIL, code_hash, now
    ):
        await session.commit()
        raise email_codes.build_invalid_code_error()
    user.email = await email_codes.redeem_code(session, user_id, code_hash)
    user.email_confirmed_at = now
    try:
        await session.flush()
    except IntegrityError:
        raise build_email_taken_error() from None
    return user


def build_email_taken_error() -> ApiError:
    return ApiError(ErrorCode.EMAIL_TAKEN, "email belongs to another account")
