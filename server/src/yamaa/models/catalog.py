from datetime import datetime, timedelta
from enum import StrEnum, auto
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, literal_column, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from yamaa.models.base import Base, PrimaryKey, Version, build_enum_type

if TYPE_CHECKING:
    from yamaa.models.tournaments import Tournament

CHECK_IN_LEAD_TIME = timedelta(minutes=60)


class Category(StrEnum):
    SPORTS = auto()
    ART = auto()
    TRIPS = auto()
    SOCIAL = auto()
    CLASSES = auto()
    TOURNAMENT = auto()


class Audience(StrEnum):
    ALL = auto()
    WOMEN = auto()
    MEN = auto()


class Sport(StrEnum):
    FOOTBALL = auto()
    VOLLEYBALL = auto()
    PADEL = auto()
    BASKETBALL = auto()
    TENNIS = auto()
    SWIMMING = auto()
    CYCLING = auto()
    RUNNING = auto()
    KAYAKING = auto()
    BOXING = auto()
    FITNESS = auto()
    YOGA = auto()
    OTHER = auto()


class Specialty(StrEnum):
    FOOTBALL = auto()
    VOLLEYBALL = auto()
    PADEL = auto()
    BASKETBALL = auto()
    TENNIS = auto()
    SWIMMING = auto()
    CYCLING = auto()
    RUNNING = auto()
    KAYAKING = auto()
    BOXING = auto()
    FITNESS = auto()
    YOGA = auto()
    PILATES = auto()
    POTTERY = auto()
    PAINTING = auto()
    CALLIGRAPHY = auto()
    PHOTOGRAPHY = auto()
    COOKING = auto()
    OUTDOORS = auto()


class SessionStatus(StrEnum):
    SCHEDULED = auto()
    CANCELLED = auto()
    COMPLETED = auto()


# The status is rendered inline, so that a prepared statement can use the partial index.
SCHEDULED_LITERAL = literal_column(f"'{SessionStatus.SCHEDULED}'", Text())


class Area(Base):
    """A district of Kuwait. Migrations fill this table."""

    __tablename__ = "areas"

    id: Mapped[str] = mapped_column(primary_key=True)
    name_en: Mapped[str]
    name_ar: Mapped[str]
    governorate_en: Mapped[str]
    governorate_ar: Mapped[str]
    aliases: Mapped[list[str]]
    lat: Mapped[float]
    lng: Mapped[float]


class CatalogRevision(Base):
    """One row, whose id a trigger replaces when a write to activities or coaches commits."""

    __tablename__ = "catalog_revision"

    id: Mapped[PrimaryKey]


class Coach(Base):
    __tablename__ = "coaches"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), unique=True
    )
    name_en: Mapped[str]
    name_ar: Mapped[str]
    bio_en: Mapped[str] = mapped_column(default="")
    bio_ar: Mapped[str] = mapped_column(default="")
    specialties: Mapped[list[Specialty]] = mapped_column(ARRAY(build_enum_type(Specialty)))
    # An image key; see yamaa.media.
    photo: Mapped[str | None]
    version: Mapped[Version]


class Activity(Base):
    __tablename__ = "activities"
    __table_args__ = (
        CheckConstraint("NOT published OR (title_en <> '' AND title_ar <> '')", "published_titles"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", "complete_coordinates"),
        Index(None, "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    title_en: Mapped[str]
    title_ar: Mapped[str]
    desc_en: Mapped[str] = mapped_column(default="")
    desc_ar: Mapped[str] = mapped_column(default="")
    category: Mapped[Category]
    sport: Mapped[Sport | None]
    audience: Mapped[Audience] = mapped_column(default=Audience.ALL)
    age_min: Mapped[int | None]
    area_id: Mapped[str] = mapped_column(ForeignKey("areas.id"))
    venue_name_en: Mapped[str] = mapped_column(default="")
    venue_name_ar: Mapped[str] = mapped_column(default="")
    venue_address_en: Mapped[str] = mapped_column(default="")
    venue_address_ar: Mapped[str] = mapped_column(default="")
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    coach_id: Mapped[UUID | None] = mapped_column(ForeignKey("coaches.id"), index=True)
    # Image keys in display order; see yamaa.media.
    images: Mapped[list[str]] = mapped_column(default=list)
    featured: Mapped[bool] = mapped_column(default=False)
    published: Mapped[bool] = mapped_column(default=False)
    version: Mapped[Version]
    created_at: Mapped[datetime]

    area: Mapped[Area] = relationship(lazy="raise", innerjoin=True)
    coach: Mapped[Coach | None] = relationship(lazy="raise")


class ActivitySession(Base):
    __tablename__ = "activity_sessions"
    __table_args__ = (
        CheckConstraint("booked >= 0 AND held_count >= 0", "non_negative_counters"),
        CheckConstraint("booked + held_count <= capacity", "within_capacity"),
        CheckConstraint("checked_in_count BETWEEN 0 AND booked", "checked_in_within_booked"),
        CheckConstraint("price_fils >= 0", "non_negative_price"),
        CheckConstraint("duration_min > 0", "positive_duration"),
        Index(None, "activity_id", "starts_at"),
        Index(None, "starts_at", "id"),
        Index(None, "starts_at", postgresql_where=text("status = 'scheduled'")),
        Index(
            None,
            "activity_id",
            "starts_at",
            "price_fils",
            postgresql_where=text("status = 'scheduled'"),
        ),
    )

    id: Mapped[PrimaryKey]
    activity_id: Mapped[UUID] = mapped_column(ForeignKey("activities.id"))
    starts_at: Mapped[datetime]
    duration_min: Mapped[int]
    # In a tournament, solo players and supporters share these places, and teams take none.
    capacity: Mapped[int]
    # Confirmed places, including checked-in and no-show ones.
    booked: Mapped[int] = mapped_column(default=0)
    # Places of bookings that await payment, and of open waitlist offers.
    held_count: Mapped[int] = mapped_column(default=0)
    # Open waitlist entries. While it is 0, a change of places skips the waitlist's statements.
    waitlist_count: Mapped[int] = mapped_column(default=0, server_default="0")
    # The places of booked that are checked in.
    checked_in_count: Mapped[int] = mapped_column(default=0, server_default="0")
    # For a tournament, its lowest fee, which cards and filters use.
    price_fils: Mapped[int]
    status: Mapped[SessionStatus] = mapped_column(default=SessionStatus.SCHEDULED)
    version: Mapped[Version]

    activity: Mapped[Activity] = relationship(lazy="raise", innerjoin=True)
    tournament: Mapped["Tournament | None"] = relationship(lazy="raise", back_populates="session")

    def get_tournament(self) -> "Tournament":
        assert self.tournament, f"session {self.id} has no tournament terms"
        return self.tournament

    @property
    def total_capacity(self) -> int:
        return self.tournament.total_capacity if self.tournament else self.capacity

    @property
    def total_spots_left(self) -> int:
        return self.tournament.total_spots_left if self.tournament else self.spots_left

    @property
    def taken_count(self) -> int:
        return self.booked + self.held_count

    @property
    def check_in_opens_at(self) -> datetime:
        return self.starts_at - CHECK_IN_LEAD_TIME

    @hybrid_property
    def spots_left(self) -> int:
        return self.capacity - self.booked - self.held_count

    @hybrid_property
    def ends_at(self) -> datetime:
        return self.starts_at + self.duration_min * timedelta(minutes=1)
