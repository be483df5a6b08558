"""The lock that keeps staff from changing an activity or its sessions during a checkout.

Checkouts share it, so they can price a booking before they lock its session. It is an advisory
lock, because a stream of FOR SHARE row locks would starve an edit.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.core.database import lock_row
from yamaa.models.catalog import Activity, ActivitySession


def build_lock_key(activity_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[int]:
    return func.uuid_hash_extended(activity_id, 0)


ACQUIRE_SHARED_LOCK = select(
    func.pg_advisory_xact_lock_shared(build_lock_key(ActivitySession.activity_id))
).where(ActivitySession.id == bindparam("session_id"))


async def lock_activity_for_checkout(db_session: AsyncSession, session_id: UUID) -> None:
    await db_session.execute(ACQUIRE_SHARED_LOCK, {"session_id": session_id})


async def lock_activity_for_edit(db_session: AsyncSession, activity_id: UUID) -> Activity:
    """Wait for the activity's checkouts and edits in progress, and block new ones."""
    await db_session.execute(select(func.pg_advisory_xact_lock(build_lock_key(activity_id))))
    return await lock_row(db_session, Activity, activity_id)
