"""Builders of GTFS zips and GTFS-Realtime messages."""

import io
import zipfile

from google.transit import gtfs_realtime_pb2

from tests.builders import STATIONS, ZAGREB

DEFAULT_STOPS = {ZAGREB: "8:00", "jastrebarsko": "8:30", "karlovac": "9:00"}


def build_gtfs_tables(trains=None, period=("20260101", "20261212"), id_prefix=""):
    """Return the rows of each file. `trains` maps a number to its stops and "H:MM" times.

    The feed ids equal those of `builders.create_train`, after `id_prefix`.
    """
    trains = trains or {"4050": DEFAULT_STOPS}
    return {
        "stops.txt": ["stop_id,stop_name,stop_lat,stop_lon"]
        + [
            f"{id_prefix}stop-{key},{name},{lat},{lon}"
            for key, (name, lat, lon) in STATIONS.items()
        ],
        "routes.txt": ["route_id,route_type", "rail,2"],
        "calendar.txt": [
            "service_id,start_date,end_date,"
            "monday,tuesday,wednesday,thursday,friday,saturday,sunday",
            f"daily,{period[0]},{period[1]},1,1,1,1,1,1,1",
        ],
        "trips.txt": ["route_id,service_id,trip_id,trip_short_name"]
        + [f"rail,daily,{id_prefix}trip-{number.replace(' ', '_')},{number}" for number in trains],
        "stop_times.txt": [
            "trip_id,arrival_time,departure_time,stop_id,stop_sequence,pickup_type,drop_off_type"
        ]
        + [
            f"{id_prefix}trip-{number.replace(' ', '_')},{time}:00,{time}:00,"
            f"{id_prefix}stop-{station_id},{sequence},,"
            for number, stops in trains.items()
            for sequence, (station_id, time) in enumerate(stops.items(), start=1)
        ],
    }


def build_zip(tables, encoding="utf-8", newline="\n"):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        for file_name, rows in tables.items():
            archive.writestr(file_name, (newline.join(rows) + newline).encode(encoding))
    return buffer.getvalue()


def build_trip_update(number="4050", *stop_updates, trip=None, **fields):
    """Return a `TripUpdate` as a dict. `trip` adds fields to its `TripDescriptor`."""
    descriptor = {"trip_id": f"trip-{number}", **(trip or {})}
    return {"trip": descriptor, "stop_time_update": stop_updates, **fields}


def build_cancellation(number="4050"):
    return build_trip_update(number, trip={"schedule_relationship": "CANCELED"})


def build_live_feed(updated_at, *trip_updates):
    return gtfs_realtime_pb2.FeedMessage(
        header={"gtfs_realtime_version": "2.0", "timestamp": int(updated_at.timestamp())},
        entity=[
            {"id": str(index), "trip_update": update} for index, update in enumerate(trip_updates)
        ],
    ).SerializeToString()
