"""Fixed-window request limits, counted in PostgreSQL so that every API process shares them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from peron.auth.digests import compute_digest
from peron.auth.errors import TooManyRequestsError
from peron.auth.models import ThrottleCounter
from peron.settings import ApiSettings

MAX_LOGINS_PER_EMAIL = 10
MAX_CODES_PER_EMAIL = 5
LOGIN_WINDOW = timedelta(minutes=15)
CODE_WINDOW = timedelta(hours=1)
ADDRESS_WINDOW = timedelta(minutes=15)


@dataclass(frozen=True)
class Throttle:
    key_digest: str
    limit: int
    window: timedelta


def build_login_throttle(settings: ApiSettings, email: str) -> Throttle:
    return Throttle(compute_digest(settings, "login", email), MAX_LOGINS_PER_EMAIL, LOGIN_WINDOW)


def build_code_throttle(settings: ApiSettings, email: str) -> Throttle:
    return Throttle(compute_digest(settings, "code", email), MAX_CODES_PER_EMAIL, CODE_WINDOW)


def build_address_throttle(settings: ApiSettings, client_address: str) -> Throttle:
    key_digest = compute_digest(settings, "address", get_client_network(client_address))
    return Throttle(key_digest, settings.auth_requests_per_address, ADDRESS_WINDOW)


def get_client_network(client_address: str) -> str:
    """Return the /64 of an IPv6 address, since one subscriber holds all of it, else the input."""
    try:
        address = IPv6Address(client_address)
    except ValueError:
        return client_address
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def count_request(session: AsyncSession, throttle: Throttle, now: datetime) -> None:
    """Count one request, and raise `TooManyRequestsError` when it exceeds `throttle.limit`."""
    is_expired = ThrottleCounter.expires_at <= now
    window_end = now + throttle.window
    result = await session.execute(
        insert(ThrottleCounter)
        .values(key_digest=throttle.key_digest, request_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[ThrottleCounter.key_digest],
            set_={
                "request_count": case((is_expired, 1), else_=ThrottleCounter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=ThrottleCounter.expires_at),
            },
        )
        .returning(ThrottleCounter.request_count, ThrottleCounter.expires_at)
    )
    request_count, expires_at = result.one()
    if request_count > throttle.limit:
        raise TooManyRequestsError(
            f"the limit is {throttle.limit} requests in {throttle.window}", expires_at - now
        )


async def discount_request(session: AsyncSession, throttle: Throttle) -> None:
    await session.execute(
        update(ThrottleCounter)
        .where(ThrottleCounter.key_digest == throttle.key_digest)
        .values(request_count=ThrottleCounter.request_count - 1)
    )


async def reset_throttle(session: AsyncSession, throttle: Throttle) -> None:
    await session.execute(
        delete(ThrottleCounter).where(ThrottleCounter.key_digest == throttle.key_digest)
    )
