"""Delivery of notifications by SMS or e-mail."""

import logging
from collections.abc import Awaitable, Callable
from datetime import timedelta
from functools import partial

from sqlalchemy import update

from yamaa.adapters import Adapters
from yamaa.adapters.senders import DeliveryError
from yamaa.core.row_processing import process_due_rows
from yamaa.dependencies import AppContext
from yamaa.models.bookings import ACTIVE_STATUSES
from yamaa.models.notifications import MessageStatus, Notification, NotificationKind
from yamaa.models.waitlist import WaitlistStatus
from yamaa.notifications.texts import SELECT_NOTIFICATIONS_FOR_TEXT, build_content

RETRY_DELAYS = tuple(timedelta(minutes=minutes) for minutes in (1, 5, 30, 120, 360))
CHANGE_KINDS = (
    NotificationKind.TIME_CHANGED,
    NotificationKind.VENUE_CHANGED,
    NotificationKind.TEAM_RESCHEDULED,
)

logger = logging.getLogger(__name__)


async def send_notifications(context: AppContext) -> None:
    await process_due_rows(partial(claim_due_message, context), partial(deliver_message, context))


async def claim_due_message(context: AppContext) -> Notification | None:
    """Return one due notification, after recording its attempt as failed in case of a crash."""
    current_time = context.adapters.clock.get_time()
    async with context.create_db_session.begin() as db_session:
        notification = await db_session.scalar(
            SELECT_NOTIFICATIONS_FOR_TEXT.where(Notification.message_due_at <= current_time)
            .order_by(Notification.message_due_at)
            .limit(1)
            .with_for_update(key_share=True, skip_locked=True, of=Notification)
        )
        if notification is None:
            return None
        attempt_index = notification.message_attempt_count
        notification.message_attempt_count += 1
        if attempt_index < len(RETRY_DELAYS):
            notification.message_due_at = current_time + RETRY_DELAYS[attempt_index]
        else:
            notification.message_due_at = None
            notification.message_status = MessageStatus.FAILED
        return notification


def is_obsolete(notification: Notification) -> bool:
    """Return whether notification announces an offer, or a change to a booking, that has ended."""
    if notification.kind is NotificationKind.WAITLIST_OFFER and notification.waitlist_entry:
        return notification.waitlist_entry.status is not WaitlistStatus.OFFERED
    booking = notification.booking
    has_ended = booking is not None and booking.status not in ACTIVE_STATUSES
    return has_ended and notification.kind in CHANGE_KINDS


async def send_message(adapters: Adapters, notification: Notification) -> MessageStatus:
    """Try SMS and then e-mail. PENDING means that a later attempt can succeed."""
    if is_obsolete(notification):
        return MessageStatus.SKIPPED
    user, content = notification.user, build_content(notification)
    senders: list[Callable[[], Awaitable[None]]] = []
    if user.phone:
        senders.append(partial(adapters.sms_sender.send_sms, user.phone, content.body))
    if user.email:
        senders.append(
            partial(adapters.email_sender.send_email, user.email, content.title, content.body)
        )

    status = MessageStatus.FAILED
    for send in senders:
        try:
            await send()
        except DeliveryError as error:
            logger.warning("Delivery of notification %s failed: %s", notification.id, error)
            if not error.is_permanent:
                status = MessageStatus.PENDING
        else:
            return MessageStatus.SENT
    return status


async def deliver_message(context: AppContext, notification: Notification) -> None:
    status = await send_message(context.adapters, notification)
    if status is MessageStatus.PENDING:
        return
    async with context.create_db_session.begin() as db_session:
        await db_session.execute(
            update(Notification)
            .filter_by(id=notification.id)
            .values(message_status=status, message_due_at=None)
        )
