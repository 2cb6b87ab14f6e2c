"""Serves an ASGI app to the browser preview."""

from types import FrameType

import uvicorn
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

SHUTDOWN_TIMEOUT_SECONDS = 2


class DevServer(uvicorn.Server):
    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        # Ctrl-C arrives twice, from the terminal and from `npm run dev`. uvicorn's own handler
        # would abort the shutdown on the second signal, with a traceback.
        self.should_exit = True


def serve_with_cors(app: ASGIApp, port: int, host: str = "127.0.0.1") -> None:
    # The middleware wraps the app from outside, so responses to unhandled errors get its headers.
    cors_app = CORSMiddleware(
        app,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    config = uvicorn.Config(
        cors_app,
        host=host,
        port=port,
        log_config=None,
        log_level="warning",
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
    DevServer(config).run()
