from datetime import date, datetime

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from peron.database import Base
from peron.trains.models import BYTEWISE_TEXT


class TimetableFeed(Base):
    """The single row that holds the last good GTFS zip."""

    __tablename__ = "timetable_feed"
    __table_args__ = (CheckConstraint("id", name="single_row"),)

    id: Mapped[bool] = mapped_column(primary_key=True, default=True)
    content: Mapped[bytes] = mapped_column(deferred=True)
    etag: Mapped[str | None]
    last_modified: Mapped[str | None]
    checked_at: Mapped[datetime]
    """When `content` was last downloaded or confirmed as current."""
    imported_on: Mapped[date]
    """The date around which the window of dated trains was last built."""
    last_service_date: Mapped[date]


class DirectRoute(Base):
    """Two stations that an imported train has called at in this order. Rows are never deleted.

    Without a row, a search skips the scan of 30 days of departures for `next_date`.
    """

    __tablename__ = "direct_route"

    from_id: Mapped[str] = mapped_column(BYTEWISE_TEXT, primary_key=True)
    to_id: Mapped[str] = mapped_column(BYTEWISE_TEXT, primary_key=True)
