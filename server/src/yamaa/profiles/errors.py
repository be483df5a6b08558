from http import HTTPStatus

from yamaa.core.errors import ApiError, ErrorCode


class GenderLockedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.GENDER_LOCKED


class ContactTakenError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.CONTACT_TAKEN
