from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from yamaa.catalog.schemas import ActivityWithVenue, SessionSummary
from yamaa.core.pagination import Page, PageQuery
from yamaa.core.schemas import ApiModel
from yamaa.models.bookings import BookingStatus, CancellationReason


class BookingTab(StrEnum):
    UPCOMING = auto()
    PAST = auto()
    CANCELLED = auto()


class BookingListQuery(PageQuery):
    tab: BookingTab


class Ticket(ApiModel):
    code: str
    qr_payload: str


class BookingResponse(ApiModel):
    id: UUID
    status: BookingStatus
    cancellation_reason: CancellationReason | None
    qty: int
    amount_fils: int
    attendee_name: str
    activity: ActivityWithVenue
    session: SessionSummary
    hold_expires_at: datetime
    check_in_opens_at: datetime
    cancellable_until: datetime | None = Field(description="Null once cancellation is closed.")
    ticket: Ticket | None = Field(description="Null unless the booking has confirmed places.")


class BookingPage(Page[BookingResponse]):
    pass
