"""State changes of a payment attempt. What a capture buys is decided in yamaa.checkout."""

from collections.abc import Iterable
from dataclasses import asdict
from datetime import datetime, timedelta
from functools import cache
from uuid import UUID, uuid4

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.adapters.payment_gateway import GatewayIds, PaymentOutcome, PaymentPage, PaymentResult
from yamaa.core.database import lock_row, select_for_update
from yamaa.core.random_codes import generate_readable_code
from yamaa.models.bookings import Booking
from yamaa.models.payments import (
    CaptureVerification,
    PayableItem,
    Payment,
    PaymentFailureReason,
    PaymentMethod,
    PaymentStatus,
    build_item_columns,
)

REFERENCE_PREFIX = "YM"
REFERENCE_RANDOM_LENGTH = 10

MIN_INQUIRY_INTERVAL = timedelta(seconds=30)
MAX_INQUIRY_INTERVAL = timedelta(hours=2)
INQUIRY_PERIOD = timedelta(hours=48)
# An open page can still capture after a failure, so inquiries continue for at least this long.
MAX_PAGE_LIFETIME = timedelta(hours=1)

FAILURE_REASON_BY_OUTCOME = {
    PaymentOutcome.DECLINED: PaymentFailureReason.DECLINED,
    PaymentOutcome.CANCELLED: PaymentFailureReason.CANCELLED,
}


def create_attempt(
    db_session: AsyncSession,
    item: PayableItem,
    method: PaymentMethod,
    idempotency_key: str,
    request_hash: str,
    current_time: datetime,
) -> Payment:
    payment = Payment(
        id=uuid4(),
        user_id=item.user_id,
        **build_item_columns(item),
        method=method,
        amount_fils=item.amount_fils if isinstance(item, Booking) else item.price_fils,
        status=PaymentStatus.INITIATED,
        reference=REFERENCE_PREFIX + generate_readable_code(REFERENCE_RANDOM_LENGTH),
        next_inquiry_at=current_time + MIN_INQUIRY_INTERVAL,
        idempotency_key=idempotency_key,
        request_hash=request_hash,
        created_at=current_time,
        updated_at=current_time,
    )
    db_session.add(payment)
    return payment


async def record_page(
    db_session: AsyncSession, payment_id: UUID, page: PaymentPage | None, current_time: datetime
) -> None:
    """Store the gateway's page. With page None, fail the attempt, because nobody can pay it."""
    payment = await lock_row(db_session, Payment, payment_id)
    if page:
        store_gateway_ids(payment, GatewayIds(page.gateway_ref))
        payment.page_url = page.url
    elif payment.page_url is None and payment.status is PaymentStatus.INITIATED:
        mark_failed(payment, PaymentFailureReason.GATEWAY_UNAVAILABLE, current_time)
        payment.next_inquiry_at = None


def mark_failed(payment: Payment, reason: PaymentFailureReason, current_time: datetime) -> None:
    """Fail the locked payment unless it already has a result."""
    if payment.status is PaymentStatus.INITIATED:
        payment.status = PaymentStatus.FAILED
        payment.failure_reason = reason
        payment.updated_at = current_time


def was_captured(payment: Payment) -> bool:
    return payment.status in (PaymentStatus.CAPTURED, PaymentStatus.REFUNDED)


def store_gateway_ids(payment: Payment, ids: GatewayIds) -> None:
    for column, value in asdict(ids).items():
        if value:
            setattr(payment, column, value)


def record_capture(payment: Payment, result: PaymentResult, current_time: datetime) -> bool:
    """Store the captured result in the locked payment, and return whether the capture is new."""
    is_new = not was_captured(payment)
    was_voided = payment.failure_reason is PaymentFailureReason.VOIDED
    if not result.is_verified and (was_voided or not is_new):
        return False

    store_gateway_ids(payment, result.ids)
    if result.is_verified:
        mark_verified(payment)
    else:
        payment.verification = CaptureVerification.PENDING
        payment.next_inquiry_at = current_time + MIN_INQUIRY_INTERVAL
    if is_new:
        payment.status = PaymentStatus.CAPTURED
        payment.failure_reason = None
        payment.updated_at = current_time
    return is_new


def record_unpaid_result(payment: Payment, result: PaymentResult, current_time: datetime) -> None:
    """Store a failed or unresolved result in the locked payment. It never undoes a capture."""
    if not was_captured(payment):
        store_gateway_ids(payment, result.ids)
    failure_reason = FAILURE_REASON_BY_OUTCOME.get(result.outcome)
    if failure_reason is None:
        if not result.is_verified and payment.next_inquiry_at:
            payment.next_inquiry_at = current_time
        return

    mark_failed(payment, failure_reason, current_time)
    if not result.is_verified:
        return
    if payment.verification is CaptureVerification.PENDING:
        payment.verification = CaptureVerification.MISMATCH
    if current_time - payment.created_at >= MAX_PAGE_LIFETIME:
        payment.next_inquiry_at = None


def mark_verified(payment: Payment) -> None:
    payment.verification = CaptureVerification.VERIFIED
    payment.next_inquiry_at = None


def mark_voided(payment: Payment, current_time: datetime) -> None:
    """Undo the unverified capture of the locked payment. Scheduled inquiries continue."""
    payment.status = PaymentStatus.FAILED
    payment.failure_reason = PaymentFailureReason.VOIDED
    payment.verification = None
    payment.is_primary = False
    payment.updated_at = current_time


@cache
def select_item_payments(item_column: str) -> Select[Payment]:
    is_for_item = getattr(Payment, item_column) == bindparam(item_column)
    return select_for_update(Payment).where(is_for_item).order_by(Payment.id)


async def lock_item_payments(db_session: AsyncSession, item: PayableItem) -> dict[UUID, Payment]:
    """Lock every attempt to pay for the locked item, and return them by id."""
    item_columns = build_item_columns(item)
    payments = await db_session.scalars(select_item_payments(*item_columns), item_columns)
    return {payment.id: payment for payment in payments}


def find_primary_payment(payments: Iterable[Payment]) -> Payment | None:
    """Return the first capture among the payments of one item."""
    return next((payment for payment in payments if payment.is_primary), None)


def matches_attempt(result: PaymentResult, payment: Payment) -> bool:
    """Return whether result is about payment. Only a capture must state its amount."""
    if result.amount_fils is None and result.outcome is not PaymentOutcome.CAPTURED:
        return result.reference == payment.reference
    return (result.reference, result.amount_fils) == (payment.reference, payment.amount_fils)


def calculate_next_inquiry_time(created_at: datetime, current_time: datetime) -> datetime | None:
    """Return when to ask again: after half the attempt's age, or never once it is 48 h old."""
    age = current_time - created_at
    if age >= INQUIRY_PERIOD:
        return None
    return current_time + min(max(age / 2, MIN_INQUIRY_INTERVAL), MAX_INQUIRY_INTERVAL)


async def claim_due_inquiry(
    db_session: AsyncSession, method: PaymentMethod, current_time: datetime
) -> Payment | None:
    """Return one attempt that is due for an inquiry, after scheduling its next one."""
    payment = await db_session.scalar(
        select(Payment)
        .where(Payment.next_inquiry_at <= current_time, Payment.method == method)
        .order_by(Payment.next_inquiry_at)
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    if payment:
        payment.next_inquiry_at = calculate_next_inquiry_time(payment.created_at, current_time)
    return payment
