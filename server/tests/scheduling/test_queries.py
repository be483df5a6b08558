from datetime import timedelta

import pytest

from tests.support.requests import get_ids, read_json
from tests.support.staff_requests import put_session
from tests.support.times import parse_kuwait_time


async def get_schedule(client, day, **params):
    return read_json(await client.get("/staff/schedule", params={"day": day, **params}))


@pytest.mark.parametrize(
    ("starts_at", "duration_min", "expected_count"),
    [
        ("2027-01-11 00:00", 60, 1),
        ("2027-01-11 23:59", 60, 1),
        ("2027-01-12 00:00", 60, 0),
        ("2027-01-10 23:00", 13 * 60, 1),
        ("2027-01-10 23:00", 13 * 60 - 1, 0),
    ],
)
async def test_today_has_sessions_that_start_today_or_still_run(
    staff_client, create_session, starts_at, duration_min, expected_count
):
    await create_session(starts_at=parse_kuwait_time(starts_at), duration_min=duration_min)

    assert len((await get_schedule(staff_client, "2027-01-11"))["sessions"]) == expected_count


async def test_totals_count_confirmed_places_at_price_paid(
    staff_client, create_session, create_booking, create_hold
):
    session = await create_session()
    await create_booking(session, qty=3)
    await create_hold(session)
    read_json(await put_session(staff_client, session, priceFils=9000))

    schedule = await get_schedule(staff_client, "2027-01-14")

    assert (schedule["sessionCount"], schedule["placesSold"], schedule["salesFils"]) == (
        1,
        3,
        15000,
    )


@pytest.mark.parametrize("ended", [True, False])
async def test_session_list_separates_ended_sessions(
    staff_client, create_activity, create_session, ended
):
    activity = await create_activity()
    ended_session = await create_session(activity, starts_in=timedelta(minutes=-90))
    running_session = await create_session(activity, starts_in=timedelta(minutes=-89))

    response = await staff_client.get(f"/staff/activities/{activity.id}/sessions?ended={ended}")

    assert get_ids(read_json(response)["items"]) == [
        ended_session.id if ended else running_session.id
    ]


async def test_schedule_cursor_returns_the_later_sessions(staff_client, create_session):
    await create_session()
    later_session = await create_session(starts_in=timedelta(days=3, hours=1))
    first_page = await get_schedule(staff_client, "2027-01-14", limit=1)

    page = await get_schedule(staff_client, "2027-01-14", cursor=first_page["nextCursor"])

    assert [session["id"] for session in page["sessions"]] == [str(later_session.id)]


async def test_schedule_totals_cover_sessions_beyond_the_page(staff_client, create_booking):
    await create_booking(qty=1)
    await create_booking(qty=2)

    schedule = await get_schedule(staff_client, "2027-01-14", limit=1)

    assert (schedule["placesSold"], schedule["salesFils"]) == (3, 15_000)
