from datetime import date
from typing import Literal

from pydantic import Field

from peron.schemas import LocalDateTime, Schema
from peron.stations.schemas import Station
from peron.trains.models import TrainCategory, TrainState


class TrainStatus(Schema):
    trip_id: str
    state: TrainState
    delay_min: int | None
    """Delay at the next stop (at the destination once finished); null without live data."""
    live_updated_at: LocalDateTime | None
    """Null without live data, which includes data older than 10 minutes."""
    lat: float | None
    """Estimated position; null unless the train is running."""
    lon: float | None
    position_at: LocalDateTime | None
    """Time of the live update behind the position; null when there is only the schedule."""
    next_station_id: str | None
    """The origin before departure; null once finished or cancelled."""


class StatusMessage(Schema):
    """A train's state, delay, next stop or position changed."""

    type: Literal["status"] = "status"
    trip_status: TrainStatus


class TrainSummary(TrainStatus):
    number: str
    category: TrainCategory
    run_date: date
    origin_id: str
    origin_name: str
    destination_id: str
    destination_name: str
    sched_dep: LocalDateTime
    """Scheduled departure from the origin."""
    sched_arr: LocalDateTime
    """Scheduled arrival at the destination."""
    next_station_name: str | None
    next_sched_time: LocalDateTime | None
    """Arrival at the next stop, or the departure while the train stands there."""
    next_exp_time: LocalDateTime | None
    progress: float
    """Share of the distance covered, from 0 to 1."""
    station_ids: list[str]
    """The train's stops, in order."""
    report_count: int


class StopTime(Schema):
    trip_id: str
    seq: int
    station_id: str
    station_name: str
    lat: float
    lon: float
    sched_arr: LocalDateTime | None
    """Null at the origin."""
    sched_dep: LocalDateTime | None
    """Null at the destination."""
    exp_arr: LocalDateTime | None
    exp_dep: LocalDateTime | None
    delay_min: int | None
    """Delay of the arrival, or of the departure at the origin."""
    track: str | None
    passed: bool
    cancelled: bool
    """The train skips this stop, or the whole train is cancelled."""
    path_index: int = Field(exclude=True)


class TrainDetail(TrainSummary):
    stops: list[StopTime]
    notice_ids: list[str]
    """The notices that affect the train, between `from` and `to` when the request names them."""
    live_data_available: bool
    path_station_ids: list[str] = Field(exclude=True)
    """Every station on the way, for matching notices."""


class TrainsResponse(Schema):
    trains: list[TrainSummary]
    live_data_available: bool


class BoardRow(Schema):
    trip_id: str
    number: str
    category: TrainCategory
    run_date: date
    origin_id: str
    origin_name: str
    destination_id: str
    destination_name: str
    sched_time: LocalDateTime
    exp_time: LocalDateTime | None
    delay_min: int | None
    """Delay at this station; null without live data."""
    live_updated_at: LocalDateTime | None
    track: str | None
    cancelled: bool


class BoardResponse(Schema):
    station: Station
    departures: list[BoardRow]
    arrivals: list[BoardRow]
    live_data_available: bool
