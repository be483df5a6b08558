"""The audit log. Details refer to people by id only, so the log holds no personal data."""

from datetime import datetime
from typing import ClassVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.core.schemas import ApiModel
from yamaa.models.audit import AuditAction, AuditEntry
from yamaa.models.bookings import BookingKind, CancellationReason
from yamaa.models.payments import RefundReason, RefundStatus
from yamaa.models.users import Role, User


class AuditDetails(ApiModel):
    action: ClassVar[AuditAction]


class RoleChange(AuditDetails):
    action = AuditAction.ROLE_CHANGED

    user_id: UUID
    old_role: Role
    new_role: Role


class PriceChange(AuditDetails):
    action = AuditAction.PRICE_CHANGED

    activity_id: UUID
    session_id: UUID
    old_price_fils: int
    new_price_fils: int


class FeeChange(AuditDetails):
    action = AuditAction.FEE_CHANGED

    session_id: UUID
    kind: BookingKind
    old_fee_fils: int
    new_fee_fils: int


class AccountDeletion(AuditDetails):
    action = AuditAction.ACCOUNT_DELETED

    user_id: UUID


class PackagePriceChange(AuditDetails):
    action = AuditAction.PACKAGE_PRICE_CHANGED

    package_id: UUID
    old_price_fils: int
    new_price_fils: int


class BookingCancellation(AuditDetails):
    action = AuditAction.BOOKING_CANCELLED

    booking_id: UUID
    reason: CancellationReason
    returned_credits: int


class SessionCancellation(AuditDetails):
    action = AuditAction.SESSION_CANCELLED

    activity_id: UUID
    session_id: UUID


class RefundChange(AuditDetails):
    action = AuditAction.REFUND_CHANGED

    payment_id: UUID
    amount_fils: int
    reason: RefundReason
    status: RefundStatus


class PaymentVerification(AuditDetails):
    action = AuditAction.PAYMENT_VERIFIED

    payment_id: UUID


class PaymentVoid(AuditDetails):
    action = AuditAction.PAYMENT_VOIDED

    payment_id: UUID
    amount_fils: int


class ManualCheckIn(AuditDetails):
    action = AuditAction.CHECKED_IN_MANUALLY

    booking_id: UUID


class CheckInReversal(AuditDetails):
    action = AuditAction.CHECK_IN_UNDONE

    booking_id: UUID
    checked_in_at: datetime


def record_action(
    db_session: AsyncSession, actor: User | None, details: AuditDetails, current_time: datetime
) -> None:
    """Add an entry to the current transaction. actor is None for a server command or a job."""
    db_session.add(
        AuditEntry(
            actor_id=actor.id if actor else None,
            action=details.action,
            details=details.model_dump(mode="json"),
            created_at=current_time,
        )
    )
