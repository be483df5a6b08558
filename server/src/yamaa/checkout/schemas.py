from datetime import datetime
from uuid import UUID

from pydantic import Field

from yamaa.bookings.limits import MAX_PLACES_PER_SESSION
from yamaa.catalog.schemas import ActivitySummary, SessionOffer
from yamaa.core.error_responses import Refusal
from yamaa.core.schemas import ApiModel
from yamaa.models.payments import PaymentMethod


class QuoteRequest(ApiModel):
    session_id: UUID
    qty: int = Field(ge=1, le=MAX_PLACES_PER_SESSION)


class QuoteResponse(ApiModel):
    activity: ActivitySummary
    session: SessionOffer
    qty: int
    max_qty: int = Field(description="The most places that the caller can book now.")
    total_fils: int
    payment_methods: list[PaymentMethod]
    cancellable_until: datetime | None = Field(description="Null once cancellation is closed.")
    refusal: Refusal | None = Field(description="Why this booking would be refused.")


class BookingRequest(QuoteRequest):
    expected_total_fils: int = Field(ge=0, description="The total that the user saw.")


class PaymentStartRequest(ApiModel):
    booking_id: UUID
    method: PaymentMethod
