"""Noura's six months of attendance, and a session that is open for check-in."""

from datetime import datetime, timedelta

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.content import DemoActivity, build_demo_id
from dev.demo.logins import NOURA
from dev.demo.schedule import PlannedBooking, PlannedSession, list_start_times
from yamaa.core.kuwait_time import KUWAIT_TIMEZONE, get_day_start, get_kuwait_date, get_week_start
from yamaa.models.bookings import Booking, BookingStatus
from yamaa.models.catalog import CHECK_IN_LEAD_TIME, ActivitySession
from yamaa.models.users import User

WEEK = timedelta(weeks=1)
# Week 6 is absent, which gives a streak of five weeks before the current one.
WEEKS_AGO_BY_ACTIVITY_KEY = {
    "padel-social-night": (1, 2, 3, 5, 7, 9, 11, 14, 17, 20, 22),
    "indoor-volleyball": (4, 8, 13),
    "morning-yoga": (2, 3, 5, 8, 10, 15, 19),
    "pottery-wheel": (4, 9, 16),
    "khiran-kayaking": (12,),
}
OPEN_ACTIVITY_KEY = "padel-for-beginners"
OPEN_SESSION_CAPACITY = 24
OPEN_SESSION_DELAY = timedelta(minutes=45)


def plan_history(
    activities: dict[str, DemoActivity], current_time: datetime
) -> list[PlannedSession]:
    week_start = get_day_start(get_week_start(get_kuwait_date(current_time)))
    return [
        PlannedSession(
            activities[key],
            list_start_times(activities[key].schedule, week_start - weeks_ago * WEEK, WEEK)[0],
            index=-weeks_ago,
            login_booking=PlannedBooking(NOURA),
        )
        for key, week_offsets in WEEKS_AGO_BY_ACTIVITY_KEY.items()
        for weeks_ago in week_offsets
    ]


def plan_open_session(activity: DemoActivity, current_time: datetime) -> PlannedSession:
    starts_at = (current_time + OPEN_SESSION_DELAY).astimezone(KUWAIT_TIMEZONE)
    schedule = activity.schedule.model_copy(
        update={"capacity": OPEN_SESSION_CAPACITY, "full_session_indexes": [0]}
    )
    return PlannedSession(
        activity.model_copy(update={"schedule": schedule}),
        starts_at.replace(minute=starts_at.minute // 5 * 5, second=0, microsecond=0),
        index=0,
        login_booking=PlannedBooking(NOURA),
    )


async def plan_attendance(
    db_session: AsyncSession, activities: list[DemoActivity], noura: User, current_time: datetime
) -> list[PlannedSession]:
    """Plan the history unless Noura has any booking, and an open session unless she has one."""
    activities_by_key = {activity.key: activity for activity in activities}
    has_booking = exists().where(Booking.user_id == noura.id)
    has_open_ticket = has_booking.where(
        Booking.status == BookingStatus.CONFIRMED,
        Booking.session_id == ActivitySession.id,
        ActivitySession.activity_id == build_demo_id("activity", OPEN_ACTIVITY_KEY),
        ActivitySession.starts_at.between(current_time, current_time + CHECK_IN_LEAD_TIME),
    )
    plans = []
    if not await db_session.scalar(select(has_booking)):
        plans.extend(plan_history(activities_by_key, current_time))
    if not await db_session.scalar(select(has_open_ticket)):
        plans.append(plan_open_session(activities_by_key[OPEN_ACTIVITY_KEY], current_time))
    return plans
