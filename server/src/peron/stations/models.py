from sqlalchemy.orm import Mapped, mapped_column

from peron.database import Base


class Station(Base):
    """A station. One that leaves the feed stays, so that saved routes keep their names."""

    __tablename__ = "station"

    id: Mapped[str] = mapped_column(primary_key=True)
    """ASCII slug of `name`."""
    name: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    departure_count: Mapped[int] = mapped_column(server_default="0")
    """Departures in the imported date window."""
