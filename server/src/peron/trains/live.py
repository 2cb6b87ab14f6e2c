"""The live step: applies trip updates and advances every active train."""

from collections import Counter, defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import or_, select, text, update
from sqlalchemy.ext.asyncio import AsyncSession

from peron.database import AdvisoryLock, acquire_transaction_lock, build_membership_filter
from peron.feeds.gtfs_realtime import DropReason, LiveMessage, TripUpdate, UnusableUpdateError
from peron.stations.models import Station
from peron.trains.delays import apply_trip_update
from peron.trains.freshness import MAX_DELAY
from peron.trains.models import StopTime, Train, TrainState
from peron.trains.paths import Coordinates
from peron.trains.progress import update_progress

EARLY_DEPARTURE_MARGIN = timedelta(hours=1)

IS_UNFINISHED = Train.state.in_([TrainState.SCHEDULED, TrainState.RUNNING])
NO_NEXT_STOP = dict.fromkeys(
    ("next_station_id", "next_sched_time", "next_exp_time", "delay_min", "lat", "lon")
)
"""The column values of a train that is neither scheduled nor running."""
WRITTEN_STOP_COLUMNS = ("trip_id", "seq", "exp_arr", "exp_dep", "passed", "cancelled")
UPDATE_STOP_TIMES = text("""
    UPDATE stop_time
    SET exp_arr = new.exp_arr, exp_dep = new.exp_dep, passed = new.passed, cancelled = new.cancelled
    FROM unnest(
        CAST(:trip_id AS text[]), CAST(:seq AS integer[]),
        CAST(:exp_arr AS timestamptz[]), CAST(:exp_dep AS timestamptz[]),
        CAST(:passed AS boolean[]), CAST(:cancelled AS boolean[])
    ) AS new (trip_id, seq, exp_arr, exp_dep, passed, cancelled)
    WHERE stop_time.trip_id = new.trip_id AND stop_time.seq = new.seq
""")


@dataclass(frozen=True)
class LiveStepResult:
    changed_trains: list[Train]
    """The trains whose state, delay, next stop or position changed. Timestamps do not count."""
    drop_counts: Counter[DropReason]


def get_status_key(train: Train) -> tuple[object, ...]:
    return train.state, train.delay_min, train.next_station_id, train.lat, train.lon


def find_updated_run(trip_update: TripUpdate, runs: Sequence[Train], now: datetime) -> Train:
    """Return the run of `trip_update.start_date` or, without one, the run nearest to `now`."""
    candidates = [run for run in runs if trip_update.start_date in (None, run.run_date)]
    if not candidates:
        raise UnusableUpdateError(DropReason.UNKNOWN_TRIP)
    return min(candidates, key=lambda run: max(run.sched_dep - now, now - run.sched_arr))


async def match_trip_updates(
    session: AsyncSession, message: LiveMessage, drop_counts: Counter[DropReason], now: datetime
) -> dict[Train, TripUpdate]:
    feed_trip_ids = [trip_update.feed_trip_id for trip_update in message.trip_updates]
    runs_by_feed_trip_id = defaultdict(list)
    query = select(Train).where(
        build_membership_filter(Train.feed_trip_id, feed_trip_ids), ~Train.withdrawn
    )
    for train in await session.scalars(query):
        runs_by_feed_trip_id[train.feed_trip_id].append(train)

    updates = {}
    for trip_update in message.trip_updates:
        try:
            updates[
                find_updated_run(trip_update, runs_by_feed_trip_id[trip_update.feed_trip_id], now)
            ] = trip_update
        except UnusableUpdateError as error:
            drop_counts[error.reason] += 1
    return updates


async def finish_overdue_trains(session: AsyncSession, now: datetime) -> None:
    """Finish, without loading them, the trains that ran while no worker did."""
    trip_ids = await session.scalars(
        update(Train)
        .where(IS_UNFINISHED, Train.live_updated_at.is_(None), Train.sched_arr < now - MAX_DELAY)
        .values(state=TrainState.FINISHED, progress=1, **NO_NEXT_STOP)
        .returning(Train.trip_id)
    )
    await session.execute(
        update(StopTime)
        .where(build_membership_filter(StopTime.trip_id, trip_ids.all()))
        .values(passed=True)
        .execution_options(synchronize_session=False)
    )


async def list_active_trains(session: AsyncSession, now: datetime) -> Sequence[Train]:
    """Return the trains whose status can change without a trip update."""
    query = select(Train).where(
        IS_UNFINISHED,
        or_(Train.sched_dep <= now + EARLY_DEPARTURE_MARGIN, Train.live_updated_at.is_not(None)),
    )
    return (await session.scalars(query)).all()


async def load_stop_times(
    session: AsyncSession, trains: Collection[Train]
) -> dict[str, list[StopTime]]:
    is_requested = build_membership_filter(StopTime.trip_id, [train.trip_id for train in trains])
    query = select(StopTime).where(is_requested).order_by(StopTime.seq)
    stop_times = defaultdict(list)
    for stop_time in await session.scalars(query):
        stop_times[stop_time.trip_id].append(stop_time)
    return stop_times


async def save_stop_times(session: AsyncSession) -> None:
    """Write the changed stop times in one statement; a flush would send one for each."""
    stop_times = [
        item for item in session.dirty if isinstance(item, StopTime) and session.is_modified(item)
    ]
    columns = {name: [getattr(stop, name) for stop in stop_times] for name in WRITTEN_STOP_COLUMNS}
    for stop_time in stop_times:
        session.expunge(stop_time)
    await session.execute(UPDATE_STOP_TIMES, columns)


async def load_station_coordinates(session: AsyncSession) -> dict[str, Coordinates]:
    rows = await session.execute(select(Station.id, Station.lat, Station.lon))
    return {station_id: Coordinates(lat, lon) for station_id, lat, lon in rows}


def set_live_values(
    train: Train, stop_times: Sequence[StopTime], trip_update: TripUpdate, updated_at: datetime
) -> None:
    train.cancelled = trip_update.is_cancelled
    # An update that predicts nothing must not make the last known delay look current.
    if not (trip_update.is_cancelled or trip_update.stop_updates or trip_update.delay is not None):
        return
    train.live_updated_at = updated_at
    has_expected_times = any(stop.exp_arr or stop.exp_dep for stop in stop_times)
    measured_at = min(trip_update.measured_at or updated_at, updated_at)
    train.position_at = measured_at if has_expected_times else None


async def run_live_step(
    session: AsyncSession, message: LiveMessage | None, now: datetime
) -> LiveStepResult:
    """Apply `message`, if there is one, and write the status of every active train at `now`."""
    await acquire_transaction_lock(session, AdvisoryLock.TRAIN_WRITES)
    await finish_overdue_trains(session, now)
    drop_counts = Counter(message.drop_counts if message else ())
    updates = await match_trip_updates(session, message, drop_counts, now) if message else {}
    trains = {*updates, *await list_active_trains(session, now)}
    stop_times_by_trip_id = await load_stop_times(session, trains)
    station_coordinates = await load_station_coordinates(session)

    changed_trains = []
    for train in trains:
        stop_times = stop_times_by_trip_id[train.trip_id]
        previous_status = get_status_key(train)
        if message and (trip_update := updates.get(train)):
            try:
                apply_trip_update(trip_update, stop_times, now)
                set_live_values(train, stop_times, trip_update, message.updated_at)
            except UnusableUpdateError as error:
                drop_counts[error.reason] += 1
        update_progress(train, stop_times, station_coordinates, now)
        if get_status_key(train) != previous_status:
            changed_trains.append(train)
    await save_stop_times(session)
    await session.flush()
    return LiveStepResult(changed_trains, drop_counts)
