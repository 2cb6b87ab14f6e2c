from datetime import timedelta

import pytest

from tests.builders import TODAY, ZAGREB, create_train, parse_time
from tests.feed_builders import build_cancellation, build_trip_update


async def get_board(client, station_id=ZAGREB):
    return (await client.get(f"/stations/{station_id}/board")).json()


@pytest.mark.parametrize(
    ("station_id", "expected_counts"),
    [(ZAGREB, (1, 0)), ("jastrebarsko", (1, 1)), ("karlovac", (0, 1))],
)
async def test_origin_has_no_arrival_and_destination_no_departure(
    session, client, station_id, expected_counts
):
    await create_train(session)

    board = await get_board(client, station_id)

    assert (len(board["departures"]), len(board["arrivals"])) == expected_counts


async def test_board_covers_the_next_24_hours(session, client):
    tomorrow = TODAY + timedelta(days=1)
    await create_train(session, "1", {ZAGREB: "06:59", "karlovac": "08:00"}, tomorrow)
    await create_train(session, "2", {ZAGREB: "07:00", "karlovac": "08:00"}, tomorrow)

    assert [row["number"] for row in (await get_board(client))["departures"]] == ["1"]


async def test_row_shows_the_delay_at_its_own_station(session, client, poll):
    await create_train(session)
    await poll(
        build_trip_update(
            "4050",
            {"stop_sequence": 1, "departure": {"delay": 600}},
            {"stop_sequence": 3, "arrival": {"delay": 240}},
        )
    )

    [row] = (await get_board(client, "karlovac"))["arrivals"]

    assert (row["delayMin"], row["expTime"]) == (4, "2026-05-12T09:04:00+02:00")


@pytest.mark.parametrize(("time", "expected_count"), [("08:10", 1), ("08:11", 0)])
async def test_train_without_live_data_stays_10_minutes(
    session, client, clock, time, expected_count
):
    await create_train(session)
    clock.set_time(parse_time(time))

    assert len((await get_board(client))["departures"]) == expected_count


@pytest.mark.parametrize(("time", "expected_count"), [("00:20", 1), ("00:21", 0)])
async def test_late_train_stays_until_its_expected_departure(
    session, client, clock, poll, time, expected_count
):
    yesterday = TODAY - timedelta(days=1)
    await create_train(session, stops={ZAGREB: "23:50", "karlovac": "24:50"}, run_date=yesterday)
    clock.set_time(parse_time(time))
    await poll(build_trip_update(delay=1800))

    assert len((await get_board(client))["departures"]) == expected_count


async def test_late_train_stays_without_its_delay_when_live_data_expires(
    session, client, clock, poll
):
    await create_train(session)
    await poll(build_trip_update(delay=3600))
    clock.set_time(parse_time("08:45"))

    [row] = (await get_board(client))["departures"]

    assert (row["delayMin"], row["expTime"], row["liveUpdatedAt"]) == (None, None, None)


async def test_cancelled_train_stays_on_the_board(session, client, poll):
    await create_train(session)
    await poll(build_cancellation())

    assert [row["cancelled"] for row in (await get_board(client))["departures"]] == [True]


@pytest.mark.parametrize(("time", "expected_flags"), [("08:50", [True]), ("08:51", [])])
async def test_late_train_that_is_cancelled_stays_10_minutes_past_its_last_known_time(
    session, client, clock, poll, time, expected_flags
):
    await create_train(session)
    await poll(build_trip_update(delay=40 * 60))
    clock.set_time(parse_time(time))
    await poll(build_cancellation())

    assert [row["cancelled"] for row in (await get_board(client))["departures"]] == expected_flags


async def test_row_after_midnight_is_the_run_of_the_previous_date(session, client, clock):
    stops = {"dugo-selo": "23:37", ZAGREB: "24:37", "karlovac": "25:30"}
    await create_train(session, stops=stops)
    clock.set_time(parse_time("24:30"))

    assert [row["tripId"] for row in (await get_board(client))["departures"]] == [f"{TODAY}_4050"]


async def test_unknown_station_returns_404(client):
    response = await client.get("/stations/atlantis/board")

    assert (response.status_code, response.json()["code"]) == (404, "station_not_found")
