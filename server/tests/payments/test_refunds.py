from datetime import timedelta

import pytest

from tests.support.requests import read_json
from yamaa.adapters.payment_gateway import RefundOutcome
from yamaa.checkout.jobs import process_refunds
from yamaa.models.bookings import Booking
from yamaa.models.payments import Payment, PaymentMethod, Refund, RefundStatus


@pytest.fixture
def transaction(payment_with_queued_refund, gateway):
    return gateway.transactions[payment_with_queued_refund["reference"]]


async def test_payment_shows_its_refund(client, payment_with_queued_refund):
    payment = read_json(await client.get(f"/payments/{payment_with_queued_refund['id']}"))

    assert (payment["refund"]["status"], payment["refund"]["reason"]) == ("queued", "late_capture")


@pytest.mark.parametrize(
    ("outcome", "expected_statuses"),
    [
        (RefundOutcome.SUCCEEDED, ["succeeded", "refunded", "refunded"]),
        (RefundOutcome.FAILED, ["failed", "captured", "cancelled"]),
        (RefundOutcome.SUBMITTED, ["submitted", "captured", "cancelled"]),
        pytest.param(None, ["unknown", "captured", "cancelled"], id="timeout"),
    ],
)
async def test_refund_outcome_is_recorded(
    transaction, context, get_row, outcome, expected_statuses
):
    transaction.refund_outcome = outcome

    await process_refunds(context)

    statuses = [(await get_row(model)).status for model in (Refund, Payment, Booking)]
    assert statuses == expected_statuses


@pytest.mark.parametrize(
    ("outcome", "expected_fils"),
    [
        (RefundOutcome.SUCCEEDED, 5000),
        (RefundOutcome.SUBMITTED, 5000),
        (RefundOutcome.FAILED, 0),
        pytest.param(None, 5000, id="timeout"),
    ],
)
async def test_refund_is_never_sent_again(transaction, context, clock, outcome, expected_fils):
    transaction.refund_outcome = outcome
    await process_refunds(context)
    transaction.refund_outcome = RefundOutcome.SUCCEEDED
    clock.advance_time(timedelta(days=1))

    await process_refunds(context)

    assert transaction.refunded_fils == expected_fils


@pytest.mark.parametrize(
    ("polled_outcome", "expected_status"),
    [
        (RefundOutcome.SUCCEEDED, "succeeded"),
        (RefundOutcome.FAILED, "failed"),
        (RefundOutcome.SUBMITTED, "submitted"),
        pytest.param(None, "submitted", id="timeout"),
    ],
)
async def test_submitted_refund_is_polled(
    transaction, context, clock, get_row, polled_outcome, expected_status
):
    transaction.refund_outcome = RefundOutcome.SUBMITTED
    await process_refunds(context)
    transaction.refund_outcome = polled_outcome
    clock.advance_time(timedelta(minutes=15))

    await process_refunds(context)

    assert (await get_row(Refund)).status == expected_status


@pytest.mark.usefixtures("payment_with_queued_refund")
async def test_unknown_status_is_committed_before_gateway_call(
    context, gateway, get_row, monkeypatch
):
    observed_statuses = []

    async def record_status(attempt):
        observed_statuses.append((await get_row(Refund)).status)
        return RefundOutcome.SUCCEEDED

    monkeypatch.setattr(gateway, "refund_payment", record_status)

    await process_refunds(context)

    assert observed_statuses == [RefundStatus.UNKNOWN]


@pytest.mark.usefixtures("payment_with_queued_refund")
async def test_refund_stays_queued_while_its_method_has_no_gateway(
    context, remove_gateways, get_row
):
    remove_gateways(PaymentMethod.KNET)

    await process_refunds(context)

    assert (await get_row(Refund)).status is RefundStatus.QUEUED


async def test_capture_webhook_after_refund_changes_nothing(
    payment_with_queued_refund, complete_payment, context, get_row
):
    await process_refunds(context)

    await complete_payment(payment_with_queued_refund)

    assert (await get_row(Payment)).status == "refunded"


@pytest.mark.usefixtures("payment_with_queued_refund")
async def test_refund_that_never_reached_gateway_is_failed(context, gateway, get_row):
    gateway.is_available = False

    await process_refunds(context)

    assert (await get_row(Refund)).status is RefundStatus.FAILED
