"""Confirmation and cancellation, the two changes that every kind of booking goes through."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import set_committed_value

from yamaa.bookings.tickets import TicketKeys, issue_ticket
from yamaa.catalog import capacity
from yamaa.core.database import lock_row
from yamaa.core.errors import NotFoundError
from yamaa.models.bookings import Booking, BookingStatus, CancellationReason, Reminder
from yamaa.models.catalog import ActivitySession
from yamaa.models.users import User


async def lock_booking(db_session: AsyncSession, user_id: UUID, booking_id: UUID) -> Booking:
    """Lock the session of user_id's booking, then the booking, and return both as one object."""
    session_id = await db_session.scalar(
        select(Booking.session_id).where(Booking.id == booking_id, Booking.user_id == user_id)
    )
    if session_id is None:
        raise NotFoundError(f"Booking {booking_id} does not exist")
    session = await capacity.lock_session(db_session, session_id)
    booking = await lock_row(db_session, Booking, booking_id)
    set_committed_value(booking, "session", session)
    return booking


async def confirm_booking(
    db_session: AsyncSession, user: User, booking: Booking, ticket_keys: TicketKeys
) -> None:
    """Turn the held places of user's locked booking into a ticket with a reminder."""
    await capacity.adjust_counters(
        db_session, booking.session, held=-booking.qty, booked=booking.qty
    )
    booking.status = BookingStatus.CONFIRMED
    issue_ticket(booking, ticket_keys)
    send_at = booking.session.starts_at - timedelta(minutes=user.reminder_lead_min)
    db_session.add(Reminder(booking_id=booking.id, send_at=send_at))


async def release_places(
    db_session: AsyncSession, session: ActivitySession, booking: Booking, reason: CancellationReason
) -> None:
    """Cancel the held booking and return its places to its locked session."""
    await capacity.adjust_counters(db_session, session, held=-booking.qty)
    booking.status = BookingStatus.CANCELLED
    booking.cancellation_reason = reason


def mark_refunded(booking: Booking) -> None:
    """Record a successful refund. A booking that keeps its places was paid twice and stays."""
    if booking.status is BookingStatus.CANCELLED:
        booking.status = BookingStatus.REFUNDED
