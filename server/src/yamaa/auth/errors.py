from http import HTTPStatus

from yamaa.core.errors import ApiError, ErrorCode


class UnauthenticatedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = ErrorCode.UNAUTHENTICATED


class SignUpExpiredError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = ErrorCode.SIGN_UP_EXPIRED


class CodeRateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = ErrorCode.CODE_RATE_LIMITED


class CodeDeliveryFailedError(ApiError):
    status = HTTPStatus.BAD_GATEWAY
    code = ErrorCode.CODE_DELIVERY_FAILED


class CodeIncorrectError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = ErrorCode.CODE_INCORRECT


class CodeExpiredError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = ErrorCode.CODE_EXPIRED


class CodeAttemptsExceededError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = ErrorCode.CODE_ATTEMPTS_EXCEEDED


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = ErrorCode.FORBIDDEN
