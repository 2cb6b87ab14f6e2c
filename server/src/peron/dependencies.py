"""Typed FastAPI dependencies for what `create_app` stores in `app.state`."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from peron.clock import Clock
from peron.database import SessionFactory
from peron.settings import ApiSettings


async def get_settings(connection: HTTPConnection) -> ApiSettings:
    settings: ApiSettings = connection.app.state.settings
    return settings


async def get_current_time(connection: HTTPConnection) -> datetime:
    clock: Clock = connection.app.state.clock
    return clock.now()


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


async def open_transaction(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    session_factory = await get_session_factory(connection)
    async with session_factory.begin() as session:
        yield session


async def open_read_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with connection.app.state.read_session_factory() as session:
        yield session


AppSettings = Annotated[ApiSettings, Depends(get_settings)]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]

DatabaseSession = Annotated[AsyncSession, Depends(open_transaction, scope="function")]
"""The request's transaction: committed before the response is sent, rolled back on any error."""

ReadSession = Annotated[AsyncSession, Depends(open_read_session, scope="function")]
"""An autocommit session for public feed reads, which saves the BEGIN and COMMIT round trips."""
