"""Alerts carry facts, not sentences: the app words them in the user's language."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from peron.feeds.notice_kinds import NoticeKind
from peron.schemas import LocalDateTime, Schema


class BaseAlert(Schema):
    id: UUID
    created_at: LocalDateTime


class TrainAlert(BaseAlert):
    trip_id: str
    train_number: str
    origin_name: str
    destination_name: str


class DelayAlert(TrainAlert):
    """The delay of a saved train rose above 10 minutes."""

    kind: Literal["delay"]
    delay_min: int


class CancellationAlert(TrainAlert):
    """A saved train was cancelled."""

    kind: Literal["cancellation"]


class NoticeAlert(BaseAlert):
    """A new notice affects a saved route."""

    kind: Literal["notice"]
    notice_id: str
    notice_kind: NoticeKind
    notice_title: str
    from_station_id: str
    from_station_name: str
    to_station_id: str
    to_station_name: str


Alert = Annotated[DelayAlert | CancellationAlert | NoticeAlert, Field(discriminator="kind")]


class AlertsResponse(Schema):
    alerts: list[Alert]
    """Oldest first."""


class AlertMessage(Schema):
    """Sent on /ws to each socket that is authenticated as the alert's user."""

    type: Literal["alert"] = "alert"
    alert: Alert
