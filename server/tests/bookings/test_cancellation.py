from datetime import timedelta

import pytest

from tests.support.requests import get_refusal, list_items, post_cancellation, read_json
from yamaa.checkout.jobs import process_refunds
from yamaa.models.audit import AuditEntry
from yamaa.models.bookings import Reminder
from yamaa.models.catalog import ActivitySession


async def test_booking_states_what_cancelling_returns(create_booking):
    assert (await create_booking(qty=2))["cancellationReturn"] == {
        "refundFils": 10_000,
        "refundMethod": "knet",
        "credits": 0,
        "packageExtendedUntil": None,
    }


@pytest.mark.parametrize(
    ("starts_in", "expected"),
    [
        (timedelta(hours=24), None),
        (timedelta(hours=24, seconds=-1), (409, "cancellation_window_closed")),
    ],
)
async def test_cancellation_closes_24_hours_before_start(
    client, create_session, create_booking, starts_in, expected
):
    booking = await create_booking(await create_session(starts_in=starts_in))

    assert get_refusal(await post_cancellation(client, booking)) == expected


async def test_cancellation_voids_ticket(client, create_booking):
    booking = read_json(await post_cancellation(client, await create_booking()))

    assert booking["ticket"] is None


async def test_cancellation_frees_places(client, create_booking, get_row):
    await post_cancellation(client, await create_booking(qty=2))

    assert (await get_row(ActivitySession)).booked == 0


async def test_cancellation_removes_only_its_reminder(client, create_booking, get_row):
    other_booking = await create_booking()

    await post_cancellation(client, await create_booking())

    assert str((await get_row(Reminder)).booking_id) == other_booking["id"]


async def test_cancelled_tab_shows_completed_refund(client, create_booking, context):
    await post_cancellation(client, await create_booking())

    await process_refunds(context)

    [booking] = await list_items(client, "/bookings", tab="cancelled")
    assert (booking["status"], booking["refund"]["status"]) == ("refunded", "succeeded")


async def test_repeated_cancellation_changes_nothing(client, create_booking):
    booking = read_json(await post_cancellation(client, await create_booking()))

    assert read_json(await post_cancellation(client, booking)) == booking


async def test_booking_of_another_user_returns_404(create_client, create_booking):
    response = await post_cancellation(await create_client(), await create_booking())

    assert get_refusal(response) == (404, "not_found")


async def test_cancellation_and_refund_are_audited(client, user, create_booking, list_rows):
    await post_cancellation(client, await create_booking())

    entries = await list_rows(AuditEntry, actor_id=user.id)

    assert sorted(entry.action for entry in entries) == ["booking_cancelled", "refund_changed"]
