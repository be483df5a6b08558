"""What a new time or venue means for the people who have booked."""

from datetime import datetime

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.bookings import holds
from yamaa.bookings.attendance import clear_session_check_ins
from yamaa.core.kuwait_time import get_kuwait_date
from yamaa.models.bookings import ACTIVE_STATUSES, Booking
from yamaa.models.catalog import ActivitySession
from yamaa.models.notifications import NotificationKind
from yamaa.notifications.creation import notify_user
from yamaa.reminders.rescheduling import move_session_reminders
from yamaa.tournaments.notices import notify_members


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
        notify_user(db_session, booking.user_id, booking, kind, current_time)
        await notify_members(db_session, booking, NotificationKind.TEAM_RESCHEDULED, current_time)


async def apply_new_start(
    db_session: AsyncSession, session: ActivitySession, current_time: datetime
) -> None:
    """Move the reminders of the locked session. A move to a later day also undoes check-ins."""
    await move_session_reminders(db_session, session.id)
    check_in_day = get_kuwait_date(session.check_in_opens_at)
    if check_in_day > get_kuwait_date(current_time):
        await clear_session_check_ins(db_session, session)
