"""Add the indexes of the staff's user search and lists"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

SEARCH_TEXT_SQL = r"""translate(
    lower(regexp_replace(
        normalize(name || ' ' || coalesce(email, ''), NFKD),
        '[\u0300-\u036f\u064b-\u065f\u0670\u0640]', '', 'g'
    )),
    'ٱةىیک٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹',
    'اهييك01234567890123456789'
)"""


def upgrade() -> None:
    # A trusted extension: the database's owner can create it.
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    search_text = sa.Computed(SEARCH_TEXT_SQL, persisted=True)
    op.add_column("users", sa.Column("search_text", sa.Text(), search_text, nullable=False))
    op.create_index(
        op.f("ix_users_search_text_phone"),
        "users",
        ["search_text", "phone"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops", "phone": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_users_created_at_id"), "users", ["created_at", "id"])
    op.create_index(op.f("ix_activities_created_at_id"), "activities", ["created_at", "id"])


def downgrade() -> None:
    op.drop_index(op.f("ix_activities_created_at_id"), table_name="activities")
    op.drop_index(op.f("ix_users_created_at_id"), table_name="users")
    op.drop_column("users", "search_text")
