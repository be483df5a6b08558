"""State changes of a refund."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from yamaa.adapters.payment_gateway import RefundOutcome
from yamaa.core.database import lock_row
from yamaa.models.payments import (
    Payment,
    PaymentMethod,
    PaymentStatus,
    Refund,
    RefundReason,
    RefundStatus,
)

POLL_INTERVAL = timedelta(minutes=15)

STATUS_BY_OUTCOME = {
    RefundOutcome.SUCCEEDED: RefundStatus.SUCCEEDED,
    RefundOutcome.FAILED: RefundStatus.FAILED,
    RefundOutcome.SUBMITTED: RefundStatus.SUBMITTED,
}


def queue_refund(
    db_session: AsyncSession, payment: Payment, reason: RefundReason, current_time: datetime
) -> None:
    db_session.add(
        Refund(
            payment_id=payment.id,
            status=RefundStatus.QUEUED,
            reason=reason,
            due_at=current_time,
            created_at=current_time,
            updated_at=current_time,
        )
    )


def set_refund_status(refund: Refund, status: RefundStatus, current_time: datetime) -> None:
    refund.status = status
    refund.due_at = current_time + POLL_INTERVAL if status is RefundStatus.SUBMITTED else None
    refund.updated_at = current_time


async def claim_due_refund(
    db_session: AsyncSession, methods: list[PaymentMethod], current_time: datetime
) -> Refund | None:
    """Return one refund to send or poll, of a payment that used one of methods.

    A queued refund becomes `unknown` here, before the gateway is called, so that a crash during
    the call cannot lead to a second refund.
    """
    refund = await db_session.scalar(
        select(Refund)
        .join(Refund.payment)
        .options(contains_eager(Refund.payment))
        .where(Refund.due_at <= current_time, Payment.method.in_(methods))
        .order_by(Refund.due_at)
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True, of=Refund)
    )
    if refund:
        is_queued = refund.status is RefundStatus.QUEUED
        set_refund_status(
            refund, RefundStatus.UNKNOWN if is_queued else refund.status, current_time
        )
    return refund


async def record_refund_outcome(
    db_session: AsyncSession,
    payment: Payment,
    refund_id: UUID,
    outcome: RefundOutcome,
    current_time: datetime,
) -> None:
    """Store the gateway's outcome for the refund of the locked payment."""
    refund = await lock_row(db_session, Refund, refund_id)
    if refund.status is RefundStatus.SUCCEEDED:
        return
    set_refund_status(refund, STATUS_BY_OUTCOME[outcome], current_time)
    if outcome is RefundOutcome.SUCCEEDED:
        payment.status = PaymentStatus.REFUNDED
        payment.updated_at = current_time
