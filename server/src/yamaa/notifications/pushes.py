"""Delivery of notifications through the PushSender. A push is tried once; the inbox keeps it."""

from datetime import datetime
from functools import partial

from yamaa.adapters.push import PushNotification
from yamaa.core.row_processing import process_due_rows
from yamaa.dependencies import AppContext
from yamaa.models.bookings import Booking, BookingStatus
from yamaa.models.notifications import Notification, NotificationKind
from yamaa.notifications.jobs import is_obsolete
from yamaa.notifications.texts import SELECT_NOTIFICATIONS_FOR_TEXT, build_content


async def send_pushes(context: AppContext) -> None:
    await process_due_rows(partial(claim_push, context), partial(deliver_push, context))


async def claim_push(context: AppContext) -> Notification | None:
    async with context.create_db_session.begin() as db_session:
        notification = await db_session.scalar(
            SELECT_NOTIFICATIONS_FOR_TEXT.where(Notification.is_push_pending)
            .order_by(Notification.send_at)
            .limit(1)
            .with_for_update(key_share=True, skip_locked=True, of=Notification)
        )
        if notification:
            notification.is_push_pending = False
        return notification


def needs_reminder(booking: Booking, current_time: datetime) -> bool:
    return booking.status is BookingStatus.CONFIRMED and current_time <= booking.session.starts_at


def should_push(notification: Notification, current_time: datetime) -> bool:
    if notification.kind is NotificationKind.REMINDER and notification.booking:
        return needs_reminder(notification.booking, current_time)
    return not is_obsolete(notification)


async def deliver_push(context: AppContext, notification: Notification) -> None:
    if should_push(notification, context.adapters.clock.get_time()):
        push = PushNotification(**dict(build_content(notification)), send_at=notification.send_at)
        await context.push_sender.send(notification.user_id, push)
