"""What every PaymentGateway must do."""

import pytest

from tests.support.banks import ATTEMPT, REQUEST, AcquirerBank, FakeBank, KnetBank
from yamaa.adapters.payment_gateway import (
    GatewayError,
    GatewayUnreachableError,
    InvalidWebhookError,
    PaymentOutcome,
    RefundOutcome,
)


@pytest.fixture(params=[KnetBank, AcquirerBank, FakeBank])
async def bank(request):
    bank = request.param()
    await bank.gateway.initiate(REQUEST)
    return bank


async def test_initiate_returns_https_page(bank):
    assert (await bank.gateway.initiate(REQUEST)).url.startswith("https://")


@pytest.mark.parametrize("outcome", PaymentOutcome)
async def test_webhook_reports_result(bank, outcome):
    result = bank.gateway.parse_webhook(*bank.complete_payment(outcome))

    assert (result.reference, result.amount_fils, result.outcome) == ("T1", 5000, outcome)


@pytest.mark.parametrize("outcome", PaymentOutcome)
async def test_inquiry_reports_result(bank, outcome):
    bank.complete_payment(outcome)

    result = await bank.gateway.get_payment_result(ATTEMPT)

    assert (result.reference, result.amount_fils, result.outcome) == ("T1", 5000, outcome)
    assert result.is_verified


async def test_webhook_and_inquiry_report_same_gateway_ref(bank):
    webhook_result = bank.gateway.parse_webhook(*bank.complete_payment(PaymentOutcome.DECLINED))

    inquiry_result = await bank.gateway.get_payment_result(ATTEMPT)

    assert webhook_result.ids.gateway_ref
    assert inquiry_result.ids.gateway_ref == webhook_result.ids.gateway_ref


async def test_truncated_webhook_is_invalid(bank):
    body, headers = bank.complete_payment(PaymentOutcome.CAPTURED)

    with pytest.raises(InvalidWebhookError):
        bank.gateway.parse_webhook(body[:-2], headers)


@pytest.mark.parametrize(
    "body", [b"", b"\xff\x00", b"00" * 32, b"result=CAPTURED&trackid=T1&amt=5.000"]
)
async def test_webhook_made_without_secret_is_invalid(bank, body):
    with pytest.raises(InvalidWebhookError):
        bank.gateway.parse_webhook(body, {"x-signature": "0" * 64})


@pytest.mark.parametrize("outcome", [RefundOutcome.SUCCEEDED, RefundOutcome.FAILED])
async def test_refund_reports_outcome(bank, outcome):
    bank.set_refund_outcome(outcome)

    assert await bank.gateway.refund_payment(ATTEMPT) is outcome


async def test_refund_timeout_is_not_reported_as_unsent(bank):
    bank.set_refund_outcome(None)

    with pytest.raises(GatewayError) as failure:
        await bank.gateway.refund_payment(ATTEMPT)

    assert failure.type is GatewayError


async def test_refused_connection_is_reported_as_unsent(bank):
    bank.refuse_connections()

    with pytest.raises(GatewayUnreachableError):
        await bank.gateway.refund_payment(ATTEMPT)
