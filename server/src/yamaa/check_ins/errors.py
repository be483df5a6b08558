from http import HTTPStatus

from yamaa.core.errors import ApiError, ErrorCode


class CheckInNotOpenError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.CHECK_IN_NOT_OPEN


class CheckInClosedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.CHECK_IN_CLOSED


class TicketNotValidError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.TICKET_NOT_VALID
