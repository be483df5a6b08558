from datetime import timedelta

import pytest

from tests.support.requests import list_items, list_pages, post_cancellation, read_json


@pytest.fixture(autouse=True)
async def cancelled_bookings(client, create_booking, clock):
    bookings = [await create_booking() for _ in range(2)]
    for booking in bookings:
        clock.advance_time(timedelta(minutes=1))
        await post_cancellation(client, booking)
    return bookings


async def test_inbox_is_paged_newest_first(client, cancelled_bookings):
    pages = await list_pages(client, "/notifications", limit=1)

    expected_ids = [booking["id"] for booking in reversed(cancelled_bookings)]
    assert [item["bookingId"] for [item] in pages] == expected_ids


async def test_notifications_of_one_instant_are_newest_first(client, create_booking):
    bookings = [await create_booking() for _ in range(4)]
    for booking in bookings:
        await post_cancellation(client, booking)

    items = await list_items(client, "/notifications")

    expected_ids = [booking["id"] for booking in reversed(bookings)]
    assert [item["bookingId"] for item in items[:4]] == expected_ids


async def test_text_uses_current_language(client):
    await client.patch("/me", json={"language": "ar"})

    assert (await list_items(client, "/notifications"))[0]["title"] == "تم إلغاء الحجز"


async def test_only_selected_notification_is_marked_read(client):
    [newest, _] = await list_items(client, "/notifications")

    await client.post("/notifications/read", json={"ids": [newest["id"]]})

    assert [item["isRead"] for item in await list_items(client, "/notifications")] == [True, False]


async def test_null_selection_marks_all_read(client):
    assert read_json(await client.post("/notifications/read", json={"ids": None})) == {"count": 0}


async def test_other_user_has_empty_inbox(staff_client):
    assert await list_items(staff_client, "/notifications") == []


async def test_other_user_cannot_mark_read(client, staff_client):
    ids = [item["id"] for item in await list_items(client, "/notifications")]

    await staff_client.post("/notifications/read", json={"ids": ids})

    assert read_json(await client.get("/notifications/unread-count")) == {"count": 2}
