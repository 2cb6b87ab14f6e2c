"""Reads the stored notices."""

from collections.abc import Iterable
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from peron.feeds.notice_kinds import NoticeSeverity
from peron.notices.models import Notice, NoticeFeed
from peron.notices.schemas import TrafficStatus


async def list_notices(session: AsyncSession, now: datetime) -> list[Notice]:
    """Return active, then upcoming, then expired notices, the most recently first seen first."""
    notices = await session.scalars(
        select(Notice).order_by(Notice.first_seen_at.desc(), Notice.page_index)
    )
    return sorted(notices, key=lambda notice: (notice.is_expired(now), not notice.is_active(now)))


async def get_checked_at(session: AsyncSession) -> datetime | None:
    return await session.scalar(select(NoticeFeed.checked_at))


def get_traffic_status(notices: Iterable[Notice], now: datetime) -> TrafficStatus:
    severities = {notice.severity for notice in notices if notice.is_active(now)}
    if NoticeSeverity.SEVERE in severities:
        return TrafficStatus.SEVERE
    if NoticeSeverity.DISRUPTED in severities:
        return TrafficStatus.DISRUPTED
    return TrafficStatus.NORMAL
