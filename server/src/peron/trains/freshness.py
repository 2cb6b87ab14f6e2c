"""How long live values count, and what follows from that for a row in a list."""

import math
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from peron.database import fetch_rows
from peron.trains.models import LiveFeed

LIVE_VALUE_MAX_AGE = timedelta(minutes=10)
LIVE_FEED_MAX_AGE = timedelta(minutes=3)
UNKNOWN_DELAY_GRACE_PERIOD = timedelta(minutes=10)
MAX_DELAY = timedelta(hours=24)

LIVE_FEED_UPDATED_AT = select(LiveFeed.updated_at).where(LiveFeed.failure_count == 0)
"""Selects the live feed's timestamp, or no row when the last poll failed."""


def is_live_value_fresh(live_updated_at: datetime | None, now: datetime) -> bool:
    return live_updated_at is not None and now - live_updated_at <= LIVE_VALUE_MAX_AGE


def is_live_feed_fresh(feed_updated_at: datetime | None, now: datetime) -> bool:
    return feed_updated_at is not None and now - feed_updated_at < LIVE_FEED_MAX_AGE


async def is_live_data_available(session: AsyncSession, now: datetime) -> bool:
    rows = await fetch_rows(session, LIVE_FEED_UPDATED_AT)
    return any(is_live_feed_fresh(row["updated_at"], now) for row in rows)


def get_delay_minutes(scheduled: datetime | None, expected: datetime | None) -> int | None:
    """Return `expected - scheduled` rounded to minutes, or None when either is unknown."""
    if scheduled is None or expected is None:
        return None
    return math.floor((expected - scheduled).total_seconds() / 60 + 0.5)


def get_listing_deadline(
    scheduled: datetime, expected: datetime | None, is_fresh: bool, is_cancelled: bool
) -> datetime:
    """Return when a departure or arrival leaves the lists. `expected` is the last known value."""
    if expected is not None and is_fresh and not is_cancelled:
        return expected
    return (expected or scheduled) + UNKNOWN_DELAY_GRACE_PERIOD
