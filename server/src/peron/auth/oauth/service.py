"""The three steps of a provider sign-in: start, callback and redemption by the app."""

import secrets
from datetime import datetime, timedelta

import structlog
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from peron.auth.digests import compute_digest
from peron.auth.errors import OAuthCancelledError, OAuthFailedError, ProviderUnavailableError
from peron.auth.models import OAuthGrant, OAuthRequest
from peron.auth.oauth.clients import OidcClient, OidcClientMap
from peron.auth.oauth.schemas import CallbackParameters, RedemptionRequest, StartParameters
from peron.auth.schemas import SessionResponse
from peron.auth.sessions import start_session
from peron.errors import ApiError
from peron.settings import ApiSettings
from peron.users.models import AuthProvider, User

REQUEST_LIFETIME = timedelta(minutes=15)
GRANT_LIFETIME = timedelta(minutes=2)
# The standard error and Apple's own.
CANCELLATION_ERRORS = {"access_denied", "user_cancelled_authorize"}

logger = structlog.get_logger()


def get_client(clients: OidcClientMap, provider: AuthProvider) -> OidcClient:
    if provider not in clients:
        raise ProviderUnavailableError(f"provider={provider} is not configured")
    return clients[provider]


async def create_request(
    session: AsyncSession, client: OidcClient, parameters: StartParameters, now: datetime
) -> str:
    """Record a sign-in, and return the provider's authorization URL."""
    authorization = await client.create_authorization()
    session.add(
        OAuthRequest(
            state=authorization["state"],
            provider=client.configuration.provider,
            nonce=authorization["nonce"],
            provider_code_verifier=authorization.get("code_verifier"),
            app_state=parameters.state,
            app_code_challenge=parameters.code_challenge,
            expires_at=now + REQUEST_LIFETIME,
        )
    )
    return str(authorization["url"])


async def consume_request(
    session: AsyncSession, provider: AuthProvider, state: str
) -> OAuthRequest:
    request = await session.scalar(
        delete(OAuthRequest)
        .where(OAuthRequest.state == state, OAuthRequest.provider == provider)
        .returning(OAuthRequest)
    )
    if request is None:
        raise OAuthFailedError("state is unknown or was already used")
    return request


async def create_grant(
    session: AsyncSession,
    settings: ApiSettings,
    client: OidcClient,
    request: OAuthRequest,
    callback: CallbackParameters,
    now: datetime,
) -> str:
    """Verify the provider's callback, and return the one-time code for the app."""
    if callback.error in CANCELLATION_ERRORS:
        raise OAuthCancelledError("the user cancelled the sign-in")
    if callback.code is None:
        raise OAuthFailedError(f"the callback has no code, error={callback.error}")
    if request.expires_at <= now:
        raise OAuthFailedError(f"the sign-in took longer than {REQUEST_LIFETIME}")

    identity = await client.fetch_identity(
        callback.code, request.nonce, request.provider_code_verifier
    )
    code = secrets.token_urlsafe()
    session.add(
        OAuthGrant(
            code_digest=compute_digest(settings, code),
            app_code_challenge=request.app_code_challenge,
            provider=request.provider,
            provider_subject=identity.subject,
            provider_refresh_token=identity.refresh_token,
            expires_at=now + GRANT_LIFETIME,
        )
    )
    return code


async def redeem_grant(
    session: AsyncSession, settings: ApiSettings, request: RedemptionRequest, now: datetime
) -> SessionResponse:
    """Sign in the user of a one-time code, and create the account on the first sign-in."""
    grant = await session.scalar(
        delete(OAuthGrant)
        .where(
            OAuthGrant.code_digest == compute_digest(settings, request.code),
            OAuthGrant.app_code_challenge == create_s256_code_challenge(request.code_verifier),
            OAuthGrant.expires_at > now,
        )
        .returning(OAuthGrant)
    )
    if grant is None:
        raise OAuthFailedError("code is unknown, used or expired, or codeVerifier does not match")

    users = await session.scalars(
        insert(User)
        .values(
            auth_provider=grant.provider,
            provider_subject=grant.provider_subject,
            provider_refresh_token=grant.provider_refresh_token,
            language=request.language,
            created_at=now,
        )
        .on_conflict_do_update(
            index_elements=[User.auth_provider, User.provider_subject],
            set_={"provider_refresh_token": grant.provider_refresh_token},
        )
        .returning(User)
    )
    return start_session(session, settings, users.one(), now)


async def revoke_provider_grant(clients: OidcClientMap, user: User) -> None:
    """Revoke the provider's grant to a deleted account. A failure does not undo the deletion."""
    if user.provider_refresh_token is None:
        return
    try:
        client = get_client(clients, user.auth_provider)
        await client.revoke_refresh_token(user.provider_refresh_token)
    except ApiError as error:
        logger.error("provider_grant_not_revoked", cause=error.detail)
