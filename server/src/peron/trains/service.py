"""Reads of trains. The worker has already written their status."""

from collections.abc import Mapping
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, Executable, bindparam, delete, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from peron.clock import get_day_bounds, get_local_date
from peron.database import RowValues, build_membership_filter, fetch_rows
from peron.errors import ApiError, ErrorCode
from peron.stations.models import Station
from peron.trains import schemas
from peron.trains.freshness import (
    LIVE_FEED_UPDATED_AT,
    get_delay_minutes,
    is_live_feed_fresh,
    is_live_value_fresh,
)
from peron.trains.models import StopTime, Train, TrainState

PAST_DAY_COUNT = 2
"""A late night train can still be running this many days after its `run_date`."""

Origin = aliased(Station, name="origin")
Destination = aliased(Station, name="destination")
NextStation = aliased(Station, name="next_station")

TRAIN_SUMMARIES = (
    select(
        *(
            column
            for column in Train.__table__.c
            if column.key in schemas.TrainSummary.model_fields
        ),
        Origin.name.label("origin_name"),
        Destination.name.label("destination_name"),
        NextStation.name.label("next_station_name"),
        func.array(
            select(StopTime.station_id)
            .where(StopTime.trip_id == Train.trip_id)
            .order_by(StopTime.seq)
            .scalar_subquery()
        ).label("station_ids"),
    )
    .join_from(Train, Origin, Origin.id == Train.origin_id)
    .join(Destination, Destination.id == Train.destination_id)
    .outerjoin(NextStation, NextStation.id == Train.next_station_id)
    .order_by(func.length(Train.number), Train.number, Train.trip_id)
)
RECENT_TRAINS = TRAIN_SUMMARIES.where(
    ~Train.withdrawn, Train.run_date.between(bindparam("first_run_date"), bindparam("today"))
)
RUNNING_TRAINS = RECENT_TRAINS.where(Train.state == TrainState.RUNNING)
TODAYS_RUNS = RECENT_TRAINS.where(
    Train.number == bindparam("number"),
    or_(
        Train.run_date == bindparam("today"),
        Train.sched_dep >= bindparam("day_start"),
        Train.state == TrainState.SCHEDULED,
        Train.state == TrainState.RUNNING,
        Train.cancelled & (Train.sched_arr > bindparam("now")),
    ),
)
TRAIN_DETAIL = TRAIN_SUMMARIES.add_columns(
    Train.path_station_ids, LIVE_FEED_UPDATED_AT.scalar_subquery().label("feed_updated_at")
).where(Train.trip_id == bindparam("trip_id"))
STOPS = (
    select(StopTime.__table__, Station.name.label("station_name"), Station.lat, Station.lon)
    .join_from(StopTime, Station, Station.id == StopTime.station_id)
    .where(StopTime.trip_id == bindparam("trip_id"))
    .order_by(StopTime.seq)
)


class TrainNotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.TRAIN_NOT_FOUND

    def __init__(self, trip_id: str) -> None:
        super().__init__(f"no train has tripId={trip_id!r}")


async def get_train(session: AsyncSession, trip_id: str) -> Train:
    train = await session.get(Train, trip_id)
    if train is None:
        raise TrainNotFoundError(trip_id)
    return train


async def delete_trains(session: AsyncSession, *conditions: ColumnElement[bool]) -> int:
    """Delete the matching trains with their stop times, and return how many there were."""
    deleted = await session.scalars(delete(Train).where(*conditions).returning(Train.trip_id))
    trip_ids = deleted.all()
    await session.execute(
        delete(StopTime).where(build_membership_filter(StopTime.trip_id, trip_ids))
    )
    return len(trip_ids)


def build_train_status(train: Train, now: datetime) -> schemas.TrainStatus:
    status = schemas.TrainStatus.model_validate(train)
    if not is_live_value_fresh(train.live_updated_at, now):
        status.delay_min = status.live_updated_at = None
    return status


def build_train_summary(row: RowValues, now: datetime) -> schemas.TrainSummary:
    if not is_live_value_fresh(row["live_updated_at"], now):
        row.update(delay_min=None, live_updated_at=None, next_exp_time=None)
    return schemas.TrainSummary.model_validate(row)


async def fetch_train_summaries(
    session: AsyncSession,
    now: datetime,
    statement: Executable,
    parameters: Mapping[str, object] | None = None,
) -> list[schemas.TrainSummary]:
    """Run `statement`, which is `TRAIN_SUMMARIES` with a filter."""
    rows = await fetch_rows(session, statement, parameters)
    return [build_train_summary(row, now) for row in rows]


def build_run_date_parameters(now: datetime) -> dict[str, object]:
    today = get_local_date(now)
    return {"first_run_date": today - timedelta(days=PAST_DAY_COUNT), "today": today}


async def list_running_trains(session: AsyncSession, now: datetime) -> list[schemas.TrainSummary]:
    return await fetch_train_summaries(session, now, RUNNING_TRAINS, build_run_date_parameters(now))


async def find_todays_runs(
    session: AsyncSession, number: str, now: datetime
) -> list[schemas.TrainSummary]:
    """Return the runs of `number` that belong to today or have not finished.

    The first is the one that a saved number means: the run with the plain `trip_id`, and among
    those the earliest that has not ended.
    """
    day_start, _ = get_day_bounds(get_local_date(now))
    parameters = {"number": number, "day_start": day_start, "now": now}
    runs = await fetch_train_summaries(
        session, now, TODAYS_RUNS, build_run_date_parameters(now) | parameters
    )

    def get_rank(run: schemas.TrainSummary) -> tuple[bool, bool, datetime]:
        is_secondary = run.trip_id != f"{run.run_date}_{run.number}"
        has_ended = run.state is TrainState.FINISHED or (
            run.state is TrainState.CANCELLED and run.sched_arr <= now
        )
        return is_secondary, has_ended, run.sched_dep

    return sorted(runs, key=get_rank)


def build_stop(row: RowValues, train: schemas.TrainSummary) -> schemas.StopTime:
    if train.live_updated_at is None:
        row.update(exp_arr=None, exp_dep=None)
    if row["exp_arr"]:
        row["delay_min"] = get_delay_minutes(row["sched_arr"], row["exp_arr"])
    else:
        row["delay_min"] = get_delay_minutes(row["sched_dep"], row["exp_dep"])
    row["cancelled"] |= train.state is TrainState.CANCELLED
    return schemas.StopTime.model_validate(row)


async def get_train_detail(
    session: AsyncSession, trip_id: str, now: datetime
) -> schemas.TrainDetail:
    parameters = {"trip_id": trip_id}
    train_rows = await fetch_rows(session, TRAIN_DETAIL, parameters)
    if not train_rows:
        raise TrainNotFoundError(trip_id)
    [train_row] = train_rows
    summary = build_train_summary(train_row, now)
    stops = [build_stop(row, summary) for row in await fetch_rows(session, STOPS, parameters)]
    return schemas.TrainDetail(
        **dict(summary),
        stops=stops,
        notice_ids=[],
        live_data_available=is_live_feed_fresh(train_row["feed_updated_at"], now),
        path_station_ids=train_row["path_station_ids"],
    )
