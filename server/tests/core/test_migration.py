import pytest
from alembic import command

from dev.demo.seed import seed_demo_data
from tests.support.dumps import dump_rows
from yamaa.core.migration import build_alembic_config, migrate_database

REVISIONS_BY_RELEASE = {"1.0.0": "0008"}


@pytest.mark.parametrize("release", REVISIONS_BY_RELEASE)
async def test_upgrade_from_release_keeps_every_row(context, database_url, release):
    await seed_demo_data(context)
    expected_rows = await dump_rows(context)
    command.downgrade(build_alembic_config(database_url), REVISIONS_BY_RELEASE[release])

    migrate_database(database_url)

    assert await dump_rows(context) == expected_rows
