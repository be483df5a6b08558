import asyncio
from datetime import timedelta
from uuid import UUID

import pytest

from tests.support.locks import race_for_session_lock, wait_for_lock_waiters
from tests.support.requests import count_statuses, post_booking
from yamaa.bookings.holds import release_user_hold
from yamaa.bookings.jobs import expire_holds
from yamaa.models.bookings import Booking
from yamaa.models.catalog import ActivitySession


@pytest.mark.parametrize("price_fils", [5000, 0])
async def test_20_buyers_get_2_places(create_client, create_session, list_rows, price_fils):
    session = await create_session(capacity=2, price_fils=price_fils)
    buyers = [await create_client() for _ in range(20)]

    responses = await asyncio.gather(*(post_booking(buyer, session) for buyer in buyers))

    assert count_statuses(responses) == {201: 2, 409: 18}
    assert len(await list_rows(Booking)) == 2


async def test_refusal_after_lock_wait_states_current_spots_left(
    client, create_client, create_session, context
):
    session = await create_session(capacity=3)
    first_checkout = post_booking(await create_client(), session, qty=2)

    _, response = await race_for_session_lock(
        context, session, first_checkout, post_booking(client, session, qty=2)
    )

    assert response.json()["params"] == {"count": 1}


async def test_concurrent_releases_return_places_once(
    client, create_client, create_session, create_hold, get_row
):
    session = await create_session()
    hold = await create_hold(session, qty=2)
    await create_hold(session, qty=6, buyer=await create_client())

    await asyncio.gather(*(client.post(f"/bookings/{hold['id']}/release") for _ in range(4)))

    assert (await get_row(ActivitySession)).spots_left == 2


async def test_concurrent_workers_expire_hold_once(
    create_client, create_session, create_hold, clock, context, get_row
):
    session = await create_session()
    await create_hold(session, qty=2)
    clock.advance_time(timedelta(minutes=5))
    await create_hold(session, qty=6, buyer=await create_client())
    clock.advance_time(timedelta(minutes=5))

    await asyncio.gather(*(expire_holds(context) for _ in range(4)))

    assert (await get_row(ActivitySession)).spots_left == 2


async def test_concurrent_checkouts_of_one_user_leave_one_hold(
    client, create_session, list_rows, get_row
):
    session = await create_session()

    await asyncio.gather(*(post_booking(client, session, qty=2) for _ in range(4)))

    assert len(await list_rows(Booking, status="pending_payment")) == 1
    assert (await get_row(ActivitySession)).held_count == 2


async def test_concurrent_checkouts_respect_hold_limit(client, create_session, list_rows):
    sessions = [await create_session() for _ in range(8)]

    await asyncio.gather(*(post_booking(client, session) for session in sessions))

    assert len(await list_rows(Booking)) == 3


async def test_concurrent_checkouts_respect_place_limit(client, create_session, list_rows):
    session = await create_session(capacity=50, price_fils=0)

    await asyncio.gather(*(post_booking(client, session, qty=5) for _ in range(6)))

    assert len(await list_rows(Booking)) == 2


async def test_hold_that_ends_during_lock_wait_is_not_replaced(
    client, user, create_session, create_hold, context, clock, get_row
):
    session = await create_session()
    hold = await create_hold(session, qty=2)

    async with context.create_db_session.begin() as db_session:
        await release_user_hold(db_session, user, UUID(hold["id"]), clock.get_time())
        checkout = asyncio.create_task(post_booking(client, session, qty=3))
        await wait_for_lock_waiters(context, 1)

    assert (await checkout).status_code == 201
    assert (await get_row(ActivitySession)).held_count == 3
