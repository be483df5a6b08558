from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.auth.user_locks import lock_active_user
from yamaa.bookings.holds import build_overdue_condition
from yamaa.bookings.lifecycle import lock_participant_sessions
from yamaa.models.bookings import ACTIVE_STATUSES, Booking
from yamaa.models.catalog import Activity, ActivitySession, Audience
from yamaa.models.users import User
from yamaa.profiles.errors import ContactTakenError, GenderLockedError
from yamaa.reminders.rescheduling import move_user_reminders
from yamaa.tournaments import entries
from yamaa.users.accounts import find_user
from yamaa.users.contacts import Contact, ContactChannel
from yamaa.users.schemas import UserUpdate


async def check_gender_changeable(
    db_session: AsyncSession, user: User, current_time: datetime
) -> None:
    restricted_bookings = (
        select(Booking)
        .join(Booking.session)
        .join(ActivitySession.activity)
        .where(
            entries.build_participant_condition(user),
            Booking.status.in_(ACTIVE_STATUSES),
            ~build_overdue_condition(current_time),
            ActivitySession.ends_at >= current_time,
            Activity.audience != Audience.ALL,
        )
    )
    if await db_session.scalar(select(restricted_bookings.exists())):
        raise GenderLockedError("user has an upcoming restricted booking").attach_fields("gender")


async def update_user(
    db_session: AsyncSession, user_id: UUID, update: UserUpdate, current_time: datetime
) -> None:
    user = await lock_active_user(db_session, user_id)
    if update.gender or update.name:
        # Staff check an audience change, and entries are written, under the session locks.
        await lock_participant_sessions(db_session, user)
    if update.gender and update.gender is not user.gender:
        await check_gender_changeable(db_session, user, current_time)
        user.gender = update.gender
    if update.name:
        user.name = update.name
        await entries.rename_booker_entries(db_session, user)
    if update.language:
        user.language = update.language
    if update.reminder_lead_min:
        user.reminder_lead_min = update.reminder_lead_min.value
        await move_user_reminders(db_session, user.id)


async def change_contact(
    db_session: AsyncSession, user_id: UUID, contact: Contact, current_time: datetime
) -> None:
    """Give a user the contact whose code this transaction consumed."""
    user = await lock_active_user(db_session, user_id)
    owner = await find_user(db_session, contact)
    if owner is user:
        return
    if owner:
        raise ContactTakenError(f"{contact.channel} has another account", context=contact.channel)
    if contact.channel is ContactChannel.EMAIL:
        user.email = contact.destination
        return
    if user.phone:
        await entries.move_entries(db_session, user.phone, contact.destination, current_time)
    user.phone = contact.destination
