"""Parses a GTFS zip into the stops and the trips of a date window."""

from contextlib import suppress
from dataclasses import dataclass, field
from datetime import date, timedelta
from itertools import pairwise
from typing import NamedTuple

from peron.feeds.errors import FeedError
from peron.feeds.gtfs_archive import GtfsArchive
from peron.feeds.gtfs_calendar import Service, get_service_period, read_services
from peron.feeds.gtfs_times import parse_time_offset
from peron.feeds.station_ids import build_station_id

NOT_SERVED = "1"
"""The `pickup_type` or `drop_off_type` of a stop where passengers cannot board or alight."""
MAX_STOP_SEQUENCE = 2**31 - 1


class GtfsStop(NamedTuple):
    station_id: str
    name: str
    lat: float
    lon: float


class GtfsStopTime(NamedTuple):
    stop_sequence: int
    stop_id: str
    arrival: timedelta
    """Offset from the service date; see `resolve_time_offsets`."""
    departure: timedelta
    can_board: bool
    can_alight: bool


@dataclass(slots=True)
class GtfsTrip:
    trip_id: str
    number: str
    route_type: str
    service_dates: list[date]
    stop_times: list[GtfsStopTime] = field(default_factory=list)

    def list_time_offsets(self) -> list[timedelta]:
        """Return each stop's arrival and departure, in order."""
        return [offset for stop in self.stop_times for offset in (stop.arrival, stop.departure)]


@dataclass(frozen=True)
class GtfsFeed:
    stops: dict[str, GtfsStop]
    trips: list[GtfsTrip]
    first_service_date: date
    last_service_date: date
    skipped_trips: dict[str, str]
    """The cause for each broken trip, by `trip_id`."""


def read_stops(archive: GtfsArchive) -> dict[str, GtfsStop]:
    """Return the stops by id. An invalid one is left out, which breaks its trips."""
    stops = {}
    columns = ("stop_id", "stop_name", "stop_lat", "stop_lon")
    for row in archive.read_table("stops.txt", columns, ["location_type"]):
        stop_id, name, lat, lon, location_type = map(str.strip, row)
        name = " ".join(name.split())
        if location_type in ("", "0") and (stop_id + name).isprintable():
            with suppress(ValueError):
                stop = GtfsStop(build_station_id(name), name, float(lat), float(lon))
                if stop.station_id and abs(stop.lat) <= 90 and abs(stop.lon) <= 180:
                    stops[stop_id] = stop
    return stops


class TripReader:
    """Collects the valid trips of a date window, and the cause for each broken one."""

    def __init__(self, archive: GtfsArchive) -> None:
        self.archive = archive
        self.trips: dict[str, GtfsTrip] = {}
        self.skipped_trips: dict[str, str] = {}
        self.listed_trip_ids: set[str] = set()

    def skip_trip(self, trip_id: str, cause: str) -> None:
        self.trips.pop(trip_id, None)
        self.skipped_trips[trip_id] = cause

    def read_trips(self, services: dict[str, Service], first_date: date, last_date: date) -> None:
        route_rows = self.archive.read_table("routes.txt", ("route_id", "route_type"))
        route_types = {route_id.strip(): route_type.strip() for route_id, route_type in route_rows}
        columns = ("trip_id", "route_id", "service_id", "trip_short_name")
        for row in self.archive.read_table("trips.txt", columns):
            trip_id, route_id, service_id, number = map(str.strip, row)
            self.listed_trip_ids.add(trip_id)
            if service_id not in services:
                self.skip_trip(trip_id, f"service_id={service_id!r} is unknown or invalid")
                continue
            service_dates = list(services[service_id].iterate_dates(first_date, last_date))
            if not service_dates:
                continue
            if route_id not in route_types:
                self.skip_trip(trip_id, f"route_id={route_id!r} is unknown")
            elif not number or not (trip_id + number).isprintable():
                self.skip_trip(trip_id, f"trip_short_name={number!r} or trip_id is invalid")
            else:
                self.trips[trip_id] = GtfsTrip(
                    trip_id, number, route_types[route_id], service_dates
                )

    def read_stop_times(self, stops: dict[str, GtfsStop]) -> None:
        columns = ("trip_id", "stop_sequence", "stop_id", "arrival_time", "departure_time")
        optional_columns = ("pickup_type", "drop_off_type")
        for row in self.archive.read_table("stop_times.txt", columns, optional_columns):
            trip_id = row[0].strip()
            if trip := self.trips.get(trip_id):
                try:
                    trip.stop_times.append(parse_stop_time(row, stops))
                except ValueError as error:
                    self.skip_trip(trip_id, str(error))
            elif trip_id not in self.listed_trip_ids:
                self.skip_trip(trip_id, "the trip_id is in stop_times.txt but not in trips.txt")

    def validate_trips(self) -> None:
        for trip in list(self.trips.values()):
            # stop_times.txt is unsorted, so order each trip by stop_sequence. The set drops
            # repeated rows.
            trip.stop_times = sorted(set(trip.stop_times))
            if len(trip.stop_times) < 2:
                self.skip_trip(trip.trip_id, "the trip has fewer than 2 stop times")
            elif len({stop.stop_sequence for stop in trip.stop_times}) < len(trip.stop_times):
                self.skip_trip(trip.trip_id, "a stop_sequence is repeated")
            elif any(later < earlier for earlier, later in pairwise(trip.list_time_offsets())):
                self.skip_trip(trip.trip_id, "the times decrease along the trip")


def parse_stop_time(row: tuple[str, ...], stops: dict[str, GtfsStop]) -> GtfsStopTime:
    _, sequence, stop_id, arrival, departure, pickup_type, drop_off_type = map(str.strip, row)
    if stop_id not in stops:
        raise ValueError(f"stop_id={stop_id!r} is unknown or has an invalid name or coordinates")
    if not sequence.isdecimal() or int(sequence) > MAX_STOP_SEQUENCE:
        raise ValueError(f"stop_sequence={sequence!r} is not an integer in 0..{MAX_STOP_SEQUENCE}")
    return GtfsStopTime(
        stop_sequence=int(sequence),
        stop_id=stop_id,
        arrival=parse_time_offset(arrival or departure),
        departure=parse_time_offset(departure or arrival),
        can_board=pickup_type != NOT_SERVED,
        can_alight=drop_off_type != NOT_SERVED,
    )


def parse_gtfs_feed(content: bytes, first_date: date, last_date: date) -> GtfsFeed:
    """Parse the trips that run in `first_date..last_date`, or raise `FeedError`."""
    archive = GtfsArchive(content)
    stops = read_stops(archive)
    services = read_services(archive)
    first_service_date, last_service_date = get_service_period(services.values())

    reader = TripReader(archive)
    reader.read_trips(services, first_date, last_date)
    reader.read_stop_times(stops)
    reader.validate_trips()
    if len(reader.skipped_trips) > len(reader.trips):
        trip_id, cause = next(iter(reader.skipped_trips.items()))
        raise FeedError(
            f"{len(reader.skipped_trips)} trips are broken and only {len(reader.trips)} are valid; "
            f"for trip_id={trip_id!r}, {cause}"
        )
    return GtfsFeed(
        stops=stops,
        trips=list(reader.trips.values()),
        first_service_date=first_service_date,
        last_service_date=last_service_date,
        skipped_trips=reader.skipped_trips,
    )
