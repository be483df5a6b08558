from datetime import timedelta

import pytest

from tests.support.requests import post_cancellation
from yamaa.adapters.senders import DeliveryError
from yamaa.models.notifications import Notification, NotificationKind
from yamaa.notifications.jobs import send_notifications
from yamaa.notifications.texts import TITLE_AND_BODY_BY_KIND


@pytest.fixture
async def cancellation(client, create_booking):
    await post_cancellation(client, await create_booking())


def test_every_kind_has_text():
    assert set(TITLE_AND_BODY_BY_KIND) == set(NotificationKind)


@pytest.mark.usefixtures("payment_with_queued_refund")
async def test_late_payer_is_told_of_refund(context, sender, user):
    await send_notifications(context)

    [message] = sender.messages
    assert message.destination == user.phone
    assert message.text.endswith("KWD 5.000 is on its way back to you.")


@pytest.mark.usefixtures("cancellation")
async def test_text_uses_language_at_send_time(context, sender, user, update_row):
    await update_row(user, language="ar")

    await send_notifications(context)

    assert sender.messages[0].text == (
        "تم إلغاء حجزك في «أمسية بادل» يوم الخميس 14 يناير، 12:00\u00a0م. "
        "مبلغ 5.000 د.ك في طريقه إليك."
    )


@pytest.mark.usefixtures("cancellation")
async def test_user_without_phone_gets_email(context, sender, user, update_row):
    await update_row(user, phone=None, email="noura@example.com")

    await send_notifications(context)

    [message] = sender.messages
    assert (message.destination, message.subject) == ("noura@example.com", "Booking cancelled")


@pytest.mark.usefixtures("cancellation")
@pytest.mark.parametrize(
    ("error", "expected"),
    [
        (None, ("sent", 1)),
        (DeliveryError("rejected", is_permanent=True), ("failed", 1)),
        (DeliveryError("unavailable"), ("failed", 6)),
    ],
)
async def test_only_temporary_failure_is_retried(context, sender, clock, get_row, error, expected):
    sender.delivery_error = error

    for _ in range(8):
        await send_notifications(context)
        clock.advance_time(timedelta(hours=6))

    notification = await get_row(Notification)
    assert (notification.message_status, notification.message_attempt_count) == expected
