"""Paid rows that involve no gateway, for the demo data and for fixtures."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.adapters.payment_gateway import GatewayIds, PaymentOutcome, PaymentResult
from yamaa.bookings.lifecycle import confirm_booking
from yamaa.checkout.booking_creation import create_booking
from yamaa.checkout.schemas import BookingRequest
from yamaa.dependencies import AppContext
from yamaa.models.bookings import Booking
from yamaa.models.packages import Package, PackageOwnership
from yamaa.models.payments import PayableItem, Payment, PaymentMethod
from yamaa.models.users import User
from yamaa.packages import purchases
from yamaa.packages.schemas import PurchaseRequest
from yamaa.payments import attempts


def add_captured_payment(
    db_session: AsyncSession, item: PayableItem, method: PaymentMethod = PaymentMethod.KNET
) -> Payment:
    paid_at = item.created_at
    payment = attempts.create_attempt(
        db_session, item, method, item.idempotency_key, item.request_hash, paid_at
    )
    ids = GatewayIds(gateway_ref=f"TEST-{payment.reference}")
    result = PaymentResult(payment.reference, payment.amount_fils, PaymentOutcome.CAPTURED, ids)
    attempts.record_capture(payment, result, paid_at)
    payment.is_primary = True
    return payment


async def buy_package(
    db_session: AsyncSession, user: User, package: Package, paid_at: datetime
) -> PackageOwnership:
    request = PurchaseRequest(package_id=package.id, version=package.version)
    ownership = await purchases.create_purchase(db_session, user, request, uuid4().hex, paid_at)
    add_captured_payment(db_session, ownership)
    await purchases.activate_purchase(db_session, ownership, paid_at)
    return ownership


async def buy_places(
    db_session: AsyncSession,
    context: AppContext,
    user: User,
    request: BookingRequest,
    paid_at: datetime,
) -> Booking:
    booking = await create_booking(db_session, context, user, request, uuid4().hex, paid_at)
    if booking.amount_fils > 0:
        add_captured_payment(db_session, booking)
        await confirm_booking(db_session, user, booking, context.settings.ticket_keys, paid_at)
    return booking
