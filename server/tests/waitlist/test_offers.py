from datetime import timedelta

import pytest

from tests.support.requests import (
    fetch_booking,
    fetch_quote,
    get_refusal,
    post_booking,
    post_cancellation,
    post_deletion,
    read_json,
)
from tests.support.times import parse_kuwait_time
from tests.support.waitlist import get_queue_states, leave_waitlist
from yamaa.bookings.jobs import expire_holds
from yamaa.waitlist.jobs import advance_waitlists
from yamaa.waitlist.offers import calculate_offer_expiry


@pytest.mark.parametrize(
    ("offered_at", "expected"),
    [
        ("11 22:59", "11 23:29"),
        ("11 23:00", "12 08:30"),
        ("12 00:30", "12 08:30"),
        ("12 07:59", "12 08:30"),
        ("12 08:01", "12 08:31"),
        ("12 09:45", "12 10:00"),
    ],
)
def test_offer_expiry(offered_at, expected):
    starts_at = parse_kuwait_time("2027-01-12 10:00")

    expiry = calculate_offer_expiry(parse_kuwait_time(f"2027-01-{offered_at}"), starts_at)

    assert expiry == parse_kuwait_time(f"2027-01-{expected}")


async def test_freed_place_goes_to_earliest_entry_that_fits(
    client, create_booking, small_session, create_waiting_client
):
    bookings = [await create_booking(small_session) for _ in range(2)]
    first, second = await create_waiting_client(qty=2), await create_waiting_client(qty=1)

    await post_cancellation(client, bookings[0])

    assert await get_queue_states(first, second) == [1, "offered"]


@pytest.mark.usefixtures("queue")
async def test_offered_places_are_not_sold_publicly(client, small_session):
    assert get_refusal(await post_booking(client, small_session)) == (409, "session_full")


async def test_quote_prices_offer(queue, small_session):
    quote = await fetch_quote(queue[0], small_session, qty=2)

    assert (quote["refusal"], quote["maxQty"], quote["totalFils"]) == (None, 2, 10_000)
    assert quote["waitlistOffer"]["qty"] == 2


async def test_paid_offer_is_confirmed_without_passing_on(queue, small_session, create_booking):
    booking = await create_booking(small_session, qty=2, buyer=queue[0])

    assert booking["status"] == "confirmed"
    assert await get_queue_states(*queue) == [None, 1]


async def test_unused_part_of_offer_passes_on(queue, small_session):
    await post_booking(queue[0], small_session, qty=1)

    assert await get_queue_states(*queue) == [None, "offered"]


@pytest.mark.parametrize("end_offer", [leave_waitlist, post_deletion])
async def test_offer_passes_on_when_user_ends_it(queue, end_offer):
    await end_offer(queue[0])

    assert await get_queue_states(queue[1]) == ["offered"]


@pytest.mark.parametrize(
    ("seconds", "expected"), [(1799, ["offered", 1]), (1800, [None, "offered"])]
)
async def test_offer_passes_on_after_30_minutes(queue, clock, context, seconds, expected):
    clock.advance_time(timedelta(seconds=seconds))

    await advance_waitlists(context)

    assert await get_queue_states(*queue) == expected


async def test_checkout_expires_overdue_offer_without_worker(queue, clock, small_session):
    clock.advance_time(timedelta(minutes=30))

    response = await post_booking(queue[0], small_session, qty=2)

    assert get_refusal(response) == (409, "session_full")
    assert await get_queue_states(*queue) == [None, "offered"]


async def test_holds_that_expire_together_are_offered_together(
    create_hold, create_client, small_session, create_waiting_client, clock, context
):
    await create_hold(small_session)
    await create_hold(small_session, buyer=await create_client())
    first, second = await create_waiting_client(qty=2), await create_waiting_client(qty=1)
    clock.advance_time(timedelta(minutes=10))

    await expire_holds(context)

    assert await get_queue_states(first, second) == ["offered", 1]


async def test_released_hold_is_offered(client, create_hold, small_session, create_waiting_client):
    hold = await create_hold(small_session, qty=2)
    clients = [await create_waiting_client() for _ in range(3)]

    await client.post(f"/bookings/{hold['id']}/release")

    assert await get_queue_states(*clients) == ["offered", "offered", 1]


@pytest.mark.parametrize(("qty", "expected"), [(2, [1, 2]), (1, ["offered", 1])])
async def test_replaced_hold_offers_only_its_surplus(
    client, create_hold, small_session, create_waiting_client, qty, expected
):
    await create_hold(small_session, qty=2)
    clients = [await create_waiting_client() for _ in range(2)]

    read_json(await post_booking(client, small_session, qty))

    assert await get_queue_states(*clients) == expected


@pytest.mark.usefixtures("full_booking")
async def test_places_of_deleted_account_are_offered(client, create_waiting_client):
    waiting_client = await create_waiting_client()

    await post_deletion(client, refund_fils=10_000)

    assert await get_queue_states(waiting_client) == ["offered"]


async def test_late_capture_does_not_take_offered_places(
    client, create_payment, complete_payment, small_session, create_waiting_client, clock
):
    payment = await create_payment(small_session, qty=2)
    await create_waiting_client()
    clock.advance_time(timedelta(minutes=12))

    await complete_payment(payment)

    assert (await fetch_booking(client, payment["bookingId"]))["refund"]["status"] == "queued"


async def test_hold_runs_no_waitlist_statement_when_nobody_waits(client, small_session, statements):
    await post_booking(client, small_session)

    [statement] = [statement for statement in statements if "waitlist_entries" in statement]
    # The check for overdue holds also looks for overdue offers.
    assert "hold_expires_at" in statement
