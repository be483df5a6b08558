from datetime import datetime

from pydantic import AliasPath, Field

from yamaa.catalog.schemas import ActivitySummary, SessionSummary, WaitlistEntrySummary


class WaitlistEntryResponse(WaitlistEntrySummary):
    activity: ActivitySummary = Field(validation_alias=AliasPath("session", "activity"))
    session: SessionSummary
    unit_price_fils: int = Field(validation_alias=AliasPath("session", "price_fils"))


class RosterWaitlistEntry(WaitlistEntrySummary):
    attendee_name: str = Field(validation_alias=AliasPath("user", "name"))
    created_at: datetime
