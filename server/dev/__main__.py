"""`python -m dev`: the commands behind `npm run dev`."""

import asyncio
import logging
from contextlib import suppress
from typing import Annotated

import typer

from dev.accounts.seed import seed_users
from dev.database import prepare_database
from dev.http_server import serve_with_cors
from dev.settings import DevSettings, build_api_settings, build_worker_settings
from dev.stand_ins import create_stand_in_app
from peron.clock import SystemClock
from peron.logs import configure_logging
from peron.main import create_app
from peron.settings import load_settings
from peron.worker import run_worker

cli = typer.Typer(help="Run the server against local stand-ins.", add_completion=False)


@cli.command("prepare")
def prepare_seeded_database(
    reset: Annotated[bool, typer.Option(help="Drop the database first.")] = False,
) -> None:
    """Create and migrate the dev database, and add the test logins."""
    settings = load_settings(DevSettings)
    prepare_database(settings, reset)
    asyncio.run(seed_users(settings.database_url, SystemClock().now()))


@cli.command("stand-ins")
def serve_stand_ins() -> None:
    """Serve the simulated feeds, SMTP, OpenID Connect and the control routes."""
    settings = load_settings(DevSettings)
    app = create_stand_in_app(settings, SystemClock())
    serve_with_cors(app, settings.stand_in_port)


@cli.command("api")
def serve_api() -> None:
    """Serve the production API, with CORS for the browser preview."""
    settings = load_settings(DevSettings)
    configure_logging()
    app = create_app(build_api_settings(settings), SystemClock())
    serve_with_cors(app, settings.api_port, settings.dev_api_host)


@cli.command("worker")
def start_worker() -> None:
    """Run the production worker on the simulated feeds."""
    configure_logging()
    # At the dev poll interval these would log every poll, and each one that an import delays.
    logging.getLogger("peron.trains.jobs").setLevel(logging.WARNING)
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
    with suppress(KeyboardInterrupt):
        asyncio.run(run_worker(build_worker_settings(load_settings(DevSettings)), SystemClock()))


if __name__ == "__main__":
    cli()
