"""Entries follow their booking's status and their account's phone number."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, select, union_all, update
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.catalog.capacity import lock_sessions_by_id
from yamaa.models.bookings import PLAYING_KINDS, Booking
from yamaa.models.tournaments import TournamentEntry
from yamaa.models.users import User
from yamaa.tournaments.errors import PhoneEntryConflictError


def build_participant_condition(user: User) -> ColumnElement[bool]:
    """Match user's own bookings, and the teams with user as a member that were ever confirmed."""
    booking_ids: CompoundSelect[UUID] = union_all(
        select(Booking.id).where(Booking.user_id == user.id).correlate(None),
        select(TournamentEntry.booking_id)
        .join(TournamentEntry.booking)
        .where(TournamentEntry.phone == user.phone, Booking.ticket_code.is_not(None)),
    )
    return Booking.id.in_(booking_ids)


async def list_entries(db_session: AsyncSession, booking: Booking) -> Sequence[TournamentEntry]:
    entries = await db_session.scalars(
        select(TournamentEntry)
        .filter_by(booking_id=booking.id)
        .order_by(TournamentEntry.sort_index)
    )
    return entries.all()


async def set_entries_active(
    db_session: AsyncSession, booking: Booking, *, is_active: bool
) -> None:
    if booking.kind in PLAYING_KINDS:
        await db_session.execute(
            update(TournamentEntry).filter_by(booking_id=booking.id).values(is_active=is_active)
        )


async def rename_booker_entries(db_session: AsyncSession, user: User) -> None:
    await db_session.execute(
        update(TournamentEntry).filter_by(phone=user.phone, is_booker=True).values(name=user.name)
    )


async def move_entries(
    db_session: AsyncSession, old_phone: str, new_phone: str, current_time: datetime
) -> None:
    """Keep a locked user's entries linked when their number changes to an unowned new_phone."""
    has_either_phone = TournamentEntry.phone.in_([old_phone, new_phone])
    session_ids = set(
        await db_session.scalars(select(TournamentEntry.session_id).where(has_either_phone))
    )
    sessions = await lock_sessions_by_id(db_session, session_ids)
    ended_session_ids = {session.id for session in sessions if session.ends_at < current_time}
    select_entries = select(TournamentEntry).where(TournamentEntry.session_id.in_(session_ids))
    invitations = await db_session.scalars(
        select_entries.filter_by(phone=new_phone, is_active=True)
    )
    invitations_by_session_id = {entry.session_id: entry for entry in invitations}

    for entry in await db_session.scalars(select_entries.filter_by(phone=old_phone)):
        if entry.is_active and (duplicate := invitations_by_session_id.get(entry.session_id)):
            if entry.session_id not in ended_session_ids:
                raise PhoneEntryConflictError(f"both phones are in session {entry.session_id}")
            await db_session.delete(duplicate)
            await db_session.flush()
        entry.phone = new_phone
        entry.is_phone_private = True
