from datetime import timedelta

import pytest
from sqlalchemy import select

from peron.moderation.models import AuditRecord
from peron.reports.service import MIN_REPORT_INTERVAL
from peron.users.models import Role
from tests.accounts import get_refusal
from tests.passengers import (
    add_flags,
    flag_report,
    get_report_count,
    list_reports,
    moderate_report,
    post_report,
)

ACTIONS = ["hide", "restore", "suspend-author"]


@pytest.fixture
async def moderator(create_account):
    return await create_account(role=Role.MODERATOR)


async def list_flagged_reports(client, moderator):
    return (await client.get("/moderation/reports", headers=moderator.headers)).json()["reports"]


async def test_list_needs_the_role(client, account):
    response = await client.get("/moderation/reports", headers=account.headers)

    assert get_refusal(response) == (403, "moderator_required")


@pytest.mark.parametrize("action", ACTIONS)
async def test_action_needs_the_role(client, passenger, report, action):
    response = await moderate_report(client, passenger, report["id"], action)

    assert get_refusal(response) == (403, "moderator_required")


async def test_unflagged_report_is_not_listed(client, moderator, report):
    assert await list_flagged_reports(client, moderator) == []


@pytest.mark.parametrize(("flag_count", "hidden"), [(1, False), (3, True)])
async def test_flagged_report_is_listed_with_its_count(
    client, moderator, create_account, report, flag_count, hidden
):
    await add_flags(client, create_account, report["id"], flag_count)

    [row] = await list_flagged_reports(client, moderator)

    assert (row["trainNumber"], row["flagCount"], row["hidden"]) == ("4050", flag_count, hidden)


async def test_unreviewed_reports_come_first(
    client, moderator, create_account, passenger, report, clock
):
    await add_flags(client, create_account, report["id"], 1)
    clock.advance_time(MIN_REPORT_INTERVAL)
    newer_id = (await post_report(client, passenger)).json()["id"]
    await moderate_report(client, moderator, newer_id, "hide")

    rows = await list_flagged_reports(client, moderator)

    assert [(row["id"], row["reviewed"]) for row in rows] == [
        (report["id"], False),
        (newer_id, True),
    ]


async def test_repeated_hide_counts_once(client, moderator, report):
    for _ in range(2):
        await moderate_report(client, moderator, report["id"], "hide")

    assert (await list_reports(client), await get_report_count(client)) == ([], 0)


@pytest.mark.parametrize("flag_count", [2, 3])
async def test_restore_shows_the_report_and_dismisses_its_flags(
    client, moderator, create_account, report, flag_count
):
    await add_flags(client, create_account, report["id"], flag_count)

    await moderate_report(client, moderator, report["id"], "restore")

    assert len(await list_reports(client)) == await get_report_count(client) == 1
    assert await list_flagged_reports(client, moderator) == []


async def test_only_new_flags_count_after_a_restore(client, moderator, create_account, report):
    earlier_reader = await create_account()
    await flag_report(client, earlier_reader, report["id"])
    await moderate_report(client, moderator, report["id"], "restore")

    await flag_report(client, earlier_reader, report["id"])
    await add_flags(client, create_account, report["id"], 2)

    [row] = await list_flagged_reports(client, moderator)
    assert (row["flagCount"], row["hidden"]) == (2, False)


async def test_suspended_author_cannot_post_for_7_days(client, moderator, passenger, report, clock):
    await moderate_report(client, moderator, report["id"], "suspend-author")
    clock.advance_time(MIN_REPORT_INTERVAL)

    response = await post_report(client, passenger)

    assert get_refusal(response) == (403, "user_suspended")
    assert response.json()["suspendedUntil"] == "2026-05-19T08:10:00+02:00"


async def test_suspension_ends(client, moderator, passenger, report, clock):
    await moderate_report(client, moderator, report["id"], "suspend-author")
    clock.advance_time(timedelta(days=7))

    assert get_refusal(await post_report(client, passenger)) == (403, "ride_required")


async def test_former_passenger_cannot_be_suspended(client, moderator, passenger, report):
    await client.delete("/me", headers=passenger.headers)

    response = await moderate_report(client, moderator, report["id"], "suspend-author")

    assert get_refusal(response) == (404, "author_not_found")


@pytest.mark.parametrize("action", ACTIONS)
async def test_action_is_recorded(client, moderator, report, session, clock, action):
    await moderate_report(client, moderator, report["id"], action)

    record = (await session.scalars(select(AuditRecord))).one()

    assert (record.moderator_id, str(record.report_id), record.action, record.created_at) == (
        moderator.user.id,
        report["id"],
        action.replace("-", "_"),
        clock.now(),
    )
