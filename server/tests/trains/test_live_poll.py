from datetime import timedelta

import pytest

from peron.feeds.gtfs_realtime import DropReason, parse_live_message
from peron.trains.jobs import poll_live_feed
from peron.trains.live import run_live_step
from tests.builders import STATIONS, TODAY, ZAGREB, create_train, parse_time
from tests.feed_builders import build_cancellation, build_live_feed, build_trip_update

TRIP_ID = f"{TODAY}_4050"
YESTERDAY = TODAY - timedelta(days=1)
DELAYED = build_trip_update(delay=25 * 60)
CANCELLED = build_cancellation()


@pytest.fixture
def get_train(client):
    async def get(*field_names, trip_id=TRIP_ID):
        train = (await client.get(f"/trains/{trip_id}")).json()
        return tuple(train[name] for name in field_names)

    return get


@pytest.fixture
async def train(session):
    stops = {ZAGREB: "08:00", "jastrebarsko": "08:30-08:34", "karlovac": "09:00"}
    return await create_train(session, stops=stops)


@pytest.mark.parametrize(
    ("time", "expected_status"),
    [
        ("07:59", ("scheduled", ZAGREB)),
        ("08:00", ("running", "jastrebarsko")),
        ("08:32", ("running", "jastrebarsko")),
        ("08:34", ("running", "karlovac")),
        ("09:00", ("finished", None)),
    ],
)
async def test_status_follows_the_schedule(train, clock, poll, get_train, time, expected_status):
    clock.set_time(parse_time(time))
    await poll()

    assert await get_train("state", "nextStationId") == expected_status


async def test_passed_stops_follow_the_expected_times(train, clock, poll, get_train):
    clock.set_time(parse_time("08:50"))
    await poll(DELAYED)

    [stops] = await get_train("stops")
    assert [(stop["passed"], stop["delayMin"]) for stop in stops] == [
        (True, 25),
        (False, 25),
        (False, 25),
    ]


async def test_train_without_an_update_has_no_live_values(train, clock, poll, get_train):
    clock.set_time(parse_time("08:15"))
    await poll()

    assert await get_train("delayMin", "liveUpdatedAt", "positionAt") == (None, None, None)


async def test_position_is_interpolated_by_expected_times(train, clock, poll, get_train):
    clock.set_time(parse_time("08:40"))
    await poll(DELAYED)

    (_, *start), (_, *end) = STATIONS[ZAGREB], STATIONS["jastrebarsko"]
    midpoint = ((start[0] + end[0]) / 2, (start[1] + end[1]) / 2)
    assert await get_train("lat", "lon") == pytest.approx(midpoint, abs=1e-4)


async def test_position_passes_through_the_stations_between(session, clock, poll, get_train):
    await create_train(
        session,
        stops={ZAGREB: "08:00", "karlovac": "09:00"},
        path_station_ids=[ZAGREB, "jastrebarsko", "karlovac"],
    )
    # Jastrebarsko lies at 61% of the distance.
    clock.set_time(parse_time("08:00") + timedelta(hours=0.61))
    await poll()

    assert await get_train("lat", "lon") == pytest.approx(STATIONS["jastrebarsko"][1:], abs=0.003)


async def test_trip_timestamp_is_position_at(train, clock, poll, get_train):
    clock.set_time(parse_time("08:20"))
    await poll(build_trip_update(delay=0, timestamp=int(parse_time("08:05").timestamp())))

    assert await get_train("liveUpdatedAt", "positionAt") == (
        "2026-05-12T08:20:00+02:00",
        "2026-05-12T08:05:00+02:00",
    )


async def test_standing_train_shows_its_departure_delay(train, clock, poll, get_train):
    clock.set_time(parse_time("08:40"))
    stop_update = {"stop_sequence": 2, "arrival": {"delay": 0}, "departure": {"delay": 1200}}
    await poll(build_trip_update("4050", stop_update))

    assert await get_train("nextStationId", "delayMin") == ("jastrebarsko", 20)


async def test_skipped_stop_is_not_the_next_stop(train, clock, poll, get_train):
    clock.set_time(parse_time("08:10"))
    await poll(build_trip_update("4050", {"stop_sequence": 2, "schedule_relationship": "SKIPPED"}))

    assert await get_train("nextStationId") == ("karlovac",)


async def test_feed_outage_does_not_finish_a_late_train(train, clock, poll, get_train):
    await poll(DELAYED)

    clock.set_time(parse_time("09:20"))
    await poll()

    assert await get_train("state", "delayMin") == ("running", None)


@pytest.mark.parametrize(("age_seconds", "expected_delay"), [(600, 25), (601, None)])
async def test_delay_expires_after_10_minutes(
    train, clock, poll, get_train, age_seconds, expected_delay
):
    await poll(DELAYED)

    clock.advance_time(timedelta(seconds=age_seconds))

    assert await get_train("delayMin") == (expected_delay,)


async def test_update_without_a_prediction_does_not_renew_a_delay(train, clock, poll, get_train):
    await poll(DELAYED)
    clock.advance_time(timedelta(minutes=11))

    await poll(build_trip_update())

    assert await get_train("delayMin", "liveUpdatedAt") == (None, None)


async def test_cancellation_does_not_expire(train, clock, poll, get_train):
    await poll(CANCELLED)

    clock.set_time(parse_time("12:00"))
    await poll()

    assert await get_train("state") == ("cancelled",)


async def test_scheduled_update_ends_a_cancellation(train, poll, get_train):
    await poll(CANCELLED)
    await poll(DELAYED)

    assert await get_train("state", "delayMin") == ("scheduled", 25)


async def test_update_without_a_prediction_ends_a_cancellation(train, poll, get_train):
    await poll(CANCELLED)
    await poll(build_trip_update())

    assert await get_train("state", "delayMin") == ("scheduled", None)


@pytest.mark.parametrize(
    ("trip", "expected_date"),
    [({}, TODAY), ({"start_date": f"{YESTERDAY:%Y%m%d}"}, YESTERDAY)],
    ids=["nearest run", "start_date"],
)
async def test_update_reaches_one_run(train, session, poll, get_train, trip, expected_date):
    await create_train(session, run_date=YESTERDAY)

    await poll(build_trip_update(trip=trip, delay=300))

    delays = {day: await get_train("delayMin", trip_id=f"{day}_4050") for day in (YESTERDAY, TODAY)}
    assert [day for day, delay in delays.items() if delay == (5,)] == [expected_date]


async def test_unmatched_updates_are_counted(train, session, clock):
    content = build_live_feed(
        clock.now(),
        build_trip_update("9999", delay=60),
        build_trip_update("4050", {"stop_id": "stop-rijeka", "arrival": {"delay": 60}}),
    )

    result = await run_live_step(session, parse_live_message(content, clock.now()), clock.now())

    assert result.drop_counts == {DropReason.UNKNOWN_TRIP: 1, DropReason.STOP_MISMATCH: 1}


async def test_poll_returns_the_trains_whose_status_changed(train, session, poll):
    await create_train(session, "4052")
    await poll()

    assert [changed.trip_id for changed in await poll(DELAYED)] == [TRIP_ID]


async def test_new_timestamp_alone_is_no_status_change(train, clock, poll):
    await poll(DELAYED)
    clock.advance_time(timedelta(seconds=30))

    assert await poll(DELAYED) == []


async def test_train_that_ran_while_the_worker_was_down_finishes(train, clock, poll, get_train):
    clock.advance_time(timedelta(days=3))
    await poll()

    state, stops = await get_train("state", "stops")
    assert (state, [stop["passed"] for stop in stops]) == ("finished", [True] * 3)


async def test_older_message_is_ignored(train, clock, poll, get_train, feed_server, job_context):
    await poll(DELAYED)
    older_feed = build_live_feed(clock.now() - timedelta(minutes=1), build_trip_update(delay=0))
    feed_server.set_response("/trip_updates.pb", older_feed)

    await poll_live_feed(job_context)

    assert await get_train("delayMin") == (25,)


async def test_garbled_feed_clears_live_data_available_until_recovery(
    train, poll, get_train, feed_server, job_context
):
    await poll()
    feed_server.set_response("/trip_updates.pb", b"<html>")

    await poll_live_feed(job_context)
    assert await get_train("liveDataAvailable") == (False,)

    await poll()
    assert await get_train("liveDataAvailable") == (True,)


@pytest.mark.parametrize(("age_seconds", "is_available"), [(179, True), (180, False)])
async def test_frozen_feed_is_unavailable_after_3_minutes(
    train, clock, poll, get_train, job_context, age_seconds, is_available
):
    await poll()
    clock.advance_time(timedelta(seconds=age_seconds))

    await poll_live_feed(job_context)

    assert await get_train("liveDataAvailable") == (is_available,)


async def test_failing_feed_is_requested_with_backoff(clock, feed_server, job_context):
    requested_poll_indexes = []
    for poll_index in range(12):
        feed_server.requests.clear()
        await poll_live_feed(job_context)
        if feed_server.requests:
            requested_poll_indexes.append(poll_index)
        clock.advance_time(timedelta(seconds=30))

    assert requested_poll_indexes == [0, 1, 3, 7, 11]
