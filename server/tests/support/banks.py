"""The bank's side of each gateway adapter, in process. Each has `gateway` and the same controls.

They are written from the same description as the adapters, not from a real bank's traffic.
"""

import hmac
import json
from types import SimpleNamespace

import httpx

from dev.fakes.gateway import FakeGateway
from yamaa.adapters.hosted_checkout import HostedCheckoutGateway, HostedCheckoutSettings
from yamaa.adapters.knet import KnetGateway, KnetSettings
from yamaa.adapters.knet_encoding import encrypt_trandata, parse_xml_reply
from yamaa.adapters.payment_gateway import PaymentOutcome, PaymentRequest, RefundOutcome
from yamaa.models.payments import PaymentMethod
from yamaa.models.users import Language

SECRET = "ABCDEFGHIJKLMNOP"
REQUEST = PaymentRequest(
    reference="T1",
    amount_fils=5000,
    method=PaymentMethod.KNET,
    language=Language.AR,
    webhook_url="https://api.test/payments/webhooks/knet",
    return_url="https://api.test/payments/return",
)
ATTEMPT = SimpleNamespace(reference="T1", gateway_ref=None, amount_fils=5000)
KNET_RESULT_BY_OUTCOME = {
    PaymentOutcome.CAPTURED: "CAPTURED",
    PaymentOutcome.DECLINED: "NOT CAPTURED",
    PaymentOutcome.CANCELLED: "CANCELED",
    PaymentOutcome.UNRESOLVED: "HOST TIMEOUT",
}


def build_knet_gateway(handle_request=None):
    settings = KnetSettings(
        _env_file=None,
        url="https://knet.test",
        tranportal_id="101",
        tranportal_password="pass<word",
        resource_key=SECRET,
    )
    return KnetGateway(settings, httpx.AsyncClient(transport=httpx.MockTransport(handle_request)))


def build_hosted_gateway(handle_request=None):
    settings = HostedCheckoutSettings(
        _env_file=None, url="https://acquirer.test/v1", api_key="api-key", webhook_secret=SECRET
    )
    http_client = httpx.AsyncClient(transport=httpx.MockTransport(handle_request))
    return HostedCheckoutGateway(settings, http_client)


def sign_hosted_webhook(fields):
    body = json.dumps(fields).encode()
    return body, {"x-signature": hmac.digest(SECRET.encode(), body, "sha256").hex()}


class HttpBank:
    def __init__(self, build_gateway):
        self.gateway = build_gateway(self.handle_request)
        self.outcome = PaymentOutcome.UNRESOLVED
        self.refund_outcome = RefundOutcome.SUCCEEDED
        self.is_available = True

    def set_refund_outcome(self, outcome):
        self.refund_outcome = outcome

    def refuse_connections(self):
        self.is_available = False

    def handle_request(self, request):
        if not self.is_available:
            raise httpx.ConnectError("connection refused")
        if self.refund_outcome is None:
            raise httpx.ReadTimeout("no response")
        return self.build_response(request)


class KnetBank(HttpBank):
    def __init__(self):
        super().__init__(build_knet_gateway)

    def complete_payment(self, outcome):
        self.outcome = outcome
        result = KNET_RESULT_BY_OUTCOME[outcome]
        fields = {"paymentid": "0100", "result": result, "trackid": "T1", "amt": "5.000"}
        return encrypt_trandata(fields, SECRET).encode(), {}

    def build_response(self, request):
        if parse_xml_reply(request.content.decode())["action"] == "2":
            is_refunded = self.refund_outcome is RefundOutcome.SUCCEEDED
            result = "CAPTURED" if is_refunded else "NOT CAPTURED"
        elif self.outcome is PaymentOutcome.CAPTURED:
            result = "SUCCESS"
        else:
            result = f"FAILURE({KNET_RESULT_BY_OUTCOME[self.outcome]})"
        reply = f"<result>{result}</result><payid>0100</payid><amt>5.000</amt>"
        return httpx.Response(200, text=reply)


class AcquirerBank(HttpBank):
    def __init__(self):
        super().__init__(build_hosted_gateway)

    def describe_payment(self):
        fields = {"id": 100, "reference": "T1", "amount": "5.000", "currency": "KWD"}
        return fields | {"status": self.outcome, "pageUrl": "https://acquirer.test/pay/100"}

    def complete_payment(self, outcome):
        self.outcome = outcome
        return sign_hosted_webhook(self.describe_payment())

    def build_response(self, request):
        if request.url.path.endswith("/refund"):
            return httpx.Response(200, json={"status": self.refund_outcome})
        return httpx.Response(200, json=self.describe_payment())


class FakeBank:
    def __init__(self):
        self.gateway = FakeGateway("https://api.test/dev/gateway")

    def complete_payment(self, outcome):
        webhook = self.gateway.complete_transaction("T1", outcome)
        return webhook.content, webhook.headers

    def set_refund_outcome(self, outcome):
        self.gateway.transactions["T1"].refund_outcome = outcome

    def refuse_connections(self):
        self.gateway.is_available = False
