"""A full session, and users who wait for it."""

import pytest

from tests.support.requests import read_json


async def post_entry(client, session, qty=1):
    return await client.post("/waitlist-entries", json={"sessionId": str(session.id), "qty": qty})


async def list_entries(client):
    return read_json(await client.get("/waitlist-entries"))


async def leave_waitlist(client):
    [entry] = await list_entries(client)
    return await client.delete(f"/waitlist-entries/{entry['id']}")


async def get_queue_states(*clients):
    """Return for each client its position, "offered", or None if it has no entry."""
    entry_lists = [await list_entries(client) for client in clients]
    return [(entries[0]["position"] or "offered") if entries else None for entries in entry_lists]


@pytest.fixture
async def small_session(create_session):
    return await create_session(capacity=2)


@pytest.fixture
async def full_booking(create_booking, small_session):
    """The booking of both places of small_session."""
    return await create_booking(small_session, qty=2)


@pytest.fixture
def create_waiting_client(create_client, small_session):
    async def create_waiting_client(qty=1, **user_overrides):
        client = await create_client(**user_overrides)
        read_json(await post_entry(client, small_session, qty))
        return client

    return create_waiting_client
