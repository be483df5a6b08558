import pytest

from tests.support.requests import post_cancellation
from tests.support.times import START_TIME
from yamaa.models.catalog import ActivitySession


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"held_count": 0}, "its bookings and offers give 0 and 2"),
        ({"waitlist_count": 0}, "but it has 2 open entries"),
        ({"capacity": 3}, "waits for 1 places that are free"),
        ({"status": "cancelled"}, "is offered in a cancelled session"),
        ({"starts_at": START_TIME}, "its offer outlasts the sale"),
    ],
)
async def test_violation_is_reported(
    client,
    full_booking,
    create_waiting_client,
    get_row,
    update_row,
    list_violations,
    values,
    expected_message,
):
    await create_waiting_client(qty=2)
    await create_waiting_client(qty=1)
    await post_cancellation(client, full_booking)

    await update_row(await get_row(ActivitySession), **values)

    assert expected_message in "\n".join(await list_violations())
