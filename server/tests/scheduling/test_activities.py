from datetime import date, timedelta

import pytest

from tests.support.requests import get_refusal, read_json
from tests.support.staff_requests import put_activity

EXCLUDED = (409, "booker_excluded")


@pytest.fixture
async def activity(create_activity):
    return await create_activity()


async def test_stale_edit_is_refused(staff_client, activity):
    await put_activity(staff_client, activity, titleEn="First")

    response = await put_activity(staff_client, activity, titleEn="Second")

    assert get_refusal(response) == (409, "edit_conflict")


async def test_retried_edit_succeeds(staff_client, activity):
    first_response = await put_activity(staff_client, activity, areaId="sharq")

    second_response = await put_activity(staff_client, activity, areaId="sharq")

    assert read_json(second_response) == read_json(first_response)


async def test_published_activity_keeps_both_titles(staff_client, activity):
    response = await put_activity(staff_client, activity, titleAr="")

    assert get_refusal(response) == (422, "title_required")


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"audience": "women"}, None),
        ({"audience": "men"}, EXCLUDED),
        ({"ageMin": 18}, None),
        ({"ageMin": 19}, EXCLUDED),
    ],
)
async def test_edit_cannot_exclude_booker(
    staff_client, activity, create_client, create_session, create_hold, overrides, expected
):
    buyer = await create_client(dob=date(2009, 1, 14))
    await create_hold(await create_session(activity), buyer=buyer)

    assert get_refusal(await put_activity(staff_client, activity, **overrides)) == expected


async def test_ended_session_does_not_restrict_audience(
    staff_client, activity, create_session, create_booking, clock
):
    await create_booking(await create_session(activity))
    clock.advance_time(timedelta(days=4))

    assert (await put_activity(staff_client, activity, audience="men")).is_success


async def test_overdue_hold_does_not_restrict_audience(
    staff_client, activity, create_session, create_hold, clock
):
    await create_hold(await create_session(activity))
    clock.advance_time(timedelta(minutes=10))

    assert (
        read_json(await put_activity(staff_client, activity, audience="men"))["audience"] == "men"
    )
