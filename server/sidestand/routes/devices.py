from fastapi import APIRouter, BackgroundTasks, status

from sidestand import jobs
from sidestand.routes.dependencies import (
    ClientIp,
    Context,
    CurrentCaller,
    CurrentTime,
    DatabaseSession,
    LockedDevice,
    ServiceDate,
    UnexpiredDevice,
)
from sidestand.routes.unbinding import commit_unbinding
from sidestand.schemas.command import Command, CreateCommandRequest
from sidestand.schemas.device import BindDeviceRequest, Device, DevicePosition, UpdateDeviceRequest
from sidestand.services import binding, commands, devices
from sidestand.services.device_views import describe_devices, describe_latest_fixes

router = APIRouter(prefix="/devices", tags=["devices"])


@router.post("", status_code=status.HTTP_201_CREATED)
async def bind_device(
    body: BindDeviceRequest,
    caller: CurrentCaller,
    client_ip: ClientIp,
    session: DatabaseSession,
    now: CurrentTime,
    today: ServiceDate,
) -> Device:
    device = await binding.bind_device(session, caller.user_id, body, client_ip, now)
    [response] = await describe_devices(session, [device], now, today)
    await session.commit()
    return response


@router.get("")
async def list_devices(
    caller: CurrentCaller, session: DatabaseSession, now: CurrentTime, today: ServiceDate
) -> list[Device]:
    owned_devices = await devices.list_owned_devices(session, caller.user_id)
    return await describe_devices(session, owned_devices, now, today)


@router.patch("/{imei}")
async def update_device(
    body: UpdateDeviceRequest,
    device: LockedDevice,
    session: DatabaseSession,
    now: CurrentTime,
    today: ServiceDate,
) -> Device:
    await devices.update_device(session, device, body)
    [response] = await describe_devices(session, [device], now, today)
    await session.commit()
    return response


@router.delete("/{imei}", status_code=status.HTTP_204_NO_CONTENT)
async def unbind_device(
    device: LockedDevice,
    session: DatabaseSession,
    context: Context,
    background_tasks: BackgroundTasks,
) -> None:
    """Deletes the device's positions, alarms, commands, queued push messages and avatar."""
    await commit_unbinding(session, device, context, background_tasks)


@router.get("/{imei}/position")
async def get_position(
    device: UnexpiredDevice, session: DatabaseSession, now: CurrentTime
) -> DevicePosition:
    fixes = await describe_latest_fixes(session, [device], now)
    return DevicePosition(**dict(fixes[device.id]), server_time=now)


@router.post("/{imei}/commands", status_code=status.HTTP_202_ACCEPTED)
async def create_command(
    body: CreateCommandRequest,
    device: LockedDevice,
    session: DatabaseSession,
    context: Context,
    background_tasks: BackgroundTasks,
) -> Command:
    """The setting changes when the tracker acknowledges the command, within 60 s."""
    command = await commands.create_command(session, device, body, context.clock())
    await session.commit()
    background_tasks.add_task(jobs.run_job, jobs.deliver_commands, context)
    return Command.model_validate(command, from_attributes=True)
