"""The live socket. It only signals; the client fetches the data over HTTP."""

import asyncio

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import BaseModel, ValidationError

from sidestand.context import ServerContext
from sidestand.database import DATABASE_UNAVAILABLE_ERRORS
from sidestand.errors import ApiError
from sidestand.routes.dependencies import Context
from sidestand.services import sessions
from sidestand.services.signals import Signal

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
HEARTBEAT_INTERVAL_SECONDS = 30.0
# An idle socket counts as use of its session, which this check records.
SESSION_CHECK_INTERVAL_SECONDS = sessions.SESSION_RENEWAL_INTERVAL.total_seconds()
SESSION_CHECK_RETRY_SECONDS = 1.0
MAX_MESSAGE_LENGTH = 1024

FORWARDED_SIGNALS = (Signal.PUSH_AVAILABLE, Signal.ALARMS_CHANGED, Signal.DEVICES_CHANGED)

CLOSE_UNAUTHORIZED = 4401
CLOSE_AUTHENTICATION_TIMEOUT = 4408

router = APIRouter()


class AuthenticationMessage(BaseModel):
    token: str


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    try:
        caller = await receive_caller(websocket, context)
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(forward_signals, websocket, context, caller)
            tasks.start_soon(send_heartbeats, websocket)
            tasks.start_soon(discard_messages, websocket)
    except* WebSocketException as group:
        # FastAPI closes the socket with the exception's code, but does not look inside a group.
        raise group.exceptions[0] from None
    except* WebSocketDisconnect:
        pass


async def receive_caller(websocket: WebSocket, context: ServerContext) -> sessions.Caller:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = AuthenticationMessage.model_validate_json(await receive_message(websocket))
        return sessions.decode_token(message.token, context.settings.jwt_secret)
    except TimeoutError:
        reason = f"Not authenticated within {AUTHENTICATION_TIMEOUT_SECONDS:g} s"
        raise WebSocketException(CLOSE_AUTHENTICATION_TIMEOUT, reason) from None
    except (ValidationError, ApiError):
        reason = "The first message must be {token} with a valid session token"
        raise WebSocketException(CLOSE_UNAUTHORIZED, reason) from None


async def receive_message(websocket: WebSocket) -> str | bytes:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    content: str | bytes = message.get("text") or message.get("bytes") or ""
    if len(content) > MAX_MESSAGE_LENGTH:
        reason = f"A message may have at most {MAX_MESSAGE_LENGTH} characters"
        raise WebSocketException(status.WS_1009_MESSAGE_TOO_BIG, reason)
    return content


async def verify_session(context: ServerContext, caller: sessions.Caller) -> None:
    """Close the socket if its session has ended. Wait while the database is unavailable."""
    while True:
        try:
            async with context.session_factory() as session:
                return await sessions.verify_session(session, caller, context.clock())
        except ApiError as error:
            raise WebSocketException(CLOSE_UNAUTHORIZED, error.detail) from None
        except DATABASE_UNAVAILABLE_ERRORS:
            await asyncio.sleep(SESSION_CHECK_RETRY_SECONDS)


async def forward_signals(
    websocket: WebSocket, context: ServerContext, caller: sessions.Caller
) -> None:
    await context.signal_hub.is_listening.wait()
    # Subscribing before the session check leaves no gap in which to miss a revocation.
    with context.signal_hub.subscribe(caller.user_id) as subscription:
        await verify_session(context, caller)
        await websocket.send_json({"type": "ready"})
        while True:
            signals = await subscription.wait_for_signals(SESSION_CHECK_INTERVAL_SECONDS)
            if not signals or Signal.SESSIONS_REVOKED in signals:
                await verify_session(context, caller)
            for signal in FORWARDED_SIGNALS:
                if signal in signals:
                    await websocket.send_json({"type": signal})


async def send_heartbeats(websocket: WebSocket) -> None:
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        await websocket.send_json({"type": "heartbeat"})


async def discard_messages(websocket: WebSocket) -> None:
    """Reading is how the server notices that the client has gone."""
    while True:
        await receive_message(websocket)
