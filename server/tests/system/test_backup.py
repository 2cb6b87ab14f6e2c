"""The backup and restore commands of docs/deployment.md."""

import signal

import psycopg
import pytest

from peron.database import Base
from tests.processes import PERON_COMMAND, run_command, start_api
from tests.system.api_calls import fetch_user_data, list_trip_ids, store_user_data
from tests.system.cluster import get_program_path

pytestmark = pytest.mark.slow


def read_rows_by_table(database_url):
    with psycopg.connect(database_url) as connection:
        return {
            name: set(connection.execute(f"SELECT row::text FROM {name} AS row"))
            for name in [*Base.metadata.tables, "alembic_version"]
        }


@pytest.fixture
async def trip_id(worker, client, account):
    """Stores user data on this train, and stops the worker so that the rows stay as they are."""
    trip_id = await store_user_data(client, account)
    await worker.stop_group(signal.SIGTERM)
    return trip_id


@pytest.fixture
async def restored_url(trip_id, cluster, database_url, tmp_path):
    dump_path = tmp_path / "peron.dump"
    restored_url = cluster.create_database("restored")
    restore_options = ["--single-transaction", "--no-owner", "--no-privileges"]
    for name, *arguments in [
        ["pg_dump", "--format=custom", f"--file={dump_path}", database_url],
        ["pg_restore", *restore_options, f"--dbname={restored_url}", dump_path],
        ["psql", "--command=ANALYZE", restored_url],
    ]:
        exit_code, _ = await run_command([get_program_path(name), *arguments], {})
        assert exit_code == 0
    return restored_url


async def test_restored_database_has_the_same_rows(database_url, restored_url):
    expected_rows = read_rows_by_table(database_url)

    restored_rows = read_rows_by_table(restored_url)

    print({name: len(rows) for name, rows in restored_rows.items()})
    assert all(restored_rows[name] for name in ("stop_time", "timetable_feed", "notice", "report"))
    assert [name for name, rows in expected_rows.items() if restored_rows[name] != rows] == []


async def test_api_serves_a_restored_database_to_a_signed_in_user(
    client, account, trip_id, environment, restored_url
):
    expected_user_data = await fetch_user_data(client, account, trip_id)
    environment["DATABASE_URL"] = restored_url

    async with start_api([*PERON_COMMAND, "serve"], environment) as (_, restored_client):
        assert await fetch_user_data(restored_client, account, trip_id) == expected_user_data
        assert await list_trip_ids(restored_client) == await list_trip_ids(client)
