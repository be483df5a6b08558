"""Creation and editing of sessions.

Both lock the activity first, so its set of upcoming sessions is stable while it is edited.
"""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.audit.log import PriceChange, record_action
from yamaa.catalog.activity_locks import lock_activity_for_edit
from yamaa.core.versioning import apply_edit, increment_version
from yamaa.models.catalog import ActivitySession, SessionStatus
from yamaa.models.notifications import NotificationKind
from yamaa.models.users import User
from yamaa.realtime.publisher import mark_session_changed
from yamaa.scheduling import booker_updates, recurrence
from yamaa.scheduling.errors import (
    CapacityBelowTakenError,
    SessionNotEditableError,
)
from yamaa.scheduling.locks import lock_session_for_edit
from yamaa.scheduling.schemas import SessionsInput, SessionTerms, SessionUpdate
from yamaa.tournaments.schemas import TournamentTerms
from yamaa.tournaments.terms import (
    build_tournament,
    calculate_lowest_fee,
    check_terms_match_category,
    update_terms,
)
from yamaa.waitlist.offers import advance_queue

TIME_COLUMNS = {"starts_at", "duration_min"}


def extract_terms(body: SessionTerms) -> dict[str, object]:
    price_fils = calculate_lowest_fee(body.tournament) if body.tournament else body.price_fils
    return {"duration_min": body.duration_min, "capacity": body.capacity, "price_fils": price_fils}


async def create_sessions(
    db_session: AsyncSession, body: SessionsInput, current_time: datetime
) -> list[UUID]:
    activity = await lock_activity_for_edit(db_session, body.activity_id)
    check_terms_match_category(body.tournament, activity)
    terms = extract_terms(body)
    sessions = [
        ActivitySession(
            id=uuid4(),
            activity_id=activity.id,
            starts_at=starts_at,
            tournament=build_tournament(body.tournament),
            **terms,
        )
        for starts_at in recurrence.list_start_times(body, current_time)
    ]
    db_session.add_all(sessions)
    return [session.id for session in sessions]


def check_edited_session(
    session: ActivitySession, changed_columns: set[str], current_time: datetime
) -> None:
    if session.status is not SessionStatus.SCHEDULED:
        raise SessionNotEditableError(f"session {session.id} is {session.status}")
    if session.capacity < session.taken_count:
        raise CapacityBelowTakenError(
            f"capacity is below the {session.taken_count} places taken", minimum=session.taken_count
        ).attach_fields("capacity")
    if "starts_at" in changed_columns:
        recurrence.check_future_start(session.starts_at, current_time)


async def update_session(
    db_session: AsyncSession,
    actor: User,
    session_id: UUID,
    body: SessionUpdate,
    current_time: datetime,
) -> None:
    session = await lock_session_for_edit(db_session, session_id, current_time)
    check_terms_match_category(body.tournament, session.activity)
    old_price_fils = session.price_fils
    has_ended_with_bookings = session.booked > 0 and session.ends_at <= current_time
    values = extract_terms(body)
    starts_at = recurrence.build_start_time(body.day, body.time)
    # body.time has no seconds, so a start within the same minute is not a move.
    if starts_at != session.starts_at.replace(second=0, microsecond=0):
        values["starts_at"] = starts_at
    changed_columns = apply_edit(session, body.version, values)
    check_edited_session(session, changed_columns, current_time)
    tournament, terms = session.tournament, body.tournament
    if tournament and terms and terms != TournamentTerms.model_validate(tournament):
        # The session's version covers its terms, and one save increments it once.
        if not changed_columns:
            increment_version(session, body.version)
        await update_terms(db_session, actor, tournament, terms, current_time)

    if changed_columns & TIME_COLUMNS:
        if has_ended_with_bookings:
            raise SessionNotEditableError(f"session {session.id} has bookings and has ended")
        await booker_updates.announce_change(
            db_session,
            ActivitySession.id == session.id,
            NotificationKind.TIME_CHANGED,
            current_time,
        )
    if "starts_at" in changed_columns:
        await booker_updates.apply_new_start(db_session, session, current_time)
    if "price_fils" in changed_columns and tournament is None:
        change = PriceChange(
            activity_id=session.activity_id,
            session_id=session.id,
            old_price_fils=old_price_fils,
            new_price_fils=session.price_fils,
        )
        record_action(db_session, actor, change, current_time)
    await advance_queue(db_session, session, current_time)
    mark_session_changed(db_session, session.id)
