from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from yamaa.bookings.limits import MAX_PLACES_PER_SESSION
from yamaa.catalog.schemas import ActivitySummary, SessionOffer
from yamaa.core.error_responses import Refusal
from yamaa.core.schemas import ApiModel
from yamaa.core.text import OptionalLine
from yamaa.models.bookings import BookingKind
from yamaa.models.payments import PaymentMethod
from yamaa.packages.schemas import OwnershipResponse, PackageResponse
from yamaa.tournaments.schemas import TeamInput


class BookingSelection(ApiModel):
    session_id: UUID
    kind: BookingKind = Field(default=BookingKind.SESSION, description="A tournament needs a role.")
    qty: int = Field(
        ge=1, le=MAX_PLACES_PER_SESSION, description="1 for a team or player; up to 4 supporters."
    )
    package_ownership_id: UUID | None = Field(default=None, description="The package to apply.")


class QuoteRequest(BookingSelection):
    use_preselected_package: bool = Field(
        default=False, description="Without `packageOwnershipId`, apply the preselected package."
    )


class PackageOption(ApiModel):
    ownership: OwnershipResponse
    discount_fils: int = Field(description="What this package would save.")
    credits_used: int


class WaitlistRequest(ApiModel):
    session_id: UUID
    qty: int = Field(ge=1, le=MAX_PLACES_PER_SESSION)


class WaitlistOffer(ApiModel):
    id: UUID = Field(description="The waitlist entry's id.")
    qty: int
    offer_expires_at: datetime


class QuoteResponse(ApiModel):
    activity: ActivitySummary
    session: SessionOffer
    kind: BookingKind
    unit_price_fils: int = Field(description="The session's price, or the fee of `kind`.")
    qty: int
    max_qty: int = Field(description="The most places that the caller can book now.")
    waitlist_offer: WaitlistOffer | None = Field(
        description="The caller's offer. `maxQty` counts its places; `session.spotsLeft` does not."
    )
    package_options: list[PackageOption] = Field(description="Eligible; largest saving first.")
    preselected_ownership_id: UUID | None = Field(description="The option that saves most.")
    applied_package: PackageOption | None = Field(description="The discount line of this quote.")
    subtotal_fils: int = Field(description="`qty` times `unitPriceFils`.")
    total_fils: int
    payment_methods: list[PaymentMethod]
    cancellable_until: datetime | None = Field(description="Null once cancellation is closed.")
    refusal: Refusal | None = Field(description="Why this booking would be refused.")


class PackageQuote(ApiModel):
    package: PackageResponse
    total_fils: int
    expires_at: datetime = Field(description="The last valid instant, if it is paid now.")
    payment_methods: list[PaymentMethod]
    refusal: Refusal | None = Field(description="Why this purchase would be refused.")


class BookingRequest(BookingSelection):
    expected_total_fils: int = Field(ge=0, description="The total that the user saw.")
    team: TeamInput | None = Field(default=None, description="Set if, and only if, `kind` is team.")
    position_note: OptionalLine = Field(default="", description="Stored only for a player.")

    @model_validator(mode="after")
    def validate_team(self) -> Self:
        if (self.team is not None) != (self.kind is BookingKind.TEAM):
            raise ValueError("team must be set if, and only if, kind is team")
        return self


class TeamValidationRequest(ApiModel):
    session_id: UUID
    team: TeamInput


class PaymentStartRequest(ApiModel):
    """Has exactly one of `bookingId` and `packageOwnershipId`."""

    booking_id: UUID | None = None
    package_ownership_id: UUID | None = None
    method: PaymentMethod
