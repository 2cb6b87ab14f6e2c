from dataclasses import dataclass
from datetime import date, datetime
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import CheckConstraint, Dialect, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from peron.database import Base
from peron.feeds.notice_kinds import SEVERITY_BY_KIND, NoticeKind, NoticeSeverity
from peron.feeds.notices import FeedLink


class DataclassList(TypeDecorator[list[Any]]):
    """Stores a list of dataclass instances as JSONB."""

    impl = JSONB
    cache_ok = True

    def __init__(self, list_type: type[list[Any]]) -> None:
        super().__init__()
        self.list_type = list_type
        self._adapter = TypeAdapter(list_type)

    def process_bind_param(self, value: list[Any] | None, dialect: Dialect) -> Any:
        return self._adapter.dump_python(value or [], mode="json")

    def process_result_value(self, value: Any, dialect: Dialect) -> list[Any]:
        return self._adapter.validate_python(value)


@dataclass(frozen=True)
class Period:
    """Both ends are included. `valid_to` is None when no end is known."""

    valid_from: datetime
    valid_to: datetime | None

    def overlaps(self, start: datetime, end: datetime) -> bool:
        return self.valid_from <= end and (self.valid_to is None or start <= self.valid_to)


@dataclass(frozen=True)
class LineStation:
    id: str
    name: str


@dataclass(frozen=True)
class Line:
    stations: list[LineStation]
    """The stations that the title names."""
    path_station_ids: list[str]
    """`stations` and the stations between them."""

    @property
    def id(self) -> str:
        return "_".join(station.id for station in self.stations)


class Notice(Base):
    __tablename__ = "notice"

    id: Mapped[str] = mapped_column(primary_key=True)
    """The UUID that the page gives the notice."""
    title: Mapped[str]
    body: Mapped[str]
    links: Mapped[list[FeedLink]] = mapped_column(DataclassList(list[FeedLink]))
    kind: Mapped[NoticeKind]
    lines: Mapped[list[Line]] = mapped_column(DataclassList(list[Line]))
    periods: Mapped[list[Period]] = mapped_column(DataclassList(list[Period]))
    """Never empty. They end at `removed_at` at the latest."""
    page_index: Mapped[int]
    first_seen_at: Mapped[datetime]
    text_changed_on: Mapped[date]
    """When `title` or `body` last changed: the reference date for their dates without a year."""
    removed_at: Mapped[datetime | None]
    """When the notice left the page."""

    @property
    def severity(self) -> NoticeSeverity:
        return SEVERITY_BY_KIND[self.kind]

    @property
    def valid_from(self) -> datetime:
        return self.periods[0].valid_from

    @property
    def valid_to(self) -> datetime | None:
        return self.periods[-1].valid_to

    def is_active(self, now: datetime) -> bool:
        return self.removed_at is None and any(period.overlaps(now, now) for period in self.periods)

    def is_expired(self, now: datetime) -> bool:
        return self.removed_at is not None or (self.valid_to is not None and self.valid_to < now)


class NoticeFeed(Base):
    """The single row that records the last successful read of the notices page."""

    __tablename__ = "notice_feed"
    __table_args__ = (CheckConstraint("id", name="single_row"),)

    id: Mapped[bool] = mapped_column(primary_key=True, default=True)
    checked_at: Mapped[datetime]
