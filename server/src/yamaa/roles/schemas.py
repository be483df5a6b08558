from uuid import UUID

from pydantic import Field

from yamaa.core.pagination import Page, PageQuery
from yamaa.core.schemas import ApiModel
from yamaa.core.text import OptionalLine
from yamaa.models.users import Role


class UserListQuery(PageQuery):
    search: OptionalLine = Field(default="", description="Part of a name, phone or e-mail.")
    role: Role | None = None


class RoleUpdate(ApiModel):
    role: Role
    coach_id: UUID | None = Field(description="The profile to link; null for a participant.")


class ManagedUser(ApiModel):
    id: UUID
    name: str
    phone: str | None
    email: str | None
    role: Role
    coach_id: UUID | None = Field(default=None, description="The linked coach profile.")


class ManagedUserPage(Page[ManagedUser]):
    pass
