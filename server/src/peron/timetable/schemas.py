from datetime import date

from pydantic import Field

from peron.schemas import LocalDateTime, Schema
from peron.trains.models import TrainCategory


class Trip(Schema):
    trip_id: str
    number: str
    category: TrainCategory
    run_date: date
    destination_id: str
    """The train's last stop, which can lie beyond the to-station."""
    destination_name: str
    sched_dep: LocalDateTime
    sched_arr: LocalDateTime
    exp_dep: LocalDateTime | None
    exp_arr: LocalDateTime | None
    delay_min: int | None
    """Delay at the from-station; null without live data, and on every date but today."""
    arrival_delay_min: int | None
    """Delay at the to-station."""
    live_updated_at: LocalDateTime | None
    cancelled: bool
    """The train is cancelled, or skips one of the two stations."""
    report_count: int
    notice_ids: list[str]
    """The notices that affect the train between the two stations."""
    path_station_ids: list[str] = Field(exclude=True)
    """The stations from the from-station to the to-station, for matching notices."""


class TimetableResponse(Schema):
    trips: list[Trip]
    next_date: date | None
    """When `trips` is empty, the next searchable date with a direct train, if any."""
    live_data_available: bool
