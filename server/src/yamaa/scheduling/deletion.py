"""Deletion of sessions and activities that were never sold."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.catalog.activity_locks import lock_activity_for_edit
from yamaa.models.bookings import Booking, BookingStatus
from yamaa.models.catalog import ActivitySession
from yamaa.models.payments import Payment
from yamaa.scheduling.errors import ActivityHasBookingsError, SessionHasBookingsError
from yamaa.scheduling.locks import lock_session_for_edit, lock_sessions

# A hold that ended with no ticket and no payment attempt, so no money record depends on it.
IS_ABANDONED_HOLD = (
    (Booking.status == BookingStatus.CANCELLED)
    & Booking.ticket_code.is_(None)
    & ~exists().where(Payment.booking_id == Booking.id)
)


async def has_sales(db_session: AsyncSession, session_condition: ColumnElement[bool]) -> bool:
    sales = select(Booking).join(Booking.session).where(session_condition, ~IS_ABANDONED_HOLD)
    # Staff must cancel a session that people wait for, which notifies them.
    has_waitlist = exists().where(session_condition, ActivitySession.waitlist_count > 0)
    return bool(await db_session.scalar(select(sales.exists() | has_waitlist)))


async def delete_unsold_sessions(db_session: AsyncSession, condition: ColumnElement[bool]) -> None:
    session_ids = select(ActivitySession.id).where(condition)
    await db_session.execute(
        delete(Booking).where(Booking.session_id.in_(session_ids), IS_ABANDONED_HOLD)
    )
    await db_session.execute(delete(ActivitySession).where(condition))


async def delete_session(
    db_session: AsyncSession, session_id: UUID, current_time: datetime
) -> None:
    await lock_session_for_edit(db_session, session_id, current_time)
    condition = ActivitySession.id == session_id
    if await has_sales(db_session, condition):
        raise SessionHasBookingsError(f"session {session_id} has bookings or payments")
    await delete_unsold_sessions(db_session, condition)


async def delete_activity(
    db_session: AsyncSession, activity_id: UUID, current_time: datetime
) -> None:
    activity = await lock_activity_for_edit(db_session, activity_id)
    condition = ActivitySession.activity_id == activity_id
    await lock_sessions(db_session, condition, current_time)
    if await has_sales(db_session, condition):
        raise ActivityHasBookingsError(f"activity {activity_id} has bookings or payments")
    await delete_unsold_sessions(db_session, condition)
    await db_session.delete(activity)
