from datetime import date
from uuid import UUID

from yamaa.core.schemas import ApiModel
from yamaa.core.text import Name
from yamaa.models.users import Gender, Language, Role


class NewUserProfile(ApiModel):
    name: Name
    gender: Gender
    dob: date
    language: Language


class UserUpdate(ApiModel):
    language: Language


class UserResponse(ApiModel):
    id: UUID
    name: str
    phone: str | None
    email: str | None
    gender: Gender
    dob: date
    language: Language
    role: Role
