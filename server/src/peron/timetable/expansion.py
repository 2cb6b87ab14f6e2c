"""Expands the trips of a GTFS feed into dated trains with stable ids. No database access."""

import hashlib
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cached_property

from peron.feeds.gtfs import GtfsFeed, GtfsTrip
from peron.feeds.gtfs_times import resolve_time_offsets
from peron.trains.models import TrainCategory
from peron.trains.paths import PathFinder, StopPattern, TrainPath

BUS_ROUTE_TYPE = "3"


@dataclass(frozen=True)
class TripSchedule:
    """What all runs of one GTFS trip share."""

    trip: GtfsTrip
    station_ids: StopPattern
    path: TrainPath
    category: TrainCategory

    @cached_property
    def time_offsets(self) -> list[timedelta]:
        return self.trip.list_time_offsets()

    @cached_property
    def schedule_hash(self) -> str:
        stop_times = [tuple(stop_time) for stop_time in self.trip.stop_times]
        values = (self.trip.trip_id, stop_times, self.path, self.category.value)
        return hashlib.sha256(repr(values).encode()).hexdigest()[:32]


@dataclass(frozen=True)
class DatedTrain:
    trip_id: str
    run_date: date
    schedule: TripSchedule

    def resolve_times(self) -> list[datetime]:
        """Return each stop's arrival and departure in UTC, in order."""
        return resolve_time_offsets(self.run_date, self.schedule.time_offsets)


def get_category(number: str, route_type: str) -> TrainCategory:
    """Approximate the category from the number range, since the feed has none."""
    if route_type == BUS_ROUTE_TYPE:
        return TrainCategory.BUS
    if not number.isdecimal():
        return TrainCategory.REGIONAL
    if int(number) < 500:
        return TrainCategory.INTERNATIONAL
    if int(number) < 2000:
        return TrainCategory.FAST
    return TrainCategory.SUBURBAN if 8000 <= int(number) <= 8999 else TrainCategory.REGIONAL


def build_schedules(feed: GtfsFeed) -> list[TripSchedule]:
    patterns = [
        tuple(feed.stops[stop_time.stop_id].station_id for stop_time in trip.stop_times)
        for trip in feed.trips
    ]
    path_finder = PathFinder(patterns)
    paths = {pattern: path_finder.build_path(pattern) for pattern in set(patterns)}
    return [
        TripSchedule(trip, pattern, paths[pattern], get_category(trip.number, trip.route_type))
        for trip, pattern in zip(feed.trips, patterns, strict=True)
    ]


def iterate_trip_ids(run_date: date, schedule: TripSchedule) -> Iterator[str]:
    """Yield the ids that a run can take, in order of preference."""
    plain_id = f"{run_date}_{schedule.trip.number}"
    yield plain_id
    qualified_id = f"{plain_id}_{schedule.station_ids[0]}_{schedule.station_ids[-1]}"
    yield qualified_id
    yield f"{qualified_id}_{int(schedule.time_offsets[0].total_seconds())}"


def expand_trains(feed: GtfsFeed) -> list[DatedTrain]:
    """Return every run. Of one number's runs on a date, the one with most stops has the plain id.

    The order uses no feed id, so a run keeps its `trip_id` when the feed is renumbered.
    """
    schedules = sorted(
        build_schedules(feed),
        key=lambda item: (-len(item.station_ids), item.time_offsets, item.station_ids),
    )
    trains: dict[str, DatedTrain] = {}
    for schedule in schedules:
        for run_date in schedule.trip.service_dates:
            # A run that finds every id taken repeats another run's number, ends and departure.
            for trip_id in iterate_trip_ids(run_date, schedule):
                if trip_id not in trains:
                    trains[trip_id] = DatedTrain(trip_id, run_date, schedule)
                    break
    return sorted(trains.values(), key=lambda train: train.trip_id)
