"""Removal of personal data. The user's row stays, anonymous, as the owner of the money rows."""

from datetime import datetime

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.models.auth import AuthSession, VerificationCode
from yamaa.models.bookings import Booking, BookingKind, Reminder
from yamaa.models.creation_requests import CreationRequest
from yamaa.models.favourites import Favourite
from yamaa.models.notifications import Notification
from yamaa.models.tournaments import TournamentEntry
from yamaa.models.users import Gender, User
from yamaa.models.waitlist import WaitlistEntry
from yamaa.users.accounts import EARLIEST_DOB

# Reads the same in both languages on a past roster or receipt.
ERASED_NAME = "—"


async def erase_personal_data(db_session: AsyncSession, user: User, current_time: datetime) -> None:
    own_booking_ids = select(Booking.id).filter_by(user_id=user.id)
    # The members of a confirmed team keep their entries, which give them their own history.
    unconfirmed_booking_ids = own_booking_ids.filter_by(ticket_code=None)
    update_own_bookings = update(Booking).filter_by(user_id=user.id)
    for statement in (
        delete(TournamentEntry).filter_by(phone=user.phone),
        delete(TournamentEntry).where(TournamentEntry.booking_id.in_(unconfirmed_booking_ids)),
        # request_hash is derived from the typed names and numbers.
        update_own_bookings.values(position_note="", request_hash=""),
        update_own_bookings.filter_by(kind=BookingKind.TEAM).values(team_name=ERASED_NAME),
        delete(Reminder).where(Reminder.booking_id.in_(own_booking_ids)),
        delete(VerificationCode).where(VerificationCode.destination.in_([user.phone, user.email])),
        delete(Notification).filter_by(user_id=user.id),
        delete(WaitlistEntry).filter_by(user_id=user.id),
        delete(Favourite).filter_by(user_id=user.id),
        delete(CreationRequest).filter_by(user_id=user.id),
        delete(AuthSession).filter_by(user_id=user.id),
    ):
        await db_session.execute(statement)

    user.name = ERASED_NAME
    user.phone = user.email = user.push_token = None
    # These columns are required, so every deleted account gets the same values.
    user.gender = Gender.FEMALE
    user.dob = EARLIEST_DOB
    user.deleted_at = current_time
