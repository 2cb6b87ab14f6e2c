"""Rides. Every function that takes a `user` and writes expects that user's row lock."""

from datetime import datetime

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from peron.rides import rules, schemas
from peron.rides.errors import RideTooFarError
from peron.rides.models import Ride, RideState
from peron.stations.models import Station
from peron.stations.service import get_station
from peron.trains.live import load_stop_times
from peron.trains.models import Train
from peron.trains.paths import Coordinates, get_distance_meters
from peron.trains.service import get_train
from peron.users.models import User
from peron.users.service import check_not_suspended

MAX_DISTANCE_METERS = 2_000


async def find_active_ride(session: AsyncSession, user: User, now: datetime) -> Ride | None:
    """Return the active ride, unless it is over and only the worker has yet to record that."""
    ride = await session.scalar(
        select(Ride).where(Ride.user_id == user.id, Ride.state == RideState.ACTIVE)
    )
    return ride if ride and rules.get_ride_end(ride.train, now) is None else None


async def end_active_ride(session: AsyncSession, user: User, now: datetime) -> None:
    await session.execute(
        update(Ride)
        .where(Ride.user_id == user.id, Ride.state == RideState.ACTIVE)
        .values(state=RideState.ENDED, ended_at=now)
    )


async def list_accepted_locations(
    session: AsyncSession, train: Train, now: datetime
) -> list[Coordinates]:
    stop_times = (await load_stop_times(session, [train]))[train.trip_id]
    station_ids = rules.list_current_station_ids(train, stop_times, now)
    stations = await session.scalars(select(Station).where(Station.id.in_(station_ids)))
    locations = [Coordinates(station.lat, station.lon) for station in stations]
    if train.lat is not None and train.lon is not None:
        locations.append(Coordinates(train.lat, train.lon))
    return locations


async def confirm_ride(
    session: AsyncSession, user: User, request: schemas.RideRequest, now: datetime
) -> Ride:
    check_not_suspended(user, now)
    active_ride = await find_active_ride(session, user, now)
    if active_ride and active_ride.trip_id == request.trip_id:
        return active_ride

    train = await get_train(session, request.trip_id)
    rules.check_train_confirmable(train, now)
    user_location = Coordinates(request.lat, request.lon)
    if all(
        get_distance_meters(user_location, location) > MAX_DISTANCE_METERS
        for location in await list_accepted_locations(session, train, now)
    ):
        raise RideTooFarError(
            f"lat and lon are more than {MAX_DISTANCE_METERS} m from the train and its stations"
        )

    await end_active_ride(session, user, now)
    ride = Ride(
        user_id=user.id,
        train=train,
        confirmed_at=now,
        confirm_lat=request.lat,
        confirm_lon=request.lon,
        state=RideState.ACTIVE,
    )
    session.add(ride)
    await session.flush()
    return ride


async def build_ride_response(session: AsyncSession, ride: Ride) -> schemas.Ride:
    destination = await get_station(session, ride.train.destination_id)
    return schemas.Ride(
        id=ride.id,
        trip_id=ride.trip_id,
        run_date=ride.train.run_date,
        train_number=ride.train.number,
        destination_name=destination.name,
        state=ride.state,
        confirmed_at=ride.confirmed_at,
        expires_at=rules.get_expiry_time(ride.train),
    )
