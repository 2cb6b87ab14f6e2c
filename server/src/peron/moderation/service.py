from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from peron.errors import ApiError, ErrorCode
from peron.moderation.models import AuditRecord, ModerationAction
from peron.moderation.schemas import FlaggedReport
from peron.reports import schemas as report_schemas
from peron.reports.models import Flag, Report
from peron.reports.service import get_report, set_report_hidden
from peron.trains.models import Train
from peron.users.models import User

SUSPENSION_PERIOD = timedelta(days=7)
MAX_LISTED_REPORTS = 200


class ModeratorRequiredError(ApiError):
    status_code = 403
    code = ErrorCode.MODERATOR_REQUIRED


class AuthorNotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.AUTHOR_NOT_FOUND


async def list_flagged_reports(session: AsyncSession, now: datetime) -> list[FlaggedReport]:
    """Return the flagged and the hidden reports: those that await review first, then newest."""
    report_ids = union(
        select(Flag.report_id).where(~Flag.dismissed), select(Report.id).where(Report.hidden)
    )
    open_flag_count = select(func.count()).where(Flag.report_id == Report.id, ~Flag.dismissed)
    rows = await session.execute(
        select(Report, Train.number, open_flag_count.scalar_subquery())
        .join(Train)
        .where(Report.id.in_(report_ids))
        .order_by(Report.reviewed, Report.created_at.desc(), Report.id)
        .limit(MAX_LISTED_REPORTS)
    )
    return [
        FlaggedReport(
            **dict(report_schemas.Report.model_validate(report)),
            train_number=train_number,
            flag_count=flag_count,
            hidden=report.hidden,
            reviewed=report.reviewed,
            author_suspended_until=report.author.get_suspension_end(now) if report.author else None,
        )
        for report, train_number, flag_count in rows
    ]


def record_action(
    session: AsyncSession, moderator: User, report: Report, action: ModerationAction, now: datetime
) -> None:
    session.add(
        AuditRecord(moderator_id=moderator.id, report_id=report.id, action=action, created_at=now)
    )


async def hide_report(
    session: AsyncSession, moderator: User, report_id: UUID, now: datetime
) -> None:
    report = await get_report(session, report_id, lock=True)
    report.reviewed = True
    await set_report_hidden(session, report, hidden=True)
    record_action(session, moderator, report, ModerationAction.HIDE, now)


async def restore_report(
    session: AsyncSession, moderator: User, report_id: UUID, now: datetime
) -> None:
    report = await get_report(session, report_id, lock=True)
    report.reviewed = False
    await session.execute(update(Flag).where(Flag.report_id == report.id).values(dismissed=True))
    await set_report_hidden(session, report, hidden=False)
    record_action(session, moderator, report, ModerationAction.RESTORE, now)


async def suspend_author(
    session: AsyncSession, moderator: User, report_id: UUID, now: datetime
) -> datetime:
    """Suspend the author of a report, and return the end of the suspension."""
    report = await get_report(session, report_id)
    suspended_until = await session.scalar(
        update(User)
        .where(User.id == report.user_id)
        .values(suspended_until=now + SUSPENSION_PERIOD)
        .returning(User.suspended_until)
    )
    if suspended_until is None:
        raise AuthorNotFoundError(f"the author of report id={report_id} has deleted the account")
    record_action(session, moderator, report, ModerationAction.SUSPEND_AUTHOR, now)
    return suspended_until
