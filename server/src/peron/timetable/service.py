"""Timetable search: the direct trains between two stations on one date."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from functools import cached_property

from sqlalchemy import bindparam, exists, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from peron.clock import get_day_bounds, get_instant, get_local_date
from peron.database import RowValues, fetch_rows
from peron.errors import ApiError, ErrorCode
from peron.stations.models import Station
from peron.stations.service import SameStationError, StationNotFoundError
from peron.timetable.models import DirectRoute, TimetableFeed
from peron.timetable.schemas import TimetableResponse, Trip
from peron.trains.freshness import (
    LIVE_FEED_UPDATED_AT,
    MAX_DELAY,
    UNKNOWN_DELAY_GRACE_PERIOD,
    get_delay_minutes,
    get_listing_deadline,
    is_live_feed_fresh,
    is_live_value_fresh,
)
from peron.trains.models import StopTime, Train

MAX_DAYS_AHEAD = 30
# One day beyond the searchable range is imported, so that the range is complete from midnight on.
FUTURE_DAY_COUNT = MAX_DAYS_AHEAD + 1
MAX_TRIP_DURATION = timedelta(days=2)

departure = StopTime.__table__.alias("departure")
arrival = StopTime.__table__.alias("arrival")
is_direct_route = exists().where(
    DirectRoute.from_id == bindparam("from_id"), DirectRoute.to_id == bindparam("to_id")
)

# The statements are built once: building one costs more than PostgreSQL needs to run it.
search_context = select(
    exists().where(Station.id == bindparam("from_id")).label("has_from_station"),
    exists().where(Station.id == bindparam("to_id")).label("has_to_station"),
    is_direct_route.label("is_direct_route"),
    # The imported window ends early when no worker has extended it.
    select(
        func.least(TimetableFeed.last_service_date, TimetableFeed.imported_on + FUTURE_DAY_COUNT)
    )
    .scalar_subquery()
    .label("last_imported_date"),
    LIVE_FEED_UPDATED_AT.scalar_subquery().label("feed_updated_at"),
).subquery()
DIRECT_TRIPS = (
    select(
        Train.trip_id,
        Train.number,
        Train.category,
        Train.run_date,
        Train.destination_id,
        Station.name.label("destination_name"),
        departure.c.sched_dep,
        arrival.c.sched_arr,
        departure.c.exp_dep,
        arrival.c.exp_arr,
        Train.live_updated_at,
        (Train.cancelled | departure.c.cancelled | arrival.c.cancelled).label("cancelled"),
        Train.report_count,
        # A PostgreSQL slice is one-based and includes both ends.
        Train.path_station_ids[departure.c.path_index + 1 : arrival.c.path_index + 1].label(
            "path_station_ids"
        ),
    )
    .join_from(departure, arrival, arrival.c.trip_id == departure.c.trip_id)
    .join(Train, Train.trip_id == departure.c.trip_id)
    .join(Station, Station.id == Train.destination_id)
    .where(
        # PostgreSQL evaluates this first, and reads no stop time when it is false.
        is_direct_route,
        departure.c.station_id == bindparam("from_id"),
        departure.c.sched_dep >= bindparam("earliest_sched_dep"),
        departure.c.sched_dep < bindparam("end"),
        func.greatest(departure.c.sched_dep, departure.c.exp_dep) >= bindparam("earliest_exp_dep"),
        departure.c.can_board,
        arrival.c.station_id == bindparam("to_id"),
        # The bounds on the arrival let PostgreSQL read both sides by index range.
        arrival.c.sched_arr >= bindparam("earliest_sched_dep"),
        arrival.c.sched_arr < bindparam("latest_sched_arr"),
        arrival.c.can_alight,
        arrival.c.seq > departure.c.seq,
        ~Train.withdrawn,
    )
)
trip_rows = DIRECT_TRIPS.subquery()
# One round trip: every row holds the context, and a search without trips has one row.
SEARCH = (
    select(search_context, trip_rows)
    .outerjoin_from(search_context, trip_rows, true())
    .order_by(trip_rows.c.sched_dep, trip_rows.c.sched_arr, trip_rows.c.trip_id)
)
FIRST_DEPARTURE = DIRECT_TRIPS.with_only_columns(func.min(departure.c.sched_dep))


class DateOutOfRangeError(ApiError):
    status_code = 422
    code = ErrorCode.DATE_OUT_OF_RANGE


class TimetableNotPublishedError(ApiError):
    status_code = 404
    code = ErrorCode.TIMETABLE_NOT_PUBLISHED


@dataclass(frozen=True)
class TimetableSearch:
    from_id: str
    to_id: str
    local_date: date
    local_time: time = time.min

    @cached_property
    def start(self) -> datetime:
        return get_instant(self.local_date, self.local_time)

    def build_parameters(self, start: datetime, end: datetime) -> dict[str, object]:
        """Return the parameters of `DIRECT_TRIPS` for scheduled departures in [start, end)."""
        return {
            "from_id": self.from_id,
            "to_id": self.to_id,
            "earliest_sched_dep": start,
            "earliest_exp_dep": start,
            "end": end,
            "latest_sched_arr": end + MAX_TRIP_DURATION,
        }


def build_trip(row: RowValues, has_live_values: bool) -> Trip:
    if not has_live_values:
        row.update(exp_dep=None, exp_arr=None, live_updated_at=None)
    row.update(
        delay_min=get_delay_minutes(row["sched_dep"], row["exp_dep"]),
        arrival_delay_min=get_delay_minutes(row["sched_arr"], row["exp_arr"]),
        notice_ids=[],
    )
    return Trip.model_validate(row)


def is_still_due(row: RowValues, start: datetime, now: datetime) -> bool:
    """Return whether a train scheduled before `start` has not left and can leave after `start`."""
    is_fresh = is_live_value_fresh(row["live_updated_at"], now)
    if row["exp_dep"] is None and row["sched_dep"] > now:
        return False
    deadline = get_listing_deadline(row["sched_dep"], row["exp_dep"], is_fresh, row["cancelled"])
    return deadline >= max(start, now)


async def fetch_search_rows(
    session: AsyncSession, search: TimetableSearch, now: datetime
) -> list[RowValues]:
    _, day_end = get_day_bounds(search.local_date)
    parameters = search.build_parameters(search.start, day_end)
    if search.local_date == get_local_date(now):
        parameters["earliest_sched_dep"] = search.start - MAX_DELAY
        parameters["earliest_exp_dep"] = search.start - UNKNOWN_DELAY_GRACE_PERIOD
    return await fetch_rows(session, SEARCH, parameters)


def build_trips(rows: list[RowValues], search: TimetableSearch, now: datetime) -> list[Trip]:
    is_today = search.local_date == get_local_date(now)
    trips: dict[str, Trip] = {}
    for row in rows:
        # A train that calls at a station twice matches twice; its first match is listed.
        if row["trip_id"] is None or row["trip_id"] in trips:
            continue
        if row["sched_dep"] >= search.start or is_still_due(row, search.start, now):
            has_live_values = is_today and is_live_value_fresh(row["live_updated_at"], now)
            trips[row["trip_id"]] = build_trip(row, has_live_values)
    return list(trips.values())


async def find_next_date(
    session: AsyncSession, search: TimetableSearch, last_date: date
) -> date | None:
    _, start = get_day_bounds(search.local_date)
    _, end = get_day_bounds(last_date)
    first_departure = await session.scalar(FIRST_DEPARTURE, search.build_parameters(start, end))
    return get_local_date(first_departure) if first_departure else None


async def search_timetable(
    session: AsyncSession, search: TimetableSearch, now: datetime
) -> TimetableResponse:
    today = get_local_date(now)
    last_date = today + timedelta(days=MAX_DAYS_AHEAD)
    if search.from_id == search.to_id:
        raise SameStationError(search.from_id)
    if not today <= search.local_date <= last_date:
        raise DateOutOfRangeError(
            f"date={search.local_date} is outside the range {today}..{last_date}"
        )

    rows = await fetch_search_rows(session, search, now)
    context = rows[0]
    if not context["has_from_station"]:
        raise StationNotFoundError(search.from_id)
    if not context["has_to_station"]:
        raise StationNotFoundError(search.to_id)
    last_date = min(last_date, context["last_imported_date"] or last_date)
    if search.local_date > last_date:
        raise TimetableNotPublishedError(
            f"date={search.local_date} is after the last imported date {last_date}"
        )

    trips = build_trips(rows, search, now)
    can_have_next_date = not trips and context["is_direct_route"]
    return TimetableResponse(
        trips=trips,
        next_date=await find_next_date(session, search, last_date) if can_have_next_date else None,
        live_data_available=is_live_feed_fresh(context["feed_updated_at"], now),
    )
