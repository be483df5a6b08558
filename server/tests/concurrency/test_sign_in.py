import asyncio
from collections import Counter

from tests.support.requests import (
    build_incorrect_code,
    count_statuses,
    post_code_request,
    post_sign_up,
    post_verification,
)
from yamaa.models.users import User


async def test_concurrent_code_requests_send_one_message(guest_client, sender):
    await asyncio.gather(*(post_code_request(guest_client) for _ in range(8)))

    assert len(sender.messages) == 1


async def test_concurrent_verifications_use_code_once(guest_client, request_code):
    code = await request_code()

    responses = await asyncio.gather(*(post_verification(guest_client, code) for _ in range(8)))

    assert count_statuses(responses) == {200: 1, 400: 7}


async def test_concurrent_incorrect_codes_get_five_attempts(guest_client, request_code):
    code = build_incorrect_code(await request_code())

    responses = await asyncio.gather(*(post_verification(guest_client, code) for _ in range(12)))

    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"code_incorrect": 5, "code_attempts_exceeded": 7}


async def test_concurrent_sign_ups_create_one_account(guest_client, sign_up_token, list_rows):
    responses = await asyncio.gather(*(post_sign_up(guest_client, sign_up_token) for _ in range(4)))

    assert count_statuses(responses) == {201: 4}
    assert len(await list_rows(User)) == 1
