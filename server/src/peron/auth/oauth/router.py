from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Depends, Form, Query, Request
from fastapi.responses import RedirectResponse

from peron.auth.dependencies import OidcClients, throttle_client_address
from peron.auth.oauth import service
from peron.auth.oauth.schemas import (
    CallbackParameters,
    OAuthProvider,
    ProviderList,
    RedemptionRequest,
    StartParameters,
)
from peron.auth.schemas import SessionResponse
from peron.dependencies import AppSessionFactory, AppSettings, CurrentTime, DatabaseSession
from peron.errors import ApiError, InvalidRequestError
from peron.settings import ApiSettings

router = APIRouter(prefix="/auth", tags=["auth"])


def build_app_redirect(settings: ApiSettings, **parameters: str) -> RedirectResponse:
    return RedirectResponse(f"{settings.app_redirect_uri}?{urlencode(parameters)}", 303)


@router.get("/providers")
async def list_providers(clients: OidcClients) -> ProviderList:
    """List the providers that this server has credentials for."""
    return ProviderList(providers=[client.configuration.provider for client in clients.values()])


@router.get("/oauth/{provider}/start", status_code=303, response_class=RedirectResponse)
async def start_oauth(
    provider: OAuthProvider,
    parameters: Annotated[StartParameters, Query()],
    request: Request,
    clients: OidcClients,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    now: CurrentTime,
) -> RedirectResponse:
    """The authorization endpoint that the app opens in the system browser.

    The flow ends at the app's redirect URI, with `state` and either `code` or `error`:
    `oauth_cancelled`, `oauth_failed`, `provider_unavailable` or `too_many_requests`.
    """
    if parameters.redirect_uri not in (None, settings.app_redirect_uri):
        raise InvalidRequestError(f"redirect_uri must be {settings.app_redirect_uri}")
    try:
        await throttle_client_address(request, session_factory, settings, now)
        client = service.get_client(clients, provider)
        async with session_factory.begin() as session:
            authorization_url = await service.create_request(session, client, parameters, now)
    except ApiError as error:
        return build_app_redirect(settings, error=error.code, state=parameters.state)
    return RedirectResponse(authorization_url, 303)


@router.get("/oauth/{provider}/callback", status_code=303, response_class=RedirectResponse)
async def handle_oauth_callback(
    provider: OAuthProvider,
    parameters: Annotated[CallbackParameters, Query()],
    clients: OidcClients,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    now: CurrentTime,
) -> RedirectResponse:
    """The redirect URI that is registered with the provider."""
    # Two transactions, so that no pooled connection waits for the provider.
    app_state = ""
    try:
        async with session_factory.begin() as session:
            request = await service.consume_request(session, provider, parameters.state)
        app_state = request.app_state
        client = service.get_client(clients, provider)
        async with session_factory.begin() as session:
            code = await service.create_grant(session, settings, client, request, parameters, now)
    except ApiError as error:
        return build_app_redirect(settings, error=error.code, state=app_state)
    return build_app_redirect(settings, code=code, state=app_state)


@router.post("/oauth/{provider}/callback", status_code=303, response_class=RedirectResponse)
async def handle_oauth_form_post(
    provider: OAuthProvider,
    parameters: Annotated[CallbackParameters, Form()],
    clients: OidcClients,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    now: CurrentTime,
) -> RedirectResponse:
    """The same redirect URI for `response_mode=form_post`, which Apple uses."""
    return await handle_oauth_callback(
        provider, parameters, clients, session_factory, settings, now
    )


@router.post("/oauth", dependencies=[Depends(throttle_client_address)])
async def redeem_oauth_code(
    body: RedemptionRequest, session: DatabaseSession, settings: AppSettings, now: CurrentTime
) -> SessionResponse:
    """Redeem the one-time code with its PKCE verifier. Refusal: `oauth_failed`."""
    return await service.redeem_grant(session, settings, body, now)
