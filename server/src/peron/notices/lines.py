"""Resolves the station names in a notice's title to lines of the network."""

from collections.abc import Iterable
from itertools import pairwise
from typing import Self

from sqlalchemy.ext.asyncio import AsyncSession

from peron.feeds.notices import parse_line_names
from peron.feeds.station_ids import build_station_id
from peron.notices.models import Line, LineStation
from peron.stations.models import Station
from peron.stations.service import list_stations
from peron.trains.paths import Coordinates, PathFinder, get_distance_meters, load_path_finder

STATION_ID_ALIASES = {"zagreb": "zagreb-glavni-kolodvor", "zagreb-gk": "zagreb-glavni-kolodvor"}

MAX_HOP_METERS = 100_000
"""Between stations farther apart, `PathFinder` can choose the wrong line, so none is inferred."""


class LineResolver:
    def __init__(self, stations: Iterable[Station], path_finder: PathFinder) -> None:
        self.stations = {station.id: station for station in stations}
        self.path_finder = path_finder

    @classmethod
    async def load(cls, session: AsyncSession) -> Self:
        return cls(await list_stations(session), await load_path_finder(session))

    def resolve_lines(self, title: str) -> list[Line]:
        """Return the lines of `title`. A name that matches no station is skipped."""
        lines = []
        for names in parse_line_names(title):
            station_ids = (
                STATION_ID_ALIASES.get(slug, slug) for slug in map(build_station_id, names)
            )
            stations = [self.stations[key] for key in station_ids if key in self.stations]
            if stations:
                lines.append(self._build_line(stations))
        return lines

    def _build_line(self, stations: list[Station]) -> Line:
        path_station_ids = [stations[0].id]
        for start, end in pairwise(stations):
            distance_meters = get_distance_meters(
                Coordinates(start.lat, start.lon), Coordinates(end.lat, end.lon)
            )
            if distance_meters <= MAX_HOP_METERS:
                path_station_ids += self.path_finder.find_stations_between(start.id, end.id)
            path_station_ids.append(end.id)
        named_stations = [LineStation(station.id, station.name) for station in stations]
        return Line(named_stations, path_station_ids)
