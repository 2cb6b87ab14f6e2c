import asyncio
from datetime import timedelta

import pytest
from pydantic import AnyUrl
from sqlalchemy import func, select

from peron.auth.codes import MAX_CODE_ATTEMPTS
from peron.auth.jobs import delete_expired_auth_rows
from peron.auth.models import AuthSession, EmailCode
from peron.auth.throttles import MAX_CODES_PER_EMAIL
from tests.accounts import EMAIL, get_refusal
from tests.servers import bind_free_port


def get_wrong_code(code):
    return "000000" if code != "000000" else "000001"


def set_closed_smtp_port(api_settings):
    listener, port = bind_free_port()
    listener.close()
    api_settings.smtp_url = AnyUrl(f"smtp://127.0.0.1:{port}")


@pytest.mark.parametrize(
    ("language", "subject"), [("hr", "Vaš kôd za Peron"), ("en", "Your Peron code")]
)
async def test_mail_is_in_the_requested_language(client, mail_sink, language, subject):
    response = await client.post("/auth/codes", json={"email": EMAIL, "language": language})

    assert response.status_code == 202
    assert [(mail.to, mail.subject) for mail in mail_sink.messages] == [(EMAIL, subject)]


async def test_reply_does_not_reveal_an_account(client, registered):
    known = await client.post("/auth/codes", json={"email": EMAIL})
    unknown = await client.post("/auth/codes", json={"email": "nobody@example.com"})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


@pytest.mark.parametrize("email", ["", "ana", "ana@example.com\r\nBcc: x@example.com", "a\0@b.hr"])
async def test_malformed_email_is_refused(client, mail_sink, email):
    response = await client.post("/auth/codes", json={"email": email})

    assert get_refusal(response) == (422, "email_invalid")
    assert not mail_sink.messages


async def test_neither_code_nor_email_is_stored_in_clear(request_code, session):
    code = await request_code()

    row = (await session.execute(select(EmailCode.__table__))).one()

    assert code not in row
    assert EMAIL not in row


async def test_wrong_code_is_refused(request_code, register):
    response = await register(get_wrong_code(await request_code()))

    assert get_refusal(response) == (400, "code_invalid")


async def test_code_of_another_email_is_refused(request_code, register):
    response = await register(await request_code("marko@example.com"))

    assert get_refusal(response) == (400, "code_invalid")


async def test_code_may_contain_spaces(request_code, register):
    code = await request_code()

    assert (await register(f" {code[:3]} {code[3:]} ")).status_code == 200


async def test_code_expires_after_10_minutes(request_code, register, clock):
    code = await request_code()
    clock.advance_time(timedelta(minutes=10))

    assert get_refusal(await register(code)) == (400, "code_expired")


async def test_used_code_is_refused(request_code, register, reset_password):
    code = await request_code()
    await register(code)

    assert get_refusal(await reset_password(code)) == (400, "code_invalid")


async def test_concurrent_requests_use_a_code_once(registered, request_code, reset_password):
    code = await request_code()

    responses = await asyncio.gather(*(reset_password(code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


async def test_fifth_attempt_can_succeed(request_code, register):
    code = await request_code()
    for _ in range(MAX_CODE_ATTEMPTS - 1):
        await register(get_wrong_code(code))

    assert (await register(code)).status_code == 200


async def test_concurrent_guesses_get_five_attempts(request_code, register):
    code = await request_code()

    responses = await asyncio.gather(*(register(get_wrong_code(code)) for _ in range(12)))

    assert [response.json()["code"] for response in responses].count("code_invalid") == 5
    assert get_refusal(await register(code)) == (400, "code_attempts_exceeded")


async def test_new_code_replaces_an_exhausted_one(request_code, register):
    wrong_code = get_wrong_code(await request_code())
    for _ in range(MAX_CODE_ATTEMPTS):
        await register(wrong_code)

    assert (await register(await request_code())).status_code == 200


async def test_smtp_outage_is_reported_and_does_not_use_up_the_limit(client, api_settings):
    set_closed_smtp_port(api_settings)

    for _ in range(MAX_CODES_PER_EMAIL + 1):
        response = await client.post("/auth/codes", json={"email": EMAIL})

        assert get_refusal(response) == (503, "mail_unavailable")


async def test_smtp_outage_keeps_the_previous_code(client, api_settings, request_code, register):
    code = await request_code()
    set_closed_smtp_port(api_settings)
    await client.post("/auth/codes", json={"email": EMAIL})

    assert (await register(code)).status_code == 200


async def test_smtp_credentials_require_tls(client, api_settings, mail_sink):
    api_settings.smtp_url = AnyUrl(f"smtp://user:secret@127.0.0.1:{mail_sink.port}")

    response = await client.post("/auth/codes", json={"email": EMAIL})

    assert get_refusal(response) == (503, "mail_unavailable")


async def test_rejected_mailbox_is_an_invalid_email(client, mail_sink):
    async def reject_recipient(server, session, envelope, address, options):
        return "550 No such user"

    mail_sink.handle_RCPT = reject_recipient

    response = await client.post("/auth/codes", json={"email": EMAIL})

    assert get_refusal(response) == (422, "email_invalid")


async def test_cleanup_deletes_only_expired_rows(
    account, request_code, job_context, clock, session
):
    await request_code()
    clock.advance_time(timedelta(hours=2))

    await delete_expired_auth_rows(job_context)

    assert await session.scalar(select(func.count()).select_from(EmailCode)) == 0
    assert await session.scalar(select(func.count()).select_from(AuthSession)) == 1


@pytest.mark.parametrize("local_part", ["=?utf-8?q?a=0A?=", "=?x?b?!?="])
async def test_email_with_an_encoded_word_is_refused(client, local_part):
    response = await client.post("/auth/codes", json={"email": f"{local_part}@example.com"})

    assert get_refusal(response) == (422, "email_invalid")
