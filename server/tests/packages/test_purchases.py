from datetime import timedelta

import pytest

from tests.support.requests import (
    IDEMPOTENCY_KEY,
    fetch_ownership,
    get_refusal,
    list_items,
    post_package_booking,
    post_package_payment,
    post_purchase,
    read_json,
)
from tests.support.staff_requests import put_package
from yamaa.models.payments import Payment, Refund


async def test_quote_has_total_and_methods(guest_client, create_package):
    package = await create_package()

    quote = read_json(await guest_client.get(f"/packages/{package.id}/quote"))

    assert (quote["totalFils"], sorted(quote["paymentMethods"])) == (20_000, ["card", "knet"])


async def test_unpaid_purchase_is_not_owned(client, create_package_payment):
    await create_package_payment()

    assert await list_items(client, "/package-ownerships") == []


async def test_capture_grants_credits(buy_package):
    ownership = await buy_package()

    assert (ownership["status"], ownership["creditsLeft"]) == ("active", 5)


async def test_validity_runs_from_capture_to_end_of_kuwait_day(
    client, create_package_payment, complete_payment, clock
):
    payment = await create_package_payment(valid_days=10)
    clock.advance_time(timedelta(hours=13))

    await complete_payment(payment)

    ownership = await fetch_ownership(client, payment["packageOwnershipId"])
    assert ownership["expiresAt"] == "2027-01-22T20:59:59.999999Z"


async def test_second_capture_is_refunded_alone(
    client, create_package_payment, complete_payment, get_credits_left, get_row
):
    first_payment = await create_package_payment()
    ownership = first_payment["packageOwnership"]
    second_payment = read_json(await post_package_payment(client, ownership["id"]))
    await complete_payment(first_payment)

    await complete_payment(second_payment)

    assert str((await get_row(Refund)).payment_id) == second_payment["id"]
    assert await get_credits_left(ownership) == 5


async def test_repeated_key_returns_first_purchase(client, create_package):
    package = await create_package()
    purchase = read_json(await post_purchase(client, package, IDEMPOTENCY_KEY))

    assert read_json(await post_purchase(client, package, IDEMPOTENCY_KEY)) == purchase


@pytest.mark.parametrize(
    ("edit", "expected_code"),
    [({"credits": 4}, "package_changed"), ({"onSale": False}, "package_not_on_sale")],
)
async def test_purchase_after_edit_is_refused(
    client, staff_client, create_package, edit, expected_code
):
    package = await create_package()
    await put_package(staff_client, package.id, **edit)

    assert get_refusal(await post_purchase(client, package)) == (409, expected_code)


@pytest.mark.parametrize(
    ("age_seconds", "expected"), [(1799, None), (1800, (409, "purchase_ended"))]
)
async def test_purchase_is_payable_for_30_minutes(
    client, create_package, clock, age_seconds, expected
):
    purchase = read_json(await post_purchase(client, await create_package()))
    clock.advance_time(timedelta(seconds=age_seconds))

    assert get_refusal(await post_package_payment(client, purchase["id"])) == expected


@pytest.mark.parametrize("suffix", ["", "/credit-entries"])
async def test_ownership_of_another_user_returns_404(create_client, buy_package, suffix):
    ownership = await buy_package()

    response = await (await create_client()).get(f"/package-ownerships/{ownership['id']}{suffix}")

    assert get_refusal(response) == (404, "not_found")


async def test_refund_cancels_unused_package(client, staff_client, buy_package, get_row):
    ownership = await buy_package()

    response = await staff_client.post(f"/payments/{(await get_row(Payment)).id}/refund")

    assert read_json(response)["refund"]["status"] == "queued"
    assert (await fetch_ownership(client, ownership["id"]))["status"] == "cancelled"


@pytest.mark.parametrize("terms", [{"credits": 5}, {"discount_pct": 100}])
async def test_used_package_is_not_refunded(
    client, staff_client, buy_package, create_session, get_row, terms
):
    await post_package_booking(client, await create_session(), await buy_package(**terms))

    response = await staff_client.post(f"/payments/{(await get_row(Payment)).id}/refund")

    assert get_refusal(response) == (409, "package_already_used")
