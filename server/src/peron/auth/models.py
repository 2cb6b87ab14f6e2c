from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from peron.database import Base
from peron.users.models import AuthProvider, User


class AuthSession(Base):
    """A signed-in device. Deleting the row revokes the token that names it."""

    __tablename__ = "auth_session"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class EmailCode(Base):
    """The latest code that was mailed to an address."""

    __tablename__ = "email_code"

    email_digest: Mapped[str] = mapped_column(primary_key=True)
    code_digest: Mapped[str]
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]


class ThrottleCounter(Base):
    """The requests of one email or client address in a fixed window."""

    __tablename__ = "throttle_counter"

    key_digest: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


class OAuthRequest(Base):
    """A sign-in that was redirected to the provider and awaits its callback."""

    __tablename__ = "oauth_request"

    state: Mapped[str] = mapped_column(primary_key=True)
    provider: Mapped[AuthProvider]
    nonce: Mapped[str]
    provider_code_verifier: Mapped[str | None]
    app_state: Mapped[str]
    app_code_challenge: Mapped[str]
    expires_at: Mapped[datetime]


class OAuthGrant(Base):
    """A verified provider identity that awaits redemption by the app."""

    __tablename__ = "oauth_grant"

    code_digest: Mapped[str] = mapped_column(primary_key=True)
    app_code_challenge: Mapped[str]
    provider: Mapped[AuthProvider]
    provider_subject: Mapped[str]
    provider_refresh_token: Mapped[str | None]
    expires_at: Mapped[datetime]
