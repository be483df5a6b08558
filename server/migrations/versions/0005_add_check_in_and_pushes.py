"""Add check-in and pushes"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

SCAN_OUTCOME = sa.Enum(
    "unknown",
    "cancelled",
    "wrong_session",
    "too_early",
    "ended",
    "already_checked_in",
    "checked_in",
    name="scanoutcome",
    native_enum=False,
    length=32,
)


def upgrade() -> None:
    op.create_table(
        "scans",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("scanned_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("outcome", SCAN_OUTCOME, nullable=False),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("conflict_reason", SCAN_OUTCOME, nullable=True),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_scans_actor_id")),
        sa.ForeignKeyConstraint(["booking_id"], ["bookings.id"], name=op.f("fk_scans_booking_id")),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["activity_sessions.id"],
            name=op.f("fk_scans_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", "id", name=op.f("pk_scans")),
    )
    op.create_index(op.f("ix_scans_booking_id"), "scans", ["booking_id"])

    op.add_column("bookings", sa.Column("checked_in_at", sa.DateTime(timezone=True)))
    op.add_column(
        "activity_sessions",
        sa.Column("checked_in_count", sa.Integer(), server_default="0", nullable=False),
    )
    op.execute("""
        UPDATE bookings SET checked_in_at = s.starts_at
        FROM activity_sessions s WHERE s.id = session_id AND bookings.status = 'checked_in'
    """)
    op.execute("""
        UPDATE activity_sessions SET checked_in_count = totals.qty
        FROM (
            SELECT session_id, sum(qty) AS qty FROM bookings
            WHERE status = 'checked_in' GROUP BY session_id
        ) totals
        WHERE totals.session_id = id
    """)
    op.create_check_constraint(
        op.f("ck_activity_sessions_checked_in_within_booked"),
        "activity_sessions",
        "checked_in_count BETWEEN 0 AND booked",
    )
    op.create_index(
        op.f("ix_activity_sessions_starts_at"),
        "activity_sessions",
        ["starts_at"],
        postgresql_where=sa.text("status = 'scheduled'"),
    )

    op.add_column("users", sa.Column("push_token", sa.Text()))
    op.create_index(op.f("ix_users_push_token"), "users", ["push_token"])
    op.add_column("auth_sessions", sa.Column("push_token", sa.Text()))

    op.add_column("notifications", sa.Column("send_at", sa.DateTime(timezone=True)))
    op.execute("UPDATE notifications SET send_at = created_at")
    op.alter_column("notifications", "send_at", nullable=False)
    op.add_column(
        "notifications",
        sa.Column("is_push_pending", sa.Boolean(), server_default="false", nullable=False),
    )
    op.add_column(
        "notifications", sa.Column("is_read", sa.Boolean(), server_default="false", nullable=False)
    )
    op.create_index(
        op.f("ix_notifications_send_at"),
        "notifications",
        ["send_at"],
        postgresql_where=sa.text("is_push_pending"),
    )


def downgrade() -> None:
    op.execute("DELETE FROM notifications WHERE kind = 'reminder'")
    op.drop_column("notifications", "is_read")
    op.drop_column("notifications", "is_push_pending")
    op.drop_column("notifications", "send_at")
    op.drop_column("auth_sessions", "push_token")
    op.drop_column("users", "push_token")
    op.drop_index(op.f("ix_activity_sessions_starts_at"), table_name="activity_sessions")
    op.drop_column("activity_sessions", "checked_in_count")
    op.drop_column("bookings", "checked_in_at")
    op.drop_table("scans")
