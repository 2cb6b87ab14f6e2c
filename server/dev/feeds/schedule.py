"""Lists the trains of one service date in a GTFS zip.

The simulator plays the upstream publisher, so it does not use the production parser: a defect in
that parser would otherwise be on both sides and cancel out.
"""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from dev.feeds.gtfs_zip import WEEKDAY_COLUMNS, format_gtfs_date, read_table
from peron.clock import get_instant

SERVICE_ADDED = "1"


@dataclass(frozen=True, order=True)
class ScheduledStop:
    stop_sequence: int
    stop_id: str
    departure: datetime


@dataclass(frozen=True)
class ScheduledTrain:
    feed_trip_id: str
    number: str
    service_date: date
    stops: list[ScheduledStop]


def list_scheduled_trains(gtfs_zip: bytes, service_date: date) -> list[ScheduledTrain]:
    service_ids = _find_service_ids(gtfs_zip, service_date)
    numbers = {
        row["trip_id"]: row["trip_short_name"].strip()
        for row in read_table(gtfs_zip, "trips.txt")
        if row["service_id"] in service_ids
    }
    stops_by_trip_id = defaultdict(list)
    for row in read_table(gtfs_zip, "stop_times.txt"):
        if row["trip_id"] in numbers and row["departure_time"]:
            departure = _parse_time(row["departure_time"], service_date)
            stop = ScheduledStop(int(row["stop_sequence"]), row["stop_id"], departure)
            stops_by_trip_id[row["trip_id"]].append(stop)
    return [
        ScheduledTrain(trip_id, numbers[trip_id], service_date, sorted(stops))
        for trip_id, stops in stops_by_trip_id.items()
    ]


def _find_service_ids(gtfs_zip: bytes, service_date: date) -> set[str]:
    gtfs_date = format_gtfs_date(service_date)
    service_ids = {
        row["service_id"]
        for row in read_table(gtfs_zip, "calendar.txt")
        if row["start_date"] <= gtfs_date <= row["end_date"]
        and row[WEEKDAY_COLUMNS[service_date.weekday()]] == "1"
    }
    for row in read_table(gtfs_zip, "calendar_dates.txt"):
        if row["date"] == gtfs_date and row["exception_type"] == SERVICE_ADDED:
            service_ids.add(row["service_id"])
        elif row["date"] == gtfs_date:
            service_ids.discard(row["service_id"])
    return service_ids


def _parse_time(text: str, service_date: date) -> datetime:
    hours, minutes, seconds = map(int, text.split(":"))
    day_count, hour = divmod(hours, 24)
    return get_instant(service_date + timedelta(days=day_count), time(hour, minutes, seconds))
