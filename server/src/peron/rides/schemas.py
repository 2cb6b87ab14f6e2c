from datetime import date
from uuid import UUID

from pydantic import Field

from peron.rides.models import RideState
from peron.schemas import Identifier, LocalDateTime, Schema


class RideRequest(Schema):
    trip_id: Identifier
    lat: float = Field(ge=-90, le=90, strict=True)
    lon: float = Field(ge=-180, le=180, strict=True)


class Ride(Schema):
    id: UUID
    trip_id: str
    run_date: date
    train_number: str
    destination_name: str
    state: RideState
    confirmed_at: LocalDateTime
    expires_at: LocalDateTime
    """The latest end of the ride: 30 minutes after the scheduled arrival at the terminus."""


class ActiveRideResponse(Schema):
    ride: Ride | None
