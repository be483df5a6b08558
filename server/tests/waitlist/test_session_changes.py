from datetime import datetime, timedelta

import pytest

from tests.support.requests import get_refusal, list_items, read_json
from tests.support.staff_requests import put_session
from tests.support.times import parse_kuwait_time
from tests.support.waitlist import get_queue_states, leave_waitlist, list_entries
from yamaa.models.catalog import Activity
from yamaa.waitlist.jobs import advance_waitlists


async def test_added_capacity_is_offered(queue, staff_client, small_session):
    await put_session(staff_client, small_session, capacity=3)

    assert await get_queue_states(*queue) == ["offered", "offered"]


async def test_earlier_start_shortens_offer(queue, staff_client, small_session):
    await put_session(staff_client, small_session, capacity=2, day="2027-01-11", time="12:10")

    [entry] = await list_entries(queue[0])

    assert datetime.fromisoformat(entry["offerExpiresAt"]) == parse_kuwait_time("2027-01-11 12:10")


@pytest.mark.usefixtures("full_booking")
async def test_cancelled_session_notifies_queue_and_offers_nothing(
    staff_client, small_session, create_waiting_client
):
    client = await create_waiting_client()

    await staff_client.post(f"/staff/sessions/{small_session.id}/cancel")

    [notification] = await list_items(client, "/notifications")
    assert notification["kind"] == "waitlist_cancelled"


@pytest.mark.usefixtures("queue")
async def test_start_closes_queue(staff_client, small_session, clock, context):
    clock.advance_time(timedelta(days=3))

    await advance_waitlists(context)

    session = read_json(await staff_client.get(f"/staff/sessions/{small_session.id}"))
    assert (session["waitlistCount"], session["heldCount"]) == (0, 0)


async def test_unpublishing_hides_entries(queue, staff_client, small_session):
    await staff_client.post(f"/staff/activities/{small_session.activity_id}/unpublish")

    assert await get_queue_states(*queue) == [None, None]


async def test_publishing_again_resumes_queue(queue, staff_client, small_session, clock):
    await staff_client.post(f"/staff/activities/{small_session.activity_id}/unpublish")
    clock.advance_time(timedelta(hours=1))

    await staff_client.post(f"/staff/activities/{small_session.activity_id}/publish")

    assert await get_queue_states(*queue) == ["offered", 1]


async def test_excluded_user_gets_no_offer(queue, get_row, update_row):
    await update_row(await get_row(Activity), audience="men")

    await leave_waitlist(queue[0])

    assert await get_queue_states(*queue) == [None, None]


async def test_session_with_offer_cannot_be_deleted(
    client, staff_client, small_session, create_hold, create_waiting_client
):
    hold = await create_hold(small_session, qty=2)
    await create_waiting_client()
    await client.post(f"/bookings/{hold['id']}/release")

    response = await staff_client.delete(f"/staff/sessions/{small_session.id}")

    assert get_refusal(response) == (409, "session_has_bookings")
