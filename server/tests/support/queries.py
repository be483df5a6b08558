import pytest
from sqlalchemy import event

from tests.support.requests import read_json


@pytest.fixture
def statements(context):
    """The SQL statements that have run since this fixture was set up."""
    engine = context.create_db_session().get_bind()
    statements = []

    def record_statement(statement, **_):
        # The change publisher sends NOTIFY from a background task, at any time.
        if "pg_notify" not in statement:
            statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(engine, "before_cursor_execute", record_statement)


@pytest.fixture
def count_queries(statements):
    """Return the number of SQL statements that a GET request for path runs."""

    async def count_queries(client, path):
        statements.clear()
        read_json(await client.get(path))
        return len(statements)

    return count_queries
