from enum import StrEnum, auto

import httpx
from pydantic import HttpUrl, field_validator

from yamaa.adapters import Adapters
from yamaa.adapters.clock import SystemClock
from yamaa.adapters.hosted_checkout import HostedCheckoutGateway, HostedCheckoutSettings
from yamaa.adapters.kannel import KannelSettings, KannelSmsSender
from yamaa.adapters.knet import KnetGateway, KnetSettings
from yamaa.adapters.payment_gateway import GATEWAY_TIMEOUT_SECONDS, PaymentGateway
from yamaa.adapters.smtp import SmtpEmailSender, SmtpSettings
from yamaa.adapters.websocket_push import WebSocketPushSender
from yamaa.core.settings import EnvironmentSettings, Settings, load_settings
from yamaa.models.payments import PaymentMethod

# Connecting times out before the whole call does, which proves that a refund was not sent.
GATEWAY_HTTP_TIMEOUT = httpx.Timeout(GATEWAY_TIMEOUT_SECONDS, connect=4, pool=2)


class ProductionSettings(Settings):
    @field_validator("public_url")
    @classmethod
    def require_https(cls, public_url: HttpUrl) -> HttpUrl:
        if public_url.scheme != "https":
            raise ValueError("URL must start with https://")
        return public_url


class GatewayName(StrEnum):
    KNET = auto()
    HOSTED_CHECKOUT = auto()


class GatewaySelection(EnvironmentSettings):
    payment_gateways: dict[PaymentMethod, GatewayName]


def create_gateway(name: GatewayName) -> PaymentGateway:
    http_client = httpx.AsyncClient(timeout=GATEWAY_HTTP_TIMEOUT)
    if name is GatewayName.KNET:
        return KnetGateway(load_settings(KnetSettings), http_client)
    return HostedCheckoutGateway(load_settings(HostedCheckoutSettings), http_client)


def create_production_adapters() -> Adapters:
    """Return the real adapters, configured from the environment."""
    gateway_names = load_settings(GatewaySelection).payment_gateways
    return Adapters(
        clock=SystemClock(),
        sms_sender=KannelSmsSender(load_settings(KannelSettings), httpx.AsyncClient()),
        email_sender=SmtpEmailSender(load_settings(SmtpSettings)),
        create_push_sender=WebSocketPushSender,
        payment_gateways={method: create_gateway(name) for method, name in gateway_names.items()},
    )
