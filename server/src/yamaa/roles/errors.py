from http import HTTPStatus

from yamaa.core.errors import ApiError, ErrorCode


class LastStaffError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.LAST_STAFF


class CoachAlreadyLinkedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.COACH_ALREADY_LINKED
