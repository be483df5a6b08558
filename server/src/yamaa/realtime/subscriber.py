import asyncio
from uuid import UUID

from yamaa.realtime.schemas import AvailabilityMessage, SessionAvailability


class Subscriber:
    """The subscriptions and unsent updates of one WebSocket.

    Only the latest update of each session is kept, so a slow client cannot grow a backlog.
    """

    def __init__(self) -> None:
        self.session_ids: set[UUID] = set()
        self._updates: dict[UUID, SessionAvailability] = {}
        self._has_updates = asyncio.Event()

    def queue_update(self, availability: SessionAvailability) -> None:
        self._updates[availability.id] = availability
        self._has_updates.set()

    async def wait_for_message(self) -> AvailabilityMessage:
        await self._has_updates.wait()
        message = AvailabilityMessage(sessions=list(self._updates.values()))
        self._updates.clear()
        self._has_updates.clear()
        return message
