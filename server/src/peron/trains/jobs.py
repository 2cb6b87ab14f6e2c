"""The live poll."""

from datetime import datetime, timedelta

import structlog

from peron.events import Event, build_train_event, publish_events
from peron.feeds.download import download_feed
from peron.feeds.errors import FeedError
from peron.feeds.gtfs_realtime import LiveMessage, parse_live_message
from peron.scheduling import JobContext
from peron.trains.live import run_live_step
from peron.trains.models import LiveFeed, Train
from peron.trains.schemas import StatusMessage
from peron.trains.service import build_train_status

MAX_BACKOFF_INTERVAL_COUNT = 4

logger = structlog.get_logger()


def is_backing_off(feed: LiveFeed, poll_interval: timedelta, now: datetime) -> bool:
    """After consecutive failures, the feed is requested every 1, 2 and then 4 poll intervals."""
    if feed.failure_count < 2:
        return False
    interval_count: int = min(2 ** (feed.failure_count - 1), MAX_BACKOFF_INTERVAL_COUNT)
    # Half an interval of tolerance keeps scheduling jitter from skipping one more poll.
    return feed.polled_at <= now < feed.polled_at + poll_interval * (interval_count - 0.5)


async def fetch_live_message(context: JobContext, feed: LiveFeed) -> LiveMessage | None:
    """Return the message to apply, if any, and record the outcome in `feed`."""
    now = context.clock.now()
    if is_backing_off(feed, timedelta(seconds=context.settings.live_poll_interval_seconds), now):
        return None
    feed.polled_at = now
    try:
        download = await download_feed(context.http_client, context.settings.gtfs_realtime_url)
        message = parse_live_message(download.content, context.clock.now())
    except FeedError as error:
        feed.failure_count += 1
        logger.warning("live_poll_failed", cause=str(error), failure_count=feed.failure_count)
        return None
    feed.failure_count = 0
    if feed.updated_at and message.updated_at < feed.updated_at:
        logger.warning("live_message_outdated", updated_at=message.updated_at)
        return None
    feed.updated_at = message.updated_at
    return message


def build_status_event(train: Train, now: datetime) -> Event:
    return build_train_event(
        train.trip_id, StatusMessage(trip_status=build_train_status(train, now))
    )


async def poll_live_feed(context: JobContext) -> list[Train]:
    """Poll the live feed, advance the trains, and return those whose status changed.

    Trains advance by their last known times when the poll fails.
    """
    async with context.session_factory() as session:
        feed = await session.get(LiveFeed, True) or LiveFeed(id=True, failure_count=0)
    message = await fetch_live_message(context, feed)

    async with context.session_factory.begin() as session:
        result = await run_live_step(session, message, context.clock.now())
        await session.merge(feed)
        await publish_events(
            session,
            (build_status_event(train, context.clock.now()) for train in result.changed_trains),
        )
    if message:
        logger.info(
            "live_poll_applied",
            update_count=len(message.trip_updates),
            changed_train_count=len(result.changed_trains),
            drop_counts=dict(result.drop_counts),
        )
    return result.changed_trains
