"""Fixtures on a real PostgreSQL server, in a database that each run creates and drops."""

import os
import uuid
from pathlib import Path

import httpx
import psycopg
import pytest
from fastapi import FastAPI
from sqlalchemy import make_url

from dev.accounts.mail_sink import MailSink
from dev.accounts.oauth_credentials import create_oidc_providers
from peron.auth.sessions import start_session
from peron.database import Base, create_engine, create_session_factory
from peron.main import create_app
from peron.migrations import migrate_database
from peron.scheduling import JobContext
from peron.settings import ApiSettings, WorkerSettings
from peron.trains.jobs import poll_live_feed
from peron.users.models import AuthProvider, User
from tests.accounts import Account
from tests.builders import create_train, parse_time
from tests.fakes import FakeClock, FakeFeedServer
from tests.feed_builders import build_live_feed
from tests.passengers import advance_trains, confirm_ride, post_report
from tests.providers import configure_providers
from tests.servers import bind_free_port, serve_app

POSTGRES_URL = os.environ.get("POSTGRES_URL", "postgresql://postgres@localhost:5432")


@pytest.fixture(scope="session")
def database_url():
    try:
        connection = psycopg.connect(POSTGRES_URL, autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        pytest.exit(
            f"Cannot connect to PostgreSQL: {error}\n"
            "Start it, or set POSTGRES_URL=postgresql://user:password@host:port "
            "to a role that can create databases.",
            returncode=1,
        )
    name = f"peron_test_{uuid.uuid4().hex[:12]}"
    url = make_url(POSTGRES_URL).set(database=name).render_as_string(hide_password=False)
    with connection:
        connection.execute(f"CREATE DATABASE {name}")
        try:
            connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
            migrate_database(url)
            yield url
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


@pytest.fixture
async def session_factory(database_url):
    """A session factory on an empty database."""
    engine = create_engine(database_url)
    async with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(table.delete())
    yield create_session_factory(engine)
    await engine.dispose()


@pytest.fixture
async def session(session_factory):
    async with session_factory() as session:
        yield session


@pytest.fixture
def clock():
    """07:00 in Zagreb on `builders.TODAY`, a Tuesday."""
    return FakeClock(parse_time("07:00"))


@pytest.fixture
async def mail_sink():
    async with MailSink().serve(port=0) as mail_sink:
        yield mail_sink


@pytest.fixture
def api_settings(database_url, mail_sink):
    return ApiSettings(
        database_url=database_url,
        response_cache_ttl_seconds=0,
        session_secret="a test secret of at least 32 characters",
        smtp_url=f"smtp://127.0.0.1:{mail_sink.port}",
    )


@pytest.fixture
async def app(api_settings, clock, session_factory):
    app = create_app(api_settings, clock)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def client(app):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://api.test") as client:
        yield client


@pytest.fixture
async def second_client(api_settings, clock, session_factory):
    """A client of a second application, which shares only the database with `app`."""
    app = create_app(api_settings, clock)
    transport = httpx.ASGITransport(app)
    async with (
        app.router.lifespan_context(app),
        httpx.AsyncClient(transport=transport, base_url="http://api.test") as client,
    ):
        yield client


@pytest.fixture
async def providers(app):
    """Local Google and Apple stand-ins, which `app` is configured to use."""
    listener, port = bind_free_port()
    providers = create_oidc_providers(f"http://127.0.0.1:{port}")
    configure_providers(app, f"http://127.0.0.1:{port}")
    provider_app = FastAPI()
    for name, provider in providers.items():
        provider_app.include_router(provider.create_router(), prefix=f"/oidc/{name}")
    async with serve_app(provider_app, listener):
        yield providers


@pytest.fixture
def create_account(session_factory, api_settings, clock):
    """Commit a user with a session. Keyword arguments set `User` columns."""

    async def create(**user_columns):
        default_columns = {
            "auth_provider": AuthProvider.EMAIL,
            "email": f"{uuid.uuid4().hex}@example.com",
            "display_name": "Ana",
            "created_at": clock.now(),
        }
        user = User(**default_columns | user_columns)
        async with session_factory.begin() as session:
            session.add(user)
            await session.flush()
            token = start_session(session, api_settings, user, clock.now()).token
        return Account(user, token)

    return create


@pytest.fixture
async def account(create_account):
    return await create_account()


@pytest.fixture
async def running_train(session, job_context):
    """The default train at 08:10, between Zagreb and Jastrebarsko, without live data."""
    train = await create_train(session)
    await advance_trains(job_context, "08:10")
    return train


@pytest.fixture
async def passenger(client, account, running_train):
    """`account`, with an active ride on `running_train`."""
    (await confirm_ride(client, account)).raise_for_status()
    return account


@pytest.fixture
async def report(client, passenger):
    """The response body of a report by `passenger`."""
    return (await post_report(client, passenger)).raise_for_status().json()


@pytest.fixture
def feed_server():
    return FakeFeedServer()


@pytest.fixture
async def job_context(database_url, clock, session_factory, feed_server):
    """A job context whose HTTP client reaches only `feed_server`."""
    settings = WorkerSettings(
        database_url=database_url,
        gtfs_url="http://feeds.test/gtfs.zip",
        gtfs_realtime_url="http://feeds.test/trip_updates.pb",
        notices_url="http://feeds.test/notices",
    )
    transport = httpx.MockTransport(feed_server.handle_request)
    async with httpx.AsyncClient(transport=transport) as http_client:
        yield JobContext(settings, clock, session_factory, http_client)


@pytest.fixture(scope="session")
def real_feed_directory():
    directory = os.environ.get("REAL_FEED_DIRECTORY")
    if not directory:
        pytest.skip("REAL_FEED_DIRECTORY is unset")
    return Path(directory)


@pytest.fixture
def poll(job_context, feed_server, clock):
    """Serve the trip updates with the current timestamp and run the live poll."""

    async def run_poll(*trip_updates):
        feed_server.set_response("/trip_updates.pb", build_live_feed(clock.now(), *trip_updates))
        return await poll_live_feed(job_context)

    return run_poll
