from datetime import datetime

from yamaa.adapters import Adapters
from yamaa.bookings import limits
from yamaa.bookings.deadlines import get_cancellation_deadline
from yamaa.catalog.schemas import ActivitySummary, SessionOffer
from yamaa.checkout.quotes import Quote, find_quote_refusal
from yamaa.checkout.schemas import (
    PackageOption,
    PackageQuote,
    QuoteResponse,
)
from yamaa.core.error_responses import Refusal
from yamaa.core.errors import ApiError
from yamaa.models.packages import Package
from yamaa.packages import pricing
from yamaa.packages.errors import PackageNotOnSaleError
from yamaa.packages.queries import build_ownership_response
from yamaa.packages.validity import calculate_expiry
from yamaa.payments.errors import PaymentMethodUnavailableError
from yamaa.tournaments import roles


def build_package_option(saving: pricing.PackageSaving, current_time: datetime) -> PackageOption:
    return PackageOption(
        ownership=build_ownership_response(saving.ownership, current_time),
        discount_fils=saving.discount_fils,
        credits_used=saving.credits_used,
    )


def build_quote_response(quote: Quote, adapters: Adapters, current_time: datetime) -> QuoteResponse:
    refusal = find_quote_refusal(quote, adapters, current_time)
    allowed_place_count = limits.get_allowed_qty(quote.usage, quote.kind)
    role_max_qty = roles.MAX_QTY_BY_ROLE.get(quote.kind, limits.MAX_PLACES_PER_SESSION)
    applied = quote.applied_saving
    return QuoteResponse(
        activity=ActivitySummary.model_validate(quote.session.activity),
        session=SessionOffer.model_validate(quote.session),
        kind=quote.kind,
        unit_price_fils=quote.unit_price_fils,
        qty=quote.qty,
        max_qty=min(quote.available_place_count, allowed_place_count, role_max_qty),
        waitlist_offer=quote.offer,
        package_options=[build_package_option(saving, current_time) for saving in quote.savings],
        preselected_ownership_id=quote.preselected_ownership_id,
        applied_package=build_package_option(applied, current_time) if applied else None,
        subtotal_fils=quote.subtotal_fils,
        total_fils=quote.total_fils,
        payment_methods=list(adapters.payment_gateways),
        cancellable_until=get_cancellation_deadline(quote.session.starts_at, current_time),
        refusal=Refusal.from_error(refusal) if refusal else None,
    )


def build_package_quote(
    package: Package, adapters: Adapters, current_time: datetime
) -> PackageQuote:
    refusal: ApiError | None = None
    if not package.on_sale:
        refusal = PackageNotOnSaleError(f"package {package.id} is not on sale")
    elif not adapters.payment_gateways:
        refusal = PaymentMethodUnavailableError("no payment gateway is configured")
    return PackageQuote(
        package=package,
        total_fils=package.price_fils,
        expires_at=calculate_expiry(current_time, package.valid_days),
        payment_methods=list(adapters.payment_gateways),
        refusal=Refusal.from_error(refusal) if refusal else None,
    )
