"""Six-digit codes that prove access to a mailbox."""

import hmac
import re
import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.config import Settings
from sidestand.errors import ApiError, ErrorCode
from sidestand.models.mail import CodePurpose, EmailCode
from sidestand.services.identifiers import clean_pasted_text

CODE_LIFETIME_MINUTES = 15
MAX_CODE_ATTEMPTS = 5
CODE_SEPARATORS = re.compile(r"[\s\-]")


def check_mail_enabled(settings: Settings) -> None:
    if not settings.is_mail_enabled:
        raise ApiError(ErrorCode.MAIL_DISABLED, "This server has no SMTP_URL")


def generate_code() -> str:
    return f"{secrets.randbelow(10**6):06d}"


def hash_code(code: str, settings: Settings) -> str:
    """Keyed, because an unkeyed hash of six digits is reversed by trying them all."""
    digits = CODE_SEPARATORS.sub("", clean_pasted_text(code))
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"email code {digits}".encode(), "sha256").hexdigest()


async def store_code(
    session: AsyncSession,
    user_id: UUID,
    purpose: CodePurpose,
    email: str,
    code_hash: str,
    now: datetime,
) -> None:
    """Replace the account's code for `purpose`. The caller holds the user's lock."""
    await session.merge(
        EmailCode(
            user_id=user_id,
            purpose=purpose,
            email=email,
            code_hash=code_hash,
            attempt_count=0,
            expires_at=now + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )


async def attempt_code(
    session: AsyncSession, user_id: UUID, purpose: CodePurpose, code_hash: str, now: datetime
) -> bool:
    """Count one attempt and return whether the code is valid. The caller commits either way."""
    result = await session.exec(
        update(EmailCode)
        .where(
            col(EmailCode.user_id) == user_id,
            col(EmailCode.purpose) == purpose,
            col(EmailCode.expires_at) > now,
            col(EmailCode.attempt_count) < MAX_CODE_ATTEMPTS,
        )
        .values(attempt_count=EmailCode.attempt_count + 1)
        .returning(col(EmailCode.code_hash))
    )
    return hmac.compare_digest(result.scalar() or "", code_hash)


async def redeem_code(session: AsyncSession, user_id: UUID, code_hash: str) -> str:
    """Use up a code that `attempt_code` accepted, and return the address that it was mailed to.

    The caller holds the user's lock, so only one of two concurrent requests succeeds.
    """
    emails_by_hash = await delete_user_codes(session, user_id)
    if code_hash not in emails_by_hash:
        raise build_invalid_code_error()
    return emails_by_hash[code_hash]


async def delete_user_codes(session: AsyncSession, user_id: UUID) -> dict[str, str]:
    """Void all codes, as a new address or password must. Return their addresses by hash."""
    result = await session.exec(
        delete(EmailCode)
        .where(col(EmailCode.user_id) == user_id)
        .returning(col(EmailCode.code_hash), col(EmailCode.email))
    )
    return dict(result.all())


def build_invalid_code_error() -> ApiError:
    return ApiError(
        ErrorCode.INVALID_CODE,
        f"code is wrong, already used, older than {CODE_LIFETIME_MINUTES} minutes "
        f"or past its {MAX_CODE_ATTEMPTS} attempts",
    )
