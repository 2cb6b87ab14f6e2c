"""OpenID Connect clients on Authlib, which caches each provider's metadata and signing keys."""

import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from functools import partial
from typing import Any

import httpx2
import jwt
import structlog
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.httpx_client import AsyncOAuth2Client
from authlib.integrations.starlette_client import OAuth, StarletteOAuth2App

from peron.auth.errors import OAuthFailedError, ProviderUnavailableError
from peron.auth.oauth.schemas import OAuthProvider
from peron.settings import ApiSettings, AppleSettings
from peron.users.models import AuthProvider

PROVIDER_TIMEOUT_SECONDS = 5
APPLE_SECRET_LIFETIME_SECONDS = 300

logger = structlog.get_logger()


@dataclass(frozen=True)
class ProviderConfiguration:
    provider: OAuthProvider
    issuer: str
    client_id: str
    get_client_secret: Callable[[], str]
    scope: str
    authorization_parameters: dict[str, str]
    code_challenge_method: str | None = None
    issuer_aliases: tuple[str, ...] = ()
    requires_revocation: bool = False


@dataclass(frozen=True)
class ProviderIdentity:
    subject: str
    refresh_token: str | None


class OidcClient:
    def __init__(self, configuration: ProviderConfiguration, public_api_url: str) -> None:
        self.configuration = configuration
        self.callback_url = f"{public_api_url}/auth/oauth/{configuration.provider}/callback"
        self.remote_app: StarletteOAuth2App = OAuth().register(
            configuration.provider,
            client_id=configuration.client_id,
            server_metadata_url=f"{configuration.issuer}/.well-known/openid-configuration",
            client_kwargs={
                "scope": configuration.scope,
                "code_challenge_method": configuration.code_challenge_method,
                "timeout": PROVIDER_TIMEOUT_SECONDS,
            },
        )

    async def create_authorization(self) -> dict[str, Any]:
        """Return the provider's `url`, with its new `state`, `nonce` and any `code_verifier`."""
        with self.translate_errors():
            return await self.remote_app.create_authorization_url(
                self.callback_url, **self.configuration.authorization_parameters
            )

    async def fetch_identity(
        self, code: str, nonce: str, code_verifier: str | None
    ) -> ProviderIdentity:
        """Exchange `code`, and check the ID token's signature, issuer, audience, expiry, nonce."""
        issuers = [self.configuration.issuer, *self.configuration.issuer_aliases]
        with self.translate_errors():
            metadata = await self.remote_app.load_server_metadata()
            async with self.create_token_client() as client:
                tokens = await client.fetch_token(
                    metadata["token_endpoint"],
                    grant_type="authorization_code",
                    code=code,
                    code_verifier=code_verifier,
                )
            claims = await self.remote_app.parse_id_token(
                tokens, nonce, claims_options={"iss": {"values": issuers}}
            )
        if claims is None:
            raise OAuthFailedError("the token response has no id_token")
        keeps_token = self.configuration.requires_revocation
        return ProviderIdentity(claims["sub"], tokens.get("refresh_token") if keeps_token else None)

    async def revoke_refresh_token(self, refresh_token: str) -> None:
        with self.translate_errors():
            metadata = await self.remote_app.load_server_metadata()
            async with self.create_token_client() as client:
                response = await client.revoke_token(
                    metadata["revocation_endpoint"], refresh_token, "refresh_token"
                )
            response.raise_for_status()

    def create_token_client(self) -> AsyncOAuth2Client:
        # A client for each call, because Apple's client secret expires.
        return AsyncOAuth2Client(
            self.configuration.client_id,
            self.configuration.get_client_secret(),
            token_endpoint_auth_method="client_secret_post",
            revocation_endpoint_auth_method="client_secret_post",
            redirect_uri=self.callback_url,
            timeout=PROVIDER_TIMEOUT_SECONDS,
        )

    @contextmanager
    def translate_errors(self) -> Iterator[None]:
        provider = self.configuration.provider
        try:
            yield
        except AuthlibBaseError as error:
            logger.warning("oauth_failed", provider=provider, cause=error.error)
            raise OAuthFailedError(f"provider={provider} failed with {error.error}") from None
        # A response that is not JSON raises ValueError.
        except (httpx2.HTTPError, ValueError) as error:
            logger.error("provider_unavailable", provider=provider, cause=type(error).__name__)
            raise ProviderUnavailableError(f"provider={provider} is unavailable") from None


OidcClientMap = Mapping[AuthProvider, OidcClient]


def sign_apple_client_secret(apple: AppleSettings) -> str:
    issued_at = int(time.time())
    claims = {
        "iss": apple.team_id,
        "sub": apple.client_id,
        "aud": apple.issuer,
        "iat": issued_at,
        "exp": issued_at + APPLE_SECRET_LIFETIME_SECONDS,
    }
    key = jwt.Key.load(apple.private_key.get_secret_value(), "ES256")
    return jwt.encode(claims, key, "ES256", headers={"kid": apple.key_id})


def list_provider_configurations(settings: ApiSettings) -> Iterator[ProviderConfiguration]:
    if settings.google_oauth:
        yield ProviderConfiguration(
            AuthProvider.GOOGLE,
            settings.google_oauth.issuer,
            settings.google_oauth.client_id,
            settings.google_oauth.client_secret.get_secret_value,
            # Google expects `email` or `profile` after `openid`. The address is not stored.
            scope="openid email",
            authorization_parameters={"prompt": "select_account"},
            code_challenge_method="S256",
            # Google documents its issuer both with and without the scheme.
            issuer_aliases=(settings.google_oauth.issuer.removeprefix("https://"),),
        )
    if settings.apple_oauth:
        yield ProviderConfiguration(
            AuthProvider.APPLE,
            settings.apple_oauth.issuer,
            settings.apple_oauth.client_id,
            partial(sign_apple_client_secret, settings.apple_oauth),
            scope="openid",
            authorization_parameters={"response_mode": "form_post"},
            requires_revocation=True,
        )


def create_oidc_clients(settings: ApiSettings) -> OidcClientMap:
    """Return a client for each provider that has credentials in `settings`."""
    return {
        configuration.provider: OidcClient(configuration, settings.public_api_url.rstrip("/"))
        for configuration in list_provider_configurations(settings)
    }
