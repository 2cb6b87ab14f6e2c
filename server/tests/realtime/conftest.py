import asyncio
import json
from contextlib import AsyncExitStack

import pytest
from websockets.asyncio.client import ClientConnection, connect

from peron.main import create_app
from tests.servers import WAIT_TIMEOUT_SECONDS, bind_free_port, serve_app


class JsonConnection(ClientConnection):
    async def receive_message(self):
        return json.loads(await asyncio.wait_for(self.recv(), WAIT_TIMEOUT_SECONDS))

    async def send_message(self, message_type, **fields):
        await self.send(json.dumps({"type": message_type, **fields}))

    async def send_request(self, message_type, **fields):
        await self.send_message(message_type, **fields)
        return await self.receive_message()

    async def get_close_code(self):
        await asyncio.wait_for(self.wait_closed(), WAIT_TIMEOUT_SECONDS)
        return self.close_code


@pytest.fixture
async def socket_app(api_settings, clock, session_factory):
    """The application that serves the sockets. It shares only the database with `client`."""
    app = create_app(api_settings, clock)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def open_socket(socket_app):
    listener, port = bind_free_port()
    async with serve_app(socket_app, listener), AsyncExitStack() as stack:

        async def open_connection(*trip_ids, query="", **options):
            socket = await stack.enter_async_context(
                connect(
                    f"ws://127.0.0.1:{port}/ws?{query}",
                    create_connection=JsonConnection,
                    proxy=None,
                    **options,
                )
            )
            for trip_id in trip_ids:
                reply = await socket.send_request("subscribe", tripId=trip_id)
                assert reply == {"type": "subscribed", "tripId": trip_id}
            return socket

        yield open_connection
