import asyncio
from datetime import timedelta

from tests.support.requests import (
    IDEMPOTENCY_KEY,
    count_statuses,
    post_booking,
    post_payment,
    read_json,
)
from yamaa.bookings.jobs import expire_holds
from yamaa.checkout.jobs import process_refunds, reconcile_payments
from yamaa.models.bookings import Booking, Reminder
from yamaa.models.catalog import ActivitySession
from yamaa.models.payments import Refund


async def test_four_presses_of_pay_create_one_booking_and_one_page(
    client, create_session, gateway, list_rows
):
    session = await create_session()

    async def press_pay():
        hold = read_json(await post_booking(client, session, idempotency_key=IDEMPOTENCY_KEY))
        return await post_payment(client, hold["id"], idempotency_key=IDEMPOTENCY_KEY)

    responses = await asyncio.gather(*(press_pay() for _ in range(4)))

    assert count_statuses(responses) == {201: 4}
    assert len(await list_rows(Booking)) == 1
    assert len(gateway.transactions) == 1


async def test_concurrent_retries_with_one_key_return_one_attempt(client, create_hold):
    hold = await create_hold()

    responses = await asyncio.gather(
        *(post_payment(client, hold["id"], idempotency_key=IDEMPOTENCY_KEY) for _ in range(4))
    )

    assert len({read_json(response)["id"] for response in responses}) == 1


async def test_three_copies_of_webhook_issue_one_ticket(
    create_payment, complete_payment, list_rows
):
    payment = await create_payment()

    responses = await asyncio.gather(*(complete_payment(payment) for _ in range(3)))

    assert count_statuses(responses) == {200: 3}
    assert len(await list_rows(Booking, status="confirmed")) == 1
    assert len(await list_rows(Reminder)) == 1
    assert await list_rows(Refund) == []


async def test_concurrent_captures_of_two_attempts_refund_one(
    client, create_hold, complete_payment, list_rows
):
    hold = await create_hold()
    payments = [read_json(await post_payment(client, hold["id"])) for _ in range(2)]

    await asyncio.gather(*(complete_payment(payment) for payment in payments))

    assert len(await list_rows(Booking, status="confirmed")) == 1
    assert len(await list_rows(Refund)) == 1


async def test_webhook_inquiry_and_expiry_count_booking_once(
    create_payment, complete_payment, clock, context, get_row
):
    payment = await create_payment(qty=2)
    clock.advance_time(timedelta(minutes=10))

    await asyncio.gather(
        complete_payment(payment), reconcile_payments(context), expire_holds(context)
    )

    session = await get_row(ActivitySession)
    assert (await get_row(Booking)).status == "confirmed"
    assert (session.held_count, session.booked) == (0, 2)


async def test_late_captures_for_one_place_confirm_one(
    create_client, create_session, create_payment, complete_payment, clock, list_rows
):
    session = await create_session(capacity=1)
    payments = []
    for _ in range(4):
        payments.append(await create_payment(session, buyer=await create_client()))
        clock.advance_time(timedelta(minutes=10))

    await asyncio.gather(*(complete_payment(payment) for payment in payments))

    assert len(await list_rows(Booking, status="confirmed")) == 1
    assert len(await list_rows(Refund)) == 3


async def test_concurrent_workers_send_refund_once(payment_with_queued_refund, context, gateway):
    await asyncio.gather(*(process_refunds(context) for _ in range(4)))

    assert gateway.transactions[payment_with_queued_refund["reference"]].refunded_fils == 5000
