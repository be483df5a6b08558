"""Races between requests and jobs, each on its own PostgreSQL connection."""

from contextlib import AsyncExitStack

import pytest

from yamaa.core.database import POOL_SIZE


@pytest.fixture(autouse=True)
async def fill_connection_pool(context):
    """Open every connection first, because a competitor that must connect starts too late."""
    async with AsyncExitStack() as stack:
        for _ in range(POOL_SIZE):
            db_session = await stack.enter_async_context(context.create_db_session())
            await db_session.connection()
