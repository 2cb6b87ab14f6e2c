"""The declarative base, engines and advisory locks."""

from collections.abc import AsyncIterator, Collection, Mapping
from contextlib import asynccontextmanager
from datetime import datetime
from enum import Enum, IntEnum
from typing import Any

import sqlalchemy
from sqlalchemy import (
    ARRAY,
    URL,
    ColumnElement,
    DateTime,
    Executable,
    MetaData,
    SQLColumnExpression,
    Text,
    any_,
    func,
    literal,
    make_url,
    select,
)
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 5

# With keepalives, each side notices a lost host within 25 s instead of the system's 2 hours. On
# PostgreSQL's side, that releases the advisory locks of a worker whose host lost power. JIT is off
# because compiling a query with a high cost estimate takes up to 350 ms, and running it 10 ms.
CONNECTION_PARAMETERS: dict[str, Any] = {
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 25_000,
    "options": "-c timezone=UTC -c jit=off -c tcp_keepalives_idle=10 "
    "-c tcp_keepalives_interval=5 -c tcp_keepalives_count=3",
}

SessionFactory = async_sessionmaker[AsyncSession]
RowValues = dict[str, Any]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
        # An enum is stored by value in a VARCHAR(32), so a new member needs no migration.
        Enum: sqlalchemy.Enum(
            Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class AdvisoryLock(IntEnum):
    ACTIVE_WORKER = 1
    TRAIN_WRITES = 2


def build_driver_url(database_url: str) -> URL:
    """Return the SQLAlchemy URL of a plain `postgresql://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_engine(database_url: str, pool_size: int = 5, **engine_options: Any) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        connect_args=CONNECTION_PARAMETERS,
        **engine_options,
    )


def create_read_engine(database_url: str) -> AsyncEngine:
    """Return an autocommit engine with its own pool, so that reads never wait behind writes."""
    return create_engine(database_url, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True)


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


@asynccontextmanager
async def open_standalone_transaction(database_url: str) -> AsyncIterator[AsyncSession]:
    """Open one transaction on an engine of its own, for a command."""
    engine = create_engine(database_url)
    try:
        async with create_session_factory(engine).begin() as session:
            yield session
    finally:
        await engine.dispose()


async def acquire_transaction_lock(session: AsyncSession, lock: AdvisoryLock) -> None:
    """Wait for `lock`, and hold it until the transaction of `session` ends."""
    await session.execute(select(func.pg_advisory_xact_lock(lock.value)))


def build_membership_filter(
    column: SQLColumnExpression[str], values: Collection[str]
) -> ColumnElement[bool]:
    """Return `column = ANY(values)`. Unlike IN, it is one parameter for any number of values."""
    return column == any_(literal(list(values), ARRAY(Text)))


async def fetch_rows(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, Any] | None = None
) -> list[RowValues]:
    """Return the rows as plain dicts. For hot reads: it skips the ORM and its autoflush."""
    result = await (await session.connection()).execute(statement, parameters)
    keys = list(result.keys())
    return [dict(zip(keys, row, strict=True)) for row in result.all()]
