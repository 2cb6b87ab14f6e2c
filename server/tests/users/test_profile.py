from datetime import timedelta

import pytest

from tests.accounts import get_refusal


async def test_patch_changes_only_the_given_fields(client, account):
    before = (await client.get("/me", headers=account.headers)).json()
    changes = {"language": "en", "noticeAlertsOn": False}

    await client.patch("/me", json=changes, headers=account.headers)

    assert (await client.get("/me", headers=account.headers)).json() == before | changes


async def test_patch_cannot_change_the_role(client, account):
    response = await client.patch("/me", json={"role": "moderator"}, headers=account.headers)

    assert response.json()["role"] == "user"


async def test_display_name_is_normalized(client, account):
    body = {"displayName": "  Ana \n Babic\u0301 "}

    response = await client.patch("/me", json=body, headers=account.headers)

    assert response.json()["displayName"] == "Ana Babić"


@pytest.mark.parametrize(
    ("display_name", "code"),
    [
        (" A ", "display_name_too_short"),
        ("A" * 31, "display_name_too_long"),
        ("An\0a", "display_name_invalid"),
        ("Ana\u202e", "display_name_invalid"),
        ("\u200b\u200b", "display_name_invalid"),
    ],
)
async def test_invalid_display_name_is_refused(client, account, display_name, code):
    body = {"displayName": display_name}

    response = await client.patch("/me", json=body, headers=account.headers)

    assert get_refusal(response) == (422, code)


async def test_suspension_shows_only_while_it_lasts(client, create_account, clock):
    account = await create_account(suspended_until=clock.now() + timedelta(days=1))

    during = (await client.get("/me", headers=account.headers)).json()
    clock.advance_time(timedelta(days=1))
    after = (await client.get("/me", headers=account.headers)).json()

    assert during["suspendedUntil"] == "2026-05-13T07:00:00+02:00"
    assert after["suspendedUntil"] is None
