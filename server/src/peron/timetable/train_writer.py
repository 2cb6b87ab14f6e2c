"""Bulk writes of dated trains and their stop times."""

from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from typing import NamedTuple, cast

import psycopg
from psycopg import sql
from sqlalchemy import column, delete, select, table, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from peron.database import build_membership_filter
from peron.timetable.expansion import DatedTrain
from peron.trains.models import StopTime, Train, TrainState

# Column names and PostgreSQL types of the binary COPY, in the order of the rows below.
TRAIN_COLUMNS = {
    "trip_id": "text",
    "number": "text",
    "category": "varchar",
    "run_date": "date",
    "origin_id": "text",
    "destination_id": "text",
    "sched_dep": "timestamptz",
    "sched_arr": "timestamptz",
    "path_station_ids": "text[]",
    "feed_trip_id": "text",
    "schedule_hash": "text",
    "state": "varchar",
    "next_station_id": "text",
    "next_sched_time": "timestamptz",
    "progress": "float8",
}
STOP_TIME_COLUMNS = {
    "trip_id": "text",
    "seq": "int4",
    "station_id": "text",
    "path_index": "int4",
    "sched_arr": "timestamptz",
    "sched_dep": "timestamptz",
    "can_board": "bool",
    "can_alight": "bool",
    "feed_stop_id": "text",
    "feed_stop_sequence": "int4",
    "exp_arr": "timestamptz",
    "exp_dep": "timestamptz",
    "cancelled": "bool",
    "passed": "bool",
}
STAGED_TRAINS = table("staged_train", *map(column, TRAIN_COLUMNS))

Row = tuple[object, ...]


class LiveStopValues(NamedTuple):
    exp_arr: datetime | None = None
    exp_dep: datetime | None = None
    cancelled: bool = False


NO_LIVE_VALUES = LiveStopValues()

LiveValuesByStation = dict[str, LiveStopValues]


class TrainWrite(NamedTuple):
    train: DatedTrain
    times: list[datetime]
    live_values: LiveValuesByStation
    is_finished: bool
    """The run is in the past and never had live data, so no live step needs to load it."""


def build_train_row(write: TrainWrite) -> Row:
    schedule = write.train.schedule
    origin_id, sched_dep, sched_arr = schedule.station_ids[0], write.times[1], write.times[-2]
    status = (
        (TrainState.FINISHED.value, None, None, 1.0)
        if write.is_finished
        else (TrainState.SCHEDULED.value, origin_id, sched_dep, 0.0)
    )
    return (
        write.train.trip_id,
        schedule.trip.number,
        schedule.category.value,
        write.train.run_date,
        origin_id,
        schedule.station_ids[-1],
        sched_dep,
        sched_arr,
        schedule.path.station_ids,
        schedule.trip.trip_id,
        schedule.schedule_hash,
        *status,
    )


def build_stop_time_rows(write: TrainWrite) -> Iterator[Row]:
    schedule = write.train.schedule
    last_seq = len(schedule.station_ids) - 1
    for seq, stop_time in enumerate(schedule.trip.stop_times):
        station_id = schedule.station_ids[seq]
        live_values = write.live_values.get(station_id, NO_LIVE_VALUES)
        has_arrival, has_departure = seq > 0, seq < last_seq
        yield (
            write.train.trip_id,
            seq,
            station_id,
            schedule.path.stop_indexes[seq],
            write.times[2 * seq] if has_arrival else None,
            write.times[2 * seq + 1] if has_departure else None,
            stop_time.can_board,
            stop_time.can_alight,
            stop_time.stop_id,
            stop_time.stop_sequence,
            live_values.exp_arr if has_arrival else None,
            live_values.exp_dep if has_departure else None,
            live_values.cancelled,
            write.is_finished,
        )


async def copy_rows(
    session: AsyncSession, table_name: str, columns: dict[str, str], rows: Iterable[Row]
) -> None:
    """Insert `rows` with a binary COPY, inside the transaction of `session`."""
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = cast(psycopg.AsyncConnection[Row], pooled_connection.driver_connection)
    statement = sql.SQL("COPY {} ({}) FROM STDIN (FORMAT BINARY)").format(
        sql.Identifier(table_name), sql.SQL(", ").join(map(sql.Identifier, columns))
    )
    async with connection.cursor() as cursor, cursor.copy(statement) as copy:
        copy.set_types(list(columns.values()))
        for row in rows:
            await copy.write_row(row)


async def remove_stop_times(
    session: AsyncSession, trains: Sequence[DatedTrain]
) -> dict[str, LiveValuesByStation]:
    """Delete the stop times of `trains`, and return the live values of those that had live data."""
    is_rewritten = build_membership_filter(StopTime.trip_id, [item.trip_id for item in trains])
    rows = await session.execute(
        select(
            Train.trip_id,
            StopTime.station_id,
            StopTime.exp_arr,
            StopTime.exp_dep,
            StopTime.cancelled,
        )
        .join_from(StopTime, Train, Train.trip_id == StopTime.trip_id)
        .where(is_rewritten, Train.live_updated_at.is_not(None))
    )
    live_values: dict[str, LiveValuesByStation] = {}
    for trip_id, station_id, exp_arr, exp_dep, cancelled in rows:
        live_values.setdefault(trip_id, {})[station_id] = LiveStopValues(
            exp_arr, exp_dep, cancelled
        )
    await session.execute(
        delete(StopTime).where(is_rewritten).execution_options(synchronize_session=False)
    )
    return live_values


async def upsert_trains(session: AsyncSession, rows: Iterable[Row]) -> None:
    """Write the schedule columns. Updating in place keeps live values, rides and reports."""
    await session.execute(
        text(f"CREATE TEMPORARY TABLE {STAGED_TRAINS.name} (LIKE train INCLUDING DEFAULTS)")
    )
    await copy_rows(session, STAGED_TRAINS.name, TRAIN_COLUMNS, rows)
    statement = insert(Train).from_select(list(TRAIN_COLUMNS), select(STAGED_TRAINS))
    # Assigning trip_id would lock each row against the foreign key checks of rides and alerts.
    column_names = [name for name in [*TRAIN_COLUMNS, "withdrawn"] if name != "trip_id"]
    new_values = {name: statement.excluded[name] for name in column_names}
    await session.execute(
        statement.on_conflict_do_update(index_elements=["trip_id"], set_=new_values)
    )
    await session.execute(text(f"DROP TABLE {STAGED_TRAINS.name}"))


async def write_trains(session: AsyncSession, trains: Sequence[DatedTrain], now: datetime) -> None:
    """Insert or replace `trains`. Live values carry over to the stops at the same stations."""
    live_values = await remove_stop_times(session, trains)
    train_rows = []

    # A generator resolves the times while PostgreSQL indexes the previous rows, and keeps none.
    def iterate_stop_time_rows() -> Iterator[Row]:
        for train in trains:
            times = train.resolve_times()
            is_finished = times[-2] <= now and train.trip_id not in live_values
            write = TrainWrite(train, times, live_values.get(train.trip_id, {}), is_finished)
            train_rows.append(build_train_row(write))
            yield from build_stop_time_rows(write)

    await copy_rows(session, StopTime.__tablename__, STOP_TIME_COLUMNS, iterate_stop_time_rows())
    await upsert_trains(session, train_rows)
    # Searches and the live step need statistics at once; autovacuum would take up to a minute.
    await session.execute(
        text(
            "ANALYZE station, direct_route, train (trip_id, run_date, state), "
            "stop_time (trip_id, station_id, sched_arr, sched_dep)"
        )
    )
