from datetime import date, datetime
from uuid import UUID

from sqlalchemy import delete, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from peron.errors import ApiError, ErrorCode
from peron.favourites.models import Favourite, FavouriteRoute, FavouriteTrain
from peron.favourites.schemas import FavouriteRouteRow, FavouriteTrainRow
from peron.stations.models import Station
from peron.trains.models import Train

MAX_FAVOURITES_PER_KIND = 50


class FavouriteLimitError(ApiError):
    status_code = 409
    code = ErrorCode.FAVOURITE_LIMIT_REACHED


async def list_routes(session: AsyncSession, user_id: UUID) -> list[FavouriteRouteRow]:
    from_station, to_station = aliased(Station), aliased(Station)
    rows = await session.execute(
        select(
            FavouriteRoute.__table__,
            from_station.name.label("from_station_name"),
            to_station.name.label("to_station_name"),
        )
        .join(from_station, from_station.id == FavouriteRoute.from_station_id)
        .join(to_station, to_station.id == FavouriteRoute.to_station_id)
        .where(FavouriteRoute.user_id == user_id)
        .order_by(FavouriteRoute.created_at, FavouriteRoute.id)
    )
    return [FavouriteRouteRow.model_validate(row) for row in rows]


async def list_trains(session: AsyncSession, user_id: UUID, today: date) -> list[FavouriteTrainRow]:
    origin, destination = aliased(Station), aliased(Station)
    nearest_run = (
        select(origin.name.label("origin_name"), destination.name.label("destination_name"))
        .select_from(Train)
        .join(origin, origin.id == Train.origin_id)
        .join(destination, destination.id == Train.destination_id)
        .where(Train.number == FavouriteTrain.train_number, ~Train.withdrawn)
        # Of the runs of one date, the main one has the plain trip_id, which sorts first.
        .order_by(func.abs(Train.run_date - today), Train.trip_id)
        .limit(1)
        .lateral()
    )
    rows = await session.execute(
        select(FavouriteTrain.__table__, nearest_run)
        .outerjoin_from(FavouriteTrain, nearest_run, true())
        .where(FavouriteTrain.user_id == user_id)
        .order_by(FavouriteTrain.created_at, FavouriteTrain.id)
    )
    return [FavouriteTrainRow.model_validate(row) for row in rows]


async def save_favourite(
    session: AsyncSession,
    model: type[Favourite],
    user_id: UUID,
    alerts_on: bool,
    now: datetime,
    **key_columns: str,
) -> None:
    """Create or update the favourite with `key_columns`. The caller holds the user's row lock."""
    favourite = await session.scalar(select(model).filter_by(user_id=user_id, **key_columns))
    if favourite is not None:
        favourite.alerts_on = alerts_on
        return
    counts = await session.scalars(select(func.count()).where(model.user_id == user_id))
    if counts.one() >= MAX_FAVOURITES_PER_KIND:
        raise FavouriteLimitError(f"the limit is {MAX_FAVOURITES_PER_KIND} favourites of each kind")
    session.add(model(user_id=user_id, alerts_on=alerts_on, created_at=now, **key_columns))


async def delete_favourite(
    session: AsyncSession, model: type[Favourite], user_id: UUID, **key_columns: str
) -> None:
    await session.execute(delete(model).filter_by(user_id=user_id, **key_columns))
