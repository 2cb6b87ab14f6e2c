from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from peron.database import Base
from peron.trains.models import Train
from peron.users.models import User


class AlertKind(StrEnum):
    DELAY = auto()
    CANCELLATION = auto()
    NOTICE = auto()


class Alert(Base):
    """A sent alert. It outlives its acknowledgement, because it also prevents a repeat."""

    __tablename__ = "alert"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    kind: Mapped[AlertKind]
    item_key: Mapped[str]
    """The saved train number or station pair. Unlike the favourite's id, it survives a re-save."""
    subject_id: Mapped[str]
    """The train's `trip_id` or the notice's id."""
    details: Mapped[dict[str, Any]] = mapped_column(JSONB)
    """The fields of the alert's schema that depend on `kind`."""
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    """After this the alert is no longer worth showing."""
    acknowledged_at: Mapped[datetime | None]


class TrainDisruption(Base):
    """A train that is over the delay threshold or cancelled, and since when."""

    __tablename__ = "train_disruption"

    trip_id: Mapped[str] = mapped_column(
        ForeignKey(Train.trip_id, ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[AlertKind] = mapped_column(primary_key=True)
    started_at: Mapped[datetime]
