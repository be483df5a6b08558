"""Add the columns that the day's sales total and the filter count read to their indexes"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_index(
        op.f("ix_bookings_session_id_status"),
        "bookings",
        ["session_id", "status"],
        postgresql_include=["amount_fils"],
    )
    op.create_index(
        op.f("ix_activity_sessions_activity_id_starts_at_price_fils"),
        "activity_sessions",
        ["activity_id", "starts_at", "price_fils"],
        postgresql_where=sa.text("status = 'scheduled'"),
    )
    op.drop_index(op.f("ix_bookings_session_id"), table_name="bookings")


def downgrade() -> None:
    op.create_index(op.f("ix_bookings_session_id"), "bookings", ["session_id"])
    op.drop_index(
        op.f("ix_activity_sessions_activity_id_starts_at_price_fils"),
        table_name="activity_sessions",
    )
    op.drop_index(op.f("ix_bookings_session_id_status"), table_name="bookings")
