import io
import zipfile

import pytest

from peron.feeds.download import Download
from peron.timetable.importer import import_timetable
from tests.builders import TODAY, ZAGREB
from tests.passengers import (
    TRIP_ID,
    advance_trains,
    confirm_ride,
    get_active_ride,
    get_report_count,
    post_report,
)

# Every id starts with the placeholder {p}.
FEED_TEMPLATES = {
    "stops.txt": """stop_id,stop_name,stop_lat,stop_lon
{p}1,Zagreb Glavni kolodvor,45.8044,15.9786
{p}2,Karlovac,45.5055,15.5480""",
    "routes.txt": "route_id,route_type\n{p}route,2",
    "trips.txt": "route_id,service_id,trip_id,trip_short_name\n{p}route,{p}daily,{p}trip,4050",
    "stop_times.txt": """trip_id,arrival_time,departure_time,stop_id,stop_sequence
{p}trip,8:00:00,8:00:00,{p}1,1
{p}trip,9:00:00,9:00:00,{p}2,2""",
    "calendar.txt": """service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,\
start_date,end_date
{p}daily,1,1,1,1,1,1,1,20260101,20261231""",
}


@pytest.fixture
def import_feed(session_factory, clock):
    async def import_with_prefix(id_prefix):
        buffer = io.BytesIO()
        with zipfile.ZipFile(buffer, "w") as archive:
            for name, template in FEED_TEMPLATES.items():
                archive.writestr(name, template.format(p=id_prefix))
        async with session_factory.begin() as session:
            await import_timetable(session, Download(buffer.getvalue()), clock.now())

    return import_with_prefix


async def test_saved_route_survives_changed_feed_ids(client, account, import_feed):
    await import_feed("old")
    path = f"/me/favourites/routes/{ZAGREB}/karlovac"
    await client.put(path, json={"alertsOn": False}, headers=account.headers)

    await import_feed("new")

    [route] = (await client.get("/me/favourites", headers=account.headers)).json()["routes"]
    search = {"from": route["fromStationId"], "to": route["toStationId"], "date": str(TODAY)}
    trips = (await client.get("/timetable", params=search)).json()["trips"]
    assert [trip["tripId"] for trip in trips] == [TRIP_ID]


async def test_ride_and_report_survive_changed_feed_ids(client, account, import_feed, job_context):
    await import_feed("old")
    await advance_trains(job_context, "08:10")
    await confirm_ride(client, account)
    await post_report(client, account)

    await import_feed("new")

    assert (await get_active_ride(client, account))["tripId"] == TRIP_ID
    assert await get_report_count(client) == 1
