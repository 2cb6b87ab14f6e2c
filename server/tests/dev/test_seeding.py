from sqlalchemy import select

from dev.accounts.seed import load_logins, seed_users
from dev.sample_reports import seed_reports
from peron.moderation.service import list_flagged_reports
from peron.reports.models import Report
from peron.trains.models import TrainState
from tests.builders import create_train


async def test_every_test_login_signs_in_after_repeated_seeding(client, database_url, clock):
    for _ in range(2):
        await seed_users(database_url, clock.now())

    for login in load_logins():
        body = {"email": login.email, "password": login.password}
        assert (await client.post("/auth/login", json=body)).json()["user"]["role"] == login.role


async def test_seed_reports_covers_every_third_running_train_once(session, clock):
    seeded_train = await create_train(session, "4050", state=TrainState.RUNNING)
    await create_train(session, "4051", state=TrainState.RUNNING)
    await create_train(session, "4053")
    await seed_reports(session, clock.now())
    trip_ids = (await session.scalars(select(Report.trip_id))).all()

    await seed_reports(session, clock.now())

    assert set(trip_ids) == {seeded_train.trip_id}
    assert (await session.scalars(select(Report.trip_id))).all() == trip_ids


async def test_seed_reports_adds_flagged_reports(session, clock):
    await create_train(session, state=TrainState.RUNNING)

    await seed_reports(session, clock.now())

    rows = await list_flagged_reports(session, clock.now())
    assert sorted((row.flag_count, row.hidden) for row in rows) == [
        (1, False),
        (2, False),
        (3, True),
    ]
