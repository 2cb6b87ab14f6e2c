"""When and where a ride can be confirmed, and when it ends. No database access."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple

from peron.rides.errors import (
    RideExpiredError,
    TrainCancelledError,
    TrainFinishedError,
    TrainNotDepartedError,
)
from peron.rides.models import RideState
from peron.trains.freshness import is_live_value_fresh
from peron.trains.models import StopTime, Train, TrainState

BOARDING_PERIOD = timedelta(minutes=15)
EXPIRY_PERIOD = timedelta(minutes=30)
ASSUMED_MAX_DELAY = timedelta(minutes=30)


class RideEnd(NamedTuple):
    state: RideState
    ended_at: datetime


def get_expiry_time(train: Train) -> datetime:
    return train.sched_arr + EXPIRY_PERIOD


def get_live_arrival_time(train: Train) -> datetime | None:
    """Return when the train reached its terminus, if a live value at that time showed it.

    A train that finished only by its schedule, or by an outdated delay, may still be on its way.
    """
    if train.state is not TrainState.FINISHED or train.delay_min is None:
        return None
    arrival_time = train.sched_arr + timedelta(minutes=train.delay_min)
    return arrival_time if is_live_value_fresh(train.live_updated_at, arrival_time) else None


def get_ride_end(train: Train, now: datetime) -> RideEnd | None:
    """Return how the rides on `train` are over at `now`, or None while they can be active."""
    arrival_time, expiry_time = get_live_arrival_time(train), get_expiry_time(train)
    if arrival_time is not None and arrival_time <= expiry_time:
        return RideEnd(RideState.ENDED, arrival_time)
    if expiry_time <= now:
        return RideEnd(RideState.EXPIRED, expiry_time)
    return None


def check_train_confirmable(train: Train, now: datetime) -> None:
    if train.state is TrainState.CANCELLED or train.withdrawn:
        raise TrainCancelledError(f"tripId={train.trip_id} is cancelled")
    if get_ride_end(train, now) is not None:
        if train.state is TrainState.FINISHED:
            raise TrainFinishedError(f"tripId={train.trip_id} has reached its terminus")
        raise RideExpiredError(f"rides expired at {get_expiry_time(train).isoformat()}")
    boarding_time = train.sched_dep - BOARDING_PERIOD
    if now < boarding_time:
        raise TrainNotDepartedError(f"rides can be confirmed from {boarding_time.isoformat()}")


def list_current_station_ids(
    train: Train, stop_times: Sequence[StopTime], now: datetime
) -> list[str]:
    """Return the previous stop, the next stop and the stations between them."""
    stops = [stop for stop in stop_times if not stop.cancelled]
    passed_count = sum(stop.passed for stop in stops)
    previous_index, next_index = passed_count - 1, passed_count
    if train.delay_min is None or not is_live_value_fresh(train.live_updated_at, now):
        previous_index = min(previous_index, count_due_stops(stops, now - ASSUMED_MAX_DELAY) - 1)
        next_index = max(next_index, count_due_stops(stops, now))
    previous_stop = stops[max(previous_index, 0)]
    next_stop = stops[min(next_index, len(stops) - 1)]
    return train.path_station_ids[previous_stop.path_index : next_stop.path_index + 1]


def count_due_stops(stops: Sequence[StopTime], instant: datetime) -> int:
    """Return how many of `stops` the train is scheduled to have left by `instant`."""
    return sum(stop.scheduled_times.departure <= instant for stop in stops)
