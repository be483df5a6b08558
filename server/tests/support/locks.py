"""Orders concurrent requests by making them wait for a lock."""

import asyncio

from sqlalchemy import text

from yamaa.core.database import lock_row
from yamaa.models.catalog import ActivitySession

LOCK_WAIT_TIMEOUT_SECONDS = 10
COUNT_LOCK_WAITERS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_for_lock_waiters(context, waiter_count):
    async with (
        asyncio.timeout(LOCK_WAIT_TIMEOUT_SECONDS),
        context.create_db_session() as db_session,
    ):
        while await db_session.scalar(COUNT_LOCK_WAITERS) < waiter_count:
            # pg_stat_activity is constant within a transaction.
            await db_session.rollback()


async def race_for_session_lock(context, session, *requests):
    """Queue requests on the lock of session, in order, then release it and return the responses."""
    tasks = []
    async with context.create_db_session.begin() as db_session:
        await lock_row(db_session, ActivitySession, session.id)
        for request in requests:
            tasks.append(asyncio.create_task(request))
            await wait_for_lock_waiters(context, len(tasks))
    return await asyncio.gather(*tasks)
