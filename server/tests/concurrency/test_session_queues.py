import asyncio

import pytest

from tests.support.locks import wait_for_lock_waiters
from tests.support.requests import get_refusal, post_booking
from yamaa.checkout import session_queues
from yamaa.core.database import POOL_SIZE, lock_row
from yamaa.models.catalog import ActivitySession


@pytest.fixture
async def contended_session(context, create_client, create_session):
    """A locked session with more waiting buyers than the pool has connections."""
    session = await create_session()
    buyers = [await create_client() for _ in range(POOL_SIZE + 5)]
    async with context.create_db_session.begin() as db_session:
        await lock_row(db_session, ActivitySession, session.id)
        checkouts = asyncio.gather(*(post_booking(buyer, session) for buyer in buyers))
        await wait_for_lock_waiters(context, session_queues.MAX_CONCURRENT_BOOKINGS)
        yield session
    await checkouts


@pytest.mark.usefixtures("contended_session")
async def test_queue_does_not_block_other_session(client, create_session):
    response = await post_booking(client, await create_session())

    assert response.status_code == 201


async def test_queue_timeout_returns_503(client, contended_session, monkeypatch):
    monkeypatch.setattr(session_queues, "QUEUE_TIMEOUT_SECONDS", 0)

    response = await post_booking(client, contended_session)

    assert get_refusal(response) == (503, "service_unavailable")
