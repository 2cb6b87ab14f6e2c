from peron.reports.schemas import Report
from peron.schemas import LocalDateTime, Schema


class FlaggedReport(Report):
    train_number: str
    flag_count: int
    """Flags since the report was last restored."""
    hidden: bool
    reviewed: bool
    """A moderator has hidden it. False for a report that only its flags hid."""
    author_suspended_until: LocalDateTime | None
    """Null unless the author is suspended now."""


class FlaggedReportsResponse(Schema):
    reports: list[FlaggedReport]


class SuspensionResponse(Schema):
    suspended_until: LocalDateTime
