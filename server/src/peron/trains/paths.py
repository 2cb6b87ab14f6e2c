"""The stations between two consecutive stops, and distances along them.

The importer applies `PathFinder` once and stores the result in `Train.path_station_ids`, which
positions, ride confirmation and notices all read.
"""

import math
from collections import defaultdict
from collections.abc import Iterable, Sequence
from itertools import pairwise
from typing import NamedTuple

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from peron.trains.models import StopTime

EARTH_RADIUS_METERS = 6_371_000

StopPattern = tuple[str, ...]


class Coordinates(NamedTuple):
    lat: float
    lon: float


class TrainPath(NamedTuple):
    station_ids: list[str]
    stop_indexes: list[int]
    """Index of each stop in `station_ids`."""


def get_distance_meters(start: Coordinates, end: Coordinates) -> float:
    """Return the great-circle distance, by the haversine formula."""
    start_lat, end_lat = math.radians(start.lat), math.radians(end.lat)
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat)
        * math.cos(end_lat)
        * math.sin(math.radians(end.lon - start.lon) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_METERS * math.asin(min(1, math.sqrt(haversine)))


class PathFinder:
    """Infers the stations that a train passes from the stop patterns of all trains."""

    def __init__(self, patterns: Iterable[StopPattern]) -> None:
        self.patterns_by_station: dict[str, set[StopPattern]] = defaultdict(set)
        for pattern in set(patterns):
            for station_id in pattern:
                self.patterns_by_station[station_id].add(pattern)

    def find_stations_between(self, from_id: str, to_id: str) -> Sequence[str]:
        """Return the stops of the train that makes the most stops between the two stations.

        `from_id` and `to_id` must be consecutive stops of a train: between distant stations the
        train with the most stops can run on another line.
        """
        candidates = []
        for pattern in self.patterns_by_station[from_id] & self.patterns_by_station[to_id]:
            from_index, to_index = pattern.index(from_id), pattern.index(to_id)
            step = 1 if from_index < to_index else -1
            candidates.append(pattern[from_index:to_index:step][1:])
        return max(candidates, key=lambda station_ids: (len(station_ids), station_ids), default=())

    def build_path(self, pattern: StopPattern) -> TrainPath:
        path = TrainPath(station_ids=[pattern[0]], stop_indexes=[0])
        for from_id, to_id in pairwise(pattern):
            path.station_ids.extend([*self.find_stations_between(from_id, to_id), to_id])
            path.stop_indexes.append(len(path.station_ids) - 1)
        return path


async def load_path_finder(session: AsyncSession) -> PathFinder:
    """Return a `PathFinder` over the stop patterns of the imported trains."""
    patterns = await session.scalars(
        select(func.array_agg(aggregate_order_by(StopTime.station_id, StopTime.seq)))
        .group_by(StopTime.trip_id)
        .distinct()
    )
    return PathFinder(map(tuple, patterns))
