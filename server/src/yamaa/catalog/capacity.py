"""The place, team and waitlist counters of a session. No other module writes them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.attributes import set_committed_value

from yamaa.catalog.errors import SessionFullError, TeamsFullError
from yamaa.core.database import lock_row
from yamaa.core.statements import build_any_condition
from yamaa.models.bookings import BookingKind
from yamaa.models.catalog import Activity, ActivitySession
from yamaa.models.tournaments import Tournament
from yamaa.realtime.publisher import mark_session_changed

# A join in a locking statement would return these rows as they were before the lock wait.
SELECT_ACTIVITY_AND_TOURNAMENT = (
    select(Activity, Tournament)
    .outerjoin_from(Activity, Tournament, Tournament.session_id == bindparam("session_id"))
    .where(Activity.id == bindparam("activity_id"))
    .options(joinedload(Activity.area))
    .execution_options(populate_existing=True)
)
SELECT_SESSIONS = (
    select(ActivitySession)
    .where(build_any_condition(ActivitySession.id, "session_ids"))
    .options(joinedload(ActivitySession.tournament))
    .order_by(ActivitySession.id)
    .execution_options(populate_existing=True)
)
LOCK_SESSIONS = SELECT_SESSIONS.with_for_update(key_share=True, of=ActivitySession)
UPDATE_PLACE_COUNTERS = (
    update(ActivitySession)
    .where(
        ActivitySession.id == bindparam("session_id"),
        ActivitySession.spots_left >= bindparam("added_place_count"),
    )
    .values(
        held_count=ActivitySession.held_count + bindparam("held_change"),
        booked=ActivitySession.booked + bindparam("booked_change"),
        checked_in_count=ActivitySession.checked_in_count + bindparam("checked_in_change"),
    )
    .returning(ActivitySession.held_count, ActivitySession.booked, ActivitySession.checked_in_count)
    .execution_options(synchronize_session=False)
)


async def lock_session(db_session: AsyncSession, session_id: UUID) -> ActivitySession:
    """Lock a session and load its activity and terms. Every booking change holds this lock."""
    session = await lock_row(db_session, ActivitySession, session_id)
    await load_activity_and_tournament(db_session, session)
    return session


async def load_activity_and_tournament(db_session: AsyncSession, session: ActivitySession) -> None:
    parameters = {"session_id": session.id, "activity_id": session.activity_id}
    rows = await db_session.execute(SELECT_ACTIVITY_AND_TOURNAMENT, parameters)
    activity, tournament = rows.one()
    set_committed_value(session, "activity", activity)
    set_committed_value(session, "tournament", tournament)


async def lock_sessions_by_id(
    db_session: AsyncSession, session_ids: set[UUID]
) -> Sequence[ActivitySession]:
    parameters = {"session_ids": list(session_ids)}
    sessions = (await db_session.scalars(LOCK_SESSIONS, parameters)).all()
    if any(session.tournament for session in sessions):
        # The joined rows are as they were before the lock wait.
        return (await db_session.scalars(SELECT_SESSIONS, parameters)).all()
    return sessions


async def adjust_counters(
    db_session: AsyncSession,
    session: ActivitySession,
    kind: BookingKind,
    *,
    held: int = 0,
    booked: int = 0,
    checked_in: int = 0,
) -> None:
    """Add held, booked and checked_in, which may be negative, to session's counters for kind."""
    if kind is BookingKind.TEAM:
        await adjust_team_counters(db_session, session, held, booked, checked_in)
    else:
        await adjust_place_counters(db_session, session, held, booked, checked_in)
    if kind is BookingKind.SUPPORTER:
        await db_session.execute(
            update(Tournament)
            .filter_by(session_id=session.id)
            .values(supporter_count=Tournament.supporter_count + held + booked)
        )
    mark_session_changed(db_session, session.id)


async def adjust_team_counters(
    db_session: AsyncSession, session: ActivitySession, held: int, booked: int, checked_in: int
) -> None:
    updated_id = await db_session.scalar(
        update(Tournament)
        .where(
            Tournament.session_id == session.id,
            Tournament.registered_teams + held + booked <= Tournament.max_teams,
        )
        .values(
            held_teams=Tournament.held_teams + held,
            confirmed_teams=Tournament.confirmed_teams + booked,
            checked_in_teams=Tournament.checked_in_teams + checked_in,
        )
        .returning(Tournament.session_id)
    )
    if updated_id is None:
        raise TeamsFullError(f"session {session.id} has maxTeams teams")


async def adjust_place_counters(
    db_session: AsyncSession, session: ActivitySession, held: int, booked: int, checked_in: int
) -> None:
    added_place_count = held + booked
    parameters = {
        "session_id": session.id,
        "added_place_count": added_place_count,
        "held_change": held,
        "booked_change": booked,
        "checked_in_change": checked_in,
    }
    rows = await db_session.execute(UPDATE_PLACE_COUNTERS, parameters)
    counters = rows.mappings().one_or_none()
    if counters is None:
        # The caller may have read session without its lock.
        await db_session.refresh(session, ["booked", "held_count"])
        raise SessionFullError(added_place_count, session.spots_left)
    for name, value in counters.items():
        set_committed_value(session, name, value)


async def adjust_waitlist_count(
    db_session: AsyncSession, session: ActivitySession, change: int
) -> None:
    await db_session.execute(
        update(ActivitySession)
        .filter_by(id=session.id)
        .values(waitlist_count=ActivitySession.waitlist_count + change)
    )
    mark_session_changed(db_session, session.id)
