"""The request body limit. Starlette's own limiter answers in plain text, not `{code, detail}`."""

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from peron.errors import ApiError, ErrorCode

MAX_BODY_BYTES = 16 * 1024


class BodyTooLargeError(ApiError):
    status_code = 413
    code = ErrorCode.BODY_TOO_LARGE


class BodyLimitMiddleware:
    """Buffers the request body, and refuses the request once it exceeds `MAX_BODY_BYTES`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self.app(scope, receive, send)
            return

        messages: list[Message] = []
        byte_count = 0
        while not messages or messages[-1].get("more_body"):
            messages.append(await receive())
            byte_count += len(messages[-1].get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                error = BodyTooLargeError(f"the request body exceeds {MAX_BODY_BYTES} bytes")
                await error.build_response()(scope, receive, send)
                return

        async def receive_buffered_message() -> Message:
            return messages.pop(0) if messages else await receive()

        await self.app(scope, receive_buffered_message, send)
