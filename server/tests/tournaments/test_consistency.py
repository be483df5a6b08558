import pytest
from sqlalchemy import update

from yamaa.models.catalog import Activity
from yamaa.models.tournaments import Tournament, TournamentEntry


@pytest.mark.parametrize(
    ("model", "values", "expected_message"),
    [
        (Tournament, {"confirmed_teams": 2}, "counters are [0, 2, 0, 0]"),
        (Tournament, {"supporter_count": 1}, "counters are [0, 1, 0, 1]"),
        (Tournament, {"team_min": 2, "team_max": 2}, "has 3 members"),
        (TournamentEntry, {"is_active": False}, "its booking is confirmed"),
        (Activity, {"category": "sports"}, "do not match the category"),
    ],
)
async def test_violation_is_reported(
    context, team_booking, list_violations, model, values, expected_message
):
    async with context.create_db_session.begin() as db_session:
        await db_session.execute(update(model).values(values))

    assert expected_message in (await list_violations())[0]
