"""The in-process cache of public feed reads, with ETag, Cache-Control and stored gzip bodies."""

import asyncio
import gzip
import hashlib
from collections import OrderedDict
from collections.abc import Callable, Coroutine
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from functools import cached_property
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from peron.clock import Clock

GZIP_LEVEL = 4

RouteHandler = Callable[[Request], Coroutine[Any, Any, Response]]
CacheKey = tuple[str, bytes]


@dataclass
class CachedBody:
    content: bytes

    @cached_property
    def etag(self) -> str:
        # Weak, because the plain and the gzip representation share it.
        return f'W/"{hashlib.sha256(self.content).hexdigest()[:24]}"'

    @cached_property
    def gzip_content(self) -> bytes:
        return gzip.compress(self.content, GZIP_LEVEL)


@dataclass
class CacheEntry:
    created_at: datetime
    body: CachedBody | None = None
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)


def get_cache_key(scope: Scope) -> CacheKey:
    return scope["path"], scope["query_string"]


class ResponseCache:
    """Keeps each URL's body for `ttl_seconds`. Concurrent misses run the handler once."""

    def __init__(self, clock: Clock, ttl_seconds: int) -> None:
        self.clock = clock
        self.ttl = timedelta(seconds=ttl_seconds)
        self.cache_control = f"public, max-age={ttl_seconds}"
        self.entries: OrderedDict[CacheKey, CacheEntry] = OrderedDict()

    def remove_expired_entries(self, now: datetime) -> None:
        # Every entry has the same TTL, so insertion order is expiry order.
        while self.entries:
            created_at = next(iter(self.entries.values())).created_at
            if created_at <= now < created_at + self.ttl:
                return
            self.entries.popitem(last=False)

    def find_body(self, scope: Scope) -> CachedBody | None:
        self.remove_expired_entries(self.clock.now())
        entry = self.entries.get(get_cache_key(scope))
        return entry.body if entry else None

    async def load_body(self, request: Request, handler: RouteHandler) -> CachedBody:
        now = self.clock.now()
        self.remove_expired_entries(now)
        entry = self.entries.setdefault(get_cache_key(request.scope), CacheEntry(now))
        async with entry.lock:
            if entry.body is None:
                entry.body = CachedBody(bytes((await handler(request)).body))
            return entry.body

    def build_response(self, body: CachedBody, request_headers: Headers) -> Response:
        headers = {
            "ETag": body.etag,
            "Cache-Control": self.cache_control,
            "Vary": "Accept-Encoding",
        }
        if body.etag.removeprefix("W/") in request_headers.get("If-None-Match", ""):
            return Response(status_code=304, headers=headers)
        if "gzip" in request_headers.get("Accept-Encoding", ""):
            headers["Content-Encoding"] = "gzip"
            return Response(body.gzip_content, headers=headers, media_type="application/json")
        return Response(body.content, headers=headers, media_type="application/json")


class CachedRoute(APIRoute):
    """Route class for a GET whose JSON body depends only on its URL. Errors are not cached."""

    def get_route_handler(self) -> RouteHandler:
        handler = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            cache: ResponseCache = request.app.state.response_cache
            return cache.build_response(await cache.load_body(request, handler), request.headers)

        return handle_request


class CacheHitMiddleware:
    """Answers a hit before routing, which costs several times as much as the hit itself."""

    def __init__(self, app: ASGIApp, cache: ResponseCache) -> None:
        self.app = app
        self.cache = cache

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("method") == "GET" and (body := self.cache.find_body(scope)):
            await self.cache.build_response(body, Headers(scope=scope))(scope, receive, send)
        else:
            await self.app(scope, receive, send)
