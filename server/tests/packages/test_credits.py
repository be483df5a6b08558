from datetime import timedelta

import pytest

from tests.support.requests import (
    fetch_booking,
    fetch_ownership,
    list_items,
    post_cancellation,
    post_package_booking,
    post_payment,
    read_json,
)
from yamaa.bookings.jobs import expire_holds


@pytest.fixture
def spend_credit(client, create_session):
    async def spend_credit(ownership, **session_overrides):
        session = await create_session(**session_overrides)
        return read_json(await post_package_booking(client, session, ownership))

    return spend_credit


@pytest.fixture
async def last_credit(buy_package):
    return await buy_package(credits=1)


@pytest.fixture
async def session(create_session):
    return await create_session()


@pytest.fixture
async def mixed_hold(client, session, last_credit):
    """A hold on two places: one covered by last_credit, and one to pay."""
    return read_json(await post_package_booking(client, session, last_credit, 2, 5000))


async def test_covered_booking_is_confirmed_without_payment(
    buy_package, spend_credit, get_credits_left
):
    ownership = await buy_package()

    booking = await spend_credit(ownership)

    assert (booking["status"], booking["amountFils"], booking["paymentId"]) == (
        "confirmed",
        0,
        None,
    )
    assert await get_credits_left(ownership) == 4


async def test_free_place_spends_no_credit(last_credit, spend_credit, get_credits_left):
    await spend_credit(last_credit, price_fils=0)

    assert await get_credits_left(last_credit) == 1


@pytest.mark.usefixtures("mixed_hold")
async def test_hold_takes_credit(client, last_credit):
    assert (await fetch_ownership(client, last_credit["id"]))["status"] == "used_up"


@pytest.mark.usefixtures("mixed_hold")
async def test_expiry_returns_credit(client, last_credit, clock, context):
    clock.advance_time(timedelta(minutes=10))

    await expire_holds(context)

    assert await fetch_ownership(client, last_credit["id"]) == last_credit


@pytest.mark.usefixtures("mixed_hold")
async def test_new_checkout_reuses_credit_of_replaced_hold(client, session, last_credit):
    booking = read_json(await post_package_booking(client, session, last_credit))

    assert (booking["status"], booking["creditsUsed"]) == ("confirmed", 1)


async def test_deleting_abandoned_hold_keeps_ledger_balanced(
    client, staff_client, session, mixed_hold, list_violations
):
    await post_cancellation(client, mixed_hold)

    response = await staff_client.delete(f"/staff/sessions/{session.id}")

    assert (response.status_code, await list_violations()) == (204, [])


async def test_cancellation_returns_credit_and_money(
    client, mixed_hold, last_credit, complete_payment, get_credits_left
):
    await complete_payment(read_json(await post_payment(client, mixed_hold["id"])))

    booking = read_json(await post_cancellation(client, mixed_hold))

    assert (booking["refund"]["status"], await get_credits_left(last_credit)) == ("queued", 1)


@pytest.fixture
async def payment_of_expired_hold(client, mixed_hold, clock, context):
    payment = read_json(await post_payment(client, mixed_hold["id"]))
    clock.advance_time(timedelta(minutes=12))
    await expire_holds(context)
    return payment


async def test_late_capture_takes_credit_again(
    client, payment_of_expired_hold, last_credit, complete_payment, get_credits_left
):
    await complete_payment(payment_of_expired_hold)

    booking = await fetch_booking(client, payment_of_expired_hold["bookingId"])
    assert (booking["status"], await get_credits_left(last_credit)) == ("confirmed", 0)


async def test_late_capture_is_refunded_if_credit_was_spent(
    client, payment_of_expired_hold, last_credit, complete_payment, spend_credit
):
    await spend_credit(last_credit)

    await complete_payment(payment_of_expired_hold)

    booking = await fetch_booking(client, payment_of_expired_hold["bookingId"])
    assert booking["refund"]["reason"] == "late_capture"


@pytest.mark.parametrize(
    ("valid_days", "expected"), [(6, "2027-01-18T20:59:59.999999Z"), (7, None)]
)
async def test_booking_announces_extension_under_seven_days(
    buy_package, spend_credit, valid_days, expected
):
    booking = await spend_credit(await buy_package(valid_days=valid_days))

    assert booking["cancellationReturn"]["packageExtendedUntil"] == expected


@pytest.mark.parametrize(("prefix", "expected_day"), [("", "2027-01-18"), ("/staff", "2027-01-20")])
async def test_only_staff_cancellation_extends_package_again(
    client, staff_client, buy_package, spend_credit, clock, prefix, expected_day
):
    ownership = await buy_package(valid_days=1)
    await post_cancellation(client, await spend_credit(ownership))
    clock.advance_time(timedelta(days=2))
    booking = await spend_credit(ownership)
    canceller = staff_client if prefix else client

    read_json(await canceller.post(f"{prefix}/bookings/{booking['id']}/cancel"))

    assert (await fetch_ownership(client, ownership["id"]))["expiresAt"].startswith(expected_day)


async def test_history_lists_each_change(client, buy_package, spend_credit, clock):
    ownership = await buy_package()
    clock.advance_time(timedelta(minutes=1))
    booking = await spend_credit(ownership)
    clock.advance_time(timedelta(minutes=1))
    await post_cancellation(client, booking)

    entries = await list_items(client, f"/package-ownerships/{ownership['id']}/credit-entries")

    changes = [(entry["reason"], entry["change"]) for entry in entries]
    assert changes == [("booking_cancelled", 1), ("booked", -1), ("purchased", 5)]


async def test_history_orders_changes_of_one_instant(client, session, buy_package):
    ownership = await buy_package(credits=1)
    for _ in range(4):
        read_json(await post_package_booking(client, session, ownership, 2, 5000))

    entries = await list_items(client, f"/package-ownerships/{ownership['id']}/credit-entries")

    expected_reasons = [*["booked", "hold_ended"] * 3, "booked", "purchased"]
    assert [entry["reason"] for entry in entries] == expected_reasons
