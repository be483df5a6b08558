from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from yamaa.models.base import AscendingPrimaryKey, Base
from yamaa.models.bookings import Booking
from yamaa.models.packages import PackageOwnership
from yamaa.models.users import User
from yamaa.models.waitlist import WaitlistEntry


class NotificationKind(StrEnum):
    BOOKING_CANCELLED = auto()
    SESSION_CANCELLED = auto()
    PACKAGE_CANCELLED = auto()
    PAYMENT_VOIDED = auto()
    TIME_CHANGED = auto()
    VENUE_CHANGED = auto()
    LATE_CAPTURE = auto()
    DUPLICATE_CAPTURE = auto()
    REFUND_SUCCEEDED = auto()
    REMINDER = auto()
    TEAM_JOINED = auto()
    TEAM_REMOVED = auto()
    TEAM_MEMBER_LEFT = auto()
    TEAM_INCOMPLETE = auto()
    TEAM_TICKET_REPLACED = auto()
    TEAM_RESCHEDULED = auto()
    TEAM_WITHDRAWN = auto()
    WAITLIST_OFFER = auto()
    WAITLIST_OFFER_EXPIRED = auto()
    WAITLIST_CANCELLED = auto()


class MessageStatus(StrEnum):
    PENDING = auto()
    SENT = auto()
    FAILED = auto()
    SKIPPED = auto()


class Notification(Base):
    """An event that a user is told about. It stores no text; see yamaa.notifications.texts."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "message_due_at", postgresql_where=text("message_due_at IS NOT NULL")),
        Index(None, "send_at", postgresql_where=text("is_push_pending")),
    )

    id: Mapped[AscendingPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    booking_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("bookings.id", ondelete="CASCADE"), index=True
    )
    package_ownership_id: Mapped[UUID | None] = mapped_column(ForeignKey("package_ownerships.id"))
    waitlist_entry_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("waitlist_entries.id", ondelete="CASCADE"), index=True
    )
    # What the event returned to the user.
    refund_fils: Mapped[int]
    returned_credits: Mapped[int]
    # The message columns track delivery by SMS or e-mail.
    message_status: Mapped[MessageStatus]
    message_due_at: Mapped[datetime | None]
    message_attempt_count: Mapped[int] = mapped_column(default=0)
    # When the push was due. Only a reminder's differs from created_at.
    send_at: Mapped[datetime]
    is_push_pending: Mapped[bool] = mapped_column(default=False, server_default="false")
    is_read: Mapped[bool] = mapped_column(default=False, server_default="false")
    created_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="raise", innerjoin=True)
    booking: Mapped[Booking | None] = relationship(lazy="raise")
    package_ownership: Mapped[PackageOwnership | None] = relationship(lazy="raise")
    waitlist_entry: Mapped[WaitlistEntry | None] = relationship(lazy="raise")
