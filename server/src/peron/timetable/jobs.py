"""The timetable download and the daily extension of the date window."""

import asyncio
from itertools import islice

import structlog
from sqlalchemy import update

from peron.feeds.download import GTFS_TIMEOUT_SECONDS, download_feed
from peron.feeds.errors import FeedError
from peron.scheduling import JobContext
from peron.timetable.importer import ImportSummary, extend_timetable, import_timetable
from peron.timetable.models import TimetableFeed

RETRY_DELAYS_SECONDS = (10, 60, 300, 1800)
LOGGED_SKIPPED_TRIP_COUNT = 5

logger = structlog.get_logger()


def log_import(event: str, summary: ImportSummary) -> None:
    logger.info(
        event,
        train_count=summary.train_count,
        written_train_count=summary.written_train_count,
        withdrawn_train_count=summary.withdrawn_train_count,
        skipped_trip_count=len(summary.skipped_trips),
        skipped_trips=dict(islice(summary.skipped_trips.items(), LOGGED_SKIPPED_TRIP_COUNT)),
        last_service_date=summary.last_service_date,
    )


async def refresh_timetable(context: JobContext) -> bool:
    """Import the feed if it changed. Return False when it failed and the old timetable stays."""
    async with context.session_factory() as session:
        feed = await session.get(TimetableFeed, True)
    try:
        download = await download_feed(
            context.http_client,
            context.settings.gtfs_url,
            etag=feed.etag if feed else None,
            last_modified=feed.last_modified if feed else None,
            timeout_seconds=GTFS_TIMEOUT_SECONDS,
        )
        now = context.clock.now()
        async with context.session_factory.begin() as session:
            if download.is_modified:
                log_import("timetable_imported", await import_timetable(session, download, now))
            else:
                await session.execute(update(TimetableFeed).values(checked_at=now))
    except FeedError as error:
        logger.error("timetable_rejected", cause=str(error))
        return False
    return True


async def refresh_timetable_with_retries(context: JobContext) -> None:
    """Retry a failure, so that a new installation does not wait hours for its first timetable."""
    for delay_seconds in (0, *RETRY_DELAYS_SECONDS):
        await asyncio.sleep(delay_seconds)
        if await refresh_timetable(context):
            return


async def extend_date_window(context: JobContext) -> None:
    try:
        async with context.session_factory.begin() as session:
            if summary := await extend_timetable(session, context.clock.now()):
                log_import("timetable_extended", summary)
    except FeedError as error:
        logger.error("timetable_not_extended", cause=str(error))
