"""Settings from the environment. Each command loads only the class that it needs."""

import re
from contextlib import suppress
from typing import Annotated, Self, TypeVar

from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import (
    AnyUrl,
    BaseModel,
    Field,
    SecretStr,
    UrlConstraints,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

HTTP_URL_PATTERN = r"^https?://\S+$"
PLACEHOLDER_PATTERN = re.compile(r"change.?(me|this)|replace|placeholder", re.IGNORECASE)


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        # The parser's own message can quote a part of the password.
        with suppress(ArgumentError, ValueError):
            if make_url(database_url).drivername in ("postgresql", "postgres"):
                return database_url
        raise ValueError("expected postgresql://user:password@host:port/database")


class GoogleSettings(BaseModel):
    issuer: str = Field(default="https://accounts.google.com", pattern=HTTP_URL_PATTERN)
    client_id: str
    client_secret: SecretStr


class AppleSettings(BaseModel):
    issuer: str = Field(default="https://appleid.apple.com", pattern=HTTP_URL_PATTERN)
    client_id: str
    team_id: str
    key_id: str
    private_key: SecretStr
    """The PEM text of the .p8 file."""

    @field_validator("private_key")
    @classmethod
    def validate_private_key(cls, private_key: SecretStr) -> SecretStr:
        load_pem_private_key(private_key.get_secret_value().encode(), password=None)
        return private_key


SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class ApiSettings(DatabaseSettings):
    # GOOGLE_OAUTH_CLIENT_ID sets `google_oauth.client_id`.
    model_config = SettingsConfigDict(env_nested_delimiter="_", env_nested_max_split=1)

    database_pool_size: int = Field(default=10, ge=1)
    response_cache_ttl_seconds: int = Field(default=5, ge=0)
    notice_cache_ttl_seconds: int = Field(default=5, ge=0)

    session_secret: SecretStr = Field(min_length=32)
    auth_requests_per_address: int = Field(default=100, ge=1)
    smtp_url: SmtpUrl = Field(repr=False)
    mail_from: str | None = Field(default=None, pattern=r"^.+@.+$")

    public_api_url: str = Field(default="", pattern=r"^(https?://\S+)?$")
    app_redirect_uri: str = Field(default="peron://oauth", pattern=r"^\w+://[^\s?#]+$")
    google_oauth: GoogleSettings | None = None
    apple_oauth: AppleSettings | None = None

    @field_validator("session_secret")
    @classmethod
    def validate_session_secret(cls, session_secret: SecretStr) -> SecretStr:
        if PLACEHOLDER_PATTERN.search(session_secret.get_secret_value()):
            raise ValueError("expected a random value (openssl rand -hex 32), got a placeholder")
        return session_secret

    @model_validator(mode="after")
    def validate_public_api_url(self) -> Self:
        if (self.google_oauth or self.apple_oauth) and not self.public_api_url:
            raise ValueError("PUBLIC_API_URL is required with OAuth credentials")
        return self


class WorkerSettings(DatabaseSettings):
    gtfs_url: str = Field(default="https://www.hzpp.hr/GTFS_files.zip", pattern=HTTP_URL_PATTERN)
    gtfs_realtime_url: str = Field(pattern=HTTP_URL_PATTERN)
    notices_url: str = Field(
        default="https://www.hzpp.hr/hr/informacije?type=works", pattern=HTTP_URL_PATTERN
    )
    live_poll_interval_seconds: float = Field(default=30, gt=0)
    notices_poll_interval_seconds: float = Field(default=300, gt=0)


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit and name each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            f"  {'_'.join(map(str, issue['loc'])).upper()}: {issue['msg']}"
            for issue in error.errors()
        ]
        raise SystemExit("\n".join(["Invalid environment variables:", *problems])) from None
