"""Per-user limits that keep one account from blocking a session's places."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.bookings.errors import (
    ExpiredHoldLimitExceededError,
    HoldLimitExceededError,
    PlaceLimitExceededError,
)
from yamaa.bookings.holds import is_hold_overdue
from yamaa.core.errors import ApiError
from yamaa.models.bookings import (
    BOOKED_STATUSES,
    Booking,
    BookingKind,
    BookingStatus,
    CancellationReason,
)

MAX_PLACES_PER_SESSION = 10
MAX_HOLD_COUNT = 3
MAX_EXPIRED_HOLD_COUNT = 10
EXPIRED_HOLD_WINDOW = timedelta(days=1)

SELECT_COUNTED_BOOKINGS = (
    select(Booking)
    .where(
        Booking.user_id == bindparam("user_id"),
        (Booking.session_id == bindparam("session_id"))
        | (Booking.hold_expires_at > bindparam("window_start")),
    )
    .order_by(Booking.hold_expires_at)
)


@dataclass
class BookingUsage:
    """What one user has already taken, seen from one session."""

    expired_hold_times: list[datetime]
    session_hold: Booking | None = None
    booked_place_count: int = 0
    other_hold_count: int = 0


async def get_booking_usage(
    db_session: AsyncSession, user_id: UUID, session_id: UUID, current_time: datetime
) -> BookingUsage:
    window_start = current_time - EXPIRED_HOLD_WINDOW
    parameters = {"user_id": user_id, "session_id": session_id, "window_start": window_start}
    bookings = await db_session.scalars(SELECT_COUNTED_BOOKINGS, parameters)
    usage = BookingUsage(expired_hold_times=[])
    for booking in bookings:
        is_hold = booking.status is BookingStatus.PENDING_PAYMENT
        has_expired = booking.cancellation_reason is CancellationReason.HOLD_EXPIRED
        if booking.session_id == session_id and is_hold:
            usage.session_hold = booking
        elif booking.session_id == session_id and booking.status in BOOKED_STATUSES:
            usage.booked_place_count += booking.place_count
        elif has_expired or is_hold_overdue(booking, current_time):
            usage.expired_hold_times.append(booking.hold_expires_at)
        elif is_hold:
            usage.other_hold_count += 1
    return usage


def get_allowed_qty(usage: BookingUsage, kind: BookingKind) -> int:
    """A team takes no places, so the place limit does not apply to it."""
    return 1 if kind is BookingKind.TEAM else MAX_PLACES_PER_SESSION - usage.booked_place_count


def find_place_limit_refusal(usage: BookingUsage, kind: BookingKind, qty: int) -> ApiError | None:
    if qty <= get_allowed_qty(usage, kind):
        return None
    return PlaceLimitExceededError(
        f"qty {qty} and {usage.booked_place_count} booked places exceed {MAX_PLACES_PER_SESSION}",
        limit=MAX_PLACES_PER_SESSION,
    )


def find_hold_limit_refusal(usage: BookingUsage, current_time: datetime) -> ApiError | None:
    if usage.other_hold_count >= MAX_HOLD_COUNT:
        return HoldLimitExceededError(f"user has {MAX_HOLD_COUNT} holds", limit=MAX_HOLD_COUNT)
    if len(usage.expired_hold_times) >= MAX_EXPIRED_HOLD_COUNT:
        allowed_at = usage.expired_hold_times[-MAX_EXPIRED_HOLD_COUNT] + EXPIRED_HOLD_WINDOW
        if allowed_at > current_time:
            return ExpiredHoldLimitExceededError(
                f"user let {MAX_EXPIRED_HOLD_COUNT} holds expire within a day",
                retry_after_seconds=math.ceil((allowed_at - current_time).total_seconds()),
            )
    return None
