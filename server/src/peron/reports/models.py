from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from peron.database import Base
from peron.rides.models import Ride
from peron.trains.models import Train
from peron.users.models import User


class ReportType(StrEnum):
    CROWDED = auto()
    SEATS_FREE = auto()
    DELAY_CAUSE = auto()
    STOPPED = auto()
    CLIMATE = auto()
    CLEANLINESS = auto()
    OTHER = auto()


class Report(Base):
    """A report outlives its ride and its author, and then keeps no link to either."""

    __tablename__ = "report"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    trip_id: Mapped[str] = mapped_column(ForeignKey(Train.trip_id), index=True)
    ride_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Ride.id, ondelete="SET NULL"), index=True
    )
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    type: Mapped[ReportType]
    text: Mapped[str | None]
    created_at: Mapped[datetime]
    hidden: Mapped[bool] = mapped_column(default=False, index=True)
    reviewed: Mapped[bool] = mapped_column(default=False)
    """A moderator hid the report, or confirmed that it stays hidden."""

    author: Mapped[User | None] = relationship(lazy="joined")

    @property
    def author_name(self) -> str | None:
        return self.author.display_name if self.author else None


class Flag(Base):
    __tablename__ = "flag"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey(Report.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]
    dismissed: Mapped[bool] = mapped_column(default=False)
    """A moderator restored the report. The row stays, so that its user cannot flag again."""
