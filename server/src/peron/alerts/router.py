from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from peron.alerts import service
from peron.alerts.schemas import AlertsResponse
from peron.auth.dependencies import CurrentUser
from peron.dependencies import CurrentTime, DatabaseSession

router = APIRouter(prefix="/me/alerts", tags=["alerts"])


@router.get("")
async def list_alerts(
    user: CurrentUser, session: DatabaseSession, now: CurrentTime
) -> AlertsResponse:
    """List the alerts that are neither acknowledged nor out of date."""
    return AlertsResponse(alerts=await service.list_pending_alerts(session, user.id, now))


@router.put("/{id}/acknowledgement", status_code=204)
async def acknowledge_alert(
    alert_id: Annotated[UUID, Path(alias="id")],
    user: CurrentUser,
    session: DatabaseSession,
    now: CurrentTime,
) -> None:
    """Record that the alert was shown. Idempotent; an unknown `id` changes nothing."""
    await service.acknowledge_alert(session, user.id, alert_id, now)
