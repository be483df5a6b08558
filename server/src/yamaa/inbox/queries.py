from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.core.pagination import PageQuery, fetch_newest_first
from yamaa.inbox.schemas import (
    NotificationPage,
    NotificationResponse,
    UnreadCount,
)
from yamaa.models.notifications import Notification
from yamaa.models.users import User
from yamaa.notifications.texts import SELECT_NOTIFICATIONS_FOR_TEXT, build_content


async def list_notifications(
    db_session: AsyncSession, user: User, query: PageQuery
) -> NotificationPage:
    notifications, next_cursor = await fetch_newest_first(
        db_session, SELECT_NOTIFICATIONS_FOR_TEXT.where(Notification.user_id == user.id), query
    )
    items = [
        NotificationResponse(
            **dict(build_content(notification)),
            is_read=notification.is_read,
            created_at=notification.created_at,
        )
        for notification in notifications
    ]
    return NotificationPage(items=items, next_cursor=next_cursor)


async def count_unread(db_session: AsyncSession, user: User) -> UnreadCount:
    counts = await db_session.scalars(
        select(func.count()).where(Notification.user_id == user.id, ~Notification.is_read)
    )
    return UnreadCount(count=counts.one())
