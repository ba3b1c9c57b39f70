"""The steps of unbinding that the owner's route and the operator's route share."""

from fastapi import BackgroundTasks
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand import jobs
from sidestand.context import ServerContext
from sidestand.gateways.file_storage import delete_avatar_files
from sidestand.models.device import Device
from sidestand.services.unbinding import unbind_device


async def commit_unbinding(
    session: AsyncSession, device: Device, context: ServerContext, background_tasks: BackgroundTasks
) -> None:
    """Unbind the locked `device`, and start the slow steps once the response is sent."""
    await unbind_device(session, device, context.clock())
    await session.commit()
    await delete_avatar_files(context.settings.upload_directory, [device.avatar_name])
    background_tasks.add_task(jobs.run_job, jobs.deliver_commands, context)
    background_tasks.add_task(jobs.run_job, jobs.purge_positions, context)
