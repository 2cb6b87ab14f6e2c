"""FastAPI dependencies that identify the caller."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from peron.auth import sessions, throttles
from peron.auth.errors import UnauthorizedError
from peron.auth.oauth.clients import OidcClientMap
from peron.dependencies import AppSessionFactory, AppSettings, CurrentTime, DatabaseSession
from peron.users.models import User

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_session_id(credentials: BearerCredentials, settings: AppSettings) -> UUID:
    if credentials is None:
        raise UnauthorizedError("expected the header Authorization: Bearer <token>")
    return sessions.decode_session_id(settings, credentials.credentials)


SessionId = Annotated[UUID, Depends(get_session_id)]


async def get_current_user(
    session_id: SessionId, session: DatabaseSession, now: CurrentTime
) -> User:
    return await sessions.get_session_user(session, session_id, now)


async def lock_current_user(
    session_id: SessionId, session: DatabaseSession, now: CurrentTime
) -> User:
    return await sessions.get_session_user(session, session_id, now, lock=True)


async def find_current_user(
    credentials: BearerCredentials,
    settings: AppSettings,
    session: DatabaseSession,
    now: CurrentTime,
) -> User | None:
    if credentials is None:
        return None
    return await get_current_user(await get_session_id(credentials, settings), session, now)


async def throttle_client_address(
    request: Request, session_factory: AppSessionFactory, settings: AppSettings, now: CurrentTime
) -> None:
    throttle = throttles.build_address_throttle(
        settings, request.client.host if request.client else ""
    )
    async with session_factory.begin() as session:
        await throttles.count_request(session, throttle, now)


async def get_oidc_clients(request: Request) -> OidcClientMap:
    oidc_clients: OidcClientMap = request.app.state.oidc_clients
    return oidc_clients


CurrentUser = Annotated[User, Depends(get_current_user)]

LockedUser = Annotated[User, Depends(lock_current_user)]
"""The current user, for a write. The row lock serialises one user's writes across API processes,
which is what makes every per-user limit hold under concurrent requests."""

OptionalUser = Annotated[User | None, Depends(find_current_user)]
"""None for a guest. A token that is present must be valid."""

OidcClients = Annotated[OidcClientMap, Depends(get_oidc_clients)]
