from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from yamaa.models.base import AscendingPrimaryKey, Base


class AuditAction(StrEnum):
    ROLE_CHANGED = auto()
    PRICE_CHANGED = auto()
    PACKAGE_PRICE_CHANGED = auto()
    BOOKING_CANCELLED = auto()
    SESSION_CANCELLED = auto()
    REFUND_CHANGED = auto()
    PAYMENT_VERIFIED = auto()
    PAYMENT_VOIDED = auto()
    CHECKED_IN_MANUALLY = auto()
    CHECK_IN_UNDONE = auto()
    FEE_CHANGED = auto()
    ACCOUNT_DELETED = auto()


class AuditEntry(Base):
    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[AscendingPrimaryKey]
    # NULL for a server command or a job.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    action: Mapped[AuditAction]
    # The fields of the action's model in yamaa.audit.log.
    details: Mapped[dict[str, object]] = mapped_column(JSONB)
    created_at: Mapped[datetime]
