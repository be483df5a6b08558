from datetime import datetime
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import AfterValidator, Field

from yamaa.catalog.schemas import ActivitySummary, ActivityWithVenue, AreaId, CoachSummary
from yamaa.core.pagination import Page, PageQuery
from yamaa.core.schemas import ApiModel
from yamaa.core.text import Description, Name, OptionalLine
from yamaa.core.versioning import ExpectedVersion
from yamaa.media.schemas import ImageKey
from yamaa.models.catalog import Audience, Category, Specialty, Sport

ItemT = TypeVar("ItemT")

MAX_IMAGE_COUNT = 8
MAX_AGE_MIN = 99


def remove_duplicates(items: list[ItemT]) -> list[ItemT]:
    return list(dict.fromkeys(items))


class ActivityInput(ApiModel):
    title_en: OptionalLine = Field(description="A draft needs one title; publishing needs both.")
    title_ar: OptionalLine
    desc_en: Description
    desc_ar: Description
    category: Category
    sport: Sport | None
    audience: Audience
    age_min: int | None = Field(ge=1, le=MAX_AGE_MIN)
    coach_id: UUID | None
    featured: bool
    area_id: AreaId
    venue_name_en: OptionalLine
    venue_name_ar: OptionalLine
    venue_address_en: OptionalLine
    venue_address_ar: OptionalLine
    lat: float | None = Field(description="`lat` and `lng` are both set or both null.")
    lng: float | None
    images: Annotated[
        list[ImageKey],
        Field(max_length=MAX_IMAGE_COUNT, description="Uploaded image keys in display order."),
        AfterValidator(remove_duplicates),
    ]


class ActivityUpdate(ActivityInput):
    version: ExpectedVersion


class StaffActivity(ActivityWithVenue):
    desc_en: str
    desc_ar: str
    age_min: int | None
    coach: CoachSummary | None
    featured: bool
    published: bool
    version: int


class StaffActivityQuery(PageQuery):
    search: OptionalLine = Field(default="", description="Words of a title, venue or area.")
    published: bool | None = None


class StaffActivitySummary(ActivitySummary):
    published: bool


class StaffActivityListing(StaffActivitySummary):
    featured: bool
    upcoming_session_count: int = 0
    next_starts_at: datetime | None = None


class StaffActivityPage(Page[StaffActivityListing]):
    pass


class CoachInput(ApiModel):
    name_en: Name
    name_ar: Name
    bio_en: Description
    bio_ar: Description
    specialties: Annotated[
        list[Specialty], Field(max_length=len(Specialty)), AfterValidator(remove_duplicates)
    ]
    photo: ImageKey | None


class CoachUpdate(CoachInput):
    version: ExpectedVersion


class StaffCoach(CoachSummary):
    bio_en: str
    bio_ar: str
    user_id: UUID | None = Field(description="The account that is linked to this profile.")
    version: int
