"""Emits the sample network as a GTFS zip whose trains run on any date."""

import csv
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise
from pathlib import Path

from dev.feeds.gtfs_zip import WEEKDAY_COLUMNS, encode_table, write_zip
from dev.sample_network.services import JUNCTIONS, MAIN_STATIONS, SERVICES, Service
from peron.trains.paths import Coordinates, get_distance_meters

MINUTES_PER_DAY = 24 * 60
INBOUND_OFFSET_MINUTES = 17
LOCAL_SPEED_KMH = 62
FAST_SPEED_KMH = 72
BRAKING_MINUTES = 1
DWELL_MINUTES = 1
JUNCTION_DWELL_MINUTES = 3
# Track is longer than the straight line between two stations.
DETOUR_FACTOR = 1.15

AGENCY = {
    "agency_id": "sample",
    "agency_name": "Peron sample network",
    "agency_url": "https://example.com",
    "agency_timezone": "Europe/Zagreb",
}


@dataclass(frozen=True)
class SampleStation:
    stop_id: str
    coordinates: Coordinates


@dataclass(frozen=True)
class SampleTrain:
    number: int
    service: Service
    path: tuple[str, ...]
    departure_minutes: int

    @property
    def trip_id(self) -> str:
        return f"trip-{self.number}"


def build_sample_gtfs() -> bytes:
    stations = _load_stations()
    trains = [train for service in SERVICES for train in _list_trains(service)]
    return write_zip(
        {
            "agency.txt": encode_table([AGENCY]),
            "stops.txt": encode_table(_build_stop_row(*entry) for entry in stations.items()),
            "routes.txt": encode_table(map(_build_route_row, SERVICES)),
            "calendar.txt": encode_table(map(_build_calendar_row, SERVICES)),
            "trips.txt": encode_table(map(_build_trip_row, trains)),
            "stop_times.txt": encode_table(
                row for train in trains for row in _build_stop_time_rows(train, stations)
            ),
        }
    )


def _load_stations() -> dict[str, SampleStation]:
    with Path(__file__).with_name("stations.csv").open(encoding="utf-8") as file:
        return {
            row["name"]: SampleStation(
                f"stop-{index}", Coordinates(float(row["lat"]), float(row["lon"]))
            )
            for index, row in enumerate(csv.DictReader(file))
        }


def _list_trains(service: Service) -> Iterator[SampleTrain]:
    first_minutes = service.first_departure.hour * 60 + service.first_departure.minute
    departures = range(first_minutes, MINUTES_PER_DAY, round(service.interval_hours * 60))
    for index, minutes in enumerate(departures):
        number = service.first_number + 2 * index
        yield SampleTrain(number, service, service.path, minutes)
        yield SampleTrain(number + 1, service, service.path[::-1], minutes + INBOUND_OFFSET_MINUTES)


def _build_stop_row(name: str, station: SampleStation) -> dict[str, object]:
    return {
        "stop_id": station.stop_id,
        "stop_name": name,
        "stop_lat": station.coordinates.lat,
        "stop_lon": station.coordinates.lon,
    }


def _build_route_row(service: Service) -> dict[str, object]:
    return {
        "route_id": service.first_number,
        "agency_id": AGENCY["agency_id"],
        "route_long_name": f"{service.path[0]} - {service.path[-1]}",
        "route_type": service.route_type.value,
    }


def _build_calendar_row(service: Service) -> dict[str, object]:
    return {
        "service_id": service.first_number,
        **{name: int(index in service.weekdays) for index, name in enumerate(WEEKDAY_COLUMNS)},
        "start_date": "20250101",
        "end_date": "20991231",
    }


def _build_trip_row(train: SampleTrain) -> dict[str, object]:
    return {
        "route_id": train.service.first_number,
        "service_id": train.service.first_number,
        "trip_id": train.trip_id,
        "trip_short_name": train.number,
    }


def _build_stop_time_rows(
    train: SampleTrain, stations: dict[str, SampleStation]
) -> list[dict[str, object]]:
    return [
        {
            "trip_id": train.trip_id,
            "arrival_time": _format_time(arrival_minutes),
            "departure_time": _format_time(departure_minutes),
            "stop_id": stations[name].stop_id,
            "stop_sequence": sequence,
        }
        for sequence, (name, arrival_minutes, departure_minutes) in enumerate(
            _schedule_stops(train, stations), start=1
        )
    ]


def _schedule_stops(
    train: SampleTrain, stations: dict[str, SampleStation]
) -> Iterator[tuple[str, int, int]]:
    """Yield each stop's name, arrival and departure, in minutes from the service date's start."""
    speed_kmh = FAST_SPEED_KMH if train.service.is_fast else LOCAL_SPEED_KMH
    yield train.path[0], train.departure_minutes, train.departure_minutes
    minutes: float = train.departure_minutes
    for previous_name, name in pairwise(train.path):
        minutes += _get_track_length_km(stations[previous_name], stations[name]) / speed_kmh * 60
        arrival_minutes = round(minutes) + BRAKING_MINUTES
        if name == train.path[-1]:
            yield name, arrival_minutes, arrival_minutes
        elif name in MAIN_STATIONS or not train.service.is_fast:
            dwell_minutes = JUNCTION_DWELL_MINUTES if name in JUNCTIONS else DWELL_MINUTES
            minutes = arrival_minutes + dwell_minutes
            yield name, arrival_minutes, arrival_minutes + dwell_minutes


def _get_track_length_km(start: SampleStation, end: SampleStation) -> float:
    return DETOUR_FACTOR * get_distance_meters(start.coordinates, end.coordinates) / 1000


def _format_time(minutes: int) -> str:
    return f"{minutes // 60}:{minutes % 60:02}:00"
