import pytest

from tests.support.requests import get_refusal, read_json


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
