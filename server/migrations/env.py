"""Alembic environment. Migrates the `database_url` config attribute, or else DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from yamaa.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from yamaa.core.settings import DatabaseSettings
from yamaa.models import Base

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(
    parse_database_url(database_url),
    poolclass=NullPool,
    connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # Hosts that migrate at the same time run one after another.
        context.execute("SELECT pg_advisory_xact_lock(hashtext('yamaa migrations'))")
        context.run_migrations()
