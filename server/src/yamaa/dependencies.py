"""The resources of a running process, and the FastAPI dependencies that expose them."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from yamaa.adapters import Adapters
from yamaa.adapters.push import PushSender
from yamaa.core.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    adapters: Adapters
    create_db_session: async_sessionmaker[AsyncSession]
    push_sender: PushSender


async def get_app_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_app_context)]


# FastAPI resolves a nested dependency again for each use, so these two take the request instead.
async def open_db_session(request: Request) -> AsyncIterator[AsyncSession]:
    """A GET request runs without a transaction, so its db_session cannot hold a lock.

    That saves two round trips, and the ROLLBACK on which psycopg discards its prepared statements.
    """
    context = await get_app_context(request)
    options = {"isolation_level": "AUTOCOMMIT"} if request.method == "GET" else {}
    async with context.create_db_session(execution_options=options) as db_session:
        yield db_session


async def get_current_time(request: Request) -> datetime:
    context = await get_app_context(request)
    return context.adapters.clock.get_time()


# The function scope returns the connection to the pool before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(open_db_session, scope="function")]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
