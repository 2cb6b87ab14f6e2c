"""The declarative base, engines and advisory locks."""

from datetime import datetime
from enum import Enum, IntEnum

import sqlalchemy
from sqlalchemy import URL, DateTime, MetaData, Text, func, make_url, select
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 5

SessionFactory = async_sessionmaker[AsyncSession]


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
        list[str]: sqlalchemy.ARRAY(Text),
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


def create_engine(database_url: str, pool_size: int = 5) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def acquire_transaction_lock(session: AsyncSession, lock: AdvisoryLock) -> None:
    """Wait for `lock`, and hold it until the transaction of `session` ends."""
    await session.execute(select(func.pg_advisory_xact_lock(lock.value)))
