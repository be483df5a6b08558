from dataclasses import replace

import pytest

from dev.fakes.gateway import SIGNATURE_HEADER, build_webhook
from tests.support.requests import get_refusal, post_webhook, read_json
from yamaa.adapters.payment_gateway import PaymentOutcome, PaymentResult
from yamaa.models.payments import Payment, PaymentStatus, Refund


@pytest.mark.parametrize("headers", [{}, {SIGNATURE_HEADER: "0" * 64}])
async def test_webhook_without_valid_signature_is_rejected(
    guest_client, create_payment, gateway, get_row, headers
):
    payment = await create_payment()
    webhook = gateway.complete_transaction(payment["reference"], PaymentOutcome.CAPTURED)

    response = await post_webhook(guest_client, replace(webhook, headers=headers))

    assert get_refusal(response) == (400, "invalid_webhook")
    assert (await get_row(Payment)).status is PaymentStatus.INITIATED


@pytest.mark.parametrize(
    ("method", "overrides"),
    [
        ("knet", {"amount_fils": 4999}),
        ("knet", {"amount_fils": 5001}),
        ("knet", {"reference": "YMUNKNOWN"}),
        ("card", {}),
    ],
)
async def test_signed_webhook_that_differs_from_attempt_is_rejected(
    guest_client, create_payment, get_row, method, overrides
):
    payment = await create_payment()
    result = PaymentResult(payment["reference"], payment["amountFils"], PaymentOutcome.CAPTURED)
    webhook = build_webhook(f"/payments/webhooks/{method}", replace(result, **overrides))

    response = await post_webhook(guest_client, webhook)

    assert get_refusal(response) == (400, "invalid_webhook")
    assert (await get_row(Payment)).status is PaymentStatus.INITIATED


async def test_accepted_webhook_gets_gateway_acknowledgement(create_payment, complete_payment):
    response = await complete_payment(await create_payment())

    assert (response.status_code, response.text) == (200, "OK")


async def test_repeated_webhook_changes_nothing(
    client, create_payment, complete_payment, list_rows
):
    payment = await create_payment()
    await complete_payment(payment)
    booking = read_json(await client.get(f"/bookings/{payment['bookingId']}"))

    await complete_payment(payment)

    assert read_json(await client.get(f"/bookings/{booking['id']}")) == booking
    assert await list_rows(Refund) == []
