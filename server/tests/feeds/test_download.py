import asyncio

import httpx
import pytest

from peron.feeds import download
from peron.feeds.download import download_feed
from peron.feeds.errors import FeedError


async def download_from(handler, **options):
    async with httpx.AsyncClient(transport=httpx.MockTransport(handler)) as http_client:
        return await download_feed(http_client, "http://feeds.test/feed", **options)


async def test_endless_body_stops_at_the_limit(monkeypatch):
    monkeypatch.setattr(download, "MAX_DOWNLOAD_BYTES", 1000)

    async def generate_chunks():
        while True:
            yield bytes(100)

    with pytest.raises(FeedError, match="limit of 1000 bytes"):
        await download_from(lambda request: httpx.Response(200, content=generate_chunks()))


async def test_hanging_server_raises_after_the_timeout():
    async def wait_forever(request):
        await asyncio.Event().wait()

    with pytest.raises(FeedError, match="timeout"):
        await download_from(wait_forever, timeout_seconds=0.01)


async def test_error_status_is_named():
    with pytest.raises(FeedError, match="HTTP status 500"):
        await download_from(lambda request: httpx.Response(500))


async def test_connection_error_becomes_a_feed_error():
    def refuse_connection(request):
        raise httpx.ConnectError("refused")

    with pytest.raises(FeedError, match="refused"):
        await download_from(refuse_connection)


async def test_redirect_is_followed():
    def redirect_once(request):
        if request.url.path == "/feed":
            return httpx.Response(302, headers={"Location": "/moved"})
        return httpx.Response(200, content=b"feed")

    assert (await download_from(redirect_once)).content == b"feed"
