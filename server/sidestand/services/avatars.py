"""Replacing the avatar of an account or of one of its devices."""

from datetime import datetime, timedelta
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.gateways.file_storage import delete_avatar_files, save_avatar_file
from sidestand.models.device import Device
from sidestand.models.user import User
from sidestand.services.accounts import lock_user
from sidestand.services.avatar_images import convert_to_avatar
from sidestand.services.devices import lock_owned_device
from sidestand.services.rate_limits import RateLimit, consume_attempt
from sidestand.services.signals import Signal, send_signal

UPLOADS_PER_ACCOUNT = RateLimit("avatar_uploads_per_account", 60, timedelta(hours=1))


async def replace_avatar(
    session: AsyncSession,
    upload_directory: Path,
    user_id: UUID,
    imei: str | None,
    file: BinaryIO,
    now: datetime,
) -> str:
    """Store `file` for device `imei`, or for the account. Commit, and return the file's name."""
    await consume_attempt(session, {UPLOADS_PER_ACCOUNT: str(user_id)}, now)
    name = await save_avatar_file(upload_directory, await convert_to_avatar(file))
    try:
        previous_name = await set_avatar_name(session, user_id, imei, name)
    except Exception:
        await delete_avatar_files(upload_directory, [name])
        raise
    # The file stays if this raises, since a commit whose reply is lost may have succeeded.
    await session.commit()
    await delete_avatar_files(upload_directory, [previous_name])
    return name


async def set_avatar_name(
    session: AsyncSession, user_id: UUID, imei: str | None, name: str
) -> str | None:
    """Return the name that `name` replaces."""
    row: User | Device
    if imei is None:
        row = await lock_user(session, user_id)
    else:
        row = await lock_owned_device(session, user_id, imei)
        await send_signal(session, Signal.DEVICES_CHANGED, [user_id])
    previous_name, row.avatar_name = row.avatar_name, name
    return previous_name
