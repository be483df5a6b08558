from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from yamaa.core.error_responses import Refusal
from yamaa.core.pagination import MAX_PAGE_SIZE, Page, PageQuery
from yamaa.core.schemas import ApiModel
from yamaa.media.schemas import ImageResponse
from yamaa.models.bookings import BookingKind
from yamaa.models.catalog import Audience, Category, Specialty, Sport

MAX_CAPACITY = 10_000
MAX_PRICE_FILS = 10_000_000

AreaId = Annotated[str, StringConstraints(pattern=r"^[a-z-]{1,40}$")]


class Period(StrEnum):
    TODAY = auto()
    TOMORROW = auto()
    WEEKEND = auto()


class ActivityFilters(ApiModel):
    category: Category | None = None
    audience: Audience = Field(default=Audience.ALL, description="`all` applies no filter.")
    area_ids: list[AreaId] = Field(default=[], max_length=MAX_PAGE_SIZE)
    period: Period | None = None
    day: date | None = Field(default=None, description="A calendar day in Kuwait.")
    max_price_fils: int | None = Field(default=None, ge=0, le=MAX_PRICE_FILS)
    featured_only: bool = False
    activity_ids: list[UUID] = Field(default=[], max_length=MAX_PAGE_SIZE)


class ActivityListQuery(ActivityFilters, PageQuery):
    pass


class ActivityCountQuery(ActivityFilters):
    limit: int | None = Field(
        default=None, ge=1, le=MAX_PAGE_SIZE, description="Counting stops at this number."
    )


class AreaSummary(ApiModel):
    id: str
    name_en: str
    name_ar: str


class AreaResponse(AreaSummary):
    governorate_en: str
    governorate_ar: str
    aliases: list[str]
    lat: float
    lng: float


class CoachSummary(ApiModel):
    id: UUID
    name_en: str
    name_ar: str
    specialties: list[Specialty]
    photo: ImageResponse | None


class SessionSummary(ApiModel):
    id: UUID
    starts_at: datetime
    ends_at: datetime
    duration_min: int


class ActivityLabel(ApiModel):
    id: UUID
    title_en: str
    title_ar: str


class SessionLabel(SessionSummary):
    activity: ActivityLabel


class BookingLabel(ApiModel):
    """What names a booking on a receipt or in a list."""

    id: UUID
    kind: BookingKind
    team_name: str | None
    qty: int
    session: SessionLabel


class RoleOffer(ApiModel):
    fee_fils: int
    is_open: bool
    capacity: int
    spots_left: int = Field(description="0 if the role is closed.")


class TournamentOffer(ApiModel):
    team_min: int = Field(description="Counts the captain.")
    team_max: int
    team: RoleOffer = Field(description="Its fee and its numbers are per team.")
    player: RoleOffer
    supporter: RoleOffer = Field(description="Shares its places with `player`.")


class SessionAvailability(ApiModel):
    """For a tournament, `capacity` and `spotsLeft` add up the open roles' teams and places."""

    id: UUID
    capacity: int = Field(validation_alias="total_capacity")
    spots_left: int = Field(validation_alias="total_spots_left")
    tournament: TournamentOffer | None = None


class SessionOffer(SessionSummary, SessionAvailability):
    price_fils: int = Field(description="For a tournament, the lowest fee of an open role.")


class ConfirmedTeam(ApiModel):
    name: str
    member_count: int


class WaitlistEntrySummary(ApiModel):
    """Has exactly one of `position` and `offerExpiresAt`."""

    id: UUID
    qty: int
    position: int | None = Field(description="1 is next in line. Null during an offer.")
    offer_expires_at: datetime | None = Field(
        validation_alias="open_offer_expires_at",
        description="Set during an offer: `qty` places are reserved until then.",
    )


class SessionOption(SessionOffer):
    waitlist_count: int = Field(description="The entries that wait or have an offer.")
    waitlist_entry: WaitlistEntrySummary | None = Field(default=None, description="The caller's.")
    teams: list[ConfirmedTeam] = Field(default=[], description="In order of registration.")
    restriction: Refusal | None = Field(
        default=None, description="The audience or age rule that excludes the caller."
    )


class ActivitySummary(ActivityLabel):
    category: Category
    sport: Sport | None
    audience: Audience
    area: AreaSummary
    images: list[ImageResponse]


class ActivityWithVenue(ActivitySummary):
    area: AreaResponse
    venue_name_en: str
    venue_name_ar: str
    venue_address_en: str
    venue_address_ar: str
    lat: float | None
    lng: float | None


class ActivityDetail(ActivityWithVenue):
    desc_en: str
    desc_ar: str
    age_min: int | None
    coach: CoachSummary | None
    published: bool
    share_url: str = Field(default="", description="The absolute URL of the public page.")
    sessions: list[SessionOption] = Field(default=[])


class ActivityListing(SessionOffer):
    """An activity with the one session that its card shows."""

    activity: ActivitySummary


class ActivityListingPage(Page[ActivityListing]):
    pass


class CoachProfile(CoachSummary):
    bio_en: str
    bio_ar: str
    sessions: list[ActivityListing] = Field(default=[], description="The next sessions on sale.")


class ActivityCount(ApiModel):
    count: int


class ActivitySearchEntry(ApiModel):
    id: UUID
    title_en: str
    title_ar: str
    venue_name_en: str
    venue_name_ar: str
    category: Category
    sport: Sport | None
    area_id: str
    coach_id: UUID | None


class SearchIndex(ApiModel):
    activities: list[ActivitySearchEntry]
    coaches: list[CoachSummary]
