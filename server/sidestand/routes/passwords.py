from fastapi import APIRouter, BackgroundTasks, status
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand import jobs
from sidestand.context import ServerContext
from sidestand.routes.auth import commit_new_session
from sidestand.routes.dependencies import (
    ClientIp,
    Context,
    CurrentCaller,
    CurrentTime,
    DatabaseSession,
    ServerSettings,
)
from sidestand.schemas.account import AuthResponse
from sidestand.schemas.password import (
    ChangePasswordRequest,
    PasswordResetRequest,
    ResetPasswordRequest,
)
from sidestand.services import password_reset, passwords
from sidestand.services.email_codes import check_mail_enabled
from sidestand.services.identifiers import normalize_identifier

router = APIRouter()


@router.post("/account/password", status_code=status.HTTP_204_NO_CONTENT, tags=["account"])
async def change_password(
    body: ChangePasswordRequest, caller: CurrentCaller, session: DatabaseSession, now: CurrentTime
) -> None:
    """Revokes the account's other sessions. A wrong `currentPassword` is a 403, not a 401."""
    await passwords.change_password(session, caller, body, now)
    await session.commit()


@router.post("/auth/password-reset", status_code=status.HTTP_204_NO_CONTENT, tags=["auth"])
async def request_password_reset(
    body: PasswordResetRequest,
    client_ip: ClientIp,
    session: DatabaseSession,
    context: Context,
    background_tasks: BackgroundTasks,
) -> None:
    """Mails a 6-digit code to the account's confirmed address. Succeeds without one too."""
    check_mail_enabled(context.settings)
    identifier = normalize_identifier(body.identifier, body.phone_region)
    await password_reset.consume_reset_attempt(session, identifier, client_ip, context.clock())

    async def send_reset_code(session: AsyncSession, context: ServerContext) -> None:
        await password_reset.send_reset_code(session, context.settings, identifier, context.clock())

    # Even the look-up follows the response, whose timing would otherwise reveal the account.
    background_tasks.add_task(jobs.run_job, send_reset_code, context)


@router.post("/auth/password-reset/confirm", tags=["auth"])
async def reset_password(
    body: ResetPasswordRequest,
    client_ip: ClientIp,
    session: DatabaseSession,
    settings: ServerSettings,
    now: CurrentTime,
) -> AuthResponse:
    """Sets the password, revokes all of the account's sessions and starts a new one."""
    user = await password_reset.reset_password(session, settings, body, client_ip, now)
    return await commit_new_session(session, user, settings, now)
