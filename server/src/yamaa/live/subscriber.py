import asyncio
from collections import deque
from uuid import UUID

from yamaa.catalog.schemas import SessionAvailability
from yamaa.check_ins.schemas import RosterCounts
from yamaa.live.schemas import (
    AvailabilityMessage,
    OutgoingMessage,
    RosterMessage,
)
from yamaa.models.auth import AuthSession

MAX_QUEUED_MESSAGE_COUNT = 500


class Subscriber:
    """The identity and unsent messages of one WebSocket.

    Only the latest update of each session is kept, so a slow client cannot grow a backlog.
    """

    def __init__(self) -> None:
        # As it was at authentication. Each delivery reads the current row.
        self.auth_session: AuthSession | None = None
        self._availability: dict[UUID, SessionAvailability] = {}
        self._roster_counts: dict[UUID, RosterCounts] = {}
        self._messages: deque[OutgoingMessage] = deque(maxlen=MAX_QUEUED_MESSAGE_COUNT)
        self._has_messages = asyncio.Event()

    def queue_availability(self, availability: SessionAvailability) -> None:
        self._availability[availability.id] = availability
        self._has_messages.set()

    def queue_roster_counts(self, counts: RosterCounts) -> None:
        self._roster_counts[counts.id] = counts
        self._has_messages.set()

    def queue_message(self, message: OutgoingMessage) -> None:
        self._messages.append(message)
        self._has_messages.set()

    async def wait_for_messages(self) -> list[OutgoingMessage]:
        await self._has_messages.wait()
        messages = list(self._messages)
        if self._availability:
            messages.append(AvailabilityMessage(sessions=list(self._availability.values())))
        if self._roster_counts:
            messages.append(RosterMessage(sessions=list(self._roster_counts.values())))
        self._messages.clear()
        self._availability.clear()
        self._roster_counts.clear()
        self._has_messages.clear()
        return messages
