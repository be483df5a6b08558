from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.images import encode_image, post_image
from tests.support.requests import IDEMPOTENCY_KEY, get_ids, get_refusal, read_json
from tests.support.staff_requests import post_activity, post_sessions


async def list_catalog(client, **params):
    return read_json(await client.get("/staff/activities", params=params))["items"]


async def test_published_activity_reaches_home(staff_client, guest_client):
    activity = read_json(await post_activity(staff_client))
    await post_sessions(staff_client, activity["id"], capacity=2)

    await staff_client.post(f"/staff/activities/{activity['id']}/publish")

    [card] = read_json(await guest_client.get("/activities"))["items"]
    assert (card["spotsLeft"], card["priceFils"]) == (2, 5000)


async def test_new_activity_is_hidden_from_guests(staff_client, guest_client):
    activity = read_json(await post_activity(staff_client))

    assert (await guest_client.get(f"/activities/{activity['id']}")).status_code == 404


async def test_staff_preview_draft_with_sessions(staff_client, create_activity, create_session):
    session = await create_session(await create_activity(published=False))

    preview = read_json(await staff_client.get(f"/activities/{session.activity_id}"))

    assert get_ids(preview["sessions"]) == [session.id]


@pytest.mark.parametrize("field", ["titleEn", "titleAr"])
async def test_publishing_names_missing_title(staff_client, field):
    activity = read_json(await post_activity(staff_client, **{field: " \u200f"}))

    response = await staff_client.post(f"/staff/activities/{activity['id']}/publish")

    assert (response.json()["code"], response.json()["fields"]) == ("title_required", [field])


async def test_unpublishing_keeps_ticket(staff_client, client, create_session, create_booking):
    session = await create_session()
    booking = await create_booking(session)

    response = await staff_client.post(f"/staff/activities/{session.activity_id}/unpublish")

    assert read_json(response)["published"] is False
    assert read_json(await client.get(f"/bookings/{booking['id']}")) == booking


@pytest.mark.parametrize(
    ("overrides", "expected_code", "expected_fields"),
    [
        ({"titleEn": "", "titleAr": ""}, "title_required", ["titleEn"]),
        ({"titleEn": "a" * 121}, "validation_failed", ["titleEn"]),
        ({"descAr": "ب" * 4001}, "validation_failed", ["descAr"]),
        ({"lat": 48.08, "lng": 29.34}, "pin_outside_kuwait", ["lat", "lng"]),
        ({"lat": "NaN", "lng": 48}, "pin_outside_kuwait", ["lat", "lng"]),
        ({"lat": 29.34}, "validation_failed", ["lat", "lng"]),
        ({"areaId": "atlantis"}, "validation_failed", ["areaId"]),
        ({"coachId": str(uuid4())}, "validation_failed", ["coachId"]),
        ({"images": ["0" * 32]}, "image_missing", ["images"]),
        ({"images": ["../photo"]}, "validation_failed", ["images"]),
        ({"images": [str(digit) * 32 for digit in range(9)]}, "validation_failed", ["images"]),
    ],
)
async def test_invalid_input_names_its_fields(
    staff_client, overrides, expected_code, expected_fields
):
    refusal = (await post_activity(staff_client, **overrides)).json()

    assert (refusal["code"], refusal["fields"]) == (expected_code, expected_fields)


@pytest.mark.parametrize(
    "overrides", [{"titleEn": "a" * 120}, {"descAr": "ب" * 4000}, {"lat": 28.817, "lng": 48.776}]
)
async def test_input_at_limit_is_saved(staff_client, overrides):
    activity = read_json(await post_activity(staff_client, **overrides))

    assert {field: activity[field] for field in overrides} == overrides


async def test_description_keeps_line_breaks(staff_client):
    activity = read_json(await post_activity(staff_client, descEn="One \r\n\r\nTwo\0\n"))

    assert activity["descEn"] == "One\n\nTwo"


async def test_8_images_keep_their_order(staff_client):
    contents = [encode_image(size=(width, 10)) for width in range(10, 18)]
    keys = [read_json(await post_image(staff_client, content))["key"] for content in contents]

    activity = read_json(await post_activity(staff_client, images=keys))

    assert [image["key"] for image in activity["images"]] == keys


async def test_idempotency_key_with_other_input_is_refused(staff_client):
    await post_activity(staff_client, IDEMPOTENCY_KEY)

    response = await post_activity(staff_client, IDEMPOTENCY_KEY, titleEn="Other")

    assert get_refusal(response) == (409, "idempotency_key_reused")


@pytest.mark.parametrize("search", ["GAMES cafe", "العاب", "لَوحيّه", "ألعـــاب", "Hawally", "١٠٠%"])
async def test_search_finds_activity(staff_client, create_activity, search):
    await create_activity(title_en="100 laps")
    activity = await create_activity(
        title_en="Café games 100%", title_ar="ألعاب لوحية", area_id="hawalli"
    )

    assert get_ids(await list_catalog(staff_client, search=search)) == [activity.id]


@pytest.mark.parametrize("published", [True, False])
async def test_list_filters_by_state(staff_client, create_activity, published):
    await create_activity(published=not published)
    activity = await create_activity(published=published)

    assert get_ids(await list_catalog(staff_client, published=published)) == [activity.id]


async def test_list_counts_upcoming_sessions(staff_client, create_activity, create_session):
    activity = await create_activity()
    await create_session(activity, starts_in=timedelta(days=-1))
    await create_session(activity, starts_in=timedelta(days=1))

    [listing] = await list_catalog(staff_client)

    assert (listing["upcomingSessionCount"], listing["nextStartsAt"]) == (1, "2027-01-12T09:00:00Z")
