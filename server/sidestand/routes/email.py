from fastapi import APIRouter, status

from sidestand.routes.dependencies import (
    ClientIp,
    CurrentCaller,
    CurrentTime,
    DatabaseSession,
    ServerSettings,
)
from sidestand.schemas.account import User
from sidestand.schemas.email import ConfirmEmailRequest, EmailConfirmationRequest
from sidestand.services import email_confirmation

router = APIRouter(prefix="/account/email", tags=["account"])


@router.post("/code", status_code=status.HTTP_204_NO_CONTENT)
async def request_email_confirmation(
    body: EmailConfirmationRequest,
    caller: CurrentCaller,
    client_ip: ClientIp,
    session: DatabaseSession,
    settings: ServerSettings,
    now: CurrentTime,
) -> None:
    """Mails a 6-digit code. A new address becomes the account's only once it is confirmed."""
    await email_confirmation.send_confirmation_code(session, settings, caller, body, client_ip, now)
    await session.commit()


@router.post("/confirm")
async def confirm_email(
    body: ConfirmEmailRequest,
    caller: CurrentCaller,
    session: DatabaseSession,
    settings: ServerSettings,
    now: CurrentTime,
) -> User:
    """A code works once, for 15 minutes and 5 attempts."""
    user = await email_confirmation.confirm_email(session, settings, caller.user_id, body.code, now)
    await session.commit()
    return User.from_row(user)
