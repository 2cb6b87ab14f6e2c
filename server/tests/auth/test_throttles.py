import asyncio

import httpx
import pytest

from peron.auth.throttles import (
    CODE_WINDOW,
    LOGIN_WINDOW,
    MAX_CODES_PER_EMAIL,
    MAX_LOGINS_PER_EMAIL,
    get_client_network,
)
from tests.accounts import EMAIL, get_refusal


@pytest.fixture
async def throttled_login(registered, log_in):
    for _ in range(MAX_LOGINS_PER_EMAIL):
        await log_in(password="wrong password")


async def test_failed_logins_throttle_the_email_until_the_window_ends(
    throttled_login, log_in, clock
):
    response = await log_in()
    clock.advance_time(LOGIN_WINDOW)

    assert get_refusal(response) == (429, "too_many_requests")
    assert response.headers["Retry-After"] == "900"
    assert (await log_in()).status_code == 200


async def test_password_reset_lifts_the_login_throttle(
    throttled_login, request_code, reset_password, log_in
):
    await reset_password(await request_code(), "a new password")

    assert (await log_in(password="a new password")).status_code == 200


async def test_successful_logins_are_not_throttled(registered, log_in):
    responses = [await log_in() for _ in range(MAX_LOGINS_PER_EMAIL + 1)]

    assert all(response.is_success for response in responses)


async def test_code_limit_holds_across_api_processes(client, second_client, mail_sink):
    responses = await asyncio.gather(
        *(each.post("/auth/codes", json={"email": EMAIL}) for each in [client, second_client] * 6)
    )

    assert len(mail_sink.messages) == MAX_CODES_PER_EMAIL
    assert {
        response.json()["retryAfterSeconds"] for response in responses if response.is_error
    } == {CODE_WINDOW.total_seconds()}


async def test_address_limit_spans_emails_but_not_addresses(app, api_settings, log_in):
    api_settings.auth_requests_per_address = 1
    await log_in("first@example.com")

    transport = httpx.ASGITransport(app, client=("192.0.2.7", 50000))
    async with httpx.AsyncClient(transport=transport, base_url="http://api.test") as other_client:
        other_response = await other_client.post("/auth/codes", json={"email": EMAIL})

    assert get_refusal(await log_in("second@example.com")) == (429, "too_many_requests")
    assert other_response.status_code == 202


@pytest.mark.parametrize(
    ("client_address", "expected"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
        ("not:an:address", "not:an:address"),
    ],
)
def test_get_client_network(client_address, expected):
    assert get_client_network(client_address) == expected
