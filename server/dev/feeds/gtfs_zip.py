"""Reads and writes the tables of a GTFS zip, and moves its calendar."""

import csv
import io
import math
from collections.abc import Iterable, Iterator, Mapping
from datetime import date, timedelta
from zipfile import ZIP_DEFLATED, ZipFile

WEEKDAY_COLUMNS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
DATE_COLUMNS = {"calendar.txt": ("start_date", "end_date"), "calendar_dates.txt": ("date",)}

# The importer's window, with a few days to spare for a long-running dev server.
DAYS_BEFORE = timedelta(days=2)
DAYS_AHEAD = timedelta(days=35)
WEEK = timedelta(weeks=1)


def format_gtfs_date(day: date) -> str:
    return day.strftime("%Y%m%d")


def read_table(gtfs_zip: bytes, file_name: str) -> Iterator[dict[str, str]]:
    """Yield the rows of `file_name`, or none if the zip lacks it."""
    with ZipFile(io.BytesIO(gtfs_zip)) as archive:
        if file_name in archive.namelist():
            with io.TextIOWrapper(archive.open(file_name), "utf-8-sig", newline="") as file:
                yield from csv.DictReader(file)


def encode_table(rows: Iterable[Mapping[str, object]]) -> bytes:
    rows = list(rows)
    text = io.StringIO()
    writer = csv.DictWriter(text, fieldnames=list(rows[0]))
    writer.writeheader()
    writer.writerows(rows)
    return text.getvalue().encode()


def write_zip(files: Mapping[str, bytes]) -> bytes:
    content = io.BytesIO()
    with ZipFile(content, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        for file_name, file_content in files.items():
            archive.writestr(file_name, file_content)
    return content.getvalue()


def shift_to_cover_date(gtfs_zip: bytes, today: date) -> bytes:
    """Move every service date by the fewest whole weeks that make the feed cover `today`."""
    tables = {file_name: list(read_table(gtfs_zip, file_name)) for file_name in DATE_COLUMNS}
    cells = [
        (row, column)
        for file_name, rows in tables.items()
        for row in rows
        for column in DATE_COLUMNS[file_name]
    ]
    dates = [date.fromisoformat(row[column]) for row, column in cells]
    min_weeks = math.ceil((today + DAYS_AHEAD - max(dates)) / WEEK)
    max_weeks = math.floor((today - DAYS_BEFORE - min(dates)) / WEEK)
    shift = min(max(min_weeks, 0), max_weeks) * WEEK
    for (row, column), day in zip(cells, dates, strict=True):
        row[column] = format_gtfs_date(day + shift)

    with ZipFile(io.BytesIO(gtfs_zip)) as archive:
        files = {file_name: archive.read(file_name) for file_name in archive.namelist()}
    return write_zip(files | {name: encode_table(rows) for name, rows in tables.items() if rows})
