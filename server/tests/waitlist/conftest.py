import pytest

from tests.support.requests import post_cancellation


@pytest.fixture
async def queue(client, full_booking, create_waiting_client, list_violations):
    """Two clients: the first has an offer of both places, and the second waits for one."""
    clients = [await create_waiting_client(qty=2), await create_waiting_client(qty=1)]
    await post_cancellation(client, full_booking)
    yield clients
    assert await list_violations() == []
