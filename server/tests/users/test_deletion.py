import asyncio

import pytest
from sqlalchemy import select

from peron.auth.passwords import hash_password
from peron.database import Base
from peron.reports.models import Report
from peron.users.models import Role
from tests.accounts import EMAIL, PASSWORD, get_refusal
from tests.builders import ZAGREB
from tests.passengers import (
    confirm_ride,
    flag_report,
    get_report_count,
    list_reports,
    moderate_report,
    post_report,
)


@pytest.fixture
async def deleted_user(client, create_account, report):
    """A user who had a row in every personal table."""
    account = await create_account(role=Role.MODERATOR, display_name="Marko")
    for path in (f"routes/{ZAGREB}/karlovac", "trains/4050"):
        await client.put(f"/me/favourites/{path}", json={"alertsOn": True}, headers=account.headers)
    await confirm_ride(client, account)
    await post_report(client, account, type="climate")
    await flag_report(client, account, report["id"])
    await moderate_report(client, account, report["id"], "restore")
    (await client.delete("/me", headers=account.headers)).raise_for_status()
    return account


async def test_token_is_revoked(client, deleted_user):
    assert (await client.get("/me", headers=deleted_user.headers)).status_code == 401


async def test_no_row_refers_to_the_user(deleted_user, session):
    user = deleted_user.user

    for table in Base.metadata.sorted_tables:
        values = [value for row in await session.execute(select(table)) for value in row]
        assert not any(value in values for value in (user.id, user.email, "Marko")), table.name


async def test_report_stays_without_an_author(client, deleted_user):
    authors = {row["type"]: row["authorName"] for row in await list_reports(client)}

    assert authors == {"crowded": "Ana", "climate": None}
    assert await get_report_count(client) == 2


async def test_report_loses_its_ride(deleted_user, session):
    rows = await session.execute(select(Report.ride_id).where(Report.user_id.is_(None)))

    assert rows.all() == [(None,)]


async def test_email_of_a_deleted_account_cannot_log_in(client, create_account):
    account = await create_account(email=EMAIL, password_hash=await hash_password(PASSWORD))
    await client.delete("/me", headers=account.headers)

    response = await client.post("/auth/login", json={"email": EMAIL, "password": PASSWORD})

    assert get_refusal(response) == (401, "invalid_credentials")


async def test_deletion_during_concurrent_writes_leaves_no_link(
    client, second_client, passenger, report, create_account, session
):
    reader = await create_account()

    responses = await asyncio.gather(
        flag_report(second_client, reader, report["id"]),
        client.delete("/me", headers=passenger.headers),
        confirm_ride(second_client, passenger),
        post_report(second_client, passenger),
    )

    assert [response.status_code for response in responses[:2]] == [204, 204]
    assert not any(response.is_server_error for response in responses)
    assert (await session.execute(select(Report.user_id, Report.ride_id))).all() == [(None, None)]
