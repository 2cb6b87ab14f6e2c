"""Schemathesis on every operation of openapi.json: no 5xx, and every response as declared."""

import os
import sys
from datetime import timedelta
from pathlib import Path
from uuid import UUID

import pytest

from dev.feeds.notices_page import render_notices_page
from peron.alerts.jobs import send_train_alerts
from peron.favourites.models import FavouriteTrain
from peron.notices.jobs import poll_notices
from peron.notices.schemas import TrafficStatus
from peron.reports.models import Report, ReportType
from peron.reports.service import add_report
from peron.timetable.models import TimetableFeed
from peron.trains.models import LiveFeed
from peron.users.models import Role
from tests.builders import TODAY, create_stations
from tests.passengers import TRIP_ID, add_flags, advance_trains, confirm_ride
from tests.processes import run_command
from tests.servers import bind_free_port, serve_app

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
CONFIG_PATH = Path(__file__).with_name("schemathesis.toml")
REPORT_ID = UUID("00000000-0000-4000-8000-000000000001")
CHECKS = (
    "not_a_server_error,status_code_conformance,content_type_conformance,"
    "response_headers_conformance,response_schema_conformance"
)

GUEST_OPERATIONS = {"search_timetable", "get_train", "get_station_board", "list_reports"}
USER_OPERATIONS = GUEST_OPERATIONS | {"save_favourite_route", "post_report", "flag_report"}
SUCCESSFUL_OPERATIONS_BY_ROLE = {
    "guest": GUEST_OPERATIONS,
    "user": USER_OPERATIONS,
    "moderator": USER_OPERATIONS | {"hide_report", "restore_report", "suspend_author"},
}


@pytest.fixture
async def stored_data(session, client, job_context, feed_server, create_account, running_train):
    """Current feeds, notices, and a delayed train with a flagged report."""
    await create_stations(session)
    await advance_trains(job_context, "08:10", delay_min=12)
    now = job_context.clock.now()
    feed_server.set_response("/notices", render_notices_page(TrafficStatus.SEVERE, TODAY))
    await poll_notices(job_context)
    last_date = TODAY + timedelta(days=20)
    session.add(
        TimetableFeed(content=b"", checked_at=now, imported_on=TODAY, last_service_date=last_date)
    )
    session.add(LiveFeed(polled_at=now, updated_at=now))
    author = await session.merge((await create_account()).user)
    await add_report(
        session,
        Report(id=REPORT_ID, trip_id=TRIP_ID, author=author, type=ReportType.OTHER, created_at=now),
    )
    await session.commit()
    await add_flags(client, create_account, REPORT_ID, 1)


@pytest.fixture
async def authorizations(role, stored_data, session, client, job_context, create_account):
    """The variables of schemathesis.toml. The main account has a ride, a favourite and an alert."""
    names = [f"{prefix}AUTHORIZATION" for prefix in ("", "LOGOUT_", "DELETION_", "RIDE_END_")]
    if role == "guest":
        return dict.fromkeys(names, "")
    accounts = {name: await create_account(role=Role(role)) for name in names}
    main_account = accounts["AUTHORIZATION"]
    (await confirm_ride(client, main_account)).raise_for_status()
    session.add(
        FavouriteTrain(
            user_id=main_account.user.id,
            train_number="4050",
            alerts_on=True,
            created_at=job_context.clock.now(),
        )
    )
    await session.commit()
    await send_train_alerts(job_context)
    return {name: account.headers["Authorization"] for name, account in accounts.items()}


def record_successful_operations(app, operation_ids):
    async def recording_app(scope, receive, send):
        async def send_message(message):
            if 200 <= message.get("status", 0) < 300:
                operation_ids.add(scope["route"].name)
            await send(message)

        await app(scope, receive, send_message)

    return recording_app


@pytest.fixture
def run_schemathesis(app, providers, authorizations):
    app.state.settings.auth_requests_per_address = 1_000_000

    async def run(*options):
        """Return the exit code, and the operations that answered with a 2xx status."""
        operation_ids = set()
        listener, port = bind_free_port()
        command = [
            sys.executable,
            Path(sys.executable).with_name("schemathesis"),
            f"--config-file={CONFIG_PATH}",
            "run",
            OPENAPI_PATH,
            f"--url=http://127.0.0.1:{port}",
            f"--checks={CHECKS}",
            f"--seed={os.environ.get('SCHEMATHESIS_SEED', 1)}",
            "--suppress-health-check=all",
            "--request-timeout=120",
            *options,
        ]
        async with serve_app(record_successful_operations(app, operation_ids), listener):
            exit_code, _ = await run_command(command, authorizations)
        return exit_code, operation_ids

    return run


@pytest.mark.parametrize("role", SUCCESSFUL_OPERATIONS_BY_ROLE)
async def test_short_run_finds_no_failure(role, run_schemathesis):
    exit_code, _ = await run_schemathesis("--phases=fuzzing", "--max-examples=10")

    assert exit_code == 0


@pytest.mark.slow
@pytest.mark.parametrize("role", SUCCESSFUL_OPERATIONS_BY_ROLE)
async def test_long_run_reaches_the_data_and_finds_no_failure(role, run_schemathesis):
    exit_code, operation_ids = await run_schemathesis("--max-examples=50")

    assert exit_code == 0
    assert SUCCESSFUL_OPERATIONS_BY_ROLE[role] - operation_ids == set()
