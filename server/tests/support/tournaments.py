"""A tournament in three days: 4 teams of 3 to 5, and 8 places. The `client` user is the captain."""

from datetime import timedelta

import pytest

from dev import factories
from tests.support.requests import fetch_booking, post_payment, read_json
from tests.support.tournament_requests import FAHAD, post_team


@pytest.fixture
def create_tournament(save_row, create_activity, clock):
    async def create_tournament(activity=None, starts_in=timedelta(days=3), capacity=8, **terms):
        activity = activity or await create_activity(**factories.TOURNAMENT_ACTIVITY)
        session = factories.build_tournament_session(
            activity,
            clock.get_time() + starts_in,
            factories.build_terms(**terms),
            capacity=capacity,
        )
        return await save_row(session)

    return create_tournament


@pytest.fixture
async def tournament_activity(create_activity):
    return await create_activity(**factories.TOURNAMENT_ACTIVITY)


@pytest.fixture
async def tournament(create_tournament, tournament_activity):
    return await create_tournament(tournament_activity)


@pytest.fixture
def pay_for_hold(client, complete_payment):
    async def pay_for_hold(hold_response, buyer=client):
        hold = read_json(hold_response)
        await complete_payment(read_json(await post_payment(buyer, hold["id"])))
        return await fetch_booking(buyer, hold["id"])

    return pay_for_hold


@pytest.fixture
async def team_booking(client, tournament, pay_for_hold):
    """The paid team of Noura, Fahad and Bader."""
    return await pay_for_hold(await post_team(client, tournament))


@pytest.fixture
async def member_client(create_client):
    return await create_client(name="Account Name", phone=FAHAD["phone"], gender="male")
