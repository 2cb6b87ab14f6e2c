import signal
import zipfile
from io import BytesIO

import pytest
from sqlalchemy import func, select, text

from dev.feeds.gtfs_zip import write_zip
from dev.sample_network.gtfs import build_sample_gtfs
from peron.database import AdvisoryLock, acquire_transaction_lock
from peron.trains.models import StopTime, Train
from tests.processes import poll_until
from tests.system.api_calls import (
    fetch_json,
    fetch_user_data,
    list_trip_ids,
    store_user_data,
    wait_for_update,
)

pytestmark = pytest.mark.slow

TIMETABLE_COUNTS = select(
    select(func.count()).where(Train.feed_trip_id.startswith("trip-")).scalar_subquery(),
    select(func.count()).where(Train.feed_trip_id.startswith("next-")).scalar_subquery(),
    select(func.count()).select_from(StopTime).scalar_subquery(),
)
HAS_BLOCKED_IMPORT = text(
    "SELECT count(*) > 0 FROM pg_locks WHERE relation = 'timetable_feed'::regclass AND NOT granted"
)
# The import, the date window, the live poll and the pruning.
HAS_FOUR_BLOCKED_JOBS = text(
    "SELECT count(*) = 4 FROM pg_locks WHERE locktype = 'advisory' AND NOT granted"
)


def build_renumbered_gtfs():
    """Return the sample network with new trip ids, so that an import rewrites every train."""
    archive = zipfile.ZipFile(BytesIO(build_sample_gtfs()))
    return write_zip(
        {name: archive.read(name).replace(b"trip-", b"next-") for name in archive.namelist()}
    )


async def test_import_of_a_killed_worker_is_rolled_back_and_repeated(
    worker, start_worker, feeds, client, account, session
):
    trip_id = await store_user_data(client, account)
    await worker.stop_group(signal.SIGTERM)
    user_data = await fetch_user_data(client, account, trip_id)
    trip_ids = await list_trip_ids(client)
    train_count, _, stop_time_count = (await session.execute(TIMETABLE_COUNTS)).one()
    feeds.set_timetable(build_renumbered_gtfs())

    # The lock blocks the import's last statement, after it has rewritten every train.
    await session.execute(text("LOCK TABLE timetable_feed IN SHARE MODE"))
    async with start_worker() as killed_worker:
        await poll_until(lambda: session.scalar(HAS_BLOCKED_IMPORT))
        assert await list_trip_ids(client) == trip_ids
        await killed_worker.stop_group(signal.SIGKILL)
    await session.rollback()

    assert (await session.execute(TIMETABLE_COUNTS)).one() == (train_count, 0, stop_time_count)

    async with start_worker():
        await wait_for_update(client, "timetable")

    assert (await session.execute(TIMETABLE_COUNTS)).one() == (0, train_count, stop_time_count)
    assert await fetch_user_data(client, account, trip_id) == user_data


async def test_notices_are_read_while_other_jobs_wait_for_an_import(start_worker, client, session):
    await acquire_transaction_lock(session, AdvisoryLock.TRAIN_WRITES)

    async with start_worker():
        await poll_until(lambda: session.scalar(HAS_FOUR_BLOCKED_JOBS))
        await wait_for_update(client, "notices")

    assert (await fetch_json(client, "/notices"))["notices"]


async def test_only_one_of_two_workers_runs_jobs(start_worker, feeds, client):
    async with start_worker() as first_worker, start_worker() as second_worker:
        workers = [first_worker, second_worker]
        for worker in workers:
            await worker.wait_for_event("worker_started")
        for _ in range(5):
            await wait_for_update(client, "live")

        assert sorted(worker.count_events("worker_active") for worker in workers) == [0, 1]
        assert feeds.get_request_count("timetable") == 1


async def test_standby_worker_takes_over_from_a_killed_one(worker, start_worker, client):
    async with start_worker() as standby_worker:
        await standby_worker.wait_for_event("worker_started")

        await worker.stop_group(signal.SIGKILL)

        await standby_worker.wait_for_event("live_poll_applied")
        assert (await client.get("/status")).status_code == 200
