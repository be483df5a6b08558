from datetime import timedelta

import pytest

from tests.support.requests import get_ids, get_refusal, list_pages, read_json
from tests.support.times import parse_kuwait_time


async def list_cards(client, **params):
    return read_json(await client.get("/activities", params=params))["items"]


async def test_activities_are_listed_soonest_first(guest_client, create_session):
    later_session = await create_session(starts_in=timedelta(days=2))
    sooner_session = await create_session(starts_in=timedelta(seconds=1))

    assert get_ids(await list_cards(guest_client)) == [sooner_session.id, later_session.id]


async def test_unpublished_activity_is_not_listed(guest_client, create_activity, create_session):
    await create_session(await create_activity(published=False))

    assert await list_cards(guest_client) == []


@pytest.mark.parametrize("overrides", [{"starts_in": timedelta()}, {"status": "cancelled"}])
async def test_activity_without_upcoming_session_is_not_listed(
    guest_client, create_session, overrides
):
    await create_session(**overrides)

    assert await list_cards(guest_client) == []


@pytest.mark.parametrize(
    ("booked_counts", "expected_index"), [([0, 0, 0], 0), ([8, 7, 0], 1), ([8, 8, 8], 0)]
)
async def test_card_shows_next_session_with_room_or_else_next_session(
    guest_client, create_activity, create_session, booked_counts, expected_index
):
    activity = await create_activity()
    sessions = [
        await create_session(activity, timedelta(days=day_count), capacity=8, booked=booked)
        for day_count, booked in enumerate(booked_counts, start=1)
    ]

    assert get_ids(await list_cards(guest_client)) == [sessions[expected_index].id]


async def test_card_values_come_from_session_that_matches_filters(
    guest_client, create_activity, create_session
):
    activity = await create_activity()
    await create_session(activity, timedelta(days=1), price_fils=9000)
    await create_session(activity, timedelta(days=2), price_fils=3000, booked=3, held_count=1)

    [card] = await list_cards(guest_client, maxPriceFils=5000)

    assert (card["startsAt"], card["priceFils"], card["spotsLeft"]) == (
        "2027-01-13T09:00:00Z",
        3000,
        4,
    )


@pytest.mark.parametrize(
    ("overrides", "params"),
    [
        ({"category": "art"}, {"category": "art"}),
        ({"audience": "women"}, {"audience": "women"}),
        ({"audience": "men"}, {"audience": "men"}),
        ({"area_id": "mishref"}, {"areaIds": ["mishref", "bneid-al-gar"]}),
        ({"featured": True}, {"featuredOnly": True}),
    ],
)
async def test_filter_keeps_only_matching_activity(
    guest_client, create_activity, create_session, overrides, params
):
    await create_session()
    matching_session = await create_session(await create_activity(**overrides))

    assert get_ids(await list_cards(guest_client, **params)) == [matching_session.id]


async def test_activity_ids_filter_keeps_only_those_activities(guest_client, create_session):
    await create_session()
    session = await create_session()

    cards = await list_cards(guest_client, activityIds=[str(session.activity_id)])

    assert get_ids(cards) == [session.id]


async def test_audience_all_applies_no_filter(guest_client, create_activity, create_session):
    await create_session(await create_activity(audience="women"))

    assert len(await list_cards(guest_client, audience="all")) == 1


@pytest.mark.parametrize(
    ("price_fils", "max_price_fils", "expected_count"),
    [(5000, 5000, 1), (5001, 5000, 0), (0, 0, 1), (1, 0, 0)],
)
async def test_price_filter_is_inclusive(
    guest_client, create_session, price_fils, max_price_fils, expected_count
):
    await create_session(price_fils=price_fils)

    assert len(await list_cards(guest_client, maxPriceFils=max_price_fils)) == expected_count


@pytest.mark.parametrize(
    ("params", "starts_at", "expected_count"),
    [
        ({"period": "today"}, "2027-01-11 23:59", 1),
        ({"period": "today"}, "2027-01-12 00:00", 0),
        ({"period": "tomorrow"}, "2027-01-11 23:59", 0),
        ({"period": "tomorrow"}, "2027-01-12 00:00", 1),
        ({"period": "tomorrow"}, "2027-01-13 00:00", 0),
        ({"period": "weekend"}, "2027-01-14 23:59", 0),
        ({"period": "weekend"}, "2027-01-15 00:00", 1),
        ({"period": "weekend"}, "2027-01-16 23:59", 1),
        ({"period": "weekend"}, "2027-01-17 00:00", 0),
        ({"day": "2027-02-01"}, "2027-02-01 00:30", 1),
        ({"day": "2027-01-31"}, "2027-02-01 00:30", 0),
        ({"day": "0001-01-01"}, "2027-02-01 00:30", 0),
        ({"day": "9999-12-31"}, "2027-02-01 00:30", 0),
    ],
)
async def test_date_filter_uses_kuwait_days(
    guest_client, create_session, params, starts_at, expected_count
):
    await create_session(starts_at=parse_kuwait_time(starts_at))

    assert len(await list_cards(guest_client, **params)) == expected_count


async def test_today_begins_at_kuwait_midnight(guest_client, create_session, clock):
    clock.freeze_time(parse_kuwait_time("2027-02-01 00:10"))
    await create_session(starts_at=parse_kuwait_time("2027-02-01 20:00"))

    assert len(await list_cards(guest_client, period="today")) == 1


async def test_weekend_on_saturday_is_current_weekend(guest_client, create_session, clock):
    clock.freeze_time(parse_kuwait_time("2027-01-16 10:00"))
    saturday_session = await create_session(starts_at=parse_kuwait_time("2027-01-16 20:00"))
    await create_session(starts_at=parse_kuwait_time("2027-01-22 20:00"))

    assert get_ids(await list_cards(guest_client, period="weekend")) == [saturday_session.id]


async def test_count_includes_each_matching_activity_once(
    guest_client, create_activity, create_session
):
    activity = await create_activity(category="art")
    await create_session(activity)
    await create_session(activity)
    await create_session()

    response = await guest_client.get("/activities/count", params={"category": "art"})

    assert read_json(response) == {"count": 1}


@pytest.mark.parametrize(("limit", "expected_count"), [(2, 2), (4, 3)])
async def test_count_stops_at_limit(guest_client, create_session, limit, expected_count):
    for _ in range(3):
        await create_session()

    response = await guest_client.get("/activities/count", params={"limit": limit})

    assert read_json(response) == {"count": expected_count}


async def test_pages_cover_simultaneous_sessions_once(guest_client, create_session):
    ids = sorted([(await create_session()).id for _ in range(4)])

    pages = await list_pages(guest_client, "/activities", limit=2)

    assert [get_ids(page) for page in pages] == [ids[:2], ids[2:]]


@pytest.mark.parametrize(
    "params",
    [
        {"category": "unknown"},
        {"areaIds": "sal\x00miya"},
        {"day": "2027-02-30"},
        {"maxPriceFils": -1},
        {"maxPriceFils": 2**63},
    ],
)
async def test_invalid_filter_is_refused(guest_client, params):
    response = await guest_client.get("/activities", params=params)

    assert get_refusal(response) == (422, "validation_failed")
