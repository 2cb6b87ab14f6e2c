from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint, true
from sqlalchemy.orm import Mapped, mapped_column

from peron.database import Base


class AuthProvider(StrEnum):
    EMAIL = auto()
    GOOGLE = auto()
    APPLE = auto()


class Role(StrEnum):
    USER = auto()
    MODERATOR = auto()


class Language(StrEnum):
    HR = auto()
    EN = auto()


class User(Base):
    """An account. Every table that refers to one declares CASCADE or SET NULL for its deletion."""

    __tablename__ = "user_account"
    __table_args__ = (UniqueConstraint("auth_provider", "provider_subject"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    display_name: Mapped[str | None]
    """Null until a user who signed in with Google or Apple chooses one."""
    auth_provider: Mapped[AuthProvider]

    email: Mapped[str | None] = mapped_column(unique=True)
    """Lowercase; set only for `AuthProvider.EMAIL`."""
    password_hash: Mapped[str | None]

    provider_subject: Mapped[str | None]
    """The `sub` claim of the provider's ID token."""
    provider_refresh_token: Mapped[str | None]
    """Kept only to revoke Apple's grant when the account is deleted."""

    role: Mapped[Role] = mapped_column(default=Role.USER)
    suspended_until: Mapped[datetime | None]
    language: Mapped[Language] = mapped_column(default=Language.HR)
    delay_alerts_on: Mapped[bool] = mapped_column(server_default=true())
    cancellation_alerts_on: Mapped[bool] = mapped_column(server_default=true())
    notice_alerts_on: Mapped[bool] = mapped_column(server_default=true())
    created_at: Mapped[datetime]

    def get_suspension_end(self, now: datetime) -> datetime | None:
        """Return `suspended_until` while the suspension lasts, and None otherwise."""
        if self.suspended_until is not None and self.suspended_until > now:
            return self.suspended_until
        return None
