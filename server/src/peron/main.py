"""The API application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from peron import health, status
from peron.alerts.router import router as alerts_router
from peron.auth.oauth.clients import create_oidc_clients
from peron.auth.oauth.router import router as oauth_router
from peron.auth.router import router as auth_router
from peron.body_limit import BodyLimitMiddleware
from peron.clock import Clock, SystemClock
from peron.database import create_engine, create_read_engine, create_session_factory
from peron.errors import ERROR_RESPONSES, register_error_handlers
from peron.favourites.router import router as favourites_router
from peron.garbage_collector import configure_garbage_collector
from peron.logs import configure_logging
from peron.moderation.router import router as moderation_router
from peron.notices.matching import NoticeMatcherCache
from peron.notices.router import router as notices_router
from peron.realtime.hub import EventHub
from peron.realtime.router import router as realtime_router
from peron.realtime.schemas import build_message_schemas
from peron.reports.router import router as reports_router
from peron.response_cache import GZIP_LEVEL, CacheHitMiddleware, ResponseCache
from peron.rides.router import router as rides_router
from peron.settings import ApiSettings, load_settings
from peron.stations.router import router as stations_router
from peron.timetable.router import router as timetable_router
from peron.trains.router import router as trains_router
from peron.users.router import router as users_router

ROUTERS = [
    health.router,
    status.router,
    stations_router,
    timetable_router,
    trains_router,
    notices_router,
    auth_router,
    oauth_router,
    users_router,
    favourites_router,
    rides_router,
    reports_router,
    moderation_router,
    alerts_router,
    realtime_router,
]


class ApiApplication(FastAPI):
    def openapi(self) -> dict[str, Any]:
        document = super().openapi()
        components = document["components"]
        schemas = build_message_schemas() | components["schemas"]
        components["schemas"] = dict(sorted(schemas.items()))
        return document


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: ApiSettings = app.state.settings
    engine = create_engine(settings.database_url, settings.database_pool_size)
    app.state.session_factory = create_session_factory(engine)
    read_engine = create_read_engine(settings.database_url)
    app.state.read_session_factory = create_session_factory(read_engine)

    async def close_pooled_connections() -> None:
        await engine.dispose()
        await read_engine.dispose()

    # The listener notices a PostgreSQL restart at once; an idle pooled connection would only by
    # failing its next request, and a ping at each checkout would slow every read.
    app.state.event_hub = EventHub(on_disconnect=close_pooled_connections)
    try:
        async with app.state.event_hub.run_listener(settings.database_url):
            yield
    finally:
        await close_pooled_connections()


def create_base_app() -> FastAPI:
    """Return the routes and error handlers alone, which define the OpenAPI document."""
    app = ApiApplication(
        title="Peron",
        version=version("peron"),
        lifespan=manage_resources,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: ApiSettings, clock: Clock) -> FastAPI:
    app = create_base_app()
    app.state.settings = settings
    app.state.clock = clock
    app.state.response_cache = ResponseCache(clock, settings.response_cache_ttl_seconds)
    app.state.notice_matcher_cache = NoticeMatcherCache(settings.notice_cache_ttl_seconds)
    app.state.oidc_clients = create_oidc_clients(settings)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(CacheHitMiddleware, cache=app.state.response_cache)
    return app


def create_production_app() -> FastAPI:
    configure_logging()
    app = create_app(load_settings(ApiSettings), SystemClock())
    configure_garbage_collector()
    return app
