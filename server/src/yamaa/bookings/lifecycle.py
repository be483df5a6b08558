"""Confirmation and cancellation, the two changes that every kind of booking goes through."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, select, union
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import set_committed_value

from yamaa.bookings.tickets import TicketKeys, issue_ticket
from yamaa.catalog import capacity
from yamaa.core.database import lock_row
from yamaa.core.errors import NotFoundError
from yamaa.models.bookings import Booking, BookingStatus, CancellationReason, Reminder
from yamaa.models.catalog import ActivitySession, SessionStatus
from yamaa.models.packages import CreditReason
from yamaa.models.tournaments import TournamentEntry
from yamaa.models.users import User
from yamaa.models.waitlist import WaitlistEntry
from yamaa.packages.credits import adjust_credits
from yamaa.reminders.rescheduling import calculate_send_time
from yamaa.tournaments.entries import set_entries_active
from yamaa.tournaments.notices import invite_members
from yamaa.waitlist.offers import advance_queue

LOCK_BOOKING_SESSION = (
    select(ActivitySession)
    .join_from(Booking, Booking.session)
    .where(Booking.id == bindparam("booking_id"))
    .with_for_update(key_share=True, of=ActivitySession)
    .execution_options(populate_existing=True)
)


async def lock_booking(
    db_session: AsyncSession, booking_id: UUID, *conditions: ColumnElement[bool]
) -> Booking:
    """Lock the session of a booking that meets conditions, then the booking, and return it."""
    statement = LOCK_BOOKING_SESSION.where(*conditions) if conditions else LOCK_BOOKING_SESSION
    session = await db_session.scalar(statement, {"booking_id": booking_id})
    if session is None:
        raise NotFoundError(f"Booking {booking_id} does not exist")
    await capacity.load_activity_and_tournament(db_session, session)
    booking = await lock_row(db_session, Booking, booking_id)
    set_committed_value(booking, "session", session)
    return booking


async def lock_participant_sessions(db_session: AsyncSession, user: User) -> None:
    """Lock each session in which the locked user has a booking or a team or waitlist entry."""
    session_ids = await db_session.scalars(
        union(
            select(Booking.session_id).filter_by(user_id=user.id),
            select(TournamentEntry.session_id).filter_by(phone=user.phone),
            select(WaitlistEntry.session_id).filter_by(user_id=user.id),
        )
    )
    await capacity.lock_sessions_by_id(db_session, set(session_ids))


def get_unscanned_status(session: ActivitySession) -> BookingStatus:
    """Return the status of a valid ticket of session that is not checked in."""
    is_completed = session.status is SessionStatus.COMPLETED
    return BookingStatus.NO_SHOW if is_completed else BookingStatus.CONFIRMED


async def confirm_booking(
    db_session: AsyncSession,
    user: User,
    booking: Booking,
    ticket_keys: TicketKeys,
    current_time: datetime,
) -> None:
    """Turn the held places of user's locked booking into a ticket with a reminder."""
    await capacity.adjust_counters(
        db_session, booking.session, booking.kind, held=-booking.qty, booked=booking.qty
    )
    booking.status = get_unscanned_status(booking.session)
    issue_ticket(booking, ticket_keys)
    send_at = calculate_send_time(booking.session, user)
    reminder = Reminder(booking_id=booking.id, send_at=send_at)
    db_session.add(reminder)
    set_committed_value(booking, "reminder", reminder)
    await invite_members(db_session, booking, current_time)


async def release_places(
    db_session: AsyncSession,
    session: ActivitySession,
    booking: Booking,
    reason: CancellationReason,
    current_time: datetime,
) -> None:
    """End an active booking of the locked session, and offer its places to the waitlist."""
    await end_booking(db_session, session, booking, reason, current_time)
    await advance_queue(db_session, session, current_time)


async def end_booking(
    db_session: AsyncSession,
    session: ActivitySession,
    booking: Booking,
    reason: CancellationReason,
    current_time: datetime,
) -> None:
    """Return booking's places and credits. The caller must call advance_queue before it commits."""
    if booking.status is BookingStatus.PENDING_PAYMENT:
        await capacity.adjust_counters(db_session, session, booking.kind, held=-booking.qty)
        credit_reason = CreditReason.HOLD_ENDED
    else:
        checked_in_count = booking.qty if booking.checked_in_at else 0
        await capacity.adjust_counters(
            db_session, session, booking.kind, booked=-booking.qty, checked_in=-checked_in_count
        )
        await db_session.execute(delete(Reminder).filter_by(booking_id=booking.id))
        credit_reason = CreditReason.BOOKING_CANCELLED
    booking.status = BookingStatus.CANCELLED
    booking.cancellation_reason = reason
    booking.checked_in_at = None
    await set_entries_active(db_session, booking, is_active=False)
    if ownership_id := booking.package_ownership_id:
        await adjust_credits(
            db_session, ownership_id, booking.credits_used, credit_reason, current_time, booking.id
        )


def mark_refunded(booking: Booking) -> None:
    """Record that the refund of the cancelled booking's primary payment succeeded."""
    booking.status = BookingStatus.REFUNDED
