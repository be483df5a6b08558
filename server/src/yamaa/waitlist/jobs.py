from sqlalchemy import select

from yamaa.catalog.capacity import lock_session
from yamaa.core.row_processing import isolate_row_failure
from yamaa.dependencies import AppContext
from yamaa.models.catalog import ActivitySession
from yamaa.models.waitlist import IS_OPEN_ENTRY, WaitlistEntry, build_overdue_offer_condition
from yamaa.waitlist.offers import advance_queue


async def advance_waitlists(context: AppContext) -> None:
    """Pass on the overdue offers, and close the queues of the sessions that have started."""
    current_time = context.adapters.clock.get_time()
    has_started = ActivitySession.starts_at <= current_time
    async with context.create_db_session() as db_session:
        session_ids = await db_session.scalars(
            select(WaitlistEntry.session_id)
            .join(WaitlistEntry.session)
            .where(IS_OPEN_ENTRY, has_started | build_overdue_offer_condition(current_time))
            .distinct()
        )
    for session_id in session_ids.all():
        with isolate_row_failure():
            async with context.create_db_session.begin() as db_session:
                session = await lock_session(db_session, session_id)
                await advance_queue(db_session, session, current_time)
