from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from yamaa.adapters.payment_gateway import InvalidWebhookError, PaymentResult
from yamaa.core.errors import NotFoundError
from yamaa.core.pagination import PageQuery, fetch_newest_first
from yamaa.core.settings import Settings
from yamaa.models.bookings import Booking
from yamaa.models.catalog import ActivitySession
from yamaa.models.payments import Payment, PaymentMethod
from yamaa.models.users import User
from yamaa.payments.attempts import matches_attempt
from yamaa.payments.schemas import PaymentResponse, ReceiptPage
from yamaa.payments.urls import RETURN_PATH

SELECT_RECEIPTS = (
    select(Payment)
    .options(
        joinedload(Payment.refund),
        joinedload(Payment.package_ownership),
        joinedload(Payment.booking)
        .joinedload(Booking.session)
        .joinedload(ActivitySession.activity),
    )
    .execution_options(populate_existing=True)
)

SELECT_BY_REFERENCE = select(Payment).filter_by(reference=bindparam("reference"))


async def list_receipts(db_session: AsyncSession, user: User, query: PageQuery) -> ReceiptPage:
    statement = SELECT_RECEIPTS.where(Payment.user_id == user.id)
    payments, next_cursor = await fetch_newest_first(db_session, statement, query)
    return ReceiptPage.model_validate({"items": payments, "next_cursor": next_cursor})


async def get_payment_response(
    db_session: AsyncSession, settings: Settings, user: User, payment_id: UUID
) -> PaymentResponse:
    payment = await db_session.scalar(
        SELECT_RECEIPTS.where(Payment.id == payment_id, Payment.user_id == user.id)
    )
    if payment is None:
        raise NotFoundError(f"Payment {payment_id} does not exist")
    response = PaymentResponse.model_validate(payment)
    response.return_url = settings.build_public_url(RETURN_PATH)
    return response


async def get_webhook_payment(
    db_session: AsyncSession, method: PaymentMethod, result: PaymentResult
) -> Payment:
    """Return the attempt with the reference and amount of result, which method's gateway sent."""
    payment = await db_session.scalar(SELECT_BY_REFERENCE, {"reference": result.reference})
    if payment is None or payment.method is not method or not matches_attempt(result, payment):
        raise InvalidWebhookError
    return payment
