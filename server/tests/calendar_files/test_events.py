import pytest
from icalendar import Calendar

from tests.support.downloads import MARKUP_TITLE, create_calendar_url
from tests.support.requests import get_refusal, post_cancellation
from tests.support.staff_requests import put_session
from tests.support.times import parse_kuwait_time
from yamaa.models.catalog import Activity


@pytest.fixture
def download_event(client, guest_client, full_booking):
    async def download_event():
        response = await guest_client.get(await create_calendar_url(client, full_booking))
        [event] = Calendar.from_ical(response.content).events
        return event

    return download_event


async def test_event_has_time_and_venue(download_event):
    event = await download_event()

    assert event.start == parse_kuwait_time("2027-01-14 12:00")
    assert event.end == parse_kuwait_time("2027-01-14 13:30")
    assert event["location"] == "Seaside Courts, Salmiya"


async def test_event_has_pin(download_event, get_row, update_row):
    await update_row(await get_row(Activity), lat=29.33, lng=48.07)

    assert (await download_event())["geo"].latitude == 29.33


async def test_moved_session_updates_same_event(download_event, staff_client, small_session):
    old_event = await download_event()
    await put_session(staff_client, small_session, time="20:00")

    event = await download_event()

    assert (event["uid"], event["sequence"]) == (old_event["uid"], old_event["sequence"] + 1)


async def test_event_is_in_language_of_user(download_event, user, update_row):
    await update_row(user, language="ar")

    assert (await download_event())["summary"] == "أمسية بادل"


async def test_title_stays_text(download_event, get_row, update_row):
    await update_row(await get_row(Activity), title_en=MARKUP_TITLE)

    assert (await download_event())["summary"] == MARKUP_TITLE


async def test_other_user_gets_no_link(staff_client, full_booking):
    response = await staff_client.post(f"/bookings/{full_booking['id']}/calendar-link")

    assert get_refusal(response) == (404, "not_found")


async def test_cancellation_ends_link(client, guest_client, full_booking):
    url = await create_calendar_url(client, full_booking)

    await post_cancellation(client, full_booking)

    assert (await guest_client.get(url)).status_code == 410
