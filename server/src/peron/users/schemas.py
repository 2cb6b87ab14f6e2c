import unicodedata
from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field

from peron.errors import ErrorCode, build_field_error
from peron.schemas import LocalDateTime, Schema
from peron.text import has_control_characters
from peron.users.models import AuthProvider, Language, Role, User

MIN_DISPLAY_NAME_LENGTH = 2
MAX_DISPLAY_NAME_LENGTH = 30


def parse_display_name(text: str) -> str:
    display_name = " ".join(unicodedata.normalize("NFC", text).split())
    if len(display_name) < MIN_DISPLAY_NAME_LENGTH:
        raise build_field_error(
            ErrorCode.DISPLAY_NAME_TOO_SHORT,
            f"expected at least {MIN_DISPLAY_NAME_LENGTH} characters",
        )
    if len(display_name) > MAX_DISPLAY_NAME_LENGTH:
        raise build_field_error(
            ErrorCode.DISPLAY_NAME_TOO_LONG,
            f"expected at most {MAX_DISPLAY_NAME_LENGTH} characters",
        )
    if has_control_characters(display_name) or not any(map(str.isalnum, display_name)):
        raise build_field_error(
            ErrorCode.DISPLAY_NAME_INVALID, "expected a letter or digit, and no control character"
        )
    return display_name


DisplayName = Annotated[
    str,
    AfterValidator(parse_display_name),
    Field(
        description=f"{MIN_DISPLAY_NAME_LENGTH} to {MAX_DISPLAY_NAME_LENGTH} characters after "
        "trimming, with at least one letter or digit."
    ),
]


class UserProfile(Schema):
    """The signed-in user's own account."""

    id: UUID
    display_name: str | None
    """Null until a user who signed in with Google or Apple chooses one; posting needs it."""
    email: str | None
    """Null unless `authProvider` is `email`."""
    auth_provider: AuthProvider
    role: Role
    suspended_until: LocalDateTime | None
    """Null unless the user is suspended now."""
    language: Language
    delay_alerts_on: bool
    cancellation_alerts_on: bool
    notice_alerts_on: bool

    @classmethod
    def from_user(cls, user: User, now: datetime) -> Self:
        profile = cls.model_validate(user)
        if user.get_suspension_end(now) is None:
            profile.suspended_until = None
        return profile


class ProfileUpdate(Schema):
    """A field that is absent or null keeps its value."""

    display_name: DisplayName | None = None
    language: Language | None = None
    delay_alerts_on: bool | None = None
    cancellation_alerts_on: bool | None = None
    notice_alerts_on: bool | None = None
