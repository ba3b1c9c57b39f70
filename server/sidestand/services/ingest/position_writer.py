"""Group commit: the requests that arrive during one transaction share the next one."""

import asyncio
from collections.abc import Sequence
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sidestand.clock import Clock
from sidestand.database import DATABASE_UNAVAILABLE_ERRORS, POOL_SIZE, SessionFactory
from sidestand.schemas.platform import IngestResult
from sidestand.services.expiry import get_service_date
from sidestand.services.ingest.positions import record_positions
from sidestand.services.ingest.records import Outcome, build_result

# A group of this many records gains nothing from growing, so the next one starts at once.
FULL_GROUP_RECORD_COUNT = 200
# The longest that a transaction, which may be waiting for a device's lock, delays the next one.
MAX_GROUP_DELAY_SECONDS = 0.05
# A backlog of positions leaves the rest of the pool to alarms and riders.
MAX_TRANSACTION_COUNT = POOL_SIZE // 2


class PendingBatch(NamedTuple):
    records: Sequence[object]
    outcomes: asyncio.Future[list[Outcome]]


class PositionWriter:
    def __init__(
        self, session_factory: SessionFactory, clock: Clock, service_time_zone: ZoneInfo
    ) -> None:
        self._session_factory = session_factory
        self._clock = clock
        self._service_time_zone = service_time_zone
        self._queue: asyncio.Queue[PendingBatch] = asyncio.Queue()

    async def write_batch(self, records: Sequence[object]) -> IngestResult:
        """Return once `records` are committed, or raise the error of their transaction."""
        batch = PendingBatch(records, asyncio.get_running_loop().create_future())
        self._queue.put_nowait(batch)
        return build_result(await batch.outcomes)

    async def write_forever(self) -> None:
        transaction_slots = asyncio.Semaphore(MAX_TRANSACTION_COUNT)
        async with asyncio.TaskGroup() as tasks:
            while True:
                await transaction_slots.acquire()
                group = [await self._queue.get()]
                record_count = len(group[0].records)
                while record_count < FULL_GROUP_RECORD_COUNT and not self._queue.empty():
                    group.append(self._queue.get_nowait())
                    record_count += len(group[-1].records)
                transaction = tasks.create_task(self._write_group(group))
                transaction.add_done_callback(lambda _task: transaction_slots.release())
                if record_count < FULL_GROUP_RECORD_COUNT:
                    await asyncio.wait([transaction], timeout=MAX_GROUP_DELAY_SECONDS)

    async def _write_group(self, group: list[PendingBatch]) -> None:
        try:
            outcomes = await self._commit([record for batch in group for record in batch.records])
        except Exception as error:
            # An error that one request's record caused must not fail the other requests.
            should_split = len(group) > 1 and not isinstance(error, DATABASE_UNAVAILABLE_ERRORS)
            for batch in group:
                if should_split:
                    await self._write_group([batch])
                elif not batch.outcomes.cancelled():
                    batch.outcomes.set_exception(error)
            return
        start = 0
        for batch in group:
            stop = start + len(batch.records)
            if not batch.outcomes.cancelled():
                batch.outcomes.set_result(outcomes[start:stop])
            start = stop

    async def _commit(self, records: Sequence[object]) -> list[Outcome]:
        now = self._clock()
        today = get_service_date(now, self._service_time_zone)
        async with self._session_factory() as session:
            outcomes = await record_positions(session, records, now, today)
            await session.commit()
        return outcomes
