"""Refusals. Each has an HTTP status and a stable code that the app translates."""

from enum import StrEnum, auto
from http import HTTPStatus
from typing import ClassVar


class ErrorCode(StrEnum):
    # Any route
    VALIDATION_FAILED = auto()
    UNAUTHENTICATED = auto()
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
    # Payment
    PAYMENT_METHOD_UNAVAILABLE = auto()
    INVALID_WEBHOOK = auto()


class ApiError(Exception):
    """A refusal. message is for developers; params are the values in the app's translation."""

    status: ClassVar[HTTPStatus]
    code: ClassVar[ErrorCode]

    def __init__(self, message: str, **params: int | str) -> None:
        super().__init__(message)
        self.params = params


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = ErrorCode.NOT_FOUND


class ValidationFailedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.VALIDATION_FAILED


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.SERVICE_UNAVAILABLE
