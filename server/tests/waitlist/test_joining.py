from datetime import date

import pytest

from tests.support.check_ins import fetch_roster
from tests.support.requests import get_refusal, read_json
from tests.support.waitlist import get_queue_states, leave_waitlist, post_entry

pytestmark = pytest.mark.usefixtures("full_booking")


async def test_positions_follow_order_of_joining(create_waiting_client):
    clients = [await create_waiting_client() for _ in range(3)]

    assert await get_queue_states(*clients) == [1, 2, 3]


async def test_leaving_moves_later_entries_up(create_waiting_client):
    first, second = await create_waiting_client(), await create_waiting_client()

    await leave_waitlist(first)

    assert await get_queue_states(first, second) == [None, 1]


async def test_repeated_join_returns_same_entry(client, small_session):
    entry = read_json(await post_entry(client, small_session))

    assert read_json(await post_entry(client, small_session)) == entry


async def test_second_join_with_other_qty_is_refused(client, small_session):
    await post_entry(client, small_session)

    assert get_refusal(await post_entry(client, small_session, 2)) == (409, "already_waiting")


@pytest.mark.parametrize(
    ("qty", "expected"),
    [(1, (409, "places_available")), (2, None), (3, None), (4, (409, "qty_exceeds_capacity"))],
)
async def test_qty_is_above_spots_left_and_within_capacity(client, create_session, qty, expected):
    session = await create_session(capacity=3, booked=2)

    assert get_refusal(await post_entry(client, session, qty)) == expected


@pytest.mark.parametrize(
    ("rules", "expected"),
    [
        ({"audience": "men"}, (403, "audience_mismatch")),
        ({"age_min": 21}, (403, "age_restricted")),
        ({"published": False}, (409, "sales_closed")),
    ],
)
async def test_sale_rules_apply(create_client, create_activity, create_session, rules, expected):
    session = await create_session(await create_activity(**rules), booked=8)
    client = await create_client(dob=date(2009, 1, 1))

    assert get_refusal(await post_entry(client, session)) == expected


async def test_tournament_has_no_waitlist(client, create_tournament):
    response = await post_entry(client, await create_tournament())

    assert get_refusal(response) == (409, "waitlist_unavailable")


async def test_eleventh_entry_is_refused(client, create_session):
    responses = [await post_entry(client, await create_session(booked=8)) for _ in range(11)]

    assert list(map(get_refusal, responses[9:])) == [None, (409, "waitlist_limit_exceeded")]


@pytest.mark.parametrize(("qty", "expected"), [(2, None), (3, (409, "place_limit_exceeded"))])
async def test_place_limit_counts_bookings(client, create_session, create_booking, qty, expected):
    session = await create_session()
    await create_booking(session, qty=8)

    assert get_refusal(await post_entry(client, session, qty)) == expected


async def test_other_user_cannot_delete_entry(client, create_client, small_session):
    entry = read_json(await post_entry(client, small_session))

    response = await (await create_client()).delete(f"/waitlist-entries/{entry['id']}")

    assert get_refusal(response) == (404, "not_found")


async def test_activity_shows_own_entry(create_waiting_client, small_session):
    await create_waiting_client()
    second = await create_waiting_client()

    activity = read_json(await second.get(f"/activities/{small_session.activity_id}"))

    [option] = activity["sessions"]
    assert (option["waitlistCount"], option["waitlistEntry"]["position"]) == (2, 2)


async def test_roster_lists_queue(staff_client, create_waiting_client, small_session):
    await create_waiting_client(name="Sara")
    await create_waiting_client(name="Dana")

    entries = (await fetch_roster(staff_client, small_session))["waitlist"]

    assert [(row["position"], row["attendeeName"]) for row in entries] == [(1, "Sara"), (2, "Dana")]
