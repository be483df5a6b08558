import pytest

from tests.support.requests import get_refusal, list_items, read_json
from yamaa.adapters.payment_gateway import PaymentOutcome


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_return_url_serves_page_without_token(guest_client, create_payment, method):
    payment = await create_payment()

    response = await guest_client.request(method, payment["returnUrl"])

    assert response.status_code == 200
    assert response.headers["Content-Type"].startswith("text/html")


async def test_success_in_return_url_issues_no_ticket(client, create_payment):
    payment = await create_payment()
    params = {"result": "CAPTURED", "reference": payment["reference"]}

    await client.get(payment["returnUrl"], params=params)

    assert read_json(await client.get(f"/bookings/{payment['bookingId']}"))["ticket"] is None


async def test_payment_of_another_user_returns_404(create_client, create_payment):
    payment = await create_payment()
    other_client = await create_client()

    assert get_refusal(await other_client.get(f"/payments/{payment['id']}")) == (404, "not_found")


async def test_receipt_of_failed_attempt_has_gateway_ids(
    client, create_payment, complete_payment, gateway
):
    payment = await create_payment()
    await complete_payment(payment, PaymentOutcome.DECLINED)

    [receipt] = await list_items(client, "/payments")

    ids = gateway.transactions[payment["reference"]].build_result().ids
    assert (receipt["status"], receipt["amountFils"]) == ("failed", 5000)
    assert (receipt["gatewayRef"], receipt["transactionId"]) == (
        ids.gateway_ref,
        ids.transaction_id,
    )


async def test_history_omits_payments_of_other_users(create_client, create_payment):
    await create_payment()

    assert await list_items(await create_client(), "/payments") == []


async def test_history_query_count_is_fixed(client, create_booking, buy_package, count_queries):
    await create_booking()
    await buy_package()

    assert await count_queries(client, "/payments") == 2
