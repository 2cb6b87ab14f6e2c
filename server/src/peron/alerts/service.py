"""Stores, delivers and acknowledges alerts."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import ARRAY, Uuid, any_, delete, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from peron.alerts import schemas
from peron.alerts.models import Alert, AlertKind
from peron.events import build_user_event, publish_events

MIN_ITEM_INTERVAL = timedelta(minutes=15)
EXPIRED_ALERT_RETENTION = timedelta(days=2)

ALERT_ADAPTER = TypeAdapter[schemas.Alert](schemas.Alert)


@dataclass(frozen=True)
class AlertCandidate:
    """A condition that holds now for one saved item."""

    user_id: UUID
    kind: AlertKind
    item_key: str
    subject_id: str
    details: dict[str, Any]
    started_at: datetime
    expires_at: datetime

    def is_blocked_by(self, alert: Alert, now: datetime) -> bool:
        is_repeat = (
            alert.kind == self.kind
            and alert.subject_id == self.subject_id
            and alert.created_at >= self.started_at
        )
        is_too_soon = alert.item_key == self.item_key and now - alert.created_at < MIN_ITEM_INTERVAL
        return is_repeat or is_too_soon


def build_alert_body(alert: Alert) -> schemas.Alert:
    return ALERT_ADAPTER.validate_python(
        {"id": alert.id, "kind": alert.kind.value, "created_at": alert.created_at, **alert.details}
    )


def build_alert(candidate: AlertCandidate, now: datetime) -> Alert:
    return Alert(
        id=uuid4(),
        user_id=candidate.user_id,
        kind=candidate.kind,
        item_key=candidate.item_key,
        subject_id=candidate.subject_id,
        details=candidate.details,
        created_at=now,
        expires_at=candidate.expires_at,
    )


async def send_alerts(session: AsyncSession, alerts: Sequence[Alert]) -> None:
    """Store `alerts`, and deliver them to their users' open sockets when `session` commits."""
    session.add_all(alerts)
    await publish_events(
        session,
        (
            build_user_event(alert.user_id, schemas.AlertMessage(alert=build_alert_body(alert)))
            for alert in alerts
        ),
    )


async def send_due_alerts(
    session: AsyncSession, candidates: Sequence[AlertCandidate], now: datetime
) -> None:
    """Send each candidate that is neither a repeat nor within its item's 15-minute limit.

    A candidate that the limit holds back is offered again by the next run, if it still holds.
    """
    if not candidates:
        return
    user_ids = literal(list({candidate.user_id for candidate in candidates}), ARRAY(Uuid))
    earliest = min(now - MIN_ITEM_INTERVAL, *(candidate.started_at for candidate in candidates))
    alerts_by_user: dict[UUID, list[Alert]] = defaultdict(list)
    for alert in await session.scalars(
        select(Alert).where(Alert.user_id == any_(user_ids), Alert.created_at >= earliest)
    ):
        alerts_by_user[alert.user_id].append(alert)

    new_alerts = []
    for candidate in candidates:
        user_alerts = alerts_by_user[candidate.user_id]
        if not any(candidate.is_blocked_by(alert, now) for alert in user_alerts):
            new_alert = build_alert(candidate, now)
            user_alerts.append(new_alert)
            new_alerts.append(new_alert)
    await send_alerts(session, new_alerts)


async def list_pending_alerts(
    session: AsyncSession, user_id: UUID, now: datetime
) -> list[schemas.Alert]:
    alerts = await session.scalars(
        select(Alert)
        .where(Alert.user_id == user_id, Alert.acknowledged_at.is_(None), Alert.expires_at > now)
        .order_by(Alert.created_at, Alert.id)
    )
    return [build_alert_body(alert) for alert in alerts]


async def acknowledge_alert(
    session: AsyncSession, user_id: UUID, alert_id: UUID, now: datetime
) -> None:
    await session.execute(
        update(Alert).filter_by(id=alert_id, user_id=user_id).values(acknowledged_at=now)
    )


async def delete_expired_alerts(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(Alert).where(Alert.expires_at < now - EXPIRED_ALERT_RETENTION))
