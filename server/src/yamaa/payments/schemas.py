from datetime import datetime
from uuid import UUID

from pydantic import Field

from yamaa.core.schemas import ApiModel
from yamaa.models.payments import (
    PaymentFailureReason,
    PaymentMethod,
    PaymentStatus,
    RefundReason,
    RefundStatus,
)


class RefundResponse(ApiModel):
    status: RefundStatus
    reason: RefundReason


class PaymentResponse(ApiModel):
    id: UUID
    booking_id: UUID
    method: PaymentMethod
    amount_fils: int
    status: PaymentStatus
    failure_reason: PaymentFailureReason | None
    reference: str
    updated_at: datetime
    refund: RefundResponse | None
    page_url: str | None = Field(description="Null until the gateway has created its page.")
    return_url: str = Field(default="", description="The page ends by navigating to this URL.")
