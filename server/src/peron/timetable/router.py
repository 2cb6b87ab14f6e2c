from datetime import date, time
from typing import Annotated

from fastapi import APIRouter, Query, Request

from peron.dependencies import CurrentTime, ReadSession
from peron.notices.dependencies import get_notice_matcher
from peron.response_cache import CachedRoute
from peron.schemas import Identifier
from peron.timetable import service
from peron.timetable.schemas import TimetableResponse

TIME_PATTERN = r"^([01]?[0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$"

router = APIRouter(tags=["timetable"], route_class=CachedRoute)


@router.get("/timetable")
async def search_timetable(
    session: ReadSession,
    now: CurrentTime,
    request: Request,
    from_id: Annotated[Identifier, Query(alias="from")],
    to_id: Annotated[Identifier, Query(alias="to")],
    local_date: Annotated[date, Query(alias="date")],
    time_text: Annotated[str, Query(alias="time", pattern=TIME_PATTERN)] = "00:00",
) -> TimetableResponse:
    """List the direct trains that leave `from` on `date` at or after `time`, in Europe/Zagreb.

    Today's result also holds earlier trains that have not left yet, even yesterday's.
    """
    hour, minute, *_ = map(int, time_text.split(":"))
    search = service.TimetableSearch(from_id, to_id, local_date, time(hour, minute))
    response = await service.search_timetable(session, search, now)
    notice_matcher = await get_notice_matcher(request, session, now)
    for trip in response.trips:
        trip.notice_ids = notice_matcher.find_notice_ids(
            trip.path_station_ids, trip.sched_dep, trip.sched_arr
        )
    return response
