"""The protocol of one /ws socket."""

import asyncio
from dataclasses import dataclass, field

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy import exc as database_errors
from starlette.websockets import WebSocketDisconnected

from peron.auth.sessions import decode_session_id, get_session_user
from peron.clock import Clock
from peron.database import SessionFactory
from peron.errors import ApiError, ErrorCode, InvalidRequestError, describe_issues
from peron.events import get_session_topic, get_train_topic, get_user_topic
from peron.realtime import schemas
from peron.realtime.hub import EVENTS_INTERRUPTED, CloseFrame, EventHub, Subscriber
from peron.schemas import Schema
from peron.settings import ApiSettings

MAX_MESSAGE_BYTES = 4 * 1024
MAX_SUBSCRIPTIONS = 20
CLOSE_TIMEOUT_SECONDS = 2

MESSAGE_TOO_LARGE = CloseFrame(
    status.WS_1009_MESSAGE_TOO_BIG, f"the message exceeds {MAX_MESSAGE_BYTES} bytes"
)


class SubscriptionLimitError(ApiError):
    status_code = 409
    code = ErrorCode.SUBSCRIPTION_LIMIT_REACHED


def parse_client_message(data: bytes) -> schemas.ClientMessage:
    try:
        return schemas.ClientMessage.model_validate_json(data)
    except ValidationError as error:
        raise InvalidRequestError(describe_issues(error.errors())) from None


@dataclass
class Connection:
    websocket: WebSocket
    hub: EventHub
    subscriber: Subscriber
    session_factory: SessionFactory
    settings: ApiSettings
    clock: Clock
    trip_ids: set[str] = field(default_factory=set)
    account_topics: set[str] = field(default_factory=set)

    async def serve_socket(self) -> None:
        """Run until the client disconnects or a close is requested on `subscriber`."""
        try:
            await self.websocket.accept()
            async with asyncio.TaskGroup() as group:
                tasks = [
                    group.create_task(self.receive_messages()),
                    group.create_task(self.send_events()),
                ]
                close_frame = await self.subscriber.close_frame
                for task in tasks:
                    task.cancel()
            # A stalled client does not accept the close frame either.
            await asyncio.wait_for(self.websocket.close(*close_frame), CLOSE_TIMEOUT_SECONDS)
        except* (WebSocketDisconnect, WebSocketDisconnected, TimeoutError):
            pass

    async def send_events(self) -> None:
        while True:
            await self.websocket.send_text(await self.subscriber.queue.get())

    async def send_reply(self, message: Schema) -> None:
        await self.websocket.send_text(message.model_dump_json())

    async def receive_frame(self) -> bytes:
        frame = await self.websocket.receive()
        if frame["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(frame["code"])
        return frame.get("bytes") or (frame.get("text") or "").encode()

    async def receive_messages(self) -> None:
        while len(data := await self.receive_frame()) <= MAX_MESSAGE_BYTES:
            try:
                await self.handle_message(parse_client_message(data))
            except ApiError as error:
                await self.send_reply(schemas.ErrorMessage(code=error.code, detail=error.detail))
            except (database_errors.OperationalError, database_errors.TimeoutError):
                self.subscriber.request_close(EVENTS_INTERRUPTED)
        await self.send_reply(
            schemas.ErrorMessage(code=ErrorCode.MESSAGE_TOO_LARGE, detail=MESSAGE_TOO_LARGE.reason)
        )
        self.subscriber.request_close(MESSAGE_TOO_LARGE)

    async def handle_message(self, message: schemas.ClientMessage) -> None:
        match message.root:
            case schemas.SubscribeMessage(trip_id=trip_id):
                self.subscribe_train(trip_id)
                await self.send_reply(schemas.SubscribedMessage(trip_id=trip_id))
            case schemas.UnsubscribeMessage(trip_id=trip_id):
                self.trip_ids.discard(trip_id)
                self.hub.unsubscribe_topic(self.subscriber, get_train_topic(trip_id))
            case schemas.AuthenticateMessage(token=token):
                await self.authenticate_user(token)
                await self.send_reply(schemas.AuthenticatedMessage())
            case schemas.PingMessage():
                await self.send_reply(schemas.PongMessage())

    def subscribe_train(self, trip_id: str) -> None:
        if len(self.trip_ids | {trip_id}) > MAX_SUBSCRIPTIONS:
            raise SubscriptionLimitError(f"the limit is {MAX_SUBSCRIPTIONS} subscriptions a socket")
        self.trip_ids.add(trip_id)
        self.hub.subscribe_topic(self.subscriber, get_train_topic(trip_id))

    async def authenticate_user(self, token: str) -> None:
        """Replace the socket's user. After a refusal the socket is a guest's."""
        while self.account_topics:
            self.hub.unsubscribe_topic(self.subscriber, self.account_topics.pop())
        session_id = decode_session_id(self.settings, token)
        # Before the check, so that a revocation right after it is not missed.
        self.subscribe_account_topic(get_session_topic(session_id))
        async with self.session_factory() as session:
            user = await get_session_user(session, session_id, self.clock.now())
        self.subscribe_account_topic(get_user_topic(user.id))

    def subscribe_account_topic(self, topic: str) -> None:
        self.account_topics.add(topic)
        self.hub.subscribe_topic(self.subscriber, topic)
