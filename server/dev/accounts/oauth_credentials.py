"""The OAuth credentials that the dev API presents, and the stand-in providers that check them."""

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from dev.accounts.oidc_provider import FakeOidcProvider
from peron.settings import AppleSettings, GoogleSettings

# Derived from a constant, so that the API and the stand-in process get the same key.
APPLE_KEY = ec.derive_private_key(int.from_bytes(b"peron development key"), ec.SECP256R1())
MAX_APPLE_SECRET_LIFETIME_SECONDS = 15_777_000


def build_google_settings(stand_in_url: str) -> GoogleSettings:
    return GoogleSettings(
        issuer=f"{stand_in_url}/oidc/google", client_id="peron-dev", client_secret="dev-secret"
    )


def build_apple_settings(stand_in_url: str) -> AppleSettings:
    private_key = APPLE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    return AppleSettings(
        issuer=f"{stand_in_url}/oidc/apple",
        client_id="dev.peron.sign-in",
        team_id="DEVTEAM000",
        key_id="DEVKEY0000",
        private_key=private_key.decode(),
    )


def create_oidc_providers(stand_in_url: str) -> dict[str, FakeOidcProvider]:
    """Return each provider by name. Its router belongs under `/oidc/<name>`."""
    google = build_google_settings(stand_in_url)
    apple = build_apple_settings(stand_in_url)
    return {
        "google": FakeOidcProvider(
            "Google",
            google.issuer,
            google.client_id,
            lambda secret: secret == google.client_secret.get_secret_value(),
        ),
        "apple": FakeOidcProvider(
            "Apple",
            apple.issuer,
            apple.client_id,
            lambda secret: is_valid_apple_secret(apple, secret),
        ),
    }


def is_valid_apple_secret(apple: AppleSettings, client_secret: str) -> bool:
    try:
        token = jwt.decode_complete(
            client_secret,
            jwt.Key.load(APPLE_KEY.public_key(), "ES256"),
            algorithms=["ES256"],
            issuer=apple.team_id,
            subject=apple.client_id,
            audience=apple.issuer,
            options={"require": ["sub", "iat", "exp"]},
        )
    except jwt.InvalidTokenError:
        return False
    lifetime_seconds: int = token["payload"]["exp"] - token["payload"]["iat"]
    return (
        token["header"].get("kid") == apple.key_id
        and lifetime_seconds <= MAX_APPLE_SECRET_LIFETIME_SECONDS
    )
