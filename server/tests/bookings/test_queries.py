from datetime import timedelta

import pytest

from tests.support.requests import get_ids, get_refusal, list_pages, read_json
from yamaa.checkout.jobs import process_refunds
from yamaa.models.bookings import Booking


async def list_non_empty_tabs(client):
    return [
        tab
        for tab in ("upcoming", "past", "cancelled")
        if read_json(await client.get("/bookings", params={"tab": tab}))["items"]
    ]


@pytest.mark.parametrize(("seconds_after_end", "expected_tab"), [(0, "upcoming"), (1, "past")])
async def test_booking_is_upcoming_until_session_ends(
    client, create_session, create_booking, clock, seconds_after_end, expected_tab
):
    session = await create_session()
    await create_booking(session)

    clock.freeze_time(session.ends_at + timedelta(seconds=seconds_after_end))

    assert await list_non_empty_tabs(client) == [expected_tab]


@pytest.mark.parametrize(
    ("status", "expected_tab"),
    [
        ("pending_payment", "upcoming"),
        ("checked_in", "upcoming"),
        ("cancelled", "cancelled"),
        ("refunded", "cancelled"),
    ],
)
async def test_status_selects_tab(client, create_hold, get_row, update_row, status, expected_tab):
    await create_hold()

    await update_row(await get_row(Booking), status=status)

    assert await list_non_empty_tabs(client) == [expected_tab]


async def test_replaced_hold_is_not_listed(client, create_session, create_hold):
    session = await create_session()
    await create_hold(session)

    await create_hold(session, qty=2)

    assert await list_non_empty_tabs(client) == ["upcoming"]


async def test_replaced_hold_that_was_refunded_is_listed(
    client, create_session, create_hold, create_payment, complete_payment, context
):
    session = await create_session()
    payment = await create_payment(session)
    await create_hold(session, qty=2)

    await complete_payment(payment)
    await process_refunds(context)

    assert await list_non_empty_tabs(client) == ["upcoming", "cancelled"]


@pytest.mark.parametrize(
    ("tab", "elapsed_days", "expected_days"),
    [("upcoming", 0, [[1, 2], [3]]), ("past", 4, [[3, 2], [1]])],
)
async def test_pages_start_with_session_nearest_to_now(
    client, create_session, create_booking, clock, tab, elapsed_days, expected_days
):
    bookings_by_day = {
        day: await create_booking(await create_session(starts_in=timedelta(days=day)))
        for day in (2, 3, 1)
    }
    clock.advance_time(timedelta(days=elapsed_days))

    pages = await list_pages(client, "/bookings", tab=tab, limit=2)

    expected_pages = [[bookings_by_day[day] for day in days] for days in expected_days]
    assert [get_ids(page) for page in pages] == [get_ids(page) for page in expected_pages]


async def test_list_omits_bookings_of_another_user(create_client, create_booking):
    await create_booking()

    assert await list_non_empty_tabs(await create_client()) == []


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/bookings/{id}"), ("POST", "/bookings/{id}/release")]
)
async def test_booking_of_another_user_returns_404(create_client, create_hold, method, path):
    hold = await create_hold()
    other_client = await create_client()

    response = await other_client.request(method, path.format(id=hold["id"]))

    assert get_refusal(response) == (404, "not_found")


@pytest.mark.parametrize("booking_count", [1, 4])
async def test_list_query_count_is_fixed(client, create_booking, count_queries, booking_count):
    for _ in range(booking_count):
        await create_booking()

    assert await count_queries(client, "/bookings?tab=upcoming") == 2
