"""The production processes on the system clock, a throwaway cluster and simulated feeds."""

import asyncio
from functools import partial

import pytest

from dev.sample_network.gtfs import build_sample_gtfs
from peron.clock import SystemClock
from peron.database import create_engine, create_session_factory, open_standalone_transaction
from peron.feeds.download import Download
from peron.migrations import migrate_database
from peron.timetable.importer import import_timetable
from tests.processes import PERON_COMMAND, build_api_environment, start_api, start_process
from tests.servers import bind_free_port, serve_app
from tests.system.api_calls import wait_for_current_data
from tests.system.cluster import run_cluster
from tests.system.feeds import FaultyFeedServer


async def import_sample_network(database_url):
    async with open_standalone_transaction(database_url) as session:
        await import_timetable(session, Download(build_sample_gtfs()), SystemClock().now())


@pytest.fixture(scope="session")
def cluster():
    with run_cluster() as cluster:
        template_url = cluster.create_database("sample")
        migrate_database(template_url)
        asyncio.run(import_sample_network(template_url))
        yield cluster


@pytest.fixture
def database_url(cluster):
    """A new database that holds the sample timetable."""
    return cluster.create_database("peron", template="sample")


@pytest.fixture
async def session_factory(database_url):
    engine = create_engine(database_url, pool_pre_ping=True)
    yield create_session_factory(engine)
    await engine.dispose()


@pytest.fixture
def clock():
    return SystemClock()


@pytest.fixture
async def feeds():
    listener, port = bind_free_port()
    feeds = FaultyFeedServer(f"http://127.0.0.1:{port}", build_sample_gtfs())
    async with serve_app(feeds, listener):
        yield feeds
        feeds.clear_faults()


@pytest.fixture
def environment(api_settings, feeds):
    return build_api_environment(api_settings) | {
        "GTFS_URL": feeds.get_url("timetable"),
        "GTFS_REALTIME_URL": feeds.get_url("live"),
        "NOTICES_URL": feeds.get_url("notices"),
        "LIVE_POLL_INTERVAL_SECONDS": "1",
        "NOTICES_POLL_INTERVAL_SECONDS": "1",
    }


@pytest.fixture
async def client(environment):
    async with start_api([*PERON_COMMAND, "serve"], environment) as (_, client):
        yield client


@pytest.fixture
def start_worker(environment):
    return partial(start_process, [*PERON_COMMAND, "worker"], environment)


@pytest.fixture
async def worker(start_worker, client):
    """An active worker that has read every feed."""
    async with start_worker() as worker:
        await worker.wait_for_event("timetable_imported")
        await wait_for_current_data(client)
        yield worker
