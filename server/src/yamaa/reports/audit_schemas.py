from datetime import datetime
from uuid import UUID

from pydantic import Field

from yamaa.catalog.schemas import SessionLabel
from yamaa.core.pagination import Page
from yamaa.core.schemas import ApiModel
from yamaa.models.audit import AuditAction
from yamaa.models.bookings import BookingKind, CancellationReason
from yamaa.models.payments import RefundReason, RefundStatus
from yamaa.models.users import Role


class AuditValues(ApiModel):
    """What an action recorded. A field that the action does not have is null."""

    user_id: UUID | None = None
    session_id: UUID | None = None
    booking_id: UUID | None = None
    payment_id: UUID | None = None
    package_id: UUID | None = None
    old_role: Role | None = None
    new_role: Role | None = None
    old_price_fils: int | None = None
    new_price_fils: int | None = None
    kind: BookingKind | None = Field(default=None, description="The role whose fee changed.")
    old_fee_fils: int | None = None
    new_fee_fils: int | None = None
    amount_fils: int | None = None
    returned_credits: int | None = None
    reason: CancellationReason | RefundReason | None = None
    status: RefundStatus | None = Field(default=None, description="The refund's new status.")


class PackageName(ApiModel):
    name_en: str
    name_ar: str


class AuditEntryResponse(ApiModel):
    """Names are the current ones. That of a deleted account is a dash."""

    id: UUID
    action: AuditAction
    created_at: datetime
    details: AuditValues
    actor_name: str | None = Field(description="Null for a job or a server command.")
    subject_name: str | None = Field(description="Whose account, booking or payment it was.")
    session: SessionLabel | None = Field(description="Also null if the session was deleted.")
    package: PackageName | None = Field(description="The repriced or paid package.")
    payment_reference: str | None


class AuditEntryPage(Page[AuditEntryResponse]):
    pass
