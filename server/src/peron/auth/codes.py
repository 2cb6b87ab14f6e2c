"""The single-use codes that prove ownership of an email address."""

import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from peron.auth.digests import compute_digest
from peron.auth.errors import CodeAttemptsExceededError, CodeExpiredError, CodeInvalidError
from peron.auth.models import EmailCode
from peron.auth.schemas import CODE_LENGTH
from peron.database import SessionFactory
from peron.settings import ApiSettings

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPTS = 5


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


async def store_code(
    session: AsyncSession, settings: ApiSettings, email: str, code: str, now: datetime
) -> None:
    """Store `code` in place of any earlier code of `email`."""
    values = {
        "code_digest": compute_digest(settings, email, code),
        "failure_count": 0,
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(EmailCode)
        .values(email_digest=compute_digest(settings, email), **values)
        .on_conflict_do_update(index_elements=[EmailCode.email_digest], set_=values)
    )


async def check_code(
    session_factory: SessionFactory, settings: ApiSettings, email: str, code: str, now: datetime
) -> None:
    """Raise unless `code` is the current code of `email`. A failure is committed before raising."""
    async with session_factory.begin() as session:
        stored = await session.get(EmailCode, compute_digest(settings, email), with_for_update=True)
        if stored is None:
            raise CodeInvalidError("no unused code exists for this email")
        if stored.expires_at <= now:
            raise CodeExpiredError(f"the code is older than {CODE_LIFETIME_MINUTES} minutes")
        if stored.failure_count >= MAX_CODE_ATTEMPTS:
            raise CodeAttemptsExceededError(f"the code had {MAX_CODE_ATTEMPTS} failed attempts")
        if hmac.compare_digest(stored.code_digest, compute_digest(settings, email, code)):
            return
        stored.failure_count += 1
    raise CodeInvalidError("the code does not match")


async def consume_code(session: AsyncSession, settings: ApiSettings, email: str, code: str) -> None:
    """Delete a checked code. Of concurrent requests with the same code, only one succeeds."""
    deleted_digest = await session.scalar(
        delete(EmailCode)
        .where(
            EmailCode.email_digest == compute_digest(settings, email),
            EmailCode.code_digest == compute_digest(settings, email, code),
        )
        .returning(EmailCode.code_digest)
    )
    if deleted_digest is None:
        raise CodeInvalidError("the code was already used")
