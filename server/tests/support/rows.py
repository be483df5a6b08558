"""Fixtures that write and read rows directly, each in a transaction of its own."""

from datetime import timedelta

import pytest
from sqlalchemy import select, update

from dev import factories
from yamaa.consistency import find_violations


@pytest.fixture
def save_row(context):
    async def save_row(row):
        async with context.create_db_session.begin() as db_session:
            db_session.add(row)
        return row

    return save_row


@pytest.fixture
def update_row(context):
    async def update_columns(row, **values):
        async with context.create_db_session.begin() as db_session:
            await db_session.execute(update(type(row)).filter_by(id=row.id).values(values))

    return update_columns


@pytest.fixture
def list_rows(context):
    async def list_matching(model, **filters):
        async with context.create_db_session() as db_session:
            return (await db_session.scalars(select(model).filter_by(**filters))).all()

    return list_matching


@pytest.fixture
def get_row(list_rows):
    async def get_only_match(model, **filters):
        [row] = await list_rows(model, **filters)
        return row

    return get_only_match


@pytest.fixture
def create_user(save_row, clock):
    return lambda **overrides: save_row(factories.build_user(clock.get_time(), **overrides))


@pytest.fixture
def create_coach(save_row):
    return lambda **overrides: save_row(factories.build_coach(**overrides))


@pytest.fixture
def create_activity(save_row, clock):
    return lambda **overrides: save_row(factories.build_activity(clock.get_time(), **overrides))


@pytest.fixture
def create_session(save_row, create_activity, clock):
    """Create a session, by default of a new activity: 8 places at 5.000 KWD, in three days."""

    async def create_session(
        activity=None, starts_in=timedelta(days=3), starts_at=None, **overrides
    ):
        activity = activity or await create_activity()
        starts_at = starts_at or clock.get_time() + starts_in
        return await save_row(factories.build_session(activity, starts_at, **overrides))

    return create_session


@pytest.fixture
def list_violations(context):
    async def run_checks():
        async with context.create_db_session() as db_session:
            return await find_violations(db_session)

    return run_checks
