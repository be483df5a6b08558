"""The queue of a session. Each function that takes a session requires its lock."""

from collections.abc import Sequence
from datetime import datetime, time, timedelta

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from yamaa.catalog import capacity
from yamaa.catalog.eligibility import find_restriction
from yamaa.core.kuwait_time import KUWAIT_TIMEZONE
from yamaa.models.bookings import BookingKind
from yamaa.models.catalog import ActivitySession, SessionStatus
from yamaa.models.notifications import NotificationKind
from yamaa.models.users import User
from yamaa.models.waitlist import (
    IS_OFFER,
    IS_OPEN_ENTRY,
    IS_WAITING,
    WaitlistEntry,
    WaitlistStatus,
)
from yamaa.notifications.creation import notify_user

OFFER_DURATION = timedelta(minutes=30)
NIGHT_START = time(23)
NIGHT_END = time(8)


def calculate_offer_expiry(offered_at: datetime, starts_at: datetime) -> datetime:
    """Return the expiry of an offer, at most starts_at. At night, its time runs from NIGHT_END."""
    local_time = offered_at.astimezone(KUWAIT_TIMEZONE)
    night_end = datetime.combine(local_time.date(), NIGHT_END, KUWAIT_TIMEZONE)
    if local_time.time() >= NIGHT_START:
        night_end += timedelta(days=1)
    return min(max(offered_at, night_end) + OFFER_DURATION, starts_at)


def select_queue(
    session: ActivitySession, *conditions: ColumnElement[bool]
) -> Select[WaitlistEntry]:
    return (
        select(WaitlistEntry)
        .where(WaitlistEntry.session_id == session.id, *conditions)
        .order_by(WaitlistEntry.sequence_number)
        .execution_options(populate_existing=True)
    )


async def list_offers(
    db_session: AsyncSession, session: ActivitySession
) -> Sequence[WaitlistEntry]:
    return (await db_session.scalars(select_queue(session, IS_OFFER))).all()


async def find_user_offer(
    db_session: AsyncSession, user: User, session: ActivitySession
) -> WaitlistEntry | None:
    """Return user's offer. A quote, which changes nothing, calls this without the lock."""
    if session.waitlist_count == 0:
        return None
    return await db_session.scalar(
        select_queue(session, IS_OFFER, WaitlistEntry.user_id == user.id)
    )


async def end_entry(
    db_session: AsyncSession, session: ActivitySession, entry: WaitlistEntry, status: WaitlistStatus
) -> None:
    """Give the open entry its final status, and return the places of its offer to session."""
    if entry.status is WaitlistStatus.OFFERED:
        await capacity.adjust_counters(db_session, session, BookingKind.SESSION, held=-entry.qty)
    entry.status = status
    await capacity.adjust_waitlist_count(db_session, session, -1)


async def advance_queue(
    db_session: AsyncSession, session: ActivitySession, current_time: datetime
) -> None:
    """Update the queue after any change to session's places, time, status or publication.

    It runs no statement if nobody waits.
    """
    if session.waitlist_count == 0:
        return
    if session.status is not SessionStatus.SCHEDULED or session.starts_at <= current_time:
        await close_queue(db_session, session, current_time)
        return
    await expire_overdue_offers(db_session, session, current_time)
    if session.activity.published:
        await offer_free_places(db_session, session, current_time)
    else:
        await revoke_offers(db_session, session)


async def close_queue(
    db_session: AsyncSession, session: ActivitySession, current_time: datetime
) -> None:
    for entry in await db_session.scalars(select_queue(session, IS_OPEN_ENTRY)):
        await end_entry(db_session, session, entry, WaitlistStatus.CLOSED)
        if session.status is SessionStatus.CANCELLED:
            kind = NotificationKind.WAITLIST_CANCELLED
            notify_user(db_session, entry.user_id, entry, kind, current_time)


async def expire_overdue_offers(
    db_session: AsyncSession, session: ActivitySession, current_time: datetime
) -> None:
    for offer in await list_offers(db_session, session):
        assert offer.offer_expires_at, "ck_waitlist_entries_offer_has_expiry requires it"
        # Staff may have moved the start to before the expiry.
        offer.offer_expires_at = min(offer.offer_expires_at, session.starts_at)
        if offer.offer_expires_at <= current_time:
            await end_entry(db_session, session, offer, WaitlistStatus.EXPIRED)
            kind = NotificationKind.WAITLIST_OFFER_EXPIRED
            notify_user(db_session, offer.user_id, offer, kind, current_time)


async def revoke_offers(db_session: AsyncSession, session: ActivitySession) -> None:
    """Return each offer to its position in the queue, because nobody can book it now."""
    for offer in await list_offers(db_session, session):
        await capacity.adjust_counters(db_session, session, BookingKind.SESSION, held=-offer.qty)
        offer.status = WaitlistStatus.WAITING


async def offer_free_places(
    db_session: AsyncSession, session: ActivitySession, current_time: datetime
) -> None:
    """Reserve the spots left for the earliest entries that fit."""
    while session.spots_left > 0:
        entry = await db_session.scalar(
            select_queue(session, IS_WAITING, WaitlistEntry.qty <= session.spots_left)
            .options(joinedload(WaitlistEntry.user))
            .limit(1)
        )
        if entry is None:
            return
        # The profile or the activity's rules may have changed since the user joined.
        if find_restriction(entry.user, session.activity, session.starts_at):
            await end_entry(db_session, session, entry, WaitlistStatus.CLOSED)
            continue
        await capacity.adjust_counters(db_session, session, BookingKind.SESSION, held=entry.qty)
        entry.status = WaitlistStatus.OFFERED
        entry.offer_expires_at = calculate_offer_expiry(current_time, session.starts_at)
        notify_user(db_session, entry.user_id, entry, NotificationKind.WAITLIST_OFFER, current_time)
