"""Changes between `confirmed`, `checked_in` and `no_show`. The session must be locked."""

from datetime import datetime

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.bookings.lifecycle import get_unscanned_status
from yamaa.catalog import capacity
from yamaa.models.bookings import Booking, BookingStatus
from yamaa.models.catalog import ActivitySession, SessionStatus
from yamaa.realtime.publisher import mark_session_changed


async def mark_checked_in(
    db_session: AsyncSession, booking: Booking, checked_in_at: datetime
) -> None:
    if booking.status is not BookingStatus.CHECKED_IN:
        await capacity.adjust_counters(
            db_session, booking.session, booking.kind, checked_in=booking.qty
        )
    booking.status = BookingStatus.CHECKED_IN
    booking.checked_in_at = checked_in_at


async def clear_check_in(
    db_session: AsyncSession, session: ActivitySession, booking: Booking
) -> None:
    await capacity.adjust_counters(db_session, session, booking.kind, checked_in=-booking.qty)
    booking.status = get_unscanned_status(session)
    booking.checked_in_at = None


async def clear_session_check_ins(db_session: AsyncSession, session: ActivitySession) -> None:
    for booking in await db_session.scalars(
        select(Booking).filter_by(session_id=session.id, status=BookingStatus.CHECKED_IN)
    ):
        await clear_check_in(db_session, session, booking)


async def complete_session(db_session: AsyncSession, session: ActivitySession) -> None:
    session.status = SessionStatus.COMPLETED
    await db_session.execute(
        update(Booking)
        .filter_by(session_id=session.id, status=BookingStatus.CONFIRMED)
        .values(status=BookingStatus.NO_SHOW)
    )
    mark_session_changed(db_session, session.id)
