"""An in-memory payment gateway that signs its webhooks as a real one does."""

import hmac
from collections.abc import Mapping
from dataclasses import dataclass

from pydantic import TypeAdapter

from yamaa.adapters.payment_gateway import (
    GatewayError,
    InvalidWebhookError,
    PaymentAttempt,
    PaymentOutcome,
    PaymentPage,
    PaymentRequest,
    PaymentResult,
    RefundOutcome,
)

WEBHOOK_KEY = b"development-only-webhook-key"
SIGNATURE_HEADER = "x-signature"

result_adapter = TypeAdapter(PaymentResult)


@dataclass
class FakeTransaction:
    request: PaymentRequest
    outcome: PaymentOutcome = PaymentOutcome.UNRESOLVED
    # The answer to a refund request. None refunds the money and then times out.
    refund_outcome: RefundOutcome | None = RefundOutcome.SUCCEEDED
    refunded_fils: int = 0


@dataclass(frozen=True)
class Webhook:
    url: str
    content: bytes
    headers: dict[str, str]


def sign_body(body: bytes) -> str:
    return hmac.digest(WEBHOOK_KEY, body, "sha256").hex()


def build_webhook(url: str, result: PaymentResult) -> Webhook:
    body = result_adapter.dump_json(result)
    return Webhook(url, body, {SIGNATURE_HEADER: sign_body(body)})


class FakeGateway:
    def __init__(self, page_base_url: str) -> None:
        self._page_base_url = page_base_url
        self.reset_state()

    def reset_state(self) -> None:
        self.transactions: dict[str, FakeTransaction] = {}
        self.is_available = True

    def complete_transaction(self, reference: str, outcome: PaymentOutcome) -> Webhook:
        """End the payment as the payer would on the page, and return the webhook to post."""
        transaction = self.transactions[reference]
        transaction.outcome = outcome
        result = PaymentResult(reference, transaction.request.amount_fils, outcome)
        return build_webhook(transaction.request.webhook_url, result)

    async def initiate(self, request: PaymentRequest) -> PaymentPage:
        self._check_available()
        self.transactions[request.reference] = FakeTransaction(request)
        return PaymentPage(
            gateway_ref=f"TEST-{request.reference}",
            url=f"{self._page_base_url}/{request.reference}",
        )

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> PaymentResult:
        signature = headers.get(SIGNATURE_HEADER, "")
        if not hmac.compare_digest(signature.encode(), sign_body(body).encode()):
            raise InvalidWebhookError
        return result_adapter.validate_json(body)

    def build_acknowledgement(self, return_url: str) -> str:
        return "OK"

    async def get_payment_outcome(self, attempt: PaymentAttempt) -> PaymentOutcome:
        self._check_available()
        transaction = self.transactions.get(attempt.reference)
        return transaction.outcome if transaction else PaymentOutcome.UNRESOLVED

    async def refund_payment(self, attempt: PaymentAttempt) -> RefundOutcome:
        self._check_available()
        transaction = self.transactions.get(attempt.reference)
        if transaction and transaction.refund_outcome is not RefundOutcome.FAILED:
            transaction.refunded_fils += attempt.amount_fils
        return await self.get_refund_outcome(attempt)

    async def get_refund_outcome(self, attempt: PaymentAttempt) -> RefundOutcome:
        self._check_available()
        transaction = self.transactions.get(attempt.reference)
        if transaction is None:
            # The payment is demo data, or was made before this process started.
            return RefundOutcome.SUCCEEDED
        if transaction.refund_outcome is None:
            raise GatewayError("refund request timed out")
        return transaction.refund_outcome

    def _check_available(self) -> None:
        if not self.is_available:
            raise GatewayError("gateway is unavailable")
