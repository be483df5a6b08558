"""Create the booking schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "areas",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("name_ar", sa.Text(), nullable=False),
        sa.Column("governorate_en", sa.Text(), nullable=False),
        sa.Column("governorate_ar", sa.Text(), nullable=False),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_areas")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "gender",
            sa.Enum("female", "male", name="gender", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("dob", sa.Date(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "ar", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum("participant", "coach", "staff", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("reminder_lead_min", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_table(
        "verification_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("destination", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("client_address", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("used", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verification_codes")),
    )
    op.create_index(
        op.f("ix_verification_codes_client_address_created_at"),
        "verification_codes",
        ["client_address", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_verification_codes_destination_created_at"),
        "verification_codes",
        ["destination", "created_at"],
        unique=False,
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "coaches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("name_ar", sa.Text(), nullable=False),
        sa.Column("bio_en", sa.Text(), nullable=False),
        sa.Column("bio_ar", sa.Text(), nullable=False),
        sa.Column(
            "specialties",
            postgresql.ARRAY(
                sa.Enum(
                    "football",
                    "volleyball",
                    "padel",
                    "basketball",
                    "tennis",
                    "swimming",
                    "cycling",
                    "running",
                    "kayaking",
                    "boxing",
                    "fitness",
                    "yoga",
                    "pilates",
                    "pottery",
                    "painting",
                    "calligraphy",
                    "photography",
                    "cooking",
                    "outdoors",
                    name="specialty",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column("photo", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_coaches_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_coaches")),
        sa.UniqueConstraint("user_id", name=op.f("uq_coaches_user_id")),
    )
    op.create_table(
        "activities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title_en", sa.Text(), nullable=False),
        sa.Column("title_ar", sa.Text(), nullable=False),
        sa.Column("desc_en", sa.Text(), nullable=False),
        sa.Column("desc_ar", sa.Text(), nullable=False),
        sa.Column(
            "category",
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
            ),
            nullable=False,
        ),
        sa.Column(
            "sport",
            sa.Enum(
                "football",
                "volleyball",
                "padel",
                "basketball",
                "tennis",
                "swimming",
                "cycling",
                "running",
                "kayaking",
                "boxing",
                "fitness",
                "yoga",
                "other",
                name="sport",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "audience",
            sa.Enum("all", "women", "men", name="audience", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("age_min", sa.Integer(), nullable=True),
        sa.Column("area_id", sa.Text(), nullable=False),
        sa.Column("venue_name_en", sa.Text(), nullable=False),
        sa.Column("venue_name_ar", sa.Text(), nullable=False),
        sa.Column("venue_address_en", sa.Text(), nullable=False),
        sa.Column("venue_address_ar", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("coach_id", sa.Uuid(), nullable=True),
        sa.Column("images", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("featured", sa.Boolean(), nullable=False),
        sa.Column("published", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "NOT published OR (title_en <> '' AND title_ar <> '')",
            name=op.f("ck_activities_published_titles"),
        ),
        sa.CheckConstraint(
            "(lat IS NULL) = (lng IS NULL)", name=op.f("ck_activities_complete_coordinates")
        ),
        sa.ForeignKeyConstraint(["area_id"], ["areas.id"], name=op.f("fk_activities_area_id")),
        sa.ForeignKeyConstraint(["coach_id"], ["coaches.id"], name=op.f("fk_activities_coach_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activities")),
    )
    op.create_index(op.f("ix_activities_coach_id"), "activities", ["coach_id"], unique=False)
    op.create_table(
        "activity_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("activity_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("booked", sa.Integer(), nullable=False),
        sa.Column("held_count", sa.Integer(), nullable=False),
        sa.Column("price_fils", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "cancelled",
                "completed",
                name="sessionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "booked + held_count <= capacity", name=op.f("ck_activity_sessions_within_capacity")
        ),
        sa.CheckConstraint(
            "booked >= 0 AND held_count >= 0",
            name=op.f("ck_activity_sessions_non_negative_counters"),
        ),
        sa.CheckConstraint("duration_min > 0", name=op.f("ck_activity_sessions_positive_duration")),
        sa.CheckConstraint("price_fils >= 0", name=op.f("ck_activity_sessions_non_negative_price")),
        sa.ForeignKeyConstraint(
            ["activity_id"], ["activities.id"], name=op.f("fk_activity_sessions_activity_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activity_sessions")),
    )
    op.create_index(
        op.f("ix_activity_sessions_activity_id_starts_at"),
        "activity_sessions",
        ["activity_id", "starts_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_activity_sessions_starts_at_id"),
        "activity_sessions",
        ["starts_at", "id"],
        unique=False,
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("amount_fils", sa.Integer(), nullable=False),
        sa.Column("discount_fils", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending_payment",
                "confirmed",
                "cancelled",
                "refunded",
                "checked_in",
                "no_show",
                name="bookingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("hold_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "cancellation_reason",
            sa.Enum(
                "hold_expired",
                "hold_released",
                "hold_replaced",
                name="cancellationreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("ticket_code", sa.Text(), nullable=True),
        sa.Column("ticket_key_version", sa.Integer(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "amount_fils >= 0 AND discount_fils >= 0", name=op.f("ck_bookings_non_negative_amounts")
        ),
        sa.CheckConstraint("qty > 0", name=op.f("ck_bookings_positive_qty")),
        sa.ForeignKeyConstraint(
            ["session_id"], ["activity_sessions.id"], name=op.f("fk_bookings_session_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_bookings_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
        sa.UniqueConstraint("ticket_code", name=op.f("uq_bookings_ticket_code")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_bookings_user_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_bookings_hold_expires_at"),
        "bookings",
        ["hold_expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending_payment'"),
    )
    op.create_index(op.f("ix_bookings_session_id"), "bookings", ["session_id"], unique=False)
    op.create_index(
        "uq_bookings_hold",
        "bookings",
        ["session_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending_payment'"),
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("knet", "card", name="paymentmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount_fils", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "initiated",
                "captured",
                "failed",
                "refunded",
                name="paymentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "declined",
                "cancelled",
                "gateway_unavailable",
                name="paymentfailurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("gateway_ref", sa.Text(), nullable=True),
        sa.Column("page_url", sa.Text(), nullable=True),
        sa.Column("next_inquiry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount_fils > 0", name=op.f("ck_payments_positive_amount")),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_payments_booking_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_payments_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint("reference", name=op.f("uq_payments_reference")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_payments_user_id_idempotency_key")
        ),
    )
    op.create_index(op.f("ix_payments_booking_id"), "payments", ["booking_id"], unique=False)
    op.create_index(
        op.f("ix_payments_next_inquiry_at"),
        "payments",
        ["next_inquiry_at"],
        unique=False,
        postgresql_where=sa.text("next_inquiry_at IS NOT NULL"),
    )
    op.create_table(
        "reminders",
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("send_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_reminders_booking_id")
        ),
        sa.PrimaryKeyConstraint("booking_id", name=op.f("pk_reminders")),
    )
    op.create_index(
        op.f("ix_reminders_send_at"),
        "reminders",
        ["send_at"],
        unique=False,
        postgresql_where=sa.text("NOT sent"),
    )
    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "unknown",
                "submitted",
                "succeeded",
                "failed",
                name="refundstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "late_capture",
                "duplicate_capture",
                name="refundreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_refunds_payment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
        sa.UniqueConstraint("payment_id", name=op.f("uq_refunds_payment_id")),
    )
    op.create_index(
        op.f("ix_refunds_due_at"),
        "refunds",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_refunds_due_at"),
        table_name="refunds",
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.drop_table("refunds")
    op.drop_index(
        op.f("ix_reminders_send_at"), table_name="reminders", postgresql_where=sa.text("NOT sent")
    )
    op.drop_table("reminders")
    op.drop_index(
        op.f("ix_payments_next_inquiry_at"),
        table_name="payments",
        postgresql_where=sa.text("next_inquiry_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_payments_booking_id"), table_name="payments")
    op.drop_table("payments")
    op.drop_index(
        "uq_bookings_hold",
        table_name="bookings",
        postgresql_where=sa.text("status = 'pending_payment'"),
    )
    op.drop_index(op.f("ix_bookings_session_id"), table_name="bookings")
    op.drop_index(
        op.f("ix_bookings_hold_expires_at"),
        table_name="bookings",
        postgresql_where=sa.text("status = 'pending_payment'"),
    )
    op.drop_table("bookings")
    op.drop_index(op.f("ix_activity_sessions_starts_at_id"), table_name="activity_sessions")
    op.drop_index(
        op.f("ix_activity_sessions_activity_id_starts_at"), table_name="activity_sessions"
    )
    op.drop_table("activity_sessions")
    op.drop_index(op.f("ix_activities_coach_id"), table_name="activities")
    op.drop_table("activities")
    op.drop_table("coaches")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(
        op.f("ix_verification_codes_destination_created_at"), table_name="verification_codes"
    )
    op.drop_index(
        op.f("ix_verification_codes_client_address_created_at"), table_name="verification_codes"
    )
    op.drop_table("verification_codes")
    op.drop_table("users")
    op.drop_table("areas")
