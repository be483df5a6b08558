import asyncio

import pytest

from tests.support.locks import race_for_session_lock
from tests.support.requests import IDEMPOTENCY_KEY, count_statuses, get_refusal, post_booking
from tests.support.staff_requests import (
    post_activity,
    post_coach,
    post_sessions,
    put_activity,
    put_role,
    put_session,
)
from yamaa.models.bookings import Booking
from yamaa.models.catalog import Activity, ActivitySession, Coach
from yamaa.models.users import Role, User


@pytest.fixture
async def activity(create_activity):
    return await create_activity()


@pytest.fixture
async def session(create_session, activity):
    return await create_session(activity)


@pytest.fixture(params=["audience", "age", "capacity", "session_deletion", "activity_deletion"])
def send_conflicting_edit(request, staff_client, activity, session):
    """An edit that is incompatible with the default user's booking of 2 places."""
    return {
        "audience": lambda: put_activity(staff_client, activity, audience="men"),
        "age": lambda: put_activity(staff_client, activity, ageMin=60),
        "capacity": lambda: put_session(staff_client, session, capacity=1),
        "session_deletion": lambda: staff_client.delete(f"/staff/sessions/{session.id}"),
        "activity_deletion": lambda: staff_client.delete(f"/staff/activities/{activity.id}"),
    }[request.param]


async def test_edit_queued_behind_checkout_is_refused(
    context, client, session, send_conflicting_edit
):
    responses = await race_for_session_lock(
        context, session, post_booking(client, session, qty=2), send_conflicting_edit()
    )

    assert [response.status_code for response in responses] == [201, 409]


async def test_checkout_queued_behind_edit_books_nothing(
    context, client, session, send_conflicting_edit, list_rows
):
    await race_for_session_lock(
        context, session, send_conflicting_edit(), post_booking(client, session, qty=2)
    )

    assert await list_rows(Booking) == []


@pytest.mark.parametrize(
    "path", ["/staff/sessions/{0.id}/cancel", "/staff/activities/{0.activity_id}/unpublish"]
)
async def test_checkout_queued_behind_end_of_sales_is_refused(
    context, client, staff_client, session, path
):
    _, response = await race_for_session_lock(
        context, session, staff_client.post(path.format(session)), post_booking(client, session)
    )

    assert get_refusal(response) == (409, "sales_closed")


async def test_checkout_queued_behind_price_change_is_refused(
    context, client, staff_client, session
):
    price_change = put_session(staff_client, session, priceFils=9000)

    _, response = await race_for_session_lock(
        context, session, price_change, post_booking(client, session)
    )

    assert get_refusal(response) == (409, "price_changed")


async def test_one_of_concurrent_edits_is_saved(staff_client, activity):
    responses = await asyncio.gather(
        *(put_activity(staff_client, activity, titleEn=title) for title in "ABCD")
    )

    assert count_statuses(responses) == {200: 1, 409: 3}


async def test_concurrent_demotions_leave_one_staff_account(create_user, create_client, list_rows):
    users = [await create_user(role=Role.STAFF) for _ in range(6)]
    requests = [put_role(await create_client(user), user, "participant") for user in users]

    await asyncio.gather(*requests)

    assert len(await list_rows(User, role=Role.STAFF)) == 1


@pytest.mark.parametrize(("post_row", "model"), [(post_activity, Activity), (post_coach, Coach)])
async def test_retried_creation_makes_one_row(staff_client, list_rows, post_row, model):
    responses = await asyncio.gather(*(post_row(staff_client, IDEMPOTENCY_KEY) for _ in range(4)))

    assert count_statuses(responses) == {201: 4}
    assert len(await list_rows(model)) == 1


async def test_retried_repeat_makes_its_sessions_once(staff_client, activity, list_rows):
    repeat = {"weekdays": ["friday"], "until": "2027-01-29"}

    responses = await asyncio.gather(
        *(
            post_sessions(staff_client, activity.id, IDEMPOTENCY_KEY, repeat=repeat)
            for _ in range(4)
        )
    )

    assert count_statuses(responses) == {201: 4}
    assert len(await list_rows(ActivitySession)) == 3
