import asyncio
import json
from datetime import timedelta
from unittest.mock import ANY

import pytest
from sqlalchemy import select

from peron.reports.jobs import prune_past_trains
from peron.reports.service import MAX_REPORTS_PER_RIDE, MIN_REPORT_INTERVAL
from peron.rides.jobs import delete_old_rides
from peron.trains.models import Train
from tests.accounts import get_refusal
from tests.builders import TODAY, ZAGREB, create_train, parse_time
from tests.feed_builders import build_trip_update
from tests.passengers import (
    REPORTS_PATH,
    TRIP_ID,
    advance_trains,
    confirm_ride,
    get_report_count,
    list_reports,
    post_report,
)


async def test_guest_sees_a_posted_report_without_personal_data(client, passenger):
    response = await post_report(client, passenger, text="Standing room only")

    assert response.status_code == 201
    assert await list_reports(client) == [
        {
            "id": ANY,
            "tripId": TRIP_ID,
            "type": "crowded",
            "text": "Standing room only",
            "authorName": "Ana",
            "createdAt": "2026-05-12T08:10:00+02:00",
            "isOwn": False,
            "isFlagged": False,
        }
    ]


async def test_report_counts_on_its_train(client, report):
    assert await get_report_count(client) == 1


async def test_only_the_author_sees_a_report_as_their_own(
    client, passenger, report, create_account
):
    assert (await list_reports(client, passenger))[0]["isOwn"]
    assert not (await list_reports(client, await create_account()))[0]["isOwn"]


async def test_reports_are_newest_first(client, passenger, report, clock):
    clock.advance_time(MIN_REPORT_INTERVAL)
    await post_report(client, passenger, type="climate")

    assert [row["type"] for row in await list_reports(client)] == ["climate", "crowded"]


async def test_report_belongs_to_one_run_date(client, report, session):
    next_run = await create_train(session, run_date=TODAY + timedelta(days=1))

    assert (await client.get(f"/trains/{next_run.trip_id}/reports")).json() == {"reports": []}


async def test_night_train_keeps_its_reports_after_midnight(client, account, session, job_context):
    await create_train(session, stops={ZAGREB: "23:37", "karlovac": "24:37"})
    await advance_trains(job_context, "23:50")
    await confirm_ride(client, account)
    await post_report(client, account)

    await advance_trains(job_context, "24:10")
    await post_report(client, account, type="climate")

    assert [row["type"] for row in await list_reports(client)] == ["climate", "crowded"]


async def test_posts_during_live_polls_are_all_counted(client, create_account, running_train, poll):
    accounts = [await create_account() for _ in range(8)]
    for account in accounts:
        await confirm_ride(client, account)

    await asyncio.gather(
        *(post_report(client, account) for account in accounts),
        *(poll(build_trip_update(delay=delay)) for delay in (60, 120, 180)),
    )

    assert await get_report_count(client) == len(accounts)


async def test_unknown_train_has_no_report_list(client):
    assert get_refusal(await client.get(REPORTS_PATH)) == (404, "train_not_found")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (None, None),
        (" \n ", None),
        ("  Gužva\r\nu vagonu ", "Gužva\nu vagonu"),
        (f" {'🚆' * 140} ", "🚆" * 140),
        ("👨‍👩‍👧", "👨‍👩‍👧"),
        ("<b>'; --</b>", "<b>'; --</b>"),
    ],
)
async def test_text_is_trimmed_and_stays_text(client, passenger, text, expected):
    await post_report(client, passenger, text=text)

    assert (await list_reports(client))[0]["text"] == expected


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"text": "x" * 141}, "report_text_too_long"),
        ({"text": "a\0b"}, "report_text_invalid"),
        ({"text": "a\ud83d"}, "report_text_invalid"),
        ({"type": "unknown"}, "invalid_request"),
    ],
)
async def test_invalid_report_stores_nothing(client, passenger, fields, code):
    response = await client.post(
        REPORTS_PATH,
        content=json.dumps({"type": "other"} | fields),
        headers=passenger.headers | {"Content-Type": "application/json"},
    )

    assert get_refusal(response) == (422, code)
    assert await list_reports(client) == []


async def test_posting_needs_a_ride(client, account, running_train):
    assert get_refusal(await post_report(client, account)) == (403, "ride_required")


async def test_ride_on_another_train_does_not_allow_posting(client, passenger, session):
    await confirm_ride(client, passenger, tripId=(await create_train(session, "4052")).trip_id)

    assert get_refusal(await post_report(client, passenger)) == (403, "ride_required")


async def test_expired_ride_does_not_allow_posting(client, passenger, clock):
    clock.set_time(parse_time("09:30"))

    assert get_refusal(await post_report(client, passenger)) == (403, "ride_required")


async def test_posting_needs_a_display_name(client, create_account, running_train):
    account = await create_account(display_name=None)
    await confirm_ride(client, account)

    assert get_refusal(await post_report(client, account)) == (403, "display_name_required")


async def test_second_report_within_3_minutes_gets_the_wait(client, passenger, report, clock):
    clock.advance_time(timedelta(seconds=59.5))

    response = await post_report(client, passenger)

    assert get_refusal(response) == (429, "report_too_soon")
    assert (response.headers["Retry-After"], response.json()["retryAfterSeconds"]) == ("121", 121)


async def test_new_ride_does_not_reset_the_interval(client, passenger, report):
    await client.delete("/me/ride", headers=passenger.headers)
    await confirm_ride(client, passenger)

    assert get_refusal(await post_report(client, passenger)) == (429, "report_too_soon")


async def test_eleventh_report_of_a_ride_is_refused(client, passenger, clock):
    for _ in range(MAX_REPORTS_PER_RIDE):
        assert (await post_report(client, passenger)).status_code == 201
        clock.advance_time(MIN_REPORT_INTERVAL)

    assert get_refusal(await post_report(client, passenger)) == (409, "report_limit_reached")


async def test_20_concurrent_posts_store_one_report(client, second_client, passenger):
    responses = await asyncio.gather(
        *(post_report(each, passenger) for each in [client, second_client] * 10)
    )

    assert sorted(response.status_code for response in responses) == [201] + [429] * 19
    assert len(await list_reports(client)) == await get_report_count(client) == 1


async def test_pruning_keeps_recent_and_referenced_trains(
    client, passenger, report, session, job_context, clock
):
    await create_train(session, "unreferenced")
    ridden_train = await create_train(session, "ridden")
    await confirm_ride(client, passenger, tripId=ridden_train.trip_id)
    recent_train = await create_train(session, "recent", run_date=TODAY + timedelta(days=6))
    clock.advance_time(timedelta(days=8))
    await delete_old_rides(job_context)

    await prune_past_trains(job_context)

    trip_ids = set(await session.scalars(select(Train.trip_id)))
    assert trip_ids == {TRIP_ID, ridden_train.trip_id, recent_train.trip_id}
