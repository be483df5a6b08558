import asyncio

import pytest
from sqlalchemy import text

from tests.support.requests import IDEMPOTENCY_KEY, count_statuses, post_booking
from tests.support.staff_requests import (
    post_activity,
    post_coach,
    post_sessions,
    put_activity,
    put_role,
    put_session,
)
from yamaa.core.database import lock_row
from yamaa.models.bookings import Booking
from yamaa.models.catalog import Activity, ActivitySession, Coach
from yamaa.models.users import Role, User

LOCK_WAIT_TIMEOUT_SECONDS = 10
COUNT_LOCK_WAITERS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_for_lock_waiters(context, waiter_count):
    async with (
        asyncio.timeout(LOCK_WAIT_TIMEOUT_SECONDS),
        context.create_db_session() as db_session,
    ):
        while await db_session.scalar(COUNT_LOCK_WAITERS) < waiter_count:
            # pg_stat_activity is constant within a transaction.
            await db_session.rollback()


async def race_for_session_lock(context, session, *requests):
    """Queue requests on the lock of session, in order, then release it and return the statuses."""
    tasks = []
    async with context.create_db_session.begin() as db_session:
        await lock_row(db_session, ActivitySession, session.id)
        for request in requests:
            tasks.append(asyncio.create_task(request))
            await wait_for_lock_waiters(context, len(tasks))
    return [response.status_code for response in await asyncio.gather(*tasks)]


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
    statuses = await race_for_session_lock(
        context, session, post_booking(client, session, qty=2), send_conflicting_edit()
    )

    assert statuses == [201, 409]


async def test_checkout_queued_behind_edit_books_nothing(
    context, client, session, send_conflicting_edit, list_rows
):
    await race_for_session_lock(
        context, session, send_conflicting_edit(), post_booking(client, session, qty=2)
    )

    assert await list_rows(Booking) == []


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
