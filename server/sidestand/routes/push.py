from fastapi import APIRouter, status

from sidestand.routes.dependencies import (
    CurrentCaller,
    CurrentTime,
    DatabaseSession,
    IdPath,
    ServiceDate,
)
from sidestand.schemas.push import PushMessage, RegisterPushRequest
from sidestand.services import push, push_registrations

router = APIRouter(prefix="/push", tags=["push"])


@router.put("/registration", status_code=status.HTTP_204_NO_CONTENT)
async def register_push(
    body: RegisterPushRequest, caller: CurrentCaller, session: DatabaseSession, now: CurrentTime
) -> None:
    """The registration belongs to the calling session. Repeating it keeps the queue."""
    await push_registrations.register_push(session, caller, body, now)
    await session.commit()


@router.get("/messages")
async def list_push_messages(
    caller: CurrentCaller, session: DatabaseSession, today: ServiceDate
) -> list[PushMessage]:
    """Up to 100 unacknowledged messages, oldest first."""
    messages = await push.list_messages(session, caller, today)
    return [PushMessage.model_validate(message, from_attributes=True) for message in messages]


@router.post("/messages/{id}/ack", status_code=status.HTTP_204_NO_CONTENT)
async def acknowledge_push_message(
    message_id: IdPath, caller: CurrentCaller, session: DatabaseSession
) -> None:
    await push.acknowledge_message(session, caller, message_id)
    await session.commit()


@router.post("/test", status_code=status.HTTP_204_NO_CONTENT)
async def send_test_push(caller: CurrentCaller, session: DatabaseSession, now: CurrentTime) -> None:
    await push.queue_test_message(session, caller, now)
    await session.commit()
