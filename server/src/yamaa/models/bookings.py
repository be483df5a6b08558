from datetime import datetime
from enum import StrEnum, auto
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from yamaa.models.base import Base, PrimaryKey
from yamaa.models.catalog import ActivitySession
from yamaa.models.packages import PackageOwnership
from yamaa.models.users import User

if TYPE_CHECKING:
    from yamaa.models.payments import Payment
    from yamaa.models.tournaments import TournamentEntry


class BookingKind(StrEnum):
    SESSION = auto()
    TEAM = auto()
    PLAYER = auto()
    SUPPORTER = auto()


# The kinds that have tournament entries.
PLAYING_KINDS = (BookingKind.TEAM, BookingKind.PLAYER)


class BookingStatus(StrEnum):
    PENDING_PAYMENT = auto()
    CONFIRMED = auto()
    CANCELLED = auto()
    REFUNDED = auto()
    CHECKED_IN = auto()
    NO_SHOW = auto()


# The statuses that ActivitySession.booked counts.
BOOKED_STATUSES = (BookingStatus.CONFIRMED, BookingStatus.CHECKED_IN, BookingStatus.NO_SHOW)
# The statuses that occupy places, held or booked.
ACTIVE_STATUSES = (BookingStatus.PENDING_PAYMENT, *BOOKED_STATUSES)


class CancellationReason(StrEnum):
    HOLD_EXPIRED = auto()
    HOLD_RELEASED = auto()
    HOLD_REPLACED = auto()
    USER_CANCELLED = auto()
    STAFF_CANCELLED = auto()
    SESSION_CANCELLED = auto()
    PAYMENT_VOIDED = auto()
    # The account was deleted after the cancellation deadline, so nothing is refunded.
    FORFEITED = auto()


class Booking(Base):
    __tablename__ = "bookings"
    __table_args__ = (
        CheckConstraint("qty > 0", "positive_qty"),
        CheckConstraint("amount_fils >= 0 AND discount_fils >= 0", "non_negative_amounts"),
        CheckConstraint("credits_used BETWEEN 0 AND qty", "credits_within_qty"),
        CheckConstraint("(kind = 'team') = (team_name IS NOT NULL)", "team_name_matches_kind"),
        Index(None, "created_at", "id"),
        Index(None, "session_id", "status", postgresql_include=["amount_fils"]),
        UniqueConstraint("user_id", "idempotency_key"),
        Index(
            "uq_bookings_hold",
            "session_id",
            "user_id",
            unique=True,
            postgresql_where=text("status = 'pending_payment'"),
        ),
        Index(None, "hold_expires_at", postgresql_where=text("status = 'pending_payment'")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    session_id: Mapped[UUID] = mapped_column(ForeignKey("activity_sessions.id"))
    kind: Mapped[BookingKind] = mapped_column(default=BookingKind.SESSION, server_default="session")
    # 1 for a team, whatever its size.
    qty: Mapped[int]
    team_name: Mapped[str | None]
    invitation_count: Mapped[int] = mapped_column(default=0, server_default="0")
    position_note: Mapped[str] = mapped_column(default="", server_default="")
    # The total to pay, after discount_fils.
    amount_fils: Mapped[int]
    discount_fils: Mapped[int] = mapped_column(default=0)
    package_ownership_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("package_ownerships.id"), index=True
    )
    # Part of the frozen price, so it keeps its value after the credits are returned.
    credits_used: Mapped[int] = mapped_column(default=0, server_default="0")
    # Whether staff changed the time or the venue after the booking was made.
    has_session_changed: Mapped[bool] = mapped_column(default=False, server_default="false")
    status: Mapped[BookingStatus]
    hold_expires_at: Mapped[datetime]
    cancellation_reason: Mapped[CancellationReason | None]
    ticket_code: Mapped[str | None] = mapped_column(unique=True)
    ticket_key_version: Mapped[int | None]
    checked_in_at: Mapped[datetime | None]
    idempotency_key: Mapped[str]
    request_hash: Mapped[str]
    created_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="raise", innerjoin=True)
    session: Mapped[ActivitySession] = relationship(lazy="raise", innerjoin=True)
    package_ownership: Mapped[PackageOwnership | None] = relationship(lazy="raise")
    payment: Mapped["Payment | None"] = relationship(
        primaryjoin="and_(Payment.booking_id == Booking.id, Payment.is_primary)",
        lazy="raise",
        viewonly=True,
    )
    reminder: Mapped["Reminder | None"] = relationship(lazy="raise", viewonly=True)
    entries: Mapped[list["TournamentEntry"]] = relationship(
        lazy="raise", order_by="TournamentEntry.sort_index"
    )

    @property
    def members(self) -> list["TournamentEntry"]:
        return self.entries if self.kind is BookingKind.TEAM else []

    @property
    def person_count(self) -> int:
        return len(self.entries) if self.kind is BookingKind.TEAM else self.qty

    @property
    def place_count(self) -> int:
        """The places that the booking takes from its session's capacity."""
        return 0 if self.kind is BookingKind.TEAM else self.qty


class Reminder(Base):
    __tablename__ = "reminders"
    __table_args__ = (Index(None, "send_at", postgresql_where=text("NOT sent")),)

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), primary_key=True)
    send_at: Mapped[datetime]
    sent: Mapped[bool] = mapped_column(default=False)

    booking: Mapped[Booking] = relationship(lazy="raise", innerjoin=True)
