"""Posting stored commands to the tracker platform, until it accepts them or they time out."""

import asyncio
from datetime import datetime, timedelta

import httpx2
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.gateways.tracker_platform import REQUEST_TIMEOUT_SECONDS, post_command
from sidestand.models.command import Command
from sidestand.schemas.command import OutboundCommand
from sidestand.services.commands import COMMAND_TIMEOUT, IS_SENT

# Longer than a request, so that no two workers post one command at the same time.
RETRY_INTERVAL = timedelta(seconds=REQUEST_TIMEOUT_SECONDS + 1)
DELIVERY_BATCH_SIZE = 100


async def deliver_commands(
    session: AsyncSession, platform_client: httpx2.AsyncClient, now: datetime
) -> None:
    """Post the commands that are due, and commit.

    No lock is held during a request, because the acknowledgement can arrive before the reply.
    """
    commands = await claim_due_commands(session, now)
    await session.commit()
    outcomes = await asyncio.gather(*(post_command(platform_client, item) for item in commands))
    for command, is_accepted in zip(commands, outcomes, strict=True):
        if is_accepted:
            await session.exec(
                update(Command).where(col(Command.id) == command.id).values(next_attempt_at=None)
            )
            await session.commit()


async def claim_due_commands(session: AsyncSession, now: datetime) -> list[OutboundCommand]:
    due_commands = await session.exec(
        select(Command)
        .where(IS_SENT, col(Command.next_attempt_at) <= now)
        .where(Command.sent_at > now - COMMAND_TIMEOUT)
        .order_by(col(Command.next_attempt_at))
        .limit(DELIVERY_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    claimed = []
    for command in due_commands:
        deadline = command.sent_at + COMMAND_TIMEOUT
        claimed.append(OutboundCommand(**command.model_dump(), deadline=deadline))
        command.next_attempt_at = now + RETRY_INTERVAL
    return claimed
