from datetime import datetime
from typing import Protocol
from uuid import UUID

from pydantic import Field

from yamaa.core.schemas import ApiModel
from yamaa.models.notifications import NotificationKind


class WaitlistTarget(ApiModel):
    activity_id: UUID
    session_id: UUID
    qty: int
    offer_expires_at: datetime | None = Field(
        description="Until then a press opens Checkout; if null or past, it opens the activity."
    )


class NotificationContent(ApiModel):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    booking_id: UUID | None = Field(description="The booking that a press opens.")
    package_ownership_id: UUID | None = Field(description="The package that a press opens.")
    waitlist: WaitlistTarget | None = Field(description="Set for the `waitlist_` kinds.")


class PushNotification(NotificationContent):
    send_at: datetime = Field(description="For a reminder, the booking's `reminderAt`.")


class PushSender(Protocol):
    async def register(self, token: str) -> None:
        """Prepare delivery to the app installation that token identifies."""

    async def send(self, user_id: UUID, notification: PushNotification) -> None:
        """Deliver notification to the installations of user_id."""
