"""Whether a capture that arrives after its hold expired can still confirm the booking."""

from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.bookings import limits
from yamaa.catalog.eligibility import find_sale_refusal
from yamaa.core.database import lock_row
from yamaa.models.bookings import (
    ACTIVE_STATUSES,
    Booking,
    CancellationReason,
)
from yamaa.models.packages import PackageOwnership
from yamaa.models.payments import Payment, PaymentStatus
from yamaa.models.users import User
from yamaa.packages.pricing import is_applicable
from yamaa.tournaments import registration, roles
from yamaa.tournaments.entries import list_entries


async def can_restore_hold(
    db_session: AsyncSession, user: User, booking: Booking, current_time: datetime
) -> bool:
    """Return whether booking expired, could be made again now, and has not been made again."""
    if booking.cancellation_reason is not CancellationReason.HOLD_EXPIRED:
        return False
    session = booking.session
    if find_sale_refusal(user, session, current_time) or roles.find_role_refusal(
        session, booking.kind
    ):
        return False
    if booking.qty > roles.count_available(session, booking.kind, replaced_hold=None):
        return False
    if not await can_reactivate_entries(db_session, user, booking):
        return False
    usage = await limits.get_booking_usage(db_session, user.id, session.id, current_time)
    if limits.find_place_limit_refusal(usage, booking.kind, booking.qty):
        return False
    if not await can_reapply_package(db_session, booking, current_time):
        return False
    return not await has_booked_again(db_session, booking)


async def can_reactivate_entries(db_session: AsyncSession, user: User, booking: Booking) -> bool:
    session, kind = booking.session, booking.kind
    if await registration.find_booker_refusal(
        db_session, user, session.id, kind, replaced_hold=None
    ):
        return False
    entries = await list_entries(db_session, booking)
    return not await registration.find_team_refusal(
        db_session, user, session, kind, entries, replaced_hold=None
    )


async def can_reapply_package(
    db_session: AsyncSession, booking: Booking, current_time: datetime
) -> bool:
    if booking.package_ownership_id is None:
        return True
    ownership = await lock_row(db_session, PackageOwnership, booking.package_ownership_id)
    has_credits = ownership.credits_left >= booking.credits_used
    return has_credits and is_applicable(ownership, booking.session.activity.category, current_time)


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
