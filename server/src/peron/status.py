"""GET /status: whether the data is current, for an external monitor."""

from datetime import date, datetime, timedelta
from typing import Literal

from fastapi import APIRouter, Response
from fastapi.responses import JSONResponse
from sqlalchemy import select

from peron.clock import get_local_date
from peron.database import fetch_rows
from peron.dependencies import CurrentTime, ReadSession
from peron.errors import ErrorResponse
from peron.notices.models import NoticeFeed
from peron.schemas import LocalDateTime, Schema
from peron.timetable.models import TimetableFeed
from peron.trains.freshness import LIVE_FEED_MAX_AGE
from peron.trains.models import LiveFeed

FeedName = Literal["timetable", "live", "notices"]

MAX_FEED_AGES: dict[FeedName, timedelta] = {
    "timetable": timedelta(hours=24),
    "live": LIVE_FEED_MAX_AGE,
    "notices": timedelta(hours=1),
}
TIMETABLE_END_MARGIN = timedelta(days=7)

FEED_RECORDS = select(
    select(TimetableFeed.checked_at).scalar_subquery().label("timetable"),
    select(LiveFeed.updated_at).scalar_subquery().label("live"),
    select(NoticeFeed.checked_at).scalar_subquery().label("notices"),
    select(TimetableFeed.last_service_date).scalar_subquery().label("last_service_date"),
)

router = APIRouter(tags=["operations"])


class FeedStatus(Schema):
    updated_at: LocalDateTime | None
    """The last successful read, or the live feed's own timestamp. Null means never."""
    age_seconds: int | None
    max_age_seconds: int
    stale: bool


class StatusResponse(Schema):
    feeds: dict[FeedName, FeedStatus]
    timetable_last_date: date | None
    """The feed's last service date. Null before the first import."""


class OutdatedStatusResponse(StatusResponse):
    code: Literal["data_outdated"]
    detail: str


def build_feed_status(updated_at: datetime | None, max_age: timedelta, now: datetime) -> FeedStatus:
    return FeedStatus(
        updated_at=updated_at,
        age_seconds=max(int((now - updated_at).total_seconds()), 0) if updated_at else None,
        max_age_seconds=int(max_age.total_seconds()),
        stale=updated_at is None or now - updated_at >= max_age,
    )


def list_problems(status: StatusResponse, today: date) -> list[str]:
    problems = [f"feed={name} is stale" for name, feed in status.feeds.items() if feed.stale]
    last_date = status.timetable_last_date
    if last_date and last_date <= today + TIMETABLE_END_MARGIN:
        problems.append(f"the timetable ends on {last_date}")
    return problems


@router.get(
    "/status",
    response_model=StatusResponse,
    responses={503: {"model": OutdatedStatusResponse | ErrorResponse}},
)
async def get_status(session: ReadSession, now: CurrentTime) -> Response:
    """Give each feed's age. 503 when a feed is stale or the timetable ends within 7 days."""
    [records] = await fetch_rows(session, FEED_RECORDS)
    status = StatusResponse(
        feeds={
            name: build_feed_status(records[name], max_age, now)
            for name, max_age in MAX_FEED_AGES.items()
        },
        timetable_last_date=records["last_service_date"],
    )
    problems = list_problems(status, get_local_date(now))
    if problems:
        status = OutdatedStatusResponse(
            **dict(status), code="data_outdated", detail="; ".join(problems)
        )
    return JSONResponse(
        status.model_dump(mode="json"), 503 if problems else 200, {"Cache-Control": "no-store"}
    )
