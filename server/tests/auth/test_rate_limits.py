from datetime import timedelta

import pytest

from tests.support.requests import PHONE, get_refusal, post_code_request
from yamaa.models.auth import VerificationCode

OTHER_PHONE = "+96599887766"
CLIENT_ADDRESS = "127.0.0.1"
OTHER_ADDRESS = "192.0.2.1"

each_limit = pytest.mark.parametrize(
    ("destination", "client_address", "max_count", "window"),
    [
        pytest.param(PHONE, OTHER_ADDRESS, 1, timedelta(seconds=60), id="resend"),
        pytest.param(PHONE, CLIENT_ADDRESS, 5, timedelta(hours=1), id="destination-and-address"),
        pytest.param(PHONE, OTHER_ADDRESS, 30, timedelta(days=1), id="destination"),
        pytest.param(OTHER_PHONE, CLIENT_ADDRESS, 300, timedelta(hours=1), id="address"),
    ],
)


@pytest.fixture
def create_codes(context, clock, destination, client_address):
    async def create_codes(code_count, age):
        async with context.create_db_session.begin() as db_session:
            db_session.add_all(
                VerificationCode(
                    destination=destination,
                    client_address=client_address,
                    code_hash="",
                    created_at=clock.get_time() - age,
                )
                for _ in range(code_count)
            )

    return create_codes


@each_limit
async def test_last_code_within_limit_is_sent(guest_client, create_codes, max_count, window):
    await create_codes(max_count - 1, age=window - timedelta(seconds=1))

    response = await post_code_request(guest_client)

    assert response.status_code == 200


@each_limit
async def test_code_over_limit_is_refused_with_retry_after(
    guest_client, create_codes, max_count, window
):
    await create_codes(max_count, age=window - timedelta(seconds=1))

    response = await post_code_request(guest_client)

    assert get_refusal(response) == (429, "code_rate_limited")
    assert response.headers["Retry-After"] == "1"


@each_limit
async def test_limit_ends_with_its_window(guest_client, create_codes, max_count, window):
    await create_codes(max_count, age=window)

    response = await post_code_request(guest_client)

    assert response.status_code == 200


async def test_limit_covers_every_spelling_of_phone(guest_client):
    await post_code_request(guest_client, "5512 3456")

    response = await post_code_request(guest_client, "٥٥١٢٣٤٥٦")

    assert get_refusal(response) == (429, "code_rate_limited")
