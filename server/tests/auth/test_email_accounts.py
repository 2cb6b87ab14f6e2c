import asyncio
import json
import logging
import threading
from datetime import timedelta
from unittest.mock import ANY

import jwt
import pytest
from passlib.context import CryptContext
from sqlalchemy import select

from peron.auth.passwords import hash_password, verify_password
from peron.auth.sessions import SESSION_LIFETIME
from peron.users.models import User
from tests.accounts import EMAIL, PASSWORD, build_auth_headers, get_refusal


async def test_register_returns_a_session_for_the_new_user(client, request_code, register):
    body = (await register(await request_code(), language="en")).json()

    response = await client.get("/me", headers=build_auth_headers(body["token"]))

    assert response.json() == body["user"]
    assert body["user"] == {
        "id": ANY,
        "displayName": "Ana",
        "email": EMAIL,
        "authProvider": "email",
        "role": "user",
        "suspendedUntil": None,
        "language": "en",
        "delayAlertsOn": True,
        "cancellationAlertsOn": True,
        "noticeAlertsOn": True,
    }


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"password": "1234567"}, "password_too_short"),
        ({"password": "x" * 129}, "password_too_long"),
        ({"displayName": " "}, "display_name_too_short"),
        ({"email": "ana"}, "email_invalid"),
    ],
)
async def test_invalid_field_has_its_own_code(request_code, register, fields, code):
    response = await register(await request_code(), **fields)

    assert get_refusal(response) == (422, code)


async def test_email_ignores_case_and_spaces(request_code, register, log_in):
    await register(await request_code(" Ana@Example.com"), email="ANA@example.com ")

    assert (await log_in("  aNa@EXAMPLE.COM ")).json()["user"]["email"] == EMAIL


async def test_code_of_a_duplicate_sign_up_can_reset_the_password(
    registered, request_code, register, reset_password
):
    code = await request_code()

    assert get_refusal(await register(code)) == (409, "email_already_registered")
    assert (await reset_password(code)).status_code == 200


async def test_code_of_a_reset_without_account_can_register(request_code, register, reset_password):
    code = await request_code()

    assert get_refusal(await reset_password(code)) == (404, "account_not_found")
    assert (await register(code)).status_code == 200


async def test_password_is_stored_as_argon2id(registered, session):
    assert (await session.scalar(select(User.password_hash))).startswith("$argon2id$")


async def test_wrong_password_and_unknown_email_get_the_same_reply(registered, log_in):
    wrong_password = await log_in(password="wrong password")
    unknown_email = await log_in("nobody@example.com")

    assert get_refusal(wrong_password) == (401, "invalid_credentials")
    assert wrong_password.content == unknown_email.content


async def test_password_matches_in_either_unicode_form():
    assert await verify_password("c\u030cokolada1", await hash_password("\u010dokolada1"))


@pytest.mark.parametrize("password", ["nul\0password", "lone\ud800surrogate", "x" * 10_000])
async def test_unusual_password_is_refused_cleanly(client, registered, password):
    response = await client.post(
        "/auth/login",
        content=json.dumps({"email": EMAIL, "password": password}),
        headers={"Content-Type": "application/json"},
    )

    assert response.is_client_error


async def test_concurrent_hashes_share_one_thread_off_the_event_loop(monkeypatch):
    threads = set()
    hash_secret = CryptContext.hash

    def record_thread(context, secret):
        threads.add(threading.current_thread())
        return hash_secret(context, secret)

    monkeypatch.setattr(CryptContext, "hash", record_thread)

    await asyncio.gather(hash_password("a"), hash_password("b"), verify_password("c", None))

    assert len(threads) == 1
    assert threading.current_thread() not in threads


async def test_reset_replaces_the_password(registered, request_code, reset_password, log_in):
    await reset_password(await request_code(), "a new password")

    assert (await log_in(password=PASSWORD)).status_code == 401
    assert (await log_in(password="a new password")).status_code == 200


async def test_reset_revokes_earlier_sessions(client, registered, request_code, reset_password):
    new_token = (await reset_password(await request_code())).json()["token"]

    for token, expected_status in [(registered["token"], 401), (new_token, 200)]:
        response = await client.get("/me", headers=build_auth_headers(token))
        assert response.status_code == expected_status


async def test_logout_revokes_only_its_own_token(client, registered, log_in):
    headers = build_auth_headers(registered["token"])
    other_headers = build_auth_headers((await log_in()).json()["token"])

    await client.post("/auth/logout", headers=headers)

    assert get_refusal(await client.get("/me", headers=headers)) == (401, "unauthorized")
    assert (await client.get("/me", headers=other_headers)).status_code == 200


async def test_session_expires(client, account, clock):
    clock.advance_time(SESSION_LIFETIME + timedelta(seconds=1))

    assert (await client.get("/me", headers=account.headers)).status_code == 401


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("x" * 32, "HS256"), "HS256"), (None, "none")]
)
async def test_token_without_the_right_signature_is_refused(client, account, key, algorithm):
    claims = jwt.decode(account.token, options={"verify_signature": False})
    headers = build_auth_headers(jwt.encode(claims, key, algorithm))

    assert get_refusal(await client.get("/me", headers=headers)) == (401, "unauthorized")


@pytest.mark.parametrize("headers", [{}, build_auth_headers("garbage")])
async def test_missing_or_malformed_token_is_refused(client, headers):
    assert get_refusal(await client.get("/me", headers=headers)) == (401, "unauthorized")


async def test_body_over_16_kb_is_refused(log_in):
    assert get_refusal(await log_in(password="x" * 16_384)) == (413, "body_too_large")


async def test_no_secret_reaches_the_log(caplog, capsys, request_code, register, log_in):
    caplog.set_level(logging.ERROR, "mail.log")  # The SMTP sink is not part of the server.
    caplog.set_level(logging.INFO)
    code = await request_code()
    token = (await register(code)).json()["token"]
    await log_in(password=f"{PASSWORD}!")

    output = caplog.text + "".join(capsys.readouterr())

    assert [secret for secret in (EMAIL, PASSWORD, code, token) if secret in output] == []
