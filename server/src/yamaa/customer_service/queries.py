from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from yamaa.bookings.queries import SELECT_BOOKING_DETAILS
from yamaa.bookings.responses import build_cancellation_return
from yamaa.core.errors import NotFoundError
from yamaa.core.pagination import fetch_newest_first
from yamaa.core.statements import build_any_condition
from yamaa.customer_service import search
from yamaa.customer_service.schemas import (
    PaymentAction,
    StaffBooking,
    StaffBookingPage,
    StaffBookingQuery,
    StaffPayment,
    StaffPaymentPage,
    StaffPaymentQuery,
)
from yamaa.models.bookings import ACTIVE_STATUSES, Booking
from yamaa.models.catalog import Activity, ActivitySession
from yamaa.models.payments import CaptureVerification, Payment, PaymentStatus
from yamaa.packages.queries import find_used_ownership_ids
from yamaa.payments.attention import (
    AttentionReason,
    build_attention_subquery,
    get_attention_reasons,
)
from yamaa.payments.queries import SELECT_RECEIPTS

SELECT_STAFF_BOOKINGS = SELECT_BOOKING_DETAILS.options(joinedload(Booking.user))
# With joins, a search would read these rows for every match instead of one page.
SELECT_BOOKING_SUMMARIES = select(Booking).options(
    selectinload(Booking.user),
    selectinload(Booking.session)
    .joinedload(ActivitySession.activity)
    .load_only(Activity.title_en, Activity.title_ar, raiseload=True),
)
SELECT_STAFF_PAYMENTS = SELECT_RECEIPTS.options(joinedload(Payment.user)).order_by(
    Payment.created_at.desc(), Payment.id.desc()
)
SELECT_STAFF_PAYMENTS_BY_ID = SELECT_STAFF_PAYMENTS.where(build_any_condition(Payment.id, "ids"))

ACTIONS_BY_ATTENTION_REASON: dict[AttentionReason | None, list[PaymentAction]] = {
    None: [],
    AttentionReason.CAPTURE_MISMATCH: [PaymentAction.VOID_PAYMENT, PaymentAction.VERIFY_PAYMENT],
    AttentionReason.CAPTURE_UNVERIFIED: [PaymentAction.VERIFY_PAYMENT, PaymentAction.VOID_PAYMENT],
    AttentionReason.REFUND_FAILED: [PaymentAction.RETRY_REFUND, PaymentAction.RESOLVE_REFUND],
    AttentionReason.REFUND_UNKNOWN: [PaymentAction.RESOLVE_REFUND],
    AttentionReason.REFUND_DELAYED: [PaymentAction.RESOLVE_REFUND],
}


def list_actions(
    payment: Payment, reason: AttentionReason | None, *, is_used_package: bool
) -> list[PaymentAction]:
    actions = list(ACTIONS_BY_ATTENTION_REASON[reason])
    if payment.verification is not CaptureVerification.VERIFIED:
        actions.append(PaymentAction.RECHECK_PAYMENT)
    is_refundable = payment.status is PaymentStatus.CAPTURED and payment.refund is None
    if is_refundable and reason is None and not is_used_package:
        actions.append(PaymentAction.REFUND_PAYMENT)
    return actions


async def build_staff_payments(
    db_session: AsyncSession, payments: Sequence[Payment], current_time: datetime
) -> list[StaffPayment]:
    payment_ids = [payment.id for payment in payments]
    reasons = await get_attention_reasons(db_session, payment_ids, current_time)
    ownership_ids = {payment.package_ownership_id for payment in payments}
    used_ownership_ids = await find_used_ownership_ids(db_session, ownership_ids)
    responses = []
    for payment in payments:
        reason = reasons.get(payment.id)
        is_used_package = payment.package_ownership_id in used_ownership_ids
        response = StaffPayment.model_validate(payment)
        response.attention_reason = reason
        response.actions = list_actions(payment, reason, is_used_package=is_used_package)
        responses.append(response)
    return responses


async def get_payment(db_session: AsyncSession, payment_id: UUID) -> Payment:
    payment = await db_session.scalar(SELECT_STAFF_PAYMENTS.where(Payment.id == payment_id))
    if payment is None:
        raise NotFoundError(f"Payment {payment_id} does not exist")
    return payment


async def get_staff_payment(
    db_session: AsyncSession, payment_id: UUID, current_time: datetime
) -> StaffPayment:
    payment = await get_payment(db_session, payment_id)
    [response] = await build_staff_payments(db_session, [payment], current_time)
    return response


async def list_payments(
    db_session: AsyncSession, query: StaffPaymentQuery, current_time: datetime
) -> StaffPaymentPage:
    statement = select(Payment)
    if query.search:
        statement = statement.where(search.build_payment_condition(query.search))
    if query.needs_attention:
        attention = build_attention_subquery(current_time)
        statement = statement.where(Payment.id.in_(select(attention.c.id)))
    page, next_cursor = await fetch_newest_first(db_session, statement, query)
    # Loads the relationships for this page only, and not for every match of the search.
    parameters = {"ids": [payment.id for payment in page]}
    payments = await db_session.scalars(SELECT_STAFF_PAYMENTS_BY_ID, parameters)
    items = await build_staff_payments(db_session, payments.all(), current_time)
    return StaffPaymentPage(items=items, next_cursor=next_cursor)


async def list_bookings(db_session: AsyncSession, query: StaffBookingQuery) -> StaffBookingPage:
    statement = SELECT_BOOKING_SUMMARIES
    if query.search:
        statement = statement.where(search.build_booking_condition(query.search))
    if query.session_id:
        statement = statement.where(Booking.session_id == query.session_id)
    bookings, next_cursor = await fetch_newest_first(db_session, statement, query)
    return StaffBookingPage.model_validate({"items": bookings, "next_cursor": next_cursor})


async def get_staff_booking(
    db_session: AsyncSession, booking_id: UUID, current_time: datetime
) -> StaffBooking:
    booking = await db_session.scalar(SELECT_STAFF_BOOKINGS.where(Booking.id == booking_id))
    if booking is None:
        raise NotFoundError(f"Booking {booking_id} does not exist")
    response = StaffBooking.model_validate(booking)
    if booking.status in ACTIVE_STATUSES:
        response.cancellation_return = build_cancellation_return(
            booking, current_time, is_by_user=False
        )
    payments = await db_session.scalars(
        SELECT_STAFF_PAYMENTS.where(Payment.booking_id == booking_id)
    )
    response.payments = await build_staff_payments(db_session, payments.all(), current_time)
    return response
