from datetime import timedelta

import pytest
from websockets import connect

from tests.support.live import build_message, receive_message
from tests.support.requests import get_ids, list_items
from tests.support.tournament_requests import build_members, fetch_offer, post_role, post_team


async def test_detail_lists_only_confirmed_teams(client, create_client, tournament, team_booking):
    await post_team(await create_client(), tournament, build_members(2))

    assert (await fetch_offer(client, tournament))["teams"] == [
        {"name": "Salmiya Falcons", "memberCount": 3}
    ]


async def test_card_shows_lowest_open_fee_and_all_spots(client, create_tournament):
    await post_team(client, await create_tournament(is_supporter_open=False))

    [card] = await list_items(client, "/activities", maxPriceFils=8000)

    assert (card["priceFils"], card["spotsLeft"], card["capacity"]) == (8000, 11, 12)


@pytest.mark.parametrize(
    ("terms", "is_full"),
    [
        ({"capacity": 1}, False),
        ({"capacity": 1, "is_team_open": False}, True),
        ({"is_team_open": False, "is_player_open": False}, False),
        ({"is_team_open": False, "is_player_open": False, "max_supporters": 1}, True),
    ],
)
async def test_card_skips_session_only_if_every_role_is_full(
    client, create_tournament, tournament_activity, tournament, terms, is_full
):
    earlier = await create_tournament(tournament_activity, timedelta(days=1), **terms)
    await post_role(client, earlier, "supporter")

    cards = await list_items(client, "/activities")

    assert get_ids(cards) == [tournament.id if is_full else earlier.id]


async def test_team_hold_reaches_subscriber(client, tournament, live_url):
    async with connect(live_url, proxy=None) as websocket:
        await websocket.send(build_message([tournament.id]))
        await receive_message(websocket)

        await post_team(client, tournament)

        # A listener that has just connected repeats the earlier value.
        [session] = (await receive_message(websocket))["sessions"]
        while session["spotsLeft"] == 12:
            [session] = (await receive_message(websocket))["sessions"]
    assert session["tournament"]["team"]["spotsLeft"] == 3
