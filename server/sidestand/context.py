"""What a worker's requests, sockets and jobs share."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

import httpx2

from sidestand.clock import Clock
from sidestand.config import Settings
from sidestand.database import SessionFactory, create_database_engine, create_session_factory
from sidestand.gateways.tracker_platform import create_platform_client
from sidestand.signal_hub import SignalHub


@dataclass(frozen=True)
class ServerContext:
    settings: Settings
    clock: Clock
    session_factory: SessionFactory
    platform_client: httpx2.AsyncClient
    signal_hub: SignalHub


@asynccontextmanager
async def open_context(settings: Settings, clock: Clock) -> AsyncIterator[ServerContext]:
    """Connections open lazily, so a worker starts even while the database is down."""
    engine = create_database_engine(settings.database_url)
    signal_hub = SignalHub(settings.database_url)
    async with create_platform_client(settings) as platform_client, asyncio.TaskGroup() as tasks:
        listener = tasks.create_task(signal_hub.listen_forever())
        yield ServerContext(
            settings, clock, create_session_factory(engine), platform_client, signal_hub
        )
        listener.cancel()
    await engine.dispose()
