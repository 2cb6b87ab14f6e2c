from typing import Annotated

from fastapi import APIRouter, Path

from peron.auth.dependencies import CurrentUser, LockedUser
from peron.clock import get_local_date
from peron.dependencies import CurrentTime, DatabaseSession
from peron.favourites import service
from peron.favourites.models import FavouriteRoute, FavouriteTrain
from peron.favourites.schemas import FavouritesResponse, FavouriteUpdate
from peron.schemas import Identifier
from peron.stations.service import SameStationError, get_station

router = APIRouter(prefix="/me/favourites", tags=["favourites"])

TrainNumber = Annotated[Identifier, Path(min_length=1)]


@router.get("")
async def list_favourites(
    user: CurrentUser, session: DatabaseSession, now: CurrentTime
) -> FavouritesResponse:
    return FavouritesResponse(
        trains=await service.list_trains(session, user.id, get_local_date(now)),
        routes=await service.list_routes(session, user.id),
    )


@router.put("/routes/{from}/{to}", status_code=204)
async def save_favourite_route(
    from_station_id: Annotated[Identifier, Path(alias="from")],
    to_station_id: Annotated[Identifier, Path(alias="to")],
    body: FavouriteUpdate,
    user: LockedUser,
    session: DatabaseSession,
    now: CurrentTime,
) -> None:
    """Idempotent. Refusals: `same_station`, `station_not_found`, `favourite_limit_reached`."""
    if from_station_id == to_station_id:
        raise SameStationError(from_station_id)
    for station_id in (from_station_id, to_station_id):
        await get_station(session, station_id)
    await service.save_favourite(
        session,
        FavouriteRoute,
        user.id,
        body.alerts_on,
        now,
        from_station_id=from_station_id,
        to_station_id=to_station_id,
    )


@router.delete("/routes/{from}/{to}", status_code=204)
async def delete_favourite_route(
    from_station_id: Annotated[Identifier, Path(alias="from")],
    to_station_id: Annotated[Identifier, Path(alias="to")],
    user: LockedUser,
    session: DatabaseSession,
) -> None:
    """Idempotent."""
    await service.delete_favourite(
        session,
        FavouriteRoute,
        user.id,
        from_station_id=from_station_id,
        to_station_id=to_station_id,
    )


@router.put("/trains/{number}", status_code=204)
async def save_favourite_train(
    number: TrainNumber,
    body: FavouriteUpdate,
    user: LockedUser,
    session: DatabaseSession,
    now: CurrentTime,
) -> None:
    """Idempotent; a number need not be in the timetable. Refusal: `favourite_limit_reached`."""
    await service.save_favourite(
        session, FavouriteTrain, user.id, body.alerts_on, now, train_number=number
    )


@router.delete("/trains/{number}", status_code=204)
async def delete_favourite_train(
    number: TrainNumber, user: LockedUser, session: DatabaseSession
) -> None:
    """Idempotent."""
    await service.delete_favourite(session, FavouriteTrain, user.id, train_number=number)
