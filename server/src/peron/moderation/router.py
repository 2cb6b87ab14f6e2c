from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from peron.auth.dependencies import CurrentUser
from peron.dependencies import CurrentTime, DatabaseSession
from peron.moderation import service
from peron.moderation.schemas import FlaggedReportsResponse, SuspensionResponse
from peron.users.models import Role, User


async def get_moderator(user: CurrentUser) -> User:
    if user.role is not Role.MODERATOR:
        raise service.ModeratorRequiredError(f"expected role=moderator, got role={user.role}")
    return user


Moderator = Annotated[User, Depends(get_moderator)]
ReportIdPath = Annotated[UUID, Path(alias="reportId")]

router = APIRouter(
    prefix="/moderation/reports", tags=["moderation"], dependencies=[Depends(get_moderator)]
)


@router.get("")
async def list_flagged_reports(
    session: DatabaseSession, now: CurrentTime
) -> FlaggedReportsResponse:
    """List up to 200 flagged or hidden reports: those that await review first, then newest."""
    return FlaggedReportsResponse(reports=await service.list_flagged_reports(session, now))


@router.post("/{reportId}/hide", status_code=204)
async def hide_report(
    report_id: ReportIdPath, moderator: Moderator, session: DatabaseSession, now: CurrentTime
) -> None:
    """Hide a report, or confirm that an automatically hidden one stays hidden."""
    await service.hide_report(session, moderator, report_id, now)


@router.post("/{reportId}/restore", status_code=204)
async def restore_report(
    report_id: ReportIdPath, moderator: Moderator, session: DatabaseSession, now: CurrentTime
) -> None:
    """Show a report and dismiss its flags, also when it is still visible."""
    await service.restore_report(session, moderator, report_id, now)


@router.post("/{reportId}/suspend-author")
async def suspend_author(
    report_id: ReportIdPath, moderator: Moderator, session: DatabaseSession, now: CurrentTime
) -> SuspensionResponse:
    """Suspend the author for 7 days from now. Refusal: `author_not_found`."""
    suspended_until = await service.suspend_author(session, moderator, report_id, now)
    return SuspensionResponse(suspended_until=suspended_until)
