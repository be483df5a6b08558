from datetime import datetime
from uuid import UUID

from pydantic import Field

from yamaa.catalog.schemas import BookingLabel
from yamaa.core.pagination import Page
from yamaa.core.schemas import ApiModel
from yamaa.models.payments import (
    PaymentFailureReason,
    PaymentMethod,
    PaymentStatus,
    RefundReason,
    RefundStatus,
)
from yamaa.packages.schemas import OwnershipLabel


class RefundResponse(ApiModel):
    """The return of a payment's whole amount to the method that paid it."""

    status: RefundStatus
    reason: RefundReason
    created_at: datetime
    updated_at: datetime


class Receipt(ApiModel):
    """One payment attempt, for either `booking` or `packageOwnership`."""

    id: UUID
    booking: BookingLabel | None
    package_ownership: OwnershipLabel | None
    method: PaymentMethod
    amount_fils: int
    status: PaymentStatus
    failure_reason: PaymentFailureReason | None
    reference: str = Field(description="Yamaa's reference; KNET calls it the track id.")
    gateway_ref: str | None = Field(description="The gateway's payment id.")
    transaction_id: str | None
    bank_reference: str | None
    authorization_code: str | None
    created_at: datetime
    updated_at: datetime = Field(description="When the attempt was captured or failed.")
    refund: RefundResponse | None


class ReceiptPage(Page[Receipt]):
    pass


class PaymentResponse(Receipt):
    booking_id: UUID | None
    package_ownership_id: UUID | None
    page_url: str | None = Field(description="Null until the gateway has created its page.")
    return_url: str = Field(default="", description="The page ends by navigating to this URL.")
