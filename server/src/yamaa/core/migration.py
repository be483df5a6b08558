from alembic import command
from alembic.config import Config


def migrate_database(database_url: str) -> None:
    """Apply the pending revisions of the installed `migrations` package."""
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "migrations:")
    command.upgrade(config, "head")
