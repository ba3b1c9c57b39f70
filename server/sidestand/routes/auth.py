from datetime import datetime

from fastapi import APIRouter, status
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.config import Settings
from sidestand.models.user import User as UserRow
from sidestand.routes.dependencies import (
    ClientIp,
    CurrentCaller,
    CurrentTime,
    DatabaseSession,
    ServerSettings,
)
from sidestand.schemas.account import AuthResponse, SignInRequest, SignUpRequest, User
from sidestand.services import accounts, sessions

router = APIRouter(prefix="/auth", tags=["auth"])


async def commit_new_session(
    session: AsyncSession, user: UserRow, settings: Settings, now: datetime
) -> AuthResponse:
    token = sessions.create_session(session, user.id, settings.jwt_secret, now)
    await session.commit()
    return AuthResponse(token=token, user=User.from_row(user))


@router.post("/signup", status_code=status.HTTP_201_CREATED)
async def sign_up(
    body: SignUpRequest,
    client_ip: ClientIp,
    session: DatabaseSession,
    settings: ServerSettings,
    now: CurrentTime,
) -> AuthResponse:
    user = await accounts.create_user(session, body, client_ip, now)
    return await commit_new_session(session, user, settings, now)


@router.post("/signin")
async def sign_in(
    body: SignInRequest,
    client_ip: ClientIp,
    session: DatabaseSession,
    settings: ServerSettings,
    now: CurrentTime,
) -> AuthResponse:
    user = await accounts.verify_credentials(session, body, client_ip, now)
    return await commit_new_session(session, user, settings, now)


@router.post("/signout", status_code=status.HTTP_204_NO_CONTENT)
async def sign_out(caller: CurrentCaller, session: DatabaseSession) -> None:
    """Revokes the session and its push registration."""
    await sessions.revoke_session(session, caller)
    await session.commit()
