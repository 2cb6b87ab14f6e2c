"""Session tokens: JWTs that name an `auth_session` row, which alone decides their validity."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from peron.auth.errors import UnauthorizedError
from peron.auth.models import AuthSession
from peron.auth.schemas import SessionResponse
from peron.events import build_revocation_event, publish_events
from peron.settings import ApiSettings
from peron.users.models import User
from peron.users.schemas import UserProfile

SESSION_LIFETIME = timedelta(days=365)
TOKEN_ALGORITHM = "HS256"


def load_token_key(settings: ApiSettings) -> jwt.Key:
    return jwt.Key.from_secret(settings.session_secret.get_secret_value(), TOKEN_ALGORITHM)


def start_session(
    session: AsyncSession, settings: ApiSettings, user: User, now: datetime
) -> SessionResponse:
    auth_session = AuthSession(id=uuid4(), user_id=user.id, expires_at=now + SESSION_LIFETIME)
    session.add(auth_session)
    token = jwt.encode({"sid": str(auth_session.id)}, load_token_key(settings), TOKEN_ALGORITHM)
    return SessionResponse(token=token, user=UserProfile.from_user(user, now))


def decode_session_id(settings: ApiSettings, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token,
            load_token_key(settings),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sid"]},
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError("the token is malformed or has a wrong signature") from None
    return UUID(claims["sid"])


async def get_session_user(
    session: AsyncSession, session_id: UUID, now: datetime, *, lock: bool = False
) -> User:
    """Return the user of a valid session. `lock` holds the user's row until the commit."""
    query = (
        select(User)
        .join(AuthSession)
        .where(AuthSession.id == session_id, AuthSession.expires_at > now)
    )
    user = await session.scalar(query.with_for_update(of=User, key_share=True) if lock else query)
    if user is None:
        raise UnauthorizedError("the session has expired or was revoked")
    return user


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await delete_sessions(session, AuthSession.id == session_id)


async def revoke_user_sessions(session: AsyncSession, user_id: UUID) -> None:
    await delete_sessions(session, AuthSession.user_id == user_id)


async def delete_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    session_ids = await session.scalars(
        delete(AuthSession).where(condition).returning(AuthSession.id)
    )
    await publish_events(session, map(build_revocation_event, session_ids))
