"""The payments that the worker cannot finish, and that staff must decide."""

from collections.abc import Collection
from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, case, func, select, text, union
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.models.payments import (
    IS_OPEN_REFUND_SQL,
    IS_UNVERIFIED_CAPTURE_SQL,
    CaptureVerification,
    Payment,
    Refund,
    RefundStatus,
)

# A refund is `unknown` during its gateway call too. This is far longer than that call can last.
MAX_UNKNOWN_AGE = timedelta(minutes=2)
MAX_QUEUED_AGE = timedelta(hours=1)
MAX_SUBMITTED_AGE = timedelta(days=7)
MAX_UNVERIFIED_AGE = timedelta(hours=1)


class AttentionReason(StrEnum):
    CAPTURE_MISMATCH = auto()
    CAPTURE_UNVERIFIED = auto()
    REFUND_FAILED = auto()
    REFUND_UNKNOWN = auto()
    REFUND_DELAYED = auto()


def build_attention_subquery(current_time: datetime) -> Subquery:
    """Return the `id` and `reason` of each payment that needs attention at current_time."""

    def build_age_condition(status: RefundStatus, age: timedelta) -> ColumnElement[bool]:
        return (Refund.status == status) & (Refund.updated_at <= current_time - age)

    is_unverified = (Payment.verification == CaptureVerification.PENDING) & (
        Payment.updated_at <= current_time - MAX_UNVERIFIED_AGE
    )
    conditions = {
        AttentionReason.CAPTURE_MISMATCH: Payment.verification == CaptureVerification.MISMATCH,
        AttentionReason.CAPTURE_UNVERIFIED: is_unverified,
        AttentionReason.REFUND_FAILED: Refund.status == RefundStatus.FAILED,
        AttentionReason.REFUND_UNKNOWN: build_age_condition(RefundStatus.UNKNOWN, MAX_UNKNOWN_AGE),
        AttentionReason.REFUND_DELAYED: (
            build_age_condition(RefundStatus.QUEUED, MAX_QUEUED_AGE)
            | build_age_condition(RefundStatus.SUBMITTED, MAX_SUBMITTED_AGE)
        ),
    }
    first_reason = case(*((condition, reason.value) for reason, condition in conditions.items()))
    # Each half reads a partial index, so the cost does not grow with the settled payments.
    candidate_ids = union(
        select(Refund.payment_id).where(text(IS_OPEN_REFUND_SQL)),
        select(Payment.id).where(text(IS_UNVERIFIED_CAPTURE_SQL)),
    )
    return (
        select(Payment.id, first_reason.label("reason"))
        .outerjoin(Payment.refund)
        .where(Payment.id.in_(candidate_ids), first_reason.is_not(None))
        .subquery()
    )


async def count_attention_payments(db_session: AsyncSession, current_time: datetime) -> int:
    statement = select(func.count()).select_from(build_attention_subquery(current_time))
    return (await db_session.execute(statement)).scalar_one()


async def get_attention_reasons(
    db_session: AsyncSession, payment_ids: Collection[UUID], current_time: datetime
) -> dict[UUID, AttentionReason]:
    attention = build_attention_subquery(current_time)
    rows = await db_session.execute(select(attention).where(attention.c.id.in_(payment_ids)))
    return {row.id: AttentionReason(row.reason) for row in rows}
