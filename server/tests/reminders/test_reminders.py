from datetime import timedelta

import pytest

from tests.support.requests import fetch_booking, get_refusal, post_cancellation, read_json
from tests.support.staff_requests import put_session
from tests.support.times import parse_kuwait_time
from yamaa.notifications.jobs import send_notifications
from yamaa.reminders.jobs import send_reminders


@pytest.fixture
async def session(create_session):
    return await create_session(starts_at=parse_kuwait_time("2027-01-14 18:00"))


@pytest.fixture(autouse=True)
async def booking(client, create_booking, session):
    read_json(await client.patch("/me", json={"reminderLeadMin": 60}))
    return await create_booking(session)


@pytest.fixture
def collect_pushes(context, clock, sender):
    """Run the job at a time on the session's day, and return the messages that it sent."""

    async def run_job(time):
        sender.messages.clear()
        clock.freeze_time(parse_kuwait_time(f"2027-01-14 {time}"))
        await send_reminders(context)
        return list(sender.messages)

    return run_job


@pytest.mark.parametrize(
    ("time", "expected_count"), [("16:59:59", 0), ("17:00", 1), ("18:00", 1), ("18:00:01", 0)]
)
async def test_reminder_is_sent_between_lead_time_and_start(collect_pushes, time, expected_count):
    assert len(await collect_pushes(time)) == expected_count


async def test_reminder_is_not_sent_by_sms(collect_pushes, context, sender):
    await collect_pushes("17:00")

    await send_notifications(context)

    assert [message.channel for message in sender.messages] == ["push"]


async def test_moved_session_is_reminded_at_new_time(staff_client, session, collect_pushes):
    await put_session(staff_client, session, time="20:00")

    [change_notice] = await collect_pushes("17:00")
    [reminder] = await collect_pushes("19:00")

    assert change_notice.subject == "New time"
    assert reminder.text.startswith("Padel social night starts on Thu 14 Jan, 8:00\u00a0PM")


async def test_user_who_cancelled_is_not_reminded(
    user, session, create_client, create_booking, collect_pushes
):
    other_client = await create_client()
    await post_cancellation(other_client, await create_booking(session, buyer=other_client))
    await collect_pushes("09:00")

    assert [push.destination for push in await collect_pushes("17:00")] == [str(user.id)]


async def test_booking_inside_lead_time_is_reminded_at_once(
    create_booking, create_session, context, sender
):
    await create_booking(await create_session(starts_in=timedelta(minutes=20)))

    await send_reminders(context)

    assert len(sender.messages) == 1


async def test_new_lead_time_moves_unsent_reminder(client, booking):
    await client.patch("/me", json={"reminderLeadMin": 1440})

    assert booking["reminderAt"] == "2027-01-14T14:00:00Z"
    assert (await fetch_booking(client, booking["id"]))["reminderAt"] == "2027-01-13T15:00:00Z"


async def test_new_lead_time_does_not_repeat_sent_reminder(client, collect_pushes):
    await collect_pushes("17:00")

    await client.patch("/me", json={"reminderLeadMin": 180})

    assert await collect_pushes("17:01") == []


async def test_unsupported_lead_time_is_refused(client):
    response = await client.patch("/me", json={"reminderLeadMin": 61})

    assert get_refusal(response) == (422, "validation_failed")


async def test_language_change_keeps_lead_time(client):
    assert read_json(await client.patch("/me", json={"language": "ar"}))["reminderLeadMin"] == 60
