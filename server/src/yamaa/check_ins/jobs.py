from sqlalchemy import select

from yamaa.bookings.attendance import complete_session
from yamaa.dependencies import AppContext
from yamaa.models.catalog import SCHEDULED_LITERAL, ActivitySession

MAX_SESSIONS_PER_RUN = 200


async def complete_sessions(context: AppContext) -> None:
    """Complete the sessions that have ended, and mark their unscanned bookings as no-shows."""
    current_time = context.adapters.clock.get_time()
    async with context.create_db_session.begin() as db_session:
        for session in await db_session.scalars(
            select(ActivitySession)
            .where(
                ActivitySession.status == SCHEDULED_LITERAL,
                ActivitySession.starts_at < current_time,
                ActivitySession.ends_at < current_time,
            )
            .limit(MAX_SESSIONS_PER_RUN)
            .with_for_update(key_share=True, skip_locked=True)
        ):
            await complete_session(db_session, session)
