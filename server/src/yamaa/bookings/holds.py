"""Holds: bookings that reserve their places while they await payment."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.bookings.errors import BookingAlreadyPaidError, HoldEndedError
from yamaa.bookings.lifecycle import lock_booking, release_places
from yamaa.catalog import capacity
from yamaa.models.bookings import BOOKED_STATUSES, Booking, BookingStatus, CancellationReason
from yamaa.models.users import User

HOLD_DURATION = timedelta(minutes=10)

# The status is rendered inline, so that a prepared statement can use the partial indexes on holds.
IS_HOLD = Booking.status == literal(BookingStatus.PENDING_PAYMENT.value, literal_execute=True)


def is_hold_overdue(booking: Booking, current_time: datetime) -> bool:
    is_hold = booking.status is BookingStatus.PENDING_PAYMENT
    return is_hold and booking.hold_expires_at <= current_time


def build_overdue_condition(current_time: datetime) -> ColumnElement[bool]:
    return IS_HOLD & (Booking.hold_expires_at <= current_time)


async def place_hold(
    db_session: AsyncSession, booking: Booking, replaced_hold: Booking | None
) -> None:
    """Reserve places in the locked booking.session for the new booking.

    booking takes over the expiry time of replaced_hold, so a new checkout cannot extend a hold.
    """
    if replaced_hold:
        await release_places(
            db_session, booking.session, replaced_hold, CancellationReason.HOLD_REPLACED
        )
        booking.hold_expires_at = replaced_hold.hold_expires_at
    else:
        booking.hold_expires_at = booking.created_at + HOLD_DURATION
    await reserve_places(db_session, booking)
    db_session.add(booking)


async def reserve_places(db_session: AsyncSession, booking: Booking) -> None:
    """Make the new or expired booking a hold on places of the locked booking.session."""
    await capacity.adjust_counters(db_session, booking.session, held=booking.qty)
    booking.status = BookingStatus.PENDING_PAYMENT
    booking.cancellation_reason = None


def check_unpaid(booking: Booking) -> None:
    if booking.status in BOOKED_STATUSES:
        raise BookingAlreadyPaidError(f"booking {booking.id} is {booking.status}")


def check_payable(booking: Booking, current_time: datetime) -> None:
    check_unpaid(booking)
    is_hold = booking.status is BookingStatus.PENDING_PAYMENT
    if not is_hold or is_hold_overdue(booking, current_time):
        raise HoldEndedError(f"hold of booking {booking.id} has ended")


async def release_user_hold(db_session: AsyncSession, user: User, booking_id: UUID) -> Booking:
    """Give up user's hold. Releasing a hold that has already ended changes nothing."""
    booking = await lock_booking(db_session, user.id, booking_id)
    check_unpaid(booking)
    if booking.status is BookingStatus.PENDING_PAYMENT:
        await release_places(db_session, booking.session, booking, CancellationReason.HOLD_RELEASED)
    return booking


async def expire_overdue_holds(
    db_session: AsyncSession, session_id: UUID, current_time: datetime
) -> None:
    """Release the overdue holds of a session. The session is locked only if it has any."""
    is_overdue = (Booking.session_id == session_id) & build_overdue_condition(current_time)
    if not await db_session.scalar(select(exists().where(is_overdue))):
        return
    session = await capacity.lock_session(db_session, session_id)
    for booking in await db_session.scalars(select(Booking).where(is_overdue)):
        await release_places(db_session, session, booking, CancellationReason.HOLD_EXPIRED)


async def void_expired_holds(db_session: AsyncSession, session_id: UUID) -> None:
    """Mark the expired holds of a locked session as released, so a late capture is refunded."""
    await db_session.execute(
        update(Booking)
        .filter_by(session_id=session_id, cancellation_reason=CancellationReason.HOLD_EXPIRED)
        .values(cancellation_reason=CancellationReason.HOLD_RELEASED)
    )
