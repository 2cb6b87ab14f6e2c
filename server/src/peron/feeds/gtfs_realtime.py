"""Parses a GTFS-Realtime TripUpdates message into plain values. An absent field is None."""

from collections import Counter
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from enum import StrEnum, auto
from typing import Any

from google.protobuf.message import DecodeError
from google.protobuf.unknown_fields import UnknownFieldSet
from google.transit import gtfs_realtime_pb2

from peron.feeds.errors import FeedError

MAX_CLOCK_SKEW = timedelta(minutes=5)
MAX_POSIX_TIME = datetime(3000, 1, 1, tzinfo=UTC).timestamp()

TripDescriptor = gtfs_realtime_pb2.TripDescriptor
StopTimeUpdateMessage = gtfs_realtime_pb2.TripUpdate.StopTimeUpdate
CANCELLING_RELATIONSHIPS = (TripDescriptor.CANCELED, TripDescriptor.DELETED)


class DropReason(StrEnum):
    UNSUPPORTED_RELATIONSHIP = auto()
    INVALID_VALUE = auto()
    UNKNOWN_TRIP = auto()
    STOP_MISMATCH = auto()


class UnusableUpdateError(Exception):
    """One trip update cannot be applied. The rest of the message still can."""

    def __init__(self, reason: DropReason) -> None:
        super().__init__(f"trip update dropped: {reason}")
        self.reason = reason


@dataclass(frozen=True)
class StopEvent:
    time: datetime | None = None
    delay: timedelta | None = None

    def get_delay(self, scheduled: datetime) -> timedelta | None:
        """Return the deviation from `scheduled`. `time` takes precedence over `delay`."""
        return self.time - scheduled if self.time else self.delay


@dataclass(frozen=True)
class StopUpdate:
    stop_sequence: int | None = None
    stop_id: str | None = None
    arrival: StopEvent = StopEvent()
    departure: StopEvent = StopEvent()
    is_skipped: bool = False
    has_no_data: bool = False


@dataclass(frozen=True)
class TripUpdate:
    feed_trip_id: str
    start_date: date | None = None
    is_cancelled: bool = False
    measured_at: datetime | None = None
    delay: timedelta | None = None
    stop_updates: tuple[StopUpdate, ...] = ()


@dataclass(frozen=True)
class LiveMessage:
    updated_at: datetime
    trip_updates: list[TripUpdate]
    drop_counts: Counter[DropReason]


def parse_posix_time(seconds: int) -> datetime | None:
    """Return None for 0, which is what an absent field reads as."""
    if not 0 <= seconds < MAX_POSIX_TIME:
        raise ValueError(f"{seconds} is not a POSIX time in seconds")
    return datetime.fromtimestamp(seconds, UTC) if seconds else None


def parse_delay(message: Any) -> timedelta | None:
    return timedelta(seconds=message.delay) if message.HasField("delay") else None


def parse_stop_event(message: Any) -> StopEvent:
    return StopEvent(parse_posix_time(message.time), parse_delay(message))


def parse_stop_update(message: Any) -> StopUpdate:
    return StopUpdate(
        stop_sequence=message.stop_sequence if message.HasField("stop_sequence") else None,
        stop_id=message.stop_id or None,
        arrival=parse_stop_event(message.arrival),
        departure=parse_stop_event(message.departure),
        is_skipped=message.schedule_relationship == StopTimeUpdateMessage.SKIPPED,
        has_no_data=message.schedule_relationship == StopTimeUpdateMessage.NO_DATA,
    )


def parse_trip_update(message: Any) -> TripUpdate:
    trip = message.trip
    is_cancelled = trip.schedule_relationship in CANCELLING_RELATIONSHIPS
    # A relationship newer than the bindings becomes an unknown field and reads as SCHEDULED.
    unknown_fields: Any = UnknownFieldSet(trip)
    is_scheduled = trip.schedule_relationship == TripDescriptor.SCHEDULED and all(
        field.field_number != TripDescriptor.SCHEDULE_RELATIONSHIP_FIELD_NUMBER
        for field in unknown_fields
    )
    if not is_scheduled and not is_cancelled:
        raise UnusableUpdateError(DropReason.UNSUPPORTED_RELATIONSHIP)
    # A string field that is not valid UTF-8 reads as bytes.
    if not isinstance(trip.trip_id, str) or not trip.trip_id.isprintable():
        raise UnusableUpdateError(DropReason.INVALID_VALUE)
    try:
        return TripUpdate(
            feed_trip_id=trip.trip_id,
            start_date=date.fromisoformat(trip.start_date) if trip.start_date else None,
            is_cancelled=is_cancelled,
            measured_at=parse_posix_time(message.timestamp),
            delay=parse_delay(message),
            stop_updates=tuple(map(parse_stop_update, message.stop_time_update)),
        )
    except (ValueError, TypeError) as error:
        raise UnusableUpdateError(DropReason.INVALID_VALUE) from error


def parse_live_message(content: bytes, now: datetime) -> LiveMessage:
    """Parse a `FeedMessage`, or raise `FeedError`."""
    try:
        message = gtfs_realtime_pb2.FeedMessage.FromString(content)
        updated_at = parse_posix_time(message.header.timestamp)
    except (DecodeError, ValueError) as error:
        raise FeedError(f"the live feed is not a GTFS-Realtime message: {error}") from error
    if updated_at is None:
        raise FeedError("the live feed has no header.timestamp")
    if updated_at > now + MAX_CLOCK_SKEW:
        raise FeedError(f"header.timestamp={updated_at.isoformat()} is in the future")

    live_message = LiveMessage(updated_at, trip_updates=[], drop_counts=Counter())
    for entity in message.entity:
        if entity.HasField("trip_update") and not entity.is_deleted:
            try:
                live_message.trip_updates.append(parse_trip_update(entity.trip_update))
            except UnusableUpdateError as error:
                live_message.drop_counts[error.reason] += 1
    return live_message
