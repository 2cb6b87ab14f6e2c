from datetime import timedelta

import pytest
from sqlalchemy import update

from peron.notices.models import NoticeFeed
from peron.timetable.models import TimetableFeed
from peron.trains.models import LiveFeed
from tests.accounts import get_refusal
from tests.builders import TODAY


@pytest.fixture
async def current_feeds(session, clock):
    now = clock.now()
    session.add_all(
        [
            TimetableFeed(
                content=b"",
                checked_at=now - timedelta(hours=6),
                imported_on=TODAY,
                last_service_date=TODAY + timedelta(days=8),
            ),
            LiveFeed(polled_at=now, updated_at=now - timedelta(seconds=30)),
            NoticeFeed(checked_at=now - timedelta(minutes=5)),
        ]
    )
    await session.commit()


async def test_status_gives_each_age_and_the_last_date(client, current_feeds):
    body = (await client.get("/status")).raise_for_status().json()

    ages = {name: feed["ageSeconds"] for name, feed in body["feeds"].items()}
    assert ages == {"timetable": 21_600, "live": 30, "notices": 300}
    assert body["timetableLastDate"] == "2026-05-20"


@pytest.mark.parametrize(
    ("name", "column", "age"),
    [
        ("timetable", TimetableFeed.checked_at, timedelta(hours=24)),
        ("live", LiveFeed.updated_at, timedelta(minutes=3)),
        ("notices", NoticeFeed.checked_at, timedelta(hours=1)),
    ],
)
async def test_stale_feed_returns_503(client, session, clock, current_feeds, name, column, age):
    await session.execute(update(column.class_).values({column: clock.now() - age}))
    await session.commit()

    response = await client.get("/status")

    assert get_refusal(response) == (503, "data_outdated")
    assert response.json()["detail"] == f"feed={name} is stale"
    assert response.json()["feeds"][name]["ageSeconds"] == age.total_seconds()


async def test_timetable_that_ends_in_7_days_returns_503(client, session, current_feeds):
    await session.execute(update(TimetableFeed).values(last_service_date=TODAY + timedelta(days=7)))
    await session.commit()

    response = await client.get("/status")

    assert get_refusal(response) == (503, "data_outdated")
    assert response.json()["detail"] == "the timetable ends on 2026-05-19"


async def test_feeds_that_were_never_read_are_stale(client):
    response = await client.get("/status")

    assert response.status_code == 503
    assert [feed["stale"] for feed in response.json()["feeds"].values()] == [True, True, True]
