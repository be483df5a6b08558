import pytest

from tests.support.requests import get_ids, get_refusal, read_json

NO_FAVOURITES = {"activities": [], "coaches": []}
NO_IDS = {"activityIds": [], "coachIds": []}


@pytest.fixture
async def saved_activity(client, create_activity):
    activity = await create_activity()
    (await client.put(f"/favourites/activity/{activity.id}")).raise_for_status()
    return activity


@pytest.fixture
async def saved_coach(client, create_coach):
    coach = await create_coach()
    (await client.put(f"/favourites/coach/{coach.id}")).raise_for_status()
    return coach


async def assert_no_favourites(client):
    assert read_json(await client.get("/favourites")) == NO_FAVOURITES
    assert read_json(await client.get("/favourites/ids")) == NO_IDS


async def test_adding_is_idempotent(client, saved_activity, saved_coach):
    response = await client.put(f"/favourites/activity/{saved_activity.id}")

    assert response.status_code == 204
    assert read_json(await client.get("/favourites/ids")) == {
        "activityIds": [str(saved_activity.id)],
        "coachIds": [str(saved_coach.id)],
    }


async def test_removing_is_idempotent(client, saved_coach):
    await client.delete(f"/favourites/coach/{saved_coach.id}")

    response = await client.delete(f"/favourites/coach/{saved_coach.id}")

    assert response.status_code == 204
    await assert_no_favourites(client)


async def test_saved_coach_is_listed(client, saved_coach):
    assert get_ids(read_json(await client.get("/favourites"))["coaches"]) == [saved_coach.id]


async def test_card_shows_next_session_with_room(client, saved_activity, create_session):
    await create_session(saved_activity, booked=8)
    session = await create_session(saved_activity)

    [card] = read_json(await client.get("/favourites"))["activities"]

    assert card["session"]["id"] == str(session.id)


async def test_activity_without_sessions_is_listed(client, saved_activity):
    [card] = read_json(await client.get("/favourites"))["activities"]

    assert (card["activity"]["id"], card["session"]) == (str(saved_activity.id), None)


async def test_unpublished_activity_is_hidden(client, saved_activity, update_row):
    await update_row(saved_activity, published=False)

    await assert_no_favourites(client)


async def test_deleted_activity_is_removed(client, staff_client, saved_activity):
    await staff_client.delete(f"/staff/activities/{saved_activity.id}")

    await assert_no_favourites(client)


@pytest.mark.usefixtures("saved_activity", "saved_coach")
async def test_favourites_are_private(create_client):
    await assert_no_favourites(await create_client())


async def test_draft_cannot_be_saved(client, create_activity):
    activity = await create_activity(published=False)

    assert get_refusal(await client.put(f"/favourites/activity/{activity.id}")) == (
        404,
        "not_found",
    )
