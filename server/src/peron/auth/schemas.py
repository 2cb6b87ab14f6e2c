from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from peron.errors import ErrorCode, build_field_error
from peron.schemas import Schema
from peron.users.models import Language
from peron.users.schemas import DisplayName, UserProfile

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
CODE_LENGTH = 6


def parse_email(text: str) -> str:
    try:
        address = validate_email(text.strip().lower(), check_deliverability=False)
    except EmailNotValidError:
        raise build_field_error(ErrorCode.EMAIL_INVALID, "expected an email address") from None
    # The mail library would decode an RFC 2047 encoded word in the To header.
    if "=?" in address.normalized:
        raise build_field_error(ErrorCode.EMAIL_INVALID, 'expected an address without "=?"')
    return address.ascii_email or address.normalized


def parse_code(text: str) -> str:
    code = "".join(text.split())
    if len(code) != CODE_LENGTH or not code.isdecimal():
        raise build_field_error(ErrorCode.CODE_INVALID, f"expected {CODE_LENGTH} digits")
    return code


def check_password_length(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise build_field_error(
            ErrorCode.PASSWORD_TOO_SHORT, f"expected at least {MIN_PASSWORD_LENGTH} characters"
        )
    if len(password) > MAX_PASSWORD_LENGTH:
        raise build_field_error(
            ErrorCode.PASSWORD_TOO_LONG, f"expected at most {MAX_PASSWORD_LENGTH} characters"
        )
    return password


Email = Annotated[
    str,
    AfterValidator(parse_email),
    Field(description="Trimmed and case-insensitive.", json_schema_extra={"format": "email"}),
]
Code = Annotated[
    str, AfterValidator(parse_code), Field(description="The six mailed digits; spaces are ignored.")
]
NewPassword = Annotated[
    str,
    # Any constraint makes pydantic reject lone surrogates, which have no UTF-8 encoding.
    Field(min_length=0),
    AfterValidator(check_password_length),
    Field(description=f"{MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters."),
]


class CodeRequest(Schema):
    email: Email
    language: Language = Language.HR
    """Language of the mail."""


class RegistrationRequest(Schema):
    email: Email
    code: Code
    password: NewPassword
    display_name: DisplayName
    language: Language = Language.HR


class LoginRequest(Schema):
    email: Email
    password: str = Field(max_length=MAX_PASSWORD_LENGTH)


class PasswordResetRequest(Schema):
    email: Email
    code: Code
    password: NewPassword


class SessionResponse(Schema):
    token: str
    user: UserProfile
