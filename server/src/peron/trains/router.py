from typing import Annotated

from fastapi import APIRouter, Path, Query, Request

from peron.dependencies import CurrentTime, ReadSession
from peron.notices.dependencies import get_notice_matcher
from peron.notices.matching import find_train_notice_ids
from peron.response_cache import CachedRoute
from peron.schemas import Identifier
from peron.trains import board, service
from peron.trains.freshness import is_live_data_available
from peron.trains.schemas import BoardResponse, TrainDetail, TrainsResponse

router = APIRouter(tags=["trains"], route_class=CachedRoute)

TripIdPath = Annotated[Identifier, Path(alias="tripId")]


@router.get("/trains")
async def list_trains(
    session: ReadSession, now: CurrentTime, number: Identifier | None = None
) -> TrainsResponse:
    """List the running trains or, with `number`, that number's runs today.

    The first run is the one that a saved train number means.
    """
    if number:
        trains = await service.find_todays_runs(session, number, now)
    else:
        trains = await service.list_running_trains(session, now)
    return TrainsResponse(
        trains=trains, live_data_available=await is_live_data_available(session, now)
    )


@router.get("/trains/{tripId}")
async def get_train(
    trip_id: TripIdPath,
    session: ReadSession,
    now: CurrentTime,
    request: Request,
    from_id: Annotated[Identifier | None, Query(alias="from")] = None,
    to_id: Annotated[Identifier | None, Query(alias="to")] = None,
) -> TrainDetail:
    """`from` and `to`, the passenger's stations, narrow `noticeIds` when the train calls there."""
    detail = await service.get_train_detail(session, trip_id, now)
    notice_matcher = await get_notice_matcher(request, session, now)
    detail.notice_ids = find_train_notice_ids(notice_matcher, detail, from_id, to_id)
    return detail


@router.get("/stations/{id}/board")
async def get_station_board(
    station_id: Annotated[Identifier, Path(alias="id")], session: ReadSession, now: CurrentTime
) -> BoardResponse:
    """List the departures and arrivals of the next 24 hours, by expected time."""
    return await board.get_board(session, station_id, now)
