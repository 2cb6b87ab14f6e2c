from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator

from peron.errors import ErrorCode, build_field_error
from peron.reports.models import ReportType
from peron.schemas import LocalDateTime, Schema
from peron.text import has_control_characters

MAX_TEXT_LENGTH = 140


def parse_report_text(raw_text: str | None) -> str | None:
    text = (raw_text or "").strip().replace("\r\n", "\n").replace("\t", " ")
    if len(text) > MAX_TEXT_LENGTH:
        raise build_field_error(
            ErrorCode.REPORT_TEXT_TOO_LONG,
            f"expected at most {MAX_TEXT_LENGTH} code points, got {len(text)}",
        )
    if has_control_characters(text):
        raise build_field_error(ErrorCode.REPORT_TEXT_INVALID, "expected no control character")
    return text or None


class ReportRequest(Schema):
    type: ReportType
    text: Annotated[str | None, AfterValidator(parse_report_text)] = None
    """At most 140 Unicode code points after trimming. Empty text is stored as null."""


class Report(Schema):
    id: UUID
    trip_id: str
    type: ReportType
    text: str | None
    author_name: str | None
    """Null for a former passenger, whose account is deleted."""
    created_at: LocalDateTime


class ReportRow(Report):
    """A report as one reader sees it. Both flags are false for a guest."""

    is_own: bool
    is_flagged: bool
    """The reader has flagged this report."""


class ReportsResponse(Schema):
    reports: list[ReportRow]


class ReportMessage(Schema):
    """A report was posted or restored."""

    type: Literal["report"] = "report"
    report: Report


class ReportHiddenMessage(Schema):
    type: Literal["report_hidden"] = "report_hidden"
    id: UUID
    trip_id: str
