from datetime import timedelta

import pytest

from tests.support.requests import fetch_booking, list_items, post_package_booking, read_json
from tests.support.staff_requests import post_payment_action
from yamaa.adapters.payment_gateway import RefundOutcome
from yamaa.checkout.jobs import process_refunds
from yamaa.models.bookings import Booking
from yamaa.models.notifications import Notification


@pytest.fixture
async def session(create_session):
    return await create_session(capacity=10, starts_in=timedelta(hours=5))


@pytest.fixture
def cancel_session(staff_client, session):
    async def cancel_session():
        read_json(await staff_client.post(f"/staff/sessions/{session.id}/cancel"))

    return cancel_session


@pytest.fixture
async def refused_transaction(
    session, create_client, create_booking, cancel_session, gateway, context
):
    """The third of ten payments of a cancelled session. The gateway refused only its refund."""
    for _ in range(10):
        await create_booking(session, buyer=await create_client())
    transaction = list(gateway.transactions.values())[2]
    transaction.refund_outcome = RefundOutcome.FAILED
    await cancel_session()
    await process_refunds(context)
    return transaction


async def test_preview_totals_people_money_and_credits(
    client, staff_client, session, create_client, create_booking, create_hold, buy_package
):
    await create_booking(session, qty=2)
    await post_package_booking(client, session, await buy_package(), qty=3)
    await create_hold(session, buyer=await create_client())

    response = await staff_client.get(f"/staff/sessions/{session.id}/cancellation-preview")

    assert read_json(response) == {
        "personCount": 2,
        "placeCount": 5,
        "teamCount": 0,
        "holdCount": 1,
        "refundFils": 10_000,
        "credits": 3,
    }


async def test_refused_refund_does_not_stop_others(staff_client, refused_transaction, list_rows):
    [payment] = await list_items(staff_client, "/staff/payments", needsAttention=True)

    statuses = sorted(booking.status for booking in await list_rows(Booking))
    assert statuses == ["cancelled"] + ["refunded"] * 9
    assert payment["reference"] == refused_transaction.request.reference


async def test_retry_pays_only_refused_refund(staff_client, refused_transaction, gateway, context):
    [payment] = await list_items(staff_client, "/staff/payments", needsAttention=True)
    refused_transaction.refund_outcome = RefundOutcome.SUCCEEDED

    await post_payment_action(staff_client, payment["id"], "refund/retry")
    await process_refunds(context)

    assert {transaction.refunded_fils for transaction in gateway.transactions.values()} == {5000}


async def test_credits_are_returned(client, session, buy_package, cancel_session, get_credits_left):
    ownership = await buy_package()
    read_json(await post_package_booking(client, session, ownership, qty=3))

    await cancel_session()

    assert await get_credits_left(ownership) == 5


async def test_capture_for_ended_hold_is_refunded(
    client, session, create_payment, complete_payment, cancel_session
):
    payment = await create_payment(session)
    await cancel_session()

    await complete_payment(payment)

    booking = await fetch_booking(client, payment["bookingId"])
    assert (booking["ticket"], booking["refund"]["status"]) == (None, "queued")


async def test_repeated_cancellation_notifies_once(
    session, create_booking, cancel_session, get_row
):
    await create_booking(session)

    await cancel_session()
    await cancel_session()

    assert (await get_row(Notification)).kind == "session_cancelled"
