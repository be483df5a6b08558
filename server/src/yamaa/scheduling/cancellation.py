"""Cancellation of a session with all of its bookings."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from yamaa.audit.log import SessionCancellation, record_action
from yamaa.bookings import holds
from yamaa.bookings.cancellation import cancel_booking
from yamaa.models.bookings import (
    ACTIVE_STATUSES,
    BOOKED_STATUSES,
    Booking,
    BookingKind,
    CancellationReason,
)
from yamaa.models.catalog import ActivitySession, SessionStatus
from yamaa.models.users import User
from yamaa.packages.purchases import lock_ownerships
from yamaa.realtime.publisher import mark_session_changed
from yamaa.scheduling.errors import SessionNotEditableError
from yamaa.scheduling.locks import lock_activity_and_session
from yamaa.scheduling.schemas import SessionCancellationPreview
from yamaa.waitlist.offers import advance_queue


async def preview_cancellation(
    db_session: AsyncSession, session: ActivitySession, current_time: datetime
) -> SessionCancellationPreview:
    is_booked = Booking.status.in_(BOOKED_STATUSES)
    is_team = Booking.kind == BookingKind.TEAM
    totals = await db_session.execute(
        select(
            func.count(Booking.user_id.distinct()).label("person_count"),
            func.count().filter(holds.IS_HOLD).label("hold_count"),
            func.coalesce(func.sum(Booking.qty).filter(is_booked, ~is_team), 0).label(
                "place_count"
            ),
            func.count().filter(is_booked, is_team).label("team_count"),
            func.coalesce(func.sum(Booking.amount_fils).filter(is_booked), 0).label("refund_fils"),
            func.coalesce(func.sum(Booking.credits_used), 0).label("credits"),
        ).where(
            Booking.session_id == session.id,
            Booking.status.in_(ACTIVE_STATUSES),
            ~holds.build_overdue_condition(current_time),
        )
    )
    return SessionCancellationPreview.model_validate(totals.one())


async def cancel_session(
    db_session: AsyncSession, actor: User, session_id: UUID, current_time: datetime
) -> None:
    """Cancel a session, and refund and notify its bookers. A repeated call changes nothing."""
    session = await lock_activity_and_session(db_session, session_id)
    if session.status is SessionStatus.CANCELLED:
        return
    if session.status is SessionStatus.COMPLETED:
        raise SessionNotEditableError(f"session {session.id} is {session.status}")
    session.status = SessionStatus.CANCELLED
    session.version += 1

    select_bookings = (
        select(Booking)
        .where(Booking.session_id == session.id, Booking.status.in_(ACTIVE_STATUSES))
        .options(joinedload(Booking.session))
    )
    bookings = (await db_session.scalars(select_bookings)).all()
    await lock_ownerships(db_session, (booking.package_ownership_id for booking in bookings))
    await holds.expire_overdue_holds(db_session, session.id, current_time)
    for booking in bookings:
        await cancel_booking(
            db_session, actor, booking, CancellationReason.SESSION_CANCELLED, current_time
        )
    await advance_queue(db_session, session, current_time)

    details = SessionCancellation(activity_id=session.activity_id, session_id=session.id)
    record_action(db_session, actor, details, current_time)
    mark_session_changed(db_session, session.id)
