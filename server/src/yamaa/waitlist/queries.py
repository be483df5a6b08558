from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload, with_expression

from yamaa.models.catalog import Activity, ActivitySession
from yamaa.models.users import User
from yamaa.models.waitlist import QUEUE_POSITION, WaitlistEntry, build_active_entry_condition

SELECT_ENTRIES = select(WaitlistEntry).options(
    with_expression(WaitlistEntry.position, QUEUE_POSITION)
)
SELECT_ENTRY_DETAILS = (
    SELECT_ENTRIES.join(WaitlistEntry.session)
    .join(ActivitySession.activity)
    .options(
        contains_eager(WaitlistEntry.session)
        .contains_eager(ActivitySession.activity)
        .joinedload(Activity.area)
    )
)


async def get_entry(db_session: AsyncSession, entry_id: UUID) -> WaitlistEntry:
    statement = SELECT_ENTRY_DETAILS.where(WaitlistEntry.id == entry_id)
    return (await db_session.scalars(statement.execution_options(populate_existing=True))).one()


async def list_user_entries(
    db_session: AsyncSession, user: User, current_time: datetime
) -> Sequence[WaitlistEntry]:
    """Return user's active entries in the sessions that are on sale, soonest session first."""
    entries = await db_session.scalars(
        SELECT_ENTRY_DETAILS.where(
            WaitlistEntry.user_id == user.id,
            build_active_entry_condition(current_time),
            ActivitySession.starts_at > current_time,
            Activity.published,
        ).order_by(ActivitySession.starts_at, WaitlistEntry.sequence_number)
    )
    return entries.all()


async def list_session_entries(
    db_session: AsyncSession, session_ids: Collection[UUID], current_time: datetime
) -> Sequence[WaitlistEntry]:
    entries = await db_session.scalars(
        SELECT_ENTRIES.options(joinedload(WaitlistEntry.user))
        .where(
            WaitlistEntry.session_id.in_(session_ids), build_active_entry_condition(current_time)
        )
        .order_by(WaitlistEntry.sequence_number)
    )
    return entries.all()
