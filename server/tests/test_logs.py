"""What the production API writes to its output."""

import signal
import sys

import pytest
from sqlalchemy import text
from websockets.asyncio.client import connect

from tests.accounts import EMAIL, PASSWORD, build_auth_headers
from tests.passengers import TRIP_ID
from tests.processes import PERON_COMMAND, build_api_environment, start_api

CLIENT_ADDRESS = "203.0.113.7"
LAT, LON = 45.123456, 15.654321
QUERY = "state=private-state&code=private-code"
REFUSED_NAME = "Refused Name"

SERVE_COMMAND = [*PERON_COMMAND, "serve", "--processes", "2"]
UVICORN_COMMAND = [sys.executable, "-m", "uvicorn", "peron.main:create_production_app", "--factory"]


@pytest.fixture
async def failing_constraint(session):
    """Makes `REFUSED_NAME` an unexpected error, for which PostgreSQL quotes the user's row."""
    check = f"CHECK (display_name <> '{REFUSED_NAME}')"
    await session.execute(text(f"ALTER TABLE user_account ADD CONSTRAINT refused_name {check}"))
    await session.commit()
    yield
    await session.execute(text("ALTER TABLE user_account DROP CONSTRAINT refused_name"))
    await session.commit()


async def send_personal_data(client, mail_sink):
    """Send each kind of personal data, and return the values."""
    client.headers["X-Forwarded-For"] = CLIENT_ADDRESS
    await client.post("/auth/codes", json={"email": EMAIL})
    code = mail_sink.messages[0].code
    body = {"email": EMAIL, "code": code, "password": PASSWORD, "displayName": "Ana"}
    session = (await client.post("/auth/register", json=body)).json()
    client.headers.update(build_auth_headers(session["token"]))
    await client.post("/rides", json={"tripId": TRIP_ID, "lat": LAT, "lon": LON})
    await client.get(f"/auth/oauth/google/callback?{QUERY}")
    socket_url = f"ws://127.0.0.1:{client.base_url.port}/ws?{QUERY}"
    async with connect(
        socket_url, additional_headers={"X-Forwarded-For": CLIENT_ADDRESS}, proxy=None
    ) as socket:
        await socket.send(f'{{"type": "authenticate", "token": "{session["token"]}"}}')
        await socket.recv()
    await client.patch("/me", json={"displayName": REFUSED_NAME})
    account_values = [EMAIL, PASSWORD, code, session["token"], session["user"]["id"], REFUSED_NAME]
    return [*account_values, CLIENT_ADDRESS, str(LAT), str(LON), *QUERY.split("&")]


@pytest.mark.parametrize("command", [SERVE_COMMAND, UVICORN_COMMAND], ids=["peron", "uvicorn"])
async def test_output_is_json_without_personal_data(
    command, api_settings, mail_sink, running_train, failing_constraint
):
    async with start_api(command, build_api_environment(api_settings)) as (api, client):
        personal_values = await send_personal_data(client, mail_sink)
        await api.stop_group(signal.SIGTERM)
        # The microseconds of a timestamp could equal the six-digit code.
        output = str([record | {"timestamp": None} for record in api.read_records()])

    assert "psycopg.errors.CheckViolation" in output
    assert [value for value in personal_values if value in output] == []
