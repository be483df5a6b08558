from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from yamaa.models.base import Base, PrimaryKey


class Gender(StrEnum):
    FEMALE = auto()
    MALE = auto()


class Language(StrEnum):
    EN = auto()
    AR = auto()


class Role(StrEnum):
    PARTICIPANT = auto()
    COACH = auto()
    STAFF = auto()


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    phone: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    gender: Mapped[Gender]
    dob: Mapped[date]
    language: Mapped[Language]
    role: Mapped[Role] = mapped_column(default=Role.PARTICIPANT)
    reminder_lead_min: Mapped[int] = mapped_column(default=180)
    push_token: Mapped[str | None] = mapped_column(index=True)
    created_at: Mapped[datetime]
    # A deleted account keeps an anonymous row; see yamaa.account_deletion.erasure.
    deleted_at: Mapped[datetime | None]
