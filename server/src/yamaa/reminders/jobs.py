from sqlalchemy import select
from sqlalchemy.orm import joinedload

from yamaa.dependencies import AppContext
from yamaa.models.bookings import Booking, Reminder
from yamaa.models.notifications import NotificationKind
from yamaa.notifications.creation import notify_owner
from yamaa.notifications.pushes import needs_reminder, send_pushes

MAX_REMINDERS_PER_RUN = 1000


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
                notify_owner(
                    db_session,
                    reminder.booking,
                    NotificationKind.REMINDER,
                    current_time,
                    send_at=reminder.send_at,
                )
    await send_pushes(context)
