from http import HTTPStatus

from yamaa.core.errors import ApiError, ErrorCode


class BookerExcludedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.BOOKER_EXCLUDED


class ActivityHasBookingsError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.ACTIVITY_HAS_BOOKINGS


class SessionHasBookingsError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.SESSION_HAS_BOOKINGS


class SessionNotEditableError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.SESSION_NOT_EDITABLE


class CapacityBelowTakenError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.CAPACITY_BELOW_TAKEN


class SessionInPastError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.SESSION_IN_PAST


class RepeatEmptyError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.REPEAT_EMPTY


class RepeatLimitExceededError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.REPEAT_LIMIT_EXCEEDED


class CategoryLockedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.CATEGORY_LOCKED
