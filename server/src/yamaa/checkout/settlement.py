"""What a gateway's result means for the booking. Each capture ends in a ticket or a refund."""

from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.adapters.payment_gateway import PaymentOutcome, RefundOutcome
from yamaa.bookings import holds, lifecycle, limits
from yamaa.catalog.eligibility import find_sale_refusal
from yamaa.core.database import lock_row
from yamaa.core.settings import Settings
from yamaa.models.bookings import (
    ACTIVE_STATUSES,
    BOOKED_STATUSES,
    Booking,
    BookingStatus,
    CancellationReason,
)
from yamaa.models.payments import Payment, PaymentStatus, Refund, RefundReason
from yamaa.models.users import User
from yamaa.payments import attempts, refunds


async def settle_payment(
    db_session: AsyncSession,
    settings: Settings,
    payment: Payment,
    outcome: PaymentOutcome,
    current_time: datetime,
) -> None:
    """Apply outcome to payment. Repeated and out-of-order outcomes are safe."""
    if outcome is PaymentOutcome.CAPTURED:
        await settle_capture(db_session, settings, payment, current_time)
    elif failure_reason := attempts.FAILURE_REASON_BY_OUTCOME.get(outcome):
        payment = await lock_row(db_session, Payment, payment.id)
        attempts.mark_failed(payment, failure_reason, current_time)


async def settle_capture(
    db_session: AsyncSession, settings: Settings, payment: Payment, current_time: datetime
) -> None:
    user = await lock_row(db_session, User, payment.user_id)
    booking = await lifecycle.lock_booking(db_session, user.id, payment.booking_id)
    # The result must not depend on which holds the worker has already expired.
    await holds.expire_overdue_holds(db_session, booking.session_id, current_time)
    payment = await lock_row(db_session, Payment, payment.id)
    if attempts.was_captured(payment):
        return
    attempts.mark_captured(payment, current_time)

    if await can_restore_hold(db_session, user, booking, current_time):
        await holds.reserve_places(db_session, booking)

    if booking.status is BookingStatus.PENDING_PAYMENT:
        await lifecycle.confirm_booking(db_session, user, booking, settings.ticket_keys)
    elif booking.status in BOOKED_STATUSES:
        refunds.queue_refund(db_session, payment, RefundReason.DUPLICATE_CAPTURE, current_time)
    else:
        refunds.queue_refund(db_session, payment, RefundReason.LATE_CAPTURE, current_time)


async def can_restore_hold(
    db_session: AsyncSession, user: User, booking: Booking, current_time: datetime
) -> bool:
    """Return whether booking expired, could be made again now, and has not been made again."""
    if booking.cancellation_reason is not CancellationReason.HOLD_EXPIRED:
        return False
    session = booking.session
    if find_sale_refusal(user, session, current_time) or booking.qty > session.spots_left:
        return False
    usage = await limits.get_booking_usage(db_session, user.id, session.id, current_time)
    if limits.find_place_limit_refusal(usage, booking.qty):
        return False
    return not await has_booked_again(db_session, booking)


async def has_booked_again(db_session: AsyncSession, booking: Booking) -> bool:
    """Return whether booking's user made or paid another booking of its session after it."""
    was_paid_later = exists().where(
        Payment.booking_id == Booking.id,
        Payment.status == PaymentStatus.CAPTURED,
        Payment.updated_at > booking.created_at,
        ~Payment.refund.has(),
    )
    has_later_booking = exists().where(
        Booking.user_id == booking.user_id,
        Booking.session_id == booking.session_id,
        Booking.status.in_(ACTIVE_STATUSES),
        (Booking.created_at > booking.created_at) | was_paid_later,
    )
    return bool(await db_session.scalar(select(has_later_booking)))


async def settle_refund(
    db_session: AsyncSession, refund: Refund, outcome: RefundOutcome, current_time: datetime
) -> None:
    """Apply outcome to refund, which must be loaded with its payment."""
    booking = await lock_row(db_session, Booking, refund.payment.booking_id)
    payment = await lock_row(db_session, Payment, refund.payment_id)
    await refunds.record_refund_outcome(db_session, payment, refund.id, outcome, current_time)
    if outcome is RefundOutcome.SUCCEEDED:
        lifecycle.mark_refunded(booking)
