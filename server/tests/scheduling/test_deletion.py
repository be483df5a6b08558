from datetime import timedelta

import pytest

from yamaa.models.catalog import ActivitySession

pytestmark = pytest.mark.parametrize(
    "path", ["/staff/sessions/{session.id}", "/staff/activities/{session.activity_id}"]
)


async def test_abandoned_hold_allows_deletion(
    staff_client, create_session, create_hold, clock, list_rows, path
):
    session = await create_session()
    await create_hold(session)
    clock.advance_time(timedelta(minutes=10))

    response = await staff_client.delete(path.format(session=session))

    assert (response.status_code, await list_rows(ActivitySession)) == (204, [])


@pytest.mark.parametrize("price_fils", [5000, 0], ids=["held", "confirmed"])
async def test_booking_prevents_deletion(
    staff_client, create_session, create_hold, path, price_fils
):
    session = await create_session(price_fils=price_fils)
    await create_hold(session)

    assert (await staff_client.delete(path.format(session=session))).status_code == 409


async def test_payment_attempt_prevents_deletion(
    staff_client, create_session, create_payment, clock, path
):
    session = await create_session()
    await create_payment(session)
    clock.advance_time(timedelta(minutes=10))

    assert (await staff_client.delete(path.format(session=session))).status_code == 409
