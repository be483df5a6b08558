from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from yamaa.bookings.schemas import BookingListQuery, BookingTab
from yamaa.core.errors import NotFoundError
from yamaa.core.pagination import fetch_page
from yamaa.models.bookings import ACTIVE_STATUSES, Booking, CancellationReason
from yamaa.models.catalog import Activity, ActivitySession
from yamaa.models.payments import Payment
from yamaa.models.users import User
from yamaa.tournaments.entries import build_participant_condition

SELECT_BOOKING_DETAILS = (
    select(Booking)
    .join(Booking.session)
    .options(
        contains_eager(Booking.session)
        .joinedload(ActivitySession.activity)
        .joinedload(Activity.area),
        contains_eager(Booking.session).joinedload(ActivitySession.tournament),
        joinedload(Booking.entries),
        joinedload(Booking.package_ownership),
        joinedload(Booking.reminder),
        joinedload(Booking.payment).joinedload(Payment.refund),
    )
    .execution_options(populate_existing=True)
)

SELECT_ID_BY_IDEMPOTENCY_KEY = select(Booking.id).filter_by(
    user_id=bindparam("user_id"), idempotency_key=bindparam("idempotency_key")
)


def build_tab_condition(tab: BookingTab, current_time: datetime) -> ColumnElement[bool]:
    is_active = Booking.status.in_(ACTIVE_STATUSES)
    match tab:
        case BookingTab.UPCOMING:
            return is_active & (ActivitySession.ends_at >= current_time)
        case BookingTab.PAST:
            return is_active & (ActivitySession.ends_at < current_time)
        case BookingTab.CANCELLED:
            # To the user, a replaced hold and its replacement are one booking, unless the
            # replaced one was paid, which gives it a refund to show.
            is_not_replaced = Booking.cancellation_reason.is_distinct_from(
                CancellationReason.HOLD_REPLACED
            )
            return ~is_active & (is_not_replaced | Booking.payment.has())


async def list_user_bookings(
    db_session: AsyncSession, user: User, query: BookingListQuery, current_time: datetime
) -> tuple[Sequence[Booking], str | None]:
    return await fetch_page(
        db_session,
        SELECT_BOOKING_DETAILS.where(
            build_participant_condition(user), build_tab_condition(query.tab, current_time)
        ),
        query,
        sort_columns=(ActivitySession.starts_at, Booking.id),
        get_sort_key=lambda booking: (booking.session.starts_at, booking.id),
        descending=query.tab is not BookingTab.UPCOMING,
    )


async def get_user_booking(db_session: AsyncSession, user: User, booking_id: UUID) -> Booking:
    return await get_booking(db_session, booking_id, Booking.user_id == user.id)


async def get_booking(
    db_session: AsyncSession, booking_id: UUID, condition: ColumnElement[bool]
) -> Booking:
    booking = await db_session.scalar(
        SELECT_BOOKING_DETAILS.where(Booking.id == booking_id, condition)
    )
    if booking is None:
        raise NotFoundError(f"Booking {booking_id} does not exist")
    return booking


async def find_booking_by_idempotency_key(
    db_session: AsyncSession, user: User, idempotency_key: str
) -> Booking | None:
    parameters = {"user_id": user.id, "idempotency_key": idempotency_key}
    booking_id = await db_session.scalar(SELECT_ID_BY_IDEMPOTENCY_KEY, parameters)
    return await get_user_booking(db_session, user, booking_id) if booking_id else None
