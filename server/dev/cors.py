from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp


def allow_browser_preview(app: ASGIApp) -> ASGIApp:
    """Wrap `app` from outside, so that responses to unhandled errors get CORS headers too."""
    return CORSMiddleware(
        app,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
