"""The price of a booking and whether it can be made. Quotes and bookings share these rules."""

from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.adapters import Adapters
from yamaa.bookings import limits
from yamaa.catalog.eligibility import find_sale_refusal
from yamaa.catalog.errors import SessionFullError, TeamsFullError
from yamaa.catalog.queries import get_published_session
from yamaa.checkout.schemas import (
    BookingSelection,
    QuoteRequest,
)
from yamaa.core.errors import ApiError
from yamaa.models.bookings import BookingKind
from yamaa.models.catalog import ActivitySession
from yamaa.models.users import User
from yamaa.models.waitlist import WaitlistEntry
from yamaa.packages import pricing
from yamaa.packages.errors import PackageNotApplicableError
from yamaa.payments.errors import PaymentMethodUnavailableError
from yamaa.tournaments import registration, roles
from yamaa.waitlist.offers import find_user_offer


@dataclass(frozen=True)
class Quote:
    user: User
    session: ActivitySession
    usage: limits.BookingUsage
    kind: BookingKind
    qty: int
    # The eligible packages, largest saving first.
    savings: list[pricing.PackageSaving]
    package_ownership_id: UUID | None
    # Why user cannot play in the tournament.
    entry_refusal: ApiError | None
    offer: WaitlistEntry | None

    @property
    def unit_price_fils(self) -> int:
        return roles.get_unit_price(self.session, self.kind)

    @property
    def preselected_ownership_id(self) -> UUID | None:
        return self.savings[0].ownership.id if self.savings else None

    @property
    def applied_saving(self) -> pricing.PackageSaving | None:
        for saving in self.savings:
            if saving.ownership.id == self.package_ownership_id:
                return saving
        return None

    @property
    def subtotal_fils(self) -> int:
        return self.unit_price_fils * self.qty

    @property
    def total_fils(self) -> int:
        saving = self.applied_saving
        return self.subtotal_fils - (saving.discount_fils if saving else 0)

    @property
    def available_place_count(self) -> int:
        """The spots left, plus the places of the user's hold and offer, which a booking takes."""
        offered_qty = self.offer.qty if self.offer else 0
        return roles.count_available(self.session, self.kind, self.usage.session_hold) + offered_qty


async def create_quote(
    db_session: AsyncSession,
    user: User,
    session: ActivitySession,
    usage: limits.BookingUsage,
    selection: BookingSelection,
    current_time: datetime,
) -> Quote:
    kind, qty = selection.kind, selection.qty
    roles.check_selection(session, kind, qty)
    savings: list[pricing.PackageSaving] = []
    # A preview lists every eligible package, but a booking needs only the one that it names.
    if isinstance(selection, QuoteRequest) or selection.package_ownership_id:
        savings = await pricing.list_savings(
            db_session,
            user.id,
            session.activity.category,
            roles.get_unit_price(session, kind),
            qty,
            usage.session_hold,
            current_time,
        )
    if kind is BookingKind.TEAM:
        savings = [saving for saving in savings if saving.credits_used == 0]
    entry_refusal = await registration.find_booker_refusal(
        db_session, user, session.id, kind, usage.session_hold
    )
    offer = await find_user_offer(db_session, user, session)
    return Quote(
        user,
        session,
        usage,
        kind,
        qty,
        savings,
        selection.package_ownership_id,
        entry_refusal,
        offer,
    )


async def preview_booking(
    db_session: AsyncSession, user: User, request: QuoteRequest, current_time: datetime
) -> Quote:
    """Return the quote for request without locking any row."""
    session = await get_published_session(db_session, request.session_id)
    usage = await limits.get_booking_usage(db_session, user.id, session.id, current_time)
    quote = await create_quote(db_session, user, session, usage, request, current_time)
    if request.use_preselected_package and request.package_ownership_id is None:
        return replace(quote, package_ownership_id=quote.preselected_ownership_id)
    return quote


def find_quote_refusal(quote: Quote, adapters: Adapters, current_time: datetime) -> ApiError | None:
    if refusal := find_sale_refusal(quote.user, quote.session, current_time):
        return refusal
    if refusal := roles.find_role_refusal(quote.session, quote.kind) or quote.entry_refusal:
        return refusal
    if refusal := limits.find_place_limit_refusal(quote.usage, quote.kind, quote.qty):
        return refusal
    if quote.kind is BookingKind.TEAM and quote.available_place_count == 0:
        return TeamsFullError(f"session {quote.session.id} has maxTeams teams")
    if quote.qty > quote.available_place_count:
        return SessionFullError(quote.qty, quote.available_place_count)
    if quote.total_fils == 0:
        return None
    if quote.package_ownership_id and quote.applied_saving is None:
        return PackageNotApplicableError("packageOwnershipId is not eligible for this booking")
    if not adapters.payment_gateways:
        return PaymentMethodUnavailableError("no payment gateway is configured")
    return limits.find_hold_limit_refusal(quote.usage, current_time)
