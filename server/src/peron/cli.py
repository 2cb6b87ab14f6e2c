"""The `peron` command."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

import typer
import uvicorn
from sqlalchemy.exc import OperationalError

from peron.clock import SystemClock
from peron.feeds.errors import FeedError
from peron.garbage_collector import configure_garbage_collector
from peron.logs import configure_logging
from peron.migrations import has_pending_migrations, migrate_database
from peron.settings import ApiSettings, DatabaseSettings, WorkerSettings, load_settings
from peron.timetable.commands import import_timetable_source
from peron.users.commands import set_user_role
from peron.users.models import Role
from peron.worker import lower_process_priority, run_worker

# uvicorn buffers a whole message before /ws can refuse it; its own limit is 16 MB.
MAX_BUFFERED_MESSAGE_BYTES = 64 * 1024
SHUTDOWN_TIMEOUT_SECONDS = 10

app = typer.Typer(help="Operate the Peron server.", no_args_is_help=True, add_completion=False)


@contextmanager
def exit_on_database_outage() -> Iterator[None]:
    try:
        yield
    except OperationalError as error:
        raise SystemExit(f"Cannot use the database in DATABASE_URL: {error.orig}") from None


def require_current_schema(database_url: str) -> None:
    with exit_on_database_outage():
        if has_pending_migrations(database_url):
            raise SystemExit("The database schema is not current. Run `peron migrate` first.")


@app.command("migrate")
def run_migrations() -> None:
    """Upgrade the database to the current schema."""
    with exit_on_database_outage():
        migrate_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The database schema is current.")


@app.command("import-timetable")
def import_timetable(source: Annotated[str, typer.Argument(metavar="PATH_OR_URL")]) -> None:
    """Import a GTFS zip. A rejected feed leaves the previous timetable in place."""
    database_url = load_settings(DatabaseSettings).database_url
    require_current_schema(database_url)
    configure_garbage_collector()
    try:
        with exit_on_database_outage():
            asyncio.run(import_timetable_source(source, database_url, SystemClock()))
    except FeedError as error:
        raise SystemExit(f"The feed was rejected: {error}") from None


@app.command("set-role")
def set_role(
    user: Annotated[str, typer.Argument(help="The email, or the account id that Profile shows.")],
    role: Role,
) -> None:
    """Grant or revoke the moderator role. It applies from the user's next request."""
    database_url = load_settings(DatabaseSettings).database_url
    require_current_schema(database_url)
    with exit_on_database_outage():
        changed_user = asyncio.run(set_user_role(database_url, user, role))
    if changed_user is None:
        raise SystemExit(f"No user has the email or account id {user!r}.")
    typer.echo(f"The user with id={changed_user.id} now has role={role}.")


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    processes: Annotated[int, typer.Option(min=1, help="Use one for each core.")] = 1,
) -> None:
    """Serve the HTTP API and /ws."""
    require_current_schema(load_settings(ApiSettings).database_url)
    configure_logging()
    uvicorn.run(
        "peron.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=processes,
        log_config=None,
        access_log=False,
        ws_max_size=MAX_BUFFERED_MESSAGE_BYTES,
        # Messages are small, and each socket would compress its own copy.
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


@app.command("worker")
def start_worker() -> None:
    """Run the scheduled jobs, each also once at start."""
    settings = load_settings(WorkerSettings)
    require_current_schema(settings.database_url)
    configure_logging()
    configure_garbage_collector()
    lower_process_priority()
    asyncio.run(run_worker(settings, SystemClock()))
