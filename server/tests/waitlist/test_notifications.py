import pytest

from tests.support.downloads import MARKUP_TITLE
from tests.support.requests import list_items, post_cancellation
from tests.support.waitlist import leave_waitlist
from yamaa.models.catalog import Activity
from yamaa.notifications.jobs import send_notifications
from yamaa.notifications.pushes import send_pushes


@pytest.fixture
def send_offers(context, sender):
    async def send_offers():
        await send_notifications(context)
        await send_pushes(context)
        return [message for message in sender.messages if "by Mon 11 Jan, 12:30" in message.text]

    return send_offers


@pytest.mark.usefixtures("queue")
async def test_offer_is_sent_by_sms_and_push(send_offers):
    assert [message.channel for message in await send_offers()] == ["sms", "push"]


async def test_ended_offer_is_not_sent(queue, send_offers):
    await leave_waitlist(queue[1])
    await leave_waitlist(queue[0])

    assert await send_offers() == []


async def test_offer_names_its_checkout(queue, small_session):
    [notification] = await list_items(queue[0], "/notifications")

    assert notification["waitlist"] == {
        "activityId": str(small_session.activity_id),
        "sessionId": str(small_session.id),
        "qty": 2,
        "offerExpiresAt": "2027-01-11T09:30:00Z",
    }


async def test_title_stays_text_in_subject(
    client, full_booking, create_waiting_client, get_row, update_row, send_offers
):
    await update_row(await get_row(Activity), title_en=MARKUP_TITLE)
    await create_waiting_client(phone=None, email="sara@example.com")
    await post_cancellation(client, full_booking)

    email, _ = await send_offers()

    assert email.subject == f"It's your turn: {MARKUP_TITLE}"
