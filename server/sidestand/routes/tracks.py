from typing import Annotated

from fastapi import APIRouter, Query
from pydantic import AwareDatetime

from sidestand.routes.dependencies import DatabaseSession, UnexpiredDevice
from sidestand.schemas.track import Track
from sidestand.services.tracks import history

router = APIRouter(prefix="/devices", tags=["devices"])


@router.get("/{imei}/track")
async def get_track(
    device: UnexpiredDevice,
    start: Annotated[AwareDatetime, Query(alias="from")],
    end: Annotated[AwareDatetime, Query(alias="to")],
    session: DatabaseSession,
) -> Track:
    """The range includes both ends and spans at most 7 days. Returns at most 5,000 points."""
    return await history.get_track(session, device.id, start, end)
