from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, computed_field, field_validator

from yamaa.catalog.schemas import MAX_PRICE_FILS, BookingLabel
from yamaa.core.pagination import Page
from yamaa.core.schemas import ApiModel
from yamaa.core.text import Name
from yamaa.core.versioning import ExpectedVersion
from yamaa.models.catalog import Category
from yamaa.models.packages import CreditReason, PackageType

MAX_CREDITS = 500
MAX_VALID_DAYS = 730

TYPE_BY_BENEFIT_FIELD = {"credits": PackageType.CREDITS, "discount_pct": PackageType.MEMBERSHIP}


def normalize_categories(categories: list[Category]) -> list[Category]:
    return [category for category in Category if category in categories]


class PackageTerms(ApiModel):
    name_en: Name
    name_ar: Name
    type: PackageType
    credits: int | None = Field(ge=1, le=MAX_CREDITS, description="Null for a membership.")
    discount_pct: int | None = Field(ge=1, le=100, description="Null for a credits package.")
    valid_days: int = Field(ge=1, le=MAX_VALID_DAYS)
    price_fils: int = Field(ge=1, le=MAX_PRICE_FILS)
    categories: Annotated[
        list[Category],
        Field(min_length=1, max_length=len(Category)),
        AfterValidator(normalize_categories),
    ]

    @field_validator(*TYPE_BY_BENEFIT_FIELD)
    @classmethod
    def validate_benefit(cls, value: int | None, info: ValidationInfo) -> int | None:
        required_type = TYPE_BY_BENEFIT_FIELD[str(info.field_name)]
        if (value is not None) != (info.data.get("type") is required_type):
            raise ValueError(f"value must be set if, and only if, type is {required_type}")
        return value


class PackageInput(PackageTerms):
    on_sale: bool


class PackageUpdate(PackageInput):
    version: ExpectedVersion


class PackageResponse(PackageInput):
    id: UUID
    version: int

    @computed_field(description="Rounded half up; null for a membership.")  # type: ignore[prop-decorator]
    @property
    def price_per_credit_fils(self) -> int | None:
        return (self.price_fils + self.credits // 2) // self.credits if self.credits else None


class PackagePage(Page[PackageResponse]):
    pass


class PurchaseRequest(ApiModel):
    package_id: UUID
    version: int = Field(ge=1, description="The `version` of the package that the user saw.")


class OwnershipStatus(StrEnum):
    PENDING_PAYMENT = auto()
    ACTIVE = auto()
    USED_UP = auto()
    EXPIRED = auto()
    CANCELLED = auto()


class OwnershipLabel(ApiModel):
    id: UUID
    name_en: str
    name_ar: str
    type: PackageType


class OwnershipResponse(PackageTerms):
    """A purchased package, with the terms that were sold."""

    id: UUID
    package_id: UUID
    status: OwnershipStatus
    credits_left: int | None = Field(description="Null for a membership.")
    expires_at: datetime | None = Field(description="The last valid instant; null until paid.")


class OwnershipPage(Page[OwnershipResponse]):
    pass


class CreditEntryResponse(ApiModel):
    id: UUID
    change: int = Field(description="Negative when credits were spent.")
    reason: CreditReason
    booking: BookingLabel | None
    created_at: datetime


class CreditEntryPage(Page[CreditEntryResponse]):
    pass
