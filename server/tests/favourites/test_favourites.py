import asyncio
from datetime import timedelta
from unittest.mock import ANY

import pytest

from peron.favourites.service import MAX_FAVOURITES_PER_KIND
from tests.accounts import get_refusal
from tests.builders import TODAY, ZAGREB, create_stations, create_train

ROUTE = f"routes/{ZAGREB}/karlovac"
TRAIN = "trains/4050"
NO_FAVOURITES = {"trains": [], "routes": []}


@pytest.fixture(autouse=True)
async def stations(session):
    await create_stations(session)


async def save(client, account, path, alerts_on=False):
    return await client.put(
        f"/me/favourites/{path}", json={"alertsOn": alerts_on}, headers=account.headers
    )


async def list_favourites(client, account):
    return (await client.get("/me/favourites", headers=account.headers)).json()


async def test_saved_route_has_its_station_names(client, account):
    await save(client, account, ROUTE)

    assert (await list_favourites(client, account))["routes"] == [
        {
            "id": ANY,
            "fromStationId": ZAGREB,
            "fromStationName": "Zagreb Glavni kolodvor",
            "toStationId": "karlovac",
            "toStationName": "Karlovac",
            "alertsOn": False,
            "createdAt": "2026-05-12T07:00:00+02:00",
        }
    ]


async def test_saved_train_has_the_stations_of_its_nearest_run(client, account, session):
    await create_train(
        session, stops={ZAGREB: "08:00", "ogulin": "10:00"}, run_date=TODAY + timedelta(days=9)
    )
    await create_train(
        session, stops={ZAGREB: "08:00", "rijeka": "12:00"}, run_date=TODAY + timedelta(days=1)
    )
    await save(client, account, TRAIN)

    [train] = (await list_favourites(client, account))["trains"]

    assert (train["originName"], train["destinationName"]) == ("Zagreb Glavni kolodvor", "Rijeka")


async def test_train_outside_the_timetable_stays_saved(client, account):
    await save(client, account, TRAIN)

    [train] = (await list_favourites(client, account))["trains"]

    assert (train["trainNumber"], train["originName"]) == ("4050", None)


@pytest.mark.parametrize(("path", "kind"), [(ROUTE, "routes"), (TRAIN, "trains")])
async def test_second_put_updates_the_same_favourite(client, account, path, kind):
    await save(client, account, path)
    [saved] = (await list_favourites(client, account))[kind]

    await save(client, account, path, alerts_on=True)

    assert (await list_favourites(client, account))[kind] == [saved | {"alertsOn": True}]


@pytest.mark.parametrize("path", [ROUTE, TRAIN])
async def test_delete_is_idempotent(client, account, path):
    await save(client, account, path)

    for _ in range(2):
        response = await client.delete(f"/me/favourites/{path}", headers=account.headers)
        assert response.status_code == 204

    assert await list_favourites(client, account) == NO_FAVOURITES


@pytest.mark.parametrize("path", [ROUTE, TRAIN])
async def test_another_user_cannot_read_or_change_a_favourite(
    client, account, create_account, path
):
    other_account = await create_account()
    await save(client, account, path)
    expected = await list_favourites(client, account)

    await save(client, other_account, path, alerts_on=True)
    await client.delete(f"/me/favourites/{path}", headers=other_account.headers)

    assert await list_favourites(client, account) == expected
    assert await list_favourites(client, other_account) == NO_FAVOURITES


async def test_guest_is_refused(client):
    assert get_refusal(await client.get("/me/favourites")) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("routes/rijeka/rijeka", (422, "same_station")),
        ("routes/rijeka/nowhere", (404, "station_not_found")),
        ("routes/rijeka/%00", (422, "invalid_request")),
        ("trains/%20", (422, "invalid_request")),
    ],
)
async def test_invalid_favourite_is_refused(client, account, path, expected):
    assert get_refusal(await save(client, account, path)) == expected


async def test_limit_holds_under_concurrent_requests(client, second_client, account):
    for number in range(MAX_FAVOURITES_PER_KIND - 1):
        await save(client, account, f"trains/{number}")

    # Opens the pooled connections first; connecting would otherwise serialise the requests.
    clients = [client, second_client] * 10
    await asyncio.gather(*(list_favourites(each, account) for each in clients))

    responses = await asyncio.gather(
        *(save(each, account, f"trains/{1000 + index}") for index, each in enumerate(clients))
    )

    refusals = [get_refusal(response) for response in responses if response.is_error]
    assert refusals == [(409, "favourite_limit_reached")] * 19


async def test_full_train_list_still_accepts_updates_and_routes(client, account):
    for number in range(MAX_FAVOURITES_PER_KIND):
        await save(client, account, f"trains/{number}")

    assert (await save(client, account, "trains/0", alerts_on=True)).is_success
    assert (await save(client, account, ROUTE)).is_success
