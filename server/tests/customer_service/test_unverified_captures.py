"""Captures that, like KNET's, come from an unsigned webhook and need an inquiry."""

from datetime import timedelta

import pytest

from tests.support.requests import fetch_booking, get_refusal, list_items, post_webhook, read_json
from tests.support.staff_requests import post_payment_action
from yamaa.adapters.payment_gateway import PaymentOutcome
from yamaa.checkout.jobs import process_refunds, reconcile_payments


@pytest.fixture
async def payment(guest_client, create_payment, gateway):
    payment = await create_payment()
    webhook = gateway.build_unverified_webhook(payment["reference"], PaymentOutcome.CAPTURED)
    await post_webhook(guest_client, webhook)
    return payment


@pytest.fixture
def answer_inquiry(payment, gateway, clock, context):
    async def answer_inquiry(outcome, delay=timedelta(minutes=1)):
        gateway.complete_transaction(payment["reference"], outcome)
        clock.advance_time(delay)
        await reconcile_payments(context)
        await process_refunds(context)

    return answer_inquiry


@pytest.mark.parametrize(
    ("outcome", "delay_minutes", "expected_reasons"),
    [
        (PaymentOutcome.CAPTURED, 60, []),
        (PaymentOutcome.DECLINED, 1, ["capture_mismatch"]),
        (PaymentOutcome.UNRESOLVED, 59, []),
        (PaymentOutcome.UNRESOLVED, 60, ["capture_unverified"]),
    ],
)
async def test_unconfirmed_capture_is_shown_to_staff(
    staff_client, answer_inquiry, outcome, delay_minutes, expected_reasons
):
    await answer_inquiry(outcome, timedelta(minutes=delay_minutes))

    payments = await list_items(staff_client, "/staff/payments", needsAttention=True)

    assert [payment["attentionReason"] for payment in payments] == expected_reasons


@pytest.mark.parametrize(
    ("outcome", "expected_fils"),
    [(PaymentOutcome.CAPTURED, 5000), (PaymentOutcome.DECLINED, 0), (PaymentOutcome.UNRESOLVED, 0)],
)
async def test_only_confirmed_capture_is_refunded(
    client, payment, answer_inquiry, gateway, outcome, expected_fils
):
    read_json(await client.post(f"/bookings/{payment['bookingId']}/cancel"))

    await answer_inquiry(outcome)

    assert gateway.transactions[payment["reference"]].refunded_fils == expected_fils


async def test_mismatch_alone_keeps_ticket(client, payment, answer_inquiry):
    await answer_inquiry(PaymentOutcome.DECLINED)

    assert (await fetch_booking(client, payment["bookingId"]))["ticket"]


async def test_void_cancels_booking_without_refund(client, staff_client, payment, answer_inquiry):
    await answer_inquiry(PaymentOutcome.DECLINED)

    voided_payment = read_json(await post_payment_action(staff_client, payment["id"], "void"))

    booking = await fetch_booking(client, payment["bookingId"])
    assert (booking["cancellationReason"], voided_payment["refund"]) == ("payment_voided", None)


async def test_capture_confirmed_after_void_is_refunded(
    staff_client, payment, answer_inquiry, gateway
):
    await answer_inquiry(PaymentOutcome.DECLINED)
    await post_payment_action(staff_client, payment["id"], "void")

    await answer_inquiry(PaymentOutcome.CAPTURED)

    assert gateway.transactions[payment["reference"]].refunded_fils == 5000


async def test_confirmed_capture_cannot_be_voided(staff_client, payment, answer_inquiry):
    await answer_inquiry(PaymentOutcome.CAPTURED)

    response = await post_payment_action(staff_client, payment["id"], "void")

    assert get_refusal(response) == (409, "payment_action_unavailable")


async def test_staff_verification_clears_mismatch(staff_client, payment, answer_inquiry):
    await answer_inquiry(PaymentOutcome.DECLINED)

    response = await post_payment_action(staff_client, payment["id"], "verify")

    assert read_json(response)["attentionReason"] is None
