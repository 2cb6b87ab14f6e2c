from datetime import datetime

from fastapi import Request
from sqlalchemy.ext.asyncio import AsyncSession

from peron.notices.matching import NoticeMatcher, NoticeMatcherCache


async def get_notice_matcher(
    request: Request, session: AsyncSession, now: datetime
) -> NoticeMatcher:
    """Routes call this directly: as a nested dependency it would add a tenth to a search's time."""
    cache: NoticeMatcherCache = request.app.state.notice_matcher_cache
    return await cache.get_matcher(session, now)
