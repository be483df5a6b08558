from datetime import timedelta

import pytest

from tests.support.requests import get_refusal, read_json
from tests.support.staff_requests import post_payment_action
from yamaa.checkout.jobs import process_refunds


@pytest.fixture
async def payment_id(payment_with_queued_refund, gateway, context):
    """A payment whose refund call has just timed out."""
    gateway.transactions[payment_with_queued_refund["reference"]].refund_outcome = None
    await process_refunds(context)
    return payment_with_queued_refund["id"]


@pytest.mark.usefixtures("payment_id")
@pytest.mark.parametrize(("age_seconds", "expected_count"), [(119, 0), (120, 1)])
async def test_schedule_counts_refund_after_two_minutes(
    staff_client, clock, age_seconds, expected_count
):
    clock.advance_time(timedelta(seconds=age_seconds))

    schedule = read_json(await staff_client.get("/staff/schedule?day=2027-01-11"))

    assert schedule["attentionCount"] == expected_count


async def test_refund_cannot_be_resolved_while_its_call_may_be_running(staff_client, payment_id):
    response = await post_payment_action(
        staff_client, payment_id, "refund/resolve", wasRefunded=False
    )

    assert get_refusal(response) == (409, "payment_action_unavailable")


async def test_unknown_refund_cannot_be_retried(staff_client, payment_id, clock):
    clock.advance_time(timedelta(minutes=2))

    response = await post_payment_action(staff_client, payment_id, "refund/retry")

    assert get_refusal(response) == (409, "payment_action_unavailable")


@pytest.mark.parametrize(
    ("was_refunded", "expected"),
    [(True, ("refunded", "succeeded")), (False, ("captured", "failed"))],
)
async def test_resolution_is_recorded(staff_client, payment_id, clock, was_refunded, expected):
    clock.advance_time(timedelta(minutes=2))

    response = await post_payment_action(
        staff_client, payment_id, "refund/resolve", wasRefunded=was_refunded
    )

    payment = read_json(response)
    assert (payment["status"], payment["refund"]["status"]) == expected
