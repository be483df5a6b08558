"""People who wait for the full demo sessions."""

from datetime import datetime, timedelta
from random import Random

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.logins import NOURA
from dev.demo.schedule import PlannedSession, plan_bookings
from dev.demo.users import PARTICIPANTS
from yamaa.catalog.eligibility import GENDERS_BY_AUDIENCE
from yamaa.models.catalog import ActivitySession, Category
from yamaa.models.users import User
from yamaa.models.waitlist import WaitlistEntry, WaitlistStatus

QUEUE_QUANTITIES = (2, 1, 1)
# Noura is second in the queue of each full session of these categories.
NOURA_CATEGORIES = (Category.ART, Category.TRIPS)


async def insert_waitlists(
    db_session: AsyncSession,
    new_sessions: list[PlannedSession],
    users_by_phone: dict[str | None, User],
    current_time: datetime,
) -> None:
    plans = {plan.id: plan for plan in new_sessions if not plan.has_ended}
    is_new_and_full = ActivitySession.id.in_(list(plans)) & (ActivitySession.spots_left == 0)
    for session in await db_session.scalars(select(ActivitySession).where(is_new_and_full)):
        plan = plans[session.id]
        bookers = {booking.login for booking in plan_bookings(plan, current_time)}
        genders = GENDERS_BY_AUDIENCE[plan.activity.audience]
        logins = [
            login for login in PARTICIPANTS if login.gender in genders and login not in bookers
        ]
        Random(session.id.int).shuffle(logins)
        if plan.activity.category in NOURA_CATEGORIES:
            logins.insert(1, NOURA)
        entries = [
            WaitlistEntry(
                user_id=users_by_phone[login.phone].id,
                session_id=session.id,
                qty=qty,
                status=WaitlistStatus.WAITING,
                created_at=current_time - timedelta(hours=len(QUEUE_QUANTITIES) - index),
            )
            for index, (login, qty) in enumerate(zip(logins, QUEUE_QUANTITIES, strict=False))
        ]
        db_session.add_all(entries)
        session.waitlist_count = len(entries)
