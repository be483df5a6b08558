from typing import Literal
from uuid import UUID

from yamaa.core.schemas import ApiModel


class SubscriptionMessage(ApiModel):
    type: Literal["subscribe", "unsubscribe"]
    session_ids: list[UUID]


class SessionAvailability(ApiModel):
    id: UUID
    capacity: int
    spots_left: int


class AvailabilityMessage(ApiModel):
    type: Literal["availability"] = "availability"
    sessions: list[SessionAvailability]
