from datetime import timedelta

import pytest

from tests.support.check_ins import build_scan, post_scans
from tests.support.requests import post_booking, read_json
from tests.support.times import START_TIME, parse_kuwait_time


@pytest.fixture
def attend_session(client, staff_client, create_activity, create_session, clock):
    async def attend_session(start, category="sports", duration_min=90):
        starts_at = parse_kuwait_time(start)
        clock.freeze_time(starts_at - timedelta(minutes=45))
        activity = await create_activity(category=category)
        session = await create_session(
            activity, starts_at=starts_at, duration_min=duration_min, price_fils=0
        )
        await post_scans(staff_client, build_scan(read_json(await post_booking(client, session))))
        clock.freeze_time(START_TIME)

    return attend_session


async def fetch_progress(client):
    return read_json(await client.get("/progress"))


@pytest.mark.usefixtures("open_booking")
async def test_unscanned_booking_does_not_count(client):
    progress = await fetch_progress(client)

    assert (progress["sessionCount"], progress["streakWeeks"], progress["categories"]) == (0, 0, [])


async def test_two_bookings_of_one_session_count_once(
    client, staff_client, open_session, open_booking, create_booking
):
    second_booking = await create_booking(open_session)
    await post_scans(staff_client, build_scan(open_booking), build_scan(second_booking))

    progress = await fetch_progress(client)

    assert (progress["sessionCount"], progress["hours"]) == (1, 1.5)


async def test_categories_are_ordered_by_session_count(client, attend_session):
    await attend_session("2027-01-04 18:00", "art", duration_min=225)
    await attend_session("2027-01-05 18:00")
    await attend_session("2027-01-06 18:00")

    assert (await fetch_progress(client))["categories"] == [
        {"category": "sports", "sessionCount": 2, "hours": 3},
        {"category": "art", "sessionCount": 1, "hours": 3.75},
    ]


async def test_months_are_last_six_in_kuwait(client, attend_session):
    await attend_session("2026-07-31 23:30")
    await attend_session("2026-08-01 00:30")
    await attend_session("2027-01-01 00:30")

    months = (await fetch_progress(client))["months"]

    assert months[0]["month"] == "2026-08-01"
    assert [month["sessionCount"] for month in months] == [1, 0, 0, 0, 0, 1]


@pytest.mark.parametrize(
    ("starts", "expected"),
    [
        pytest.param(
            ["2027-01-08 23:30", "2027-01-09 00:30"], (2, True), id="saturday-starts-week"
        ),
        pytest.param(["2027-01-01 18:00", "2027-01-02 18:00"], (2, False), id="current-week-empty"),
        pytest.param(["2027-01-01 18:00", "2027-01-09 18:00"], (1, True), id="one-week-gap"),
        pytest.param(["2027-01-01 18:00"], (0, False), id="last-week-empty"),
    ],
)
async def test_streak_counts_consecutive_weeks(client, attend_session, starts, expected):
    for start in starts:
        await attend_session(start)

    progress = await fetch_progress(client)

    assert (progress["streakWeeks"], progress["hasAttendedThisWeek"]) == expected
