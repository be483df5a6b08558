"""Fixtures that sign in through the API."""

import re

import pytest

from tests.support.requests import PHONE, post_code_request, post_verification, read_json


@pytest.fixture
def request_code(guest_client, sender):
    """Request a code and return it, read from the sent message."""

    async def request_code(destination=PHONE, channel="phone"):
        read_json(await post_code_request(guest_client, destination, channel))
        return re.search(r"\d{6}", sender.messages[-1].text).group()

    return request_code


@pytest.fixture
async def sign_up_token(guest_client, request_code):
    return read_json(await post_verification(guest_client, await request_code()))["signUpToken"]
