"""Delivers availability, roster changes and pushes to this process's WebSockets."""

import asyncio
from collections import defaultdict
from collections.abc import Iterable
from itertools import chain
from uuid import UUID

from yamaa.adapters.websocket_push import PushEnvelope
from yamaa.check_ins.rosters import can_read_roster
from yamaa.core.row_processing import isolate_row_failure
from yamaa.dependencies import AppContext
from yamaa.live import queries
from yamaa.live.schemas import AuthenticationMessage, NotificationMessage, RosterDeniedMessage
from yamaa.live.subscriber import Subscriber
from yamaa.live.subscriptions import SessionSubscriptions, SubscribersBySession
from yamaa.models.auth import AuthSession
from yamaa.models.users import User


class Hub:
    def __init__(self, context: AppContext) -> None:
        self._context = context
        self.availability = SessionSubscriptions(self._deliver_availability)
        self.rosters = SessionSubscriptions(self._deliver_rosters)
        self._subscribers_by_user: defaultdict[UUID, set[Subscriber]] = defaultdict(set)
        self._pushes: asyncio.Queue[PushEnvelope] = asyncio.Queue()

    def set_identity(self, subscriber: Subscriber, auth_session: AuthSession | None) -> None:
        """Make subscriber the user of auth_session, or a guest, and tell it so."""
        self._clear_identity(subscriber)
        if auth_session:
            subscriber.auth_session = auth_session
            self._subscribers_by_user[auth_session.user_id].add(subscriber)
        subscriber.queue_message(AuthenticationMessage(is_authenticated=auth_session is not None))

    def remove_subscriber(self, subscriber: Subscriber) -> None:
        self._clear_identity(subscriber)
        self.availability.remove_subscriber(subscriber)

    def queue_push(self, push: PushEnvelope) -> None:
        if push.user_id in self._subscribers_by_user:
            self._pushes.put_nowait(push)

    async def deliver_pushes_forever(self) -> None:
        while True:
            push = await self._pushes.get()
            with isolate_row_failure():
                await self._deliver_push(push)

    def _clear_identity(self, subscriber: Subscriber) -> None:
        self.rosters.remove_subscriber(subscriber)
        if subscriber.auth_session:
            user_id = subscriber.auth_session.user_id
            subscriber.auth_session = None
            self._subscribers_by_user[user_id].remove(subscriber)
            if not self._subscribers_by_user[user_id]:
                del self._subscribers_by_user[user_id]

    async def _verify_identities(
        self, subscribers: Iterable[Subscriber]
    ) -> dict[Subscriber, User | None]:
        """Return each subscriber's current user, and make a guest of one whose token has ended.

        A subscriber that authenticates again or disconnects during the query is omitted.
        """
        auth_sessions = {subscriber: subscriber.auth_session for subscriber in subscribers}
        signed_in_users = await queries.fetch_signed_in_users(
            self._context, (row.id for row in auth_sessions.values() if row)
        )
        users: dict[Subscriber, User | None] = {}
        for subscriber, auth_session in auth_sessions.items():
            if subscriber.auth_session is not auth_session:
                continue
            users[subscriber] = signed_in_users.get(auth_session.id) if auth_session else None
            if auth_session and users[subscriber] is None:
                self.set_identity(subscriber, None)
        return users

    async def _deliver_availability(self, recipients: SubscribersBySession) -> None:
        for availability in await queries.fetch_availability(self._context, recipients):
            for subscriber in recipients[availability.id]:
                subscriber.queue_availability(availability)

    async def _deliver_rosters(self, recipients: SubscribersBySession) -> None:
        states = await queries.fetch_roster_states(self._context, recipients)
        users = await self._verify_identities(chain.from_iterable(recipients.values()))
        for session_id, subscribers in recipients.items():
            state = states.get(session_id)
            for subscriber in users.keys() & subscribers:
                user = users[subscriber]
                if state and user and can_read_roster(user, state.coach_user_id):
                    subscriber.queue_roster_counts(state.counts)
                else:
                    self.rosters.remove_subscriptions(subscriber, [session_id])
                    subscriber.queue_message(RosterDeniedMessage(session_id=session_id))

    async def _deliver_push(self, push: PushEnvelope) -> None:
        users = await self._verify_identities(self._subscribers_by_user.get(push.user_id, ()))
        for subscriber, user in users.items():
            if user:
                subscriber.queue_message(NotificationMessage(notification=push.notification))
