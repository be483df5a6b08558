from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum, auto
from http import HTTPStatus
from typing import Protocol

from yamaa.core.errors import ApiError, ErrorCode
from yamaa.models.payments import PaymentMethod
from yamaa.models.users import Language

# Shorter than the app's 15 s request timeout, so that the user sees the real cause.
GATEWAY_TIMEOUT_SECONDS = 12


class GatewayError(Exception):
    """A gateway call gave no usable response. The gateway may still have acted on it."""


class GatewayUnreachableError(GatewayError):
    """No connection was made, so the gateway cannot have acted on the call."""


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
    method: PaymentMethod
    language: Language
    webhook_url: str
    return_url: str


@dataclass(frozen=True)
class PaymentPage:
    gateway_ref: str | None
    url: str


@dataclass(frozen=True)
class GatewayIds:
    """The gateway's identifiers for a receipt. Each field is also a column of Payment."""

    gateway_ref: str | None = None
    transaction_id: str | None = None
    bank_reference: str | None = None
    authorization_code: str | None = None


@dataclass(frozen=True)
class PaymentResult:
    reference: str
    # None if the gateway reported no amount in KWD.
    amount_fils: int | None
    outcome: PaymentOutcome
    ids: GatewayIds = GatewayIds()
    # False if the message could have been altered, so that an inquiry must confirm it.
    is_verified: bool = True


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
        """Return the result in body, or raise InvalidWebhookError."""

    def build_acknowledgement(self, return_url: str) -> str:
        """Return the response body that the gateway expects for an accepted webhook."""

    async def get_payment_result(self, attempt: PaymentAttempt) -> PaymentResult:
        """Ask for the result of attempt. The caller checks its reference and amount."""

    async def refund_payment(self, attempt: PaymentAttempt) -> RefundOutcome:
        """Request the refund of attempt.amount_fils. The call is not idempotent."""

    async def get_refund_outcome(self, attempt: PaymentAttempt) -> RefundOutcome:
        """Ask for the outcome of the submitted refund of attempt."""
