from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum, auto
from http import HTTPStatus
from typing import Protocol

from yamaa.core.errors import ApiError, ErrorCode
from yamaa.models.users import Language


class GatewayError(Exception):
    """A gateway call gave no usable response. The gateway may still have acted on it."""


class InvalidWebhookError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = ErrorCode.INVALID_WEBHOOK

    def __init__(self) -> None:
        # One message for every cause, so that the response tells a forger nothing.
        super().__init__("webhook is invalid")


class PaymentOutcome(StrEnum):
    CAPTURED = auto()
    DECLINED = auto()
    CANCELLED = auto()
    # A bank timeout, an unknown reference, or a result that the adapter does not recognise.
    UNRESOLVED = auto()


class RefundOutcome(StrEnum):
    SUCCEEDED = auto()
    FAILED = auto()
    SUBMITTED = auto()


@dataclass(frozen=True)
class PaymentRequest:
    reference: str
    amount_fils: int
    language: Language
    webhook_url: str
    return_url: str


@dataclass(frozen=True)
class PaymentPage:
    gateway_ref: str
    url: str


@dataclass(frozen=True)
class PaymentResult:
    reference: str
    amount_fils: int
    outcome: PaymentOutcome


class PaymentAttempt(Protocol):
    """The fields of a Payment that identify it to its gateway."""

    @property
    def reference(self) -> str: ...
    @property
    def gateway_ref(self) -> str | None: ...
    @property
    def amount_fils(self) -> int: ...


class PaymentGateway(Protocol):
    """The gateway of one payment method. Each coroutine can raise GatewayError."""

    async def initiate(self, request: PaymentRequest) -> PaymentPage:
        """Return the hosted page on which the user pays for request."""

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> PaymentResult:
        """Return the verified result in body, or raise InvalidWebhookError."""

    def build_acknowledgement(self, return_url: str) -> str:
        """Return the response body that the gateway expects for an accepted webhook."""

    async def get_payment_outcome(self, attempt: PaymentAttempt) -> PaymentOutcome:
        """Ask for the outcome of attempt. A capture of another amount is UNRESOLVED."""

    async def refund_payment(self, attempt: PaymentAttempt) -> RefundOutcome:
        """Request the refund of attempt.amount_fils. The call is not idempotent."""

    async def get_refund_outcome(self, attempt: PaymentAttempt) -> RefundOutcome:
        """Ask for the outcome of the submitted refund of attempt."""
