from fastapi import APIRouter, BackgroundTasks, status

from sidestand import jobs
from sidestand.routes.dependencies import Context, CurrentCaller, DatabaseSession
from sidestand.services import account_deletion

router = APIRouter(prefix="/account", tags=["account"])


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(
    caller: CurrentCaller,
    session: DatabaseSession,
    context: Context,
    background_tasks: BackgroundTasks,
) -> None:
    """Unbinds every device, and deletes the account with its sessions, history and avatars."""
    await account_deletion.delete_account(
        session, context.settings.upload_directory, caller.user_id, context.clock()
    )
    background_tasks.add_task(jobs.run_job, jobs.purge_positions, context)
    background_tasks.add_task(jobs.run_job, jobs.deliver_commands, context)
