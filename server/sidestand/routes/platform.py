from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import APIRouter, BackgroundTasks, Body, Depends, Request, Response, status
from fastapi.routing import APIRoute
from pydantic import SkipValidation
from sqlmodel import col

from sidestand.models.device import Device
from sidestand.routes.dependencies import (
    PLATFORM_KEY_SCHEME,
    Context,
    CurrentTime,
    DatabaseSession,
    IdPath,
    ImeiPath,
    ServiceDate,
    authenticate_platform,
    get_context,
)
from sidestand.routes.unbinding import commit_unbinding
from sidestand.schemas.platform import (
    AlarmRecord,
    IngestResult,
    PositionRecord,
    ProvisionRequest,
    Tracker,
)
from sidestand.services import commands, provisioning
from sidestand.services.devices import lock_devices
from sidestand.services.ingest.alarms import record_alarms
from sidestand.services.ingest.records import get_batch

MAX_INGEST_BODY_BYTES = 4 * 1024 * 1024

# The types document the body. Ingest validates record by record, to reject only the bad ones.
PositionBatch = Annotated[PositionRecord | list[PositionRecord], SkipValidation, Body()]
AlarmBatch = Annotated[AlarmRecord | list[AlarmRecord], SkipValidation, Body()]


class PlatformRoute(APIRoute):
    """Checks the key first. FastAPI parses the body, of up to 4 MiB, before any dependency runs."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def authenticate_and_handle(request: Request) -> Response:
            await authenticate_platform(request)
            return await handle_request(request)

        return authenticate_and_handle


# The dependency only documents the key.
router = APIRouter(
    prefix="/platform",
    tags=["platform"],
    route_class=PlatformRoute,
    dependencies=[Depends(PLATFORM_KEY_SCHEME)],
)


@router.post("/positions", max_body_size=MAX_INGEST_BODY_BYTES)
async def ingest_positions(body: PositionBatch, request: Request) -> IngestResult:
    """One record or up to 5,000. A 200 means that the accepted ones are committed."""
    return await get_context(request).position_writer.write_batch(get_batch(body))


@router.post("/alarms", max_body_size=MAX_INGEST_BODY_BYTES)
async def ingest_alarms(
    body: AlarmBatch, session: DatabaseSession, now: CurrentTime, today: ServiceDate
) -> IngestResult:
    """One record or up to 5,000. An alarm commits together with its push messages."""
    result = await record_alarms(session, get_batch(body), now, today)
    await session.commit()
    return result


@router.put("/devices/{imei}")
async def provision_device(
    imei: ImeiPath,
    body: ProvisionRequest,
    session: DatabaseSession,
    now: CurrentTime,
    today: ServiceDate,
) -> Tracker:
    """Provisions or renews a tracker. Only provisioned trackers can be bound."""
    tracker = await provisioning.provision_tracker(session, imei, body, now, today)
    await session.commit()
    return Tracker.model_validate(tracker, from_attributes=True)


@router.delete("/devices/{imei}/binding", status_code=status.HTTP_204_NO_CONTENT)
async def release_device(
    imei: ImeiPath, session: DatabaseSession, context: Context, background_tasks: BackgroundTasks
) -> None:
    """Unbinds a provisioned tracker from whichever account holds it, if any does."""
    await provisioning.lock_tracker(session, imei)
    for device in await lock_devices(session, col(Device.imei) == imei):
        await commit_unbinding(session, device, context, background_tasks)


@router.post("/commands/{id}/ack", status_code=status.HTTP_204_NO_CONTENT)
async def acknowledge_command(
    command_id: IdPath, session: DatabaseSession, now: CurrentTime
) -> None:
    """Repeatable. An acknowledgement after the deadline leaves the command failed."""
    await commands.acknowledge_command(session, command_id, now)
    await session.commit()
