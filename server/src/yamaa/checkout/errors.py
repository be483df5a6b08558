from http import HTTPStatus

from yamaa.core.errors import ApiError, ErrorCode


class PriceChangedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.PRICE_CHANGED
