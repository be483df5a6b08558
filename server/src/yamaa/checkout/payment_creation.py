from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.adapters import Adapters
from yamaa.auth.user_locks import lock_active_user
from yamaa.bookings import holds
from yamaa.bookings.queries import get_user_booking
from yamaa.checkout.schemas import PaymentStartRequest
from yamaa.core.errors import ValidationFailedError
from yamaa.core.idempotency import check_same_request, hash_request
from yamaa.models.payments import PayableItem, Payment
from yamaa.models.users import User
from yamaa.packages import purchases
from yamaa.packages.queries import get_user_ownership
from yamaa.payments.attempts import create_attempt
from yamaa.payments.gateway_calls import check_method_available


async def get_payable_item(
    db_session: AsyncSession, user: User, request: PaymentStartRequest, current_time: datetime
) -> PayableItem:
    if request.booking_id and not request.package_ownership_id:
        booking = await get_user_booking(db_session, user, request.booking_id)
        holds.check_payable(booking, current_time)
        return booking
    if request.package_ownership_id and not request.booking_id:
        ownership = await get_user_ownership(db_session, user, request.package_ownership_id)
        purchases.check_payable(ownership, current_time)
        return ownership
    raise ValidationFailedError("exactly one of bookingId and packageOwnershipId is required")


async def get_or_create_payment(
    db_session: AsyncSession,
    adapters: Adapters,
    user: User,
    request: PaymentStartRequest,
    idempotency_key: str,
    current_time: datetime,
) -> tuple[Payment, bool]:
    """Return user's attempt for idempotency_key, and whether this call created it."""
    await lock_active_user(db_session, user.id)
    existing_payment = await db_session.scalar(
        select(Payment).filter_by(user_id=user.id, idempotency_key=idempotency_key)
    )
    if existing_payment:
        check_same_request(existing_payment.request_hash, request)
        return existing_payment, False

    check_method_available(adapters, request.method)
    item = await get_payable_item(db_session, user, request, current_time)
    payment = create_attempt(
        db_session, item, request.method, idempotency_key, hash_request(request), current_time
    )
    return payment, True
