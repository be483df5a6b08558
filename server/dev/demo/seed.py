from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo import catalog, rows
from dev.demo.account_history import insert_account_history
from dev.demo.attendance import plan_attendance
from dev.demo.audit import insert_audit_entries
from dev.demo.content import DemoActivity, load_activities
from dev.demo.logins import NOURA
from dev.demo.packages import insert_packages
from dev.demo.schedule import PlannedSession, plan_bookings, plan_sessions
from dev.demo.tournaments import insert_tournaments
from dev.demo.users import get_or_create_users
from dev.demo.waitlists import insert_waitlists
from dev.purchases import add_captured_payment
from yamaa.bookings.tickets import TicketKeys
from yamaa.dependencies import AppContext
from yamaa.models.catalog import ActivitySession
from yamaa.models.users import User


async def seed_demo_data(context: AppContext) -> None:
    """Insert the demo rows that are missing. Existing rows keep their changes."""
    settings = context.settings
    current_time = context.adapters.clock.get_time()
    activities = load_activities()
    async with context.create_db_session.begin() as db_session:
        users_by_phone = await get_or_create_users(db_session, current_time)
        await catalog.insert_coaches(db_session, settings.media_directory, users_by_phone)
        await catalog.insert_activities(
            db_session, activities, settings.media_directory, current_time
        )
        session_plans = await plan_missing_sessions(
            db_session, activities, users_by_phone[NOURA.phone], current_time
        )
        await insert_sessions(
            db_session, session_plans, users_by_phone, settings.ticket_keys, current_time
        )
        await insert_packages(db_session, current_time)
        await insert_account_history(
            db_session, context, session_plans, users_by_phone, current_time
        )
        await insert_tournaments(db_session, context, users_by_phone, current_time)
        await insert_waitlists(db_session, session_plans, users_by_phone, current_time)
        await insert_audit_entries(db_session, session_plans, users_by_phone, current_time)


async def plan_missing_sessions(
    db_session: AsyncSession, activities: list[DemoActivity], noura: User, current_time: datetime
) -> list[PlannedSession]:
    existing_ids = set(await db_session.scalars(select(ActivitySession.id)))
    plans = [plan for activity in activities for plan in plan_sessions(activity, current_time)]
    plans += await plan_attendance(db_session, activities, noura, current_time)
    # A later plan replaces an earlier one for the same session.
    return list({plan.id: plan for plan in plans if plan.id not in existing_ids}.values())


async def insert_sessions(
    db_session: AsyncSession,
    session_plans: list[PlannedSession],
    users_by_phone: dict[str | None, User],
    ticket_keys: TicketKeys,
    current_time: datetime,
) -> None:
    """Insert each of session_plans with its bookings, reminders and payments."""
    for session_plan in session_plans:
        booking_plans = plan_bookings(session_plan, current_time)
        session = rows.build_session(session_plan, booking_plans)
        db_session.add(session)
        for booking_plan in booking_plans:
            user = users_by_phone[booking_plan.login.phone]
            booking = rows.build_booking(booking_plan, session, user, ticket_keys, current_time)
            db_session.add(booking)
            if booking_plan.is_expired_hold:
                continue
            rows.apply_attendance(booking_plan, booking, session, current_time)
            reminder = rows.build_reminder(booking, session, user, current_time)
            db_session.add(reminder)
            if reminder.sent and booking_plan.login is NOURA:
                db_session.add(rows.build_inbox_row(reminder, booking))
            if booking.amount_fils > 0:
                add_captured_payment(db_session, booking, rows.choose_payment_method(booking_plan))
