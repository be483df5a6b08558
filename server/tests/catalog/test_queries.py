from datetime import date, timedelta
from uuid import uuid4

import pytest

from tests.support.requests import get_ids, get_refusal, read_json
from tests.support.times import parse_kuwait_time


async def get_detail(client, activity):
    return read_json(await client.get(f"/activities/{activity.id}"))


async def test_detail_lists_only_upcoming_sessions_in_order(
    guest_client, create_activity, create_session
):
    activity = await create_activity()
    later_session = await create_session(activity, timedelta(days=2))
    sooner_session = await create_session(activity, timedelta(days=1))
    await create_session(activity, timedelta())
    await create_session(activity, status="cancelled")

    detail = await get_detail(guest_client, activity)

    assert get_ids(detail["sessions"]) == [sooner_session.id, later_session.id]


async def test_detail_includes_coach(guest_client, create_activity, create_coach):
    coach = await create_coach(name_en="Coach Dalal")

    detail = await get_detail(guest_client, await create_activity(coach_id=coach.id))

    assert detail["coach"]["nameEn"] == "Coach Dalal"


async def test_detail_reports_audience_restriction(create_client, create_activity, create_session):
    activity = await create_activity(audience="women")
    await create_session(activity)

    detail = await get_detail(await create_client(gender="male"), activity)

    restriction = detail["sessions"][0]["restriction"]
    assert (restriction["code"], restriction["params"]) == (
        "audience_mismatch",
        {"context": "women"},
    )


async def test_guest_sees_no_restriction(guest_client, create_activity, create_session):
    activity = await create_activity(audience="women", age_min=18)
    await create_session(activity)

    assert (await get_detail(guest_client, activity))["sessions"][0]["restriction"] is None


async def test_age_restriction_ends_on_birthday(create_client, create_activity, create_session):
    activity = await create_activity(age_min=16)
    await create_session(activity, starts_at=parse_kuwait_time("2027-01-31 23:30"))
    await create_session(activity, starts_at=parse_kuwait_time("2027-02-01 00:30"))

    detail = await get_detail(await create_client(dob=date(2011, 2, 1)), activity)

    assert [bool(session["restriction"]) for session in detail["sessions"]] == [True, False]


async def test_unknown_activity_returns_404(guest_client):
    assert get_refusal(await guest_client.get(f"/activities/{uuid4()}")) == (404, "not_found")


async def test_unpublished_activity_returns_404(client, create_activity):
    activity = await create_activity(published=False)

    assert get_refusal(await client.get(f"/activities/{activity.id}")) == (404, "not_found")


async def test_booker_sees_unpublished_activity_without_sessions(
    client, create_activity, create_session, create_booking, update_row
):
    activity = await create_activity()
    await create_booking(await create_session(activity))

    await update_row(activity, published=False)

    assert (await get_detail(client, activity))["sessions"] == []


async def test_areas_have_search_aliases(guest_client):
    areas_by_id = {area["id"]: area for area in read_json(await guest_client.get("/areas"))}

    assert "Hawally" in areas_by_id["hawalli"]["aliases"]


async def test_search_index_has_published_activities_and_coaches(
    guest_client, create_activity, create_coach
):
    coach = await create_coach()
    activity = await create_activity()
    await create_activity(published=False)

    index = read_json(await guest_client.get("/search-index"))

    assert (get_ids(index["activities"]), get_ids(index["coaches"])) == ([activity.id], [coach.id])


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [("/activities", 1), ("/activities/{id}", 2), ("/search-index", 3), ("/areas", 1)],
)
async def test_query_count_is_fixed(
    guest_client, create_coach, create_activity, create_session, count_queries, path, expected_count
):
    for area_id in ("salmiya", "mishref", "sharq"):
        activity = await create_activity(area_id=area_id, coach_id=(await create_coach()).id)
        await create_session(activity)
        await create_session(activity)

    assert await count_queries(guest_client, path.format(id=activity.id)) == expected_count
