from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from peron.errors import ApiError, ErrorCode
from peron.stations.models import Station


class StationNotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.STATION_NOT_FOUND

    def __init__(self, station_id: str) -> None:
        super().__init__(f"no station has id={station_id!r}")


class SameStationError(ApiError):
    status_code = 422
    code = ErrorCode.SAME_STATION

    def __init__(self, station_id: str) -> None:
        super().__init__(f"from and to are both {station_id!r}")


async def list_stations(session: AsyncSession) -> Sequence[Station]:
    return (await session.scalars(select(Station).order_by(Station.id))).all()


async def get_station(session: AsyncSession, station_id: str) -> Station:
    station = await session.get(Station, station_id)
    if station is None:
        raise StationNotFoundError(station_id)
    return station
