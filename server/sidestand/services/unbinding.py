"""Unbinding, in two steps so that a long history never holds up ingest.

`unbind_device` is a short transaction after which no request can reach the device's data.
`purge_positions` then deletes the positions without holding any device's lock.
"""

from datetime import datetime

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.models.device import Device
from sidestand.models.position import Position, PositionPurge
from sidestand.services.commands import restore_default_settings
from sidestand.services.signals import Signal, send_signal

PURGE_BATCH_SIZE = 20_000


async def unbind_device(session: AsyncSession, device: Device, now: datetime) -> None:
    """Delete the locked `device` with its alarms, commands and queued push messages.

    After the commit, the caller deletes the file `device.avatar_name`. A job runs
    `purge_positions` and delivers the default settings, if the caller does not do so first.
    """
    await session.delete(device)
    session.add(PositionPurge(device_id=device.id))
    await restore_default_settings(session, device.imei, now)
    await send_signal(session, Signal.DEVICES_CHANGED, [device.owner_id])
    await send_signal(session, Signal.ALARMS_CHANGED, [device.owner_id])


async def purge_positions(session: AsyncSession) -> None:
    """Delete the positions of unbound devices, committing after each batch."""
    next_purge = select(PositionPurge).limit(1).with_for_update(skip_locked=True)
    # Starting where the previous batch ended avoids scanning the deleted rows again.
    batch_starts: dict[int, datetime] = {}
    while purge := (await session.exec(next_purge)).first():
        is_purged = col(Position.device_id) == purge.device_id
        if batch_start := batch_starts.get(purge.device_id):
            is_purged &= col(Position.ts) >= batch_start
        batch_end = await session.scalar(
            select(Position.ts)
            .where(is_purged)
            .order_by(col(Position.ts))
            .offset(PURGE_BATCH_SIZE)
            .limit(1)
        )
        if batch_end is None:
            await session.exec(delete(Position).where(is_purged))
            await session.delete(purge)
        else:
            await session.exec(delete(Position).where(is_purged, col(Position.ts) < batch_end))
            batch_starts[purge.device_id] = batch_end
        await session.commit()
