"""Builders that commit stations and trains without a GTFS import."""

from datetime import date, time, timedelta

from peron.clock import get_instant
from peron.stations.models import Station
from peron.timetable.importer import add_direct_routes
from peron.trains.models import StopTime, Train, TrainCategory

TODAY = date(2026, 5, 12)

ZAGREB = "zagreb-glavni-kolodvor"
STATIONS = {
    ZAGREB: ("Zagreb Glavni kolodvor", 45.8044, 15.9786),
    "jastrebarsko": ("Jastrebarsko", 45.6560, 15.6650),
    "karlovac": ("Karlovac", 45.5055, 15.5480),
    "duga-resa": ("Duga Resa", 45.4500, 15.5030),
    "ogulin": ("Ogulin", 45.2690, 15.2310),
    "rijeka": ("Rijeka", 45.3303, 14.4303),
    "dugo-selo": ("Dugo Selo", 45.8020, 16.2370),
    "vinkovci": ("Vinkovci", 45.3005, 18.8025),
}


def parse_time(text, service_date=TODAY):
    """Return the UTC instant of a local "HH:MM" on `service_date`; hours may exceed 23."""
    hours, minutes = map(int, text.split(":"))
    return get_instant(service_date + timedelta(days=hours // 24), time(hours % 24, minutes))


async def create_stations(session, *station_ids):
    """Commit the given stations of `STATIONS`, or all of them, unless they exist."""
    for station_id in station_ids or STATIONS:
        name, lat, lon = STATIONS[station_id]
        await session.merge(Station(id=station_id, name=name, lat=lat, lon=lon))
    await session.commit()


async def create_train(session, number="4050", stops=None, run_date=TODAY, **train_columns):
    """Commit a train and its stations. `stops` maps a station id to "HH:MM" or "HH:MM-HH:MM"."""
    stops = stops or {ZAGREB: "08:00", "jastrebarsko": "08:30", "karlovac": "09:00"}
    path_station_ids = train_columns.setdefault("path_station_ids", list(stops))
    await create_stations(session, *path_station_ids)
    trip_id = train_columns.pop("trip_id", f"{run_date}_{number}")
    stop_times = [
        StopTime(
            trip_id=trip_id,
            seq=seq,
            station_id=station_id,
            path_index=path_station_ids.index(station_id),
            sched_arr=parse_time(times.split("-")[0], run_date),
            sched_dep=parse_time(times.split("-")[-1], run_date),
            feed_stop_id=f"stop-{station_id}",
            feed_stop_sequence=seq + 1,
        )
        for seq, (station_id, times) in enumerate(stops.items())
    ]
    stop_times[0].sched_arr = stop_times[-1].sched_dep = None
    default_columns = {
        "category": TrainCategory.REGIONAL,
        "origin_id": stop_times[0].station_id,
        "destination_id": stop_times[-1].station_id,
        "sched_dep": stop_times[0].sched_dep,
        "sched_arr": stop_times[-1].sched_arr,
        "feed_trip_id": f"trip-{number}",
        "schedule_hash": "",
    }
    train = Train(
        trip_id=trip_id, number=number, run_date=run_date, **default_columns | train_columns
    )
    session.add(train)
    await session.flush()
    session.add_all(stop_times)
    await add_direct_routes(session, [tuple(stops)])
    await session.commit()
    return train
