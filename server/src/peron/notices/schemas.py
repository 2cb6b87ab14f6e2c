from datetime import datetime
from enum import StrEnum, auto
from typing import Self

from peron.feeds.notice_kinds import NoticeKind, NoticeSeverity
from peron.feeds.notices import remove_title_dates
from peron.notices import models
from peron.schemas import LocalDateTime, Schema


class TrafficStatus(StrEnum):
    NORMAL = auto()
    DISRUPTED = auto()
    SEVERE = auto()


class NoticePeriod(Schema):
    valid_from: LocalDateTime
    valid_to: LocalDateTime | None
    """The last second of the period, so its date is the last day. Null when no end is known."""


class NoticeStation(Schema):
    id: str
    name: str


class NoticeLine(Schema):
    id: str
    stations: list[NoticeStation]
    """The known stations that the title names, in its order."""


class NoticeLink(Schema):
    text: str
    url: str
    """Always an absolute https URL."""


class Notice(Schema):
    id: str
    title: str
    """As published, in Croatian."""
    heading: str
    """`title` without its dates, for display beside the validity."""
    body: str
    """Plain text: a blank line separates paragraphs, and each list item is a line of its own."""
    kind: NoticeKind
    severity: NoticeSeverity
    line_ids: list[str]
    lines: list[NoticeLine]
    links: list[NoticeLink]
    valid_from: LocalDateTime
    valid_to: LocalDateTime | None
    """The end of the last period."""
    periods: list[NoticePeriod]
    """At least one, in order. The notice is not active between two periods."""
    first_seen_at: LocalDateTime
    active: bool

    @classmethod
    def from_model(cls, notice: models.Notice, now: datetime) -> Self:
        computed_values = {
            "heading": remove_title_dates(notice.title),
            "line_ids": [line.id for line in notice.lines],
            "active": notice.is_active(now),
        }
        stored_values = {
            name: getattr(notice, name) for name in cls.model_fields.keys() - computed_values
        }
        return cls.model_validate(stored_values | computed_values)


class NoticesResponse(Schema):
    notices: list[Notice]
    """Active, then upcoming, then expired; in each group the most recently first seen first."""
    traffic_status: TrafficStatus
    checked_at: LocalDateTime | None
    """When the page was last read. Null means never, so `trafficStatus` rests on no data."""
