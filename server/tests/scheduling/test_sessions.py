from datetime import timedelta

import pytest

from tests.support.requests import get_refusal, read_json
from tests.support.staff_requests import put_session
from yamaa.models.audit import AuditEntry
from yamaa.models.catalog import SessionStatus
from yamaa.models.payments import Refund


@pytest.fixture
async def session(create_session):
    return await create_session()


async def test_stale_edit_is_refused(staff_client, session):
    await put_session(staff_client, session, capacity=9)

    assert get_refusal(await put_session(staff_client, session, capacity=7)) == (
        409,
        "edit_conflict",
    )


async def test_sale_does_not_make_edit_stale(staff_client, session, create_booking):
    await create_booking(session, qty=4)

    assert read_json(await put_session(staff_client, session, capacity=4))["spotsLeft"] == 0


async def test_capacity_refusal_names_minimum(staff_client, session, create_booking, create_hold):
    await create_booking(session, qty=3)
    await create_hold(session)

    refusal = (await put_session(staff_client, session, capacity=3)).json()

    assert (refusal["code"], refusal["params"]) == ("capacity_below_taken", {"minimum": 4})


async def test_overdue_hold_does_not_limit_capacity(staff_client, session, create_hold, clock):
    await create_hold(session, qty=4)
    clock.advance_time(timedelta(minutes=10))

    assert read_json(await put_session(staff_client, session, capacity=1))["spotsLeft"] == 1


async def test_unsold_session_can_move(staff_client, session):
    response = await put_session(staff_client, session, day="2027-02-01", time="00:30")

    assert read_json(response)["startsAt"] == "2027-01-31T21:30:00Z"


async def test_session_cannot_move_to_past(staff_client, session):
    response = await put_session(staff_client, session, day="2027-01-10")

    assert get_refusal(response) == (422, "session_in_past")


async def test_late_capture_for_moved_session_is_refunded(
    staff_client, session, create_payment, complete_payment, clock, list_rows
):
    payment = await create_payment(session)
    clock.advance_time(timedelta(minutes=11))
    read_json(await put_session(staff_client, session, time="20:00"))

    await complete_payment(payment)

    assert len(await list_rows(Refund)) == 1


async def test_cancelled_session_cannot_be_edited(staff_client, create_session):
    session = await create_session(status=SessionStatus.CANCELLED)

    response = await put_session(staff_client, session, capacity=9)

    assert get_refusal(response) == (409, "session_not_editable")


async def test_only_price_change_is_audited(staff_client, staff_user, session, get_row):
    await put_session(staff_client, session, capacity=9)
    await put_session(staff_client, session, priceFils=6500, version=2)

    entry = await get_row(AuditEntry)
    assert (entry.actor_id, entry.action) == (staff_user.id, "price_changed")
    assert entry.details == {
        "activityId": str(session.activity_id),
        "sessionId": str(session.id),
        "oldPriceFils": 5000,
        "newPriceFils": 6500,
    }
