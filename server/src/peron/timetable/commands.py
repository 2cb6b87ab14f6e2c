"""`peron import-timetable`."""

import asyncio
from itertools import islice
from pathlib import Path

import httpx
import typer

from peron.clock import Clock
from peron.database import open_standalone_transaction
from peron.feeds.download import GTFS_TIMEOUT_SECONDS, MAX_DOWNLOAD_BYTES, Download, download_feed
from peron.feeds.errors import FeedError
from peron.timetable.importer import ImportSummary, import_timetable

PRINTED_SKIPPED_TRIP_COUNT = 20


def read_feed_file(path: Path) -> Download:
    try:
        if path.stat().st_size > MAX_DOWNLOAD_BYTES:
            raise FeedError(f"{path} exceeds the limit of {MAX_DOWNLOAD_BYTES} bytes")
        return Download(path.read_bytes())
    except OSError as error:
        raise FeedError(f"cannot read {path}: {error.strerror}") from error


async def load_feed(source: str) -> Download:
    if not source.startswith(("http://", "https://")):
        return await asyncio.to_thread(read_feed_file, Path(source))
    typer.echo(f"Downloading {source}")
    async with httpx.AsyncClient() as http_client:
        return await download_feed(http_client, source, timeout_seconds=GTFS_TIMEOUT_SECONDS)


def print_summary(summary: ImportSummary) -> None:
    for trip_id, cause in islice(summary.skipped_trips.items(), PRINTED_SKIPPED_TRIP_COUNT):
        typer.echo(f"Skipped trip_id={trip_id!r}: {cause}")
    typer.echo(
        f"Imported {summary.station_count} stations and {summary.train_count} trains "
        f"({summary.written_train_count} written, {summary.withdrawn_train_count} withdrawn, "
        f"{len(summary.skipped_trips)} broken trips skipped). "
        f"The last service date is {summary.last_service_date}."
    )


async def import_timetable_source(source: str, database_url: str, clock: Clock) -> None:
    download = await load_feed(source)
    async with open_standalone_transaction(database_url) as session:
        summary = await import_timetable(session, download, clock.now(), typer.echo)
    print_summary(summary)
