"""A station's departures and arrivals in the next 24 hours."""

from datetime import datetime, timedelta
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from peron.database import fetch_rows
from peron.stations.schemas import Station
from peron.stations.service import get_station
from peron.trains.freshness import (
    MAX_DELAY,
    UNKNOWN_DELAY_GRACE_PERIOD,
    get_delay_minutes,
    get_listing_deadline,
    is_live_data_available,
    is_live_value_fresh,
)
from peron.trains.models import StopTime, Train
from peron.trains.schemas import BoardResponse, BoardRow
from peron.trains.service import Destination, Origin

BOARD_DURATION = timedelta(hours=24)
BOARD_ROWS = TypeAdapter(list[BoardRow])

BoardQuery = Select[*tuple[Any, ...]]


def build_board_query(
    sched_time: InstrumentedAttribute[datetime | None],
    exp_time: InstrumentedAttribute[datetime | None],
    is_served: InstrumentedAttribute[bool],
) -> BoardQuery:
    return (
        select(
            Train.trip_id,
            Train.number,
            Train.category,
            Train.run_date,
            Train.origin_id,
            Origin.name.label("origin_name"),
            Train.destination_id,
            Destination.name.label("destination_name"),
            sched_time.label("sched_time"),
            exp_time.label("exp_time"),
            Train.live_updated_at,
            StopTime.track,
            (Train.cancelled | StopTime.cancelled).label("cancelled"),
        )
        .join_from(StopTime, Train, Train.trip_id == StopTime.trip_id)
        .join(Origin, Origin.id == Train.origin_id)
        .join(Destination, Destination.id == Train.destination_id)
        .where(
            StopTime.station_id == bindparam("station_id"),
            sched_time >= bindparam("earliest_sched_time"),
            sched_time < bindparam("end"),
            func.coalesce(exp_time, sched_time) >= bindparam("earliest_exp_time"),
            is_served,
            ~Train.withdrawn,
        )
        .order_by(sched_time, Train.trip_id)
    )


DEPARTURES = build_board_query(StopTime.sched_dep, StopTime.exp_dep, StopTime.can_board)
ARRIVALS = build_board_query(StopTime.sched_arr, StopTime.exp_arr, StopTime.can_alight)


async def find_board_rows(
    session: AsyncSession, query: BoardQuery, station_id: str, now: datetime
) -> list[BoardRow]:
    parameters = {
        "station_id": station_id,
        "earliest_sched_time": now - MAX_DELAY,
        "earliest_exp_time": now - UNKNOWN_DELAY_GRACE_PERIOD,
        "end": now + BOARD_DURATION,
    }
    board_rows = []
    for row in await fetch_rows(session, query, parameters):
        is_fresh = is_live_value_fresh(row["live_updated_at"], now)
        if (
            get_listing_deadline(row["sched_time"], row["exp_time"], is_fresh, row["cancelled"])
            < now
        ):
            continue
        if not is_fresh:
            row.update(exp_time=None, live_updated_at=None)
        row["delay_min"] = get_delay_minutes(row["sched_time"], row["exp_time"])
        board_rows.append(row)
    board_rows.sort(key=lambda row: row["exp_time"] or row["sched_time"])
    return BOARD_ROWS.validate_python(board_rows)


async def get_board(session: AsyncSession, station_id: str, now: datetime) -> BoardResponse:
    return BoardResponse(
        station=Station.model_validate(await get_station(session, station_id)),
        departures=await find_board_rows(session, DEPARTURES, station_id, now),
        arrivals=await find_board_rows(session, ARRIVALS, station_id, now),
        live_data_available=await is_live_data_available(session, now),
    )
