import asyncio
from datetime import timedelta
from unittest.mock import ANY

import pytest
from sqlalchemy import select, update

from peron.rides.models import Ride, RideState
from peron.trains.models import StopTime
from tests.accounts import get_refusal
from tests.builders import STATIONS, TODAY, ZAGREB, create_train
from tests.passengers import TRIP_ID, advance_trains, confirm_ride, get_active_ride

DEGREES_PER_KILOMETER = 1 / 111.2


@pytest.fixture
async def fast_train(session):
    """Passes Jastrebarsko and Duga Resa without stopping."""
    return await create_train(
        session,
        stops={ZAGREB: "08:00", "karlovac": "08:40", "ogulin": "09:30", "rijeka": "11:30"},
        path_station_ids=[ZAGREB, "jastrebarsko", "karlovac", "duga-resa", "ogulin", "rijeka"],
    )


async def list_accepted_stations(client, create_account):
    return [
        station_id
        for station_id in STATIONS
        if (await confirm_ride(client, await create_account(), station_id)).is_success
    ]


async def test_location_beside_the_train_starts_a_ride(client, account, session, job_context):
    train = await create_train(session)
    await advance_trains(job_context, "08:15", delay_min=0)
    await session.refresh(train)

    response = await confirm_ride(
        client, account, lat=train.lat + DEGREES_PER_KILOMETER, lon=train.lon
    )

    assert response.status_code == 201
    assert response.json() == await get_active_ride(client, account)
    assert response.json() == {
        "id": ANY,
        "tripId": TRIP_ID,
        "runDate": str(TODAY),
        "trainNumber": "4050",
        "destinationName": "Karlovac",
        "state": "active",
        "confirmedAt": "2026-05-12T08:15:00+02:00",
        "expiresAt": "2026-05-12T09:30:00+02:00",
    }


@pytest.mark.parametrize(("kilometers", "expected"), [(1.9, True), (2.1, False), (50, False)])
async def test_ride_is_stored_only_within_2_km(
    client, account, session, running_train, kilometers, expected
):
    lat = STATIONS[ZAGREB][1] + kilometers * DEGREES_PER_KILOMETER

    response = await confirm_ride(client, account, lat=lat)

    assert get_refusal(response) == ((201, None) if expected else (422, "ride_too_far"))
    assert (await session.scalar(select(Ride)) is not None) == expected


@pytest.mark.parametrize(
    ("time_text", "delay_min", "expected"),
    [
        ("07:50", 0, [ZAGREB]),
        ("08:50", 0, ["karlovac", "duga-resa", "ogulin"]),
        ("08:50", 25, [ZAGREB, "jastrebarsko", "karlovac"]),
        ("08:50", None, [ZAGREB, "jastrebarsko", "karlovac", "duga-resa", "ogulin"]),
        ("09:15", None, ["karlovac", "duga-resa", "ogulin"]),
        ("11:45", None, ["ogulin", "rijeka"]),
    ],
)
async def test_stations_of_the_current_hop_are_accepted(
    client, create_account, fast_train, job_context, time_text, delay_min, expected
):
    await advance_trains(job_context, time_text, delay_min)

    assert await list_accepted_stations(client, create_account) == expected


async def test_outdated_delay_keeps_the_last_known_hop(client, account, fast_train, job_context):
    await advance_trains(job_context, "09:00", delay_min=50)
    await advance_trains(job_context, "09:20")

    assert (await confirm_ride(client, account, "jastrebarsko")).status_code == 201


async def test_skipped_stop_joins_two_hops(client, account, fast_train, session, job_context):
    await session.execute(update(StopTime).where(StopTime.seq == 1).values(cancelled=True))
    await session.commit()
    await advance_trains(job_context, "08:50", delay_min=0)

    assert (await confirm_ride(client, account, "jastrebarsko")).status_code == 201


@pytest.mark.parametrize(
    ("time_text", "delay_min", "station_id", "expected"),
    [
        ("07:44", None, ZAGREB, (409, "train_not_departed")),
        ("07:45", None, ZAGREB, (201, None)),
        ("09:00", 0, "karlovac", (409, "train_finished")),
        ("09:29", None, "karlovac", (201, None)),
        ("09:30", None, "karlovac", (409, "train_finished")),
        ("09:30", 45, "karlovac", (409, "ride_expired")),
    ],
)
async def test_confirmation_period(
    client, account, session, job_context, time_text, delay_min, station_id, expected
):
    await create_train(session)
    await advance_trains(job_context, time_text, delay_min)

    assert get_refusal(await confirm_ride(client, account, station_id)) == expected


async def test_arrived_train_stays_finished_after_it_leaves_the_feed(
    client, account, running_train, job_context
):
    await advance_trains(job_context, "09:00", delay_min=0)
    await advance_trains(job_context, "09:20")

    assert get_refusal(await confirm_ride(client, account, "karlovac")) == (409, "train_finished")


async def test_cancelled_train_is_refused(client, account, session, job_context):
    await create_train(session, cancelled=True)
    await advance_trains(job_context, "08:00")

    assert get_refusal(await confirm_ride(client, account)) == (409, "train_cancelled")


async def test_suspended_user_is_refused_with_the_date(
    client, create_account, running_train, clock
):
    account = await create_account(suspended_until=clock.now() + timedelta(days=7))

    response = await confirm_ride(client, account)

    assert get_refusal(response) == (403, "user_suspended")
    assert response.json()["suspendedUntil"] == "2026-05-19T08:10:00+02:00"


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"lat": 90.1}, (422, "invalid_request")),
        ({"lon": -180.1}, (422, "invalid_request")),
        ({"lat": "NaN"}, (422, "invalid_request")),
        ({"tripId": "\0"}, (422, "invalid_request")),
        ({"tripId": "unknown"}, (404, "train_not_found")),
    ],
)
async def test_invalid_request_is_refused(client, account, running_train, fields, expected):
    assert get_refusal(await confirm_ride(client, account, **fields)) == expected


async def test_same_train_returns_the_active_ride(client, passenger):
    active_ride = await get_active_ride(client, passenger)

    assert (await confirm_ride(client, passenger)).json() == active_ride


async def test_failed_confirmation_keeps_the_active_ride(client, passenger, session):
    other_train = await create_train(session, "4052")

    await confirm_ride(client, passenger, "rijeka", tripId=other_train.trip_id)

    assert (await get_active_ride(client, passenger))["tripId"] == TRIP_ID


async def test_new_ride_ends_the_old_one(client, passenger, session):
    other_train = await create_train(session, "4052")

    await confirm_ride(client, passenger, tripId=other_train.trip_id)

    states = dict((await session.execute(select(Ride.trip_id, Ride.state))).all())
    assert states == {TRIP_ID: RideState.ENDED, other_train.trip_id: RideState.ACTIVE}


async def test_20_concurrent_confirmations_leave_one_active_ride(
    client, second_client, account, session, job_context
):
    trains = [await create_train(session, str(number)) for number in range(4)]
    await advance_trains(job_context, "08:10")

    responses = await asyncio.gather(
        *(
            confirm_ride(each, account, tripId=train.trip_id)
            for each, train in zip([client, second_client] * 10, trains * 5, strict=True)
        )
    )

    assert {response.status_code for response in responses} == {201}
    assert list(await session.scalars(select(Ride.state))).count(RideState.ACTIVE) == 1
