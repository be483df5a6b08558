"""State changes of a refund."""

from datetime import datetime, timedelta

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from yamaa.audit.log import RefundChange, record_action
from yamaa.core.database import select_for_update
from yamaa.models.payments import (
    CaptureVerification,
    Payment,
    PaymentMethod,
    PaymentStatus,
    Refund,
    RefundReason,
    RefundStatus,
)
from yamaa.models.users import User

POLL_INTERVAL = timedelta(minutes=15)

DELAY_BY_STATUS = {RefundStatus.QUEUED: timedelta(), RefundStatus.SUBMITTED: POLL_INTERVAL}


def set_refund_status(refund: Refund, status: RefundStatus, current_time: datetime) -> None:
    refund.status = status
    refund.due_at = current_time + DELAY_BY_STATUS[status] if status in DELAY_BY_STATUS else None
    refund.updated_at = current_time


def build_audit_details(payment: Payment, refund: Refund) -> RefundChange:
    return RefundChange(
        payment_id=payment.id,
        amount_fils=payment.amount_fils,
        reason=refund.reason,
        status=refund.status,
    )


def queue_refund(
    db_session: AsyncSession,
    actor: User | None,
    payment: Payment,
    reason: RefundReason,
    current_time: datetime,
) -> None:
    refund = Refund(payment_id=payment.id, reason=reason, created_at=current_time)
    set_refund_status(refund, RefundStatus.QUEUED, current_time)
    db_session.add(refund)
    record_action(db_session, actor, build_audit_details(payment, refund), current_time)


async def has_refund(db_session: AsyncSession, payment: Payment) -> bool:
    return bool(await db_session.scalar(select(exists().where(Refund.payment_id == payment.id))))


async def lock_refund(db_session: AsyncSession, payment: Payment) -> Refund:
    """Lock the refund of payment, which must have one."""
    statement = select_for_update(Refund).filter_by(payment_id=payment.id)
    return (await db_session.scalars(statement)).one()


async def claim_due_refund(
    db_session: AsyncSession, method: PaymentMethod, current_time: datetime
) -> Refund | None:
    """Return one refund to send or poll, of a verified capture that used method.

    A queued refund becomes `unknown` here, before the gateway is called, so that a crash during
    the call cannot lead to a second refund.
    """
    refund = await db_session.scalar(
        select(Refund)
        .join(Refund.payment)
        .options(contains_eager(Refund.payment))
        .where(
            Refund.due_at <= current_time,
            Payment.method == method,
            Payment.verification == CaptureVerification.VERIFIED,
        )
        .order_by(Refund.due_at)
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True, of=Refund)
    )
    if refund is None:
        return None
    if refund.status is RefundStatus.QUEUED:
        set_refund_status(refund, RefundStatus.UNKNOWN, current_time)
    else:
        refund.due_at = current_time + POLL_INTERVAL
    return refund


async def change_refund_status(
    db_session: AsyncSession,
    actor: User | None,
    payment: Payment,
    status: RefundStatus,
    current_time: datetime,
) -> None:
    """Store status, from the gateway or from actor, for the refund of the locked payment."""
    refund = await lock_refund(db_session, payment)
    set_refund_status(refund, status, current_time)
    if status is RefundStatus.SUCCEEDED:
        payment.status = PaymentStatus.REFUNDED
    record_action(db_session, actor, build_audit_details(payment, refund), current_time)


async def discard_queued_refund(db_session: AsyncSession, payment: Payment) -> None:
    """Delete the refund of a voided payment. Its capture was unverified, so it was never sent."""
    await db_session.execute(
        delete(Refund).filter_by(payment_id=payment.id, status=RefundStatus.QUEUED)
    )
