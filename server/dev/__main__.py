"""`python -m dev`: prepare the database, then serve the API and run its jobs in one process."""

import argparse
import logging
import signal
import sys

import uvicorn
from sqlalchemy.exc import DBAPIError

from dev import database
from dev.app import create_dev_app
from dev.settings import DevSettings, build_settings
from yamaa.core.migration import migrate_database


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="create an empty database at DATABASE_URL and drop it on exit",
    )
    is_temporary = parser.parse_args().temporary_database
    dev_settings = DevSettings()
    database_url = dev_settings.database_url
    logging.basicConfig(format="%(levelname)s: %(message)s")
    logging.getLogger("dev").setLevel(logging.INFO)

    try:
        # Creation fails if the database exists, so an existing one is never dropped on exit.
        if is_temporary or not database.has_database(database_url):
            database.create_database(database_url)
    except DBAPIError as error:
        sys.exit(database.describe_connection_error(database_url, error))

    # Uvicorn raises SIGTERM again after its shutdown, which would skip the `finally` block.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    try:
        migrate_database(database_url)
        app = create_dev_app(build_settings(dev_settings), with_demo_data=not is_temporary)
        uvicorn.run(app, host=dev_settings.host, port=dev_settings.port, access_log=False)
    finally:
        if is_temporary:
            database.drop_database(database_url)


if __name__ == "__main__":
    main()
