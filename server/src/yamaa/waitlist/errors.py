from http import HTTPStatus

from yamaa.core.errors import ApiError, ErrorCode


class WaitlistUnavailableError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.WAITLIST_UNAVAILABLE


class PlacesAvailableError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.PLACES_AVAILABLE


class AlreadyWaitingError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.ALREADY_WAITING


class QtyExceedsCapacityError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.QTY_EXCEEDS_CAPACITY


class WaitlistLimitExceededError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.WAITLIST_LIMIT_EXCEEDED
