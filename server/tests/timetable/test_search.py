from datetime import timedelta

import pytest

from tests.builders import TODAY, ZAGREB, create_stations, create_train, parse_time
from tests.feed_builders import build_cancellation, build_trip_update

YESTERDAY, TOMORROW = TODAY - timedelta(days=1), TODAY + timedelta(days=1)


@pytest.fixture
async def search(client, session):
    await create_stations(session)

    async def send_search(**overrides):
        parameters = {"from": ZAGREB, "to": "karlovac", "date": TODAY} | overrides
        return await client.get("/timetable", params=parameters)

    return send_search


def list_field(response, name):
    return [trip[name] for trip in response.json()["trips"]]


async def test_trips_are_ordered_by_departure(session, search):
    await create_train(session, "1", {ZAGREB: "12:00", "karlovac": "13:00"})
    await create_train(session, "2", {ZAGREB: "05:00", "karlovac": "06:00"})

    assert list_field(await search(), "schedDep") == [
        "2026-05-12T05:00:00+02:00",
        "2026-05-12T12:00:00+02:00",
    ]


async def test_reverse_direction_is_excluded(session, search):
    await create_train(session, stops={"karlovac": "08:00", ZAGREB: "09:00"})

    assert list_field(await search(), "tripId") == []


async def test_date_is_that_of_the_departure_from_the_from_station(session, search):
    stops = {"dugo-selo": "23:37", ZAGREB: "24:37", "karlovac": "25:30"}
    await create_train(session, stops=stops, run_date=YESTERDAY)
    await create_train(session, stops=stops)

    assert list_field(await search(), "tripId") == [f"{YESTERDAY}_4050"]


@pytest.mark.parametrize(("time", "expected_count"), [("8:00", 1), ("08:00:00", 1), ("08:01", 0)])
async def test_time_excludes_earlier_trains(session, search, time, expected_count):
    await create_train(session)

    assert len(list_field(await search(time=time), "tripId")) == expected_count


@pytest.mark.parametrize(("time", "expected_count"), [("08:10", 1), ("08:11", 0)])
async def test_train_without_live_data_stays_10_minutes(
    session, search, clock, time, expected_count
):
    await create_train(session)
    clock.set_time(parse_time(time))

    assert len(list_field(await search(time=time), "tripId")) == expected_count


@pytest.mark.parametrize(("time", "expected_count"), [("00:20", 1), ("00:21", 0)])
async def test_train_due_before_midnight_stays_until_it_leaves(
    session, search, clock, poll, time, expected_count
):
    await create_train(session, stops={ZAGREB: "23:50", "karlovac": "24:50"}, run_date=YESTERDAY)
    clock.set_time(parse_time(time))
    await poll(build_trip_update(delay=1800))

    assert len(list_field(await search(), "tripId")) == expected_count


async def test_late_train_that_is_cancelled_stays_in_the_results(session, search, clock, poll):
    await create_train(session)
    await poll(build_trip_update(delay=40 * 60))
    clock.set_time(parse_time("08:45"))
    await poll(build_cancellation())

    assert list_field(await search(time="08:45"), "cancelled") == [True]


async def test_trip_shows_the_delays_at_its_own_stations(session, search, poll):
    await create_train(session)
    await poll(
        build_trip_update(
            "4050",
            {"stop_sequence": 1, "departure": {"delay": 1200}},
            {"stop_sequence": 2, "departure": {"delay": 700}},
            {"stop_sequence": 3, "arrival": {"delay": -80}},
        )
    )

    [trip] = (await search(**{"from": "jastrebarsko"})).json()["trips"]

    assert (trip["delayMin"], trip["arrivalDelayMin"]) == (12, -1)


async def test_delay_is_shown_only_for_today(session, search, poll):
    await create_train(session, run_date=TOMORROW)
    await poll(build_trip_update(delay=600))

    assert list_field(await search(date=TOMORROW), "delayMin") == [None]


async def test_expired_delay_is_unknown(session, search, clock, poll):
    await create_train(session)
    await poll(build_trip_update(delay=600))
    clock.advance_time(timedelta(minutes=11))

    [trip] = (await search()).json()["trips"]

    assert (trip["delayMin"], trip["expDep"], trip["liveUpdatedAt"]) == (None, None, None)


@pytest.mark.parametrize(("stop_sequence", "is_cancelled"), [(1, True), (2, False), (3, True)])
async def test_skipped_stop_cancels_only_the_trips_that_use_it(
    session, search, poll, stop_sequence, is_cancelled
):
    await create_train(session)
    skipped_stop = {"stop_sequence": stop_sequence, "schedule_relationship": "SKIPPED"}
    await poll(build_trip_update("4050", skipped_stop))

    assert list_field(await search(), "cancelled") == [is_cancelled]


@pytest.mark.parametrize(("day_offset", "expected_date"), [(30, "2026-06-11"), (31, None)])
async def test_next_date_is_the_next_searchable_date_with_a_train(
    session, search, day_offset, expected_date
):
    await create_train(session, run_date=TODAY + timedelta(days=day_offset))

    assert (await search()).json()["nextDate"] == expected_date


async def test_next_date_is_null_when_trains_run_only_in_reverse(session, search):
    stops = {"karlovac": "08:00", ZAGREB: "09:00"}
    await create_train(session, stops=stops, run_date=TODAY + timedelta(days=1))

    assert (await search()).json()["nextDate"] is None


async def test_today_is_the_date_in_zagreb(search, clock):
    clock.set_time(parse_time("00:30"))

    assert (await search(date=YESTERDAY)).json()["code"] == "date_out_of_range"


@pytest.mark.parametrize(
    ("overrides", "status_code", "code"),
    [
        ({"to": ZAGREB}, 422, "same_station"),
        ({"date": TODAY + timedelta(days=31)}, 422, "date_out_of_range"),
        ({"date": "9999-12-31"}, 422, "date_out_of_range"),
        ({"from": "atlantis"}, 404, "station_not_found"),
        ({"to": "'; --"}, 404, "station_not_found"),
        ({"to": "\x00"}, 422, "invalid_request"),
        ({"date": "2026-02-30"}, 422, "invalid_request"),
        ({"time": "24:00"}, 422, "invalid_request"),
        ({"time": "08:00Z"}, 422, "invalid_request"),
    ],
)
async def test_invalid_search_is_refused(search, overrides, status_code, code):
    response = await search(**overrides)

    assert (response.status_code, response.json()["code"]) == (status_code, code)
