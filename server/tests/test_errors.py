import httpx
import pytest
from sqlalchemy.exc import OperationalError

from peron.body_limit import MAX_BODY_BYTES
from peron.dependencies import DatabaseSession
from peron.errors import NotFoundError
from peron.stations.models import Station


async def test_health_returns_200(client):
    assert (await client.get("/health")).status_code == 200


@pytest.mark.parametrize(
    ("method", "path", "status_code", "code"),
    [("GET", "/unknown", 404, "not_found"), ("PUT", "/health", 405, "method_not_allowed")],
)
async def test_routing_error_has_a_code(client, method, path, status_code, code):
    response = await client.request(method, path)

    assert (response.status_code, response.json()["code"]) == (status_code, code)


async def test_chunked_body_over_the_limit_returns_413(client):
    async def generate_chunks():
        yield b"x" * MAX_BODY_BYTES
        yield b"x"

    response = await client.post("/health", content=generate_chunks())

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_database_outage_returns_503(app, client):
    @app.get("/failing")
    async def raise_error():
        raise OperationalError(None, None, ConnectionError())

    response = await client.get("/failing")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


async def test_failed_commit_returns_500_instead_of_success(app):
    @app.post("/failing")
    async def add_invalid_station(session: DatabaseSession):
        session.add(Station(id="without-name"))

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport) as client:
        response = await client.post("http://api.test/failing")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")


async def test_named_error_rolls_the_transaction_back(app, client, session):
    @app.post("/failing")
    async def add_station(request_session: DatabaseSession):
        request_session.add(Station(id="pula", name="Pula", lat=44.9, lon=13.8))
        await request_session.flush()
        raise NotFoundError("refused")

    await client.post("/failing")

    assert await session.get(Station, "pula") is None
