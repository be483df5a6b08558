from http import HTTPStatus

from yamaa.core.errors import ApiError, ErrorCode


class ImageUnsupportedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.IMAGE_UNSUPPORTED


class ImageTooLargeError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.IMAGE_TOO_LARGE


class ImageMissingError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.IMAGE_MISSING
