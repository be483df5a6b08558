"""The locks of staff edits. An activity is locked before its sessions."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.bookings import holds
from yamaa.catalog.activity_locks import lock_activity_for_edit
from yamaa.catalog.capacity import lock_session
from yamaa.catalog.queries import get_session
from yamaa.models.bookings import Booking
from yamaa.models.catalog import Activity, ActivitySession
from yamaa.packages.purchases import lock_ownerships


async def lock_sessions(
    db_session: AsyncSession, condition: ColumnElement[bool], current_time: datetime
) -> None:
    """Lock the sessions that match condition, and release their overdue holds."""
    select_ids = select(ActivitySession.id).where(condition).order_by(ActivitySession.id)
    await db_session.execute(select_ids.with_for_update(key_share=True))
    select_overdue_holds = (
        select(Booking)
        .join(Booking.session)
        .where(condition, holds.build_overdue_condition(current_time))
    )
    overdue_holds = (await db_session.scalars(select_overdue_holds)).all()
    await lock_ownerships(db_session, (hold.package_ownership_id for hold in overdue_holds))
    for session_id in {hold.session_id for hold in overdue_holds}:
        await holds.expire_overdue_holds(db_session, session_id, current_time)


def build_unfinished_condition(activity: Activity, current_time: datetime) -> ColumnElement[bool]:
    return (ActivitySession.activity_id == activity.id) & (ActivitySession.ends_at > current_time)


async def lock_activity_and_session(db_session: AsyncSession, session_id: UUID) -> ActivitySession:
    session = await get_session(db_session, session_id)
    await lock_activity_for_edit(db_session, session.activity_id)
    return await lock_session(db_session, session_id)


async def lock_session_for_edit(
    db_session: AsyncSession, session_id: UUID, current_time: datetime
) -> ActivitySession:
    """Lock a session after its activity, and release its overdue holds."""
    session = await lock_activity_and_session(db_session, session_id)
    await holds.expire_overdue_holds(db_session, session_id, current_time)
    return session
