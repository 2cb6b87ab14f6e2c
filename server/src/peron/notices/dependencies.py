from typing import Annotated

from fastapi import Depends, Request

from peron.dependencies import CurrentTime, ReadSession
from peron.notices.matching import NoticeMatcher, NoticeMatcherCache


async def get_notice_matcher(
    request: Request, session: ReadSession, now: CurrentTime
) -> NoticeMatcher:
    cache: NoticeMatcherCache = request.app.state.notice_matcher_cache
    return await cache.get_matcher(session, now)


CurrentNoticeMatcher = Annotated[NoticeMatcher, Depends(get_notice_matcher)]
