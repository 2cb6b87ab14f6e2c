from datetime import date, datetime
from enum import StrEnum, auto
from typing import NamedTuple

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, false, true
from sqlalchemy.orm import Mapped, mapped_column

from peron.database import Base
from peron.stations.models import Station

BYTEWISE_TEXT = Text(collation="C")
"""For the keys of large indexes, which a locale's collation makes much slower to fill."""


class TrainCategory(StrEnum):
    INTERNATIONAL = auto()
    FAST = auto()
    REGIONAL = auto()
    SUBURBAN = auto()
    BUS = auto()


class TrainState(StrEnum):
    SCHEDULED = auto()
    RUNNING = auto()
    FINISHED = auto()
    CANCELLED = auto()


class CallTimes(NamedTuple):
    arrival: datetime
    departure: datetime


class Train(Base):
    """One run of a train number on one service date."""

    __tablename__ = "train"
    __table_args__ = (Index(None, "number", "run_date"),)

    # Written by the importer.
    trip_id: Mapped[str] = mapped_column(BYTEWISE_TEXT, primary_key=True)
    """`<run_date>_<number>`; further runs of that number append `_<origin>_<destination>`."""
    number: Mapped[str]
    category: Mapped[TrainCategory]
    run_date: Mapped[date] = mapped_column(index=True)
    origin_id: Mapped[str] = mapped_column(ForeignKey(Station.id))
    destination_id: Mapped[str] = mapped_column(ForeignKey(Station.id))
    sched_dep: Mapped[datetime]
    """Scheduled departure from the origin."""
    sched_arr: Mapped[datetime]
    """Scheduled arrival at the destination."""
    path_station_ids: Mapped[list[str]]
    """Every station on the way, in order: the stops and the stations between them."""
    feed_trip_id: Mapped[str]
    """GTFS `trip_id`, used only to match live updates."""
    schedule_hash: Mapped[str]
    """Digest of everything that the importer writes, to detect an unchanged train."""
    withdrawn: Mapped[bool] = mapped_column(server_default=false())
    """The train left the feed. It is in no list, but its rides and reports keep their train."""

    # Written by the live poll.
    cancelled: Mapped[bool] = mapped_column(server_default=false())
    live_updated_at: Mapped[datetime | None]
    position_at: Mapped[datetime | None]
    state: Mapped[TrainState] = mapped_column(server_default=TrainState.SCHEDULED.value)
    delay_min: Mapped[int | None]
    """Last known delay at the next stop, however old `live_updated_at` is."""
    next_station_id: Mapped[str | None] = mapped_column(ForeignKey(Station.id))
    next_sched_time: Mapped[datetime | None]
    """Arrival at the next stop, or the departure while the train stands there."""
    next_exp_time: Mapped[datetime | None]
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    progress: Mapped[float] = mapped_column(server_default="0")

    report_count: Mapped[int] = mapped_column(server_default="0")
    """Visible passenger reports, denormalised so that no list needs a second query."""


class StopTime(Base):
    """A train's call at a station. The origin has no arrival and the destination no departure."""

    __tablename__ = "stop_time"
    __table_args__ = (
        Index(None, "station_id", "sched_dep"),
        Index(None, "station_id", "sched_arr"),
        Index(None, "trip_id", "station_id"),
    )

    # No foreign keys: their checks would add a third to the time of an import. Stations are never
    # deleted, and `delete_trains` removes a train together with its stop times.
    trip_id: Mapped[str] = mapped_column(BYTEWISE_TEXT, primary_key=True)
    seq: Mapped[int] = mapped_column(primary_key=True)
    """Zero-based index along the train."""
    station_id: Mapped[str] = mapped_column(BYTEWISE_TEXT)
    path_index: Mapped[int]
    """Index of this stop in `Train.path_station_ids`."""
    sched_arr: Mapped[datetime | None]
    sched_dep: Mapped[datetime | None]
    can_board: Mapped[bool] = mapped_column(server_default=true())
    can_alight: Mapped[bool] = mapped_column(server_default=true())
    track: Mapped[str | None]
    feed_stop_id: Mapped[str]
    feed_stop_sequence: Mapped[int]

    exp_arr: Mapped[datetime | None]
    """Last known expected arrival; null when the live feed has given none."""
    exp_dep: Mapped[datetime | None]
    passed: Mapped[bool] = mapped_column(server_default=false())
    cancelled: Mapped[bool] = mapped_column(server_default=false())
    """The train skips this stop. A cancellation of the whole train is `Train.cancelled`."""

    @property
    def scheduled_times(self) -> CallTimes:
        """Both scheduled times; at the origin and the destination they are equal."""
        times = [instant for instant in (self.sched_arr, self.sched_dep) if instant]
        return CallTimes(times[0], times[-1])


class LiveFeed(Base):
    """The single row that records the outcome of the live polls."""

    __tablename__ = "live_feed"
    __table_args__ = (CheckConstraint("id", name="single_row"),)

    id: Mapped[bool] = mapped_column(primary_key=True, default=True)
    polled_at: Mapped[datetime]
    """Time of the last attempt."""
    updated_at: Mapped[datetime | None]
    """Header timestamp of the last applied message."""
    failure_count: Mapped[int] = mapped_column(default=0)
    """Consecutive failed polls."""
