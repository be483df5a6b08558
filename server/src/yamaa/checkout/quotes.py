"""The price of a booking and whether it can be made. Quotes and bookings share these rules."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.adapters import Adapters
from yamaa.bookings import limits
from yamaa.bookings.deadlines import get_cancellation_deadline
from yamaa.catalog.eligibility import find_sale_refusal
from yamaa.catalog.errors import SessionFullError
from yamaa.catalog.schemas import ActivitySummary, SessionOffer
from yamaa.checkout.schemas import QuoteResponse
from yamaa.core.error_responses import Refusal
from yamaa.core.errors import ApiError
from yamaa.models.catalog import ActivitySession
from yamaa.models.users import User
from yamaa.payments.errors import PaymentMethodUnavailableError


@dataclass(frozen=True)
class Quote:
    user: User
    session: ActivitySession
    usage: limits.BookingUsage
    qty: int

    @property
    def total_fils(self) -> int:
        return self.session.price_fils * self.qty

    @property
    def available_place_count(self) -> int:
        """The spots left, plus the places of the user's own hold, which a booking replaces."""
        own_hold = self.usage.session_hold
        return self.session.spots_left + (own_hold.qty if own_hold else 0)


async def create_quote(
    db_session: AsyncSession, user: User, session: ActivitySession, qty: int, current_time: datetime
) -> Quote:
    usage = await limits.get_booking_usage(db_session, user.id, session.id, current_time)
    return Quote(user, session, usage, qty)


def find_quote_refusal(quote: Quote, adapters: Adapters, current_time: datetime) -> ApiError | None:
    if refusal := find_sale_refusal(quote.user, quote.session, current_time):
        return refusal
    if refusal := limits.find_place_limit_refusal(quote.usage, quote.qty):
        return refusal
    if quote.qty > quote.available_place_count:
        return SessionFullError(quote.qty, quote.available_place_count)
    if quote.total_fils == 0:
        return None
    if not adapters.payment_gateways:
        return PaymentMethodUnavailableError("no payment gateway is configured")
    return limits.find_hold_limit_refusal(quote.usage, current_time)


def build_quote_response(quote: Quote, adapters: Adapters, current_time: datetime) -> QuoteResponse:
    refusal = find_quote_refusal(quote, adapters, current_time)
    allowed_place_count = limits.MAX_PLACES_PER_SESSION - quote.usage.booked_place_count
    return QuoteResponse(
        activity=ActivitySummary.model_validate(quote.session.activity),
        session=SessionOffer.model_validate(quote.session),
        qty=quote.qty,
        max_qty=min(quote.available_place_count, allowed_place_count),
        total_fils=quote.total_fils,
        payment_methods=list(adapters.payment_gateways),
        cancellable_until=get_cancellation_deadline(quote.session.starts_at, current_time),
        refusal=Refusal.from_error(refusal) if refusal else None,
    )
