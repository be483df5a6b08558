"""The WebSocket is served by a second app instance, so each update crosses PostgreSQL."""

from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import text
from websockets import ConnectionClosed

from tests.support.live import build_message, receive_message
from yamaa.bookings.jobs import expire_holds


@pytest.fixture
async def subscribed_session(websocket, create_session):
    session = await create_session(capacity=8)
    await websocket.send(build_message([session.id]))
    await receive_spots_left(websocket)
    return session


async def receive_spots_left(websocket):
    message = await receive_message(websocket)
    return {UUID(session["id"]): session["spotsLeft"] for session in message["sessions"]}


async def receive_change(websocket, previous_spots_left):
    """Skip repeats of previous_spots_left, which the server sends whenever it starts to LISTEN."""
    while (spots_left := await receive_spots_left(websocket)) == previous_spots_left:
        pass
    return spots_left


async def receive_close_frame(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        await receive_spots_left(websocket)
    return closure.value.rcvd.code, closure.value.rcvd.reason


async def test_subscription_sends_current_availability(websocket, create_session):
    session = await create_session(capacity=8, booked=2, held_count=1)

    await websocket.send(build_message([session.id, uuid4()]))

    assert await receive_spots_left(websocket) == {session.id: 5}


async def test_hold_sends_update(websocket, subscribed_session, create_hold):
    await create_hold(subscribed_session, qty=3)

    assert await receive_change(websocket, {subscribed_session.id: 8}) == {subscribed_session.id: 5}


async def test_expiry_sends_update(websocket, subscribed_session, create_hold, clock, context):
    await create_hold(subscribed_session, qty=3)
    held_spots_left = await receive_change(websocket, {subscribed_session.id: 8})
    clock.advance_time(timedelta(minutes=10))

    await expire_holds(context)

    assert await receive_change(websocket, held_spots_left) == {subscribed_session.id: 8}


async def test_unsubscribed_session_sends_no_update(
    websocket, subscribed_session, create_session, create_hold
):
    other_session = await create_session(capacity=8)
    await websocket.send(build_message([subscribed_session.id], "unsubscribe"))
    await websocket.send(build_message([other_session.id]))
    initial_spots_left = await receive_change(websocket, {subscribed_session.id: 8})

    await create_hold(subscribed_session)
    await create_hold(other_session)

    assert await receive_change(websocket, initial_spots_left) == {other_session.id: 7}


async def test_change_during_listen_outage_is_sent_after_recovery(
    websocket, subscribed_session, create_hold, context
):
    async with context.create_db_session() as db_session:
        terminations = await db_session.scalars(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND query LIKE 'LISTEN %'"
            )
        )
    assert any(terminations)

    await create_hold(subscribed_session)

    assert await receive_change(websocket, {subscribed_session.id: 8}) == {subscribed_session.id: 7}


async def test_message_of_4096_bytes_is_accepted(websocket, create_session):
    session = await create_session()

    await websocket.send(build_message([session.id]).ljust(4096))

    assert session.id in await receive_spots_left(websocket)


async def test_message_of_4097_bytes_closes_connection(websocket):
    await websocket.send(build_message([]).ljust(4097))

    assert await receive_close_frame(websocket) == (1009, "message exceeds 4096 bytes")


async def test_200th_subscription_is_accepted(websocket, create_session):
    session = await create_session()
    for _ in range(199):
        await websocket.send(build_message([uuid4()]))

    await websocket.send(build_message([session.id]))

    assert session.id in await receive_spots_left(websocket)


async def test_201st_subscription_closes_connection(websocket):
    for _ in range(201):
        await websocket.send(build_message([uuid4()]))

    assert await receive_close_frame(websocket) == (1008, "more than 200 subscriptions")


@pytest.mark.parametrize("message", ["hello", "{}", build_message(["not-an-id"]), b"\x00"])
async def test_invalid_message_closes_connection(websocket, message):
    await websocket.send(message)

    assert await receive_close_frame(websocket) == (1003, "message is not a ClientMessage")
