import asyncio

from tests.support.requests import (
    count_statuses,
    post_cancellation,
    post_package_booking,
    read_json,
)
from yamaa.checkout.jobs import process_refunds
from yamaa.models.bookings import Booking
from yamaa.models.packages import CreditEntry, PackageOwnership
from yamaa.notifications.jobs import send_notifications


async def test_concurrent_bookings_spend_last_credit_once(
    client, create_session, buy_package, list_rows
):
    ownership = await buy_package(credits=1)
    sessions = [await create_session() for _ in range(4)]

    responses = await asyncio.gather(
        *(post_package_booking(client, session, ownership) for session in sessions)
    )

    assert count_statuses(responses) == {201: 1, 409: 3}
    assert len(await list_rows(Booking)) == 1


async def test_three_copies_of_webhook_grant_one_package(
    create_package_payment, complete_payment, get_row
):
    payment = await create_package_payment()

    responses = await asyncio.gather(*(complete_payment(payment) for _ in range(3)))

    assert count_statuses(responses) == {200: 3}
    assert (await get_row(CreditEntry)).change == 5


async def test_racing_cancellations_refund_once(
    client, staff_client, create_booking, context, gateway, list_violations
):
    booking = await create_booking()

    responses = await asyncio.gather(
        post_cancellation(client, booking),
        post_cancellation(client, booking),
        staff_client.post(f"/staff/sessions/{booking['session']['id']}/cancel"),
        staff_client.post(f"/payments/{booking['paymentId']}/refund"),
    )
    await process_refunds(context)

    [transaction] = gateway.transactions.values()
    assert count_statuses(responses) == {200: 4}
    assert (transaction.refunded_fils, await list_violations()) == (5000, [])


async def test_package_is_either_used_or_refunded(
    client, staff_client, create_session, create_package_payment, complete_payment, list_violations
):
    session = await create_session()
    payment = await create_package_payment(discount_pct=100)
    await complete_payment(payment)

    responses = await asyncio.gather(
        post_package_booking(client, session, payment["packageOwnership"]),
        staff_client.post(f"/payments/{payment['id']}/refund"),
    )

    assert (count_statuses(responses)[409], await list_violations()) == (1, [])


async def test_sessions_that_share_packages_cancel_without_deadlock(
    client, staff_client, create_session, buy_package, list_rows
):
    sessions = [await create_session() for _ in range(2)]
    ownerships = [await buy_package() for _ in range(3)]
    for session, booking_order in zip(sessions, (ownerships, ownerships[::-1]), strict=True):
        for ownership in booking_order:
            read_json(await post_package_booking(client, session, ownership))

    await asyncio.gather(
        *(staff_client.post(f"/staff/sessions/{session.id}/cancel") for session in sessions)
    )

    assert len(await list_rows(PackageOwnership, credits_left=5)) == 3


async def test_concurrent_workers_send_notification_once(client, create_booking, context, sender):
    await post_cancellation(client, await create_booking())

    await asyncio.gather(*(send_notifications(context) for _ in range(4)))

    assert len(sender.messages) == 1
