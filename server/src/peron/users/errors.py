from datetime import datetime

from peron.errors import ApiError, ErrorCode, ErrorResponse


class UserSuspendedError(ApiError):
    status_code = 403
    code = ErrorCode.USER_SUSPENDED

    def __init__(self, suspended_until: datetime) -> None:
        super().__init__(f"the user is suspended until {suspended_until.isoformat()}")
        self.suspended_until = suspended_until

    def build_body(self) -> ErrorResponse:
        return ErrorResponse(
            code=self.code, detail=self.detail, suspended_until=self.suspended_until
        )
