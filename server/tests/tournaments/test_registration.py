from datetime import timedelta

import pytest

from tests.support.requests import (
    IDEMPOTENCY_KEY,
    fetch_booking,
    fetch_quote,
    get_refusal,
    post_booking,
    post_cancellation,
    post_payment,
    read_json,
)
from tests.support.tournament_requests import (
    BADER,
    FAHAD,
    SALEM,
    build_members,
    fetch_spots_left,
    get_names,
    post_role,
    post_team,
    post_team_validation,
)


async def test_paid_team_is_confirmed(team_booking):
    assert (team_booking["status"], team_booking["amountFils"]) == ("confirmed", 40_000)
    assert get_names(team_booking["team"]["members"]) == ["Noura", "Fahad", "Bader"]


@pytest.mark.parametrize("send_team", [post_team, post_team_validation])
@pytest.mark.parametrize(
    ("member_count", "expected"),
    [(1, (422, "team_too_small")), (2, None), (4, None), (5, (422, "team_too_large"))],
)
async def test_team_size_counts_captain(client, tournament, send_team, member_count, expected):
    assert get_refusal(await send_team(client, tournament, build_members(member_count))) == expected


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("phone", "123", "invalid_phone"),
        ("phone", "٩٩٠٠ ٠٠٠١", "member_duplicated"),
        ("phone", "+971501234567", "sms_country_unsupported"),
        ("name", " ", "validation_failed"),
    ],
)
async def test_refusal_names_member(client, tournament, field, value, expected_code):
    refusal = (
        await post_team_validation(client, tournament, [FAHAD, BADER | {field: value}])
    ).json()

    assert (refusal["code"], refusal["fields"]) == (expected_code, [f"team.members.1.{field}"])


async def test_solo_player_cannot_be_named_in_team(client, member_client, tournament):
    await post_role(member_client, tournament, "player")

    assert get_refusal(await post_team(client, tournament)) == (409, "member_already_entered")


async def test_member_cannot_enter_as_player(member_client, tournament, team_booking):
    assert get_refusal(await post_role(member_client, tournament, "player")) == (
        409,
        "already_entered",
    )


@pytest.mark.parametrize(
    ("kind", "expected"), [("player", (409, "phone_required")), ("supporter", None)]
)
async def test_playing_requires_phone(create_client, tournament, kind, expected):
    assert (
        get_refusal(await post_role(await create_client(phone=None), tournament, kind)) == expected
    )


@pytest.mark.parametrize(
    ("kind", "qty", "expected_status"),
    [("supporter", 4, 201), ("supporter", 5, 422), ("player", 2, 422)],
)
async def test_role_limits_qty(client, tournament, kind, qty, expected_status):
    assert (await post_role(client, tournament, kind, qty)).status_code == expected_status


async def test_tournament_is_not_sold_without_role(client, tournament):
    assert (await post_booking(client, tournament)).json()["fields"] == ["kind"]


async def test_ordinary_session_has_no_roles(client, create_session):
    assert (await post_booking(client, await create_session(), kind="player")).json()["fields"] == [
        "kind"
    ]


async def test_closed_role_is_refused(client, create_tournament):
    assert get_refusal(await post_team(client, await create_tournament(is_team_open=False))) == (
        409,
        "role_closed",
    )


async def test_supporter_in_last_place_fills_player_but_not_team(client, create_tournament):
    tournament = await create_tournament(capacity=1)

    await post_role(client, tournament, "supporter")

    assert await fetch_spots_left(client, tournament) == {"team": 4, "player": 0, "supporter": 0}


async def test_supporter_limit_is_enforced(client, member_client, create_tournament):
    tournament = await create_tournament(max_supporters=2)
    await post_role(client, tournament, "supporter", 2)

    assert get_refusal(await post_role(member_client, tournament, "supporter")) == (
        409,
        "session_full",
    )


async def test_new_checkout_reuses_own_team_place_and_members(client, create_tournament):
    tournament = await create_tournament(max_teams=1)
    await post_team(client, tournament)

    assert (await post_team(client, tournament, [FAHAD, SALEM])).status_code == 201


async def test_repeated_request_returns_same_team(client, tournament):
    first = read_json(await post_team(client, tournament, idempotency_key=IDEMPOTENCY_KEY))

    assert read_json(await post_team(client, tournament, idempotency_key=IDEMPOTENCY_KEY)) == first


async def test_expired_hold_frees_team_place_and_members(
    client, create_client, create_tournament, clock
):
    tournament = await create_tournament(max_teams=1)
    await post_team(client, tournament)
    clock.advance_time(timedelta(minutes=10))

    assert (await post_team(await create_client(), tournament)).status_code == 201


@pytest.mark.parametrize(
    ("rival_members", "expected_status"),
    [(build_members(2), "confirmed"), ([FAHAD, SALEM], "cancelled")],
)
async def test_late_capture_needs_all_members_free(
    client,
    create_client,
    tournament,
    clock,
    complete_payment,
    list_violations,
    rival_members,
    expected_status,
):
    hold = read_json(await post_team(client, tournament))
    payment = read_json(await post_payment(client, hold["id"]))
    clock.advance_time(timedelta(minutes=12))
    read_json(await post_team(await create_client(), tournament, rival_members))

    await complete_payment(payment)

    assert (await fetch_booking(client, hold["id"]))["status"] == expected_status
    assert await list_violations() == []


async def test_cancellation_refunds_captain(client, team_booking):
    booking = read_json(await post_cancellation(client, team_booking))

    assert booking["refund"]["status"] == "queued"


async def test_cancellation_frees_team_place(client, tournament, team_booking):
    await post_cancellation(client, team_booking)

    assert (await fetch_spots_left(client, tournament))["team"] == 4


@pytest.mark.parametrize(
    ("kind", "terms", "expected_fils"),
    [("team", {}, 40_000), ("team", {"discount_pct": 10}, 36_000), ("player", {}, 0)],
)
async def test_credits_never_pay_team_fee(
    client, tournament, buy_package, kind, terms, expected_fils
):
    await buy_package(categories=["tournament"], **terms)

    quote = await fetch_quote(client, tournament, kind=kind, usePreselectedPackage=True)

    assert quote["totalFils"] == expected_fils
