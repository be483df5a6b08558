from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from yamaa.catalog.schemas import ActivitySummary, CoachSummary, SessionOffer
from yamaa.core.schemas import ApiModel


class FavouriteTargetType(StrEnum):
    ACTIVITY = auto()
    COACH = auto()


class FavouriteIds(ApiModel):
    activity_ids: list[UUID]
    coach_ids: list[UUID]


class FavouriteActivity(ApiModel):
    activity: ActivitySummary
    session: SessionOffer | None = Field(description="The card's session; null if none is on sale.")


class Favourites(ApiModel):
    activities: list[FavouriteActivity]
    coaches: list[CoachSummary]
