"""The control route that emits a test alert through the production delivery path."""

from datetime import datetime
from uuid import UUID

from fastapi import APIRouter, HTTPException
from sqlalchemy.ext.asyncio import AsyncSession

from dev.accounts.control import get_user
from peron.alerts.models import AlertKind
from peron.alerts.notice_rule import build_notice_candidate
from peron.alerts.schemas import Alert
from peron.alerts.service import AlertCandidate, build_alert, build_alert_body, send_alerts
from peron.alerts.train_rule import build_train_candidate
from peron.dependencies import CurrentTime, DatabaseSession
from peron.notices.service import list_notices
from peron.schemas import Schema
from peron.stations.service import get_station
from peron.trains.service import list_running_trains

router = APIRouter(prefix="/control")


class AlertRequest(Schema):
    user: str
    """An email or an account id."""
    kind: AlertKind = AlertKind.DELAY


@router.post("/alerts", status_code=201)
async def emit_alert(body: AlertRequest, session: DatabaseSession, now: CurrentTime) -> Alert:
    """Alert `user` about the most delayed train or the first notice, whatever they have saved."""
    user = await get_user(session, body.user)
    if body.kind is AlertKind.NOTICE:
        candidate = await _find_notice_candidate(session, user.id, now)
    else:
        candidate = await _find_train_candidate(session, user.id, body.kind, now)
    if candidate is None:
        raise HTTPException(409, f"the worker has stored nothing yet for kind={body.kind}")
    alert = build_alert(candidate, now)
    await send_alerts(session, [alert])
    return build_alert_body(alert)


async def _find_train_candidate(
    session: AsyncSession, user_id: UUID, kind: AlertKind, now: datetime
) -> AlertCandidate | None:
    trains = [train for train in await list_running_trains(session, now) if train.delay_min]
    train = max(trains, key=lambda train: train.delay_min or 0, default=None)
    return build_train_candidate(user_id, kind, train, now) if train else None


async def _find_notice_candidate(
    session: AsyncSession, user_id: UUID, now: datetime
) -> AlertCandidate | None:
    notice = next((notice for notice in await list_notices(session, now) if notice.lines), None)
    if notice is None:
        return None
    from_station = await get_station(session, notice.lines[0].stations[0].id)
    to_station = await get_station(session, notice.lines[0].stations[-1].id)
    return build_notice_candidate(user_id, notice, from_station, to_station, now)
