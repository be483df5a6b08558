from datetime import timedelta

import pytest

from tests.support.requests import get_ids, get_refusal, read_json
from tests.support.staff_requests import post_coach, put_coach


async def test_created_coach_is_listed(staff_client, guest_client):
    coach = read_json(await post_coach(staff_client))

    assert get_ids(read_json(await guest_client.get("/coaches"))) == get_ids([coach])


async def test_edit_reaches_profile(staff_client, guest_client, create_coach):
    coach = await create_coach()

    await put_coach(staff_client, coach, bioEn="Ten years on court.")

    assert (
        read_json(await guest_client.get(f"/coaches/{coach.id}"))["bioEn"] == "Ten years on court."
    )


async def test_stale_edit_is_refused(staff_client, create_coach):
    coach = await create_coach()
    await put_coach(staff_client, coach, bioEn="First")

    assert get_refusal(await put_coach(staff_client, coach, bioEn="Second")) == (
        409,
        "edit_conflict",
    )


async def test_photo_must_be_uploaded(staff_client):
    assert get_refusal(await post_coach(staff_client, photo="0" * 32)) == (422, "image_missing")


async def test_profile_lists_only_own_sessions_on_sale(
    guest_client, create_coach, create_activity, create_session
):
    coach = await create_coach()
    activity = await create_activity(coach_id=coach.id)
    session = await create_session(activity)
    await create_session(activity, starts_in=timedelta(days=-1))
    await create_session(await create_activity(coach_id=coach.id, published=False))
    await create_session()

    profile = read_json(await guest_client.get(f"/coaches/{coach.id}"))

    assert get_ids(profile["sessions"]) == [session.id]


@pytest.mark.parametrize(("field", "max_length"), [("nameEn", 120), ("bioEn", 4000)])
@pytest.mark.parametrize(("excess", "expected"), [(0, None), (1, (422, "validation_failed"))])
async def test_text_length_is_limited(staff_client, field, max_length, excess, expected):
    response = await post_coach(staff_client, **{field: "a" * (max_length + excess)})

    assert get_refusal(response) == expected
