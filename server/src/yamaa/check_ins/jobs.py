from sqlalchemy import literal, select

from yamaa.bookings.attendance import complete_session
from yamaa.dependencies import AppContext
from yamaa.models.catalog import ActivitySession, SessionStatus

MAX_SESSIONS_PER_RUN = 200

# The status is rendered inline, so that a prepared statement can use the partial index.
IS_SCHEDULED = ActivitySession.status == literal(
    SessionStatus.SCHEDULED.value, literal_execute=True
)


async def complete_sessions(context: AppContext) -> None:
    """Complete the sessions that have ended, and mark their unscanned bookings as no-shows."""
    current_time = context.adapters.clock.get_time()
    async with context.create_db_session.begin() as db_session:
        for session in await db_session.scalars(
            select(ActivitySession)
            .where(
                IS_SCHEDULED,
                ActivitySession.starts_at < current_time,
                ActivitySession.ends_at < current_time,
            )
            .limit(MAX_SESSIONS_PER_RUN)
            .with_for_update(key_share=True, skip_locked=True)
        ):
            await complete_session(db_session, session)
