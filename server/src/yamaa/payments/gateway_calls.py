"""Calls to a payment's gateway. The caller must hold no lock and no open transaction."""

import logging

from yamaa.adapters import Adapters
from yamaa.adapters.payment_gateway import (
    GatewayError,
    PaymentGateway,
    PaymentOutcome,
    PaymentPage,
    PaymentRequest,
    RefundOutcome,
)
from yamaa.dependencies import AppContext
from yamaa.models.payments import Payment, PaymentMethod, Refund, RefundStatus
from yamaa.models.users import Language
from yamaa.payments.errors import PaymentMethodUnavailableError
from yamaa.payments.urls import RETURN_PATH, WEBHOOK_PATH

logger = logging.getLogger(__name__)


def check_method_available(adapters: Adapters, method: PaymentMethod) -> None:
    if method not in adapters.payment_gateways:
        raise PaymentMethodUnavailableError(f"method {method} has no configured gateway")


def get_gateway(adapters: Adapters, method: PaymentMethod) -> PaymentGateway:
    check_method_available(adapters, method)
    return adapters.payment_gateways[method]


async def request_page(
    context: AppContext, payment: Payment, language: Language
) -> PaymentPage | None:
    """Return the page on which payment is paid, or None if the gateway gave none."""
    request = PaymentRequest(
        reference=payment.reference,
        amount_fils=payment.amount_fils,
        language=language,
        webhook_url=context.settings.build_public_url(WEBHOOK_PATH.format(method=payment.method)),
        return_url=context.settings.build_public_url(RETURN_PATH),
    )
    try:
        return await get_gateway(context.adapters, payment.method).initiate(request)
    except GatewayError as error:
        logger.error("Initiation of payment %s failed: %s", payment.reference, error)
        return None


async def request_payment_outcome(adapters: Adapters, payment: Payment) -> PaymentOutcome:
    try:
        return await get_gateway(adapters, payment.method).get_payment_outcome(payment)
    except (GatewayError, PaymentMethodUnavailableError) as error:
        logger.warning("Inquiry for payment %s failed: %s", payment.reference, error)
        return PaymentOutcome.UNRESOLVED


async def request_refund_outcome(adapters: Adapters, refund: Refund) -> RefundOutcome | None:
    """Poll the claimed refund if it is submitted, or else send it. None means no response."""
    gateway = get_gateway(adapters, refund.payment.method)
    try:
        if refund.status is RefundStatus.SUBMITTED:
            return await gateway.get_refund_outcome(refund.payment)
        return await gateway.refund_payment(refund.payment)
    except GatewayError as error:
        logger.error("Refund call for payment %s failed: %s", refund.payment.reference, error)
        return None
