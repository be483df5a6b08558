"""The decisions that staff make about one payment."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.audit.log import PaymentVerification, PaymentVoid, record_action
from yamaa.bookings.cancellation import cancel_booking
from yamaa.checkout import settlement
from yamaa.customer_service import queries
from yamaa.customer_service.errors import PaymentActionUnavailableError, PaymentNotCapturedError
from yamaa.customer_service.schemas import PaymentAction
from yamaa.models.bookings import ACTIVE_STATUSES, Booking, CancellationReason
from yamaa.models.notifications import NotificationKind
from yamaa.models.packages import PackageOwnership
from yamaa.models.payments import PayableItem, Payment, RefundReason, RefundStatus
from yamaa.models.users import User
from yamaa.notifications.creation import notify_user
from yamaa.packages.purchases import cancel_purchase
from yamaa.payments import attempts, refunds
from yamaa.payments.attention import get_attention_reasons


async def lock_payment(db_session: AsyncSession, payment_id: UUID) -> tuple[PayableItem, Payment]:
    payment = await queries.get_payment(db_session, payment_id)
    return await settlement.lock_item_and_payment(db_session, payment)


async def lock_for_action(
    db_session: AsyncSession, payment_id: UUID, action: PaymentAction, current_time: datetime
) -> tuple[PayableItem, Payment]:
    """Lock a payment with its item and refund, and check that it still needs action."""
    item, payment = await lock_payment(db_session, payment_id)
    if await refunds.has_refund(db_session, payment):
        # The worker claims a refund under that row's lock alone.
        await refunds.lock_refund(db_session, payment)
    reasons = await get_attention_reasons(db_session, [payment.id], current_time)
    if action not in queries.ACTIONS_BY_ATTENTION_REASON[reasons.get(payment.id)]:
        raise PaymentActionUnavailableError(f"{action} does not apply to payment {payment.id}")
    return item, payment


async def refund_payment(
    db_session: AsyncSession, actor: User, payment_id: UUID, current_time: datetime
) -> None:
    """Cancel what a payment bought, which refunds it. A payment with a refund stays as it is."""
    item, payment = await lock_payment(db_session, payment_id)
    if not attempts.was_captured(payment):
        raise PaymentNotCapturedError(f"payment {payment.id} is {payment.status}")
    if await refunds.has_refund(db_session, payment):
        return
    if isinstance(item, Booking) and item.cancellation_reason is CancellationReason.FORFEITED:
        refunds.queue_refund(db_session, actor, payment, RefundReason.STAFF_CANCELLED, current_time)
        return
    if isinstance(item, Booking):
        reason = CancellationReason.STAFF_CANCELLED
        await cancel_booking(db_session, actor, item, reason, current_time)
        return
    await cancel_purchase(db_session, item, current_time)
    refunds.queue_refund(db_session, actor, payment, RefundReason.STAFF_CANCELLED, current_time)
    kind = NotificationKind.PACKAGE_CANCELLED
    notify_user(db_session, item.user_id, item, kind, current_time, refund_fils=payment.amount_fils)


async def retry_refund(
    db_session: AsyncSession, actor: User, payment_id: UUID, current_time: datetime
) -> None:
    action = PaymentAction.RETRY_REFUND
    _, payment = await lock_for_action(db_session, payment_id, action, current_time)
    await refunds.change_refund_status(
        db_session, actor, payment, RefundStatus.QUEUED, current_time
    )


async def resolve_refund(
    db_session: AsyncSession,
    actor: User,
    payment_id: UUID,
    current_time: datetime,
    *,
    was_refunded: bool,
) -> None:
    action = PaymentAction.RESOLVE_REFUND
    item, payment = await lock_for_action(db_session, payment_id, action, current_time)
    status = RefundStatus.SUCCEEDED if was_refunded else RefundStatus.FAILED
    await settlement.settle_refund(db_session, actor, item, payment, status, current_time)


async def verify_payment(
    db_session: AsyncSession, actor: User, payment_id: UUID, current_time: datetime
) -> None:
    action = PaymentAction.VERIFY_PAYMENT
    _, payment = await lock_for_action(db_session, payment_id, action, current_time)
    attempts.mark_verified(payment)
    record_action(db_session, actor, PaymentVerification(payment_id=payment.id), current_time)


async def void_payment(
    db_session: AsyncSession, actor: User, payment_id: UUID, current_time: datetime
) -> None:
    """Undo a capture that the bank did not make, and cancel what it bought without a refund."""
    action = PaymentAction.VOID_PAYMENT
    item, payment = await lock_for_action(db_session, payment_id, action, current_time)
    was_primary = payment.is_primary
    attempts.mark_voided(payment, current_time)
    await refunds.discard_queued_refund(db_session, payment)
    details = PaymentVoid(payment_id=payment.id, amount_fils=payment.amount_fils)
    record_action(db_session, actor, details, current_time)

    if was_primary and isinstance(item, Booking) and item.status in ACTIVE_STATUSES:
        reason = CancellationReason.PAYMENT_VOIDED
        await cancel_booking(db_session, actor, item, reason, current_time)
        return
    if was_primary and isinstance(item, PackageOwnership):
        await cancel_purchase(db_session, item, current_time)
    notify_user(db_session, item.user_id, item, NotificationKind.PAYMENT_VOIDED, current_time)
