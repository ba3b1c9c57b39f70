from typing import Annotated

from fastapi import APIRouter, Query, status

from sidestand.models.alarm import AlarmType
from sidestand.routes.dependencies import (
    CurrentCaller,
    CurrentTime,
    DatabaseSession,
    IdPath,
    ServiceDate,
)
from sidestand.schemas.alarm import Alarm, AlarmPage, ReceiptTime
from sidestand.schemas.base import IMEI_PATTERN
from sidestand.services import push
from sidestand.services.alarms import listing

router = APIRouter(prefix="/alarms", tags=["alarms"])


@router.get("")
async def list_alarms(
    caller: CurrentCaller,
    session: DatabaseSession,
    now: CurrentTime,
    today: ServiceDate,
    alarm_type: Annotated[AlarmType | None, Query(alias="type")] = None,
    imei: Annotated[str | None, Query(pattern=IMEI_PATTERN)] = None,
    cursor: Annotated[str | None, Query(pattern=listing.CURSOR_PATTERN)] = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 50,
) -> AlarmPage:
    """Newest first. Pass a page's `nextCursor` as `cursor` to get the next page."""
    return await listing.list_alarms(
        session,
        caller.user_id,
        now,
        today,
        alarm_type=alarm_type,
        imei=imei,
        cursor=cursor,
        limit=limit,
    )


@router.post("/read-all", status_code=status.HTTP_204_NO_CONTENT)
async def mark_all_alarms_read(
    caller: CurrentCaller,
    session: DatabaseSession,
    today: ServiceDate,
    received_until: Annotated[ReceiptTime | None, Query(alias="receivedUntil")] = None,
) -> None:
    """Pass a page's `serverTime` as `receivedUntil` to leave later alarms unread."""
    await listing.mark_all_alarms_read(session, caller.user_id, today, received_until)
    await push.withdraw_read_alarm_messages(session, caller)
    await session.commit()


@router.get("/{id}")
async def get_alarm(
    alarm_id: IdPath, caller: CurrentCaller, session: DatabaseSession, today: ServiceDate
) -> Alarm:
    return await listing.get_alarm(session, caller.user_id, alarm_id, today)


@router.post("/{id}/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_alarm_read(
    alarm_id: IdPath, caller: CurrentCaller, session: DatabaseSession, today: ServiceDate
) -> None:
    await listing.mark_alarm_read(session, caller.user_id, alarm_id, today)
    await push.withdraw_read_alarm_messages(session, caller)
    await session.commit()
