"""Derives a train's state, next stop and estimated position from its times. No database access."""

from bisect import bisect_left
from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from itertools import accumulate, pairwise

from peron.trains.freshness import get_delay_minutes
from peron.trains.models import CallTimes, StopTime, Train, TrainState
from peron.trains.paths import Coordinates, get_distance_meters

COORDINATE_DIGITS = 5
PROGRESS_DIGITS = 3


def estimate_call_times(stop_times: Sequence[StopTime]) -> list[CallTimes]:
    """Return each stop's last known expected times, however old they are.

    A stop without any takes the last known delay before it, or else its schedule.
    """
    call_times = []
    delay = timedelta()
    for stop in stop_times:
        scheduled = stop.scheduled_times
        arrival = stop.exp_arr or stop.exp_dep or scheduled.arrival + delay
        departure = stop.exp_dep or arrival + (scheduled.departure - scheduled.arrival)
        delay = departure - scheduled.departure
        call_times.append(CallTimes(arrival, departure))
    return call_times


def interpolate_position(
    path: Sequence[Coordinates], distances: Sequence[float], distance: float
) -> Coordinates:
    """Return the point at `distance` along `path`, whose cumulative distances are `distances`."""
    index = min(bisect_left(distances, distance), len(path) - 1)
    if index == 0 or distances[index] <= distance:
        return path[index]
    start, end = path[index - 1], path[index]
    share = (distance - distances[index - 1]) / (distances[index] - distances[index - 1])
    return Coordinates(
        start.lat + (end.lat - start.lat) * share, start.lon + (end.lon - start.lon) * share
    )


def set_position(
    train: Train,
    previous_stop: StopTime,
    next_stop: StopTime,
    hop_share: float,
    station_coordinates: Mapping[str, Coordinates],
) -> None:
    path = [station_coordinates[station_id] for station_id in train.path_station_ids]
    distances = [0.0, *accumulate(get_distance_meters(*pair) for pair in pairwise(path))]
    start, end = distances[previous_stop.path_index], distances[next_stop.path_index]
    distance = start + (end - start) * hop_share
    position = interpolate_position(path, distances, distance)
    train.lat = round(position.lat, COORDINATE_DIGITS)
    train.lon = round(position.lon, COORDINATE_DIGITS)
    train.progress = round(distance / distances[-1], PROGRESS_DIGITS) if distances[-1] else 0


def set_next_stop(train: Train, stop: StopTime | None, has_arrived: bool = False) -> None:
    train.next_station_id = stop.station_id if stop else None
    if stop is None:
        train.next_sched_time = train.next_exp_time = None
    elif has_arrived:
        train.next_sched_time, train.next_exp_time = stop.sched_dep, stop.exp_dep
    else:
        train.next_sched_time, train.next_exp_time = stop.sched_arr, stop.exp_arr
    train.delay_min = get_delay_minutes(train.next_sched_time, train.next_exp_time)


def update_progress(
    train: Train,
    stop_times: Sequence[StopTime],
    station_coordinates: Mapping[str, Coordinates],
    now: datetime,
) -> None:
    """Write the train's status at `now`, and each stop's `passed`."""
    served_stops = [stop for stop in stop_times if not stop.cancelled]
    train.lat = train.lon = None
    train.progress = 0
    if train.cancelled or len(served_stops) < 2:
        train.state = TrainState.CANCELLED
        set_next_stop(train, None)
        for stop in stop_times:
            stop.passed = False
        return

    call_times = estimate_call_times(stop_times)
    first_stop, last_stop = served_stops[0], served_stops[-1]
    if call_times[last_stop.seq].arrival <= now:
        train.state = TrainState.FINISHED
        train.progress = 1
        set_next_stop(train, None)
        train.delay_min = get_delay_minutes(last_stop.sched_arr, last_stop.exp_arr)
        for stop in stop_times:
            stop.passed = True
        return

    next_stop = next(stop for stop in served_stops if call_times[stop.seq].departure > now)
    for stop in stop_times:
        stop.passed = stop.seq < next_stop.seq and (
            not stop.cancelled or call_times[stop.seq].departure <= now
        )
    if next_stop is first_stop:
        train.state = TrainState.SCHEDULED
        set_next_stop(train, next_stop, has_arrived=True)
        return

    train.state = TrainState.RUNNING
    previous_stop = served_stops[served_stops.index(next_stop) - 1]
    left_at, arrives_at = call_times[previous_stop.seq].departure, call_times[next_stop.seq].arrival
    has_arrived = arrives_at <= now
    set_next_stop(train, next_stop, has_arrived)
    hop_share = 1 if has_arrived else (now - left_at) / (arrives_at - left_at)
    set_position(train, previous_stop, next_stop, hop_share, station_coordinates)
