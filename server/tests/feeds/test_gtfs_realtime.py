from datetime import timedelta

import pytest
from google.transit import gtfs_realtime_pb2

from peron.feeds.errors import FeedError
from peron.feeds.gtfs_realtime import DropReason, StopEvent, parse_live_message
from tests.builders import parse_time
from tests.feed_builders import build_live_feed, build_trip_update

NOW = parse_time("08:00")


def parse_update(trip_update):
    return parse_live_message(build_live_feed(NOW, trip_update), NOW)


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<html>Bad gateway</html>",
        build_live_feed(NOW, build_trip_update())[:-3],
        build_live_feed(NOW + timedelta(hours=1)),
    ],
    ids=["empty", "html", "truncated", "future timestamp"],
)
def test_garbled_message_is_rejected(content):
    with pytest.raises(FeedError):
        parse_live_message(content, NOW)


def test_absent_delay_is_unknown_and_zero_is_known():
    message = parse_update(build_trip_update("1", {"stop_sequence": 0, "departure": {"delay": 0}}))

    [update] = message.trip_updates
    assert update.delay is None
    assert update.stop_updates[0].arrival == StopEvent()
    assert update.stop_updates[0].departure == StopEvent(delay=timedelta())


@pytest.mark.parametrize("relationship", ["CANCELED", "DELETED"])
def test_relationship_cancels_the_trip(relationship):
    message = parse_update(build_trip_update(trip={"schedule_relationship": relationship}))

    assert message.trip_updates[0].is_cancelled


@pytest.mark.parametrize("relationship", ["ADDED", "UNSCHEDULED", "REPLACEMENT", "DUPLICATED"])
def test_other_relationship_is_dropped_and_counted(relationship):
    message = parse_update(build_trip_update(trip={"schedule_relationship": relationship}))

    assert (message.trip_updates, message.drop_counts) == (
        [],
        {DropReason.UNSUPPORTED_RELATIONSHIP: 1},
    )


def test_relationship_unknown_to_the_bindings_is_dropped():
    message = gtfs_realtime_pb2.FeedMessage.FromString(build_live_feed(NOW, build_trip_update()))
    relationship_99 = bytes([4 << 3, 99])
    message.entity[0].trip_update.trip.MergeFromString(relationship_99)

    assert parse_live_message(message.SerializeToString(), NOW).trip_updates == []


@pytest.mark.parametrize(
    "trip_update",
    [
        build_trip_update(trip={"start_date": "tomorrow"}),
        build_trip_update(trip={"trip_id": "nul\x00"}),
        build_trip_update("1", {"stop_sequence": 1, "arrival": {"time": 2**62}}),
    ],
    ids=["start_date", "trip_id", "time"],
)
def test_invalid_value_drops_only_its_update(trip_update):
    content = build_live_feed(NOW, trip_update, build_trip_update("4052"))

    message = parse_live_message(content, NOW)

    assert [update.feed_trip_id for update in message.trip_updates] == ["trip-4052"]
    assert message.drop_counts == {DropReason.INVALID_VALUE: 1}
