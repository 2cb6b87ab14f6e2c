"""The one process that stands in for every external service."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from dev import alerts, control
from dev.accounts import control as account_control
from dev.accounts.mail_sink import MailSink, create_mail_router
from dev.accounts.oauth_credentials import create_oidc_providers
from dev.feeds import router as feeds
from dev.feeds.gtfs_zip import shift_to_cover_date
from dev.feeds.simulator import FeedSimulator
from dev.sample_network.gtfs import build_sample_gtfs
from dev.sample_reports import seed_reports_periodically
from dev.settings import DevSettings
from peron.clock import Clock, get_local_date
from peron.database import create_engine, create_session_factory


def create_stand_in_app(settings: DevSettings, clock: Clock) -> FastAPI:
    if settings.dev_gtfs_path:
        today = get_local_date(clock.now())
        gtfs_zip = shift_to_cover_date(settings.dev_gtfs_path.read_bytes(), today)
    else:
        gtfs_zip = build_sample_gtfs()

    mail_sink = MailSink()

    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        engine = create_engine(settings.database_url, pool_size=2)
        app.state.session_factory = create_session_factory(engine)
        async with mail_sink.serve(settings.smtp_port), asyncio.TaskGroup() as group:
            seeding = group.create_task(seed_reports_periodically(app.state.session_factory, clock))
            yield
            seeding.cancel()
        await engine.dispose()

    app = FastAPI(title="Peron stand-ins", lifespan=manage_resources)
    app.state.clock = clock
    app.state.control = control.ControlState()
    app.state.feed_simulator = FeedSimulator(gtfs_zip)
    app.include_router(control.router)
    app.include_router(alerts.router)
    app.include_router(feeds.router)
    app.include_router(create_mail_router(mail_sink))
    app.include_router(account_control.router)
    for name, provider in create_oidc_providers(settings.stand_in_url).items():
        app.include_router(provider.create_router(), prefix=f"/oidc/{name}")
    return app
