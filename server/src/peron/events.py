"""Events for /ws, sent to every API process by PostgreSQL NOTIFY when the transaction commits."""

from collections.abc import Iterable
from typing import NamedTuple, Self
from uuid import UUID

from sqlalchemy import ARRAY, Text, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from peron.schemas import Schema

EVENT_CHANNEL = "peron_events"
SESSION_TOPIC_PREFIX = "session:"


class Event(NamedTuple):
    topic: str
    message_json: str
    """What each subscriber of `topic` receives. PostgreSQL limits a payload to 8,000 bytes."""

    @classmethod
    def from_payload(cls, payload: str) -> Self:
        topic, _, message_json = payload.rpartition("\n")
        return cls(topic, message_json)

    def to_payload(self) -> str:
        return f"{self.topic}\n{self.message_json}"


def get_train_topic(trip_id: str) -> str:
    return f"train:{trip_id}"


def get_user_topic(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_topic(session_id: UUID) -> str:
    return f"{SESSION_TOPIC_PREFIX}{session_id}"


def build_train_event(trip_id: str, message: Schema) -> Event:
    """Return an event for the sockets that subscribe to `trip_id`."""
    return Event(get_train_topic(trip_id), message.model_dump_json())


def build_user_event(user_id: UUID, message: Schema) -> Event:
    """Return an event for the sockets that are authenticated as `user_id`."""
    return Event(get_user_topic(user_id), message.model_dump_json())


def build_revocation_event(session_id: UUID) -> Event:
    """Return an event that closes the sockets that authenticated with `session_id`."""
    return Event(get_session_topic(session_id), "")


async def publish_events(session: AsyncSession, events: Iterable[Event]) -> None:
    if payloads := [event.to_payload() for event in events]:
        payload = func.unnest(literal(payloads, ARRAY(Text))).column_valued("payload")
        await session.execute(select(func.pg_notify(EVENT_CHANNEL, payload)))
