from datetime import date, timedelta
from uuid import uuid4

import pytest

from tests.support.requests import IDEMPOTENCY_KEY, get_refusal, post_booking, read_json
from tests.support.times import parse_kuwait_time
from yamaa.models.bookings import Booking, Reminder
from yamaa.models.catalog import ActivitySession
from yamaa.models.payments import Payment, PaymentMethod


async def test_priced_booking_is_ten_minute_hold_without_ticket(client, create_session):
    booking = read_json(await post_booking(client, await create_session()))

    assert (booking["status"], booking["ticket"]) == ("pending_payment", None)
    assert booking["holdExpiresAt"] == "2027-01-11T09:10:00Z"


@pytest.mark.parametrize(("price_fils", "expected_counters"), [(5000, (2, 0)), (0, (0, 2))])
async def test_booking_takes_its_places(
    client, create_session, get_row, price_fils, expected_counters
):
    await post_booking(client, await create_session(price_fils=price_fils), qty=2)

    session = await get_row(ActivitySession)
    assert (session.held_count, session.booked) == expected_counters


async def test_free_booking_is_confirmed_without_payment(client, create_session, list_rows):
    booking = read_json(await post_booking(client, await create_session(price_fils=0)))

    assert booking["status"] == "confirmed"
    assert booking["ticket"] is not None
    assert len(await list_rows(Reminder)) == 1
    assert await list_rows(Payment) == []


@pytest.mark.parametrize(("qty", "expected"), [(2, None), (3, (409, "session_full"))])
async def test_qty_is_limited_to_spots_left(client, create_session, qty, expected):
    session = await create_session(capacity=8, booked=5, held_count=1)

    assert get_refusal(await post_booking(client, session, qty)) == expected


@pytest.mark.parametrize("qty", [0, 11, 1.5])
async def test_invalid_qty_is_field_error(client, create_session, qty):
    response = await post_booking(client, await create_session(capacity=30), qty)

    assert (response.status_code, response.json()["fields"]) == (422, ["qty"])


@pytest.mark.parametrize(
    ("audience", "gender", "expected"),
    [
        ("all", "female", None),
        ("all", "male", None),
        ("women", "female", None),
        ("women", "male", (403, "audience_mismatch")),
        ("men", "male", None),
        ("men", "female", (403, "audience_mismatch")),
    ],
)
async def test_gender_must_match_audience(
    create_client, create_activity, create_session, audience, gender, expected
):
    session = await create_session(await create_activity(audience=audience))

    assert get_refusal(await post_booking(await create_client(gender=gender), session)) == expected


@pytest.mark.parametrize(
    ("dob", "starts_at", "expected"),
    [
        (date(2011, 2, 1), "2027-01-31 23:30", (403, "age_restricted")),
        (date(2011, 2, 1), "2027-02-01 00:30", None),
        (date(2012, 2, 29), "2028-02-28 18:00", (403, "age_restricted")),
        (date(2012, 2, 29), "2028-02-29 18:00", None),
    ],
)
async def test_age_is_checked_on_kuwait_date_of_session(
    create_client, create_activity, create_session, dob, starts_at, expected
):
    activity = await create_activity(age_min=16)
    session = await create_session(activity, starts_at=parse_kuwait_time(starts_at))

    assert get_refusal(await post_booking(await create_client(dob=dob), session)) == expected


@pytest.mark.parametrize(("seconds_to_start", "expected"), [(1, None), (0, (409, "sales_closed"))])
async def test_sales_close_at_start(client, create_session, seconds_to_start, expected):
    session = await create_session(starts_in=timedelta(seconds=seconds_to_start))

    assert get_refusal(await post_booking(client, session)) == expected


async def test_cancelled_session_is_not_on_sale(client, create_session):
    session = await create_session(status="cancelled")

    assert get_refusal(await post_booking(client, session)) == (409, "sales_closed")


async def test_unpublished_activity_is_not_on_sale(client, create_activity, create_session):
    session = await create_session(await create_activity(published=False))

    assert get_refusal(await post_booking(client, session)) == (409, "sales_closed")


async def test_unknown_session_returns_404(client, create_session):
    response = await post_booking(client, await create_session(), sessionId=str(uuid4()))

    assert get_refusal(response) == (404, "not_found")


@pytest.mark.parametrize("seen_total_fils", [0, 4999, 5001])
async def test_total_other_than_user_saw_is_refused(client, create_session, seen_total_fils):
    session = await create_session(price_fils=5000)

    response = await post_booking(client, session, expectedTotalFils=seen_total_fils)

    assert get_refusal(response) == (409, "price_changed")


@pytest.mark.parametrize(
    ("price_fils", "expected"), [(0, None), (5000, (409, "payment_method_unavailable"))]
)
async def test_without_gateways_only_free_sessions_are_booked(
    client, create_session, remove_gateways, price_fils, expected
):
    remove_gateways(*PaymentMethod)

    response = await post_booking(client, await create_session(price_fils=price_fils))

    assert get_refusal(response) == expected


async def test_repeated_idempotency_key_returns_first_booking(client, create_session):
    session = await create_session(capacity=1, price_fils=0)
    first_response = await post_booking(client, session, idempotency_key=IDEMPOTENCY_KEY)

    second_response = await post_booking(client, session, idempotency_key=IDEMPOTENCY_KEY)

    assert read_json(second_response) == read_json(first_response)


async def test_idempotency_key_with_other_input_is_refused(client, create_session):
    session = await create_session()
    await post_booking(client, session, qty=1, idempotency_key=IDEMPOTENCY_KEY)

    response = await post_booking(client, session, qty=2, idempotency_key=IDEMPOTENCY_KEY)

    assert get_refusal(response) == (409, "idempotency_key_reused")


async def test_idempotency_key_is_scoped_to_user(create_client, create_session, list_rows):
    session = await create_session()

    await post_booking(await create_client(), session, idempotency_key=IDEMPOTENCY_KEY)
    await post_booking(await create_client(), session, idempotency_key=IDEMPOTENCY_KEY)

    assert len(await list_rows(Booking)) == 2


@pytest.mark.parametrize("path", ["/bookings", "/payments"])
async def test_idempotency_key_is_required(client, path):
    response = await client.post(path, json={})

    assert "Idempotency-Key" in response.json()["fields"]
