"""Changes to the members of a confirmed team. Losing a member replaces the team's ticket."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from yamaa.bookings.lifecycle import lock_booking
from yamaa.bookings.tickets import issue_ticket
from yamaa.core.errors import NotFoundError
from yamaa.core.settings import Settings
from yamaa.models.bookings import Booking, BookingKind
from yamaa.models.notifications import NotificationKind
from yamaa.models.tournaments import TournamentEntry
from yamaa.models.users import User
from yamaa.notifications.creation import notify_user
from yamaa.realtime.publisher import mark_session_changed
from yamaa.tournaments import notices, registration
from yamaa.tournaments.entries import build_participant_condition, list_entries
from yamaa.tournaments.errors import TeamLockedError, TeamTooLargeError
from yamaa.tournaments.responses import can_change_members
from yamaa.tournaments.schemas import MemberInput


async def lock_team(
    db_session: AsyncSession,
    booking_id: UUID,
    condition: ColumnElement[bool],
    current_time: datetime,
) -> Booking:
    booking = await lock_booking(
        db_session, booking_id, Booking.kind == BookingKind.TEAM, condition
    )
    if not can_change_members(booking, current_time):
        raise TeamLockedError(f"booking {booking.id} is not confirmed, or its session has started")
    return booking


async def get_member(
    db_session: AsyncSession, booking: Booking, condition: ColumnElement[bool]
) -> TournamentEntry:
    """Return the member of booking, other than the captain, who meets condition."""
    entry = await db_session.scalar(
        select(TournamentEntry)
        .where(TournamentEntry.booking_id == booking.id, ~TournamentEntry.is_booker, condition)
        .options(joinedload(TournamentEntry.user))
    )
    if entry is None:
        raise NotFoundError(f"booking {booking.id} has no such member")
    return entry


async def insert_member(
    db_session: AsyncSession,
    captain: User,
    booking: Booking,
    entry: TournamentEntry,
    current_time: datetime,
) -> None:
    """Validate the unsaved entry, add it to the locked booking and invite it."""
    tournament = booking.session.get_tournament()
    teammate_phones = [teammate.phone for teammate in await list_entries(db_session, booking)]
    entered_phones = await registration.find_entered_phones(
        db_session, booking.session_id, [entry.phone], booking
    )
    if refusal := registration.find_member_refusal(entry.phone, teammate_phones, entered_phones):
        raise refusal.attach_fields("phone")
    if len(teammate_phones) >= tournament.team_max:
        raise TeamTooLargeError(tournament.team_max)
    if refusal := await registration.find_invitation_refusal(db_session, captain, tournament, 1):
        raise refusal

    entry.booking_id = booking.id
    entry.session_id = booking.session_id
    db_session.add(entry)
    await notices.invite_members(db_session, booking, current_time, only_phone=entry.phone)
    mark_session_changed(db_session, booking.session_id)


async def delete_member(
    db_session: AsyncSession,
    settings: Settings,
    booking: Booking,
    entry: TournamentEntry,
    current_time: datetime,
) -> None:
    await db_session.execute(delete(TournamentEntry).filter_by(id=entry.id))
    issue_ticket(booking, settings.ticket_keys)
    await notices.notify_members(
        db_session, booking, NotificationKind.TEAM_TICKET_REPLACED, current_time
    )
    mark_session_changed(db_session, booking.session_id)


async def add_member(
    db_session: AsyncSession,
    settings: Settings,
    captain: User,
    booking: Booking,
    member: MemberInput,
    current_time: datetime,
) -> None:
    phone = registration.parse_member_phone(member.phone, settings.sms_country_codes, "phone")
    last_entry = (await list_entries(db_session, booking))[-1]
    entry = TournamentEntry(name=member.name, phone=phone, sort_index=last_entry.sort_index + 1)
    await insert_member(db_session, captain, booking, entry, current_time)


async def remove_member(
    db_session: AsyncSession,
    settings: Settings,
    booking: Booking,
    member_id: UUID,
    current_time: datetime,
) -> None:
    entry = await get_member(db_session, booking, TournamentEntry.id == member_id)
    if entry.user:
        notify_user(db_session, entry.user.id, booking, NotificationKind.TEAM_REMOVED, current_time)
    await delete_member(db_session, settings, booking, entry, current_time)


async def replace_member(
    db_session: AsyncSession,
    settings: Settings,
    captain: User,
    booking: Booking,
    member_id: UUID,
    member: MemberInput,
    current_time: datetime,
) -> None:
    """The new member keeps member_id, so a repeated request changes nothing."""
    phone = registration.parse_member_phone(member.phone, settings.sms_country_codes, "phone")
    old_entry = await get_member(db_session, booking, TournamentEntry.id == member_id)
    if phone == old_entry.phone:
        old_entry.name = member.name
        mark_session_changed(db_session, booking.session_id)
        return
    entry = TournamentEntry(
        id=member_id, name=member.name, phone=phone, sort_index=old_entry.sort_index
    )
    await remove_member(db_session, settings, booking, member_id, current_time)
    await insert_member(db_session, captain, booking, entry, current_time)


async def leave_team(
    db_session: AsyncSession,
    settings: Settings,
    user: User,
    booking_id: UUID,
    current_time: datetime,
) -> None:
    booking = await lock_team(
        db_session, booking_id, build_participant_condition(user), current_time
    )
    entry = await get_member(db_session, booking, TournamentEntry.phone == user.phone)
    await delete_member(db_session, settings, booking, entry, current_time)
    team_size = len(await list_entries(db_session, booking))
    is_complete = team_size >= booking.session.get_tournament().team_min
    kind = NotificationKind.TEAM_MEMBER_LEFT if is_complete else NotificationKind.TEAM_INCOMPLETE
    notify_user(db_session, booking.user_id, booking, kind, current_time)
