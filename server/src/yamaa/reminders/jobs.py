from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from yamaa.catalog.eligibility import find_restriction
from yamaa.dependencies import AppContext
from yamaa.models.bookings import Booking, BookingStatus, Reminder
from yamaa.models.catalog import ActivitySession
from yamaa.models.notifications import NotificationKind
from yamaa.models.tournaments import TournamentEntry
from yamaa.models.users import User
from yamaa.notifications.creation import notify_user
from yamaa.notifications.pushes import needs_reminder, send_pushes
from yamaa.reminders.rescheduling import calculate_send_time
from yamaa.users.schemas import ReminderLeadMin

MAX_REMINDERS_PER_RUN = 1000
MAX_LEAD_TIME = timedelta(minutes=max(ReminderLeadMin))


async def send_reminders(context: AppContext) -> None:
    """Turn each due reminder into a notification, and push it."""
    current_time = context.adapters.clock.get_time()
    async with context.create_db_session.begin() as db_session:
        for reminder in await db_session.scalars(
            select(Reminder)
            .where(~Reminder.sent, Reminder.send_at <= current_time)
            .options(joinedload(Reminder.booking).joinedload(Booking.session))
            .order_by(Reminder.send_at)
            .limit(MAX_REMINDERS_PER_RUN)
            .with_for_update(key_share=True, skip_locked=True, of=Reminder)
        ):
            reminder.sent = True
            if needs_reminder(reminder.booking, current_time):
                notify_user(
                    db_session,
                    reminder.booking.user_id,
                    reminder.booking,
                    NotificationKind.REMINDER,
                    current_time,
                    send_at=reminder.send_at,
                )
        await remind_team_members(db_session, current_time)
    await send_pushes(context)


async def remind_team_members(db_session: AsyncSession, current_time: datetime) -> None:
    """Members have no Reminder row, because they can create their account at any time."""
    lead_time = User.reminder_lead_min * timedelta(minutes=1)
    for entry, user in await db_session.execute(
        select(TournamentEntry, User)
        .join(TournamentEntry.user)
        .join(TournamentEntry.booking)
        .join(Booking.session)
        .where(
            TournamentEntry.is_active,
            ~TournamentEntry.is_booker,
            ~TournamentEntry.is_reminder_sent,
            Booking.status == BookingStatus.CONFIRMED,
            ActivitySession.starts_at.between(current_time, current_time + MAX_LEAD_TIME),
            ActivitySession.starts_at - lead_time <= current_time,
        )
        .options(
            contains_eager(TournamentEntry.booking)
            .contains_eager(Booking.session)
            .joinedload(ActivitySession.activity)
        )
        .limit(MAX_REMINDERS_PER_RUN)
        .with_for_update(key_share=True, skip_locked=True, of=TournamentEntry)
    ):
        entry.is_reminder_sent = True
        session = entry.booking.session
        if find_restriction(user, session.activity, session.starts_at) is None:
            notify_user(
                db_session,
                user.id,
                entry.booking,
                NotificationKind.REMINDER,
                current_time,
                send_at=calculate_send_time(session, user),
            )
