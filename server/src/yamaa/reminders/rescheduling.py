"""Keeps each reminder at its session's start minus its user's lead time."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.models.bookings import Booking, Reminder
from yamaa.models.catalog import ActivitySession
from yamaa.models.tournaments import TournamentEntry
from yamaa.models.users import User

UPDATE_SEND_TIMES = (
    update(Reminder)
    .where(
        Reminder.booking_id == Booking.id,
        Booking.session_id == ActivitySession.id,
        Booking.user_id == User.id,
    )
    .values(send_at=ActivitySession.starts_at - User.reminder_lead_min * timedelta(minutes=1))
)


def calculate_send_time(session: ActivitySession, user: User) -> datetime:
    return session.starts_at - timedelta(minutes=user.reminder_lead_min)


async def move_session_reminders(db_session: AsyncSession, session_id: UUID) -> None:
    """Schedule each reminder of a locked session for its new start, even one that was sent."""
    await db_session.execute(
        UPDATE_SEND_TIMES.where(ActivitySession.id == session_id).values(sent=False)
    )
    await db_session.execute(
        update(TournamentEntry)
        .filter_by(session_id=session_id, is_active=True)
        .values(is_reminder_sent=False)
    )


async def move_user_reminders(db_session: AsyncSession, user_id: UUID) -> None:
    """Schedule each unsent reminder of a locked user for their new lead time."""
    is_affected = (Booking.user_id == user_id) & ~Reminder.sent
    # Without the session locks, a concurrent move would leave a reminder at the old start.
    await db_session.execute(
        select(ActivitySession.id)
        .join(Booking)
        .join(Reminder)
        .where(is_affected)
        .order_by(ActivitySession.id)
        .with_for_update(key_share=True, of=ActivitySession)
    )
    await db_session.execute(UPDATE_SEND_TIMES.where(is_affected))
