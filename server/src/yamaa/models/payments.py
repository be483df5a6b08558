from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from yamaa.models.base import Base, PrimaryKey
from yamaa.models.bookings import Booking


class PaymentMethod(StrEnum):
    KNET = auto()
    CARD = auto()


class PaymentStatus(StrEnum):
    INITIATED = auto()
    CAPTURED = auto()
    FAILED = auto()
    REFUNDED = auto()


class PaymentFailureReason(StrEnum):
    DECLINED = auto()
    CANCELLED = auto()
    GATEWAY_UNAVAILABLE = auto()


class RefundStatus(StrEnum):
    QUEUED = auto()
    # The request may have reached the gateway, so it is never sent again automatically.
    UNKNOWN = auto()
    # The gateway accepted the request and has not finished it.
    SUBMITTED = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class RefundReason(StrEnum):
    LATE_CAPTURE = auto()
    DUPLICATE_CAPTURE = auto()


class Payment(Base):
    """One attempt to pay."""

    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount_fils > 0", "positive_amount"),
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "next_inquiry_at", postgresql_where=text("next_inquiry_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    method: Mapped[PaymentMethod]
    amount_fils: Mapped[int]
    status: Mapped[PaymentStatus]
    failure_reason: Mapped[PaymentFailureReason | None]
    # Yamaa's identifier of the attempt, which the gateway echoes and the receipt shows.
    reference: Mapped[str] = mapped_column(unique=True)
    gateway_ref: Mapped[str | None]
    page_url: Mapped[str | None]
    # When the worker next asks the gateway for the result; NULL when it no longer asks.
    next_inquiry_at: Mapped[datetime | None]
    idempotency_key: Mapped[str]
    request_hash: Mapped[str]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    booking: Mapped[Booking] = relationship(lazy="raise", innerjoin=True)
    refund: Mapped["Refund | None"] = relationship(lazy="raise", viewonly=True)


class Refund(Base):
    """The return of a payment's whole amount."""

    __tablename__ = "refunds"
    __table_args__ = (Index(None, "due_at", postgresql_where=text("due_at IS NOT NULL")),)

    id: Mapped[PrimaryKey]
    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), unique=True)
    status: Mapped[RefundStatus]
    reason: Mapped[RefundReason]
    # When the worker sends a queued refund or polls a submitted one; otherwise NULL.
    due_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    payment: Mapped[Payment] = relationship(lazy="raise", innerjoin=True)
