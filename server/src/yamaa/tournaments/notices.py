"""What team members other than the captain are told."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from yamaa.models.bookings import Booking, BookingKind
from yamaa.models.notifications import NotificationKind
from yamaa.models.tournaments import MemberMessage, TournamentEntry
from yamaa.notifications.creation import KINDS_WITHOUT_MESSAGE, notify_user


async def list_invitees(db_session: AsyncSession, booking: Booking) -> Sequence[TournamentEntry]:
    """Return the members, with their accounts, of a team that has been confirmed."""
    if booking.kind is not BookingKind.TEAM or booking.ticket_code is None:
        return []
    entries = await db_session.scalars(
        select(TournamentEntry)
        .filter_by(booking_id=booking.id, is_booker=False)
        .options(joinedload(TournamentEntry.user))
        .execution_options(populate_existing=True)
    )
    return entries.all()


async def invite_members(
    db_session: AsyncSession,
    booking: Booking,
    current_time: datetime,
    only_phone: str | None = None,
) -> None:
    kind = NotificationKind.TEAM_JOINED
    for entry in await list_invitees(db_session, booking):
        if only_phone and entry.phone != only_phone:
            continue
        booking.invitation_count += 1
        db_session.add(MemberMessage(entry_id=entry.id, kind=kind, due_at=current_time))
        if entry.user:
            notify_user(db_session, entry.user.id, booking, kind, current_time)


async def notify_members(
    db_session: AsyncSession, booking: Booking, kind: NotificationKind, current_time: datetime
) -> None:
    """Notify the members who have an account. The others get the SMS, if kind has one."""
    for entry in await list_invitees(db_session, booking):
        if entry.user:
            notify_user(db_session, entry.user.id, booking, kind, current_time)
        elif kind not in KINDS_WITHOUT_MESSAGE:
            db_session.add(MemberMessage(entry_id=entry.id, kind=kind, due_at=current_time))
