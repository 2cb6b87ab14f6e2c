from fastapi import APIRouter

from peron.dependencies import CurrentTime, ReadSession
from peron.notices import service
from peron.notices.schemas import Notice, NoticesResponse
from peron.response_cache import CachedRoute

router = APIRouter(tags=["notices"], route_class=CachedRoute)


@router.get("/notices")
async def list_notices(session: ReadSession, now: CurrentTime) -> NoticesResponse:
    """List the operator's notices, expired ones included."""
    notices = await service.list_notices(session, now)
    return NoticesResponse(
        notices=[Notice.from_model(notice, now) for notice in notices],
        traffic_status=service.get_traffic_status(notices, now),
        checked_at=await service.get_checked_at(session),
    )
