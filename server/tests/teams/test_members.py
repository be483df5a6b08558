from datetime import timedelta

import pytest

from tests.support.requests import (
    fetch_booking,
    get_refusal,
    list_items,
    post_cancellation,
    read_json,
)
from tests.support.tournament_requests import (
    BADER,
    FAHAD,
    SALEM,
    build_members,
    get_member_path,
    get_names,
    post_leave,
    post_member,
    post_team,
)
from yamaa.checkout.jobs import process_refunds


async def test_member_who_signs_up_later_finds_team(team_booking, create_client):
    member_client = await create_client(phone=FAHAD["phone"])

    [booking] = await list_items(member_client, "/bookings", tab="upcoming")

    assert booking["ticket"] == team_booking["ticket"]


async def test_member_does_not_see_unpaid_team(client, member_client, tournament):
    await post_team(client, tournament)

    assert await list_items(member_client, "/bookings", tab="upcoming") == []


async def test_member_sees_no_payment(member_client, team_booking):
    booking = await fetch_booking(member_client, team_booking["id"])

    assert (booking["amountFils"], booking["paymentId"]) == (0, None)


async def test_member_sees_only_own_phone(member_client, team_booking):
    booking = await fetch_booking(member_client, team_booking["id"])

    phones = [member["phone"] for member in booking["team"]["members"]]
    assert phones == [None, FAHAD["phone"], None]


async def test_member_sign_up_does_not_change_captains_view(client, create_client, team_booking):
    await create_client(name="Account Name", phone=FAHAD["phone"])

    assert await fetch_booking(client, team_booking["id"]) == team_booking


async def test_restricted_member_gets_no_ticket(
    member_client, team_booking, tournament_activity, update_row
):
    await update_row(tournament_activity, audience="women")

    booking = await fetch_booking(member_client, team_booking["id"])

    assert (booking["ticket"], booking["restriction"]["code"]) == (None, "audience_mismatch")


@pytest.mark.parametrize("action", ["cancel", "release", "team/members"])
async def test_member_cannot_act_as_captain(member_client, team_booking, action):
    response = await member_client.post(f"/bookings/{team_booking['id']}/{action}", json=SALEM)

    assert response.status_code == 404


@pytest.mark.parametrize("phone", [SALEM["phone"], None])
async def test_stranger_cannot_read_team(create_client, team_booking, phone):
    stranger = await create_client(phone=phone)

    assert (await stranger.get(f"/bookings/{team_booking['id']}")).status_code == 404


async def test_replacement_regenerates_ticket(client, team_booking):
    booking = read_json(await client.put(get_member_path(team_booking, 1), json=SALEM))

    assert get_names(booking["team"]["members"]) == ["Noura", "Salem", "Bader"]
    assert booking["ticket"]["code"] != team_booking["ticket"]["code"]


async def test_replaced_member_loses_access(client, member_client, team_booking):
    await client.put(get_member_path(team_booking, 1), json=SALEM)

    assert (await member_client.get(f"/bookings/{team_booking['id']}")).status_code == 404


async def test_renaming_keeps_ticket(client, team_booking):
    booking = read_json(
        await client.put(get_member_path(team_booking, 1), json=FAHAD | {"name": "Fahd"})
    )

    assert (booking["team"]["members"][1]["name"], booking["ticket"]) == (
        "Fahd",
        team_booking["ticket"],
    )


async def test_refused_replacement_changes_nothing(client, team_booking):
    response = await client.put(get_member_path(team_booking, 1), json=BADER)

    assert get_refusal(response) == (422, "member_duplicated")
    assert await fetch_booking(client, team_booking["id"]) == team_booking


async def test_captain_cannot_be_removed(client, team_booking):
    assert (await client.delete(get_member_path(team_booking, 0))).status_code == 404


async def test_team_grows_up_to_team_max(client, team_booking):
    refusals = [
        get_refusal(await post_member(client, team_booking, member)) for member in build_members(3)
    ]

    assert refusals == [None, None, (422, "team_too_large")]


async def test_invitations_stop_at_three_times_team_max(client, team_booking):
    path = get_member_path(team_booking, 1)

    statuses = [(await client.put(path, json=member)).status_code for member in build_members(14)]

    assert statuses == [200] * 13 + [429]


@pytest.mark.parametrize(("delay_seconds", "expected"), [(0, None), (1, (409, "team_locked"))])
async def test_members_change_until_start(
    client, tournament, team_booking, clock, delay_seconds, expected
):
    clock.freeze_time(tournament.starts_at + timedelta(seconds=delay_seconds))

    assert get_refusal(await client.delete(get_member_path(team_booking, 1))) == expected


async def test_leaving_flags_team_to_captain(client, member_client, team_booking):
    await post_leave(member_client, team_booking)

    booking = await fetch_booking(client, team_booking["id"])
    [notification] = await list_items(client, "/notifications")
    assert (booking["status"], booking["team"]["missingMemberCount"]) == ("confirmed", 1)
    assert notification["kind"] == "team_incomplete"


async def test_member_sees_refunded_team_as_cancelled(client, member_client, team_booking, context):
    await post_cancellation(client, team_booking)
    await process_refunds(context)

    [booking] = await list_items(member_client, "/bookings", tab="cancelled")

    assert (booking["status"], booking["cancellationReason"]) == ("cancelled", None)
