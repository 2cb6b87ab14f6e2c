from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from peron.database import Base
from peron.trains.models import Train
from peron.users.models import User


class RideState(StrEnum):
    ACTIVE = auto()
    ENDED = auto()
    EXPIRED = auto()


class Ride(Base):
    __tablename__ = "ride"
    __table_args__ = (
        Index("uq_ride_active", "user_id", unique=True, postgresql_where=text("state = 'active'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    trip_id: Mapped[str] = mapped_column(ForeignKey(Train.trip_id), index=True)
    confirmed_at: Mapped[datetime]
    confirm_lat: Mapped[float]
    confirm_lon: Mapped[float]
    state: Mapped[RideState]
    ended_at: Mapped[datetime | None]

    train: Mapped[Train] = relationship(lazy="joined", innerjoin=True)
