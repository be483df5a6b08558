import hashlib
from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from yamaa.bookings.tickets import TicketKeys, sign_ticket
from yamaa.catalog.eligibility import find_restriction
from yamaa.catalog.listing import SELECT_SESSIONS_WITH_ACTIVITY
from yamaa.catalog.queries import get_session
from yamaa.check_ins.queries import SELECT_SCANS
from yamaa.check_ins.schemas import (
    Attendee,
    CoachRoster,
    RosterEntry,
    RosterSession,
    ScanConflict,
    StaffRoster,
)
from yamaa.core.error_responses import Refusal
from yamaa.core.errors import NotFoundError
from yamaa.core.kuwait_time import get_day_end, get_kuwait_date
from yamaa.models.bookings import BOOKED_STATUSES, Booking
from yamaa.models.catalog import CHECK_IN_LEAD_TIME, Activity, ActivitySession, Coach
from yamaa.models.scans import Scan
from yamaa.models.tournaments import TournamentEntry
from yamaa.models.users import Role, User
from yamaa.scheduling.queries import build_day_condition
from yamaa.tournaments.responses import count_missing_members
from yamaa.waitlist.queries import list_session_entries
from yamaa.waitlist.schemas import RosterWaitlistEntry

# Today's rosters include the sessions that start this long after midnight.
OVERNIGHT_PERIOD = timedelta(hours=6)


def can_read_roster(user: User, coach_user_id: UUID | None) -> bool:
    """Return whether user may read the roster of a session that coach_user_id leads."""
    return user.role is Role.STAFF or (user.role is Role.COACH and user.id == coach_user_id)


async def list_sessions_of_today(
    db_session: AsyncSession,
    current_time: datetime,
    latest_start: datetime,
    *conditions: ColumnElement[bool],
) -> Sequence[ActivitySession]:
    """Return today's sessions that meet conditions, and tomorrow's up to latest_start."""
    is_today = build_day_condition(get_kuwait_date(current_time), current_time)
    starts_soon = ActivitySession.starts_at.between(current_time, latest_start)
    statement = SELECT_SESSIONS_WITH_ACTIVITY.where(is_today | starts_soon, *conditions)
    sessions = await db_session.scalars(
        statement.order_by(ActivitySession.starts_at, ActivitySession.id)
    )
    return sessions.all()


async def list_staff_sessions(
    db_session: AsyncSession, current_time: datetime
) -> Sequence[ActivitySession]:
    latest_start = get_day_end(get_kuwait_date(current_time)) + OVERNIGHT_PERIOD
    return await list_sessions_of_today(db_session, current_time, latest_start)


async def list_coach_sessions(
    db_session: AsyncSession, user: User, current_time: datetime
) -> Sequence[ActivitySession]:
    latest_start = current_time + CHECK_IN_LEAD_TIME
    is_own = Activity.coach.has(user_id=user.id)
    return await list_sessions_of_today(db_session, current_time, latest_start, is_own)


async def list_ticketed_bookings(
    db_session: AsyncSession, session_ids: Collection[UUID]
) -> Sequence[Booking]:
    bookings = await db_session.scalars(
        select(Booking)
        .join(Booking.user)
        .where(Booking.session_id.in_(session_ids), Booking.ticket_code.is_not(None))
        .options(
            contains_eager(Booking.user).load_only(User.name),
            joinedload(Booking.entries).joinedload(TournamentEntry.user),
        )
        .order_by(User.name, Booking.id)
    )
    return bookings.unique().all()


def build_attendee(booking: Booking) -> Attendee:
    return Attendee(
        booking_id=booking.id,
        attendee_name=booking.user.name,
        kind=booking.kind,
        team_name=booking.team_name,
        members=booking.members,
        person_count=booking.person_count,
        qty=booking.qty,
        status=booking.status,
        checked_in_at=booking.checked_in_at,
    )


def find_member_restrictions(booking: Booking, session: ActivitySession) -> dict[UUID, Refusal]:
    return {
        member.id: Refusal.from_error(restriction)
        for member in booking.members
        if member.user
        and (restriction := find_restriction(member.user, session.activity, session.starts_at))
    }


async def build_staff_rosters(
    db_session: AsyncSession,
    sessions: Sequence[ActivitySession],
    ticket_keys: TicketKeys,
    current_time: datetime,
) -> list[StaffRoster]:
    rosters = {
        session.id: StaffRoster(
            session=RosterSession.model_validate(session),
            entries=[],
            conflicts=[],
            waitlist=[],
            synced_at=current_time,
        )
        for session in sessions
    }
    sessions_by_id = {session.id: session for session in sessions}
    for booking in await list_ticketed_bookings(db_session, rosters.keys()):
        if ticket := sign_ticket(booking, ticket_keys):
            session = sessions_by_id[booking.session_id]
            entry = RosterEntry(
                **dict(build_attendee(booking)),
                position_note=booking.position_note,
                missing_member_count=count_missing_members(booking, session),
                member_restrictions=find_member_restrictions(booking, session),
                ticket_code=ticket.code,
                payload_digest=hashlib.sha256(ticket.qr_payload.encode()).hexdigest(),
            )
            rosters[booking.session_id].entries.append(entry)

    is_conflict = Scan.session_id.in_(rosters.keys()) & Scan.conflict_reason.is_not(None)
    for scan in await db_session.scalars(
        SELECT_SCANS.where(is_conflict).order_by(Scan.scanned_at, Scan.id)
    ):
        rosters[scan.session_id].conflicts.append(ScanConflict.model_validate(scan))
    for waitlist_entry in await list_session_entries(db_session, rosters.keys(), current_time):
        roster = rosters[waitlist_entry.session_id]
        roster.waitlist.append(RosterWaitlistEntry.model_validate(waitlist_entry))
    return list(rosters.values())


async def get_staff_roster(
    db_session: AsyncSession, session_id: UUID, ticket_keys: TicketKeys, current_time: datetime
) -> StaffRoster:
    session = await get_session(db_session, session_id)
    [roster] = await build_staff_rosters(db_session, [session], ticket_keys, current_time)
    return roster


async def get_coach_roster(db_session: AsyncSession, user: User, session_id: UUID) -> CoachRoster:
    session = await get_session(db_session, session_id)
    coach_user_id = await db_session.scalar(
        select(Coach.user_id).where(Coach.id == session.activity.coach_id)
    )
    if not can_read_roster(user, coach_user_id):
        raise NotFoundError(f"ActivitySession {session_id} is not led by the caller")
    bookings = await list_ticketed_bookings(db_session, [session_id])
    entries = [build_attendee(booking) for booking in bookings if booking.status in BOOKED_STATUSES]
    return CoachRoster(session=RosterSession.model_validate(session), entries=entries)
