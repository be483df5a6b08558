from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from yamaa.models.base import Base
from yamaa.models.bookings import Booking
from yamaa.models.users import User


class ScanOutcome(StrEnum):
    """The result of a scan. When several apply, the first in this order is the result."""

    UNKNOWN = auto()
    CANCELLED = auto()
    WRONG_SESSION = auto()
    TOO_EARLY = auto()
    ENDED = auto()
    ALREADY_CHECKED_IN = auto()
    CHECKED_IN = auto()


class Scan(Base):
    """One attempt to check a ticket in. The scanned text is not stored."""

    __tablename__ = "scans"

    # The session that the scanner was set to. Its lock serialises the uses of one id.
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("activity_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id"), index=True)
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    scanned_at: Mapped[datetime]
    # outcome and checked_in_at are the first result, which never changes.
    outcome: Mapped[ScanOutcome]
    checked_in_at: Mapped[datetime | None]
    # Why the people whom this scan admitted should have been refused.
    conflict_reason: Mapped[ScanOutcome | None]

    booking: Mapped[Booking | None] = relationship(lazy="raise")
    actor: Mapped[User] = relationship(lazy="raise", innerjoin=True)
