import asyncio
from datetime import timedelta

import pytest
from fastapi import APIRouter

from peron.response_cache import CachedRoute
from tests.builders import ZAGREB, create_stations


@pytest.fixture
def api_settings(api_settings):
    return api_settings.model_copy(update={"response_cache_ttl_seconds": 5})


@pytest.mark.parametrize(("age_seconds", "expected_count"), [(4, 0), (5, 1)])
async def test_body_is_cached_for_the_ttl(client, session, clock, age_seconds, expected_count):
    await client.get("/stations")
    await create_stations(session, ZAGREB)

    clock.advance_time(timedelta(seconds=age_seconds))

    assert len((await client.get("/stations")).json()["stations"]) == expected_count


async def test_error_is_not_cached(client, session):
    await client.get(f"/stations/{ZAGREB}/board")
    await create_stations(session, ZAGREB)

    assert (await client.get(f"/stations/{ZAGREB}/board")).status_code == 200


async def test_cached_body_does_not_answer_another_method(client):
    await client.get("/stations")

    assert (await client.post("/stations")).status_code == 405


async def test_concurrent_misses_run_the_handler_once(app, client):
    router = APIRouter(route_class=CachedRoute)
    calls = []

    @router.get("/counted")
    async def record_call():
        calls.append(None)
        await asyncio.sleep(0.01)

    app.include_router(router)
    await asyncio.gather(*(client.get("/counted") for _ in range(10)))

    assert len(calls) == 1


async def test_matching_etag_returns_304(client):
    etag = (await client.get("/stations")).headers["ETag"]

    response = await client.get("/stations", headers={"If-None-Match": etag})

    assert (response.status_code, response.headers["Cache-Control"]) == (304, "public, max-age=5")


@pytest.mark.parametrize(("accepted", "expected"), [("gzip", "gzip"), ("identity", None)])
async def test_body_is_compressed_when_accepted(client, accepted, expected):
    response = await client.get("/stations", headers={"Accept-Encoding": accepted})

    assert (response.headers.get("Content-Encoding"), response.json()) == (
        expected,
        {"stations": []},
    )
