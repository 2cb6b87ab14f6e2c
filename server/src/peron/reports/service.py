"""Reports and flags. Every function that takes a `user` and writes expects that user's row lock."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from peron.events import build_train_event, publish_events
from peron.reports import schemas
from peron.reports.errors import (
    DisplayNameRequiredError,
    OwnReportError,
    ReportLimitError,
    ReportNotFoundError,
    ReportTooSoonError,
    RideRequiredError,
)
from peron.reports.models import Flag, Report
from peron.rides.models import Ride
from peron.rides.service import find_active_ride
from peron.trains.models import Train
from peron.trains.service import get_train
from peron.users.models import User
from peron.users.service import check_not_suspended

MIN_REPORT_INTERVAL = timedelta(minutes=3)
MAX_REPORTS_PER_RIDE = 10
AUTO_HIDE_FLAG_COUNT = 3


def build_report_row(report: Report, *, is_own: bool, is_flagged: bool) -> schemas.ReportRow:
    public_fields = dict(schemas.Report.model_validate(report))
    return schemas.ReportRow(**public_fields, is_own=is_own, is_flagged=is_flagged)


async def list_reports(
    session: AsyncSession, trip_id: str, reader: User | None
) -> list[schemas.ReportRow]:
    """Return the visible reports of a train, newest first."""
    await get_train(session, trip_id)
    reader_id = reader.id if reader else None
    has_flag = select(Flag).where(Flag.report_id == Report.id, Flag.user_id == reader_id).exists()
    rows = await session.execute(
        select(Report, has_flag)
        .where(Report.trip_id == trip_id, ~Report.hidden)
        .order_by(Report.created_at.desc(), Report.id)
    )
    return [
        build_report_row(
            report, is_own=reader is not None and report.author is reader, is_flagged=is_flagged
        )
        for report, is_flagged in rows
    ]


async def check_report_limits(session: AsyncSession, ride: Ride, now: datetime) -> None:
    result = await session.execute(
        select(func.count().filter(Report.ride_id == ride.id), func.max(Report.created_at)).where(
            Report.user_id == ride.user_id
        )
    )
    ride_report_count, last_created_at = result.one()
    if ride_report_count >= MAX_REPORTS_PER_RIDE:
        raise ReportLimitError(f"the limit is {MAX_REPORTS_PER_RIDE} reports a ride")
    if last_created_at is not None and now - last_created_at < MIN_REPORT_INTERVAL:
        # A concurrent request that won the lock can have read a later `now`.
        wait_time = MIN_REPORT_INTERVAL - max(now - last_created_at, timedelta())
        raise ReportTooSoonError(f"the limit is one report in {MIN_REPORT_INTERVAL}", wait_time)


async def post_report(
    session: AsyncSession, user: User, trip_id: str, request: schemas.ReportRequest, now: datetime
) -> Report:
    check_not_suspended(user, now)
    await get_train(session, trip_id)
    ride = await find_active_ride(session, user, now)
    if ride is None or ride.trip_id != trip_id:
        raise RideRequiredError(f"the user has no active ride on tripId={trip_id}")
    if user.display_name is None:
        raise DisplayNameRequiredError("set displayName with PATCH /me before posting")
    await check_report_limits(session, ride, now)

    report = Report(
        trip_id=trip_id,
        ride_id=ride.id,
        author=user,
        type=request.type,
        text=request.text,
        created_at=now,
    )
    await add_report(session, report)
    return report


async def add_report(session: AsyncSession, report: Report) -> None:
    session.add(report)
    await session.flush()
    await publish_visibility_change(session, report)


async def get_report(session: AsyncSession, report_id: UUID, *, lock: bool = False) -> Report:
    """Return a report. `lock` holds its row until the commit, to serialise flags and reviews."""
    query = select(Report).where(Report.id == report_id)
    report = await session.scalar(
        query.with_for_update(of=Report, key_share=True) if lock else query
    )
    if report is None:
        raise ReportNotFoundError(f"no report has id={report_id}")
    return report


async def set_report_hidden(session: AsyncSession, report: Report, *, hidden: bool) -> None:
    """Hide or show a report whose row the caller has locked."""
    if report.hidden != hidden:
        report.hidden = hidden
        await publish_visibility_change(session, report)


async def publish_visibility_change(session: AsyncSession, report: Report) -> None:
    """Update the train's count and notify its subscribers that `report` appeared or was hidden."""
    await session.execute(
        update(Train)
        .where(Train.trip_id == report.trip_id)
        .values(report_count=Train.report_count + (-1 if report.hidden else 1))
    )
    message = (
        schemas.ReportHiddenMessage(id=report.id, trip_id=report.trip_id)
        if report.hidden
        else schemas.ReportMessage(report=schemas.Report.model_validate(report))
    )
    await publish_events(session, [build_train_event(report.trip_id, message)])


async def flag_report(session: AsyncSession, user: User, report_id: UUID, now: datetime) -> None:
    report = await get_report(session, report_id, lock=True)
    if report.user_id == user.id:
        raise OwnReportError("a user cannot flag their own report")
    await session.execute(
        insert(Flag)
        .values(report_id=report.id, user_id=user.id, created_at=now)
        .on_conflict_do_nothing()
    )
    flag_counts = await session.scalars(
        select(func.count()).where(Flag.report_id == report.id, ~Flag.dismissed)
    )
    if flag_counts.one() >= AUTO_HIDE_FLAG_COUNT:
        await set_report_hidden(session, report, hidden=True)
