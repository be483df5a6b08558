"""PostgreSQL connections and row locks."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from yamaa.core.errors import NotFoundError

ModelT = TypeVar("ModelT")

POOL_SIZE = 20
CONNECT_TIMEOUT_SECONDS = 3
CONNECTION_PARAMETERS = {
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    # JIT compilation takes longer than the catalogue statements that trigger it.
    "options": "-c timezone=UTC -c jit=off",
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


async def lock_row(db_session: AsyncSession, model: type[ModelT], row_id: UUID) -> ModelT:
    """Lock the row_id row of model until the transaction ends, and return its current values.

    The lock is FOR NO KEY UPDATE, which does not conflict with foreign key checks. Locks are
    taken in one order: user, coach or activity, activity session, waitlist entry, booking,
    package ownership, payment, refund.
    """
    row = await db_session.get(
        model, row_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if row is None:
        raise NotFoundError(f"{model.__name__} {row_id} does not exist")
    return row
