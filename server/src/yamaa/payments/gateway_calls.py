"""Calls to a payment's gateway. The caller must hold no lock and no open transaction."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from yamaa.adapters import Adapters
from yamaa.adapters.payment_gateway import (
    GATEWAY_TIMEOUT_SECONDS,
    GatewayError,
    GatewayUnreachableError,
    PaymentGateway,
    PaymentPage,
    PaymentRequest,
    PaymentResult,
    RefundOutcome,
)
from yamaa.dependencies import AppContext
from yamaa.models.payments import Payment, PaymentMethod, Refund, RefundStatus
from yamaa.models.users import Language
from yamaa.payments.attempts import matches_attempt
from yamaa.payments.errors import PaymentMethodUnavailableError
from yamaa.payments.urls import RETURN_PATH, WEBHOOK_PATH

logger = logging.getLogger(__name__)

REFUND_STATUS_BY_OUTCOME = {
    RefundOutcome.SUCCEEDED: RefundStatus.SUCCEEDED,
    RefundOutcome.FAILED: RefundStatus.FAILED,
    RefundOutcome.SUBMITTED: RefundStatus.SUBMITTED,
}


@asynccontextmanager
async def limit_call_duration() -> AsyncIterator[None]:
    """Bound a whole call. An HTTP client's timeout restarts with each chunk of the response."""
    try:
        async with asyncio.timeout(GATEWAY_TIMEOUT_SECONDS):
            yield
    except TimeoutError:
        raise GatewayError(f"call exceeded {GATEWAY_TIMEOUT_SECONDS} s") from None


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
        method=payment.method,
        language=language,
        webhook_url=context.settings.build_public_url(WEBHOOK_PATH.format(method=payment.method)),
        return_url=context.settings.build_public_url(RETURN_PATH),
    )
    try:
        async with limit_call_duration():
            return await get_gateway(context.adapters, payment.method).initiate(request)
    except GatewayError as error:
        logger.error("Initiation of payment %s failed: %s", payment.reference, error)
        return None


async def request_payment_result(adapters: Adapters, payment: Payment) -> PaymentResult | None:
    """Return the gateway's result for payment, or None if it gave no usable one."""
    try:
        async with limit_call_duration():
            result = await get_gateway(adapters, payment.method).get_payment_result(payment)
    except (GatewayError, PaymentMethodUnavailableError) as error:
        logger.warning("Inquiry for payment %s failed: %s", payment.reference, error)
        return None
    if not matches_attempt(result, payment):
        logger.error("Inquiry for payment %s gave another reference or amount", payment.reference)
        return None
    return result


async def request_refund_status(adapters: Adapters, refund: Refund) -> RefundStatus:
    """Poll the claimed refund if it is submitted, or else send it, and return its next status."""
    gateway = get_gateway(adapters, refund.payment.method)
    is_submitted = refund.status is RefundStatus.SUBMITTED
    call_gateway = gateway.get_refund_outcome if is_submitted else gateway.refund_payment
    try:
        async with limit_call_duration():
            return REFUND_STATUS_BY_OUTCOME[await call_gateway(refund.payment)]
    except GatewayError as error:
        logger.error("Refund call for payment %s failed: %s", refund.payment.reference, error)
        was_never_sent = isinstance(error, GatewayUnreachableError) and not is_submitted
        return RefundStatus.FAILED if was_never_sent else refund.status
