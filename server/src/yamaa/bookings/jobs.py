from sqlalchemy import select

from yamaa.bookings import holds
from yamaa.core.row_processing import isolate_row_failure
from yamaa.dependencies import AppContext
from yamaa.models.bookings import Booking


async def expire_holds(context: AppContext) -> None:
    """Release every overdue hold, in one transaction per session."""
    current_time = context.adapters.clock.get_time()
    async with context.create_db_session() as db_session:
        session_ids = await db_session.scalars(
            select(Booking.session_id).where(holds.build_overdue_condition(current_time)).distinct()
        )
    for session_id in session_ids.all():
        with isolate_row_failure():
            async with context.create_db_session.begin() as db_session:
                await holds.expire_overdue_holds(db_session, session_id, current_time)
