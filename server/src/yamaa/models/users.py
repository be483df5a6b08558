from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy import Computed, Index, literal_column
from sqlalchemy.orm import Mapped, mapped_column

from yamaa.core.text_search import fold_text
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
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(
            None,
            "search_text",
            "phone",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops", "phone": "gin_trgm_ops"},
        ),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    phone: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    search_text: Mapped[str] = mapped_column(
        Computed(fold_text(literal_column("name || ' ' || coalesce(email, '')")), persisted=True),
        deferred=True,
        deferred_raiseload=True,
    )
    gender: Mapped[Gender]
    dob: Mapped[date]
    language: Mapped[Language]
    role: Mapped[Role] = mapped_column(default=Role.PARTICIPANT)
    reminder_lead_min: Mapped[int] = mapped_column(default=180)
    push_token: Mapped[str | None] = mapped_column(index=True)
    created_at: Mapped[datetime]
    # A deleted account keeps an anonymous row; see yamaa.account_deletion.erasure.
    deleted_at: Mapped[datetime | None]
