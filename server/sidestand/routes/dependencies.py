"""What routes ask for by type annotation. All are `async`, which avoids a thread per call.

They call `get_context` directly: FastAPI resolves a nested dependency again at each use, which
is a measurable part of a short request.
"""

from collections.abc import AsyncIterator
from datetime import date, datetime
from ipaddress import IPv6Address, IPv6Network
from secrets import compare_digest
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.config import Settings
from sidestand.context import ServerContext
from sidestand.errors import ApiError, ErrorCode
from sidestand.models.device import Device
from sidestand.models.user import User
from sidestand.schemas.base import IMEI_PATTERN
from sidestand.services import accounts, devices, expiry, sessions

Credentials = HTTPAuthorizationCredentials | None
SESSION_TOKEN_SCHEME = HTTPBearer(scheme_name="SessionToken", auto_error=False)
PLATFORM_KEY_SCHEME = HTTPBearer(scheme_name="PlatformApiKey", auto_error=False)

ImeiPath = Annotated[str, Path(pattern=IMEI_PATTERN)]
IdPath = Annotated[UUID, Path(alias="id")]


def get_context(connection: HTTPConnection) -> ServerContext:
    context: ServerContext = connection.app.state.context
    return context


async def provide_context(connection: HTTPConnection) -> ServerContext:
    return get_context(connection)


Context = Annotated[ServerContext, Depends(provide_context)]


async def get_settings(request: Request) -> Settings:
    return get_context(request).settings


async def get_current_time(request: Request) -> datetime:
    return get_context(request).clock()


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Whatever the route has not committed when it returns is rolled back.

    A GET opens no transaction: a rollback also discards the connection's prepared statements.
    """
    context = get_context(request)
    is_read = request.method == "GET"
    create_session = context.autocommit_session_factory if is_read else context.session_factory
    async with create_session() as session:
        yield session


ServerSettings = Annotated[Settings, Depends(get_settings)]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
# The function scope frees the connection before the response and its background tasks.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]


async def get_service_date(request: Request) -> date:
    context = get_context(request)
    return expiry.get_service_date(context.clock(), context.settings.service_time_zone)


async def get_client_ip(request: Request) -> str:
    """Return the subject of per-IP rate limits. An IPv6 subscriber controls a whole /64.

    Uvicorn takes the address from X-Forwarded-For only for proxies in FORWARDED_ALLOW_IPS.
    """
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def authenticate_caller(
    credentials: Annotated[Credentials, Depends(SESSION_TOKEN_SCHEME)],
    request: Request,
    session: DatabaseSession,
) -> sessions.Caller:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The Authorization header needs a bearer token")
    context = get_context(request)
    caller = sessions.decode_token(credentials.credentials, context.settings.jwt_secret)
    await sessions.verify_session(session, caller, context.clock())
    return caller


async def authenticate_platform(request: Request) -> None:
    credentials = await PLATFORM_KEY_SCHEME(request)
    expected_key = get_context(request).settings.platform_api_key.get_secret_value().encode()
    if credentials is None or not compare_digest(credentials.credentials.encode(), expected_key):
        raise ApiError(ErrorCode.UNAUTHORIZED, "The bearer token must be the platform's API key")


ServiceDate = Annotated[date, Depends(get_service_date)]
ClientIp = Annotated[str, Depends(get_client_ip)]
CurrentCaller = Annotated[sessions.Caller, Depends(authenticate_caller)]


async def get_current_user(caller: CurrentCaller, session: DatabaseSession) -> User:
    return await accounts.get_user(session, caller.user_id)


async def get_owned_device(
    imei: ImeiPath, caller: CurrentCaller, session: DatabaseSession
) -> Device:
    return await devices.get_owned_device(session, caller.user_id, imei)


async def lock_owned_device(
    imei: ImeiPath, caller: CurrentCaller, session: DatabaseSession
) -> Device:
    return await devices.lock_owned_device(session, caller.user_id, imei)


CurrentUser = Annotated[User, Depends(get_current_user)]
OwnedDevice = Annotated[Device, Depends(get_owned_device)]
LockedDevice = Annotated[Device, Depends(lock_owned_device)]


async def get_unexpired_device(device: OwnedDevice, today: ServiceDate) -> Device:
    expiry.check_not_expired(device, today)
    return device


UnexpiredDevice = Annotated[Device, Depends(get_unexpired_device)]
