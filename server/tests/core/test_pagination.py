import pytest

from tests.support.requests import get_refusal


@pytest.mark.parametrize(("limit", "expected_status"), [(0, 422), (1, 200), (100, 200), (101, 422)])
async def test_page_size_is_between_1_and_100(guest_client, limit, expected_status):
    response = await guest_client.get("/activities", params={"limit": limit})

    assert response.status_code == expected_status


@pytest.mark.parametrize("cursor", ["a", "bm90LWpzb24=", "WzEsMl0=", "مؤشر"])
async def test_invalid_cursor_is_refused(guest_client, cursor):
    response = await guest_client.get("/activities", params={"cursor": cursor})

    assert get_refusal(response) == (422, "validation_failed")
