"""HTTP download of a feed, with a size limit, a deadline and conditional requests."""

import asyncio
from dataclasses import dataclass
from importlib.metadata import version

import httpx

from peron.feeds.errors import FeedError

MAX_DOWNLOAD_BYTES = 100 * 1024 * 1024
DEFAULT_TIMEOUT_SECONDS = 20.0
GTFS_TIMEOUT_SECONDS = 300.0
USER_AGENT = f"Peron/{version('peron')}"


@dataclass(frozen=True)
class Download:
    content: bytes
    etag: str | None = None
    last_modified: str | None = None
    is_modified: bool = True
    """False for a 304 response, whose `content` is empty."""


async def read_limited_body(response: httpx.Response) -> bytes:
    content = bytearray()
    declared_length = int(response.headers.get("Content-Length", 0))
    async for chunk in response.aiter_bytes():
        content += chunk
        if max(declared_length, len(content)) > MAX_DOWNLOAD_BYTES:
            raise FeedError(f"the download exceeds the limit of {MAX_DOWNLOAD_BYTES} bytes")
    return bytes(content)


async def download_feed(
    http_client: httpx.AsyncClient,
    url: str,
    *,
    etag: str | None = None,
    last_modified: str | None = None,
    timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
) -> Download:
    """Download `url`, or raise `FeedError`. `timeout_seconds` bounds the whole transfer."""
    conditions = {"If-None-Match": etag, "If-Modified-Since": last_modified}
    headers = {name: value for name, value in conditions.items() if value}
    try:
        async with (
            asyncio.timeout(timeout_seconds),
            http_client.stream(
                "GET",
                url,
                headers={"User-Agent": USER_AGENT, **headers},
                follow_redirects=True,
                timeout=None,
            ) as response,
        ):
            if response.status_code == httpx.codes.NOT_MODIFIED and headers:
                return Download(b"", etag, last_modified, is_modified=False)
            if response.status_code != httpx.codes.OK:
                raise FeedError(f"the download failed with HTTP status {response.status_code}")
            return Download(
                await read_limited_body(response),
                response.headers.get("ETag"),
                response.headers.get("Last-Modified"),
            )
    except TimeoutError as error:
        raise FeedError(f"the download exceeded the timeout of {timeout_seconds:g} s") from error
    except (httpx.HTTPError, httpx.InvalidURL) as error:
        raise FeedError(f"the download failed: {error!r}") from error
