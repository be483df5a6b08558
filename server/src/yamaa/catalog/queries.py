from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, with_expression

from yamaa.catalog.coaches import list_coaches
from yamaa.catalog.eligibility import find_restriction
from yamaa.catalog.listing import SELECT_SESSIONS_WITH_ACTIVITY, build_upcoming_condition
from yamaa.catalog.schemas import (
    ActivityDetail,
    ActivitySearchEntry,
    ConfirmedTeam,
    SearchIndex,
    SessionOption,
    WaitlistEntrySummary,
)
from yamaa.core.error_responses import Refusal
from yamaa.core.errors import NotFoundError
from yamaa.core.statements import CURRENT_TIME
from yamaa.models.bookings import BOOKED_STATUSES, Booking, BookingKind
from yamaa.models.catalog import Activity, ActivitySession, Area, Category
from yamaa.models.users import Role, User
from yamaa.models.waitlist import QUEUE_POSITION, WaitlistEntry, build_active_entry_condition

MAX_DETAIL_SESSION_COUNT = 200
SHARE_PATH = "/share/activities/{activity_id}"

SELECT_ACTIVITY = (
    select(Activity)
    .filter_by(id=bindparam("activity_id"))
    .options(joinedload(Activity.area), joinedload(Activity.coach))
)
SELECT_SESSION = SELECT_SESSIONS_WITH_ACTIVITY.where(
    ActivitySession.id == bindparam("session_id")
).execution_options(populate_existing=True)
SELECT_UPCOMING_SESSIONS = (
    select(ActivitySession)
    .filter_by(activity_id=bindparam("activity_id"))
    .where(build_upcoming_condition(ActivitySession, CURRENT_TIME))
    .options(joinedload(ActivitySession.tournament))
    .order_by(ActivitySession.starts_at, ActivitySession.id)
    .limit(MAX_DETAIL_SESSION_COUNT)
)


async def has_booked_activity(db_session: AsyncSession, user: User, activity_id: UUID) -> bool:
    has_booking = exists().where(
        Booking.user_id == user.id,
        Booking.status.in_(BOOKED_STATUSES),
        Booking.session.has(activity_id=activity_id),
    )
    return bool(await db_session.scalar(select(has_booking)))


def build_session_option(
    session: ActivitySession, activity: Activity, user: User | None
) -> SessionOption:
    option = SessionOption.model_validate(session)
    if user and (restriction := find_restriction(user, activity, session.starts_at)):
        option.restriction = Refusal.from_error(restriction)
    return option


async def attach_confirmed_teams(db_session: AsyncSession, options: list[SessionOption]) -> None:
    options_by_id = {option.id: option for option in options}
    for team in await db_session.execute(
        select(
            Booking.session_id, Booking.team_name.label("name"), func.count().label("member_count")
        )
        .join(Booking.entries)
        .where(
            Booking.session_id.in_(list(options_by_id)),
            Booking.kind == BookingKind.TEAM,
            Booking.status.in_(BOOKED_STATUSES),
        )
        .group_by(Booking.id)
        .order_by(Booking.created_at, Booking.team_name)
    ):
        options_by_id[team.session_id].teams.append(ConfirmedTeam.model_validate(team))


async def attach_waitlist_entries(
    db_session: AsyncSession, user: User, options: list[SessionOption], current_time: datetime
) -> None:
    options_by_id = {option.id: option for option in options if option.waitlist_count}
    if not options_by_id:
        return
    for entry in await db_session.scalars(
        select(WaitlistEntry)
        .options(with_expression(WaitlistEntry.position, QUEUE_POSITION))
        .where(
            WaitlistEntry.user_id == user.id,
            WaitlistEntry.session_id.in_(list(options_by_id)),
            build_active_entry_condition(current_time),
        )
    ):
        options_by_id[entry.session_id].waitlist_entry = WaitlistEntrySummary.model_validate(entry)


async def get_activity_detail(
    db_session: AsyncSession, activity_id: UUID, user: User | None, current_time: datetime
) -> ActivityDetail:
    """Return an activity with its sessions on sale.

    Staff preview an unpublished one with its sessions; its bookers see it without them.
    """
    is_staff = user is not None and user.role is Role.STAFF
    activity = await db_session.scalar(SELECT_ACTIVITY, {"activity_id": activity_id})
    if activity and (activity.published or is_staff):
        sessions = await list_upcoming_sessions(db_session, activity_id, current_time)
        detail = ActivityDetail.model_validate(activity)
        detail.sessions = [build_session_option(session, activity, user) for session in sessions]
        if activity.category is Category.TOURNAMENT:
            await attach_confirmed_teams(db_session, detail.sessions)
        elif user:
            await attach_waitlist_entries(db_session, user, detail.sessions, current_time)
        return detail
    if activity and user and await has_booked_activity(db_session, user, activity_id):
        return ActivityDetail.model_validate(activity)
    raise NotFoundError(f"Activity {activity_id} does not exist")


async def list_upcoming_sessions(
    db_session: AsyncSession, activity_id: UUID, current_time: datetime
) -> Sequence[ActivitySession]:
    parameters = {"activity_id": activity_id, "current_time": current_time}
    return (await db_session.scalars(SELECT_UPCOMING_SESSIONS, parameters)).all()


async def get_session(db_session: AsyncSession, session_id: UUID) -> ActivitySession:
    session = await db_session.scalar(SELECT_SESSION, {"session_id": session_id})
    if session is None:
        raise NotFoundError(f"ActivitySession {session_id} does not exist")
    return session


async def get_published_session(db_session: AsyncSession, session_id: UUID) -> ActivitySession:
    session = await get_session(db_session, session_id)
    if not session.activity.published:
        raise NotFoundError(f"ActivitySession {session_id} does not exist")
    return session


async def list_areas(db_session: AsyncSession) -> Sequence[Area]:
    areas = await db_session.scalars(select(Area).order_by(Area.governorate_en, Area.name_en))
    return areas.all()


async def build_search_index(db_session: AsyncSession) -> SearchIndex:
    columns = [getattr(Activity, field) for field in ActivitySearchEntry.model_fields]
    activities = await db_session.execute(
        select(*columns).where(Activity.published).order_by(Activity.id)
    )
    # Pydantic reads a dict several times faster than a Row.
    entries = [activity._asdict() for activity in activities]
    coaches = await list_coaches(db_session)
    return SearchIndex.model_validate({"activities": entries, "coaches": coaches})
