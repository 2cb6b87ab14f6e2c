"""The rule for saved routes: a new notice that affects one of the route's direct trains."""

from collections import defaultdict
from datetime import datetime, timedelta
from textwrap import shorten
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from peron.alerts.models import AlertKind
from peron.alerts.service import AlertCandidate
from peron.clock import get_local_date
from peron.favourites.models import FavouriteRoute
from peron.notices.matching import NoticeMatcher
from peron.notices.models import Notice
from peron.notices.service import list_notices
from peron.stations.models import Station
from peron.stations.service import list_stations
from peron.timetable.service import DIRECT_TRIPS, MAX_DAYS_AHEAD, TimetableSearch
from peron.users.models import User

NEW_NOTICE_MAX_AGE = timedelta(hours=6)
ALERT_LIFETIME = timedelta(days=7)
MAX_TITLE_LENGTH = 200


def build_notice_candidate(
    user_id: UUID, notice: Notice, from_station: Station, to_station: Station, now: datetime
) -> AlertCandidate:
    return AlertCandidate(
        user_id=user_id,
        kind=AlertKind.NOTICE,
        item_key=f"route/{from_station.id}/{to_station.id}",
        subject_id=notice.id,
        details={
            "notice_id": notice.id,
            "notice_kind": notice.kind,
            "notice_title": shorten(notice.title, MAX_TITLE_LENGTH, placeholder="…"),
            "from_station_id": from_station.id,
            "from_station_name": from_station.name,
            "to_station_id": to_station.id,
            "to_station_name": to_station.name,
        },
        started_at=notice.first_seen_at,
        expires_at=min(now + ALERT_LIFETIME, notice.valid_to or now + ALERT_LIFETIME),
    )


async def find_route_notice_ids(
    session: AsyncSession, matcher: NoticeMatcher, from_id: str, to_id: str, now: datetime
) -> set[str]:
    """Return the notices that affect a direct train in the searchable date range."""
    search = TimetableSearch(from_id, to_id, get_local_date(now))
    parameters = search.build_parameters(now, now + timedelta(days=MAX_DAYS_AHEAD))
    return {
        notice_id
        for trip in await session.execute(DIRECT_TRIPS, parameters)
        for notice_id in matcher.find_notice_ids(
            trip.path_station_ids, trip.sched_dep, trip.sched_arr
        )
    }


async def find_notice_candidates(session: AsyncSession, now: datetime) -> list[AlertCandidate]:
    """Return the new notices that were first seen after the route was saved, active ones first."""
    notices = [
        notice
        for notice in await list_notices(session, now)
        if now - notice.first_seen_at <= NEW_NOTICE_MAX_AGE and not notice.is_expired(now)
    ]
    if not notices:
        return []

    favourites_by_route = defaultdict(list)
    for favourite in await session.scalars(
        select(FavouriteRoute)
        .join(User)
        .where(
            FavouriteRoute.alerts_on,
            User.notice_alerts_on,
            FavouriteRoute.created_at < max(notice.first_seen_at for notice in notices),
        )
    ):
        favourites_by_route[favourite.from_station_id, favourite.to_station_id].append(favourite)

    matcher = NoticeMatcher(notices)
    stations = {station.id: station for station in await list_stations(session)}
    candidates = []
    for (from_id, to_id), favourites in favourites_by_route.items():
        notice_ids = await find_route_notice_ids(session, matcher, from_id, to_id, now)
        candidates += [
            build_notice_candidate(
                favourite.user_id, notice, stations[from_id], stations[to_id], now
            )
            for notice in notices
            for favourite in favourites
            if notice.id in notice_ids and favourite.created_at < notice.first_seen_at
        ]
    return candidates
