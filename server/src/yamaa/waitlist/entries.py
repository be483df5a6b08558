"""Joining and leaving a queue."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.catalog import capacity
from yamaa.catalog.eligibility import find_sale_refusal
from yamaa.core.database import lock_row
from yamaa.core.errors import NotFoundError
from yamaa.models.catalog import ActivitySession
from yamaa.models.users import User
from yamaa.models.waitlist import IS_OPEN_ENTRY, OPEN_STATUSES, WaitlistEntry, WaitlistStatus
from yamaa.waitlist import errors, offers, queries

MAX_OPEN_ENTRY_COUNT = 10


def check_joinable(user: User, session: ActivitySession, qty: int, current_time: datetime) -> None:
    if session.tournament:
        raise errors.WaitlistUnavailableError(f"session {session.id} is a tournament")
    if refusal := find_sale_refusal(user, session, current_time):
        raise refusal
    if qty <= session.spots_left:
        raise errors.PlacesAvailableError(f"qty {qty} fits in {session.spots_left} spots left")
    if qty > session.capacity:
        raise errors.QtyExceedsCapacityError(
            f"qty {qty} exceeds the capacity, {session.capacity}", limit=session.capacity
        )


async def add_entry(
    db_session: AsyncSession, user: User, session: ActivitySession, qty: int, current_time: datetime
) -> UUID:
    """Append the locked user to the locked session's queue. A repeated call changes nothing."""
    user_entries = await queries.list_user_entries(db_session, user, current_time)
    for entry in user_entries:
        if entry.session_id == session.id:
            if entry.qty != qty:
                raise errors.AlreadyWaitingError(f"user already waits with qty {entry.qty}")
            return entry.id
    check_joinable(user, session, qty, current_time)
    if len(user_entries) >= MAX_OPEN_ENTRY_COUNT:
        raise errors.WaitlistLimitExceededError(
            f"user has {MAX_OPEN_ENTRY_COUNT} open waitlist entries", limit=MAX_OPEN_ENTRY_COUNT
        )

    entry = WaitlistEntry(
        id=uuid4(),
        user_id=user.id,
        session_id=session.id,
        qty=qty,
        status=WaitlistStatus.WAITING,
        created_at=current_time,
    )
    db_session.add(entry)
    await capacity.adjust_waitlist_count(db_session, session, 1)
    return entry.id


async def leave_queue(
    db_session: AsyncSession, user: User, entry_id: UUID, current_time: datetime
) -> None:
    """End user's entry and pass on its offer. An entry that has ended stays as it is."""
    session_id = await db_session.scalar(
        select(WaitlistEntry.session_id).filter_by(id=entry_id, user_id=user.id)
    )
    if session_id is None:
        raise NotFoundError(f"WaitlistEntry {entry_id} does not exist")
    session = await capacity.lock_session(db_session, session_id)
    entry = await lock_row(db_session, WaitlistEntry, entry_id)
    if entry.status in OPEN_STATUSES:
        await offers.end_entry(db_session, session, entry, WaitlistStatus.LEFT)
        await offers.advance_queue(db_session, session, current_time)


async def leave_all_queues(db_session: AsyncSession, user: User, current_time: datetime) -> None:
    """End each open entry of user. Their sessions must be locked."""
    for entry_id in await db_session.scalars(
        select(WaitlistEntry.id).where(WaitlistEntry.user_id == user.id, IS_OPEN_ENTRY)
    ):
        await leave_queue(db_session, user, entry_id, current_time)
