"""Imports a GTFS zip as dated trains, in the caller's transaction."""

import asyncio
from collections import Counter
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from itertools import combinations

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from peron.clock import get_local_date
from peron.database import AdvisoryLock, acquire_transaction_lock, build_membership_filter
from peron.feeds.download import Download
from peron.feeds.errors import FeedError
from peron.feeds.gtfs import GtfsFeed, parse_gtfs_feed
from peron.stations.models import Station
from peron.timetable.expansion import DatedTrain, expand_trains
from peron.timetable.models import DirectRoute, TimetableFeed
from peron.timetable.service import FUTURE_DAY_COUNT
from peron.timetable.train_writer import copy_rows, write_trains
from peron.trains.live import NO_NEXT_STOP, run_live_step
from peron.trains.models import Train, TrainState
from peron.trains.paths import StopPattern
from peron.trains.service import PAST_DAY_COUNT

ProgressCallback = Callable[[str], None]


@dataclass(frozen=True)
class ImportSummary:
    station_count: int
    train_count: int
    written_train_count: int
    withdrawn_train_count: int
    skipped_trips: dict[str, str]
    last_service_date: date


def read_timetable(content: bytes, today: date) -> tuple[GtfsFeed, list[DatedTrain]]:
    first_date = today - timedelta(days=PAST_DAY_COUNT)
    last_date = today + timedelta(days=FUTURE_DAY_COUNT)
    feed = parse_gtfs_feed(content, first_date, last_date)
    if feed.last_service_date < today:
        raise FeedError(f"the calendar expired on {feed.last_service_date}; today is {today}")
    if not feed.trips:
        raise FeedError(f"the feed has no trip in {first_date}..{last_date}")
    return feed, expand_trains(feed)


async def write_stations(
    session: AsyncSession, feed: GtfsFeed, trains: Sequence[DatedTrain]
) -> int:
    departure_counts: Counter[str] = Counter()
    for train in trains:
        departure_counts.update(train.schedule.station_ids[:-1])
    rows = {
        stop.station_id: {
            "id": stop.station_id,
            "name": stop.name,
            "lat": stop.lat,
            "lon": stop.lon,
            "departure_count": departure_counts[stop.station_id],
        }
        for stop in feed.stops.values()
    }
    await session.execute(update(Station).where(Station.id.not_in(rows)).values(departure_count=0))
    statement = insert(Station)
    new_values = {
        name: statement.excluded[name] for name in ("name", "lat", "lon", "departure_count")
    }
    await session.execute(
        statement.on_conflict_do_update(index_elements=["id"], set_=new_values), list(rows.values())
    )
    return len(rows)


async def add_direct_routes(session: AsyncSession, patterns: Iterable[StopPattern]) -> None:
    routes = {route for pattern in set(patterns) for route in combinations(pattern, 2)}
    stored_routes = await session.execute(select(DirectRoute.from_id, DirectRoute.to_id))
    routes.difference_update(map(tuple, stored_routes))
    columns = {"from_id": "text", "to_id": "text"}
    await copy_rows(session, DirectRoute.__tablename__, columns, sorted(routes))


async def load_schedule_hashes(session: AsyncSession, first_date: date) -> dict[str, str]:
    rows = await session.execute(
        select(Train.trip_id, Train.schedule_hash).where(
            Train.run_date >= first_date, ~Train.withdrawn
        )
    )
    return dict(rows.all())


async def withdraw_trains(session: AsyncSession, trip_ids: list[str]) -> None:
    """Unlist the trains. One that has not departed is cancelled, for a link or a cached row."""
    statement = (
        update(Train)
        .where(build_membership_filter(Train.trip_id, trip_ids))
        .execution_options(synchronize_session=False)
    )
    await session.execute(statement.values(withdrawn=True))
    await session.execute(
        statement.where(Train.state == TrainState.SCHEDULED).values(
            state=TrainState.CANCELLED, **NO_NEXT_STOP
        )
    )


async def write_timetable(
    session: AsyncSession, content: bytes, now: datetime, report_progress: ProgressCallback
) -> ImportSummary:
    today = get_local_date(now)
    report_progress("Reading the feed")
    feed, trains = await asyncio.to_thread(read_timetable, content, today)

    await acquire_transaction_lock(session, AdvisoryLock.TRAIN_WRITES)
    station_count = await write_stations(session, feed, trains)
    await add_direct_routes(session, (train.schedule.station_ids for train in trains))
    # A feed says nothing about the dates before its first one, so their trains stay.
    first_date = max(today - timedelta(days=PAST_DAY_COUNT), feed.first_service_date)
    stored_hashes = await load_schedule_hashes(session, first_date)
    changed_trains = [
        train
        for train in trains
        if stored_hashes.get(train.trip_id) != train.schedule.schedule_hash
    ]
    withdrawn_trip_ids = list(stored_hashes.keys() - {train.trip_id for train in trains})

    report_progress(f"Writing {len(changed_trains)} new or changed trains of {len(trains)}")
    await withdraw_trains(session, withdrawn_trip_ids)
    if changed_trains:
        await write_trains(session, changed_trains, now)
        await run_live_step(session, None, now)
    return ImportSummary(
        station_count=station_count,
        train_count=len(trains),
        written_train_count=len(changed_trains),
        withdrawn_train_count=len(withdrawn_trip_ids),
        skipped_trips=feed.skipped_trips,
        last_service_date=feed.last_service_date,
    )


def ignore_progress(message: str) -> None:
    """The default `ProgressCallback`."""


async def import_timetable(
    session: AsyncSession,
    download: Download,
    now: datetime,
    report_progress: ProgressCallback = ignore_progress,
) -> ImportSummary:
    """Import a GTFS zip and store it as the last good copy, or raise `FeedError`."""
    summary = await write_timetable(session, download.content, now, report_progress)
    await session.merge(
        TimetableFeed(
            id=True,
            content=download.content,
            etag=download.etag,
            last_modified=download.last_modified,
            checked_at=now,
            imported_on=get_local_date(now),
            last_service_date=summary.last_service_date,
        )
    )
    return summary


async def extend_timetable(session: AsyncSession, now: datetime) -> ImportSummary | None:
    """Rebuild the date window from the last good copy, unless it was built today."""
    # The lock comes first, so that a concurrent import cannot replace the copy after it is read.
    await acquire_transaction_lock(session, AdvisoryLock.TRAIN_WRITES)
    today = get_local_date(now)
    content = await session.scalar(
        select(TimetableFeed.content).where(TimetableFeed.imported_on != today)
    )
    if content is None:
        return None
    summary = await write_timetable(session, content, now, ignore_progress)
    await session.execute(update(TimetableFeed).values(imported_on=today))
    return summary
