from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from yamaa.catalog.listing import find_card_sessions
from yamaa.favourites.schemas import FavouriteIds, Favourites
from yamaa.models.catalog import Activity, Coach
from yamaa.models.favourites import Favourite
from yamaa.models.users import User

NEWEST_FIRST = (Favourite.created_at.desc(), Favourite.id.desc())


async def list_favourite_ids(db_session: AsyncSession, user: User) -> FavouriteIds:
    result = await db_session.execute(
        select(Favourite.activity_id, Favourite.coach_id)
        .outerjoin(Activity)
        .where(Favourite.user_id == user.id, Activity.published.is_not(False))
        .order_by(*NEWEST_FIRST)
    )
    rows = result.all()
    return FavouriteIds(
        activity_ids=[row.activity_id for row in rows if row.activity_id],
        coach_ids=[row.coach_id for row in rows if row.coach_id],
    )


async def list_favourites(
    db_session: AsyncSession, user: User, current_time: datetime
) -> Favourites:
    is_owned = Favourite.user_id == user.id
    coaches = await db_session.scalars(
        select(Coach).join(Favourite).where(is_owned).order_by(*NEWEST_FIRST)
    )
    activity_rows = await db_session.scalars(
        select(Activity)
        .join(Favourite)
        .options(joinedload(Activity.area))
        .where(is_owned, Activity.published)
        .order_by(*NEWEST_FIRST)
    )
    activities = activity_rows.all()
    activity_ids = [activity.id for activity in activities]
    sessions_by_activity_id = await find_card_sessions(db_session, activity_ids, current_time)
    cards = [
        {"activity": activity, "session": sessions_by_activity_id.get(activity.id)}
        for activity in activities
    ]
    return Favourites.model_validate({"activities": cards, "coaches": coaches.all()})
