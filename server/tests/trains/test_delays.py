from datetime import timedelta

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from peron.feeds.gtfs_realtime import StopEvent, StopUpdate, TripUpdate, UnusableUpdateError
from peron.trains.delays import apply_trip_update
from peron.trains.freshness import get_delay_minutes
from peron.trains.models import StopTime
from tests.builders import parse_time

START = parse_time("08:00")
STOP_COUNT = 5


def build_stop_times():
    """Return stops that the train reaches every 20 minutes from `START`, and leaves after 2."""
    return [
        StopTime(
            seq=seq,
            sched_arr=START + timedelta(minutes=20 * seq) if seq > 0 else None,
            sched_dep=START + timedelta(minutes=20 * seq + 2) if seq < STOP_COUNT - 1 else None,
            feed_stop_id=f"stop-{seq}",
            feed_stop_sequence=seq,
            cancelled=False,
        )
        for seq in range(STOP_COUNT)
    ]


def build_delayed_stop(seq, minutes):
    return StopUpdate(stop_sequence=seq, arrival=StopEvent(delay=timedelta(minutes=minutes)))


def apply_updates(*stop_updates, stop_times=None, now=START, **trip_fields):
    stop_times = stop_times or build_stop_times()
    apply_trip_update(TripUpdate("trip", stop_updates=stop_updates, **trip_fields), stop_times, now)
    return stop_times


def list_delays(stop_times):
    return [
        get_delay_minutes(stop.sched_dep or stop.sched_arr, stop.exp_dep or stop.exp_arr)
        for stop in stop_times
    ]


def test_delay_propagates_until_the_next_update():
    stop_times = apply_updates(build_delayed_stop(1, 10), build_delayed_stop(3, 4))

    assert list_delays(stop_times) == [None, 10, 10, 4, 4]


def test_time_takes_precedence_over_delay():
    event = StopEvent(time=parse_time("08:27"), delay=timedelta(minutes=1))

    assert list_delays(apply_updates(StopUpdate(stop_id="stop-1", arrival=event)))[1] == 7


def test_departure_delay_propagates_rather_than_arrival_delay():
    stop_update = StopUpdate(
        stop_sequence=1,
        arrival=StopEvent(delay=timedelta()),
        departure=StopEvent(delay=timedelta(minutes=9)),
    )

    stop_times = apply_updates(stop_update)

    assert stop_times[1].exp_arr == stop_times[1].sched_arr
    assert list_delays(stop_times) == [None, 9, 9, 9, 9]


def test_delay_passes_through_a_skipped_stop():
    stop_times = apply_updates(build_delayed_stop(1, 5), StopUpdate(2, is_skipped=True))

    assert [stop.cancelled for stop in stop_times] == [False, False, True, False, False]
    assert list_delays(stop_times)[3:] == [5, 5]


def test_delay_ends_at_no_data():
    stop_times = apply_updates(build_delayed_stop(1, 5), StopUpdate(3, has_no_data=True))

    assert list_delays(stop_times) == [None, 5, 5, None, None]


def test_trip_delay_applies_until_the_first_stop_update():
    stop_times = apply_updates(build_delayed_stop(3, 2), delay=timedelta(minutes=6))

    assert list_delays(stop_times) == [6, 6, 6, 2, 2]


def test_trip_delay_keeps_the_values_of_passed_stops():
    stop_times = apply_updates(delay=timedelta(minutes=1))

    apply_updates(stop_times=stop_times, now=parse_time("08:45"), delay=timedelta(minutes=8))

    assert list_delays(stop_times) == [1, 1, 8, 8, 8]


def test_stop_that_left_the_feed_keeps_its_last_known_delay():
    stop_times = apply_updates(build_delayed_stop(0, 3))

    apply_updates(build_delayed_stop(2, 12), stop_times=stop_times, now=parse_time("08:30"))

    assert list_delays(stop_times) == [3, 3, 12, 12, 12]


def test_stop_left_before_its_prediction_takes_the_recovered_delay():
    stop_times = apply_updates(build_delayed_stop(0, 20))

    apply_updates(build_delayed_stop(2, 10), stop_times=stop_times, now=parse_time("08:35"))

    assert list_delays(stop_times) == [20, 10, 10, 10, 10]


def test_reported_time_overrides_a_later_propagated_time():
    stop_times = apply_updates(build_delayed_stop(1, 25), build_delayed_stop(3, 5))

    assert list_delays(stop_times) == [None, 25, 23, 5, 5]


@pytest.mark.parametrize(
    "stop_update",
    [
        StopUpdate(stop_id="stop-of-another-train"),
        StopUpdate(stop_sequence=99),
        StopUpdate(stop_sequence=2, stop_id="stop-3"),
        StopUpdate(),
        build_delayed_stop(2, 100_000),
    ],
    ids=["stop_id", "stop_sequence", "disagreeing ids", "no id", "implausible delay"],
)
def test_unusable_update_changes_no_stop(stop_update):
    stop_times = build_stop_times()

    with pytest.raises(UnusableUpdateError):
        apply_updates(build_delayed_stop(1, 5), stop_update, stop_times=stop_times)

    assert list_delays(stop_times) == [None] * STOP_COUNT


delays = st.integers(-3600, 4 * 3600).map(lambda seconds: timedelta(seconds=seconds))
events = st.builds(
    StopEvent, time=st.none() | delays.map(lambda delay: START + delay), delay=st.none() | delays
)
stop_updates = st.lists(
    st.builds(
        StopUpdate,
        stop_sequence=st.integers(0, STOP_COUNT - 1),
        arrival=events,
        departure=events,
        is_skipped=st.booleans(),
        has_no_data=st.sampled_from([False, False, True]),
    ),
    unique_by=lambda stop_update: stop_update.stop_sequence,
)
polls = st.lists(st.tuples(stop_updates, st.none() | delays, delays), min_size=1, max_size=3)


@seed(1)
@settings(deadline=None)
@given(polls)
def test_expected_times_never_decrease_along_a_train(polls):
    stop_times = build_stop_times()
    for updates, trip_delay, elapsed in polls:
        apply_updates(*updates, stop_times=stop_times, now=START + elapsed, delay=trip_delay)

    times = [time for stop in stop_times for time in (stop.exp_arr, stop.exp_dep) if time]
    assert times == sorted(times)


@seed(1)
@settings(deadline=None)
@given(st.integers(0, STOP_COUNT - 1), st.integers(-30, 600))
def test_single_delay_reaches_exactly_the_later_stops(seq, minutes):
    stop_times = apply_updates(build_delayed_stop(seq, minutes))

    assert list_delays(stop_times) == [None] * seq + [minutes] * (STOP_COUNT - seq)


@seed(1)
@settings(deadline=None)
@given(stop_updates, st.none() | delays)
def test_repeating_an_update_changes_nothing(updates, trip_delay):
    stop_times = apply_updates(*updates, delay=trip_delay)
    first_delays = list_delays(stop_times)

    apply_updates(*updates, stop_times=stop_times, delay=trip_delay)

    assert list_delays(stop_times) == first_delays
