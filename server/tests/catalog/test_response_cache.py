import pytest

from tests.support.requests import get_ids, read_json


@pytest.fixture
async def coach(create_coach):
    return await create_coach()


@pytest.fixture
async def activity(create_activity):
    return await create_activity()


@pytest.fixture(autouse=True)
async def first_response(guest_client, coach, activity):
    """Fills both caches."""
    await guest_client.get("/coaches")
    return await guest_client.get("/search-index")


async def revalidate_index(client, response):
    return await client.get("/search-index", headers={"If-None-Match": response.headers["ETag"]})


@pytest.mark.parametrize("path", ["/search-index", "/coaches"])
async def test_repeated_request_reads_only_revision(guest_client, count_queries, path):
    assert await count_queries(guest_client, path) == 1


async def test_current_etag_returns_304(guest_client, first_response):
    assert (await revalidate_index(guest_client, first_response)).status_code == 304


async def test_outdated_etag_returns_new_content(
    guest_client, first_response, activity, update_row
):
    await update_row(activity, published=False)

    assert read_json(await revalidate_index(guest_client, first_response))["activities"] == []


@pytest.mark.parametrize("path", ["/search-index", "/coaches"])
async def test_coach_update_invalidates_cache(guest_client, coach, update_row, path):
    await update_row(coach, name_en="Renamed coach")

    assert "Renamed coach" in (await guest_client.get(path)).text


async def test_insert_invalidates_cache(guest_client, create_coach):
    new_coach = await create_coach()

    assert new_coach.id in get_ids(read_json(await guest_client.get("/coaches")))


async def test_delete_invalidates_cache(guest_client, staff_client, activity):
    await staff_client.delete(f"/staff/activities/{activity.id}")

    assert read_json(await guest_client.get("/search-index"))["activities"] == []


async def test_client_without_gzip_gets_plain_content(guest_client, first_response):
    response = await guest_client.get("/search-index", headers={"Accept-Encoding": "identity"})

    assert "Content-Encoding" not in response.headers
    assert response.content == first_response.content
