from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import event
from sqlalchemy.ext.asyncio import async_sessionmaker
from sqlalchemy.orm import sessionmaker

from yamaa.adapters import Adapters
from yamaa.core.background import run_in_background
from yamaa.core.database import create_database_engine
from yamaa.core.settings import Settings
from yamaa.dependencies import AppContext
from yamaa.realtime.publisher import ChangePublisher


@asynccontextmanager
async def open_app_context(settings: Settings, adapters: Adapters) -> AsyncIterator[AppContext]:
    """Open the connection pool and the change publisher of an API or worker process."""
    engine = create_database_engine(settings.database_url)
    publisher = ChangePublisher(engine)
    sync_session_class = sessionmaker()
    event.listen(sync_session_class, "after_commit", publisher.collect_changes)
    create_db_session = async_sessionmaker(
        engine, expire_on_commit=False, sync_session_class=sync_session_class
    )
    push_sender = adapters.create_push_sender(engine)
    try:
        async with run_in_background(publisher.publish_forever()):
            yield AppContext(settings, adapters, create_db_session, push_sender)
    finally:
        await engine.dispose()
