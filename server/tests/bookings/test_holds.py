from datetime import timedelta

import pytest

from tests.support.requests import get_refusal, post_booking, read_json
from yamaa.bookings.jobs import expire_holds
from yamaa.models.bookings import Booking
from yamaa.models.catalog import ActivitySession


@pytest.mark.parametrize(
    ("age_seconds", "expected_status", "expected_held_count"),
    [(599, "pending_payment", 2), (600, "cancelled", 0)],
)
async def test_worker_expires_hold_after_ten_minutes(
    create_hold, clock, context, get_row, age_seconds, expected_status, expected_held_count
):
    await create_hold(qty=2)
    clock.advance_time(timedelta(seconds=age_seconds))

    await expire_holds(context)

    assert (await get_row(Booking)).status == expected_status
    assert (await get_row(ActivitySession)).held_count == expected_held_count


async def test_worker_keeps_confirmed_booking(create_booking, clock, context, get_row):
    await create_booking()
    clock.advance_time(timedelta(minutes=11))

    await expire_holds(context)

    assert (await get_row(Booking)).status == "confirmed"


@pytest.mark.parametrize(("age_minutes", "expected"), [(9, (409, "session_full")), (11, None)])
async def test_hold_blocks_place_only_until_expiry_without_worker(
    create_client, create_session, create_hold, clock, age_minutes, expected
):
    session = await create_session(capacity=1)
    await create_hold(session)
    clock.advance_time(timedelta(minutes=age_minutes))

    assert get_refusal(await post_booking(await create_client(), session)) == expected


async def test_new_checkout_replaces_hold(create_session, create_hold, get_row):
    session = await create_session(capacity=3)
    await create_hold(session, qty=2)

    await create_hold(session, qty=3)

    assert (await get_row(Booking, status="pending_payment")).qty == 3
    assert (await get_row(ActivitySession)).held_count == 3


@pytest.mark.parametrize(
    ("age_minutes", "expected_expiry"), [(9, "2027-01-11T09:10:00Z"), (10, "2027-01-11T09:20:00Z")]
)
async def test_new_checkout_keeps_expiry_of_unexpired_hold(
    create_session, create_hold, clock, age_minutes, expected_expiry
):
    session = await create_session()
    await create_hold(session)
    clock.advance_time(timedelta(minutes=age_minutes))

    assert (await create_hold(session))["holdExpiresAt"] == expected_expiry


async def test_refused_checkout_keeps_hold(client, create_session, create_hold, get_row):
    session = await create_session(capacity=2)
    await create_hold(session)

    await post_booking(client, session, qty=3)

    assert (await get_row(Booking)).status == "pending_payment"


@pytest.mark.parametrize("release_count", [1, 2])
async def test_release_returns_places_once(client, create_hold, get_row, release_count):
    hold = await create_hold(qty=2)

    for _ in range(release_count):
        booking = read_json(await client.post(f"/bookings/{hold['id']}/release"))

    assert (booking["status"], booking["cancellationReason"]) == ("cancelled", "hold_released")
    assert (await get_row(ActivitySession)).held_count == 0


async def test_confirmed_booking_cannot_be_released(client, create_booking):
    booking = await create_booking()

    response = await client.post(f"/bookings/{booking['id']}/release")

    assert get_refusal(response) == (409, "booking_already_paid")
