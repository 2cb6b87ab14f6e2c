"""Brings the stored notices in line with the notices page."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from peron.clock import get_day_bounds, get_instant, get_local_date
from peron.feeds.notice_dates import DatePeriod, parse_periods
from peron.feeds.notice_kinds import classify_notice
from peron.feeds.notices import FeedNotice
from peron.notices.lines import LineResolver
from peron.notices.models import Notice, NoticeFeed, Period

REMOVED_NOTICE_RETENTION = timedelta(days=30)


async def import_notices(
    session: AsyncSession, feed_notices: Sequence[FeedNotice], now: datetime
) -> None:
    await session.execute(delete(Notice).where(Notice.removed_at < now - REMOVED_NOTICE_RETENTION))
    unlisted_notices = {notice.id: notice for notice in await session.scalars(select(Notice))}

    line_resolver: LineResolver | None = None
    for page_index, feed_notice in enumerate(feed_notices):
        notice = unlisted_notices.pop(feed_notice.id, None)
        if notice is None:
            notice = Notice(id=feed_notice.id, first_seen_at=now)
        notice.page_index = page_index
        # Lines stay empty until the first timetable import has supplied the stations.
        if notice.title != feed_notice.title or not notice.lines:
            line_resolver = line_resolver or await LineResolver.load(session)
            notice.lines = line_resolver.resolve_lines(feed_notice.title)
        _update_notice(notice, feed_notice, now)
        session.add(notice)

    for notice in unlisted_notices.values():
        if notice.removed_at is None:
            notice.removed_at = now
            notice.periods = _truncate_periods(notice.periods, now)
    await session.merge(NoticeFeed(id=True, checked_at=now))


def _update_notice(notice: Notice, feed_notice: FeedNotice, now: datetime) -> None:
    if (notice.title, notice.body) != (feed_notice.title, feed_notice.body):
        notice.title, notice.body = feed_notice.title, feed_notice.body
        notice.text_changed_on = get_local_date(now)
    notice.links = feed_notice.links
    notice.kind = classify_notice(notice.title, notice.body)
    notice.periods = [
        _build_period(dates, notice.first_seen_at)
        for dates in parse_periods(notice.title, notice.body, notice.text_changed_on)
    ]
    notice.removed_at = None


def _build_period(dates: DatePeriod, first_seen_at: datetime) -> Period:
    valid_to = get_day_bounds(dates.end)[1] - timedelta(seconds=1) if dates.end else None
    if dates.start:
        return Period(get_instant(dates.start), valid_to)
    return Period(min(first_seen_at, valid_to or first_seen_at), valid_to)


def _truncate_periods(periods: list[Period], end: datetime) -> list[Period]:
    started_periods = [
        Period(period.valid_from, min(period.valid_to or end, end))
        for period in periods
        if period.valid_from <= end
    ]
    return started_periods or [Period(end, end)]
