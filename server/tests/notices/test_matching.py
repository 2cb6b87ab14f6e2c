from datetime import timedelta

import pytest

from tests.builders import TODAY, ZAGREB, create_train
from tests.notices.pages import build_item, get_notice_id

PATH = [ZAGREB, "jastrebarsko", "karlovac", "duga-resa", "ogulin", "rijeka"]
FAST_STOPS = {ZAGREB: "08:00", "karlovac": "09:00", "rijeka": "12:00"}
AFFECTED = [get_notice_id(1)]


@pytest.fixture
async def fast_train(session):
    return await create_train(session, "700", FAST_STOPS, path_station_ids=PATH)


@pytest.fixture
async def local_train(session):
    stops = {station_id: f"{8 + index}:00" for index, station_id in enumerate(PATH)}
    return await create_train(session, "4000", stops)


async def get_trip_notice_ids(client, from_id, to_id):
    query = {"from": from_id, "to": to_id, "date": str(TODAY)}
    trips = (await client.get("/timetable", params=query)).json()["trips"]
    return trips[-1]["noticeIds"]


@pytest.mark.parametrize(
    ("title", "to_id", "expected_ids"),
    [
        ("Duga Resa - Ogulin (12.5.)", "rijeka", AFFECTED),
        ("Duga Resa - Ogulin (12.5.)", "karlovac", []),
        ("Karlovac - Duga Resa (12.5.)", "karlovac", []),
        ("Duga Resa - Ogulin (13.5.)", "rijeka", []),
        ("Duga Resa - Ogulin (11. i 13.5.)", "rijeka", []),
        ("Zagreb - Vinkovci/Karlovac - Dugo Selo (12.5.)", "rijeka", []),
        ("Zagreb - Karlovac/Ogulin - Rijeka (12.5.)", "rijeka", AFFECTED),
    ],
)
async def test_notice_affects_a_trip_that_shares_two_stations_on_an_active_date(
    client, fast_train, poll_page, title, to_id, expected_ids
):
    await poll_page(build_item(title))

    assert await get_trip_notice_ids(client, ZAGREB, to_id) == expected_ids


async def test_notice_affects_a_trip_inside_its_line(client, local_train, poll_page):
    await poll_page(build_item("Jastrebarsko - Ogulin (12.5.)"))

    assert await get_trip_notice_ids(client, "karlovac", "duga-resa") == AFFECTED


async def test_no_line_is_inferred_between_distant_stations(client, local_train, poll_page):
    await poll_page(build_item("Zagreb - Rijeka (12.5.)"))

    assert await get_trip_notice_ids(client, ZAGREB, "karlovac") == []


async def test_notice_affects_a_night_train_that_arrives_on_its_date(client, session, poll_page):
    await create_train(session, "1821", {ZAGREB: "23:00", "rijeka": "27:00"}, path_station_ids=PATH)
    await poll_page(build_item("Ogulin - Rijeka (13.5.)"))

    assert await get_trip_notice_ids(client, ZAGREB, "rijeka") == AFFECTED


async def test_removed_notice_stops_affecting_trips(client, clock, fast_train, poll_page):
    await poll_page(build_item("Ogulin - Rijeka (12.5.)"))
    await get_trip_notice_ids(client, ZAGREB, "rijeka")
    await poll_page(build_item("Pula - Pazin", index=2))
    clock.advance_time(timedelta(seconds=5))

    assert await get_trip_notice_ids(client, ZAGREB, "rijeka") == []


@pytest.mark.parametrize(
    ("query", "expected_ids"),
    [
        ({}, AFFECTED),
        ({"from": "karlovac", "to": "rijeka"}, AFFECTED),
        ({"from": ZAGREB, "to": "karlovac"}, []),
        ({"to": "karlovac"}, []),
        ({"from": "rijeka", "to": ZAGREB}, AFFECTED),
        ({"from": "pula", "to": "split"}, AFFECTED),
    ],
)
async def test_train_detail_lists_the_notices_between_the_passengers_stations(
    client, fast_train, poll_page, query, expected_ids
):
    await poll_page(build_item("Duga Resa - Ogulin (12.5.)"))

    response = await client.get(f"/trains/{fast_train.trip_id}", params=query)

    assert response.json()["noticeIds"] == expected_ids
