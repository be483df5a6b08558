import asyncio
from datetime import timedelta

import pytest

from tests.support.requests import count_statuses, post_booking, post_cancellation
from tests.support.waitlist import get_queue_states, post_entry
from yamaa.models.waitlist import WaitlistEntry
from yamaa.waitlist.jobs import advance_waitlists


async def test_buyers_cannot_take_places_freed_for_queue(
    client, full_booking, small_session, create_client, create_waiting_client, list_rows
):
    await create_waiting_client(qty=2)
    buyers = [await create_client() for _ in range(10)]

    _, *responses = await asyncio.gather(
        post_cancellation(client, full_booking),
        *(post_booking(buyer, small_session) for buyer in buyers),
    )

    assert count_statuses(responses) == {409: 10}
    assert len(await list_rows(WaitlistEntry, status="offered")) == 1


async def test_concurrent_workers_pass_offer_on_once(
    client, full_booking, create_waiting_client, clock, context, list_violations
):
    clients = [await create_waiting_client(qty=2) for _ in range(3)]
    await post_cancellation(client, full_booking)
    clock.advance_time(timedelta(minutes=30))

    await asyncio.gather(*(advance_waitlists(context) for _ in range(4)))

    assert await get_queue_states(*clients) == [None, "offered", 1]
    assert await list_violations() == []


@pytest.mark.usefixtures("full_booking")
async def test_repeated_joins_create_one_entry(client, small_session, list_rows):
    responses = await asyncio.gather(*(post_entry(client, small_session) for _ in range(4)))

    assert count_statuses(responses) == {201: 4}
    assert len(await list_rows(WaitlistEntry)) == 1


async def test_concurrent_joins_respect_entry_limit(client, create_session, list_rows):
    sessions = [await create_session(booked=8) for _ in range(14)]

    await asyncio.gather(*(post_entry(client, session) for session in sessions))

    assert len(await list_rows(WaitlistEntry)) == 10
