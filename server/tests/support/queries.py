import pytest
from sqlalchemy import event

from tests.support.requests import read_json


@pytest.fixture
def count_queries(context):
    """Return the number of SQL statements that a GET request for path runs."""
    engine = context.create_db_session().get_bind()
    statements = []

    def record_statement(statement, **_):
        # The change publisher sends NOTIFY from a background task, at any time.
        if "pg_notify" not in statement:
            statements.append(statement)

    async def count(client, path):
        statements.clear()
        read_json(await client.get(path))
        return len(statements)

    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    yield count
    event.remove(engine, "before_cursor_execute", record_statement)
