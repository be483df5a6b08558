from datetime import datetime
from uuid import UUID

from pydantic import Field

from yamaa.adapters.push import NotificationContent
from yamaa.core.pagination import MAX_PAGE_SIZE, Page
from yamaa.core.schemas import ApiModel


class NotificationResponse(NotificationContent):
    is_read: bool
    created_at: datetime


class NotificationPage(Page[NotificationResponse]):
    pass


class UnreadCount(ApiModel):
    count: int


class NotificationSelection(ApiModel):
    ids: list[UUID] | None = Field(max_length=MAX_PAGE_SIZE, description="Null selects all.")
