"""The installation steps of docs/deployment.md. pip needs a package index."""

import subprocess
import sys
from pathlib import Path

import pytest

from tests.accounts import EMAIL, PASSWORD
from tests.processes import run_command, start_api, start_process
from tests.system.api_calls import list_trip_ids, wait_for_current_data

pytestmark = pytest.mark.slow

SERVER_DIRECTORY = Path(__file__).parents[2]


@pytest.fixture
def installed_command(tmp_path):
    """The `peron` command of a new virtual environment that has only the wheel's dependencies."""
    subprocess.check_call(
        ["poetry", "build", "--format=wheel", f"--output={tmp_path}"], cwd=SERVER_DIRECTORY
    )
    [wheel_path] = tmp_path.glob("*.whl")
    constraints_path = tmp_path / "constraints.txt"
    constraints_path.write_bytes(
        subprocess.check_output([sys.executable, "-m", "pip", "freeze", "--exclude=peron"])
    )
    subprocess.check_call([sys.executable, "-m", "venv", tmp_path / "venv"])
    bin_directory = tmp_path / "venv" / "bin"
    subprocess.check_call(
        [bin_directory / "pip", "install", "--quiet", "--constraint", constraints_path, wheel_path]
    )
    return bin_directory / "peron"


async def test_installed_wheel_migrates_imports_and_serves(
    installed_command, cluster, environment, feeds, mail_sink
):
    environment["DATABASE_URL"] = cluster.create_database("installed")

    for arguments in [["migrate"], ["import-timetable", feeds.get_url("timetable")]]:
        exit_code, _ = await run_command([installed_command, *arguments], environment)
        assert exit_code == 0

    async with start_api([installed_command, "serve"], environment) as (_, client):
        assert await list_trip_ids(client)

        await client.post("/auth/codes", json={"email": EMAIL})
        code = mail_sink.messages[0].code
        body = {"email": EMAIL, "code": code, "password": PASSWORD, "displayName": "Ana"}
        assert (await client.post("/auth/register", json=body)).status_code == 200

        async with start_process([installed_command, "worker"], environment):
            await wait_for_current_data(client)
