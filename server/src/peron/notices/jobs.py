import structlog

from peron.feeds.download import download_feed
from peron.feeds.errors import FeedError
from peron.feeds.notices import parse_notices_page
from peron.notices.importer import import_notices
from peron.scheduling import JobContext

logger = structlog.get_logger()


async def poll_notices(context: JobContext) -> None:
    """Read the notices page. When that fails, the stored notices stay as they are."""
    page_url = context.settings.notices_url
    try:
        download = await download_feed(context.http_client, page_url)
        feed_notices = parse_notices_page(download.content, page_url)
    except FeedError as error:
        logger.warning("notices_poll_failed", cause=str(error))
        return
    async with context.session_factory.begin() as session:
        await import_notices(session, feed_notices, context.clock.now())
