from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from peron.database import Base
from peron.reports.models import Report
from peron.users.models import User


class ModerationAction(StrEnum):
    HIDE = auto()
    RESTORE = auto()
    SUSPEND_AUTHOR = auto()


class AuditRecord(Base):
    """Who did what to which report. A suspended user is the author of that report."""

    __tablename__ = "audit_record"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    moderator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    report_id: Mapped[UUID] = mapped_column(ForeignKey(Report.id))
    action: Mapped[ModerationAction]
    created_at: Mapped[datetime]
