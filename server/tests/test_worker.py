import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import text

from peron import worker
from peron.scheduling import Job

TIMEOUT_SECONDS = 10


@pytest.fixture
async def start_worker(job_context, monkeypatch):
    """Start a worker whose only job puts its clock in a queue; return the task and the queue."""
    runs = asyncio.Queue()
    tasks = []

    async def record_run(context):
        runs.put_nowait(context.clock)

    def start():
        tasks.append(
            asyncio.create_task(worker.run_worker(job_context.settings, job_context.clock))
        )
        return tasks[-1], runs

    monkeypatch.setattr(worker, "LOCK_CHECK_INTERVAL_SECONDS", 0.02)
    monkeypatch.setattr(worker, "list_jobs", lambda settings: [Job(record_run, timedelta(hours=1))])
    yield start
    for task in tasks:
        task.cancel()
    await asyncio.gather(*tasks, return_exceptions=True)


async def wait_for_run(runs):
    return await asyncio.wait_for(runs.get(), TIMEOUT_SECONDS)


async def test_job_runs_at_start_with_the_given_clock(start_worker, clock):
    _, runs = start_worker()

    assert await wait_for_run(runs) is clock


async def test_second_worker_waits_until_the_first_stops(start_worker, clock):
    first_task, runs = start_worker()
    await wait_for_run(runs)

    start_worker()
    await asyncio.sleep(0.3)
    assert runs.empty()

    first_task.cancel()
    assert await wait_for_run(runs) is clock


async def test_worker_resumes_after_losing_its_connection(start_worker, session, clock):
    _, runs = start_worker()
    await wait_for_run(runs)

    await session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_locks WHERE locktype = 'advisory' "
            "AND database = (SELECT oid FROM pg_database WHERE datname = current_database())"
        )
    )

    assert await wait_for_run(runs) is clock
