from datetime import timedelta

import pytest

from tests.support.requests import get_refusal, post_booking


@pytest.fixture
def create_holds(create_hold):
    async def create_holds(hold_count):
        for _ in range(hold_count):
            await create_hold()

    return create_holds


@pytest.fixture
def create_expired_holds(create_hold, clock):
    async def create_expired_holds(hold_count):
        for _ in range(hold_count):
            await create_hold()
            clock.advance_time(timedelta(minutes=10))

    return create_expired_holds


@pytest.mark.parametrize(("qty", "expected"), [(4, None), (5, (409, "place_limit_exceeded"))])
async def test_user_has_at_most_ten_places_in_session(
    client, create_session, create_booking, qty, expected
):
    session = await create_session(capacity=30)
    await create_booking(session, qty=6)

    assert get_refusal(await post_booking(client, session, qty)) == expected


async def test_places_in_another_session_do_not_count(client, create_session, create_booking):
    await create_booking(qty=6)

    response = await post_booking(client, await create_session(capacity=10), qty=10)

    assert response.status_code == 201


@pytest.mark.parametrize(("hold_count", "expected"), [(2, None), (3, (409, "hold_limit_exceeded"))])
async def test_user_has_at_most_three_holds(
    client, create_session, create_holds, hold_count, expected
):
    await create_holds(hold_count)

    assert get_refusal(await post_booking(client, await create_session())) == expected


async def test_hold_can_be_replaced_at_hold_limit(
    client, create_session, create_hold, create_holds
):
    session = await create_session()
    await create_hold(session)
    await create_holds(2)

    assert (await post_booking(client, session, qty=2)).status_code == 201


async def test_free_booking_ignores_hold_limit(client, create_session, create_holds):
    await create_holds(3)

    assert (await post_booking(client, await create_session(price_fils=0))).status_code == 201


@pytest.mark.parametrize(
    ("hold_count", "expected"), [(9, None), (10, (429, "expired_hold_limit_exceeded"))]
)
async def test_user_may_let_ten_holds_expire_per_day(
    client, create_session, create_expired_holds, hold_count, expected
):
    await create_expired_holds(hold_count)

    assert get_refusal(await post_booking(client, await create_session())) == expected


@pytest.mark.parametrize(("seconds_early", "expected_status"), [(1, 429), (0, 201)])
async def test_expired_hold_limit_ends_at_retry_after(
    client, create_session, create_expired_holds, clock, seconds_early, expected_status
):
    session = await create_session()
    await create_expired_holds(10)
    retry_after_seconds = int((await post_booking(client, session)).headers["Retry-After"])

    clock.advance_time(timedelta(seconds=retry_after_seconds - seconds_early))

    assert (await post_booking(client, session)).status_code == expected_status
