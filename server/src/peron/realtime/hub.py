"""Receives the events of all processes, and queues each for this process's subscribers."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Awaitable, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from typing import NamedTuple

import psycopg
import structlog
from fastapi import status

from peron.database import CONNECTION_PARAMETERS
from peron.events import EVENT_CHANNEL, SESSION_TOPIC_PREFIX, Event

MAX_QUEUED_MESSAGES = 256
RECONNECT_INTERVAL_SECONDS = 1
LISTENER_WAIT_TIMEOUT_SECONDS = 2

logger = structlog.get_logger()


class CloseFrame(NamedTuple):
    code: int
    reason: str


EVENTS_INTERRUPTED = CloseFrame(status.WS_1013_TRY_AGAIN_LATER, "the database is unavailable")
SESSION_REVOKED = CloseFrame(status.WS_1008_POLICY_VIOLATION, "the session was revoked")
QUEUE_OVERFLOW = CloseFrame(
    status.WS_1008_POLICY_VIOLATION, f"more than {MAX_QUEUED_MESSAGES} messages are unread"
)


class Subscriber:
    """One socket's outgoing queue. Nothing here waits, so a slow socket delays no other."""

    def __init__(self) -> None:
        self.topics: set[str] = set()
        self.queue: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGES)
        self.close_frame: asyncio.Future[CloseFrame] = asyncio.get_running_loop().create_future()

    def enqueue_message(self, message_json: str) -> None:
        try:
            self.queue.put_nowait(message_json)
        except asyncio.QueueFull:
            self.request_close(QUEUE_OVERFLOW)

    def request_close(self, close_frame: CloseFrame) -> None:
        if not self.close_frame.done():
            self.close_frame.set_result(close_frame)


class EventHub:
    def __init__(self, on_disconnect: Callable[[], Awaitable[None]]) -> None:
        self.on_disconnect = on_disconnect
        self.subscribers: set[Subscriber] = set()
        self.subscribers_by_topic: dict[str, set[Subscriber]] = defaultdict(set)
        self.listening = asyncio.Event()

    @contextmanager
    def register_subscriber(self) -> Iterator[Subscriber]:
        subscriber = Subscriber()
        self.subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            self.subscribers.remove(subscriber)
            for topic in list(subscriber.topics):
                self.unsubscribe_topic(subscriber, topic)

    def subscribe_topic(self, subscriber: Subscriber, topic: str) -> None:
        subscriber.topics.add(topic)
        self.subscribers_by_topic[topic].add(subscriber)

    def unsubscribe_topic(self, subscriber: Subscriber, topic: str) -> None:
        subscriber.topics.discard(topic)
        self.subscribers_by_topic[topic].discard(subscriber)
        if not self.subscribers_by_topic[topic]:
            del self.subscribers_by_topic[topic]

    def dispatch_event(self, event: Event) -> None:
        is_revocation = event.topic.startswith(SESSION_TOPIC_PREFIX)
        for subscriber in self.subscribers_by_topic.get(event.topic, ()):
            if is_revocation:
                subscriber.request_close(SESSION_REVOKED)
            else:
                subscriber.enqueue_message(event.message_json)

    async def wait_until_listening(self) -> bool:
        """Return whether events are being received, after a short wait if they are not."""
        with suppress(TimeoutError):
            async with asyncio.timeout(LISTENER_WAIT_TIMEOUT_SECONDS):
                await self.listening.wait()
        return self.listening.is_set()

    @asynccontextmanager
    async def run_listener(self, database_url: str) -> AsyncIterator[None]:
        task = asyncio.create_task(self.listen_with_reconnects(database_url))
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    async def listen_with_reconnects(self, database_url: str) -> None:
        while True:
            try:
                await self.listen_for_events(database_url)
            except psycopg.Error as error:
                logger.error("event_listener_disconnected", cause=type(error).__name__)
            # NOTIFY has no replay, so close every socket; its app reconnects and refetches.
            self.listening.clear()
            for subscriber in self.subscribers:
                subscriber.request_close(EVENTS_INTERRUPTED)
            await self.on_disconnect()
            await asyncio.sleep(RECONNECT_INTERVAL_SECONDS)

    async def listen_for_events(self, database_url: str) -> None:
        async with await psycopg.AsyncConnection.connect(
            database_url,
            autocommit=True,
            application_name="peron-listener",
            **CONNECTION_PARAMETERS,
        ) as connection:
            await connection.execute(f"LISTEN {EVENT_CHANNEL}")
            self.listening.set()
            async for notification in connection.notifies():
                self.dispatch_event(Event.from_payload(notification.payload))
                # A live poll sends an event for every train at once; let requests run in between.
                await asyncio.sleep(0)
