from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.inbox.schemas import (
    NotificationSelection,
)
from yamaa.models.notifications import Notification
from yamaa.models.users import User


async def mark_notifications_read(
    db_session: AsyncSession, user: User, selection: NotificationSelection
) -> None:
    statement = update(Notification).where(Notification.user_id == user.id, ~Notification.is_read)
    if selection.ids is not None:
        statement = statement.where(Notification.id.in_(selection.ids))
    await db_session.execute(statement.values(is_read=True))
