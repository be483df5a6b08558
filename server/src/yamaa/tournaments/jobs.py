"""Delivery of the SMS messages to team members."""

import logging
from functools import partial

from sqlalchemy import delete, select
from sqlalchemy.orm import joinedload

from yamaa.adapters.senders import DeliveryError
from yamaa.core.row_processing import process_due_rows
from yamaa.dependencies import AppContext
from yamaa.models.bookings import Booking
from yamaa.models.notifications import NotificationKind
from yamaa.models.tournaments import MemberMessage, TournamentEntry
from yamaa.notifications.jobs import RETRY_DELAYS
from yamaa.notifications.texts import LOAD_BOOKING_VENUE, build_member_text

SELECT_MESSAGES = select(MemberMessage).options(
    joinedload(MemberMessage.entry).options(
        joinedload(TournamentEntry.user),
        joinedload(TournamentEntry.booking).options(joinedload(Booking.user), LOAD_BOOKING_VENUE),
    )
)

logger = logging.getLogger(__name__)


async def send_member_messages(context: AppContext) -> None:
    await process_due_rows(partial(claim_due_message, context), partial(deliver_message, context))


async def claim_due_message(context: AppContext) -> MemberMessage | None:
    """Return one due message, after scheduling its retry or, at the last attempt, deleting it."""
    current_time = context.adapters.clock.get_time()
    async with context.create_db_session.begin() as db_session:
        message = await db_session.scalar(
            SELECT_MESSAGES.where(MemberMessage.due_at <= current_time)
            .order_by(MemberMessage.due_at)
            .limit(1)
            .with_for_update(skip_locked=True, of=MemberMessage)
        )
        if message is None:
            return None
        if message.attempt_count < len(RETRY_DELAYS):
            message.due_at = current_time + RETRY_DELAYS[message.attempt_count]
            message.attempt_count += 1
        else:
            await db_session.delete(message)
        return message


async def deliver_message(context: AppContext, message: MemberMessage) -> None:
    entry = message.entry
    if entry.is_active or message.kind is NotificationKind.TEAM_WITHDRAWN:
        language = (entry.user or entry.booking.user).language
        text = build_member_text(entry.booking, message.kind, language)
        try:
            await context.adapters.sms_sender.send_sms(entry.phone, text)
        except DeliveryError as error:
            logger.warning("Delivery of member message %s failed: %s", message.id, error)
            if not error.is_permanent:
                return
    async with context.create_db_session.begin() as db_session:
        await db_session.execute(delete(MemberMessage).filter_by(id=message.id))
