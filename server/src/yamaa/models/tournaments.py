from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from yamaa.models.base import Base, PrimaryKey
from yamaa.models.bookings import Booking, BookingKind
from yamaa.models.catalog import ActivitySession
from yamaa.models.notifications import NotificationKind
from yamaa.models.users import User


@dataclass(frozen=True)
class TournamentRole:
    fee_fils: int
    is_open: bool
    capacity: int
    untaken_count: int

    @property
    def spots_left(self) -> int:
        return self.untaken_count if self.is_open else 0

    @property
    def open_capacity(self) -> int:
        return self.capacity if self.is_open else 0


class Tournament(Base):
    """The terms and counters of a tournament session. The session's lock also covers this row."""

    __tablename__ = "tournaments"
    __table_args__ = (
        CheckConstraint("team_min BETWEEN 2 AND team_max", "valid_team_size"),
        CheckConstraint("least(held_teams, supporter_count) >= 0", "non_negative_counters"),
        CheckConstraint("held_teams + confirmed_teams <= max_teams", "within_max_teams"),
        CheckConstraint(
            "checked_in_teams BETWEEN 0 AND confirmed_teams", "checked_in_within_confirmed"
        ),
        CheckConstraint("supporter_count <= max_supporters", "within_max_supporters"),
        CheckConstraint(
            "least(team_fee_fils, player_fee_fils, supporter_fee_fils) >= 0", "non_negative_fees"
        ),
    )

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("activity_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    # Team sizes count the captain.
    team_min: Mapped[int]
    team_max: Mapped[int]
    max_teams: Mapped[int]
    # NULL lets supporters take all of the session's capacity.
    max_supporters: Mapped[int | None]
    team_fee_fils: Mapped[int]
    player_fee_fils: Mapped[int]
    supporter_fee_fils: Mapped[int]
    is_team_open: Mapped[bool]
    is_player_open: Mapped[bool]
    is_supporter_open: Mapped[bool]
    held_teams: Mapped[int] = mapped_column(default=0)
    confirmed_teams: Mapped[int] = mapped_column(default=0)
    checked_in_teams: Mapped[int] = mapped_column(default=0)
    # Held and confirmed supporters. The session's counters include them too.
    supporter_count: Mapped[int] = mapped_column(default=0)

    session: Mapped[ActivitySession] = relationship(
        lazy="raise_on_sql", back_populates="tournament"
    )

    @hybrid_property
    def registered_teams(self) -> int:
        return self.held_teams + self.confirmed_teams

    @property
    def team(self) -> TournamentRole:
        untaken_count = self.max_teams - self.registered_teams
        return TournamentRole(self.team_fee_fils, self.is_team_open, self.max_teams, untaken_count)

    @property
    def player(self) -> TournamentRole:
        return TournamentRole(
            self.player_fee_fils,
            self.is_player_open,
            self.session.capacity,
            self.session.spots_left,
        )

    @property
    def supporter(self) -> TournamentRole:
        capacity = min(self.max_supporters or self.session.capacity, self.session.capacity)
        untaken_count = min(capacity - self.supporter_count, self.session.spots_left)
        return TournamentRole(
            self.supporter_fee_fils, self.is_supporter_open, capacity, untaken_count
        )

    @property
    def roles(self) -> dict[BookingKind, TournamentRole]:
        return {
            BookingKind.TEAM: self.team,
            BookingKind.PLAYER: self.player,
            BookingKind.SUPPORTER: self.supporter,
        }

    @property
    def total_capacity(self) -> int:
        return self.team.open_capacity + max(
            self.player.open_capacity, self.supporter.open_capacity
        )

    @property
    def total_spots_left(self) -> int:
        return self.team.spots_left + max(self.player.spots_left, self.supporter.spots_left)


class TournamentEntry(Base):
    """One person who plays: a captain, another team member or a solo player."""

    __tablename__ = "tournament_entries"
    __table_args__ = (
        Index(
            "uq_tournament_entries_active_phone",
            "session_id",
            "phone",
            unique=True,
            postgresql_where=text("is_active"),
        ),
    )

    id: Mapped[PrimaryKey]
    booking_id: Mapped[UUID] = mapped_column(
        ForeignKey("bookings.id", ondelete="CASCADE"), index=True
    )
    session_id: Mapped[UUID] = mapped_column(ForeignKey("tournaments.session_id"))
    sort_index: Mapped[int]
    # True for a captain and for a solo player.
    is_booker: Mapped[bool] = mapped_column(default=False)
    # A member's name is the one that the captain typed, never that of the linked account.
    name: Mapped[str]
    # Links the entry to the account that has this number, whenever that account is created.
    phone: Mapped[str] = mapped_column(index=True)
    # The linked account changed its number, so the captain has never seen phone.
    is_phone_private: Mapped[bool] = mapped_column(default=False)
    # Whether the booking is held or confirmed.
    is_active: Mapped[bool] = mapped_column(default=True)
    # Unused for a booker, who has a Reminder row.
    is_reminder_sent: Mapped[bool] = mapped_column(default=False)

    booking: Mapped[Booking] = relationship(lazy="raise", innerjoin=True, viewonly=True)
    user: Mapped[User | None] = relationship(
        primaryjoin="foreign(TournamentEntry.phone) == User.phone", lazy="raise", viewonly=True
    )


class MemberMessage(Base):
    """An unsent SMS to a team member, who may have no account."""

    __tablename__ = "member_messages"

    id: Mapped[PrimaryKey]
    entry_id: Mapped[UUID] = mapped_column(
        ForeignKey("tournament_entries.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[NotificationKind]
    due_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)

    entry: Mapped[TournamentEntry] = relationship(lazy="raise", innerjoin=True)
