from datetime import date, timedelta

import pytest
from google.transit.gtfs_realtime_pb2 import FeedMessage, TripDescriptor, TripUpdate

from dev.feeds.gtfs_zip import encode_table, read_table, shift_to_cover_date, write_zip
from dev.feeds.schedule import list_scheduled_trains
from dev.feeds.simulator import FeedSimulator, get_scenario
from dev.sample_network.gtfs import build_sample_gtfs
from tests.builders import TODAY, parse_time


@pytest.fixture(scope="module")
def simulator():
    return FeedSimulator(build_sample_gtfs())


def list_trip_updates(simulator, now):
    message = FeedMessage.FromString(simulator.build_trip_updates(now))
    return {entity.trip_update.trip.trip_id: entity.trip_update for entity in message.entity}


def describe_update(update):
    if update is None:
        return "no data"
    if update.trip.schedule_relationship == TripDescriptor.CANCELED:
        return "cancelled"
    relationships = {stop.schedule_relationship for stop in update.stop_time_update}
    if TripUpdate.StopTimeUpdate.SKIPPED in relationships:
        return "skipped stop"
    return update.stop_time_update[0].arrival.delay // 60


def test_running_trains_show_every_scenario_at_any_time_of_day(simulator):
    trains = [
        train
        for service_date in (TODAY - timedelta(days=1), TODAY)
        for train in list_scheduled_trains(simulator.gtfs_zip, service_date)
    ]
    for minutes in range(0, 24 * 60, 10):
        now = parse_time("00:00") + timedelta(minutes=minutes)
        updates = list_trip_updates(simulator, now)
        cases = {
            describe_update(updates.get(train.feed_trip_id))
            for train in trains
            if train.stops[0].departure
            + timedelta(minutes=get_scenario(train.number).delay_minutes)
            <= now
            <= train.stops[-1].departure - timedelta(minutes=10)
        }
        assert cases == {0, -2, 3, 12, 25, "cancelled", "skipped stop", "no data"}, now


def test_overnight_train_keeps_its_start_date_after_midnight(simulator):
    update = list_trip_updates(simulator, parse_time("27:00"))["trip-1821"]

    assert update.trip.start_date == "20260512"


def test_past_stops_drop_out_of_the_feed(simulator):
    update = list_trip_updates(simulator, parse_time("27:00"))["trip-1821"]

    assert update.stop_time_update[0].stop_sequence > 1


def test_sample_train_numbers_are_unique(simulator):
    numbers = [row["trip_short_name"] for row in read_table(simulator.gtfs_zip, "trips.txt")]

    assert len(numbers) == len(set(numbers))


@pytest.mark.parametrize(
    ("today", "expected_start", "expected_end"),
    [
        (date(2026, 5, 12), "20260105", "20261227"),
        (date(2027, 1, 10), "20260223", "20270214"),
        (date(2026, 1, 1), "20251229", "20261220"),
    ],
)
def test_shift_to_cover_date_moves_by_the_fewest_whole_weeks(today, expected_start, expected_end):
    calendar = encode_table([{"start_date": "20260105", "end_date": "20261227"}])

    shifted_zip = shift_to_cover_date(write_zip({"calendar.txt": calendar}), today)

    assert list(read_table(shifted_zip, "calendar.txt")) == [
        {"start_date": expected_start, "end_date": expected_end}
    ]
