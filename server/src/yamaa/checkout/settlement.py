"""What a gateway's result means. Each capture ends in a ticket, a package or a refund."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.adapters.payment_gateway import PaymentOutcome, PaymentResult
from yamaa.bookings import holds, lifecycle
from yamaa.checkout.late_captures import can_restore_hold
from yamaa.core.database import lock_row
from yamaa.core.settings import Settings
from yamaa.models.bookings import Booking, BookingStatus
from yamaa.models.notifications import NotificationKind
from yamaa.models.packages import PackageOwnership, PurchaseStatus
from yamaa.models.payments import PayableItem, Payment, RefundReason, RefundStatus
from yamaa.models.users import User
from yamaa.notifications.creation import notify_user
from yamaa.packages import purchases
from yamaa.payments import attempts, refunds


async def lock_item(db_session: AsyncSession, payment: Payment) -> PayableItem:
    """Lock what payment is for: a booking with its session, or a package purchase."""
    if payment.booking_id:
        return await lifecycle.lock_booking(db_session, payment.booking_id)
    assert payment.package_ownership_id, "ck_payments_one_item requires one of the two ids"
    return await lock_row(db_session, PackageOwnership, payment.package_ownership_id)


async def lock_item_and_payment(
    db_session: AsyncSession, payment: Payment
) -> tuple[PayableItem, Payment]:
    item = await lock_item(db_session, payment)
    return item, await lock_row(db_session, Payment, payment.id)


async def settle_payment(
    db_session: AsyncSession,
    settings: Settings,
    payment: Payment,
    result: PaymentResult,
    current_time: datetime,
) -> None:
    """Apply result to payment. Repeated and out-of-order results are safe."""
    if result.outcome is PaymentOutcome.CAPTURED:
        await settle_capture(db_session, settings, payment, result, current_time)
    else:
        payment = await lock_row(db_session, Payment, payment.id)
        attempts.record_unpaid_result(payment, result, current_time)


async def settle_capture(
    db_session: AsyncSession,
    settings: Settings,
    payment: Payment,
    result: PaymentResult,
    current_time: datetime,
) -> None:
    user = await lock_row(db_session, User, payment.user_id)
    item = await lock_item(db_session, payment)
    if isinstance(item, Booking) and not holds.is_hold_payable(item, current_time):
        # The result must not depend on which holds the worker has already expired.
        await holds.expire_holds_of_locked_session(
            db_session, item.session, current_time, item.package_ownership_id
        )
    payments_by_id = await attempts.lock_item_payments(db_session, item)
    payment = payments_by_id[payment.id]
    if not attempts.record_capture(payment, result, current_time):
        return

    if attempts.find_primary_payment(payments_by_id.values()):
        refund_capture(db_session, item, payment, RefundReason.DUPLICATE_CAPTURE, current_time)
        return
    payment.is_primary = True
    if not await deliver_item(db_session, settings, user, item, current_time):
        refund_capture(db_session, item, payment, RefundReason.LATE_CAPTURE, current_time)


async def deliver_item(
    db_session: AsyncSession,
    settings: Settings,
    user: User,
    item: PayableItem,
    current_time: datetime,
) -> bool:
    """Give user the paid, locked item. Return False if it is no longer available."""
    if isinstance(item, PackageOwnership):
        if item.purchase_status is not PurchaseStatus.PENDING_PAYMENT:
            return False
        await purchases.activate_purchase(db_session, item, current_time)
        return True

    if await can_restore_hold(db_session, user, item, current_time):
        await holds.reserve_places(db_session, item, current_time)
    if item.status is not BookingStatus.PENDING_PAYMENT:
        return False
    await lifecycle.confirm_booking(db_session, user, item, settings.ticket_keys, current_time)
    return True


def refund_capture(
    db_session: AsyncSession,
    item: PayableItem,
    payment: Payment,
    reason: RefundReason,
    current_time: datetime,
) -> None:
    """Return a capture that bought nothing, and tell its payer."""
    refunds.queue_refund(db_session, None, payment, reason, current_time)
    kind = NotificationKind(reason)
    notify_user(db_session, item.user_id, item, kind, current_time, refund_fils=payment.amount_fils)


async def settle_refund(
    db_session: AsyncSession,
    actor: User | None,
    item: PayableItem,
    payment: Payment,
    status: RefundStatus,
    current_time: datetime,
) -> None:
    """Give the refund of the locked item's locked payment a new status."""
    await refunds.change_refund_status(db_session, actor, payment, status, current_time)
    if status is not RefundStatus.SUCCEEDED:
        return
    if isinstance(item, Booking) and payment.is_primary:
        lifecycle.mark_refunded(item)
    kind = NotificationKind.REFUND_SUCCEEDED
    notify_user(db_session, item.user_id, item, kind, current_time, refund_fils=payment.amount_fils)
