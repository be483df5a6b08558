import asyncio
import logging
from collections import defaultdict
from collections.abc import Awaitable, Callable, Iterable
from uuid import UUID

from sqlalchemy.exc import SQLAlchemyError

from yamaa.live.subscriber import Subscriber
from yamaa.realtime.publisher import RETRY_SECONDS

SubscribersBySession = dict[UUID, set[Subscriber]]

logger = logging.getLogger(__name__)


class SessionSubscriptions:
    """The subscribers of one kind of update about sessions, and which of them are outdated."""

    def __init__(self, deliver_updates: Callable[[SubscribersBySession], Awaitable[None]]) -> None:
        self._deliver_updates = deliver_updates
        self._session_ids: defaultdict[Subscriber, set[UUID]] = defaultdict(set)
        self._subscribers: SubscribersBySession = defaultdict(set)
        self._outdated_subscribers: SubscribersBySession = defaultdict(set)
        self._has_outdated_subscribers = asyncio.Event()

    def get_session_ids(self, subscriber: Subscriber) -> set[UUID]:
        return self._session_ids.get(subscriber, set())

    def add_subscriptions(self, subscriber: Subscriber, session_ids: Iterable[UUID]) -> None:
        """Send subscriber an update about session_ids now and after each change."""
        for session_id in session_ids:
            self._session_ids[subscriber].add(session_id)
            self._subscribers[session_id].add(subscriber)
            self._outdated_subscribers[session_id].add(subscriber)
            self._has_outdated_subscribers.set()

    def remove_subscriptions(self, subscriber: Subscriber, session_ids: Iterable[UUID]) -> None:
        for session_id in self.get_session_ids(subscriber).intersection(session_ids):
            self._session_ids[subscriber].remove(session_id)
            self._subscribers[session_id].remove(subscriber)
            if not self._subscribers[session_id]:
                del self._subscribers[session_id]

    def remove_subscriber(self, subscriber: Subscriber) -> None:
        self.remove_subscriptions(subscriber, self.get_session_ids(subscriber))
        self._session_ids.pop(subscriber, None)

    def mark_outdated(self, session_ids: Iterable[UUID]) -> None:
        for session_id in self._subscribers.keys() & session_ids:
            self._outdated_subscribers[session_id] |= self._subscribers[session_id]
            self._has_outdated_subscribers.set()

    def mark_all_outdated(self) -> None:
        self.mark_outdated(self._subscribers)

    async def deliver_forever(self) -> None:
        """Read updates in one task, so that an older value never follows a newer one."""
        while True:
            await self._has_outdated_subscribers.wait()
            self._has_outdated_subscribers.clear()
            recipients, self._outdated_subscribers = self._outdated_subscribers, defaultdict(set)
            try:
                await self._deliver_updates(recipients)
            except SQLAlchemyError:
                logger.exception("Live update query failed; retrying in %d s", RETRY_SECONDS)
                await asyncio.sleep(RETRY_SECONDS)
                self.mark_outdated(recipients)
