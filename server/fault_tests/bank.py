"""A hosted checkout gateway that records the money that it really moved."""

import asyncio
import hmac
import json
from collections import Counter
from contextlib import asynccontextmanager

from fastapi import FastAPI

from dev.fakes.gateway import Webhook
from fault_tests.polling import wait_until
from yamaa.adapters.hosted_checkout import SIGNATURE_HEADER

WEBHOOK_SECRET = "fault-test-webhook-secret"


class ResponseBlocker:
    def __init__(self):
        self._blocked_count = 0
        self._is_released = asyncio.Event()
        self._is_released.set()

    @asynccontextmanager
    async def block_next_call(self):
        """Enter once a call is in progress, and delay every response until the block ends."""
        self._blocked_count = 0
        self._is_released.clear()
        try:
            await wait_until("a call to the bank", lambda: self._blocked_count > 0)
            yield
        finally:
            self._is_released.set()

    async def wait_for_release(self):
        self._blocked_count += 1
        await self._is_released.wait()


class Bank:
    def __init__(self):
        self.payments_by_reference = {}
        self.refund_counts_by_reference = Counter()
        self.page_blocker = ResponseBlocker()
        self.refund_blocker = ResponseBlocker()

    def build_app(self):
        app = FastAPI()
        app.add_api_route("/payments", self._create_payment, methods=["POST"])
        app.add_api_route("/payments/{reference}", self._get_payment)
        app.add_api_route("/payments/{reference}/refund", self._refund_payment, methods=["POST"])
        return app

    def capture_payment(self, reference):
        """Take the payer's money, and return the webhook that reports it."""
        payment = self.payments_by_reference[reference]
        payment["status"] = "captured"
        body = json.dumps(payment).encode()
        signature = hmac.digest(WEBHOOK_SECRET.encode(), body, "sha256").hex()
        return Webhook("/payments/webhooks/knet", body, {SIGNATURE_HEADER: signature})

    async def _create_payment(self, fields: dict[str, str]):
        reference = fields["reference"]
        self.payments_by_reference[reference] = fields | {"id": reference, "status": "pending"}
        await self.page_blocker.wait_for_release()
        return {"id": reference, "pageUrl": f"https://bank.example.com/{reference}"}

    async def _get_payment(self, reference: str):
        return self.payments_by_reference.get(reference)

    async def _refund_payment(self, reference: str):
        self.refund_counts_by_reference[reference] += 1
        await self.refund_blocker.wait_for_release()
        return {"status": "succeeded"}
