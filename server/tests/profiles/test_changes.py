from datetime import timedelta

import pytest

from tests.support.requests import (
    PHONE,
    build_incorrect_code,
    fetch_booking,
    get_refusal,
    read_json,
)
from tests.support.tournament_requests import BADER


async def put_contact(client, code, destination=PHONE, channel="phone"):
    return await client.put(
        "/me/contact", json={"channel": channel, "destination": destination, "code": code}
    )


async def test_new_name_reaches_own_team(client, team_booking):
    await client.patch("/me", json={"name": " Noura  Ali "})

    booking = await fetch_booking(client, team_booking["id"])

    assert booking["attendeeName"] == booking["team"]["members"][0]["name"] == "Noura Ali"


async def test_gender_changes_with_unrestricted_booking(client, create_booking):
    await create_booking()

    assert read_json(await client.patch("/me", json={"gender": "male"}))["gender"] == "male"


@pytest.mark.parametrize(
    ("gender", "minutes", "expected"),
    [("male", 120, (409, "gender_locked")), ("male", 121, None), ("female", 0, None)],
)
async def test_restricted_booking_fixes_gender_until_it_ends(
    client, open_booking, clock, gender, minutes, expected
):
    clock.advance_time(timedelta(minutes=minutes))

    assert get_refusal(await client.patch("/me", json={"gender": gender})) == expected


@pytest.mark.parametrize(
    ("channel", "typed", "expected"),
    [("phone", "٥٥١٢ ٣٤٥٦", PHONE), ("email", "N@Example.com", "n@example.com")],
)
async def test_code_changes_contact(client, request_code, channel, typed, expected):
    code = await request_code(typed, channel)

    assert read_json(await put_contact(client, code, typed, channel))[channel] == expected


async def test_repeated_contact_change_succeeds(client, request_code):
    code = await request_code()
    await put_contact(client, code)

    assert (await put_contact(client, code)).is_success


async def test_taken_contact_is_revealed_only_by_correct_code(client, create_user, request_code):
    await create_user(phone=PHONE)
    code = await request_code()

    assert get_refusal(await put_contact(client, build_incorrect_code(code))) == (
        400,
        "code_incorrect",
    )
    assert get_refusal(await put_contact(client, code)) == (409, "contact_taken")


async def test_member_keeps_team_after_phone_change(member_client, team_booking, request_code):
    read_json(await put_contact(member_client, await request_code()))

    assert (await fetch_booking(member_client, team_booking["id"]))["ticket"] == team_booking[
        "ticket"
    ]


async def test_captain_does_not_see_members_new_phone(
    client, member_client, team_booking, request_code
):
    await put_contact(member_client, await request_code())

    assert (await fetch_booking(client, team_booking["id"]))["team"]["members"][1]["phone"] is None


async def test_phone_change_cannot_give_two_entries(member_client, team_booking, request_code):
    response = await put_contact(member_client, await request_code(BADER["phone"]), BADER["phone"])

    assert get_refusal(response) == (409, "phone_entry_conflict")
