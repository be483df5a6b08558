"""Add packages and notifications"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "packages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("on_sale", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("name_ar", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("credits", "membership", name="packagetype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("credits", sa.Integer(), nullable=True),
        sa.Column("discount_pct", sa.Integer(), nullable=True),
        sa.Column("valid_days", sa.Integer(), nullable=False),
        sa.Column("price_fils", sa.Integer(), nullable=False),
        sa.Column(
            "categories",
            postgresql.ARRAY(
                sa.Enum(
                    "sports",
                    "art",
                    "trips",
                    "social",
                    "classes",
                    "tournament",
                    name="category",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(type = 'credits') = (credits IS NOT NULL)",
            name=op.f("ck_packages_credits_match_type"),
        ),
        sa.CheckConstraint(
            "num_nonnulls(credits, discount_pct) = 1", name=op.f("ck_packages_one_benefit")
        ),
        sa.CheckConstraint("price_fils > 0", name=op.f("ck_packages_positive_price")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_packages")),
    )
    op.create_table(
        "package_ownerships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("package_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purchase_status",
            sa.Enum(
                "pending_payment",
                "paid",
                "cancelled",
                name="purchasestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("credits_left", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("was_extended_by_user", sa.Boolean(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("name_ar", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("credits", "membership", name="packagetype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("credits", sa.Integer(), nullable=True),
        sa.Column("discount_pct", sa.Integer(), nullable=True),
        sa.Column("valid_days", sa.Integer(), nullable=False),
        sa.Column("price_fils", sa.Integer(), nullable=False),
        sa.Column(
            "categories",
            postgresql.ARRAY(
                sa.Enum(
                    "sports",
                    "art",
                    "trips",
                    "social",
                    "classes",
                    "tournament",
                    name="category",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "credits_left BETWEEN 0 AND coalesce(credits, 0)",
            name=op.f("ck_package_ownerships_credits_in_range"),
        ),
        sa.ForeignKeyConstraint(
            ["package_id"], ["packages.id"], name=op.f("fk_package_ownerships_package_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_package_ownerships_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_package_ownerships")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_package_ownerships_user_id_idempotency_key")
        ),
    )
    op.create_table(
        "credit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("package_ownership_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("change", sa.Integer(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "purchased",
                "booked",
                "hold_ended",
                "booking_cancelled",
                "package_cancelled",
                name="creditreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["bookings.id"],
            name=op.f("fk_credit_entries_booking_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["package_ownership_id"],
            ["package_ownerships.id"],
            name=op.f("fk_credit_entries_package_ownership_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credit_entries")),
    )
    op.create_index(
        op.f("ix_credit_entries_booking_id"), "credit_entries", ["booking_id"], unique=False
    )
    op.create_index(
        op.f("ix_credit_entries_package_ownership_id_created_at_id"),
        "credit_entries",
        ["package_ownership_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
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
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("package_ownership_id", sa.Uuid(), nullable=True),
        sa.Column("refund_fils", sa.Integer(), nullable=False),
        sa.Column("returned_credits", sa.Integer(), nullable=False),
        sa.Column(
            "message_status",
            sa.Enum(
                "pending",
                "sent",
                "failed",
                "skipped",
                name="messagestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("message_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("message_attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["bookings.id"],
            name=op.f("fk_notifications_booking_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["package_ownership_id"],
            ["package_ownerships.id"],
            name=op.f("fk_notifications_package_ownership_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_booking_id"), "notifications", ["booking_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_message_due_at"),
        "notifications",
        ["message_due_at"],
        unique=False,
        postgresql_where=sa.text("message_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.add_column("bookings", sa.Column("package_ownership_id", sa.Uuid(), nullable=True))
    op.add_column(
        "bookings", sa.Column("credits_used", sa.Integer(), server_default="0", nullable=False)
    )
    op.add_column(
        "bookings",
        sa.Column("has_session_changed", sa.Boolean(), server_default="false", nullable=False),
    )
    op.create_index(
        op.f("ix_bookings_created_at_id"), "bookings", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_bookings_package_ownership_id"), "bookings", ["package_ownership_id"], unique=False
    )
    op.create_foreign_key(
        op.f("fk_bookings_package_ownership_id"),
        "bookings",
        "package_ownerships",
        ["package_ownership_id"],
        ["id"],
    )
    op.add_column("payments", sa.Column("package_ownership_id", sa.Uuid(), nullable=True))
    op.add_column(
        "payments", sa.Column("is_primary", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column("payments", sa.Column("transaction_id", sa.Text(), nullable=True))
    op.add_column("payments", sa.Column("bank_reference", sa.Text(), nullable=True))
    op.add_column("payments", sa.Column("authorization_code", sa.Text(), nullable=True))
    op.add_column(
        "payments",
        sa.Column(
            "verification",
            sa.Enum(
                "pending",
                "verified",
                "mismatch",
                name="captureverification",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
    )
    op.alter_column("payments", "booking_id", existing_type=sa.UUID(), nullable=True)
    op.create_index(
        op.f("ix_payments_bank_reference"), "payments", ["bank_reference"], unique=False
    )
    op.create_index(
        op.f("ix_payments_created_at_id"), "payments", ["created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_payments_gateway_ref"), "payments", ["gateway_ref"], unique=False)
    op.create_index(
        op.f("ix_payments_package_ownership_id"), "payments", ["package_ownership_id"], unique=False
    )
    op.create_index(
        op.f("ix_payments_transaction_id"), "payments", ["transaction_id"], unique=False
    )
    op.create_index(
        op.f("ix_payments_verification"),
        "payments",
        ["verification"],
        unique=False,
        postgresql_where=sa.text("verification <> 'verified'"),
    )
    op.create_index(
        "uq_payments_booking_primary",
        "payments",
        ["booking_id"],
        unique=True,
        postgresql_where=sa.text("is_primary"),
    )
    op.create_index(
        "uq_payments_package_primary",
        "payments",
        ["package_ownership_id"],
        unique=True,
        postgresql_where=sa.text("is_primary"),
    )
    op.create_foreign_key(
        op.f("fk_payments_package_ownership_id"),
        "payments",
        "package_ownerships",
        ["package_ownership_id"],
        ["id"],
    )
    op.create_index(
        op.f("ix_refunds_status"),
        "refunds",
        ["status"],
        unique=False,
        postgresql_where=sa.text("status <> 'succeeded'"),
    )
    op.create_check_constraint(
        op.f("ck_bookings_credits_within_qty"), "bookings", "credits_used BETWEEN 0 AND qty"
    )
    op.create_check_constraint(
        op.f("ck_payments_one_item"),
        "payments",
        "num_nonnulls(booking_id, package_ownership_id) = 1",
    )
    op.execute(
        "UPDATE payments SET verification = 'verified' WHERE status IN ('captured', 'refunded')"
    )
    op.execute("""
        UPDATE payments SET is_primary = true WHERE id IN (
            SELECT DISTINCT ON (booking_id) payments.id
            FROM payments LEFT JOIN refunds ON refunds.payment_id = payments.id
            WHERE verification = 'verified'
            ORDER BY booking_id, refunds.created_at NULLS FIRST
        )
    """)


def downgrade() -> None:
    op.drop_index(
        op.f("ix_refunds_status"),
        table_name="refunds",
        postgresql_where=sa.text("status <> 'succeeded'"),
    )
    op.drop_constraint(op.f("fk_payments_package_ownership_id"), "payments", type_="foreignkey")
    op.drop_index(
        "uq_payments_package_primary", table_name="payments", postgresql_where=sa.text("is_primary")
    )
    op.drop_index(
        "uq_payments_booking_primary", table_name="payments", postgresql_where=sa.text("is_primary")
    )
    op.drop_index(
        op.f("ix_payments_verification"),
        table_name="payments",
        postgresql_where=sa.text("verification <> 'verified'"),
    )
    op.drop_index(op.f("ix_payments_transaction_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_package_ownership_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_gateway_ref"), table_name="payments")
    op.drop_index(op.f("ix_payments_created_at_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_bank_reference"), table_name="payments")
    op.alter_column("payments", "booking_id", existing_type=sa.UUID(), nullable=False)
    op.drop_column("payments", "verification")
    op.drop_column("payments", "authorization_code")
    op.drop_column("payments", "bank_reference")
    op.drop_column("payments", "transaction_id")
    op.drop_column("payments", "is_primary")
    op.drop_column("payments", "package_ownership_id")
    op.drop_constraint(op.f("fk_bookings_package_ownership_id"), "bookings", type_="foreignkey")
    op.drop_index(op.f("ix_bookings_package_ownership_id"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_created_at_id"), table_name="bookings")
    op.drop_column("bookings", "has_session_changed")
    op.drop_column("bookings", "credits_used")
    op.drop_column("bookings", "package_ownership_id")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_message_due_at"),
        table_name="notifications",
        postgresql_where=sa.text("message_due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_notifications_booking_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(
        op.f("ix_credit_entries_package_ownership_id_created_at_id"), table_name="credit_entries"
    )
    op.drop_index(op.f("ix_credit_entries_booking_id"), table_name="credit_entries")
    op.drop_table("credit_entries")
    op.drop_table("package_ownerships")
    op.drop_table("packages")
