from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from peron.database import Base
from peron.stations.models import Station
from peron.users.models import User


class Favourite(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    alerts_on: Mapped[bool]
    created_at: Mapped[datetime]


class FavouriteRoute(Favourite):
    __tablename__ = "favourite_route"
    __table_args__ = (UniqueConstraint("user_id", "from_station_id", "to_station_id"),)

    from_station_id: Mapped[str] = mapped_column(ForeignKey(Station.id))
    to_station_id: Mapped[str] = mapped_column(ForeignKey(Station.id))


class FavouriteTrain(Favourite):
    """A train number, which outlives every dated train and so has no foreign key."""

    __tablename__ = "favourite_train"
    __table_args__ = (UniqueConstraint("user_id", "train_number"),)

    train_number: Mapped[str] = mapped_column(index=True)
