from datetime import timedelta

import pytest
from sqlalchemy import select

from peron.rides.jobs import RIDE_RETENTION, delete_old_rides, end_finished_rides
from peron.rides.models import Ride, RideState
from tests.builders import parse_time
from tests.passengers import advance_trains, get_active_ride, list_reports


async def test_user_ends_the_ride(client, passenger, session):
    for _ in range(2):
        assert (await client.delete("/me/ride", headers=passenger.headers)).status_code == 204

    assert await get_active_ride(client, passenger) is None
    assert await session.scalar(select(Ride.state)) is RideState.ENDED


async def test_ride_belongs_to_its_user(client, passenger, create_account):
    other_account = await create_account()

    assert await get_active_ride(client, other_account) is None
    await client.delete("/me/ride", headers=other_account.headers)
    assert await get_active_ride(client, passenger) is not None


@pytest.mark.parametrize(
    ("time_text", "delay_min", "expected"),
    [
        ("09:05", 10, (RideState.ACTIVE, None)),
        ("09:11", 10, (RideState.ENDED, parse_time("09:10"))),
        ("09:29", None, (RideState.ACTIVE, None)),
        ("09:30", None, (RideState.EXPIRED, parse_time("09:30"))),
        ("09:31", 45, (RideState.EXPIRED, parse_time("09:30"))),
    ],
)
async def test_job_records_arrival_or_expiry(
    passenger, job_context, session, time_text, delay_min, expected
):
    await advance_trains(job_context, time_text, delay_min)

    await end_finished_rides(job_context)

    assert (await session.execute(select(Ride.state, Ride.ended_at))).one() == expected


async def test_outdated_delay_does_not_end_the_ride(client, passenger, job_context):
    await advance_trains(job_context, "08:20", delay_min=0)
    await advance_trains(job_context, "09:10")

    assert await get_active_ride(client, passenger) is not None


async def test_ride_expires_without_the_worker(client, passenger, clock):
    clock.set_time(parse_time("09:30"))

    assert await get_active_ride(client, passenger) is None


@pytest.mark.parametrize(
    ("age", "ride_count"), [(RIDE_RETENTION - timedelta(minutes=1), 1), (RIDE_RETENTION, 0)]
)
async def test_ended_ride_is_deleted_after_7_days_and_its_report_stays(
    client, passenger, report, job_context, clock, session, age, ride_count
):
    await client.delete("/me/ride", headers=passenger.headers)
    clock.advance_time(age)

    await delete_old_rides(job_context)

    assert len((await session.scalars(select(Ride))).all()) == ride_count
    assert [row["authorName"] for row in await list_reports(client)] == ["Ana"]
