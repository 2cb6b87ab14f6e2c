import asyncio

import pytest
from typer.testing import CliRunner

from peron import cli
from peron.users.models import Role


@pytest.fixture
def set_role(database_url, session_factory):
    async def invoke(*arguments):
        runner = CliRunner(env={"DATABASE_URL": database_url})
        return await asyncio.to_thread(runner.invoke, cli.app, ["set-role", *arguments])

    return invoke


async def get_moderation_status(client, account):
    return (await client.get("/moderation/reports", headers=account.headers)).status_code


async def test_role_is_granted_by_email_to_an_existing_session(client, account, set_role):
    await set_role(f" {account.user.email.upper()} ", "moderator")

    assert await get_moderation_status(client, account) == 200


async def test_role_is_revoked_by_id(client, create_account, set_role):
    account = await create_account(role=Role.MODERATOR)

    await set_role(str(account.user.id), "user")

    assert await get_moderation_status(client, account) == 403


async def test_unknown_user_fails(set_role):
    result = await set_role("nobody@example.com", "moderator")

    assert result.exit_code == 1
    assert "nobody@example.com" in result.output
