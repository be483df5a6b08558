"""Captures for a booking that no longer awaits payment."""

from datetime import timedelta

import pytest

from tests.support.requests import post_payment, read_json
from yamaa.bookings.jobs import expire_holds
from yamaa.checkout.jobs import process_refunds
from yamaa.models.bookings import Booking, BookingStatus
from yamaa.models.catalog import Activity, ActivitySession
from yamaa.models.payments import Refund, RefundReason


@pytest.fixture(params=[True, False], ids=["worker-running", "worker-stopped"])
def advance_past_expiry(request, context, clock):
    async def advance_past_expiry():
        clock.advance_time(timedelta(minutes=12))
        if request.param:
            await expire_holds(context)

    return advance_past_expiry


@pytest.fixture
def capture_payment(complete_payment, context, gateway, get_row):
    """Capture payment, and return its booking's status and the fils that the gateway refunded."""

    async def capture_payment(payment):
        await complete_payment(payment)
        await process_refunds(context)
        booking = await get_row(Booking, id=payment["bookingId"])
        return booking.status, gateway.transactions[payment["reference"]].refunded_fils

    return capture_payment


async def test_late_capture_with_room_confirms_booking_once(
    create_payment, advance_past_expiry, capture_payment, get_row
):
    payment = await create_payment(qty=8)
    await advance_past_expiry()

    assert await capture_payment(payment) == ("confirmed", 0)
    session = await get_row(ActivitySession)
    assert (session.held_count, session.booked) == (0, 8)


async def test_late_capture_after_resale_is_refunded(
    create_client,
    create_session,
    create_payment,
    create_booking,
    advance_past_expiry,
    capture_payment,
    get_row,
):
    session = await create_session(capacity=1)
    payment = await create_payment(session)
    await advance_past_expiry()
    other_booking = await create_booking(session, buyer=await create_client())

    assert await capture_payment(payment) == ("refunded", 5000)
    assert (await get_row(Booking, id=other_booking["id"])).status is BookingStatus.CONFIRMED


async def test_late_capture_takes_place_of_another_overdue_hold(
    create_client, create_session, create_payment, create_hold, advance_past_expiry, capture_payment
):
    session = await create_session(capacity=1)
    payment = await create_payment(session)
    await advance_past_expiry()
    await create_hold(session, buyer=await create_client())
    await advance_past_expiry()

    assert await capture_payment(payment) == ("confirmed", 0)


async def test_late_capture_after_user_booked_again_is_refunded(
    create_session, create_payment, create_booking, advance_past_expiry, capture_payment
):
    session = await create_session()
    payment = await create_payment(session)
    await advance_past_expiry()
    await create_booking(session)

    assert await capture_payment(payment) == ("refunded", 5000)


async def test_late_capture_of_additional_booking_is_confirmed(
    create_session, create_payment, create_booking, advance_past_expiry, capture_payment
):
    session = await create_session()
    await create_booking(session)
    payment = await create_payment(session)
    await advance_past_expiry()

    assert await capture_payment(payment) == ("confirmed", 0)


@pytest.mark.parametrize("capture_order", [(0, 1), (1, 0)])
async def test_late_captures_of_two_successive_holds_confirm_one(
    create_session, create_payment, advance_past_expiry, capture_payment, capture_order
):
    session = await create_session()
    payments = []
    for _ in range(2):
        payments.append(await create_payment(session))
        await advance_past_expiry()

    results = [await capture_payment(payments[index]) for index in capture_order]

    assert results == [("confirmed", 0), ("refunded", 5000)]


async def test_late_capture_after_start_is_refunded(
    create_session, create_payment, advance_past_expiry, capture_payment
):
    payment = await create_payment(await create_session(starts_in=timedelta(minutes=11)))
    await advance_past_expiry()

    assert await capture_payment(payment) == ("refunded", 5000)


@pytest.mark.parametrize(
    ("model", "changes"),
    [
        (Activity, {"audience": "men"}),
        (Activity, {"age_min": 60}),
        (Activity, {"published": False}),
        (ActivitySession, {"status": "cancelled"}),
    ],
)
async def test_late_capture_for_unbookable_session_is_refunded(
    create_payment, advance_past_expiry, capture_payment, get_row, update_row, model, changes
):
    payment = await create_payment()
    await advance_past_expiry()
    await update_row(await get_row(model), **changes)

    assert await capture_payment(payment) == ("refunded", 5000)


async def test_capture_for_released_hold_is_refunded(client, create_payment, capture_payment):
    payment = await create_payment()
    await client.post(f"/bookings/{payment['bookingId']}/release")

    assert await capture_payment(payment) == ("refunded", 5000)


async def test_capture_for_replaced_hold_is_refunded(
    create_session, create_payment, create_hold, capture_payment
):
    session = await create_session()
    payment = await create_payment(session)
    await create_hold(session, qty=2)

    assert await capture_payment(payment) == ("refunded", 5000)


async def test_second_capture_is_refunded_alone(client, create_payment, capture_payment, get_row):
    first_payment = await create_payment()
    second_payment = read_json(await post_payment(client, first_payment["bookingId"], "card"))
    await capture_payment(first_payment)

    assert await capture_payment(second_payment) == ("confirmed", 5000)
    assert (await get_row(Refund)).reason is RefundReason.DUPLICATE_CAPTURE
