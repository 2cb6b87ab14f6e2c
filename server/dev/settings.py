"""The dev entry's own settings, and the production settings that point at the stand-ins."""

from pydantic import Field, FilePath
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

from dev.accounts.oauth_credentials import build_apple_settings, build_google_settings
from peron.settings import ApiSettings, WorkerSettings

API_BASE_PORT = 8000
STAND_IN_BASE_PORT = 8001
SMTP_BASE_PORT = 8002
APP_BASE_PORT = 8081

# Short intervals, so that a change on the dev panel reaches the API within seconds.
POLL_INTERVAL_SECONDS = 3
RESPONSE_CACHE_TTL_SECONDS = 1


class DevSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    port_offset: int = Field(default=0, ge=0, le=50_000)
    postgres_url: str = "postgresql://postgres@localhost:5432"
    dev_api_host: str = "127.0.0.1"
    dev_gtfs_path: FilePath | None = None

    @property
    def api_port(self) -> int:
        return API_BASE_PORT + self.port_offset

    @property
    def stand_in_port(self) -> int:
        return STAND_IN_BASE_PORT + self.port_offset

    @property
    def smtp_port(self) -> int:
        return SMTP_BASE_PORT + self.port_offset

    @property
    def app_port(self) -> int:
        return APP_BASE_PORT + self.port_offset

    @property
    def stand_in_url(self) -> str:
        return f"http://127.0.0.1:{self.stand_in_port}"

    @property
    def database_name(self) -> str:
        return f"peron_dev_{self.port_offset}"

    @property
    def database_url(self) -> str:
        url = make_url(self.postgres_url).set(database=self.database_name)
        return url.render_as_string(hide_password=False)


def build_api_settings(settings: DevSettings) -> ApiSettings:
    return ApiSettings(
        database_url=settings.database_url,
        database_pool_size=4,
        response_cache_ttl_seconds=RESPONSE_CACHE_TTL_SECONDS,
        notice_cache_ttl_seconds=0,
        session_secret="the session secret of the development server",
        # The end-to-end tests create every user from one address.
        auth_requests_per_address=100_000,
        smtp_url=f"smtp://127.0.0.1:{settings.smtp_port}",
        public_api_url=f"http://localhost:{settings.api_port}",
        app_redirect_uri=f"http://localhost:{settings.app_port}/oauth",
        google_oauth=build_google_settings(settings.stand_in_url),
        apple_oauth=build_apple_settings(settings.stand_in_url),
    )


def build_worker_settings(settings: DevSettings) -> WorkerSettings:
    return WorkerSettings(
        database_url=settings.database_url,
        gtfs_url=f"{settings.stand_in_url}/feeds/gtfs.zip",
        gtfs_realtime_url=f"{settings.stand_in_url}/feeds/trip_updates.pb",
        notices_url=f"{settings.stand_in_url}/feeds/notices",
        live_poll_interval_seconds=POLL_INTERVAL_SECONDS,
        notices_poll_interval_seconds=POLL_INTERVAL_SECONDS,
    )
