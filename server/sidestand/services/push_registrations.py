"""Which phone belongs to which session."""

from datetime import datetime
from functools import cache
from zoneinfo import available_timezones

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.models.push import PushRegistration
from sidestand.models.user import UserSession
from sidestand.schemas.push import RegisterPushRequest
from sidestand.services.push import KEY_SHARE_LOCK
from sidestand.services.sessions import Caller, build_session_ended_error

get_time_zone_names = cache(available_timezones)


async def register_push(
    session: AsyncSession, caller: Caller, request: RegisterPushRequest, now: datetime
) -> None:
    """Register the caller's session, and drop the phone's registrations under other sessions."""
    if await session.get(UserSession, caller.session_id, with_for_update=KEY_SHARE_LOCK) is None:
        raise build_session_ended_error()
    await session.exec(
        delete(PushRegistration).where(
            col(PushRegistration.device_token) == request.device_token,
            col(PushRegistration.session_id) != caller.session_id,
        )
    )
    values = {
        "device_token": request.device_token,
        "platform": request.platform,
        # The zone only formats mail. An unknown one must not cost the phone its alarms.
        "time_zone": request.time_zone if request.time_zone in get_time_zone_names() else "UTC",
        "updated_at": now,
    }
    await session.exec(
        insert(PushRegistration)
        .values(session_id=caller.session_id, user_id=caller.user_id, **values)
        .on_conflict_do_update(index_elements=["session_id"], set_=values)
    )
