"""Add the revision that invalidates the cached search index and coach list"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"

CREATE_FUNCTION_SQL = """
CREATE FUNCTION renew_catalog_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE catalog_revision SET id = gen_random_uuid();
    RETURN NULL;
END
$$"""
# Deferred to the commit, so that the revision is the last row that any transaction locks.
CREATE_TRIGGER_SQL = """
CREATE CONSTRAINT TRIGGER renew_catalog_revision AFTER INSERT OR UPDATE OR DELETE ON {table_name}
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION renew_catalog_revision()"""


def upgrade() -> None:
    op.create_table(
        "catalog_revision",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalog_revision")),
    )
    op.execute("INSERT INTO catalog_revision VALUES (gen_random_uuid())")
    op.execute(CREATE_FUNCTION_SQL)
    for table_name in ("activities", "coaches"):
        op.execute(CREATE_TRIGGER_SQL.format(table_name=table_name))


def downgrade() -> None:
    op.execute("DROP FUNCTION renew_catalog_revision CASCADE")
    op.drop_table("catalog_revision")
