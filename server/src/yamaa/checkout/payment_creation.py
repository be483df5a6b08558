from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.adapters import Adapters
from yamaa.bookings.holds import check_payable
from yamaa.bookings.queries import get_user_booking
from yamaa.checkout.schemas import PaymentStartRequest
from yamaa.core.database import lock_row
from yamaa.core.idempotency import check_same_request, hash_request
from yamaa.models.payments import Payment
from yamaa.models.users import User
from yamaa.payments.attempts import create_attempt
from yamaa.payments.gateway_calls import check_method_available


async def get_or_create_payment(
    db_session: AsyncSession,
    adapters: Adapters,
    user: User,
    request: PaymentStartRequest,
    idempotency_key: str,
    current_time: datetime,
) -> tuple[Payment, bool]:
    """Return user's attempt for idempotency_key, and whether this call created it."""
    await lock_row(db_session, User, user.id)
    existing_payment = await db_session.scalar(
        select(Payment).filter_by(user_id=user.id, idempotency_key=idempotency_key)
    )
    if existing_payment:
        check_same_request(existing_payment.request_hash, request)
        return existing_payment, False

    check_method_available(adapters, request.method)
    booking = await get_user_booking(db_session, user, request.booking_id)
    check_payable(booking, current_time)
    payment = create_attempt(
        db_session, booking, request.method, idempotency_key, hash_request(request), current_time
    )
    return payment, True
