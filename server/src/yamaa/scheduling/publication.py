from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.catalog.activities import check_publishable
from yamaa.catalog.activity_locks import lock_activity_for_edit
from yamaa.catalog.capacity import lock_session
from yamaa.models.catalog import ActivitySession
from yamaa.scheduling.locks import build_unfinished_condition, lock_sessions
from yamaa.waitlist.offers import advance_queue


async def set_published(
    db_session: AsyncSession, activity_id: UUID, current_time: datetime, *, published: bool
) -> None:
    """Publish or unpublish an activity, which resumes or pauses its waitlists.

    The version stays the same: an edit never writes `published`, so the two cannot conflict.
    """
    activity = await lock_activity_for_edit(db_session, activity_id)
    if published:
        check_publishable(activity)
    activity.published = published

    is_unfinished = build_unfinished_condition(activity, current_time)
    await lock_sessions(db_session, is_unfinished, current_time)
    for session_id in await db_session.scalars(
        select(ActivitySession.id).where(is_unfinished, ActivitySession.waitlist_count > 0)
    ):
        await advance_queue(db_session, await lock_session(db_session, session_id), current_time)
