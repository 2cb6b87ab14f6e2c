"""Runs the production commands as child processes."""

import asyncio
import json
import os
import signal
import sys
import tempfile
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx

from tests.servers import bind_free_port

PERON_COMMAND = [sys.executable, Path(sys.executable).with_name("peron")]
POLL_INTERVAL_SECONDS = 0.1
TIMEOUT_SECONDS = 120


async def poll_until(fetch_value):
    """Return the first truthy result of the coroutine function `fetch_value`."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not (value := await fetch_value()):  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
    return value


def find_free_port():
    listener, port = bind_free_port()
    listener.close()
    return port


@dataclass
class ChildProcess:
    process: asyncio.subprocess.Process
    output_path: Path

    def read_output(self):
        return self.output_path.read_text()

    def read_records(self):
        """Parse each complete line of the output as a log record."""
        return [json.loads(line) for line in self.read_output().split("\n")[:-1]]

    def count_events(self, event):
        return sum(record["event"] == event for record in self.read_records())

    async def wait_for_event(self, event, count=1):
        async def has_event():
            assert self.process.returncode is None
            return self.count_events(event) >= count

        await poll_until(has_event)

    async def stop_group(self, signal_number):
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal_number)
        await self.process.wait()


@asynccontextmanager
async def start_process(command, environment):
    """Run `command` in an empty directory, with no variable of the test's environment."""
    with tempfile.TemporaryDirectory() as directory:
        output_path = Path(directory) / "output.log"
        with output_path.open("wb") as output_file:
            process = await asyncio.create_subprocess_exec(
                *map(str, command),
                env=environment,
                cwd=directory,
                stdout=output_file,
                stderr=output_file,
                start_new_session=True,
            )
        child = ChildProcess(process, output_path)
        try:
            yield child
        finally:
            await child.stop_group(signal.SIGKILL)
            # pytest shows this when the test fails.
            print(*command, child.read_output(), sep="\n")


async def run_command(command, environment):
    """Return the exit code and the output of `command`."""
    async with start_process(command, environment) as child:
        return await child.process.wait(), child.read_output()


@asynccontextmanager
async def start_api(command, environment):
    """Run the API `command` on a free port, and yield its process and an HTTP client."""
    port = find_free_port()
    async with (
        start_process([*command, "--port", port], environment) as child,
        httpx.AsyncClient(
            base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS, trust_env=False
        ) as client,
    ):

        async def is_serving():
            assert child.process.returncode is None
            with suppress(httpx.TransportError):
                return (await client.get("/health")).is_success

        await poll_until(is_serving)
        yield child, client


def build_api_environment(settings):
    return {
        "DATABASE_URL": settings.database_url,
        "SESSION_SECRET": settings.session_secret.get_secret_value(),
        "SMTP_URL": str(settings.smtp_url),
        "RESPONSE_CACHE_TTL_SECONDS": "0",
    }
