import pytest
from sqlalchemy.exc import IntegrityError


@pytest.mark.parametrize(
    ("overrides", "constraint_name"),
    [
        ({"capacity": 3, "booked": 3, "held_count": 1}, "within_capacity"),
        ({"held_count": -1}, "non_negative_counters"),
        ({"price_fils": -1}, "non_negative_price"),
        ({"duration_min": 0}, "positive_duration"),
    ],
)
async def test_database_refuses_invalid_session(create_session, overrides, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        await create_session(**overrides)


@pytest.mark.parametrize(
    ("overrides", "constraint_name"),
    [({"title_ar": ""}, "published_titles"), ({"lat": 29.3}, "complete_coordinates")],
)
async def test_database_refuses_invalid_activity(create_activity, overrides, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        await create_activity(**overrides)
