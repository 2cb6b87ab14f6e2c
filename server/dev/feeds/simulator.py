"""Simulates GTFS-Realtime TripUpdates for the trains of any GTFS zip."""

import re
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache, partial

from google.transit.gtfs_realtime_pb2 import FeedEntity, FeedMessage, TripDescriptor, TripUpdate

from dev.feeds.gtfs_zip import format_gtfs_date
from dev.feeds.schedule import ScheduledTrain, list_scheduled_trains
from peron.clock import get_local_date

LOOKAHEAD = timedelta(hours=3)
# A stop stays in the feed briefly after the train has left it, so that a poll sees it pass.
PAST_STOP_RETENTION = timedelta(minutes=2)
SERVICE_DAY_OFFSETS = (-1, 0, 1)


@dataclass(frozen=True)
class Scenario:
    delay_minutes: int = 0
    is_cancelled: bool = False
    skips_stop: bool = False
    has_live_data: bool = True


# Indexed by train number. Successive trains of one direction differ by 2, so an odd length makes
# every route cycle through all scenarios.
SCENARIOS = (
    Scenario(),
    Scenario(is_cancelled=True),
    Scenario(delay_minutes=12),
    Scenario(delay_minutes=3),
    Scenario(delay_minutes=-2),
    Scenario(has_live_data=False),
    Scenario(delay_minutes=25),
    Scenario(skips_stop=True),
    Scenario(),
)


def get_scenario(train_number: str) -> Scenario:
    return SCENARIOS[int(re.sub(r"\D", "", train_number) or 0) % len(SCENARIOS)]


class FeedSimulator:
    def __init__(self, gtfs_zip: bytes) -> None:
        self.gtfs_zip = gtfs_zip
        self._list_trains = lru_cache(len(SERVICE_DAY_OFFSETS))(
            partial(list_scheduled_trains, gtfs_zip)
        )

    def build_trip_updates(self, now: datetime) -> bytes:
        """Return a FeedMessage with the trains that run at `now` or depart within LOOKAHEAD."""
        message = FeedMessage()
        message.header.gtfs_realtime_version = "2.0"
        message.header.timestamp = int(now.timestamp())
        for day_offset in SERVICE_DAY_OFFSETS:
            for train in self._list_trains(get_local_date(now) + timedelta(days=day_offset)):
                if entity := _build_entity(train, now):
                    message.entity.append(entity)
        return bytes(message.SerializeToString())


def _build_entity(train: ScheduledTrain, now: datetime) -> FeedEntity | None:
    scenario = get_scenario(train.number)
    delay = timedelta(minutes=scenario.delay_minutes)
    remaining_stops = [
        stop for stop in train.stops if stop.departure + delay + PAST_STOP_RETENTION > now
    ]
    is_published = remaining_stops and train.stops[0].departure <= now + LOOKAHEAD
    if not (is_published and scenario.has_live_data):
        return None

    start_date = format_gtfs_date(train.service_date)
    entity = FeedEntity(id=f"{start_date}-{train.feed_trip_id}")
    update = entity.trip_update
    update.trip.trip_id = train.feed_trip_id
    update.trip.start_date = start_date
    update.timestamp = int(now.timestamp())
    if scenario.is_cancelled:
        update.trip.schedule_relationship = TripDescriptor.CANCELED
        return entity

    last_intermediate_stop = train.stops[1:-1][-1:]
    for stop in remaining_stops:
        stop_update = update.stop_time_update.add(
            stop_sequence=stop.stop_sequence, stop_id=stop.stop_id
        )
        if scenario.skips_stop and stop in last_intermediate_stop:
            stop_update.schedule_relationship = TripUpdate.StopTimeUpdate.SKIPPED
        else:
            stop_update.arrival.delay = stop_update.departure.delay = int(delay.total_seconds())
    return entity
