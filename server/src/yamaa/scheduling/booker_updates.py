"""What a new time or venue means for the people who have booked."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.bookings import holds
from yamaa.models.bookings import ACTIVE_STATUSES, Booking, Reminder
from yamaa.models.catalog import ActivitySession
from yamaa.models.notifications import NotificationKind
from yamaa.models.users import User
from yamaa.notifications.creation import notify_owner


async def announce_change(
    db_session: AsyncSession,
    session_condition: ColumnElement[bool],
    kind: NotificationKind,
    current_time: datetime,
) -> None:
    """Notify the bookers of the locked sessions, and let them cancel until check-in opens."""
    is_affected = Booking.session_id.in_(select(ActivitySession.id).where(session_condition))
    await holds.void_expired_holds(db_session, is_affected)
    for booking in await db_session.scalars(
        select(Booking).where(is_affected, Booking.status.in_(ACTIVE_STATUSES))
    ):
        booking.has_session_changed = True
        notify_owner(db_session, booking, kind, current_time)


async def move_reminders(db_session: AsyncSession, session: ActivitySession) -> None:
    """Schedule each reminder of session for its new start, even one that was already sent."""
    await db_session.execute(
        update(Reminder)
        .where(
            Reminder.booking_id == Booking.id,
            Booking.session_id == session.id,
            Booking.user_id == User.id,
        )
        .values(
            send_at=session.starts_at - User.reminder_lead_min * timedelta(minutes=1), sent=False
        )
    )
