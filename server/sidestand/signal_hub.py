"""Hands the signals of all workers to this worker's sockets, over one LISTEN connection."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import UUID

import psycopg

from sidestand.database import CONNECTION_OPTIONS
from sidestand.services.signals import SIGNAL_CHANNEL, Signal, parse_signal

RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class Subscription:
    """One socket's pending signals. Repeats coalesce, so a slow client costs no memory."""

    def __init__(self) -> None:
        self._pending: set[Signal] = set()
        self._has_pending = asyncio.Event()

    def add_signals(self, *signals: Signal) -> None:
        self._pending.update(signals)
        self._has_pending.set()

    async def wait_for_signals(self, timeout_seconds: float) -> set[Signal]:
        """Take the pending signals. The set is empty after a timeout."""
        with suppress(TimeoutError):
            async with asyncio.timeout(timeout_seconds):
                await self._has_pending.wait()
        self._has_pending.clear()
        signals, self._pending = self._pending, set()
        return signals


class SignalHub:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions: dict[UUID, set[Subscription]] = {}
        self.is_listening = asyncio.Event()

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        self._subscriptions.setdefault(user_id, set()).add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[user_id].remove(subscription)
            if not self._subscriptions[user_id]:
                del self._subscriptions[user_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.Error as error:
                logger.warning("The signal listener has no database connection: %s", error)
            self.is_listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url, autocommit=True, **CONNECTION_OPTIONS
        ) as connection:
            await connection.execute(f"LISTEN {SIGNAL_CHANNEL}")
            # Any signal may have been missed while there was no connection.
            for subscriptions in self._subscriptions.values():
                for subscription in subscriptions:
                    subscription.add_signals(*Signal)
            self.is_listening.set()
            async for notification in connection.notifies():
                self._dispatch(notification.payload)

    def _dispatch(self, payload: str) -> None:
        try:
            user_id, signal = parse_signal(payload)
        except ValueError:
            # During an upgrade, a newer worker can send a signal that this one does not know.
            logger.warning("Ignored the unknown signal %r", payload)
            return
        for subscription in self._subscriptions.get(user_id, ()):
            subscription.add_signals(signal)
