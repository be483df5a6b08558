"""State changes of a payment attempt. What a capture buys is decided in yamaa.checkout."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.adapters.payment_gateway import PaymentOutcome, PaymentPage
from yamaa.core.database import lock_row
from yamaa.core.random_codes import generate_readable_code
from yamaa.models.bookings import Booking
from yamaa.models.payments import Payment, PaymentFailureReason, PaymentMethod, PaymentStatus

REFERENCE_PREFIX = "YM"
REFERENCE_RANDOM_LENGTH = 10

MIN_INQUIRY_INTERVAL = timedelta(seconds=30)
MAX_INQUIRY_INTERVAL = timedelta(hours=2)
INQUIRY_PERIOD = timedelta(hours=48)

FAILURE_REASON_BY_OUTCOME = {
    PaymentOutcome.DECLINED: PaymentFailureReason.DECLINED,
    PaymentOutcome.CANCELLED: PaymentFailureReason.CANCELLED,
}


def create_attempt(
    db_session: AsyncSession,
    booking: Booking,
    method: PaymentMethod,
    idempotency_key: str,
    request_hash: str,
    current_time: datetime,
) -> Payment:
    payment = Payment(
        id=uuid4(),
        user_id=booking.user_id,
        booking_id=booking.id,
        method=method,
        amount_fils=booking.amount_fils,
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
        payment.gateway_ref = page.gateway_ref
        payment.page_url = page.url
    elif payment.page_url is None:
        mark_failed(payment, PaymentFailureReason.GATEWAY_UNAVAILABLE, current_time)


def mark_failed(payment: Payment, reason: PaymentFailureReason, current_time: datetime) -> None:
    """Fail the locked payment unless it already has a result."""
    if payment.status is PaymentStatus.INITIATED:
        payment.status = PaymentStatus.FAILED
        payment.failure_reason = reason
        payment.next_inquiry_at = None
        payment.updated_at = current_time


def was_captured(payment: Payment) -> bool:
    return payment.status in (PaymentStatus.CAPTURED, PaymentStatus.REFUNDED)


def mark_captured(payment: Payment, current_time: datetime) -> None:
    payment.status = PaymentStatus.CAPTURED
    payment.failure_reason = None
    payment.next_inquiry_at = None
    payment.updated_at = current_time


def calculate_next_inquiry_time(created_at: datetime, current_time: datetime) -> datetime | None:
    """Return when to ask again: after half the attempt's age, or never once it is 48 h old."""
    age = current_time - created_at
    if age >= INQUIRY_PERIOD:
        return None
    return current_time + min(max(age / 2, MIN_INQUIRY_INTERVAL), MAX_INQUIRY_INTERVAL)


async def claim_due_inquiry(db_session: AsyncSession, current_time: datetime) -> Payment | None:
    """Return one attempt that is due for an inquiry, after scheduling its next one."""
    payment = await db_session.scalar(
        select(Payment)
        .where(Payment.next_inquiry_at <= current_time)
        .order_by(Payment.next_inquiry_at)
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    if payment:
        payment.next_inquiry_at = calculate_next_inquiry_time(payment.created_at, current_time)
    return payment
