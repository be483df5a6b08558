"""The `yamaa` command."""

import argparse
import asyncio
import json
import sys
from collections.abc import Awaitable, Callable
from pathlib import Path
from typing import TypeVar

from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.adapters.clock import SystemClock
from yamaa.app import create_api
from yamaa.consistency import find_violations
from yamaa.core.database import create_database_engine
from yamaa.core.errors import ApiError
from yamaa.core.settings import DatabaseSettings, InvalidSettingsError, load_settings
from yamaa.main import run_server
from yamaa.models.users import Role
from yamaa.roles.assignment import grant_role_by_contact
from yamaa.worker import run_worker

ResultT = TypeVar("ResultT")


def export_openapi(arguments: argparse.Namespace) -> None:
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    arguments.output_path.write_text(document + "\n", encoding="utf-8")


async def commit_operation(
    database_url: str, operation: Callable[[AsyncSession], Awaitable[ResultT]]
) -> ResultT:
    engine = create_database_engine(database_url)
    try:
        async with AsyncSession(engine) as db_session, db_session.begin():
            return await operation(db_session)
    finally:
        await engine.dispose()


def run_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run operation on the database at DATABASE_URL, or exit with the reason why it cannot."""
    try:
        return asyncio.run(
            commit_operation(load_settings(DatabaseSettings).database_url, operation)
        )
    except ProgrammingError as error:
        sys.exit(f"Cannot query the database; run `yamaa migrate` first: {error.orig}")


def apply_migrations(arguments: argparse.Namespace) -> None:
    # Imported here, because Alembic would add 8 MB to each API and worker process.
    from yamaa.core.migration import migrate_database

    migrate_database(load_settings(DatabaseSettings).database_url)
    print("The database is up to date")


def grant_role(arguments: argparse.Namespace) -> None:
    # An unquoted phone number with spaces arrives as several arguments.
    contact_text = " ".join(arguments.contact)
    role, current_time = arguments.role, SystemClock().get_time()
    try:
        run_transaction(
            lambda db_session: grant_role_by_contact(db_session, contact_text, role, current_time)
        )
    except ApiError as error:
        sys.exit(f"Cannot grant the role: {error}")
    print(f"{contact_text} now has the role {role}")


def check_consistency(arguments: argparse.Namespace) -> None:
    if violations := run_transaction(find_violations):
        sys.exit("\n".join(violations))
    print("Places, credits and payments are consistent")


def main() -> None:
    parser = argparse.ArgumentParser(prog="yamaa")
    commands = parser.add_subparsers(required=True)

    serve_parser = commands.add_parser("serve", help="run the API")
    serve_parser.set_defaults(run_command=lambda _: run_server())

    worker_parser = commands.add_parser("worker", help="run the periodic jobs")
    worker_parser.set_defaults(run_command=lambda _: run_worker())

    migrate_parser = commands.add_parser("migrate", help="apply the pending database migrations")
    migrate_parser.set_defaults(run_command=apply_migrations)

    export_parser = commands.add_parser("export-openapi", help="write the API's OpenAPI document")
    export_parser.add_argument("output_path", type=Path)
    export_parser.set_defaults(run_command=export_openapi)

    grant_parser = commands.add_parser("grant-role", help="set the role of an existing account")
    grant_parser.add_argument("contact", nargs="+", help="the account's phone or e-mail address")
    grant_parser.add_argument("role", type=Role, choices=list(Role))
    grant_parser.set_defaults(run_command=grant_role)

    check_parser = commands.add_parser(
        "check-consistency", help="verify place counters, credits and payments"
    )
    check_parser.set_defaults(run_command=check_consistency)

    arguments = parser.parse_args()
    try:
        arguments.run_command(arguments)
    except InvalidSettingsError as error:
        sys.exit(f"Invalid settings:\n{error}")
    except OperationalError as error:
        sys.exit(f"Cannot use the database at DATABASE_URL: {error.orig}")
