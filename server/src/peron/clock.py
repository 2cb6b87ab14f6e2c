"""The injectable clock and the railway's time zone.

Every datetime inside the server is in UTC, because Python subtracts and compares two datetimes of
the same zone by wall clock, which is wrong on DST nights.
"""

from datetime import UTC, date, datetime, time, timedelta
from typing import Protocol
from zoneinfo import ZoneInfo

RAILWAY_TIME_ZONE = ZoneInfo("Europe/Zagreb")


class Clock(Protocol):
    def now(self) -> datetime:
        """Return the current instant in UTC."""


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)


def get_local_date(instant: datetime) -> date:
    """Return the calendar date of `instant` in the railway's time zone."""
    return instant.astimezone(RAILWAY_TIME_ZONE).date()


def get_instant(local_date: date, local_time: time = time.min) -> datetime:
    """Return the UTC instant of a wall-clock time in the railway's time zone.

    A time in the skipped DST hour moves one hour later; a repeated time is its first occurrence.
    """
    return datetime.combine(local_date, local_time, RAILWAY_TIME_ZONE).astimezone(UTC)


def get_day_bounds(local_date: date) -> tuple[datetime, datetime]:
    """Return the UTC instants at which `local_date` and the following date start."""
    return get_instant(local_date), get_instant(local_date + timedelta(days=1))
