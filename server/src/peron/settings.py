"""Settings from the environment. Each command loads only the class that it needs."""

from typing import TypeVar

from pydantic import Field, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

HTTP_URL_PATTERN = r"^https?://\S+$"


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        if not database_url.startswith(("postgresql://", "postgres://")):
            raise ValueError("expected postgresql://user:password@host:port/database")
        return database_url


class ApiSettings(DatabaseSettings):
    database_pool_size: int = Field(default=10, ge=1)
    response_cache_ttl_seconds: int = Field(default=5, ge=0)


class WorkerSettings(DatabaseSettings):
    gtfs_url: str = Field(default="https://www.hzpp.hr/GTFS_files.zip", pattern=HTTP_URL_PATTERN)
    gtfs_realtime_url: str = Field(pattern=HTTP_URL_PATTERN)
    notices_url: str = Field(
        default="https://www.hzpp.hr/hr/informacije?type=works", pattern=HTTP_URL_PATTERN
    )
    live_poll_interval_seconds: float = Field(default=30, gt=0)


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
