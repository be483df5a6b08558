from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.catalog.listing import SELECT_CARD_COLUMNS
from yamaa.core.kuwait_time import get_day_end, get_day_start, get_kuwait_date
from yamaa.core.pagination import fetch_page
from yamaa.models.bookings import BOOKED_STATUSES, Booking
from yamaa.models.catalog import ActivitySession, SessionStatus
from yamaa.payments.attention import count_attention_payments
from yamaa.scheduling.schemas import (
    MAX_DURATION_MIN,
    DaySchedule,
    ScheduleQuery,
    StaffSession,
    StaffSessionPage,
    StaffSessionQuery,
)

SESSION_SALES_FILS = (
    select(func.sum(Booking.amount_fils))
    .where(Booking.session_id == ActivitySession.id, Booking.status.in_(BOOKED_STATUSES))
    .scalar_subquery()
)
SELECT_SESSION_TOTALS = select(
    func.count(), func.sum(ActivitySession.booked), func.sum(SESSION_SALES_FILS)
).where(ActivitySession.status != SessionStatus.CANCELLED)


async def list_sessions(
    db_session: AsyncSession, condition: ColumnElement[bool]
) -> list[StaffSession]:
    statement = SELECT_CARD_COLUMNS.where(condition)
    sessions = await db_session.scalars(
        statement.order_by(ActivitySession.starts_at, ActivitySession.id)
    )
    return [StaffSession.model_validate(session) for session in sessions]


async def list_activity_sessions(
    db_session: AsyncSession, activity_id: UUID, query: StaffSessionQuery, current_time: datetime
) -> StaffSessionPage:
    has_ended = ActivitySession.ends_at <= current_time
    statement = SELECT_CARD_COLUMNS.where(
        ActivitySession.activity_id == activity_id, has_ended if query.ended else ~has_ended
    )
    sessions, next_cursor = await fetch_page(
        db_session,
        statement,
        query,
        sort_columns=(ActivitySession.starts_at, ActivitySession.id),
        get_sort_key=lambda session: (session.starts_at, session.id),
        descending=query.ended,
    )
    return StaffSessionPage.model_validate({"items": sessions, "next_cursor": next_cursor})


def build_day_condition(day: date, current_time: datetime) -> ColumnElement[bool]:
    """Match the sessions that start on day and, if day is today, those still running."""
    starts_on_day = ActivitySession.starts_at.between(get_day_start(day), get_day_end(day))
    if day != get_kuwait_date(current_time):
        return starts_on_day
    # A range outside the OR bounds the scan of the index on starts_at.
    earliest_start = get_day_start(day) - timedelta(minutes=MAX_DURATION_MIN)
    starts_in_range = ActivitySession.starts_at.between(earliest_start, get_day_end(day))
    return starts_in_range & (starts_on_day | (ActivitySession.ends_at >= current_time))


async def get_day_schedule(
    db_session: AsyncSession, query: ScheduleQuery, current_time: datetime
) -> DaySchedule:
    is_on_day = build_day_condition(query.day, current_time)
    sessions, next_cursor = await fetch_page(
        db_session,
        SELECT_CARD_COLUMNS.where(is_on_day),
        query,
        sort_columns=(ActivitySession.starts_at, ActivitySession.id),
        get_sort_key=lambda session: (session.starts_at, session.id),
    )
    totals = await db_session.execute(SELECT_SESSION_TOTALS.where(is_on_day))
    session_count, places_sold, sales_fils = totals.one()
    return DaySchedule(
        sessions=[StaffSession.model_validate(session) for session in sessions],
        next_cursor=next_cursor,
        session_count=session_count,
        places_sold=places_sold or 0,
        sales_fils=sales_fils or 0,
        attention_count=await count_attention_payments(db_session, current_time),
    )
