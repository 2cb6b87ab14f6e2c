"""Serves an ASGI application on a loopback port, for the tests that need real sockets."""

import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn

POLL_INTERVAL_SECONDS = 0.01
WAIT_TIMEOUT_SECONDS = 15


async def wait_until(predicate):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not predicate():  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def bind_free_port():
    listener = socket.create_server(("127.0.0.1", 0))
    return listener, listener.getsockname()[1]


@asynccontextmanager
async def serve_app(app, listener):
    """Serve `app` on the socket `listener`, without running its lifespan."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    task = asyncio.create_task(server.serve([listener]))
    await wait_until(lambda: server.started)
    try:
        yield
    finally:
        server.should_exit = True
        await task
