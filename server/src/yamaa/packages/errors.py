from http import HTTPStatus

from yamaa.core.errors import ApiError, ErrorCode


class PackageNotOnSaleError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.PACKAGE_NOT_ON_SALE


class PackageChangedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.PACKAGE_CHANGED


class PackageNotApplicableError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.PACKAGE_NOT_APPLICABLE


class PackageAlreadyPaidError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.PACKAGE_ALREADY_PAID


class PackageAlreadyUsedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.PACKAGE_ALREADY_USED


class PurchaseEndedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.PURCHASE_ENDED
