"""What passengers do through the API, on the default train of `builders.create_train`."""

from datetime import timedelta

from sqlalchemy import update

from peron.trains.live import run_live_step
from peron.trains.models import StopTime, Train
from tests.builders import STATIONS, TODAY, ZAGREB, parse_time

TRIP_ID = f"{TODAY}_4050"
REPORTS_PATH = f"/trains/{TRIP_ID}/reports"


async def advance_trains(job_context, time_text, delay_min=None):
    """Set the clock and run the live step, with a fresh delay for every train if one is given."""
    now = parse_time(time_text)
    job_context.clock.set_time(now)
    async with job_context.session_factory.begin() as session:
        if delay_min is not None:
            delay = timedelta(minutes=delay_min)
            await session.execute(update(Train).values(live_updated_at=now))
            await session.execute(
                update(StopTime).values(
                    exp_arr=StopTime.sched_arr + delay, exp_dep=StopTime.sched_dep + delay
                )
            )
        await run_live_step(session, None, now)


async def confirm_ride(client, account, station_id=ZAGREB, **fields):
    _, lat, lon = STATIONS[station_id]
    body = {"tripId": TRIP_ID, "lat": lat, "lon": lon} | fields
    return await client.post("/rides", json=body, headers=account.headers)


async def get_active_ride(client, account):
    return (await client.get("/me/ride", headers=account.headers)).json()["ride"]


async def post_report(client, account, **fields):
    body = {"type": "crowded"} | fields
    return await client.post(REPORTS_PATH, json=body, headers=account.headers)


async def list_reports(client, account=None):
    response = await client.get(REPORTS_PATH, headers=account.headers if account else {})
    return response.json()["reports"]


async def get_report_count(client):
    return (await client.get(f"/trains/{TRIP_ID}")).json()["reportCount"]


async def flag_report(client, account, report_id):
    return await client.post(f"/reports/{report_id}/flags", headers=account.headers)


async def add_flags(client, create_account, report_id, flag_count):
    for _ in range(flag_count):
        (await flag_report(client, await create_account(), report_id)).raise_for_status()


async def moderate_report(client, account, report_id, action):
    return await client.post(f"/moderation/reports/{report_id}/{action}", headers=account.headers)
