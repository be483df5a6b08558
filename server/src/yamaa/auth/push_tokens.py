"""A user's push token names the app installation that they registered last."""

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.core.database import acquire_advisory_lock, select_for_update
from yamaa.models.auth import AuthSession
from yamaa.models.users import User


async def assign_push_token(
    db_session: AsyncSession, auth_session: AuthSession, token: str
) -> None:
    """Give token to the user of auth_session, and take it from any other user."""
    await acquire_advisory_lock(db_session, f"push:{token}")
    for user in await db_session.scalars(
        select_for_update(User)
        .where((User.id == auth_session.user_id) | (User.push_token == token))
        .where(User.deleted_at.is_(None))
        .order_by(User.id)
    ):
        user.push_token = token if user.id == auth_session.user_id else None
    await db_session.execute(
        update(AuthSession).filter_by(id=auth_session.id).values(push_token=token)
    )


async def clear_push_token(db_session: AsyncSession, auth_session: AuthSession) -> None:
    """Clear the user's token, unless another of their installations has registered since."""
    await db_session.execute(
        update(User)
        .filter_by(id=auth_session.user_id, push_token=auth_session.push_token)
        .values(push_token=None)
    )
