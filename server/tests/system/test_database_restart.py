import asyncio
import json
from collections import Counter
from contextlib import asynccontextmanager, suppress
from itertools import product

import pytest
from sqlalchemy import select
from websockets.asyncio.client import connect
from websockets.exceptions import InvalidStatus

from peron.favourites.models import FavouriteTrain
from peron.favourites.service import MAX_FAVOURITES_PER_KIND
from tests.processes import poll_until
from tests.system.api_calls import SEARCH_PATH, board_train, post_report, wait_for_update

pytestmark = pytest.mark.slow

ACCOUNT_COUNT = 400
CONCURRENCY = 16
WRITE_COUNT_PER_PHASE = 100


class Load:
    """Concurrent clients that alternate a search and a new favourite."""

    def __init__(self, client, accounts):
        self.client = client
        self.pending_writes = product(range(MAX_FAVOURITES_PER_KIND), accounts)
        self.acknowledged_writes = set()
        self.status_counts = Counter()
        self.is_running = True

    async def send_requests(self):
        while self.is_running:
            search = await self.client.get(SEARCH_PATH)
            number, account = next(self.pending_writes)
            write = await self.client.put(
                f"/me/favourites/trains/{number}", json={"alertsOn": False}, headers=account.headers
            )
            self.status_counts.update([search.status_code, write.status_code])
            if write.is_success:
                self.acknowledged_writes.add((account.user.id, str(number)))
            else:
                await asyncio.sleep(0.1)

    async def wait_for_status(self, status_code, count):
        expected_count = self.status_counts[status_code] + count

        async def has_responses():
            return self.status_counts[status_code] >= expected_count

        await poll_until(has_responses)


@pytest.fixture
async def restart_under_load(cluster, client, create_account):
    accounts = [await create_account() for _ in range(ACCOUNT_COUNT)]

    async def restart(mode):
        """Restart PostgreSQL between two phases of successful writes, and return the load."""
        load = Load(client, accounts)
        async with asyncio.TaskGroup() as group:
            for _ in range(CONCURRENCY):
                group.create_task(load.send_requests())
            await load.wait_for_status(204, WRITE_COUNT_PER_PHASE)
            async with stop_cluster(cluster, mode):
                await load.wait_for_status(503, WRITE_COUNT_PER_PHASE)
            await load.wait_for_status(204, WRITE_COUNT_PER_PHASE)
            load.is_running = False
        return load

    return restart


@asynccontextmanager
async def stop_cluster(cluster, mode):
    await asyncio.to_thread(cluster.stop_server, mode)
    try:
        yield
    finally:
        await asyncio.to_thread(cluster.start_server)


async def open_socket(client):
    """Connect to /ws, and retry while the API refuses because its listener is down."""

    async def attempt_connection():
        with suppress(InvalidStatus):
            return await connect(f"ws://127.0.0.1:{client.base_url.port}/ws", proxy=None)

    return await poll_until(attempt_connection)


@pytest.mark.parametrize("mode", ["fast", "immediate"])
async def test_api_recovers_and_keeps_every_acknowledged_write(
    mode, worker, restart_under_load, session
):
    load = await restart_under_load(mode)

    rows = await session.execute(select(FavouriteTrain.user_id, FavouriteTrain.train_number))
    assert load.status_counts.keys() == {200, 204, 503}
    assert load.acknowledged_writes - set(map(tuple, rows)) == set()


async def test_worker_resumes_polling(worker, client, restart_under_load):
    await restart_under_load("immediate")

    await worker.wait_for_event("worker_active", count=2)
    await wait_for_update(client, "live")
    assert (await client.get("/status")).status_code == 200


async def test_socket_is_closed_and_a_new_one_receives_reports(
    worker, client, account, restart_under_load
):
    trip_id = await board_train(client, account)
    async with await open_socket(client) as old_socket:
        await restart_under_load("immediate")
        await old_socket.wait_closed()

    async with await open_socket(client) as socket, asyncio.timeout(60):
        await socket.send(json.dumps({"type": "subscribe", "tripId": trip_id}))
        await socket.recv()
        report = await post_report(client, account, trip_id)
        while (message := json.loads(await socket.recv()))["type"] == "status":
            pass

    assert old_socket.close_code == 1013
    assert message["report"]["id"] == report["id"]


async def test_first_requests_after_an_idle_restart_succeed(cluster, client, account):
    paths = [SEARCH_PATH, "/me"]
    for path in paths:
        await client.get(path, headers=account.headers)

    async with await open_socket(client) as old_socket, stop_cluster(cluster, "fast"):
        await old_socket.wait_closed()
    async with await open_socket(client):
        responses = [await client.get(path, headers=account.headers) for path in paths]

    assert [response.status_code for response in responses] == [200, 200]
