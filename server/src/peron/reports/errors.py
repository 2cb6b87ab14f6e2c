from peron.errors import ApiError, ErrorCode, RetryLaterError


class RideRequiredError(ApiError):
    status_code = 403
    code = ErrorCode.RIDE_REQUIRED


class DisplayNameRequiredError(ApiError):
    status_code = 403
    code = ErrorCode.DISPLAY_NAME_REQUIRED


class ReportTooSoonError(RetryLaterError):
    code = ErrorCode.REPORT_TOO_SOON


class ReportLimitError(ApiError):
    status_code = 409
    code = ErrorCode.REPORT_LIMIT_REACHED


class ReportNotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.REPORT_NOT_FOUND


class OwnReportError(ApiError):
    status_code = 403
    code = ErrorCode.OWN_REPORT
