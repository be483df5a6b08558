from http import HTTPStatus

from yamaa.core.errors import ApiError, ErrorCode


class PaymentMethodUnavailableError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.PAYMENT_METHOD_UNAVAILABLE
