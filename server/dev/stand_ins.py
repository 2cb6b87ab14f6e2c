"""The one process that stands in for every external service."""

from fastapi import FastAPI

from dev import control
from dev.feeds import router as feeds
from dev.feeds.gtfs_zip import shift_to_cover_date
from dev.feeds.simulator import FeedSimulator
from dev.sample_network.gtfs import build_sample_gtfs
from dev.settings import DevSettings
from peron.clock import Clock, get_local_date


def create_stand_in_app(settings: DevSettings, clock: Clock) -> FastAPI:
    if settings.dev_gtfs_path:
        today = get_local_date(clock.now())
        gtfs_zip = shift_to_cover_date(settings.dev_gtfs_path.read_bytes(), today)
    else:
        gtfs_zip = build_sample_gtfs()

    app = FastAPI(title="Peron stand-ins")
    app.state.clock = clock
    app.state.control = control.ControlState()
    app.state.feed_simulator = FeedSimulator(gtfs_zip)
    app.include_router(control.router)
    app.include_router(feeds.router)
    return app
