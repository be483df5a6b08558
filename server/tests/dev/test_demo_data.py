from collections import Counter
from datetime import datetime, timedelta

import pytest

from dev.demo.content import build_demo_id
from dev.demo.logins import DALAL, NOURA, YOUSEF
from dev.demo.seed import seed_demo_data
from tests.support.dumps import dump_rows
from tests.support.requests import read_json
from yamaa.core.kuwait_time import get_kuwait_date
from yamaa.models.catalog import ActivitySession
from yamaa.models.users import User


@pytest.fixture(autouse=True)
async def demo_data(context):
    await seed_demo_data(context)


async def test_second_seeding_changes_nothing(context):
    initial_rows = await dump_rows(context)

    await seed_demo_data(context)

    assert await dump_rows(context) == initial_rows


async def test_later_seeding_only_adds_rows(context, clock):
    initial_rows = await dump_rows(context)
    clock.advance_time(timedelta(days=10))

    await seed_demo_data(context)

    assert await dump_rows(context) > initial_rows


async def test_later_seeding_fills_each_day_of_next_four_weeks(context, clock, list_rows):
    clock.advance_time(timedelta(days=10))

    await seed_demo_data(context)

    today = get_kuwait_date(clock.get_time())
    sessions = await list_rows(ActivitySession)
    session_counts = Counter(get_kuwait_date(session.starts_at) for session in sessions)
    assert min(session_counts[today + timedelta(days=offset)] for offset in range(1, 28)) >= 3


async def test_demo_data_is_consistent(list_violations):
    assert await list_violations() == []


async def test_noura_has_used_one_credit(create_client, get_row):
    client = await create_client(await get_row(User, phone=NOURA.phone))

    [ownership] = read_json(await client.get("/package-ownerships"))["items"]

    assert (ownership["nameEn"], ownership["creditsLeft"]) == ("Sports 5-pack", 4)


async def test_one_refund_needs_attention(staff_client):
    schedule = read_json(await staff_client.get("/staff/schedule?day=2027-01-11"))

    assert schedule["attentionCount"] == 1


async def test_only_second_padel_session_is_full(guest_client):
    activity_id = build_demo_id("activity", "padel-social-night")

    sessions = read_json(await guest_client.get(f"/activities/{activity_id}"))["sessions"]

    assert [session for session in sessions if session["spotsLeft"] == 0] == [sessions[1]]


@pytest.mark.parametrize(
    ("login", "expected_counts"),
    [
        (NOURA, {"upcoming": 4, "past": 29, "cancelled": 2}),
        (YOUSEF, {"upcoming": 0, "past": 0, "cancelled": 0}),
    ],
)
async def test_login_has_its_bookings(create_client, get_row, login, expected_counts):
    client = await create_client(await get_row(User, phone=login.phone))

    counts = {
        tab: len(
            read_json(await client.get("/bookings", params={"tab": tab, "limit": 100}))["items"]
        )
        for tab in expected_counts
    }

    assert counts == expected_counts


async def test_noura_has_six_months_of_progress(create_client, get_row):
    client = await create_client(await get_row(User, phone=NOURA.phone))

    progress = read_json(await client.get("/progress"))

    assert all(month["sessionCount"] for month in progress["months"])
    assert progress["streakWeeks"] >= 5


@pytest.mark.parametrize("restart_delay", [timedelta(), timedelta(hours=11, minutes=50)])
async def test_dalal_has_session_open_for_noura_after_each_start(
    context, clock, create_client, get_row, restart_delay
):
    clock.advance_time(restart_delay)
    await seed_demo_data(context)
    client = await create_client(await get_row(User, phone=DALAL.phone))

    sessions = read_json(await client.get("/coach/sessions"))
    session = [session for session in sessions if session["checkedInCount"]][-1]
    entries = read_json(await client.get(f"/coach/sessions/{session['id']}/roster"))["entries"]

    assert datetime.fromisoformat(session["checkInOpensAt"]) <= clock.get_time()
    assert clock.get_time() < datetime.fromisoformat(session["startsAt"])
    assert {entry["attendeeName"]: entry["status"] for entry in entries}["Noura"] == "confirmed"


@pytest.mark.parametrize("restart_delay", [timedelta(), timedelta(days=20)])
async def test_three_tournaments_are_upcoming_after_each_start(
    context, clock, guest_client, restart_delay
):
    clock.advance_time(restart_delay)
    await seed_demo_data(context)

    cards = read_json(await guest_client.get("/activities?category=tournament"))["items"]

    assert sorted(card["tournament"]["team"]["spotsLeft"] for card in cards) == [1, 3, 8]


async def test_noura_is_second_on_two_waitlists(create_client, get_row):
    client = await create_client(await get_row(User, phone=NOURA.phone))

    entries = read_json(await client.get("/waitlist-entries"))

    assert [entry["position"] for entry in entries] == [2, 2]


@pytest.fixture
async def sales_report(staff_client):
    period = {"firstDay": "2026-12-13", "lastDay": "2027-01-11"}
    return read_json(await staff_client.get("/staff/reports/sales", params=period))


async def test_each_of_last_30_days_has_sales(sales_report):
    assert all(day["grossFils"] for day in sales_report["byDay"])


async def test_sales_use_both_payment_methods(sales_report):
    assert [row["method"] for row in sales_report["byMethod"]] == ["knet", "card"]


async def test_minority_of_past_places_are_no_shows(sales_report):
    assert 0 < sales_report["attendance"]["noShowRate"] < 0.25
