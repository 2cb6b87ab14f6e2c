"""Named API errors, and the handlers that give every failure a `{code, detail}` body."""

import math
from collections.abc import Iterable, Mapping
from datetime import timedelta
from enum import StrEnum, auto
from typing import Any, ClassVar

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails, PydanticCustomError
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from peron.schemas import LocalDateTime, Schema

logger = structlog.get_logger()


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    BODY_TOO_LARGE = auto()
    INTERNAL_ERROR = auto()
    DATABASE_UNAVAILABLE = auto()

    SAME_STATION = auto()
    DATE_OUT_OF_RANGE = auto()
    STATION_NOT_FOUND = auto()
    TIMETABLE_NOT_PUBLISHED = auto()
    TRAIN_NOT_FOUND = auto()

    UNAUTHORIZED = auto()
    INVALID_CREDENTIALS = auto()
    TOO_MANY_REQUESTS = auto()
    EMAIL_INVALID = auto()
    EMAIL_ALREADY_REGISTERED = auto()
    ACCOUNT_NOT_FOUND = auto()
    PASSWORD_TOO_SHORT = auto()
    PASSWORD_TOO_LONG = auto()
    DISPLAY_NAME_TOO_SHORT = auto()
    DISPLAY_NAME_TOO_LONG = auto()
    DISPLAY_NAME_INVALID = auto()
    CODE_INVALID = auto()
    CODE_EXPIRED = auto()
    CODE_ATTEMPTS_EXCEEDED = auto()
    MAIL_UNAVAILABLE = auto()
    PROVIDER_UNAVAILABLE = auto()
    OAUTH_FAILED = auto()
    OAUTH_CANCELLED = auto()
    FAVOURITE_LIMIT_REACHED = auto()

    USER_SUSPENDED = auto()
    RIDE_TOO_FAR = auto()
    TRAIN_NOT_DEPARTED = auto()
    TRAIN_FINISHED = auto()
    TRAIN_CANCELLED = auto()
    RIDE_EXPIRED = auto()
    RIDE_REQUIRED = auto()
    DISPLAY_NAME_REQUIRED = auto()
    REPORT_TOO_SOON = auto()
    REPORT_LIMIT_REACHED = auto()
    REPORT_TEXT_TOO_LONG = auto()
    REPORT_TEXT_INVALID = auto()
    REPORT_NOT_FOUND = auto()
    OWN_REPORT = auto()
    MODERATOR_REQUIRED = auto()
    AUTHOR_NOT_FOUND = auto()
    MESSAGE_TOO_LARGE = auto()
    SUBSCRIPTION_LIMIT_REACHED = auto()


class ErrorResponse(Schema):
    code: ErrorCode
    detail: str
    """Technical description for developers. Clients show their own text for `code`."""
    retry_after_seconds: int | None = None
    """With status 429: the value of the `Retry-After` header."""
    suspended_until: LocalDateTime | None = None
    """With `user_suspended`."""


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused"},
    "5XX": {"model": ErrorResponse, "description": "The server or a dependency failed"},
}


class ApiError(Exception):
    """Base of the named errors. A subclass sets `status_code` and `code`."""

    status_code: ClassVar[int]
    code: ErrorCode

    def __init__(self, detail: str, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(detail)
        self.detail = detail
        self.headers = headers

    def build_body(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, detail=self.detail)

    def build_response(self) -> JSONResponse:
        body = self.build_body().model_dump(mode="json", exclude_none=True)
        return JSONResponse(body, self.status_code, self.headers)


class RetryLaterError(ApiError):
    """Base of the refusals that lapse after `wait_time`."""

    status_code = 429

    def __init__(self, detail: str, wait_time: timedelta) -> None:
        self.retry_after_seconds = math.ceil(wait_time.total_seconds())
        super().__init__(detail, {"Retry-After": str(self.retry_after_seconds)})

    def build_body(self) -> ErrorResponse:
        return ErrorResponse(
            code=self.code, detail=self.detail, retry_after_seconds=self.retry_after_seconds
        )


class InvalidRequestError(ApiError):
    status_code = 422
    code = ErrorCode.INVALID_REQUEST


def build_field_error(code: ErrorCode, message: str) -> PydanticCustomError:
    """Return an error for a pydantic validator to raise, which gives the 422 response `code`."""
    return PydanticCustomError("field_error", "{message}", {"code": code, "message": message})


class NotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.NOT_FOUND


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = ErrorCode.METHOD_NOT_ALLOWED


class InternalError(ApiError):
    status_code = 500
    code = ErrorCode.INTERNAL_ERROR


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.DATABASE_UNAVAILABLE


def describe_issues(issues: Iterable[ErrorDetails]) -> str:
    """Describe validation errors without the rejected input, which can be a password."""
    return "; ".join(f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}" for issue in issues)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return error.build_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        api_error = InvalidRequestError(describe_issues(error.errors()))
        api_error.code = error.errors()[0].get("ctx", {}).get("code", api_error.code)
        return api_error.build_response()

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> JSONResponse:
        error_classes = {404: NotFoundError, 405: MethodNotAllowedError}
        error_class = error_classes.get(error.status_code, InvalidRequestError)
        return error_class(error.detail, error.headers).build_response()

    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", cause=type(error.__cause__ or error).__name__)
        return DatabaseUnavailableError("the database is unavailable").build_response()

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        # Starlette re-raises the error after this response, and uvicorn logs it.
        return InternalError("unexpected server error").build_response()
