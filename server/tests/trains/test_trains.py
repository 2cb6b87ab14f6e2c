from datetime import timedelta

import pytest

from tests.builders import TODAY, ZAGREB, create_train, parse_time
from tests.feed_builders import build_trip_update

YESTERDAY = TODAY - timedelta(days=1)
NIGHT_STOPS = {ZAGREB: "23:37", "dugo-selo": "24:37", "vinkovci": "27:00"}


async def list_trip_ids(client, **parameters):
    response = await client.get("/trains", params=parameters)
    return [train["tripId"] for train in response.json()["trains"]]


async def test_list_holds_only_running_trains(session, client, clock, poll):
    await create_train(session, "4050")
    await create_train(session, "4052", {ZAGREB: "10:00", "karlovac": "11:00"})
    await create_train(session, "4054", {ZAGREB: "06:00", "karlovac": "07:00"})
    await create_train(session, "4056", withdrawn=True)
    clock.set_time(parse_time("08:10"))
    await poll()

    assert await list_trip_ids(client) == [f"{TODAY}_4050"]


async def test_row_names_its_stations_and_next_stop(session, client, clock, poll):
    await create_train(session)
    clock.set_time(parse_time("08:10"))
    await poll(build_trip_update(delay=300))

    [train] = (await client.get("/trains")).json()["trains"]

    expected_fields = {
        "originName": "Zagreb Glavni kolodvor",
        "destinationName": "Karlovac",
        "nextStationName": "Jastrebarsko",
        "nextSchedTime": "2026-05-12T08:30:00+02:00",
        "nextExpTime": "2026-05-12T08:35:00+02:00",
        "delayMin": 5,
        "stationIds": [ZAGREB, "jastrebarsko", "karlovac"],
    }
    assert {name: train[name] for name in expected_fields} == expected_fields


@pytest.mark.parametrize("time", ["05:00", "20:00"])
async def test_number_finds_a_run_earlier_or_later_today(session, client, clock, poll, time):
    for day_offset in (-1, 0, 1):
        await create_train(session, run_date=TODAY + timedelta(days=day_offset))
    clock.set_time(parse_time(time))
    await poll()

    assert await list_trip_ids(client, number=" 4050 ") == [f"{TODAY}_4050"]


async def test_unknown_number_finds_nothing(session, client):
    await create_train(session)

    assert await list_trip_ids(client, number="405") == []


async def test_late_train_of_yesterday_is_todays_first_run(session, client, clock, poll):
    await create_train(session, "747", NIGHT_STOPS, YESTERDAY)
    await create_train(session, "747", NIGHT_STOPS)
    clock.set_time(parse_time("05:00"))
    await poll(build_trip_update("747", delay=3 * 3600))

    assert await list_trip_ids(client, number="747") == [f"{YESTERDAY}_747", f"{TODAY}_747"]


async def test_run_with_the_plain_trip_id_comes_first(session, client):
    secondary_id = f"{TODAY}_4050_{ZAGREB}_karlovac"
    await create_train(session, stops={ZAGREB: "07:30", "karlovac": "08:30"}, trip_id=secondary_id)
    await create_train(session)

    assert await list_trip_ids(client, number="4050") == [f"{TODAY}_4050", secondary_id]


async def test_unknown_trip_id_returns_404(client):
    response = await client.get("/trains/2026-05-12_1")

    assert (response.status_code, response.json()["code"]) == (404, "train_not_found")


@pytest.mark.parametrize("path", ["/trains/%00", "/trains?number=%00", "/stations/%00/board"])
async def test_nul_byte_returns_422(client, path):
    assert (await client.get(path)).status_code == 422
