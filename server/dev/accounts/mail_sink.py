"""An SMTP server that keeps the messages it receives, for the dev panel and the tests."""

import asyncio
import re
from collections import deque
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email import message_from_bytes, policy
from typing import Self

from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import APIRouter
from pydantic import BaseModel

MAX_MESSAGE_COUNT = 200


class ReceivedMail(BaseModel):
    to: str
    subject: str
    text: str
    code: str | None


class MailSink:
    def __init__(self) -> None:
        self.messages: deque[ReceivedMail] = deque(maxlen=MAX_MESSAGE_COUNT)

    @asynccontextmanager
    async def serve(self, port: int) -> AsyncIterator[Self]:
        """Accept mail on the loopback interface. A `port` of 0 takes any free one."""
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", port
        )
        self.port: int = server.sockets[0].getsockname()[1]
        async with server:
            yield self

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        """The hook that aiosmtpd calls with each message."""
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text = message.get_content()
        code_match = re.search(r"\b\d{6}\b", text)
        self.messages.appendleft(
            ReceivedMail(
                to=envelope.rcpt_tos[0],
                subject=message["Subject"],
                text=text,
                code=code_match[0] if code_match else None,
            )
        )
        return "250 OK"


def create_mail_router(sink: MailSink) -> APIRouter:
    router = APIRouter()

    @router.get("/control/mail")
    async def list_mail() -> list[ReceivedMail]:
        """List the received messages, newest first."""
        return list(sink.messages)

    return router
