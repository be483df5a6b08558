"""The place counters of a session. No other module writes them."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.attributes import set_committed_value

from yamaa.catalog.errors import SessionFullError
from yamaa.core.database import lock_row
from yamaa.models.catalog import Activity, ActivitySession
from yamaa.realtime.publisher import mark_session_changed


async def lock_session(db_session: AsyncSession, session_id: UUID) -> ActivitySession:
    """Lock a session and load its activity. Every change to its bookings holds this lock."""
    session = await lock_row(db_session, ActivitySession, session_id)
    # A join in the locking statement would return the activity as it was before the lock wait.
    activity = await db_session.get_one(
        Activity, session.activity_id, options=[joinedload(Activity.area)], populate_existing=True
    )
    set_committed_value(session, "activity", activity)
    return session


async def adjust_counters(
    db_session: AsyncSession,
    session: ActivitySession,
    *,
    held: int = 0,
    booked: int = 0,
    checked_in: int = 0,
) -> None:
    """Add held, booked and checked_in, which may be negative, to the counters of session."""
    added_place_count = held + booked
    updated_id = await db_session.scalar(
        update(ActivitySession)
        .where(ActivitySession.id == session.id, ActivitySession.spots_left >= added_place_count)
        .values(
            held_count=ActivitySession.held_count + held,
            booked=ActivitySession.booked + booked,
            checked_in_count=ActivitySession.checked_in_count + checked_in,
        )
        .returning(ActivitySession.id)
    )
    if updated_id is None:
        raise SessionFullError(added_place_count, session.spots_left)
    mark_session_changed(db_session, session.id)
