from peron.schemas import Schema


class Station(Schema):
    id: str
    name: str
    lat: float
    lon: float
    departure_count: int
    """Departures in the imported date window. Ranks busier stations first in a search."""


class StationsResponse(Schema):
    stations: list[Station]
