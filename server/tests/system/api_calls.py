"""What the system tests ask of an API process that serves the sample network."""

from datetime import timedelta

from peron.clock import SystemClock, get_local_date
from tests.builders import ZAGREB
from tests.processes import poll_until

SEARCH_DATE = get_local_date(SystemClock().now()) + timedelta(days=3)
SEARCH_PATH = f"/timetable?from={ZAGREB}&to=karlovac&date={SEARCH_DATE}"


async def fetch_json(client, path, **options):
    return (await client.get(path, **options)).raise_for_status().json()


async def list_trip_ids(client):
    return [trip["tripId"] for trip in (await fetch_json(client, SEARCH_PATH))["trips"]]


async def get_update_time(client, feed_name):
    """Return when the feed was last read, or None if never or while the database is down."""
    feeds = (await client.get("/status")).json().get("feeds")
    return feeds and feeds[feed_name]["updatedAt"]


async def wait_for_update(client, feed_name):
    previous_time = await get_update_time(client, feed_name)

    async def has_updated():
        return await get_update_time(client, feed_name) not in (None, previous_time)

    await poll_until(has_updated)


async def wait_for_current_data(client):
    async def is_current():
        return (await client.get("/status")).is_success

    await poll_until(is_current)


async def board_train(client, account):
    """Confirm a ride on the running train that arrives last, and return its tripId."""
    trains = (await fetch_json(client, "/trains"))["trains"]
    train = max(trains, key=lambda train: train["schedArr"])
    body = {name: train[name] for name in ("tripId", "lat", "lon")}
    (await client.post("/rides", json=body, headers=account.headers)).raise_for_status()
    return train["tripId"]


async def post_report(client, account, trip_id):
    body = {"type": "crowded", "text": "Gužva 🚆"}
    response = await client.post(f"/trains/{trip_id}/reports", json=body, headers=account.headers)
    return response.raise_for_status().json()


async def store_user_data(client, account):
    """Store a ride, a report and a favourite, and return the tripId of the ride."""
    trip_id = await board_train(client, account)
    await post_report(client, account, trip_id)
    response = await client.put(
        f"/me/favourites/routes/{ZAGREB}/karlovac", json={"alertsOn": True}, headers=account.headers
    )
    response.raise_for_status()
    return trip_id


async def fetch_user_data(client, account, trip_id):
    paths = ["/me", "/me/ride", "/me/favourites", f"/trains/{trip_id}/reports"]
    return [await fetch_json(client, path, headers=account.headers) for path in paths]
