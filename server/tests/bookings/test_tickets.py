import base64
import hmac
import re
from uuid import UUID

import pytest
from pydantic import SecretStr

from tests.support.requests import read_json
from yamaa.models.catalog import Activity

SECOND_KEY = SecretStr("second-ticket-key-for-tests-0123456789")


def build_expected_payload(booking, key_version, key):
    prefix = f"{key_version}.{UUID(booking['id']).hex}"
    message = f"{prefix}.{booking['ticket']['code']}"
    digest = hmac.digest(key.get_secret_value().encode(), message.encode(), "sha256")
    return f"{prefix}.{base64.urlsafe_b64encode(digest[:18]).decode()}"


async def get_ticket(client, booking):
    return read_json(await client.get(f"/bookings/{booking['id']}"))["ticket"]


@pytest.fixture
def ticket_keys(settings, monkeypatch):
    """The app's ticket keys, restored after the test."""
    monkeypatch.setattr(settings, "ticket_keys", dict(settings.ticket_keys))
    return settings.ticket_keys


async def test_ticket_code_has_eight_unambiguous_characters(create_booking):
    booking = await create_booking()

    assert re.fullmatch("[2-9A-HJKMNP-Z]{8}", booking["ticket"]["code"])


async def test_payload_is_signed_with_newest_key(create_booking, ticket_keys):
    ticket_keys[2] = SECOND_KEY

    booking = await create_booking()

    assert booking["ticket"]["qrPayload"] == build_expected_payload(booking, 2, SECOND_KEY)


async def test_added_key_keeps_issued_ticket(client, create_booking, ticket_keys):
    booking = await create_booking()

    ticket_keys[2] = SECOND_KEY

    assert await get_ticket(client, booking) == booking["ticket"]


async def test_ticket_of_removed_key_is_signed_with_newest_key(client, create_booking, ticket_keys):
    booking = await create_booking()
    ticket_keys[2] = SECOND_KEY

    del ticket_keys[1]

    ticket = await get_ticket(client, booking)
    assert ticket["qrPayload"] == build_expected_payload(booking, 2, SECOND_KEY)


async def test_unpublishing_keeps_ticket(client, create_booking, get_row, update_row):
    booking = await create_booking()

    await update_row(await get_row(Activity), published=False)

    assert await get_ticket(client, booking) == booking["ticket"]
