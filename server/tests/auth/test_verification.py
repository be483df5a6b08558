from datetime import timedelta

import pytest

from tests.support.requests import (
    PHONE,
    build_incorrect_code,
    get_refusal,
    post_verification,
    read_json,
)


@pytest.mark.parametrize(
    ("channel", "destination"), [("phone", PHONE), ("email", "noura@example.com")]
)
async def test_code_signs_in_existing_user(
    guest_client, create_user, request_code, channel, destination
):
    user = await create_user(**{channel: destination})
    code = await request_code(destination, channel)

    token = read_json(await post_verification(guest_client, code, destination, channel))["token"]

    response = await guest_client.get("/me", headers={"Authorization": f"Bearer {token}"})
    assert read_json(response)["id"] == str(user.id)


async def test_code_of_new_user_requires_sign_up(guest_client, request_code):
    response = await post_verification(guest_client, await request_code())

    assert read_json(response)["status"] == "sign_up_required"


@pytest.mark.parametrize("digits", ["٠١٢٣٤٥٦٧٨٩", "۰۱۲۳۴۵۶۷۸۹"])
async def test_phone_and_code_in_arabic_digits_reach_same_account(
    guest_client, create_user, request_code, digits
):
    user = await create_user(phone=PHONE)
    code = await request_code()
    table = str.maketrans("0123456789", digits)

    response = await post_verification(guest_client, code.translate(table), PHONE.translate(table))

    assert read_json(response)["user"]["id"] == str(user.id)


async def test_pasted_code_with_spaces_and_direction_marks_verifies(guest_client, request_code):
    code = await request_code()

    response = await post_verification(guest_client, f"\u200e{code[:3]} {code[3:]}\n")

    assert response.status_code == 200


@pytest.mark.parametrize("code", ["", "12345", "1234567", "abcdef"])
async def test_code_without_six_digits_is_field_error(guest_client, code):
    response = await post_verification(guest_client, code)

    assert (response.status_code, response.json()["fields"]) == (422, ["code"])


async def test_incorrect_code_reports_attempts_left(guest_client, request_code):
    response = await post_verification(guest_client, build_incorrect_code(await request_code()))

    assert get_refusal(response) == (400, "code_incorrect")
    assert response.json()["params"] == {"count": 4}


@pytest.mark.parametrize(
    ("failure_count", "expected"), [(4, None), (5, (400, "code_attempts_exceeded"))]
)
async def test_code_allows_five_attempts(guest_client, request_code, failure_count, expected):
    code = await request_code()
    for _ in range(failure_count):
        await post_verification(guest_client, build_incorrect_code(code))

    response = await post_verification(guest_client, code)

    assert get_refusal(response) == expected


@pytest.mark.parametrize(("age_seconds", "expected"), [(600, None), (601, (400, "code_expired"))])
async def test_code_lasts_ten_minutes(guest_client, request_code, clock, age_seconds, expected):
    code = await request_code()
    clock.advance_time(timedelta(seconds=age_seconds))

    response = await post_verification(guest_client, code)

    assert get_refusal(response) == expected


async def test_code_is_single_use(guest_client, request_code):
    code = await request_code()
    await post_verification(guest_client, code)

    response = await post_verification(guest_client, code)

    assert get_refusal(response) == (400, "code_expired")


async def test_resend_replaces_code(guest_client, request_code, clock):
    first_code = await request_code()
    clock.advance_time(timedelta(seconds=60))
    await request_code()

    response = await post_verification(guest_client, first_code)

    assert get_refusal(response) == (400, "code_incorrect")


async def test_code_does_not_verify_another_destination(guest_client, request_code):
    code = await request_code()

    response = await post_verification(guest_client, code, "+96599887766")

    assert get_refusal(response) == (400, "code_expired")
