from peron.errors import ApiError, ErrorCode, RetryLaterError


class UnauthorizedError(ApiError):
    status_code = 401
    code = ErrorCode.UNAUTHORIZED

    def __init__(self, detail: str) -> None:
        super().__init__(detail, {"WWW-Authenticate": "Bearer"})


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = ErrorCode.INVALID_CREDENTIALS


class TooManyRequestsError(RetryLaterError):
    code = ErrorCode.TOO_MANY_REQUESTS


class CodeInvalidError(ApiError):
    status_code = 400
    code = ErrorCode.CODE_INVALID


class CodeExpiredError(ApiError):
    status_code = 400
    code = ErrorCode.CODE_EXPIRED


class CodeAttemptsExceededError(ApiError):
    status_code = 400
    code = ErrorCode.CODE_ATTEMPTS_EXCEEDED


class EmailAlreadyRegisteredError(ApiError):
    status_code = 409
    code = ErrorCode.EMAIL_ALREADY_REGISTERED


class AccountNotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.ACCOUNT_NOT_FOUND


class MailUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.MAIL_UNAVAILABLE


class EmailRejectedError(ApiError):
    status_code = 422
    code = ErrorCode.EMAIL_INVALID


class ProviderUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.PROVIDER_UNAVAILABLE


class OAuthFailedError(ApiError):
    status_code = 400
    code = ErrorCode.OAUTH_FAILED


class OAuthCancelledError(ApiError):
    status_code = 400
    code = ErrorCode.OAUTH_CANCELLED
