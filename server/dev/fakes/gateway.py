"""An in-memory payment gateway that signs its webhooks as a real one does."""

import hmac
import zlib
from collections.abc import Mapping
from dataclasses import dataclass, replace

from pydantic import TypeAdapter

from yamaa.adapters.payment_gateway import (
    GatewayError,
    GatewayIds,
    GatewayUnreachableError,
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

    def build_result(self) -> PaymentResult:
        reference = self.request.reference
        digits = f"{zlib.crc32(reference.encode()):010}"
        ids = GatewayIds(
            gateway_ref=f"TEST-{reference}",
            transaction_id=f"20{digits}",
            bank_reference=f"70{digits}",
            authorization_code=digits[-6:] if self.outcome is PaymentOutcome.CAPTURED else None,
        )
        return PaymentResult(reference, self.request.amount_fils, self.outcome, ids)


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
        return build_webhook(transaction.request.webhook_url, transaction.build_result())

    def build_unverified_webhook(self, reference: str, outcome: PaymentOutcome) -> Webhook:
        """Return a webhook that, like KNET's, needs an inquiry. The transaction is unchanged."""
        transaction = self.transactions[reference]
        result = replace(transaction.build_result(), outcome=outcome, is_verified=False)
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

    async def get_payment_result(self, attempt: PaymentAttempt) -> PaymentResult:
        self._check_available()
        transaction = self.transactions.get(attempt.reference)
        if transaction is None:
            return PaymentResult(attempt.reference, None, PaymentOutcome.UNRESOLVED)
        return transaction.build_result()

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
            raise GatewayUnreachableError("gateway is unavailable")
