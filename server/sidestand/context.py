"""What a worker's requests, sockets and jobs share."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

import httpx2

from sidestand.clock import Clock
from sidestand.config import Settings
from sidestand.database import SessionFactory, create_database_engine, create_session_factory
from sidestand.gateways.tracker_platform import create_platform_client
from sidestand.services.ingest.position_writer import PositionWriter
from sidestand.signal_hub import SignalHub

# At the default thresholds, one batch of positions starts several garbage collections, and the full
# ones among them pause a worker that has many sockets for about 100 ms.
GC_THRESHOLDS = (20_000, 2, 2)


@dataclass(frozen=True)
class ServerContext:
    settings: Settings
    clock: Clock
    session_factory: SessionFactory
    autocommit_session_factory: SessionFactory
    platform_client: httpx2.AsyncClient
    signal_hub: SignalHub
    position_writer: PositionWriter


@asynccontextmanager
async def open_context(settings: Settings, clock: Clock) -> AsyncIterator[ServerContext]:
    """Connections open lazily, so a worker starts even while the database is down."""
    gc.set_threshold(*GC_THRESHOLDS)
    engine = create_database_engine(settings.database_url)
    session_factory = create_session_factory(engine)
    autocommit_engine = engine.execution_options(isolation_level="AUTOCOMMIT")
    signal_hub = SignalHub(settings.database_url)
    position_writer = PositionWriter(session_factory, clock, settings.service_time_zone)
    async with create_platform_client(settings) as platform_client, asyncio.TaskGroup() as tasks:
        listener = tasks.create_task(signal_hub.listen_forever())
        writer = tasks.create_task(position_writer.write_forever())
        yield ServerContext(
            settings=settings,
            clock=clock,
            session_factory=session_factory,
            autocommit_session_factory=create_session_factory(autocommit_engine),
            platform_client=platform_client,
            signal_hub=signal_hub,
            position_writer=position_writer,
        )
        listener.cancel()
        writer.cancel()
    await engine.dispose()
