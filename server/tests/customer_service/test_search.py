from datetime import timedelta

import pytest

from tests.support.requests import PHONE, fetch_booking, get_refusal, list_items, read_json
from tests.support.staff_requests import post_payment_action
from yamaa.adapters.payment_gateway import PaymentOutcome
from yamaa.models.bookings import Booking
from yamaa.models.payments import Payment


@pytest.fixture
async def booking(create_client, create_booking, get_row, update_row):
    """A booking with known identifiers, beside another user's booking."""
    booking = await create_booking(buyer=await create_client(name="أمل Haddad", phone=PHONE))
    await update_row(await get_row(Booking), ticket_code="K7M4QX92")
    await update_row(await get_row(Payment), reference="YM84K2P7", bank_reference="700123")
    await create_booking()
    return booking


@pytest.mark.parametrize("search", ["٥٥١٢ ٣٤٥٦", "امل haddad", "k7m4-qx92", " ym84k2p7", "٧٠٠١٢٣"])
async def test_search_finds_booking_and_payment(staff_client, booking, search):
    [found_booking] = await list_items(staff_client, "/staff/bookings", search=search)
    [found_payment] = await list_items(staff_client, "/staff/payments", search=search)

    assert (found_booking["id"], found_payment["id"]) == (booking["id"], booking["paymentId"])


@pytest.mark.usefixtures("booking")
@pytest.mark.parametrize(("path", "expected"), [("/staff/bookings", 4), ("/staff/payments", 5)])
async def test_query_count_is_fixed(staff_client, count_queries, path, expected):
    assert await count_queries(staff_client, path) == expected


async def test_detail_has_phone_and_attempts(staff_client, booking):
    detail = read_json(await staff_client.get(f"/staff/bookings/{booking['id']}"))

    assert detail["user"]["phone"] == PHONE
    assert [payment["actions"] for payment in detail["payments"]] == [["refund_payment"]]


async def test_recheck_turns_unreported_charge_into_ticket(
    client, staff_client, create_payment, gateway
):
    payment = await create_payment()
    gateway.complete_transaction(payment["reference"], PaymentOutcome.CAPTURED)

    read_json(await post_payment_action(staff_client, payment["id"], "recheck"))

    assert (await fetch_booking(client, payment["bookingId"]))["ticket"]


async def test_recheck_reports_gateway_outage(staff_client, create_payment, gateway):
    payment = await create_payment()
    gateway.is_available = False

    response = await post_payment_action(staff_client, payment["id"], "recheck")

    assert get_refusal(response) == (424, "inquiry_failed")


async def test_staff_cancel_unpaid_booking(staff_client, create_hold):
    response = await staff_client.post(f"/staff/bookings/{(await create_hold())['id']}/cancel")

    assert read_json(response)["cancellationReason"] == "staff_cancelled"


async def test_refund_inside_24_hours_cancels_booking(
    client, staff_client, create_session, create_booking
):
    booking = await create_booking(await create_session(starts_in=timedelta(hours=2)))

    read_json(await staff_client.post(f"/payments/{booking['paymentId']}/refund"))

    booking = await fetch_booking(client, booking["id"])
    assert (booking["status"], booking["refund"]["reason"]) == ("cancelled", "staff_cancelled")


async def test_uncaptured_payment_is_not_refunded(staff_client, create_payment):
    response = await staff_client.post(f"/payments/{(await create_payment())['id']}/refund")

    assert get_refusal(response) == (409, "payment_not_captured")
