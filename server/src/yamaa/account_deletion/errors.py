from http import HTTPStatus

from yamaa.core.errors import ApiError, ErrorCode


class RefundChangedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.REFUND_CHANGED
