from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.auth.user_locks import lock_active_user
from yamaa.core.errors import NotFoundError
from yamaa.favourites.schemas import FavouriteTargetType
from yamaa.models.catalog import Activity, Coach
from yamaa.models.favourites import Favourite
from yamaa.models.users import User

COLUMN_BY_TARGET_TYPE = {
    FavouriteTargetType.ACTIVITY: Favourite.activity_id,
    FavouriteTargetType.COACH: Favourite.coach_id,
}
SELECT_VISIBLE_IDS_BY_TARGET_TYPE = {
    FavouriteTargetType.ACTIVITY: select(Activity.id).where(Activity.published),
    FavouriteTargetType.COACH: select(Coach.id),
}


async def add_favourite(
    db_session: AsyncSession,
    user: User,
    target_type: FavouriteTargetType,
    target_id: UUID,
    current_time: datetime,
) -> None:
    await lock_active_user(db_session, user.id)
    select_target = SELECT_VISIBLE_IDS_BY_TARGET_TYPE[target_type].filter_by(id=target_id)
    # FOR KEY SHARE prevents the target's deletion before the insert.
    if not await db_session.scalar(select_target.with_for_update(read=True, key_share=True)):
        raise NotFoundError(f"{target_type} {target_id} does not exist")
    target = {COLUMN_BY_TARGET_TYPE[target_type].key: target_id}
    await db_session.execute(
        insert(Favourite)
        .values(user_id=user.id, created_at=current_time, **target)
        .on_conflict_do_nothing()
    )


async def remove_favourite(
    db_session: AsyncSession, user: User, target_type: FavouriteTargetType, target_id: UUID
) -> None:
    is_target = COLUMN_BY_TARGET_TYPE[target_type] == target_id
    await db_session.execute(delete(Favourite).where(Favourite.user_id == user.id, is_target))
