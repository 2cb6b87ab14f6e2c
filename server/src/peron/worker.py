"""The worker: runs the scheduled jobs while it holds the active-worker advisory lock."""

import asyncio
import os
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

import httpx
import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func, select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncEngine

from peron.alerts.jobs import delete_expired_alerts, send_notice_alerts, send_train_alerts
from peron.auth.jobs import delete_expired_auth_rows
from peron.clock import Clock
from peron.database import AdvisoryLock, create_engine, create_session_factory
from peron.notices.jobs import poll_notices
from peron.reports.jobs import prune_past_trains
from peron.rides.jobs import delete_old_rides, end_finished_rides
from peron.scheduling import Job, JobContext
from peron.settings import WorkerSettings
from peron.timetable.jobs import extend_date_window, refresh_timetable_with_retries
from peron.trains.jobs import poll_live_feed

LOCK_CHECK_INTERVAL_SECONDS = 2.0
NICE_INCREMENT = 10

logger = structlog.get_logger()


def list_jobs(settings: WorkerSettings) -> list[Job]:
    return [
        Job(poll_notices, timedelta(seconds=settings.notices_poll_interval_seconds)),
        Job(refresh_timetable_with_retries, timedelta(hours=6)),
        Job(extend_date_window, timedelta(hours=1)),
        Job(poll_live_feed, timedelta(seconds=settings.live_poll_interval_seconds)),
        Job(send_train_alerts, timedelta(seconds=settings.live_poll_interval_seconds)),
        Job(send_notice_alerts, timedelta(seconds=settings.notices_poll_interval_seconds)),
        Job(delete_expired_alerts, timedelta(days=1)),
        Job(end_finished_rides, timedelta(minutes=1)),
        Job(delete_old_rides, timedelta(hours=1)),
        Job(prune_past_trains, timedelta(days=1)),
        Job(delete_expired_auth_rows, timedelta(hours=1)),
    ]


def start_scheduler(jobs: Sequence[Job], context: JobContext) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(
            job.function,
            "interval",
            args=[context],
            seconds=job.interval.total_seconds(),
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
        )
    scheduler.start()
    return scheduler


async def run_jobs_under_lock(
    engine: AsyncEngine, jobs: Sequence[Job], context: JobContext
) -> None:
    """Wait for the lock, then run `jobs` until the connection that holds the lock fails."""
    async with engine.connect() as connection:
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        try_lock = select(func.pg_try_advisory_lock(AdvisoryLock.ACTIVE_WORKER.value))
        while not await connection.scalar(try_lock):  # noqa: ASYNC110
            await asyncio.sleep(LOCK_CHECK_INTERVAL_SECONDS)

        logger.info("worker_active")
        scheduler = start_scheduler(jobs, context)
        try:
            while True:
                await asyncio.sleep(LOCK_CHECK_INTERVAL_SECONDS)
                await connection.execute(select(1))
        finally:
            scheduler.shutdown(wait=False)
            # Closing the connection releases the lock; returning it to the pool would not.
            await connection.invalidate()


def lower_process_priority() -> None:
    """Let the API's requests go before a poll or an import on a shared core."""
    os.nice(NICE_INCREMENT)


async def run_worker(settings: WorkerSettings, clock: Clock) -> None:
    """Run until cancelled. After a database outage the worker competes for the lock again."""
    jobs = list_jobs(settings)
    # A connection for each job and one for the lock, since several jobs wait behind an import.
    engine = create_engine(settings.database_url, pool_size=len(jobs) + 1)
    try:
        async with httpx.AsyncClient() as http_client:
            context = JobContext(settings, clock, create_session_factory(engine), http_client)
            logger.info("worker_started")
            while True:
                try:
                    await run_jobs_under_lock(engine, jobs, context)
                except DBAPIError as error:
                    logger.error("database_unavailable", cause=str(error.orig))
                await asyncio.sleep(LOCK_CHECK_INTERVAL_SECONDS)
    finally:
        await engine.dispose()
