"""What deleting an account refunds and forfeits. The deletion carries out this same result."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.account_deletion.schemas import DeletionPreview
from yamaa.bookings.cancellation import can_user_cancel
from yamaa.bookings.queries import SELECT_BOOKING_DETAILS
from yamaa.core.error_responses import Refusal
from yamaa.models.bookings import BOOKED_STATUSES, Booking, BookingStatus
from yamaa.models.catalog import ActivitySession
from yamaa.models.packages import PackageOwnership
from yamaa.models.users import User
from yamaa.packages.queries import build_ownership_response
from yamaa.packages.schemas import OwnershipResponse, OwnershipStatus
from yamaa.roles.assignment import find_last_staff_refusal
from yamaa.tournaments.entries import build_participant_condition


async def list_active_packages(
    db_session: AsyncSession, user: User, current_time: datetime
) -> list[OwnershipResponse]:
    ownerships = await db_session.scalars(
        select(PackageOwnership).filter_by(user_id=user.id).order_by(PackageOwnership.expires_at)
    )
    packages = [build_ownership_response(ownership, current_time) for ownership in ownerships]
    return [package for package in packages if package.status is OwnershipStatus.ACTIVE]


async def preview_deletion(
    db_session: AsyncSession, user: User, current_time: datetime
) -> DeletionPreview:
    refunded_bookings, forfeited_bookings, left_teams = [], [], []
    bookings = await db_session.scalars(
        SELECT_BOOKING_DETAILS.where(
            build_participant_condition(user),
            Booking.status.in_(BOOKED_STATUSES),
            ActivitySession.starts_at > current_time,
        ).order_by(ActivitySession.starts_at, Booking.id)
    )
    for booking in bookings.unique():
        if booking.user_id != user.id:
            left_teams.append(booking)
        elif can_user_cancel(booking, current_time):
            refunded_bookings.append(booking)
        elif booking.status is BookingStatus.CONFIRMED:
            forfeited_bookings.append(booking)

    refusal = await find_last_staff_refusal(db_session, user)
    return DeletionPreview(
        refund_fils=sum(booking.amount_fils for booking in refunded_bookings),
        refunded_bookings=refunded_bookings,
        forfeited_bookings=forfeited_bookings,
        left_teams=left_teams,
        forfeited_packages=await list_active_packages(db_session, user, current_time),
        refusal=Refusal.from_error(refusal) if refusal else None,
    )
