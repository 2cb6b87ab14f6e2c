from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from peron.auth.dependencies import LockedUser, OptionalUser
from peron.dependencies import CurrentTime, DatabaseSession
from peron.reports import service
from peron.reports.schemas import ReportRequest, ReportRow, ReportsResponse
from peron.trains.router import TripIdPath

router = APIRouter(tags=["reports"])


@router.get("/trains/{tripId}/reports")
async def list_reports(
    trip_id: TripIdPath, reader: OptionalUser, session: DatabaseSession
) -> ReportsResponse:
    """List the visible reports, newest first. The token is optional."""
    return ReportsResponse(reports=await service.list_reports(session, trip_id, reader))


@router.post("/trains/{tripId}/reports", status_code=201)
async def post_report(
    trip_id: TripIdPath,
    body: ReportRequest,
    user: LockedUser,
    session: DatabaseSession,
    now: CurrentTime,
) -> ReportRow:
    """Post a report during an active ride on this train.

    Refusals: `ride_required`, `display_name_required`, `user_suspended`, `report_too_soon` (429),
    `report_limit_reached`, `report_text_too_long`, `report_text_invalid`.
    """
    report = await service.post_report(session, user, trip_id, body, now)
    return service.build_report_row(report, is_own=True, is_flagged=False)


@router.post("/reports/{id}/flags", status_code=204)
async def flag_report(
    report_id: Annotated[UUID, Path(alias="id")],
    user: LockedUser,
    session: DatabaseSession,
    now: CurrentTime,
) -> None:
    """Idempotent. The third flag hides the report. Refusals: `own_report`, `report_not_found`."""
    await service.flag_report(session, user, report_id, now)
