"""Feeds this process's hub with what every process publishes through PostgreSQL's NOTIFY."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

import psycopg

from yamaa.adapters.websocket_push import PUSH_CHANNEL, PushEnvelope
from yamaa.core.background import run_in_background
from yamaa.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from yamaa.core.row_processing import isolate_row_failure
from yamaa.dependencies import AppContext
from yamaa.live.hub import Hub
from yamaa.realtime.publisher import CHANNEL, RETRY_SECONDS

logger = logging.getLogger(__name__)

# A LISTEN connection never writes, so only TCP keepalives detect that its peer is gone.
KEEPALIVE_SECONDS = 5


def dispatch_event(hub: Hub, event: psycopg.Notify) -> None:
    if event.channel == PUSH_CHANNEL:
        hub.queue_push(PushEnvelope.model_validate_json(event.payload))
        return
    session_ids = [UUID(text) for text in event.payload.split(",")]
    hub.availability.mark_outdated(session_ids)
    hub.rosters.mark_outdated(session_ids)


async def listen_forever(hub: Hub, database_url: str) -> None:
    url = parse_database_url(database_url).set(drivername="postgresql")
    while True:
        try:
            async with await psycopg.AsyncConnection.connect(
                url.render_as_string(hide_password=False),
                autocommit=True,
                connect_timeout=CONNECT_TIMEOUT_SECONDS,
                keepalives_idle=KEEPALIVE_SECONDS,
                keepalives_interval=KEEPALIVE_SECONDS,
            ) as connection:
                await connection.execute(f"LISTEN {CHANNEL}; LISTEN {PUSH_CHANNEL}")
                # Any session may have changed while this process was not listening.
                hub.availability.mark_all_outdated()
                hub.rosters.mark_all_outdated()
                async for event in connection.notifies():
                    with isolate_row_failure():
                        dispatch_event(hub, event)
        except psycopg.OperationalError:
            logger.warning("LISTEN connection failed; retrying in %d s", RETRY_SECONDS)
            await asyncio.sleep(RETRY_SECONDS)


@asynccontextmanager
async def open_hub(context: AppContext) -> AsyncIterator[Hub]:
    hub = Hub(context)
    async with (
        run_in_background(listen_forever(hub, context.settings.database_url)),
        run_in_background(hub.availability.deliver_forever()),
        run_in_background(hub.rosters.deliver_forever()),
        run_in_background(hub.deliver_pushes_forever()),
    ):
        yield hub
