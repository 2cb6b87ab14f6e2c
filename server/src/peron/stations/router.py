from fastapi import APIRouter

from peron.dependencies import ReadSession
from peron.response_cache import CachedRoute
from peron.stations import service
from peron.stations.schemas import Station, StationsResponse

router = APIRouter(tags=["stations"], route_class=CachedRoute)


@router.get("/stations")
async def list_stations(session: ReadSession) -> StationsResponse:
    stations = await service.list_stations(session)
    return StationsResponse(stations=[Station.model_validate(station) for station in stations])
