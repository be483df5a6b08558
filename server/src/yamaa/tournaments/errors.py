from http import HTTPStatus

from yamaa.core.errors import ApiError, ErrorCode


class RoleClosedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.ROLE_CLOSED


class PhoneRequiredError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.PHONE_REQUIRED


class AlreadyEnteredError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.ALREADY_ENTERED


class MemberAlreadyEnteredError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.MEMBER_ALREADY_ENTERED


class MemberDuplicatedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.MEMBER_DUPLICATED


class TeamTooSmallError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.TEAM_TOO_SMALL


class TeamTooLargeError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.TEAM_TOO_LARGE

    def __init__(self, team_max: int) -> None:
        super().__init__(f"teamMax is {team_max}", limit=team_max)


class TeamLockedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.TEAM_LOCKED


class InvitationLimitExceededError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = ErrorCode.INVITATION_LIMIT_EXCEEDED


class PhoneEntryConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.PHONE_ENTRY_CONFLICT


class TermsExcludeBookingsError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.TERMS_EXCLUDE_BOOKINGS

    def __init__(self, field: str, limit: int) -> None:
        super().__init__(f"active bookings limit {field} to {limit}", context=field, limit=limit)
        self.attach_fields(f"tournament.{field}")
