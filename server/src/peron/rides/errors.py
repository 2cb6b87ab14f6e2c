from peron.errors import ApiError, ErrorCode


class RideTooFarError(ApiError):
    status_code = 422
    code = ErrorCode.RIDE_TOO_FAR


class TrainNotDepartedError(ApiError):
    status_code = 409
    code = ErrorCode.TRAIN_NOT_DEPARTED


class TrainFinishedError(ApiError):
    status_code = 409
    code = ErrorCode.TRAIN_FINISHED


class TrainCancelledError(ApiError):
    status_code = 409
    code = ErrorCode.TRAIN_CANCELLED


class RideExpiredError(ApiError):
    status_code = 409
    code = ErrorCode.RIDE_EXPIRED
