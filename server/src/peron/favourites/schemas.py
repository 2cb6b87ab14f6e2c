from uuid import UUID

from peron.schemas import LocalDateTime, Schema


class FavouriteUpdate(Schema):
    alerts_on: bool


class FavouriteRouteRow(Schema):
    id: UUID
    from_station_id: str
    from_station_name: str
    to_station_id: str
    to_station_name: str
    alerts_on: bool
    created_at: LocalDateTime


class FavouriteTrainRow(Schema):
    id: UUID
    train_number: str
    origin_name: str | None
    """Of the run nearest to today; null when the timetable has no run of this number."""
    destination_name: str | None
    alerts_on: bool
    created_at: LocalDateTime


class FavouritesResponse(Schema):
    """Both lists are in the order of saving."""

    trains: list[FavouriteTrainRow]
    routes: list[FavouriteRouteRow]
