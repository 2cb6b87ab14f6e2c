from fastapi import APIRouter, WebSocket

from peron.dependencies import AppSessionFactory, AppSettings
from peron.realtime.connection import Connection
from peron.realtime.hub import EVENTS_INTERRUPTED, EventHub

router = APIRouter()


@router.websocket("/ws")
async def serve_socket(
    websocket: WebSocket, session_factory: AppSessionFactory, settings: AppSettings
) -> None:
    hub: EventHub = websocket.app.state.event_hub
    if not await hub.wait_until_listening():
        # Refusing the handshake keeps the app polling and backing off.
        await websocket.close(*EVENTS_INTERRUPTED)
        return
    with hub.register_subscriber() as subscriber:
        clock = websocket.app.state.clock
        await Connection(
            websocket, hub, subscriber, session_factory, settings, clock
        ).serve_socket()
