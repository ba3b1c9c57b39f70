"""Deleting an account with everything that it holds."""

from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.gateways.file_storage import delete_avatar_files
from sidestand.models.device import Device
from sidestand.services.accounts import lock_user
from sidestand.services.devices import lock_devices
from sidestand.services.sessions import revoke_user_sessions
from sidestand.services.unbinding import unbind_device


async def delete_account(
    session: AsyncSession, upload_directory: Path, user_id: UUID, now: datetime
) -> None:
    """Unbind every device, delete the account, commit, and delete the avatar files.

    As after any unbinding, `purge_positions` deletes the positions.
    """
    user = await lock_user(session, user_id)
    devices = await lock_devices(session, col(Device.owner_id) == user_id)
    avatar_names = [user.avatar_name, *(device.avatar_name for device in devices)]
    for device in devices:
        await unbind_device(session, device, now)
    await revoke_user_sessions(session, user_id)
    await session.delete(user)
    await session.commit()
    await delete_avatar_files(upload_directory, avatar_names)
