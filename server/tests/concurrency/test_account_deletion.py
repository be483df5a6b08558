import asyncio

from tests.support.requests import post_booking, post_deletion
from yamaa.models.bookings import Booking
from yamaa.models.payments import Refund


async def test_checkouts_during_deletion_leave_no_ticket(client, create_session, list_rows):
    sessions = [await create_session(price_fils=0) for _ in range(8)]

    deletion, *_ = await asyncio.gather(
        post_deletion(client), *(post_booking(client, session) for session in sessions)
    )

    assert deletion.status_code == 204
    assert await list_rows(Booking, status="confirmed") == []


async def test_capture_during_deletion_ends_in_ticket_or_refund(
    client, create_payment, complete_payment, get_row, list_rows
):
    payment = await create_payment()

    deletion, _ = await asyncio.gather(post_deletion(client), complete_payment(payment))

    result = (deletion.status_code, (await get_row(Booking)).status, len(await list_rows(Refund)))
    assert result in [(204, "cancelled", 1), (409, "confirmed", 0)]
