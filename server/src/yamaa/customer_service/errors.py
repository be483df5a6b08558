from http import HTTPStatus

from yamaa.core.errors import ApiError, ErrorCode


class PaymentNotCapturedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.PAYMENT_NOT_CAPTURED


class PaymentActionUnavailableError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.PAYMENT_ACTION_UNAVAILABLE


class InquiryFailedError(ApiError):
    status = HTTPStatus.FAILED_DEPENDENCY
    code = ErrorCode.INQUIRY_FAILED
