from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from yamaa.catalog.schemas import MAX_CAPACITY, MAX_PRICE_FILS, SessionSummary
from yamaa.catalog.staff_schemas import StaffActivitySummary
from yamaa.core.pagination import Page, PageQuery
from yamaa.core.schemas import ApiModel
from yamaa.core.versioning import ExpectedVersion
from yamaa.models.catalog import SessionStatus
from yamaa.tournaments.schemas import StaffTournament, TournamentTerms

MAX_DURATION_MIN = 7 * 24 * 60

KuwaitDay = Annotated[
    date, Field(ge=date(2000, 1, 1), le=date(2099, 12, 31), description="A calendar day in Kuwait.")
]


class Weekday(StrEnum):
    # In the order of date.weekday().
    MONDAY = auto()
    TUESDAY = auto()
    WEDNESDAY = auto()
    THURSDAY = auto()
    FRIDAY = auto()
    SATURDAY = auto()
    SUNDAY = auto()


class WeeklyRepeat(ApiModel):
    weekdays: list[Weekday] = Field(min_length=1, max_length=len(Weekday))
    until: KuwaitDay = Field(description="The last day that can have a session.")


class SessionStart(ApiModel):
    day: KuwaitDay
    time: str = Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$", description="HH:MM in Kuwait.")


class SessionTerms(ApiModel):
    duration_min: int = Field(ge=1, le=MAX_DURATION_MIN)
    capacity: int = Field(ge=1, le=MAX_CAPACITY)
    price_fils: int = Field(ge=0, le=MAX_PRICE_FILS, description="Ignored for a tournament.")
    tournament: TournamentTerms | None = Field(
        default=None, description="Set if, and only if, the activity's category is tournament."
    )


class SessionRecurrence(SessionStart):
    repeat: WeeklyRepeat | None = Field(default=None, description="Null for one session on `day`.")


class SessionsInput(SessionRecurrence, SessionTerms):
    activity_id: UUID


class SessionUpdate(SessionStart, SessionTerms):
    version: ExpectedVersion


class SessionsPreview(ApiModel):
    start_times: list[datetime]


class StaffSession(SessionSummary):
    """In a tournament, places are those of solo players and supporters; teams take none."""

    price_fils: int
    capacity: int
    spots_left: int
    tournament: StaffTournament | None
    activity: StaffActivitySummary
    status: SessionStatus
    booked: int = Field(description="Confirmed places.")
    checked_in_count: int = Field(description="The places of `booked` that are checked in.")
    held_count: int = Field(description="Places that await payment or are offered.")
    waitlist_count: int = Field(description="The entries that wait or have an offer.")
    taken_count: int = Field(description="The minimum capacity.")
    version: int
    check_in_opens_at: datetime


class SessionCancellationPreview(ApiModel):
    person_count: int = Field(description="Accounts that a cancellation or a move notifies.")
    place_count: int = Field(description="Confirmed places.")
    team_count: int = Field(description="Confirmed teams.")
    hold_count: int = Field(description="Unpaid bookings that would end.")
    refund_fils: int
    credits: int


class StaffSessionQuery(PageQuery):
    ended: bool = Field(
        default=False, description="True lists ended sessions, latest first; false, the rest."
    )


class StaffSessionPage(Page[StaffSession]):
    pass


class ScheduleQuery(PageQuery):
    day: KuwaitDay


class DaySchedule(ApiModel):
    """A page of a day's sessions. The totals cover the whole day, without cancelled sessions."""

    sessions: list[StaffSession]
    next_cursor: str | None
    session_count: int
    places_sold: int
    sales_fils: int = Field(description="What the confirmed bookings cost when they were made.")
    attention_count: int = Field(
        description="Refunds and unconfirmed captures, of any day, that staff must decide."
    )
