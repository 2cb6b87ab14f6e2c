"""What a scheduled job is, and what it receives."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

import httpx

from peron.clock import Clock
from peron.database import SessionFactory
from peron.settings import WorkerSettings


@dataclass(frozen=True)
class JobContext:
    settings: WorkerSettings
    clock: Clock
    session_factory: SessionFactory
    http_client: httpx.AsyncClient


@dataclass(frozen=True)
class Job:
    """A function that the worker runs once at start and then every `interval`."""

    function: Callable[[JobContext], Awaitable[object]]
    interval: timedelta
