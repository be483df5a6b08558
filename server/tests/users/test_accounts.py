from datetime import timedelta

import pytest

from tests.support.requests import PHONE, PROFILE, get_refusal, post_sign_up, read_json
from tests.support.times import parse_kuwait_time
from yamaa.models.users import Role, User


async def test_sign_up_creates_participant_with_verified_phone(guest_client, sign_up_token):
    user = read_json(await post_sign_up(guest_client, sign_up_token))["user"]

    assert user == PROFILE | {
        "id": user["id"],
        "phone": PHONE,
        "email": None,
        "role": "participant",
        "reminderLeadMin": 180,
    }


async def test_sign_up_ignores_requested_role(guest_client, sign_up_token):
    response = await post_sign_up(guest_client, sign_up_token, role="staff")

    assert read_json(response)["user"]["role"] == "participant"


async def test_repeated_sign_up_keeps_first_account(guest_client, sign_up_token, get_row):
    await post_sign_up(guest_client, sign_up_token, name="Noura")

    read_json(await post_sign_up(guest_client, sign_up_token, name="Sara"))

    assert (await get_row(User)).name == "Noura"


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [
        ("  Noura \n Al-Salem ", "Noura Al-Salem"),
        ("\u202bنورة\u202c", "نورة"),
        ("Nou\x00ra", "Noura"),
        pytest.param("Noura \ud83d", "Noura", id="truncated-emoji"),
        ("<b>O'Neil</b>", "<b>O'Neil</b>"),
        pytest.param("ن" * 120, "ن" * 120, id="longest"),
    ],
)
async def test_name_is_normalised(guest_client, sign_up_token, typed_name, expected_name):
    response = await post_sign_up(guest_client, sign_up_token, name=typed_name)

    assert read_json(response)["user"]["name"] == expected_name


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", ""),
        ("name", " \u200f "),
        ("name", "n" * 121),
        ("gender", ""),
        ("dob", "1995-02-30"),
    ],
)
async def test_invalid_profile_field_is_named(guest_client, sign_up_token, field, value):
    response = await post_sign_up(guest_client, sign_up_token, **{field: value})

    assert (response.status_code, response.json()["fields"]) == (422, [f"profile.{field}"])


@pytest.mark.parametrize(
    ("dob", "expected"),
    [
        ("1899-12-31", (422, "invalid_dob")),
        ("1900-01-01", None),
        ("2027-01-10", None),
        ("2027-01-11", (422, "invalid_dob")),
    ],
)
async def test_dob_is_between_1900_and_yesterday_in_kuwait(
    guest_client, sign_up_token, clock, dob, expected
):
    clock.freeze_time(parse_kuwait_time("2027-01-11 00:30"))

    response = await post_sign_up(guest_client, sign_up_token, dob=dob)

    assert get_refusal(response) == expected


@pytest.mark.parametrize(
    ("age_seconds", "expected"), [(1800, None), (1801, (400, "sign_up_expired"))]
)
async def test_sign_up_token_lasts_30_minutes(
    guest_client, sign_up_token, clock, age_seconds, expected
):
    clock.advance_time(timedelta(seconds=age_seconds))

    assert get_refusal(await post_sign_up(guest_client, sign_up_token)) == expected


async def test_session_token_is_not_sign_up_token(client):
    session_token = client.headers["Authorization"].removeprefix("Bearer ")

    assert get_refusal(await post_sign_up(client, session_token)) == (400, "sign_up_expired")


async def test_language_change_is_saved(client):
    await client.patch("/me", json={"language": "ar"})

    assert read_json(await client.get("/me"))["language"] == "ar"


async def test_role_is_read_on_each_call(client, user, update_row):
    await update_row(user, role=Role.STAFF)

    assert read_json(await client.get("/me"))["role"] == "staff"
