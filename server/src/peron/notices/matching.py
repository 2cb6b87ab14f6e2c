"""Decides which notices affect a train."""

from collections.abc import Iterable, Sequence
from datetime import date, datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from peron.clock import get_day_bounds, get_local_date
from peron.notices.models import Notice
from peron.notices.service import list_notices
from peron.trains.schemas import TrainDetail

MIN_SHARED_STATION_COUNT = 2

NoticeLineSet = tuple[str, frozenset[str]]
"""A notice's id, and the station ids of one of its lines."""


class NoticeMatcher:
    """Matches in memory, because it runs for every timetable row."""

    def __init__(self, notices: Iterable[Notice]) -> None:
        self._notices = [notice for notice in notices if notice.removed_at is None]
        self._lines_by_dates: dict[tuple[date, date], list[NoticeLineSet]] = {}

    def find_notice_ids(
        self, path_station_ids: Sequence[str], departure: datetime, arrival: datetime
    ) -> list[str]:
        """Return the notices that are active on a date of the journey and lie on its path."""
        path = set(path_station_ids)
        lines = self._list_active_lines(get_local_date(departure), get_local_date(arrival))
        notice_ids = (
            notice_id for notice_id, line in lines if len(line & path) >= MIN_SHARED_STATION_COUNT
        )
        return list(dict.fromkeys(notice_ids))

    def _list_active_lines(self, first_date: date, last_date: date) -> list[NoticeLineSet]:
        dates = (first_date, last_date)
        if dates not in self._lines_by_dates:
            start, _ = get_day_bounds(first_date)
            end = get_day_bounds(last_date)[1] - timedelta(microseconds=1)
            self._lines_by_dates[dates] = [
                (notice.id, frozenset(line.path_station_ids))
                for notice in self._notices
                if any(period.overlaps(start, end) for period in notice.periods)
                for line in notice.lines
            ]
        return self._lines_by_dates[dates]


class NoticeMatcherCache:
    """Holds one API process's `NoticeMatcher`, and reloads it after `ttl_seconds`."""

    def __init__(self, ttl_seconds: int) -> None:
        self._ttl = timedelta(seconds=ttl_seconds)
        self._entry: tuple[datetime, NoticeMatcher] | None = None

    async def get_matcher(self, session: AsyncSession, now: datetime) -> NoticeMatcher:
        if self._entry is not None:
            loaded_at, matcher = self._entry
            if loaded_at <= now < loaded_at + self._ttl:
                return matcher
            # Concurrent requests use the previous matcher while this one reloads it.
            self._entry = (now, matcher)
        matcher = NoticeMatcher(await list_notices(session, now))
        self._entry = (now, matcher)
        return matcher


def find_train_notice_ids(
    matcher: NoticeMatcher, train: TrainDetail, from_id: str | None, to_id: str | None
) -> list[str]:
    """Match the part of `train` from `from_id` to `to_id`, or its own ends in their place."""
    stops = train.stops
    first_stop = next((stop for stop in stops[:-1] if stop.station_id == from_id), stops[0])
    later_stops = stops[first_stop.seq + 1 :]
    last_stop = next((stop for stop in later_stops if stop.station_id == to_id), stops[-1])
    return matcher.find_notice_ids(
        train.path_station_ids[first_stop.path_index : last_stop.path_index + 1],
        first_stop.sched_dep or train.sched_dep,
        last_stop.sched_arr or train.sched_arr,
    )
