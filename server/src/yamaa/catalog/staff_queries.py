from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from yamaa.catalog.listing import build_upcoming_condition
from yamaa.catalog.staff_schemas import (
    StaffActivity,
    StaffActivityListing,
    StaffActivityPage,
    StaffActivityQuery,
)
from yamaa.core.errors import NotFoundError
from yamaa.core.pagination import fetch_newest_first
from yamaa.core.text_search import build_search_condition
from yamaa.models.catalog import Activity, ActivitySession, Area

SEARCH_COLUMNS = (
    Activity.title_en,
    Activity.title_ar,
    Activity.venue_name_en,
    Activity.venue_name_ar,
    Area.name_en,
    Area.name_ar,
    func.array_to_string(Area.aliases, " "),
)


async def get_activity(db_session: AsyncSession, activity_id: UUID) -> StaffActivity:
    activity = await db_session.get(
        Activity,
        activity_id,
        options=[joinedload(Activity.area), joinedload(Activity.coach)],
        populate_existing=True,
    )
    if activity is None:
        raise NotFoundError(f"Activity {activity_id} does not exist")
    return StaffActivity.model_validate(activity)


async def list_activities(
    db_session: AsyncSession, query: StaffActivityQuery, current_time: datetime
) -> StaffActivityPage:
    statement = (
        select(Activity)
        .join(Activity.area)
        .options(contains_eager(Activity.area))
        .where(build_search_condition(query.search, *SEARCH_COLUMNS))
    )
    if query.published is not None:
        statement = statement.where(Activity.published == query.published)
    activities, next_cursor = await fetch_newest_first(db_session, statement, query)
    listings = {
        activity.id: StaffActivityListing.model_validate(activity) for activity in activities
    }
    session_totals = await db_session.execute(
        select(ActivitySession.activity_id, func.count(), func.min(ActivitySession.starts_at))
        .where(
            ActivitySession.activity_id.in_(list(listings)),
            build_upcoming_condition(ActivitySession, current_time),
        )
        .group_by(ActivitySession.activity_id)
    )
    for activity_id, session_count, next_starts_at in session_totals:
        listings[activity_id].upcoming_session_count = session_count
        listings[activity_id].next_starts_at = next_starts_at
    return StaffActivityPage(items=list(listings.values()), next_cursor=next_cursor)
