from datetime import date
from enum import IntEnum
from uuid import UUID

from yamaa.core.schemas import ApiModel
from yamaa.core.text import Name
from yamaa.models.users import Gender, Language, Role


class ReminderLeadMin(IntEnum):
    ONE_HOUR = 60
    THREE_HOURS = 180
    ONE_DAY = 1440


class NewUserProfile(ApiModel):
    name: Name
    gender: Gender
    dob: date
    language: Language


class UserUpdate(ApiModel):
    """A field that is absent or null keeps its value."""

    name: Name | None = None
    gender: Gender | None = None
    language: Language | None = None
    reminder_lead_min: ReminderLeadMin | None = None


class UserResponse(ApiModel):
    id: UUID
    name: str
    phone: str | None
    email: str | None
    gender: Gender
    dob: date
    language: Language
    role: Role
    reminder_lead_min: ReminderLeadMin
