from http import HTTPStatus

from yamaa.core.errors import ApiError, ErrorCode


class AudienceMismatchError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = ErrorCode.AUDIENCE_MISMATCH


class AgeRestrictedError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = ErrorCode.AGE_RESTRICTED


class SalesClosedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.SALES_CLOSED


class SessionFullError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.SESSION_FULL

    def __init__(self, qty: int, spots_left: int) -> None:
        super().__init__(f"qty {qty} exceeds the {spots_left} spots left", count=spots_left)


class TitleRequiredError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.TITLE_REQUIRED


class PinOutsideKuwaitError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.PIN_OUTSIDE_KUWAIT


class TeamsFullError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.TEAMS_FULL
