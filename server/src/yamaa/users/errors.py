from http import HTTPStatus

from yamaa.core.errors import ApiError, ErrorCode


class InvalidPhoneError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.INVALID_PHONE


class InvalidEmailError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.INVALID_EMAIL


class InvalidDobError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.INVALID_DOB


class SmsCountryUnsupportedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.SMS_COUNTRY_UNSUPPORTED
