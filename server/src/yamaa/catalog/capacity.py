"""The place, team and waitlist counters of a session. No other module writes them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload
from sqlalchemy.orm.attributes import set_committed_value

from yamaa.catalog.errors import SessionFullError, TeamsFullError
from yamaa.core.database import lock_row
from yamaa.models.bookings import BookingKind
from yamaa.models.catalog import Activity, ActivitySession
from yamaa.models.tournaments import Tournament
from yamaa.realtime.publisher import mark_session_changed


async def lock_session(db_session: AsyncSession, session_id: UUID) -> ActivitySession:
    """Lock a session and load its activity and terms. Every booking change holds this lock."""
    session = await lock_row(db_session, ActivitySession, session_id)
    # A join in the locking statement would return these rows as they were before the lock wait.
    rows = await db_session.execute(
        select(Activity, Tournament)
        .outerjoin_from(Activity, Tournament, Tournament.session_id == session.id)
        .where(Activity.id == session.activity_id)
        .options(joinedload(Activity.area))
        .execution_options(populate_existing=True)
    )
    activity, tournament = rows.one()
    set_committed_value(session, "activity", activity)
    set_committed_value(session, "tournament", tournament)
    return session


async def lock_sessions_by_id(
    db_session: AsyncSession, session_ids: set[UUID]
) -> Sequence[ActivitySession]:
    sessions = await db_session.scalars(
        select(ActivitySession)
        .where(ActivitySession.id.in_(session_ids))
        .options(selectinload(ActivitySession.tournament))
        .order_by(ActivitySession.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return sessions.all()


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
    updated_id = await db_session.scalar(
        update(ActivitySession)
        .where(ActivitySession.id == session.id, ActivitySession.spots_left >= added_place_count)
        .values(
            held_count=ActivitySession.held_count + held,
            booked=ActivitySession.booked + booked,
            checked_in_count=ActivitySession.checked_in_count + checked_in,
        )
        .returning(ActivitySession.id)
    )
    if updated_id is None:
        raise SessionFullError(added_place_count, session.spots_left)


async def adjust_waitlist_count(
    db_session: AsyncSession, session: ActivitySession, change: int
) -> None:
    await db_session.execute(
        update(ActivitySession)
        .filter_by(id=session.id)
        .values(waitlist_count=ActivitySession.waitlist_count + change)
    )
    mark_session_changed(db_session, session.id)
