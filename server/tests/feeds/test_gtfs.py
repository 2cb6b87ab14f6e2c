from datetime import date

import pytest

from peron.feeds import gtfs_archive
from peron.feeds.errors import FeedError
from peron.feeds.gtfs import parse_gtfs_feed
from peron.feeds.station_ids import build_station_id
from tests.feed_builders import DEFAULT_STOPS, build_gtfs_tables, build_zip

MONDAY, SUNDAY = date(2026, 5, 11), date(2026, 5, 17)


@pytest.fixture
def tables():
    return build_gtfs_tables({"4050": DEFAULT_STOPS, "4052": DEFAULT_STOPS})


def parse_tables(tables, **zip_options):
    return parse_gtfs_feed(build_zip(tables, **zip_options), MONDAY, SUNDAY)


def map_cells(transform):
    return lambda rows: [",".join(transform(row.split(","))) for row in rows]


ROW_VARIANTS = {
    "reversed columns": map_cells(reversed),
    "quoted fields": map_cells(lambda cells: [f'"{cell}"' for cell in cells]),
    "padded fields": map_cells(lambda cells: [f" {cell} " for cell in cells]),
    "extra column": map_cells(lambda cells: [*cells, "extra"]),
    "blank lines": lambda rows: [line for row in rows for line in ("", row, ",,,")],
    "omitted empty fields": lambda rows: [row.rstrip(",") for row in rows],
    "repeated rows": lambda rows: rows + rows[1:],
}


@pytest.mark.parametrize("variant", ROW_VARIANTS)
def test_row_variant_equals_the_clean_feed(tables, variant):
    changed_tables = {name: ROW_VARIANTS[variant](rows) for name, rows in tables.items()}

    assert parse_tables(changed_tables) == parse_tables(tables)


@pytest.mark.parametrize("zip_options", [{"encoding": "utf-8-sig"}, {"newline": "\r\n"}])
def test_bom_and_crlf_equal_the_clean_feed(tables, zip_options):
    assert parse_tables(tables, **zip_options) == parse_tables(tables)


def test_stop_times_are_ordered_by_stop_sequence(tables):
    header, *rows = tables["stop_times.txt"]

    assert parse_tables(tables | {"stop_times.txt": [header, *rows[::-1]]}) == parse_tables(tables)


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        (build_zip(build_gtfs_tables())[:-100], "truncated"),
        (b"<!DOCTYPE html><html>", "not a zip archive: it starts with b'<!DOCTYPE"),
        (b"", "not a zip archive"),
        (build_zip(build_gtfs_tables(), encoding="utf-16"), "stops.txt is not UTF-8"),
    ],
    ids=["truncated", "html", "empty", "utf-16"],
)
def test_unreadable_content_is_rejected_with_its_cause(content, cause):
    with pytest.raises(FeedError, match=cause):
        parse_gtfs_feed(content, MONDAY, SUNDAY)


def test_corrupt_member_is_rejected(tables):
    content = bytearray(build_zip(tables))
    content[60:70] = bytes(10)

    with pytest.raises(FeedError, match=r"stops\.txt"):
        parse_gtfs_feed(bytes(content), MONDAY, SUNDAY)


@pytest.mark.parametrize("file_name", build_gtfs_tables())
def test_missing_file_is_rejected_by_name(tables, file_name):
    del tables[file_name]

    with pytest.raises(FeedError, match=f"no {file_name}"):
        parse_tables(tables)


def test_missing_column_is_rejected_by_name(tables):
    tables["stops.txt"][0] = "stop_id,stop_name,latitude,stop_lon"

    with pytest.raises(FeedError, match=r"stops\.txt has no column stop_lat"):
        parse_tables(tables)


def test_feed_over_the_unpacked_limit_is_rejected(tables, monkeypatch):
    monkeypatch.setattr(gtfs_archive, "MAX_UNPACKED_BYTES", 100)

    with pytest.raises(FeedError, match="the limit is 100"):
        parse_tables(tables)


@pytest.mark.parametrize(
    ("row", "cause"),
    [
        ("trip-4052,9:30:00,9:30:00,stop-unknown,4", "stop_id='stop-unknown'"),
        ("trip-4052,9h30,9h30,stop-ogulin,4", "time '9h30'"),
        ("trip-4052,7:30:00,7:30:00,stop-ogulin,4", "times decrease"),
        ("trip-4052,9:30:00,9:30:00,stop-ogulin,3", "repeated"),
        ("trip-4052,9:30:00,9:30:00,stop-ogulin,99999999999", "stop_sequence="),
    ],
)
def test_broken_trip_is_skipped_with_its_cause(tables, row, cause):
    tables["stop_times.txt"].append(row)

    feed = parse_tables(tables)

    assert [trip.number for trip in feed.trips] == ["4050"]
    assert cause in feed.skipped_trips["trip-4052"]


def test_stop_time_of_an_unlisted_trip_is_counted(tables):
    tables["stop_times.txt"].append("trip-typo,9:30:00,9:30:00,stop-ogulin,4")

    assert list(parse_tables(tables).skipped_trips) == ["trip-typo"]


def test_feed_of_mostly_broken_trips_is_rejected(tables):
    tables["stop_times.txt"] = tables["stop_times.txt"][:2]

    with pytest.raises(FeedError, match=r"2 trips are broken.*fewer than 2 stop times"):
        parse_tables(tables)


def test_calendar_dates_add_and_remove_service_dates(tables):
    tables["calendar.txt"][1] = "daily,20260101,20261212,1,1,0,0,0,0,0"
    tables["calendar_dates.txt"] = [
        "service_id,date,exception_type",
        "daily,20260511,2",
        "daily,20260517,1",
    ]

    assert parse_tables(tables).trips[0].service_dates == [date(2026, 5, 12), SUNDAY]


def test_calendar_dates_alone_define_a_service(tables):
    del tables["calendar.txt"]
    tables["calendar_dates.txt"] = ["service_id,date,exception_type", "daily,20260517,1"]

    assert parse_tables(tables).trips[0].service_dates == [SUNDAY]


def test_last_service_date_is_the_last_date_with_a_run(tables):
    tables["calendar.txt"][1] = "daily,20260101,20261212,1,0,0,0,0,0,0"

    assert parse_tables(tables).last_service_date == date(2026, 12, 7)


@pytest.mark.parametrize(
    ("name", "expected_id"),
    [("Đakovo", "dakovo"), ("Čakovec", "cakovec"), ("Nova Kapela-Batrina", "nova-kapela-batrina")],
)
def test_station_id_is_the_ascii_slug(name, expected_id):
    assert build_station_id(name) == expected_id
