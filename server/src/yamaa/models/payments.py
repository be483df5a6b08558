from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from yamaa.models.base import Base, PrimaryKey
from yamaa.models.bookings import Booking
from yamaa.models.packages import PackageOwnership
from yamaa.models.users import User

PayableItem = Booking | PackageOwnership

IS_UNVERIFIED_CAPTURE_SQL = "verification <> 'verified'"
WAS_CAPTURED_SQL = "status IN ('captured', 'refunded')"
IS_SUCCEEDED_REFUND_SQL = "status = 'succeeded'"
IS_OPEN_REFUND_SQL = "status <> 'succeeded'"


def build_item_columns(item: PayableItem) -> dict[str, UUID]:
    """Return the foreign key with which a payment or a notification refers to item."""
    return {"booking_id" if isinstance(item, Booking) else "package_ownership_id": item.id}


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
    # Staff found that the bank never made the capture that a webhook reported.
    VOIDED = auto()


class CaptureVerification(StrEnum):
    # Only an unsigned webhook has reported the capture.
    PENDING = auto()
    VERIFIED = auto()
    # The gateway's inquiry reports that the payment failed.
    MISMATCH = auto()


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
    USER_CANCELLED = auto()
    STAFF_CANCELLED = auto()
    SESSION_CANCELLED = auto()


class Payment(Base):
    """One attempt to pay."""

    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount_fils > 0", "positive_amount"),
        CheckConstraint("num_nonnulls(booking_id, package_ownership_id) = 1", "one_item"),
        UniqueConstraint("user_id", "idempotency_key"),
        Index(
            "uq_payments_booking_primary",
            "booking_id",
            unique=True,
            postgresql_where=text("is_primary"),
        ),
        Index(
            "uq_payments_package_primary",
            "package_ownership_id",
            unique=True,
            postgresql_where=text("is_primary"),
        ),
        Index(None, "created_at", "id"),
        Index(None, "updated_at", postgresql_where=text(WAS_CAPTURED_SQL)),
        Index(None, "verification", postgresql_where=text(IS_UNVERIFIED_CAPTURE_SQL)),
        Index(None, "next_inquiry_at", postgresql_where=text("next_inquiry_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id"), index=True)
    package_ownership_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("package_ownerships.id"), index=True
    )
    # Marks the first capture for an item. Only that one can buy it; later ones are refunded.
    is_primary: Mapped[bool] = mapped_column(default=False, server_default="false")
    method: Mapped[PaymentMethod]
    amount_fils: Mapped[int]
    status: Mapped[PaymentStatus]
    failure_reason: Mapped[PaymentFailureReason | None]
    # Yamaa's identifier of the attempt, which the gateway echoes and the receipt shows.
    reference: Mapped[str] = mapped_column(unique=True)
    gateway_ref: Mapped[str | None] = mapped_column(index=True)
    transaction_id: Mapped[str | None] = mapped_column(index=True)
    bank_reference: Mapped[str | None] = mapped_column(index=True)
    authorization_code: Mapped[str | None]
    # NULL unless captured. A refund is sent only for a verified capture.
    verification: Mapped[CaptureVerification | None]
    page_url: Mapped[str | None]
    # When the worker next asks the gateway for the result; NULL when it no longer asks.
    next_inquiry_at: Mapped[datetime | None]
    idempotency_key: Mapped[str]
    request_hash: Mapped[str]
    created_at: Mapped[datetime]
    # Once captured, the time of the capture, which reports rely on. A refund leaves it as it is.
    updated_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="raise", innerjoin=True)
    booking: Mapped[Booking | None] = relationship(lazy="raise")
    package_ownership: Mapped[PackageOwnership | None] = relationship(lazy="raise")
    refund: Mapped["Refund | None"] = relationship(lazy="raise", viewonly=True)


class Refund(Base):
    """The return of a payment's whole amount."""

    __tablename__ = "refunds"
    __table_args__ = (
        Index(None, "due_at", postgresql_where=text("due_at IS NOT NULL")),
        Index(None, "status", postgresql_where=text(IS_OPEN_REFUND_SQL)),
        Index(None, "updated_at", postgresql_where=text(IS_SUCCEEDED_REFUND_SQL)),
    )

    id: Mapped[PrimaryKey]
    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), unique=True)
    status: Mapped[RefundStatus]
    reason: Mapped[RefundReason]
    # When the worker sends a queued refund or polls a submitted one; otherwise NULL.
    due_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    # When status was last set, so for a succeeded refund the time of its success.
    updated_at: Mapped[datetime]

    payment: Mapped[Payment] = relationship(lazy="raise", innerjoin=True)
