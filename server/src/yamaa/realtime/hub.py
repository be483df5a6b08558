"""Delivers the current availability of changed sessions to this process's subscribers."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager
from uuid import UUID

import psycopg
from sqlalchemy import ARRAY, Uuid, any_, literal, select
from sqlalchemy.exc import SQLAlchemyError

from yamaa.core.background import run_in_background
from yamaa.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from yamaa.dependencies import AppContext
from yamaa.models.catalog import ActivitySession
from yamaa.realtime.publisher import CHANNEL, RETRY_SECONDS
from yamaa.realtime.schemas import SessionAvailability
from yamaa.realtime.subscriber import Subscriber

logger = logging.getLogger(__name__)

# A LISTEN connection never writes, so only TCP keepalives detect that its peer is gone.
KEEPALIVE_SECONDS = 5


class Hub:
    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._subscribers_by_session: defaultdict[UUID, set[Subscriber]] = defaultdict(set)
        self._outdated_subscribers: defaultdict[UUID, set[Subscriber]] = defaultdict(set)
        self._has_outdated_subscribers = asyncio.Event()

    def add_subscriptions(self, subscriber: Subscriber, session_ids: Iterable[UUID]) -> None:
        """Send subscriber the availability of session_ids now and after each change."""
        for session_id in session_ids:
            subscriber.session_ids.add(session_id)
            self._subscribers_by_session[session_id].add(subscriber)
            self._outdated_subscribers[session_id].add(subscriber)
            self._has_outdated_subscribers.set()

    def remove_subscriptions(self, subscriber: Subscriber, session_ids: Iterable[UUID]) -> None:
        for session_id in subscriber.session_ids.intersection(session_ids):
            subscriber.session_ids.remove(session_id)
            self._subscribers_by_session[session_id].remove(subscriber)
            if not self._subscribers_by_session[session_id]:
                del self._subscribers_by_session[session_id]

    async def listen_forever(self) -> None:
        url = parse_database_url(self._context.settings.database_url).set(drivername="postgresql")
        while True:
            try:
                async with await psycopg.AsyncConnection.connect(
                    url.render_as_string(hide_password=False),
                    autocommit=True,
                    connect_timeout=CONNECT_TIMEOUT_SECONDS,
                    keepalives_idle=KEEPALIVE_SECONDS,
                    keepalives_interval=KEEPALIVE_SECONDS,
                ) as connection:
                    await connection.execute(f"LISTEN {CHANNEL}")
                    # Any session may have changed while this process was not listening.
                    self._mark_outdated(self._subscribers_by_session)
                    async for notification in connection.notifies():
                        self._mark_outdated(map(UUID, notification.payload.split(",")))
            except psycopg.OperationalError:
                logger.warning("LISTEN connection failed; retrying in %d s", RETRY_SECONDS)
                await asyncio.sleep(RETRY_SECONDS)

    async def deliver_forever(self) -> None:
        """Read availability in one task, so that an older value never follows a newer one."""
        while True:
            await self._has_outdated_subscribers.wait()
            self._has_outdated_subscribers.clear()
            recipients, self._outdated_subscribers = self._outdated_subscribers, defaultdict(set)
            try:
                for availability in await self._fetch_availability(list(recipients)):
                    for subscriber in recipients[availability.id]:
                        subscriber.queue_update(availability)
            except SQLAlchemyError:
                logger.exception("Availability query failed; retrying in %d s", RETRY_SECONDS)
                await asyncio.sleep(RETRY_SECONDS)
                self._mark_outdated(recipients)

    def _mark_outdated(self, session_ids: Iterable[UUID]) -> None:
        for session_id in self._subscribers_by_session.keys() & session_ids:
            self._outdated_subscribers[session_id] |= self._subscribers_by_session[session_id]
            self._has_outdated_subscribers.set()

    async def _fetch_availability(self, session_ids: list[UUID]) -> list[SessionAvailability]:
        # One array parameter, because a statement has at most 65,535 parameters.
        id_array = literal(session_ids, ARRAY(Uuid()))
        async with self._context.create_db_session() as db_session:
            sessions = await db_session.scalars(
                select(ActivitySession).where(ActivitySession.id == any_(id_array))
            )
            return [SessionAvailability.model_validate(session) for session in sessions]


@asynccontextmanager
async def open_hub(context: AppContext) -> AsyncIterator[Hub]:
    hub = Hub(context)
    async with run_in_background(hub.listen_forever()), run_in_background(hub.deliver_forever()):
        yield hub
