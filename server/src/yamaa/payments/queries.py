from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from yamaa.adapters.payment_gateway import InvalidWebhookError, PaymentResult
from yamaa.core.errors import NotFoundError
from yamaa.core.settings import Settings
from yamaa.models.payments import Payment, PaymentMethod
from yamaa.models.users import User
from yamaa.payments.schemas import PaymentResponse
from yamaa.payments.urls import RETURN_PATH


async def get_payment_response(
    db_session: AsyncSession, settings: Settings, user: User, payment_id: UUID
) -> PaymentResponse:
    payment = await db_session.scalar(
        select(Payment)
        .options(joinedload(Payment.refund))
        .where(Payment.id == payment_id, Payment.user_id == user.id)
        .execution_options(populate_existing=True)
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
    payment = await db_session.scalar(select(Payment).filter_by(reference=result.reference))
    if payment is None or payment.method is not method or payment.amount_fils != result.amount_fils:
        raise InvalidWebhookError
    return payment
