from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    Identity,
    Index,
    Text,
    case,
    func,
    literal_column,
    select,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from yamaa.core.statements import TimeExpression
from yamaa.models.base import Base, PrimaryKey
from yamaa.models.catalog import ActivitySession
from yamaa.models.users import User


class WaitlistStatus(StrEnum):
    WAITING = auto()
    OFFERED = auto()
    # The offer became a hold.
    ACCEPTED = auto()
    # The user left the queue or declined the offer.
    LEFT = auto()
    EXPIRED = auto()
    # The session started or was cancelled, or its rules now exclude the user.
    CLOSED = auto()


# The statuses that ActivitySession.waitlist_count counts.
OPEN_STATUSES = (WaitlistStatus.WAITING, WaitlistStatus.OFFERED)


class WaitlistEntry(Base):
    """A request for places in a full session. It changes only under that session's lock."""

    __tablename__ = "waitlist_entries"
    __table_args__ = (
        CheckConstraint("qty > 0", "positive_qty"),
        CheckConstraint("status <> 'offered' OR offer_expires_at IS NOT NULL", "offer_has_expiry"),
        Index(
            "uq_waitlist_entries_open",
            "session_id",
            "user_id",
            unique=True,
            postgresql_where=text("status IN ('waiting', 'offered')"),
        ),
        Index(None, "session_id", "sequence_number"),
        Index(None, "offer_expires_at", postgresql_where=text("status = 'offered'")),
    )

    id: Mapped[PrimaryKey]
    # Orders the queue. created_at cannot, because two entries can share an instant.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey("activity_sessions.id", ondelete="CASCADE"))
    qty: Mapped[int]
    status: Mapped[WaitlistStatus]
    # The expiry of the latest offer. It keeps its value after that offer ends.
    offer_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    # Loaded by with_expression(WaitlistEntry.position, QUEUE_POSITION).
    position: Mapped[int | None] = query_expression()
    user: Mapped[User] = relationship(lazy="raise", innerjoin=True)
    session: Mapped[ActivitySession] = relationship(lazy="raise", innerjoin=True)

    @property
    def open_offer_expires_at(self) -> datetime | None:
        return self.offer_expires_at if self.status is WaitlistStatus.OFFERED else None


# Statuses are rendered inline, so that a prepared statement can use the partial indexes.
WAITING_LITERAL = literal_column(f"'{WaitlistStatus.WAITING}'", Text())
OFFERED_LITERAL = literal_column(f"'{WaitlistStatus.OFFERED}'", Text())
IS_WAITING = WaitlistEntry.status == WAITING_LITERAL
IS_OFFER = WaitlistEntry.status == OFFERED_LITERAL
IS_OPEN_ENTRY = IS_WAITING | IS_OFFER

other_entries = WaitlistEntry.__table__.alias("other_entries")
# The 1-based rank among the waiting entries of a session; NULL for any other status.
QUEUE_POSITION = case(
    (
        IS_WAITING,
        select(func.count())
        .where(
            other_entries.c.session_id == WaitlistEntry.session_id,
            other_entries.c.status == WAITING_LITERAL,
            other_entries.c.sequence_number <= WaitlistEntry.sequence_number,
        )
        .correlate_except(other_entries)
        .scalar_subquery(),
    )
)


def build_overdue_offer_condition(current_time: TimeExpression) -> ColumnElement[bool]:
    return IS_OFFER & (WaitlistEntry.offer_expires_at <= current_time)


def build_active_entry_condition(current_time: datetime) -> ColumnElement[bool]:
    """Match the open entries, without the overdue offers that the worker has yet to expire."""
    return IS_OPEN_ENTRY & ~build_overdue_offer_condition(current_time)
