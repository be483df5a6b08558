"""Add tournaments and account deletion"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "tournaments",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("team_min", sa.Integer(), nullable=False),
        sa.Column("team_max", sa.Integer(), nullable=False),
        sa.Column("max_teams", sa.Integer(), nullable=False),
        sa.Column("max_supporters", sa.Integer(), nullable=True),
        sa.Column("team_fee_fils", sa.Integer(), nullable=False),
        sa.Column("player_fee_fils", sa.Integer(), nullable=False),
        sa.Column("supporter_fee_fils", sa.Integer(), nullable=False),
        sa.Column("is_team_open", sa.Boolean(), nullable=False),
        sa.Column("is_player_open", sa.Boolean(), nullable=False),
        sa.Column("is_supporter_open", sa.Boolean(), nullable=False),
        sa.Column("held_teams", sa.Integer(), nullable=False),
        sa.Column("confirmed_teams", sa.Integer(), nullable=False),
        sa.Column("checked_in_teams", sa.Integer(), nullable=False),
        sa.Column("supporter_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "checked_in_teams BETWEEN 0 AND confirmed_teams",
            name=op.f("ck_tournaments_checked_in_within_confirmed"),
        ),
        sa.CheckConstraint(
            "held_teams + confirmed_teams <= max_teams",
            name=op.f("ck_tournaments_within_max_teams"),
        ),
        sa.CheckConstraint(
            "least(held_teams, supporter_count) >= 0",
            name=op.f("ck_tournaments_non_negative_counters"),
        ),
        sa.CheckConstraint(
            "least(team_fee_fils, player_fee_fils, supporter_fee_fils) >= 0",
            name=op.f("ck_tournaments_non_negative_fees"),
        ),
        sa.CheckConstraint(
            "supporter_count <= max_supporters", name=op.f("ck_tournaments_within_max_supporters")
        ),
        sa.CheckConstraint(
            "team_min BETWEEN 2 AND team_max", name=op.f("ck_tournaments_valid_team_size")
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["activity_sessions.id"],
            name=op.f("fk_tournaments_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_tournaments")),
    )
    op.create_table(
        "tournament_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("is_booker", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("is_phone_private", sa.Boolean(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("is_reminder_sent", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["bookings.id"],
            name=op.f("fk_tournament_entries_booking_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["tournaments.session_id"],
            name=op.f("fk_tournament_entries_session_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tournament_entries")),
    )
    op.create_index(
        op.f("ix_tournament_entries_booking_id"), "tournament_entries", ["booking_id"], unique=False
    )
    op.create_index(
        op.f("ix_tournament_entries_phone"), "tournament_entries", ["phone"], unique=False
    )
    op.create_index(
        "uq_tournament_entries_active_phone",
        "tournament_entries",
        ["session_id", "phone"],
        unique=True,
        postgresql_where=sa.text("is_active"),
    )
    op.create_table(
        "member_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "booking_cancelled",
                "session_cancelled",
                "package_cancelled",
                "payment_voided",
                "time_changed",
                "venue_changed",
                "late_capture",
                "duplicate_capture",
                "refund_succeeded",
                "reminder",
                "team_joined",
                "team_removed",
                "team_member_left",
                "team_incomplete",
                "team_ticket_replaced",
                "team_rescheduled",
                "team_withdrawn",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["entry_id"],
            ["tournament_entries.id"],
            name=op.f("fk_member_messages_entry_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_member_messages")),
    )
    op.create_index(op.f("ix_member_messages_due_at"), "member_messages", ["due_at"], unique=False)
    op.create_index(
        op.f("ix_member_messages_entry_id"), "member_messages", ["entry_id"], unique=False
    )
    op.add_column(
        "bookings",
        sa.Column(
            "kind",
            sa.Enum(
                "session",
                "team",
                "player",
                "supporter",
                name="bookingkind",
                native_enum=False,
                length=32,
            ),
            server_default="session",
            nullable=False,
        ),
    )
    op.add_column("bookings", sa.Column("team_name", sa.Text(), nullable=True))
    op.add_column(
        "bookings", sa.Column("invitation_count", sa.Integer(), server_default="0", nullable=False)
    )
    op.add_column(
        "bookings", sa.Column("position_note", sa.Text(), server_default="", nullable=False)
    )
    op.add_column("users", sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True))
    op.create_check_constraint(
        "team_name_matches_kind", "bookings", "(kind = 'team') = (team_name IS NOT NULL)"
    )
    convert_existing_tournaments()


def convert_existing_tournaments() -> None:
    """Keep selling the places of existing tournament sessions, as supporter places."""
    op.execute("""
        INSERT INTO tournaments (
            session_id, team_min, team_max, max_teams,
            team_fee_fils, player_fee_fils, supporter_fee_fils,
            is_team_open, is_player_open, is_supporter_open,
            held_teams, confirmed_teams, checked_in_teams, supporter_count
        )
        SELECT s.id, 2, 2, 1, price_fils, price_fils, price_fils, false, false, true,
            0, 0, 0, booked + held_count
        FROM activity_sessions s JOIN activities a ON a.id = s.activity_id
        WHERE a.category = 'tournament'
    """)
    op.execute("""
        UPDATE bookings SET kind = 'supporter'
        WHERE session_id IN (SELECT session_id FROM tournaments)
    """)


def downgrade() -> None:
    op.drop_column("users", "deleted_at")
    op.drop_column("bookings", "position_note")
    op.drop_column("bookings", "invitation_count")
    op.drop_column("bookings", "team_name")
    op.drop_column("bookings", "kind")
    op.drop_index(op.f("ix_member_messages_entry_id"), table_name="member_messages")
    op.drop_index(op.f("ix_member_messages_due_at"), table_name="member_messages")
    op.drop_table("member_messages")
    op.drop_index(
        "uq_tournament_entries_active_phone",
        table_name="tournament_entries",
        postgresql_where=sa.text("is_active"),
    )
    op.drop_index(op.f("ix_tournament_entries_phone"), table_name="tournament_entries")
    op.drop_index(op.f("ix_tournament_entries_booking_id"), table_name="tournament_entries")
    op.drop_table("tournament_entries")
    op.drop_table("tournaments")
