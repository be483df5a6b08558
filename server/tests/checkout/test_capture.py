from datetime import timedelta

import pytest

from tests.support.requests import post_payment, read_json
from yamaa.adapters.payment_gateway import PaymentOutcome
from yamaa.models.bookings import Booking, BookingStatus, Reminder
from yamaa.models.catalog import ActivitySession
from yamaa.models.payments import Payment, PaymentStatus


async def test_capture_confirms_booking_with_ticket(client, create_payment, complete_payment):
    payment = await create_payment()

    await complete_payment(payment)

    booking = read_json(await client.get(f"/bookings/{payment['bookingId']}"))
    assert booking["status"] == "confirmed"
    assert len(booking["ticket"]["code"]) == 8


async def test_capture_moves_held_places_to_booked(create_payment, complete_payment, get_row):
    payment = await create_payment(qty=3)

    await complete_payment(payment)

    session = await get_row(ActivitySession)
    assert (session.held_count, session.booked) == (0, 3)


async def test_capture_schedules_reminder_at_user_lead_time(
    user, update_row, create_session, create_payment, complete_payment, get_row
):
    await update_row(user, reminder_lead_min=60)
    session = await create_session()
    payment = await create_payment(session)

    await complete_payment(payment)

    reminder = await get_row(Reminder)
    assert reminder.send_at == session.starts_at - timedelta(minutes=60)


@pytest.mark.parametrize("outcome", [PaymentOutcome.DECLINED, PaymentOutcome.CANCELLED])
async def test_failed_payment_leaves_booking_pending(
    create_payment, complete_payment, get_row, outcome
):
    payment = await create_payment()

    await complete_payment(payment, outcome)

    assert (await get_row(Payment)).status is PaymentStatus.FAILED
    assert (await get_row(Booking)).status is BookingStatus.PENDING_PAYMENT


async def test_unresolved_outcome_leaves_payment_initiated(
    create_payment, complete_payment, get_row
):
    payment = await create_payment()

    await complete_payment(payment, PaymentOutcome.UNRESOLVED)

    assert (await get_row(Payment)).status is PaymentStatus.INITIATED


async def test_failure_after_capture_changes_nothing(create_payment, complete_payment, get_row):
    payment = await create_payment()
    await complete_payment(payment)

    await complete_payment(payment, PaymentOutcome.DECLINED)

    assert (await get_row(Payment)).status is PaymentStatus.CAPTURED


async def test_capture_after_failure_confirms_booking(create_payment, complete_payment, get_row):
    payment = await create_payment()
    await complete_payment(payment, PaymentOutcome.DECLINED)

    await complete_payment(payment)

    assert (await get_row(Booking)).status is BookingStatus.CONFIRMED


async def test_second_attempt_confirms_booking_after_decline(
    client, create_payment, complete_payment, get_row
):
    declined_payment = await create_payment()
    await complete_payment(declined_payment, PaymentOutcome.DECLINED)
    second_payment = read_json(await post_payment(client, declined_payment["bookingId"], "card"))

    await complete_payment(second_payment)

    assert (await get_row(Booking)).status is BookingStatus.CONFIRMED
