"""Add the waitlist and the indexes of the sales report"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

WAITLIST_STATUS = sa.Enum(
    "waiting",
    "offered",
    "accepted",
    "left",
    "expired",
    "closed",
    name="waitliststatus",
    native_enum=False,
    length=32,
)


def upgrade() -> None:
    op.create_table(
        "waitlist_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("status", WAITLIST_STATUS, nullable=False),
        sa.Column("offer_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("qty > 0", name=op.f("ck_waitlist_entries_positive_qty")),
        sa.CheckConstraint(
            "status <> 'offered' OR offer_expires_at IS NOT NULL",
            name=op.f("ck_waitlist_entries_offer_has_expiry"),
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["activity_sessions.id"],
            name=op.f("fk_waitlist_entries_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_waitlist_entries_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waitlist_entries")),
    )
    op.create_index(op.f("ix_waitlist_entries_user_id"), "waitlist_entries", ["user_id"])
    op.create_index(
        op.f("ix_waitlist_entries_session_id_sequence_number"),
        "waitlist_entries",
        ["session_id", "sequence_number"],
    )
    op.create_index(
        op.f("ix_waitlist_entries_offer_expires_at"),
        "waitlist_entries",
        ["offer_expires_at"],
        postgresql_where=sa.text("status = 'offered'"),
    )
    op.create_index(
        "uq_waitlist_entries_open",
        "waitlist_entries",
        ["session_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('waiting', 'offered')"),
    )
    op.add_column(
        "activity_sessions",
        sa.Column("waitlist_count", sa.Integer(), server_default="0", nullable=False),
    )

    op.add_column("notifications", sa.Column("waitlist_entry_id", sa.Uuid()))
    op.create_foreign_key(
        op.f("fk_notifications_waitlist_entry_id"),
        "notifications",
        "waitlist_entries",
        ["waitlist_entry_id"],
        ["id"],
        ondelete="CASCADE",
    )
    op.create_index(
        op.f("ix_notifications_waitlist_entry_id"), "notifications", ["waitlist_entry_id"]
    )

    op.create_index(
        op.f("ix_payments_updated_at"),
        "payments",
        ["updated_at"],
        postgresql_where=sa.text("status IN ('captured', 'refunded')"),
    )
    op.create_index(
        op.f("ix_refunds_updated_at"),
        "refunds",
        ["updated_at"],
        postgresql_where=sa.text("status = 'succeeded'"),
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_refunds_updated_at"), table_name="refunds")
    op.drop_index(op.f("ix_payments_updated_at"), table_name="payments")
    op.execute("DELETE FROM notifications WHERE waitlist_entry_id IS NOT NULL")
    op.drop_column("notifications", "waitlist_entry_id")
    op.execute("""
        UPDATE activity_sessions SET held_count = held_count - offers.qty
        FROM (
            SELECT session_id, sum(qty) AS qty FROM waitlist_entries
            WHERE status = 'offered' GROUP BY session_id
        ) offers
        WHERE offers.session_id = id
    """)
    op.drop_column("activity_sessions", "waitlist_count")
    op.drop_table("waitlist_entries")
