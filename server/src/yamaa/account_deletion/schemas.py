from pydantic import Field

from yamaa.catalog.schemas import BookingLabel
from yamaa.core.error_responses import Refusal
from yamaa.core.schemas import ApiModel
from yamaa.packages.schemas import OwnershipResponse


class AffectedBooking(BookingLabel):
    amount_fils: int


class DeletionPreview(ApiModel):
    refund_fils: int = Field(description="The total of `refundedBookings`.")
    refunded_bookings: list[AffectedBooking] = Field(description="A `team` is also withdrawn.")
    forfeited_bookings: list[AffectedBooking] = Field(
        description="Past their cancellation deadline, so cancelled without a refund."
    )
    left_teams: list[BookingLabel] = Field(
        description="Other captains' teams that the user leaves."
    )
    forfeited_packages: list[OwnershipResponse]
    refusal: Refusal | None = Field(description="Why the deletion would be refused.")


class DeletionRequest(ApiModel):
    expected_refund_fils: int = Field(ge=0, description="The `refundFils` that the user saw.")
