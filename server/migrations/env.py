"""Alembic environment. Migrates the `database_url` config attribute, or else DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from yamaa.core.database import parse_database_url
from yamaa.core.settings import DatabaseSettings
from yamaa.models import Base

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
