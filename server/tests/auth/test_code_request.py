import pytest

from tests.support.requests import PHONE, get_refusal, post_code_request, read_json
from yamaa.adapters.senders import DeliveryError
from yamaa.models.auth import VerificationCode


@pytest.mark.parametrize(
    "typed_phone",
    [
        "55123456",
        "5512 3456",
        "+965 5512-3456",
        "0096555123456",
        "00965 5512 3456",
        "96555123456",
        "٥٥١٢٣٤٥٦",
        "۵۵۱۲۳۴۵۶",
        " \u202a+965\u00a05512\u00a03456\u202c\n",
    ],
)
async def test_sms_goes_to_normalised_phone(guest_client, sender, typed_phone):
    response = await post_code_request(guest_client, typed_phone)

    assert read_json(response)["destination"] == PHONE
    assert [(sent.channel, sent.destination) for sent in sender.messages] == [("sms", PHONE)]


@pytest.mark.parametrize("typed_email", ["Noura@Example.COM", " \u200fnoura@example.com\n"])
async def test_email_goes_to_normalised_address(guest_client, sender, typed_email):
    await post_code_request(guest_client, typed_email, "email")

    [message] = sender.messages
    assert (message.channel, message.destination) == ("email", "noura@example.com")


@pytest.mark.parametrize(
    ("channel", "destination", "expected_code"),
    [
        ("phone", "", "invalid_phone"),
        ("phone", "5512345", "invalid_phone"),
        ("phone", "551234567", "invalid_phone"),
        ("phone", "22412345", "invalid_phone"),
        ("phone", "5512abcd", "invalid_phone"),
        ("phone", "+966 50 123 4567", "sms_country_unsupported"),
        ("email", "noura", "invalid_email"),
        ("email", "noura@example", "invalid_email"),
        ("email", "noura@example.com\r\nBcc: other@example.com", "invalid_email"),
        ("email", "a" * 321, "validation_failed"),
    ],
)
async def test_unusable_destination_is_refused(guest_client, channel, destination, expected_code):
    response = await post_code_request(guest_client, destination, channel)

    assert get_refusal(response) == (422, expected_code)


async def test_sms_country_codes_setting_allows_another_country(
    guest_client, settings, monkeypatch
):
    monkeypatch.setattr(settings, "sms_country_codes", frozenset({965, 966}))

    response = await post_code_request(guest_client, "+966 50 123 4567")

    assert read_json(response)["destination"] == "+966501234567"


@pytest.mark.parametrize("account_phone", [PHONE, "+96599887766"])
async def test_response_does_not_reveal_account(guest_client, create_user, account_phone):
    await create_user(phone=account_phone)

    response = await post_code_request(guest_client)

    assert read_json(response) == {"destination": PHONE, "resendAfterSeconds": 60}


async def test_arabic_message_fits_one_sms(guest_client, sender):
    await post_code_request(guest_client, language="ar")

    [message] = sender.messages
    assert "رمزك" in message.text
    assert len(message.text) <= 70


async def test_code_is_stored_as_hash(request_code, get_row):
    code = await request_code()

    assert code not in (await get_row(VerificationCode)).code_hash


async def test_delivery_failure_returns_502(guest_client, sender):
    sender.delivery_error = DeliveryError("gateway is unavailable")

    response = await post_code_request(guest_client)

    assert get_refusal(response) == (502, "code_delivery_failed")
