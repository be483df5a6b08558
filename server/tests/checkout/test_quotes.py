from datetime import timedelta

import pytest

from tests.support.requests import get_refusal, read_json
from yamaa.models.payments import PaymentMethod


async def get_quote(client, session, qty=1):
    return await client.get("/quote", params={"sessionId": str(session.id), "qty": qty})


async def test_total_is_price_times_qty(client, create_session):
    quote = read_json(await get_quote(client, await create_session(price_fils=2750), qty=3))

    assert (quote["totalFils"], quote["refusal"]) == (8250, None)


async def test_quote_reports_refusal(client, create_session):
    session = await create_session(capacity=2, booked=2)

    assert read_json(await get_quote(client, session))["refusal"]["code"] == "session_full"


async def test_max_qty_includes_own_hold(client, create_session, create_hold):
    session = await create_session(capacity=3)
    await create_hold(session, qty=2)

    assert read_json(await get_quote(client, session))["maxQty"] == 3


async def test_max_qty_excludes_own_booked_places(client, create_session, create_booking):
    session = await create_session(capacity=30)
    await create_booking(session, qty=4)

    assert read_json(await get_quote(client, session))["maxQty"] == 6


async def test_overdue_hold_does_not_reduce_spots_left(
    create_client, create_session, create_hold, clock
):
    session = await create_session(capacity=1)
    await create_hold(session)
    clock.advance_time(timedelta(minutes=11))

    quote = read_json(await get_quote(await create_client(), session))

    assert quote["session"]["spotsLeft"] == 1


@pytest.mark.parametrize(
    ("starts_in", "expected_deadline"),
    [(timedelta(hours=24), "2027-01-11T09:00:00Z"), (timedelta(hours=24, seconds=-1), None)],
)
async def test_cancellation_closes_24_hours_before_start(
    client, create_session, starts_in, expected_deadline
):
    quote = read_json(await get_quote(client, await create_session(starts_in=starts_in)))

    assert quote["cancellableUntil"] == expected_deadline


async def test_quote_offers_only_configured_methods(client, create_session, remove_gateways):
    remove_gateways(PaymentMethod.CARD)

    assert read_json(await get_quote(client, await create_session()))["paymentMethods"] == ["knet"]


async def test_quote_for_unpublished_activity_returns_404(client, create_activity, create_session):
    session = await create_session(await create_activity(published=False))

    assert get_refusal(await get_quote(client, session)) == (404, "not_found")
