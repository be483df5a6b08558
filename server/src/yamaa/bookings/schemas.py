from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from yamaa.catalog.schemas import ActivityWithVenue, SessionSummary
from yamaa.core.error_responses import Refusal
from yamaa.core.pagination import Page, PageQuery
from yamaa.core.schemas import ApiModel
from yamaa.models.bookings import BookingKind, BookingStatus, CancellationReason
from yamaa.models.payments import PaymentMethod
from yamaa.packages.schemas import OwnershipLabel
from yamaa.payments.schemas import RefundResponse
from yamaa.tournaments.schemas import TeamResponse


class BookingTab(StrEnum):
    UPCOMING = auto()
    PAST = auto()
    CANCELLED = auto()


class BookingListQuery(PageQuery):
    tab: BookingTab


class Ticket(ApiModel):
    code: str
    qr_payload: str


class CancellationReturn(ApiModel):
    refund_fils: int
    refund_method: PaymentMethod | None = Field(description="Null if no money was paid.")
    credits: int
    package_extended_until: datetime | None = Field(
        description="The package's new expiry, if the returned credits extend it."
    )


class BookingResponse(ApiModel):
    """For a team member who is not the captain, the money fields are 0 or null."""

    id: UUID
    kind: BookingKind
    team: TeamResponse | None
    position_note: str
    person_count: int = Field(description="The people that the ticket admits.")
    restriction: Refusal | None = Field(
        default=None, description="The audience or age rule that withholds a member's `ticket`."
    )
    status: BookingStatus
    cancellation_reason: CancellationReason | None
    qty: int
    amount_fils: int = Field(description="The total to pay, after `discountFils`.")
    discount_fils: int = Field(description="What the credits or the membership saved.")
    credits_used: int = Field(description="A cancelled booking has returned these credits.")
    package_ownership: OwnershipLabel | None
    payment_id: UUID | None = Field(description="The captured payment, for the receipt.")
    refund: RefundResponse | None = Field(description="The refund of `amountFils`.")
    attendee_name: str
    activity: ActivityWithVenue
    session: SessionSummary
    has_session_changed: bool = Field(description="Staff changed the time or the venue.")
    hold_expires_at: datetime
    check_in_opens_at: datetime
    checked_in_at: datetime | None
    reminder_at: datetime | None = Field(
        description="When the reminder is or was due. Null unless the status is `confirmed`."
    )
    cancellable_until: datetime | None = Field(description="Null once cancellation is closed.")
    cancellation_return: CancellationReturn | None = Field(
        description="What `cancelBooking` returns now. Null unless confirmed and cancellable."
    )
    ticket: Ticket | None = Field(description="Null unless the booking has confirmed places.")


class BookingPage(Page[BookingResponse]):
    pass
