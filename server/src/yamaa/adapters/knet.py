"""KNET's hosted payment page."""

from collections.abc import Mapping

import httpx
from pydantic import Field, SecretStr
from pydantic_settings import SettingsConfigDict

from yamaa.adapters import knet_encoding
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
from yamaa.core.settings import EnvironmentSettings
from yamaa.models.users import Language

PURCHASE_ACTION = "1"
REFUND_ACTION = "2"
INQUIRY_ACTION = "8"
KWD_CURRENCY_CODE = "414"

# Every other result, such as HOST TIMEOUT or FAILURE(SUSPECT), is unresolved.
FAILURE_OUTCOMES = {
    "NOT CAPTURED": PaymentOutcome.DECLINED,
    "DENIED BY RISK": PaymentOutcome.DECLINED,
    "CANCELED": PaymentOutcome.CANCELLED,
    "FAILURE(NOT CAPTURED)": PaymentOutcome.DECLINED,
    "FAILURE(DENIED BY RISK)": PaymentOutcome.DECLINED,
    "FAILURE(CANCELED)": PaymentOutcome.CANCELLED,
}
WEBHOOK_OUTCOMES = FAILURE_OUTCOMES | {"CAPTURED": PaymentOutcome.CAPTURED}
INQUIRY_OUTCOMES = WEBHOOK_OUTCOMES | {"SUCCESS": PaymentOutcome.CAPTURED}


class KnetSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="KNET_")

    url: HttpsUrl
    tranportal_id: str = Field(min_length=1)
    tranportal_password: SecretStr = Field(min_length=1)
    resource_key: SecretStr = Field(min_length=16, max_length=16)
    english_language_id: str = "EN"


def build_result(
    fields: Mapping[str, str], outcomes: Mapping[str, PaymentOutcome], *, is_verified: bool
) -> PaymentResult:
    return PaymentResult(
        reference=fields.get("trackid", ""),
        amount_fils=parse_dinars(fields.get("amt", "")),
        outcome=outcomes.get(fields.get("result", ""), PaymentOutcome.UNRESOLVED),
        ids=GatewayIds(
            gateway_ref=fields.get("paymentid") or fields.get("payid"),
            transaction_id=fields.get("tranid"),
            bank_reference=fields.get("ref"),
            authorization_code=fields.get("auth"),
        ),
        is_verified=is_verified,
    )


class KnetGateway:
    def __init__(self, settings: KnetSettings, http_client: httpx.AsyncClient) -> None:
        self._settings = settings
        self._http_client = http_client
        self._base_url = str(settings.url).rstrip("/")
        self._resource_key = settings.resource_key.get_secret_value()

    async def initiate(self, request: PaymentRequest) -> PaymentPage:
        """Build the page's URL. KNET is not called, and reports its own id with the result."""
        is_arabic = request.language is Language.AR
        urls = {"responseURL": request.webhook_url, "errorURL": request.return_url}
        fields = {
            **self._build_fields(PURCHASE_ACTION, request.reference, request.amount_fils),
            "currencycode": KWD_CURRENCY_CODE,
            "langid": "AR" if is_arabic else self._settings.english_language_id,
            **urls,
        }
        parameters = {
            "param": "paymentInit",
            "trandata": knet_encoding.encrypt_trandata(fields, self._resource_key),
            "tranportalId": self._settings.tranportal_id,
            **urls,
        }
        url = httpx.URL(f"{self._base_url}/kpg/PaymentHTTP.htm", params=parameters)
        return PaymentPage(gateway_ref=None, url=str(url))

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> PaymentResult:
        """Return an unverified result, because KNET's cipher has no integrity check."""
        try:
            fields = self._read_webhook_fields(body.decode().strip())
        except ValueError:
            raise InvalidWebhookError from None
        is_printable = all(value.isprintable() for value in fields.values())
        if not is_printable or not fields.get("trackid"):
            raise InvalidWebhookError
        return build_result(fields, WEBHOOK_OUTCOMES, is_verified=False)

    def build_acknowledgement(self, return_url: str) -> str:
        """Return the exact line without which KNET reverses the payment."""
        return f"REDIRECT={return_url}"

    async def get_payment_result(self, attempt: PaymentAttempt) -> PaymentResult:
        fields = {"trackid": attempt.reference} | await self._post_action(INQUIRY_ACTION, attempt)
        return build_result(fields, INQUIRY_OUTCOMES, is_verified=True)

    async def refund_payment(self, attempt: PaymentAttempt) -> RefundOutcome:
        result = (await self._post_action(REFUND_ACTION, attempt))["result"]
        if result == "CAPTURED":
            return RefundOutcome.SUCCEEDED
        if result in FAILURE_OUTCOMES:
            return RefundOutcome.FAILED
        raise GatewayError(f"refund result {result!r} is unresolved")

    async def get_refund_outcome(self, attempt: PaymentAttempt) -> RefundOutcome:
        raise GatewayError("KNET has no pending refunds to poll")

    def _read_webhook_fields(self, text: str) -> dict[str, str]:
        form = knet_encoding.parse_form(text) if "=" in text else {"trandata": text}
        if form.get("trandata"):
            return knet_encoding.decrypt_trandata(form["trandata"], self._resource_key)
        if "Error" in form or "ErrorText" in form:
            # Anyone can post an unencrypted error, so only its reference is read.
            return {"trackid": form.get("trackid", "")}
        raise ValueError("body has neither trandata nor an error")

    def _build_fields(self, action: str, reference: str, amount_fils: int) -> dict[str, str]:
        return {
            "id": self._settings.tranportal_id,
            "password": self._settings.tranportal_password.get_secret_value(),
            "action": action,
            "amt": format_dinars(amount_fils),
            "trackid": reference,
        }

    async def _post_action(self, action: str, attempt: PaymentAttempt) -> dict[str, str]:
        fields = self._build_fields(action, attempt.reference, attempt.amount_fils)
        lookup_fields = {"transid": attempt.reference, "udf5": "TrackID"}
        request = self._http_client.build_request(
            "POST",
            f"{self._base_url}/kpg/tranPipe.htm?param=tranInit",
            content=knet_encoding.build_xml_request(fields | lookup_fields),
            headers={"Content-Type": "application/xml"},
        )
        reply = knet_encoding.parse_xml_reply((await send_request(self._http_client, request)).text)
        if "result" not in reply:
            raise GatewayError("reply has no result element")
        return reply
