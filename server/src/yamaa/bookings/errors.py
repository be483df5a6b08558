from http import HTTPStatus

from yamaa.core.errors import ApiError, ErrorCode


class PlaceLimitExceededError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.PLACE_LIMIT_EXCEEDED


class HoldLimitExceededError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.HOLD_LIMIT_EXCEEDED


class ExpiredHoldLimitExceededError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = ErrorCode.EXPIRED_HOLD_LIMIT_EXCEEDED


class HoldEndedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.HOLD_ENDED


class BookingAlreadyPaidError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.BOOKING_ALREADY_PAID


class CancellationWindowClosedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.CANCELLATION_WINDOW_CLOSED
