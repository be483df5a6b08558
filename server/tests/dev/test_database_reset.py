import asyncio

from sqlalchemy import text

from dev import factories
from dev.database import clear_database_with_retry
from yamaa.models.catalog import Activity

COUNT_BLOCKED_BACKENDS = text(
    "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


async def test_clearing_survives_a_concurrent_insert(context, clock, create_activity, list_rows):
    activity = await create_activity()
    async with context.create_db_session() as job, context.create_db_session() as db_session:
        job.add(factories.build_session(activity, clock.get_time()))
        await job.flush()

        clearing = asyncio.create_task(clear_database_with_retry(db_session))
        async with asyncio.timeout(30):
            while not await job.scalar(COUNT_BLOCKED_BACKENDS):
                continue
        await job.commit()
        await clearing

    assert await list_rows(Activity) == []
