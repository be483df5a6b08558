from datetime import timedelta

import pytest

from tests.support.requests import fetch_booking, get_refusal, post_cancellation, read_json
from tests.support.staff_requests import put_activity, put_session
from tests.support.times import parse_kuwait_time
from yamaa.models.bookings import Reminder
from yamaa.models.notifications import Notification
from yamaa.notifications.jobs import send_notifications

VENUE = {"venueNameEn": "Seaside Courts", "venueNameAr": "ملاعب الساحل"}


@pytest.fixture
async def activity(create_activity):
    return await create_activity()


@pytest.fixture
async def session(create_session, activity):
    return await create_session(activity)


@pytest.fixture(autouse=True)
async def booking(create_booking, session):
    return await create_booking(session)


async def test_move_sends_new_time(staff_client, session, context, sender):
    await put_session(staff_client, session, time="20:00")

    await send_notifications(context)

    [message] = sender.messages
    assert message.text.startswith("Padel social night is now on Thu 14 Jan, 8:00\u00a0PM")


async def test_move_reschedules_reminder(staff_client, session, get_row):
    await put_session(staff_client, session, time="20:00")

    assert (await get_row(Reminder)).send_at == parse_kuwait_time("2027-01-14 17:00")


@pytest.mark.parametrize(
    ("time", "expected"), [("19:00:00", None), ("19:00:01", (409, "cancellation_window_closed"))]
)
async def test_moved_booking_can_be_cancelled_until_check_in_opens(
    client, staff_client, session, booking, clock, time, expected
):
    await put_session(staff_client, session, time="20:00")
    clock.freeze_time(parse_kuwait_time(f"2027-01-14 {time}"))

    assert get_refusal(await post_cancellation(client, booking)) == expected


async def test_booking_made_after_move_has_usual_deadline(staff_client, session, create_booking):
    await put_session(staff_client, session, time="20:00")

    assert (await create_booking(session))["cancellableUntil"] == "2027-01-13T17:00:00Z"


async def test_booked_session_cannot_move_after_its_end(staff_client, session, clock):
    clock.advance_time(timedelta(days=4))

    response = await put_session(staff_client, session, day="2027-02-01")

    assert get_refusal(response) == (409, "session_not_editable")


@pytest.mark.parametrize(
    ("edit", "expected_kinds"),
    [
        ({"venueNameEn": "Marina Courts"}, ["venue_changed"]),
        ({"venueAddressEn": "Block 4"}, []),
        ({"titleEn": "Padel night"}, []),
    ],
)
async def test_only_changed_venue_notifies(staff_client, activity, list_rows, edit, expected_kinds):
    read_json(await put_activity(staff_client, activity, **VENUE | edit))

    assert [notification.kind for notification in await list_rows(Notification)] == expected_kinds


async def test_venue_change_extends_cancellation(client, staff_client, activity, booking):
    await put_activity(staff_client, activity, venueNameEn="Marina Courts")

    changed_booking = await fetch_booking(client, booking["id"])

    assert changed_booking["cancellableUntil"] == booking["checkInOpensAt"]
