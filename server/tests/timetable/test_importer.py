import asyncio
from datetime import date, timedelta

import pytest
from sqlalchemy import func, select, update

from peron.feeds.download import Download
from peron.feeds.errors import FeedError
from peron.timetable.expansion import get_category
from peron.timetable.importer import import_timetable
from peron.timetable.jobs import extend_date_window, refresh_timetable
from peron.trains.models import Train
from tests.builders import TODAY, ZAGREB, parse_time
from tests.feed_builders import (
    DEFAULT_STOPS,
    build_cancellation,
    build_gtfs_tables,
    build_trip_update,
    build_zip,
)
from tests.passengers import TRIP_ID, confirm_ride
from tests.servers import WAIT_TIMEOUT_SECONDS

EXPRESS_STOPS = {ZAGREB: "10:00", "karlovac": "10:40"}


@pytest.fixture
def import_tables(session_factory, clock):
    async def run_import(tables):
        async with session_factory.begin() as session:
            return await import_timetable(session, Download(build_zip(tables)), clock.now())

    return run_import


async def search(client, day=TODAY, from_id=ZAGREB, to_id="karlovac"):
    return (await client.get(f"/timetable?from={from_id}&to={to_id}&date={day}")).json()


async def list_trip_ids(client, **search_options):
    return [trip["tripId"] for trip in (await search(client, **search_options))["trips"]]


async def test_window_is_two_days_back_to_31_ahead(import_tables, session):
    await import_tables(build_gtfs_tables())

    window = await session.execute(select(func.min(Train.run_date), func.max(Train.run_date)))
    assert window.one() == (date(2026, 5, 10), date(2026, 6, 12))


async def test_next_date_finds_an_imported_train(import_tables, client):
    await import_tables(build_gtfs_tables())

    response = await client.get(f"/timetable?from={ZAGREB}&to=karlovac&date={TODAY}&time=23:00")

    assert response.json()["nextDate"] == "2026-05-13"


async def test_stations_have_slug_ids_and_departure_counts(import_tables, client):
    await import_tables(build_gtfs_tables())

    stations = (await client.get("/stations")).json()["stations"]

    counts = {station["id"]: station["departureCount"] for station in stations}
    assert (counts[ZAGREB], counts["karlovac"]) == (34, 0)


async def test_run_with_the_most_stops_keeps_the_plain_trip_id(import_tables, client):
    await import_tables(build_gtfs_tables({"4050": EXPRESS_STOPS, "4050 ": DEFAULT_STOPS}))

    assert await list_trip_ids(client) == [TRIP_ID, f"{TRIP_ID}_{ZAGREB}_karlovac"]


@pytest.mark.parametrize(
    ("number", "route_type", "expected_category"),
    [
        ("499", "2", "international"),
        ("500", "2", "fast"),
        ("2000", "2", "regional"),
        ("8000", "2", "suburban"),
        ("9000", "2", "regional"),
        ("IC1", "2", "regional"),
        ("400", "3", "bus"),
    ],
)
def test_category_follows_the_number(number, route_type, expected_category):
    assert get_category(number, route_type) == expected_category


async def test_path_holds_the_stations_between_stops(import_tables, session):
    await import_tables(build_gtfs_tables({"4050": DEFAULT_STOPS, "702": EXPRESS_STOPS}))

    assert (await session.get(Train, f"{TODAY}_702")).path_station_ids == list(DEFAULT_STOPS)


@pytest.mark.parametrize(
    ("restriction", "stations"),
    [("1,", {"from_id": "jastrebarsko"}), (",1", {"to_id": "jastrebarsko"})],
    ids=["pickup_type", "drop_off_type"],
)
async def test_restricted_stop_is_not_offered(import_tables, client, restriction, stations):
    tables = build_gtfs_tables()
    tables["stop_times.txt"][2] = tables["stop_times.txt"][2].removesuffix(",") + restriction
    await import_tables(tables)

    assert await list_trip_ids(client, **stations) == []


async def test_import_sets_the_state_of_running_trains(import_tables, client, clock):
    clock.set_time(parse_time("08:10"))
    await import_tables(build_gtfs_tables())

    assert [train["tripId"] for train in (await client.get("/trains")).json()["trains"]] == [
        TRIP_ID
    ]


async def test_only_changed_trains_are_rewritten(import_tables):
    await import_tables(build_gtfs_tables({"4050": DEFAULT_STOPS, "702": DEFAULT_STOPS}))

    summary = await import_tables(build_gtfs_tables({"4050": DEFAULT_STOPS, "702": EXPRESS_STOPS}))

    assert (summary.train_count, summary.written_train_count) == (68, 34)


async def test_renumbered_feed_keeps_live_values_by_station(import_tables, client, poll):
    await import_tables(build_gtfs_tables())
    await poll(build_trip_update(delay=720))

    longer_stops = {"dugo-selo": "7:30", **DEFAULT_STOPS}
    await import_tables(build_gtfs_tables({"4050": longer_stops}, id_prefix="new-"))

    stops = (await client.get(f"/trains/{TRIP_ID}")).json()["stops"]
    assert [stop["delayMin"] for stop in stops] == [None, 12, 12, 12]


async def test_rewritten_train_keeps_its_cancellation(import_tables, client, poll):
    await import_tables(build_gtfs_tables())
    await poll(build_cancellation())

    await import_tables(build_gtfs_tables(id_prefix="new-"))

    assert (await client.get(f"/trains/{TRIP_ID}")).json()["state"] == "cancelled"


async def test_rewritten_train_keeps_its_report_count(import_tables, client, session):
    await import_tables(build_gtfs_tables())
    await session.execute(update(Train).values(report_count=2))
    await session.commit()

    await import_tables(build_gtfs_tables(id_prefix="new-"))

    assert (await search(client))["trips"][0]["reportCount"] == 2


async def test_train_that_left_the_feed_is_unlisted_but_kept(import_tables, client):
    await import_tables(build_gtfs_tables())

    await import_tables(build_gtfs_tables({"702": EXPRESS_STOPS}))

    assert await list_trip_ids(client) == [f"{TODAY}_702"]
    assert (await client.get(f"/trains/{TRIP_ID}")).status_code == 200


@pytest.mark.parametrize(
    ("time", "expected_state"), [("07:00", "cancelled"), ("12:00", "finished")]
)
async def test_train_that_left_the_feed_is_cancelled_unless_it_ran(
    import_tables, client, clock, poll, time, expected_state
):
    clock.set_time(parse_time(time))
    await import_tables(build_gtfs_tables())

    await import_tables(build_gtfs_tables({"702": EXPRESS_STOPS}))
    await poll()

    assert (await client.get(f"/trains/{TRIP_ID}")).json()["state"] == expected_state


async def test_train_that_returns_to_the_feed_is_listed_again(import_tables, client):
    await import_tables(build_gtfs_tables())
    await import_tables(build_gtfs_tables({"702": EXPRESS_STOPS}))

    await import_tables(build_gtfs_tables())

    assert await list_trip_ids(client) == [TRIP_ID]
    assert (await client.get(f"/trains/{TRIP_ID}")).json()["state"] == "scheduled"


async def test_feed_that_starts_later_keeps_the_trains_before_it(import_tables, client):
    await import_tables(build_gtfs_tables())

    await import_tables(build_gtfs_tables({"702": EXPRESS_STOPS}, period=("20260520", "20261212")))

    assert await list_trip_ids(client) == [TRIP_ID]


async def test_station_that_left_the_feed_stays(import_tables, client):
    tables = build_gtfs_tables()
    await import_tables(tables)

    tables["stops.txt"] = [row for row in tables["stops.txt"] if "Rijeka" not in row]
    await import_tables(tables)

    assert (await client.get("/stations/rijeka/board")).status_code == 200


async def test_date_after_the_last_service_date_is_not_published(import_tables, client):
    await import_tables(build_gtfs_tables(period=("20260101", "20260520")))

    assert (await search(client, date(2026, 5, 21)))["code"] == "timetable_not_published"


async def test_date_after_an_unextended_window_is_not_published(import_tables, client, clock):
    await import_tables(build_gtfs_tables())
    clock.advance_time(timedelta(days=2))

    assert await list_trip_ids(client, day=date(2026, 6, 12)) == ["2026-06-12_4050"]
    assert (await search(client, date(2026, 6, 13))).get("code") == "timetable_not_published"


@pytest.mark.parametrize(
    ("day", "expected_times"),
    [
        (date(2026, 3, 29), ("2026-03-29T01:40:00+01:00", "2026-03-29T03:40:00+02:00")),
        (date(2026, 10, 25), ("2026-10-25T01:40:00+02:00", "2026-10-25T02:40:00+02:00")),
    ],
    ids=["DST starts", "DST ends"],
)
async def test_trip_on_a_dst_night_keeps_its_duration(
    import_tables, client, clock, day, expected_times
):
    clock.set_time(parse_time("00:30", day))
    await import_tables(build_gtfs_tables({"4050": {ZAGREB: "1:40", "karlovac": "2:40"}}))

    [trip] = (await search(client, day))["trips"]

    assert (trip["schedDep"], trip["schedArr"]) == expected_times


async def test_delay_into_the_repeated_hour_has_the_winter_offset(
    import_tables, client, clock, poll
):
    day = date(2026, 10, 25)
    clock.set_time(parse_time("02:00", day))
    await import_tables(build_gtfs_tables({"4050": {ZAGREB: "2:50", "karlovac": "4:00"}}))
    await poll(build_trip_update(delay=20 * 60))

    [trip] = (await search(client, day))["trips"]

    assert (trip["expDep"], trip["delayMin"]) == ("2026-10-25T02:10:00+01:00", 20)


async def test_expired_calendar_is_rejected(import_tables):
    with pytest.raises(FeedError, match="expired on 2026-05-11"):
        await import_tables(build_gtfs_tables(period=("20260101", "20260511")))


async def test_search_answers_from_the_old_timetable_during_an_import(
    import_tables, session, client, clock
):
    await import_tables(build_gtfs_tables())
    new_feed = Download(build_zip(build_gtfs_tables({"4050": EXPRESS_STOPS})))

    await import_timetable(session, new_feed, clock.now())

    assert (await search(client))["trips"][0]["schedDep"] == "2026-05-12T08:00:00+02:00"


async def test_ride_is_confirmed_during_an_import(import_tables, session, client, account, clock):
    clock.set_time(parse_time("08:10"))
    await import_tables(build_gtfs_tables())
    new_feed = Download(build_zip(build_gtfs_tables(id_prefix="new-")))
    await import_timetable(session, new_feed, clock.now())

    response = await asyncio.wait_for(confirm_ride(client, account), WAIT_TIMEOUT_SECONDS)

    assert response.status_code == 201


async def test_concurrent_imports_and_polls_lose_no_delay(import_tables, client, poll):
    await import_tables(build_gtfs_tables())

    await asyncio.gather(
        import_tables(build_gtfs_tables({"4050": DEFAULT_STOPS | {"ogulin": "10:00"}})),
        poll(build_trip_update(delay=300)),
        import_tables(build_gtfs_tables({"4050": DEFAULT_STOPS | {"rijeka": "12:00"}})),
    )

    assert (await search(client))["trips"][0]["delayMin"] == 5


async def test_rejected_download_keeps_the_previous_timetable(
    import_tables, client, feed_server, job_context
):
    await import_tables(build_gtfs_tables())
    feed_server.set_response("/gtfs.zip", b"<html>")

    assert not await refresh_timetable(job_context)
    assert await list_trip_ids(client) == [TRIP_ID]


async def test_second_download_is_conditional(feed_server, job_context):
    feed_server.set_response("/gtfs.zip", build_zip(build_gtfs_tables()), headers={"ETag": '"v1"'})
    await refresh_timetable(job_context)
    feed_server.set_response("/gtfs.zip", status_code=304)

    assert await refresh_timetable(job_context)
    assert feed_server.requests[-1].headers["If-None-Match"] == '"v1"'


async def test_window_extends_from_the_stored_copy(import_tables, client, clock, job_context):
    await import_tables(build_gtfs_tables())
    clock.advance_time(timedelta(days=5))

    await extend_date_window(job_context)

    assert await list_trip_ids(client, day=date(2026, 6, 16)) == ["2026-06-16_4050"]
