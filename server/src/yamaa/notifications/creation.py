"""Notifications are written in the transaction of the change that they report."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.models.notifications import MessageStatus, Notification, NotificationKind
from yamaa.models.payments import PayableItem, build_item_columns
from yamaa.models.waitlist import WaitlistEntry

KINDS_WITHOUT_MESSAGE = {
    NotificationKind.REFUND_SUCCEEDED,
    NotificationKind.REMINDER,
    NotificationKind.WAITLIST_OFFER_EXPIRED,
    NotificationKind.TEAM_TICKET_REPLACED,
    # The invitation is a MemberMessage, with or without an account.
    NotificationKind.TEAM_JOINED,
}


def notify_user(
    db_session: AsyncSession,
    user_id: UUID,
    item: PayableItem | WaitlistEntry,
    kind: NotificationKind,
    current_time: datetime,
    *,
    refund_fils: int = 0,
    returned_credits: int = 0,
    send_at: datetime | None = None,
) -> None:
    """Tell a user about an event of item. The worker sends the push and the SMS or e-mail."""
    has_message = kind not in KINDS_WITHOUT_MESSAGE
    if isinstance(item, WaitlistEntry):
        item_columns = {"waitlist_entry_id": item.id}
    else:
        item_columns = build_item_columns(item)
    db_session.add(
        Notification(
            **item_columns,
            user_id=user_id,
            kind=kind,
            refund_fils=refund_fils,
            returned_credits=returned_credits,
            message_status=MessageStatus.PENDING if has_message else MessageStatus.SKIPPED,
            message_due_at=current_time if has_message else None,
            send_at=send_at or current_time,
            is_push_pending=True,
            created_at=current_time,
        )
    )
