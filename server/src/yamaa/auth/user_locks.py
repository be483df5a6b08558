from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.auth.errors import UnauthenticatedError
from yamaa.core.database import lock_row
from yamaa.models.users import User


async def lock_active_user(db_session: AsyncSession, user_id: UUID) -> User:
    """Lock the caller, and refuse one whose account was deleted after authentication."""
    user = await lock_row(db_session, User, user_id)
    if user.deleted_at:
        raise UnauthenticatedError(f"user {user_id} is deleted")
    return user
