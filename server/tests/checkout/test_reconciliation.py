from datetime import timedelta

import pytest

from yamaa.adapters.payment_gateway import PaymentOutcome
from yamaa.checkout.jobs import reconcile_payments
from yamaa.models.bookings import Booking, BookingStatus
from yamaa.models.payments import Payment, PaymentFailureReason, PaymentMethod, PaymentStatus
from yamaa.runtime import open_app_context


async def test_new_process_confirms_capture_whose_webhook_was_lost(
    create_payment, gateway, clock, context, get_row
):
    payment = await create_payment()
    gateway.complete_transaction(payment["reference"], PaymentOutcome.CAPTURED)
    clock.advance_time(timedelta(seconds=30))

    async with open_app_context(context.settings, context.adapters) as worker_context:
        await reconcile_payments(worker_context)

    assert (await get_row(Booking)).status is BookingStatus.CONFIRMED


@pytest.mark.parametrize(
    ("outcome", "expected_status"),
    [
        (PaymentOutcome.DECLINED, PaymentStatus.FAILED),
        (PaymentOutcome.CANCELLED, PaymentStatus.FAILED),
        (PaymentOutcome.UNRESOLVED, PaymentStatus.INITIATED),
    ],
)
async def test_inquiry_records_outcome(
    create_payment, gateway, clock, context, get_row, outcome, expected_status
):
    gateway.complete_transaction((await create_payment())["reference"], outcome)
    clock.advance_time(timedelta(seconds=30))

    await reconcile_payments(context)

    assert (await get_row(Payment)).status is expected_status


async def test_failed_inquiry_leaves_payment_initiated(
    create_payment, gateway, clock, context, get_row
):
    await create_payment()
    gateway.is_available = False
    clock.advance_time(timedelta(seconds=30))

    await reconcile_payments(context)

    assert (await get_row(Payment)).status is PaymentStatus.INITIATED


@pytest.mark.parametrize(
    ("age", "expected_delay"),
    [
        (timedelta(seconds=29), timedelta(seconds=1)),
        (timedelta(seconds=30), timedelta(seconds=30)),
        (timedelta(minutes=10), timedelta(minutes=5)),
        (timedelta(hours=48, seconds=-1), timedelta(hours=2)),
    ],
)
async def test_inquiries_back_off(create_payment, clock, context, get_row, age, expected_delay):
    await create_payment()
    clock.advance_time(age)

    await reconcile_payments(context)

    assert (await get_row(Payment)).next_inquiry_at == clock.get_time() + expected_delay


async def test_inquiries_end_after_48_hours(create_payment, clock, context, get_row):
    await create_payment()
    clock.advance_time(timedelta(hours=48))

    await reconcile_payments(context)

    assert (await get_row(Payment)).next_inquiry_at is None


async def test_attempt_that_never_got_page_fails(
    create_payment, clock, context, get_row, update_row
):
    await create_payment()
    await update_row(await get_row(Payment), page_url=None)
    clock.advance_time(timedelta(seconds=30))

    await reconcile_payments(context)

    assert (await get_row(Payment)).failure_reason is PaymentFailureReason.GATEWAY_UNAVAILABLE


async def test_attempt_without_gateway_stays_initiated(
    create_payment, remove_gateways, clock, context, get_row
):
    await create_payment()
    remove_gateways(PaymentMethod.KNET)
    clock.advance_time(timedelta(seconds=30))

    await reconcile_payments(context)

    assert (await get_row(Payment)).status is PaymentStatus.INITIATED


async def test_lost_capture_after_decline_confirms_booking(
    create_payment, complete_payment, gateway, clock, context, get_row
):
    payment = await create_payment()
    await complete_payment(payment, PaymentOutcome.DECLINED)
    gateway.complete_transaction(payment["reference"], PaymentOutcome.CAPTURED)
    clock.advance_time(timedelta(seconds=30))

    await reconcile_payments(context)

    assert (await get_row(Booking)).status is BookingStatus.CONFIRMED


async def test_inquiry_that_reports_another_amount_changes_nothing(
    create_payment, gateway, clock, context, get_row, update_row
):
    gateway.complete_transaction((await create_payment())["reference"], PaymentOutcome.CAPTURED)
    await update_row(await get_row(Payment), amount_fils=6000)
    clock.advance_time(timedelta(seconds=30))

    await reconcile_payments(context)

    assert (await get_row(Payment)).status is PaymentStatus.INITIATED
