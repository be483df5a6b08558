import asyncio

from tests.support.requests import count_statuses
from tests.support.tournament_requests import (
    BADER,
    FAHAD,
    SALEM,
    build_members,
    post_member,
    post_team,
)
from yamaa.models.bookings import Booking
from yamaa.models.tournaments import TournamentEntry


async def test_10_captains_get_last_team_place_once(create_client, create_tournament, list_rows):
    tournament = await create_tournament(max_teams=1)
    captains = [await create_client() for _ in range(10)]

    responses = await asyncio.gather(
        *(
            post_team(captain, tournament, build_members(2, index))
            for index, captain in enumerate(captains)
        )
    )

    assert count_statuses(responses) == {201: 1, 409: 9}
    assert len(await list_rows(Booking)) == 1


async def test_two_captains_cannot_name_one_phone(client, create_client, tournament, list_rows):
    rival = await create_client()

    responses = await asyncio.gather(
        post_team(client, tournament, [BADER, FAHAD]),
        post_team(rival, tournament, [SALEM, FAHAD | {"phone": "00965 ٩٩٠٠-٠٠٠١"}]),
    )

    [refusal] = [response.json() for response in responses if response.is_error]
    assert (refusal["code"], refusal["fields"]) == (
        "member_already_entered",
        ["team.members.1.phone"],
    )
    assert len(await list_rows(Booking)) == 1


async def test_concurrent_additions_respect_team_max(client, team_booking, list_rows):
    await asyncio.gather(
        *(post_member(client, team_booking, member) for member in build_members(6))
    )

    assert len(await list_rows(TournamentEntry)) == 5
