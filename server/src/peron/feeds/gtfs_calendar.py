"""Service dates from calendar.txt and calendar_dates.txt."""

from collections.abc import Iterable, Iterator
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import date

from peron.feeds.errors import FeedError
from peron.feeds.gtfs_archive import GtfsArchive

WEEKDAY_COLUMNS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
SERVICE_ADDED = "1"
SERVICE_REMOVED = "2"


@dataclass(slots=True)
class Service:
    start_date: date
    end_date: date
    weekday_flags: str = "0000000"
    """One character a weekday from Monday; "1" where the service runs."""
    exceptions: dict[date, bool] = field(default_factory=dict)

    def is_running(self, day: date) -> bool:
        is_regular = self.start_date <= day <= self.end_date
        return self.exceptions.get(day, is_regular and self.weekday_flags[day.weekday()] == "1")

    def iterate_dates(
        self, first_date: date = date.min, last_date: date = date.max, *, reverse: bool = False
    ) -> Iterator[date]:
        """Yield the dates in `first_date..last_date` on which the service runs."""
        bounds = [*self.exceptions]
        if "1" in self.weekday_flags:
            bounds += [self.start_date, self.end_date]
        ordinals = range(
            max(first_date, min(bounds, default=date.max)).toordinal(),
            min(last_date, max(bounds, default=date.min)).toordinal() + 1,
        )
        return filter(self.is_running, map(date.fromordinal, ordinals[:: -1 if reverse else 1]))


def read_services(archive: GtfsArchive) -> dict[str, Service]:
    """Return the services by id. One with an invalid row is left out, which breaks its trips."""
    if not archive.has_table("calendar.txt") and not archive.has_table("calendar_dates.txt"):
        raise FeedError("the feed has no calendar.txt and no calendar_dates.txt")
    services = read_weekly_services(archive) if archive.has_table("calendar.txt") else {}
    if archive.has_table("calendar_dates.txt"):
        apply_exceptions(archive, services)
    return services


def read_weekly_services(archive: GtfsArchive) -> dict[str, Service]:
    services = {}
    columns = ("service_id", "start_date", "end_date", *WEEKDAY_COLUMNS)
    for row in archive.read_table("calendar.txt", columns):
        service_id, start_date, end_date, *flags = map(str.strip, row)
        if {"0", "1"}.issuperset(flags):
            with suppress(ValueError):
                services[service_id] = Service(
                    date.fromisoformat(start_date), date.fromisoformat(end_date), "".join(flags)
                )
    return services


def apply_exceptions(archive: GtfsArchive, services: dict[str, Service]) -> None:
    invalid_service_ids = set()
    for row in archive.read_table("calendar_dates.txt", ("service_id", "date", "exception_type")):
        service_id, date_text, exception_type = map(str.strip, row)
        try:
            day = date.fromisoformat(date_text)
            is_added = {SERVICE_ADDED: True, SERVICE_REMOVED: False}[exception_type]
        except (ValueError, KeyError):
            invalid_service_ids.add(service_id)
        else:
            services.setdefault(service_id, Service(day, day)).exceptions[day] = is_added
    for service_id in invalid_service_ids:
        services.pop(service_id, None)


def get_service_period(services: Iterable[Service]) -> tuple[date, date]:
    """Return the first and the last date on which any of `services` runs."""
    first_date, last_date = date.max, date.min
    for service in services:
        if service.exceptions or service.start_date < first_date or service.end_date > last_date:
            first_date = next(service.iterate_dates(last_date=first_date), first_date)
            last_date = next(service.iterate_dates(last_date, reverse=True), last_date)
    if first_date > last_date:
        raise FeedError("the calendar has no valid service date (expected dates as YYYYMMDD)")
    return first_date, last_date
