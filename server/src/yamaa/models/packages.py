from datetime import datetime
from enum import StrEnum, auto
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from yamaa.models.base import AscendingPrimaryKey, Base, PrimaryKey, Version, build_enum_type
from yamaa.models.catalog import Category

if TYPE_CHECKING:
    from yamaa.models.bookings import Booking


class PackageType(StrEnum):
    CREDITS = auto()
    MEMBERSHIP = auto()


class PurchaseStatus(StrEnum):
    PENDING_PAYMENT = auto()
    PAID = auto()
    CANCELLED = auto()


class CreditReason(StrEnum):
    PURCHASED = auto()
    BOOKED = auto()
    HOLD_ENDED = auto()
    BOOKING_CANCELLED = auto()
    PACKAGE_CANCELLED = auto()


class PackageTermsColumns:
    """What a package offers. A purchase copies these columns, so later edits do not affect it."""

    name_en: Mapped[str]
    name_ar: Mapped[str]
    type: Mapped[PackageType]
    credits: Mapped[int | None]
    discount_pct: Mapped[int | None]
    valid_days: Mapped[int]
    price_fils: Mapped[int]
    categories: Mapped[list[Category]] = mapped_column(ARRAY(build_enum_type(Category)))


class Package(PackageTermsColumns, Base):
    __tablename__ = "packages"
    __table_args__ = (
        CheckConstraint("(type = 'credits') = (credits IS NOT NULL)", "credits_match_type"),
        CheckConstraint("num_nonnulls(credits, discount_pct) = 1", "one_benefit"),
        CheckConstraint("price_fils > 0", "positive_price"),
    )

    id: Mapped[PrimaryKey]
    on_sale: Mapped[bool]
    version: Mapped[Version]
    created_at: Mapped[datetime]


class PackageOwnership(PackageTermsColumns, Base):
    """One purchase of a package. The row exists before it is paid."""

    __tablename__ = "package_ownerships"
    __table_args__ = (
        CheckConstraint("credits_left BETWEEN 0 AND coalesce(credits, 0)", "credits_in_range"),
        UniqueConstraint("user_id", "idempotency_key"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    package_id: Mapped[UUID] = mapped_column(ForeignKey("packages.id"))
    purchase_status: Mapped[PurchaseStatus]
    # The sum of the ownership's credit entries.
    credits_left: Mapped[int]
    # The last valid instant; NULL until the purchase is paid.
    expires_at: Mapped[datetime | None]
    # A cancellation by the user extends expires_at only once.
    was_extended_by_user: Mapped[bool] = mapped_column(default=False)
    idempotency_key: Mapped[str]
    request_hash: Mapped[str]
    created_at: Mapped[datetime]

    package: Mapped[Package] = relationship(lazy="raise", innerjoin=True)


class CreditEntry(Base):
    """One line of the credit ledger. Rows are never updated."""

    __tablename__ = "credit_entries"
    __table_args__ = (Index(None, "package_ownership_id", "created_at", "id"),)

    id: Mapped[AscendingPrimaryKey]
    package_ownership_id: Mapped[UUID] = mapped_column(ForeignKey("package_ownerships.id"))
    # Only an abandoned hold is ever deleted, and its entries sum to zero.
    booking_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("bookings.id", ondelete="CASCADE"), index=True
    )
    change: Mapped[int]
    reason: Mapped[CreditReason]
    created_at: Mapped[datetime]

    package_ownership: Mapped[PackageOwnership] = relationship(lazy="raise", innerjoin=True)
    booking: Mapped["Booking | None"] = relationship(lazy="raise")
