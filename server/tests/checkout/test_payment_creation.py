from datetime import timedelta

import pytest

from tests.support.requests import IDEMPOTENCY_KEY, get_refusal, post_payment, read_json
from yamaa.adapters.payment_gateway import PaymentOutcome
from yamaa.models.payments import Payment, PaymentMethod


@pytest.mark.parametrize("method", ["knet", "card"])
async def test_attempt_has_gateway_page(client, create_hold, method):
    hold = await create_hold()

    payment = read_json(await post_payment(client, hold["id"], method))

    assert (payment["method"], payment["status"]) == (method, "initiated")
    assert payment["pageUrl"].endswith(payment["reference"])


async def test_gateway_page_uses_user_language(create_client, create_payment, gateway):
    payment = await create_payment(buyer=await create_client(language="ar"))

    assert gateway.transactions[payment["reference"]].request.language == "ar"


async def test_price_is_frozen_at_hold(client, create_session, create_hold, update_row, gateway):
    session = await create_session(price_fils=2750)
    hold = await create_hold(session, qty=3)
    await update_row(session, price_fils=9000)

    payment = read_json(await post_payment(client, hold["id"]))

    assert gateway.transactions[payment["reference"]].request.amount_fils == 8250


async def test_retry_does_not_extend_hold(client, create_hold, complete_payment, clock):
    hold = await create_hold()
    payment = read_json(await post_payment(client, hold["id"]))
    await complete_payment(payment, PaymentOutcome.DECLINED)
    clock.advance_time(timedelta(minutes=5))

    read_json(await post_payment(client, hold["id"]))

    assert read_json(await client.get(f"/bookings/{hold['id']}")) == hold


@pytest.mark.parametrize(("age_seconds", "expected"), [(599, None), (600, (409, "hold_ended"))])
async def test_hold_is_payable_for_ten_minutes(client, create_hold, clock, age_seconds, expected):
    hold = await create_hold()
    clock.advance_time(timedelta(seconds=age_seconds))

    assert get_refusal(await post_payment(client, hold["id"])) == expected


async def test_released_hold_is_not_payable(client, create_hold):
    hold = await create_hold()
    await client.post(f"/bookings/{hold['id']}/release")

    assert get_refusal(await post_payment(client, hold["id"])) == (409, "hold_ended")


async def test_confirmed_booking_is_not_payable(client, create_booking):
    booking = await create_booking()

    assert get_refusal(await post_payment(client, booking["id"])) == (409, "booking_already_paid")


async def test_hold_of_another_user_is_not_payable(create_client, create_hold):
    hold = await create_hold()

    assert get_refusal(await post_payment(await create_client(), hold["id"])) == (404, "not_found")


async def test_method_without_gateway_is_refused(client, create_hold, remove_gateways):
    hold = await create_hold()
    remove_gateways(PaymentMethod.CARD)

    response = await post_payment(client, hold["id"], "card")

    assert get_refusal(response) == (409, "payment_method_unavailable")


async def test_gateway_outage_fails_attempt(create_payment, gateway):
    gateway.is_available = False

    payment = await create_payment()

    assert (payment["status"], payment["failureReason"]) == ("failed", "gateway_unavailable")


async def test_repeated_idempotency_key_returns_first_attempt(client, create_payment, get_row):
    payment = await create_payment()
    idempotency_key = (await get_row(Payment)).idempotency_key

    response = await post_payment(client, payment["bookingId"], idempotency_key=idempotency_key)

    assert read_json(response) == payment


async def test_idempotency_key_with_other_method_is_refused(client, create_hold):
    hold = await create_hold()
    await post_payment(client, hold["id"], "knet", IDEMPOTENCY_KEY)

    response = await post_payment(client, hold["id"], "card", IDEMPOTENCY_KEY)

    assert get_refusal(response) == (409, "idempotency_key_reused")
