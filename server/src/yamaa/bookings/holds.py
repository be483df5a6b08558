"""Holds: bookings that reserve their places while they await payment."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, literal_column, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.bookings.errors import BookingAlreadyPaidError, HoldEndedError
from yamaa.bookings.lifecycle import end_booking, lock_booking, release_places
from yamaa.catalog import capacity
from yamaa.core.statements import CURRENT_TIME, TimeExpression
from yamaa.models.bookings import BOOKED_STATUSES, Booking, BookingStatus, CancellationReason
from yamaa.models.catalog import ActivitySession
from yamaa.models.packages import CreditReason
from yamaa.models.users import User
from yamaa.models.waitlist import WaitlistEntry, WaitlistStatus, build_overdue_offer_condition
from yamaa.packages.credits import adjust_credits
from yamaa.packages.purchases import lock_ownerships
from yamaa.tournaments.entries import set_entries_active
from yamaa.waitlist.offers import advance_queue, end_entry

HOLD_DURATION = timedelta(minutes=10)

# The status is rendered inline, so that a prepared statement can use the partial indexes on holds.
IS_HOLD = Booking.status == literal_column(f"'{BookingStatus.PENDING_PAYMENT}'")


def is_hold_overdue(booking: Booking, current_time: datetime) -> bool:
    is_hold = booking.status is BookingStatus.PENDING_PAYMENT
    return is_hold and booking.hold_expires_at <= current_time


def is_hold_payable(booking: Booking, current_time: datetime) -> bool:
    is_hold = booking.status is BookingStatus.PENDING_PAYMENT
    return is_hold and not is_hold_overdue(booking, current_time)


def build_overdue_condition(current_time: TimeExpression) -> ColumnElement[bool]:
    return IS_HOLD & (Booking.hold_expires_at <= current_time)


SELECT_OVERDUE_HOLDS = select(Booking).where(
    Booking.session_id == bindparam("session_id"), build_overdue_condition(CURRENT_TIME)
)
SELECT_OVERDUE_OFFERS = select(WaitlistEntry).where(
    WaitlistEntry.session_id == bindparam("session_id"), build_overdue_offer_condition(CURRENT_TIME)
)
SELECT_HAS_OVERDUE_PLACES = select(SELECT_OVERDUE_HOLDS.exists() | SELECT_OVERDUE_OFFERS.exists())


async def place_hold(
    db_session: AsyncSession,
    booking: Booking,
    replaced_hold: Booking | None,
    offer: WaitlistEntry | None,
) -> None:
    """Reserve places in the locked booking.session for the new booking.

    booking takes over the expiry time of replaced_hold, so a new checkout cannot extend a hold.
    It takes its places from replaced_hold and the user's offer before the waitlist gets the rest.
    """
    if offer:
        await end_entry(db_session, booking.session, offer, WaitlistStatus.ACCEPTED)
    if replaced_hold:
        await end_booking(
            db_session,
            booking.session,
            replaced_hold,
            CancellationReason.HOLD_REPLACED,
            booking.created_at,
        )
        booking.hold_expires_at = replaced_hold.hold_expires_at
    else:
        booking.hold_expires_at = booking.created_at + HOLD_DURATION
    await reserve_places(db_session, booking, booking.created_at)
    if replaced_hold or offer:
        await advance_queue(db_session, booking.session, booking.created_at)


async def reserve_places(
    db_session: AsyncSession, booking: Booking, current_time: datetime
) -> None:
    """Make the new or expired booking a hold in its locked session, and take its credits."""
    await capacity.adjust_counters(db_session, booking.session, booking.kind, held=booking.qty)
    booking.status = BookingStatus.PENDING_PAYMENT
    booking.cancellation_reason = None
    db_session.add(booking)
    await set_entries_active(db_session, booking, is_active=True)
    if ownership_id := booking.package_ownership_id:
        change = -booking.credits_used
        await adjust_credits(
            db_session, ownership_id, change, CreditReason.BOOKED, current_time, booking.id
        )


def check_unpaid(booking: Booking) -> None:
    if booking.status in BOOKED_STATUSES:
        raise BookingAlreadyPaidError(f"booking {booking.id} is {booking.status}")


def check_payable(booking: Booking, current_time: datetime) -> None:
    check_unpaid(booking)
    if not is_hold_payable(booking, current_time):
        raise HoldEndedError(f"hold of booking {booking.id} has ended")


async def release_user_hold(
    db_session: AsyncSession, user: User, booking_id: UUID, current_time: datetime
) -> None:
    """Give up user's hold. Releasing a hold that has already ended changes nothing."""
    booking = await lock_booking(db_session, booking_id, Booking.user_id == user.id)
    check_unpaid(booking)
    if booking.status is BookingStatus.PENDING_PAYMENT:
        await release_places(
            db_session, booking.session, booking, CancellationReason.HOLD_RELEASED, current_time
        )


async def expire_overdue_holds(
    db_session: AsyncSession, session_id: UUID, current_time: datetime
) -> bool:
    """Release the overdue holds and offers of a session, and return whether it had any.

    The session is locked only if it had.
    """
    parameters = {"session_id": session_id, "current_time": current_time}
    if not await db_session.scalar(SELECT_HAS_OVERDUE_PLACES, parameters):
        return False
    session = await capacity.lock_session(db_session, session_id)
    await expire_holds_of_locked_session(db_session, session, current_time)
    return True


async def expire_holds_of_locked_session(
    db_session: AsyncSession,
    session: ActivitySession,
    current_time: datetime,
    other_ownership_id: UUID | None = None,
) -> None:
    """Release the overdue holds and offers of session, and offer all their places together.

    other_ownership_id is a package that the caller changes next. It is locked together with the
    packages of the holds, to keep the lock order.
    """
    parameters = {"session_id": session.id, "current_time": current_time}
    overdue_holds = (await db_session.scalars(SELECT_OVERDUE_HOLDS, parameters)).all()
    ownership_ids = [hold.package_ownership_id for hold in overdue_holds]
    await lock_ownerships(db_session, [other_ownership_id, *ownership_ids])
    for hold in overdue_holds:
        await end_booking(db_session, session, hold, CancellationReason.HOLD_EXPIRED, current_time)
    await advance_queue(db_session, session, current_time)


async def void_expired_holds(db_session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Mark the expired holds that match condition as released, so a late capture is refunded."""
    await db_session.execute(
        update(Booking)
        .where(condition, Booking.cancellation_reason == CancellationReason.HOLD_EXPIRED)
        .values(cancellation_reason=CancellationReason.HOLD_RELEASED)
    )
