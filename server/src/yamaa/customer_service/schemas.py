from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from yamaa.bookings.schemas import CancellationReturn
from yamaa.catalog.schemas import BookingLabel
from yamaa.core.pagination import Page, PageQuery
from yamaa.core.schemas import ApiModel
from yamaa.core.text import OptionalLine
from yamaa.models.bookings import BookingStatus, CancellationReason
from yamaa.models.payments import CaptureVerification
from yamaa.packages.schemas import OwnershipLabel
from yamaa.payments.attention import AttentionReason
from yamaa.payments.schemas import Receipt


class SearchQuery(PageQuery):
    search: OptionalLine = Field(
        default="",
        description="Part of a name, phone or e-mail, or a whole ticket code or receipt number.",
    )


class StaffBookingQuery(SearchQuery):
    session_id: UUID | None = None


class StaffPaymentQuery(SearchQuery):
    needs_attention: bool = Field(default=False, description="False applies no filter.")


class Customer(ApiModel):
    id: UUID
    name: str
    phone: str | None
    email: str | None


class PaymentAction(StrEnum):
    """Each value names the operation that performs it."""

    REFUND_PAYMENT = auto()
    RECHECK_PAYMENT = auto()
    VERIFY_PAYMENT = auto()
    VOID_PAYMENT = auto()
    RETRY_REFUND = auto()
    RESOLVE_REFUND = auto()


class StaffPayment(Receipt):
    user: Customer
    verification: CaptureVerification | None = Field(description="Null unless captured.")
    attention_reason: AttentionReason | None = None
    actions: list[PaymentAction] = Field(default=[], description="What staff can do now.")


class StaffPaymentPage(Page[StaffPayment]):
    pass


class StaffBookingSummary(BookingLabel):
    user: Customer
    status: BookingStatus
    cancellation_reason: CancellationReason | None
    amount_fils: int
    ticket_code: str | None = Field(description="Kept after a cancellation voids the ticket.")
    created_at: datetime


class StaffBookingPage(Page[StaffBookingSummary]):
    pass


class StaffBooking(StaffBookingSummary):
    discount_fils: int
    credits_used: int
    package_ownership: OwnershipLabel | None
    payments: list[StaffPayment] = Field(default=[], description="Every attempt, newest first.")
    cancellation_return: CancellationReturn | None = Field(
        default=None, description="What `cancelStaffBooking` returns; null once cancelled."
    )


class RefundResolution(ApiModel):
    was_refunded: bool = Field(
        description="Whether the customer got the money. False allows `retryRefund`."
    )
