"""A vendor-neutral hosted payment page. docs/payments-and-sms.md lists the fields to map."""

import hmac
from collections.abc import Mapping
from typing import TypeVar

import httpx
from pydantic import ConfigDict, Field, SecretStr, ValidationError
from pydantic_settings import SettingsConfigDict

from yamaa.adapters.gateway_http import HttpsUrl, send_request
from yamaa.adapters.payment_gateway import (
    GatewayError,
    GatewayIds,
    InvalidWebhookError,
    PaymentAttempt,
    PaymentOutcome,
    PaymentPage,
    PaymentRequest,
    PaymentResult,
    RefundOutcome,
)
from yamaa.core.money import format_dinars, parse_dinars
from yamaa.core.schemas import ApiModel
from yamaa.core.settings import EnvironmentSettings

BodyT = TypeVar("BodyT", bound=ApiModel)

CURRENCY = "KWD"
SIGNATURE_HEADER = "x-signature"

PAYMENT_OUTCOME_BY_STATUS = {
    "captured": PaymentOutcome.CAPTURED,
    "declined": PaymentOutcome.DECLINED,
    "cancelled": PaymentOutcome.CANCELLED,
    "expired": PaymentOutcome.CANCELLED,
}
REFUND_OUTCOME_BY_STATUS = {
    "succeeded": RefundOutcome.SUCCEEDED,
    "pending": RefundOutcome.SUBMITTED,
    "failed": RefundOutcome.FAILED,
}


class HostedCheckoutSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="HOSTED_CHECKOUT_")

    url: HttpsUrl
    api_key: SecretStr = Field(min_length=1)
    webhook_secret: SecretStr = Field(min_length=16)


class AcquirerBody(ApiModel):
    model_config = ConfigDict(coerce_numbers_to_str=True)


class PageBody(AcquirerBody):
    id: str
    page_url: HttpsUrl


class PaymentBody(AcquirerBody):
    id: str
    reference: str
    status: str
    amount: str
    currency: str
    transaction_id: str | None = None
    bank_reference: str | None = None
    authorization_code: str | None = None


class RefundBody(AcquirerBody):
    status: str


def build_result(body: PaymentBody) -> PaymentResult:
    return PaymentResult(
        reference=body.reference,
        amount_fils=parse_dinars(body.amount) if body.currency == CURRENCY else None,
        outcome=PAYMENT_OUTCOME_BY_STATUS.get(body.status, PaymentOutcome.UNRESOLVED),
        ids=GatewayIds(body.id, body.transaction_id, body.bank_reference, body.authorization_code),
    )


def parse_refund_outcome(body: RefundBody) -> RefundOutcome:
    if body.status not in REFUND_OUTCOME_BY_STATUS:
        raise GatewayError(f"refund status {body.status!r} is not recognised")
    return REFUND_OUTCOME_BY_STATUS[body.status]


class HostedCheckoutGateway:
    def __init__(self, settings: HostedCheckoutSettings, http_client: httpx.AsyncClient) -> None:
        self._settings = settings
        self._http_client = http_client

    async def initiate(self, request: PaymentRequest) -> PaymentPage:
        fields = {
            "reference": request.reference,
            "amount": format_dinars(request.amount_fils),
            "currency": CURRENCY,
            "method": request.method,
            "language": request.language,
            "webhookUrl": request.webhook_url,
            "returnUrl": request.return_url,
        }
        page = await self._call_api("POST", "/payments", PageBody, fields)
        return PaymentPage(gateway_ref=page.id, url=str(page.page_url))

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> PaymentResult:
        secret = self._settings.webhook_secret.get_secret_value().encode()
        expected_signature = hmac.digest(secret, body, "sha256").hex()
        signature = headers.get(SIGNATURE_HEADER, "").lower()
        if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
            raise InvalidWebhookError
        try:
            return build_result(PaymentBody.model_validate_json(body))
        except ValidationError:
            raise InvalidWebhookError from None

    def build_acknowledgement(self, return_url: str) -> str:
        return "OK"

    async def get_payment_result(self, attempt: PaymentAttempt) -> PaymentResult:
        path = f"/payments/{attempt.reference}"
        return build_result(await self._call_api("GET", path, PaymentBody))

    async def refund_payment(self, attempt: PaymentAttempt) -> RefundOutcome:
        path = f"/payments/{attempt.reference}/refund"
        fields = {"amount": format_dinars(attempt.amount_fils), "currency": CURRENCY}
        return parse_refund_outcome(await self._call_api("POST", path, RefundBody, fields))

    async def get_refund_outcome(self, attempt: PaymentAttempt) -> RefundOutcome:
        path = f"/payments/{attempt.reference}/refund"
        return parse_refund_outcome(await self._call_api("GET", path, RefundBody))

    async def _call_api(
        self,
        http_method: str,
        path: str,
        body_class: type[BodyT],
        fields: Mapping[str, str] | None = None,
    ) -> BodyT:
        request = self._http_client.build_request(
            http_method,
            str(self._settings.url).rstrip("/") + path,
            json=fields,
            headers={"Authorization": f"Bearer {self._settings.api_key.get_secret_value()}"},
        )
        response = await send_request(self._http_client, request)
        try:
            return body_class.model_validate_json(response.content)
        except ValidationError:
            raise GatewayError(f"response is not a valid {body_class.__name__}") from None
