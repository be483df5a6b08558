"""PostgreSQL connections and row locks."""

from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import (
    URL,
    Select,
    bindparam,
    func,
    make_url,
    select,
)
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import Mapper, class_mapper

from yamaa.core.errors import NotFoundError

ModelT = TypeVar("ModelT")

POOL_SIZE = 20
CONNECT_TIMEOUT_SECONDS = 3
CONNECTION_PARAMETERS = {
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    # JIT compilation takes longer than the catalogue statements that trigger it. The default
    # page cost suits spinning disks, and makes a week's report read every booking ever made.
    "options": "-c timezone=UTC -c jit=off -c random_page_cost=1.1",
    # Without these, a query to a host that has left the network waits for many minutes.
    "keepalives_idle": 2,
    "keepalives_interval": 1,
    "tcp_user_timeout": 5000,
}


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        # Statement parameters hold phone numbers and names, which must stay out of logs.
        hide_parameters=True,
        connect_args=CONNECTION_PARAMETERS,
    )


@cache
def build_lock_statement(mapper: Mapper[Any]) -> Select[Any]:
    return select_for_update(mapper.class_).filter_by(id=bindparam("row_id"))


def select_for_update(model: type[ModelT]) -> Select[ModelT]:
    """Return a statement that locks rows as lock_row does, and refreshes their loaded objects."""
    return select(model).with_for_update(key_share=True).execution_options(populate_existing=True)


async def lock_row(db_session: AsyncSession, model: type[ModelT], row_id: UUID) -> ModelT:
    """Lock the row_id row of model until the transaction ends, and return its current values.

    The lock is FOR NO KEY UPDATE, which does not conflict with foreign key checks. Locks are
    taken in one order: user, coach or activity (see yamaa.catalog.activity_locks), activity
    session, waitlist entry, booking, package ownership, payment, refund.
    """
    assert "isolation_level" not in db_session.sync_session.execution_options, (
        "db_session has no transaction"
    )
    statement = build_lock_statement(class_mapper(model))
    row: ModelT | None = await db_session.scalar(statement, {"row_id": row_id})
    if row is None:
        raise NotFoundError(f"{model.__name__} {row_id} does not exist")
    return row


async def acquire_advisory_lock(db_session: AsyncSession, key: str) -> None:
    """Serialise the transactions that pass the same key."""
    await db_session.execute(select(func.pg_advisory_xact_lock(func.hashtext(key))))
