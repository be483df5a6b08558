"""Tests run the production app, with fakes, on a database that the migrations built.

Every request really commits; the tables are emptied before each test. Each pytest process has its
own database and opens up to 42 connections, so two fit the default max_connections of 100.
"""

from uuid import uuid4

import pytest
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev import database
from dev.fakes import Fakes
from dev.settings import DevSettings, build_settings
from tests.support.times import START_TIME
from yamaa.app import create_app
from yamaa.core.migration import migrate_database

pytest_plugins = [
    "tests.support.clients",
    "tests.support.rows",
    "tests.support.checkout",
    "tests.support.check_ins",
    "tests.support.packages",
    "tests.support.queries",
    "tests.support.sign_in",
    "tests.support.tournaments",
    "tests.support.waitlist",
]


@pytest.fixture(scope="session")
def database_url():
    url = make_url(DevSettings().database_url).set(database=f"yamaa_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    try:
        database.create_database(database_url)
    except DBAPIError as error:
        pytest.exit(database.describe_connection_error(database_url, error), returncode=1)
    database.run_database_command(database_url, "ALTER DATABASE {name} SET synchronous_commit=off")
    migrate_database(database_url)
    yield database_url
    database.drop_database(database_url)


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    media_directory = tmp_path_factory.mktemp("media")
    return build_settings(DevSettings(database_url=database_url, media_directory=media_directory))


@pytest.fixture(scope="session")
def fakes(settings):
    return Fakes(settings)


@pytest.fixture(scope="session")
async def running_app(settings, fakes):
    app = create_app(settings, fakes.build_adapters())
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def app(running_app, fakes):
    """The app with empty tables, fresh fakes and the clock frozen at START_TIME."""
    async with running_app.state.context.create_db_session.begin() as db_session:
        await database.clear_database(db_session)
    fakes.reset_state()
    fakes.clock.freeze_time(START_TIME)
    return running_app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def clock(app, fakes):
    return fakes.clock


@pytest.fixture
def sender(app, fakes):
    return fakes.sender


@pytest.fixture
def gateway(app, fakes):
    return fakes.gateway
