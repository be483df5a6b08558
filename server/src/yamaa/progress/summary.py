from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from yamaa.core.kuwait_time import get_kuwait_date, get_week_start
from yamaa.models.bookings import Booking, BookingStatus
from yamaa.models.catalog import Activity, ActivitySession, Category
from yamaa.models.users import User
from yamaa.progress.schemas import CategoryProgress, MonthProgress, ProgressResponse
from yamaa.tournaments.entries import build_participant_condition

MONTH_COUNT = 6
WEEK = timedelta(weeks=1)


async def list_attended_sessions(db_session: AsyncSession, user: User) -> Sequence[ActivitySession]:
    """Return each session that user attended once, however many bookings they had in it."""
    session_ids = select(Booking.session_id).where(
        build_participant_condition(user), Booking.status == BookingStatus.CHECKED_IN
    )
    sessions = await db_session.scalars(
        select(ActivitySession)
        .where(ActivitySession.id.in_(session_ids))
        .options(joinedload(ActivitySession.activity).load_only(Activity.category))
    )
    return sessions.all()


def sum_hours(sessions: Sequence[ActivitySession]) -> float:
    return round(sum(session.duration_min for session in sessions) / 60, 2)


def count_streak_weeks(attended_weeks: set[date], current_week: date) -> int:
    last_week = current_week if current_week in attended_weeks else current_week - WEEK
    week_count = 0
    while last_week - week_count * WEEK in attended_weeks:
        week_count += 1
    return week_count


def summarize_months(attended_days: list[date], today: date) -> list[MonthProgress]:
    session_counts = Counter(day.replace(day=1) for day in attended_days)
    months = [today.replace(day=1)]
    while len(months) < MONTH_COUNT:
        months.insert(0, (months[0] - timedelta(days=1)).replace(day=1))
    return [MonthProgress(month=month, session_count=session_counts[month]) for month in months]


def summarize_categories(sessions: Sequence[ActivitySession]) -> list[CategoryProgress]:
    sessions_by_category: defaultdict[Category, list[ActivitySession]] = defaultdict(list)
    for session in sessions:
        sessions_by_category[session.activity.category].append(session)
    totals = [
        CategoryProgress(category=category, session_count=len(group), hours=sum_hours(group))
        for category, group in sessions_by_category.items()
    ]
    return sorted(totals, key=lambda total: (-total.session_count, -total.hours, total.category))


def summarize_progress(sessions: Sequence[ActivitySession], today: date) -> ProgressResponse:
    attended_days = [get_kuwait_date(session.starts_at) for session in sessions]
    attended_weeks = {get_week_start(day) for day in attended_days}
    current_week = get_week_start(today)
    return ProgressResponse(
        session_count=len(sessions),
        hours=sum_hours(sessions),
        streak_weeks=count_streak_weeks(attended_weeks, current_week),
        has_attended_this_week=current_week in attended_weeks,
        months=summarize_months(attended_days, today),
        categories=summarize_categories(sessions),
    )
