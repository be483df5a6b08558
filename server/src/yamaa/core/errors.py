"""Refusals. Each has an HTTP status and a stable code that the app translates."""

from enum import StrEnum, auto
from http import HTTPStatus
from typing import ClassVar, Self


class ErrorCode(StrEnum):
    # Any route
    VALIDATION_FAILED = auto()
    UNAUTHENTICATED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    IDEMPOTENCY_KEY_REUSED = auto()
    SERVICE_UNAVAILABLE = auto()
    # Sign-in
    INVALID_PHONE = auto()
    INVALID_EMAIL = auto()
    INVALID_DOB = auto()
    SMS_COUNTRY_UNSUPPORTED = auto()
    CODE_RATE_LIMITED = auto()
    CODE_DELIVERY_FAILED = auto()
    CODE_INCORRECT = auto()
    CODE_EXPIRED = auto()
    CODE_ATTEMPTS_EXCEEDED = auto()
    SIGN_UP_EXPIRED = auto()
    # Booking
    AUDIENCE_MISMATCH = auto()
    AGE_RESTRICTED = auto()
    SALES_CLOSED = auto()
    SESSION_FULL = auto()
    PRICE_CHANGED = auto()
    PLACE_LIMIT_EXCEEDED = auto()
    HOLD_LIMIT_EXCEEDED = auto()
    EXPIRED_HOLD_LIMIT_EXCEEDED = auto()
    HOLD_ENDED = auto()
    BOOKING_ALREADY_PAID = auto()
    CANCELLATION_WINDOW_CLOSED = auto()
    # Waitlist
    WAITLIST_UNAVAILABLE = auto()
    PLACES_AVAILABLE = auto()
    ALREADY_WAITING = auto()
    QTY_EXCEEDS_CAPACITY = auto()
    WAITLIST_LIMIT_EXCEEDED = auto()
    # Tournaments
    TEAMS_FULL = auto()
    ROLE_CLOSED = auto()
    PHONE_REQUIRED = auto()
    ALREADY_ENTERED = auto()
    MEMBER_ALREADY_ENTERED = auto()
    MEMBER_DUPLICATED = auto()
    TEAM_TOO_SMALL = auto()
    TEAM_TOO_LARGE = auto()
    TEAM_LOCKED = auto()
    INVITATION_LIMIT_EXCEEDED = auto()
    PHONE_ENTRY_CONFLICT = auto()
    TERMS_EXCLUDE_BOOKINGS = auto()
    CATEGORY_LOCKED = auto()
    # Account
    GENDER_LOCKED = auto()
    CONTACT_TAKEN = auto()
    REFUND_CHANGED = auto()
    # Packages
    PACKAGE_NOT_ON_SALE = auto()
    PACKAGE_CHANGED = auto()
    PACKAGE_NOT_APPLICABLE = auto()
    PACKAGE_ALREADY_PAID = auto()
    PACKAGE_ALREADY_USED = auto()
    PURCHASE_ENDED = auto()
    # Payment
    PAYMENT_METHOD_UNAVAILABLE = auto()
    INVALID_WEBHOOK = auto()
    PAYMENT_NOT_CAPTURED = auto()
    PAYMENT_ACTION_UNAVAILABLE = auto()
    INQUIRY_FAILED = auto()
    # Catalogue editing
    EDIT_CONFLICT = auto()
    TITLE_REQUIRED = auto()
    PIN_OUTSIDE_KUWAIT = auto()
    # Scheduling
    BOOKER_EXCLUDED = auto()
    ACTIVITY_HAS_BOOKINGS = auto()
    SESSION_HAS_BOOKINGS = auto()
    SESSION_NOT_EDITABLE = auto()
    CAPACITY_BELOW_TAKEN = auto()
    SESSION_IN_PAST = auto()
    REPEAT_EMPTY = auto()
    REPEAT_LIMIT_EXCEEDED = auto()
    # Images
    IMAGE_UNSUPPORTED = auto()
    IMAGE_TOO_LARGE = auto()
    IMAGE_MISSING = auto()
    # Reports
    PERIOD_TOO_LONG = auto()
    # Roles
    LAST_STAFF = auto()
    COACH_ALREADY_LINKED = auto()


class ApiError(Exception):
    """A refusal. message is for developers; params are the values in the app's translation."""

    status: ClassVar[HTTPStatus]
    code: ClassVar[ErrorCode]

    def __init__(self, message: str, **params: int | str) -> None:
        super().__init__(message)
        self.params = params
        self.fields: list[str] = []

    def attach_fields(self, *fields: str) -> Self:
        """Name the request fields, in camelCase, that caused the refusal."""
        self.fields.extend(fields)
        return self


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = ErrorCode.NOT_FOUND


class ValidationFailedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.VALIDATION_FAILED


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.SERVICE_UNAVAILABLE


class EditConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.EDIT_CONFLICT
