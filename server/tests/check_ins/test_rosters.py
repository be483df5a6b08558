import hashlib
from datetime import timedelta

import pytest

from tests.support.check_ins import fetch_roster
from tests.support.requests import get_ids, get_refusal, read_json
from tests.support.times import parse_kuwait_time


async def test_void_ticket_keeps_its_digest_and_code(staff_client, open_booking, open_session):
    ticket = open_booking["ticket"]
    await staff_client.post(f"/staff/bookings/{open_booking['id']}/cancel")

    [entry] = (await fetch_roster(staff_client, open_session))["entries"]

    assert (entry["status"], entry["ticketCode"]) == ("cancelled", ticket["code"])
    assert entry["payloadDigest"] == hashlib.sha256(ticket["qrPayload"].encode()).hexdigest()


async def test_roster_omits_holds(staff_client, open_session, create_hold):
    await create_hold(open_session)

    assert (await fetch_roster(staff_client, open_session))["entries"] == []


@pytest.mark.parametrize(
    ("start", "duration_min", "expected_count"),
    [
        ("2027-01-10 22:00", 90, 0),
        ("2027-01-10 22:00", 900, 1),
        ("2027-01-11 00:00", 90, 1),
        ("2027-01-12 05:59", 90, 1),
        ("2027-01-12 06:00", 90, 0),
    ],
)
async def test_rosters_of_today_extend_overnight(
    staff_client, create_session, start, duration_min, expected_count
):
    await create_session(starts_at=parse_kuwait_time(start), duration_min=duration_min)

    assert len(read_json(await staff_client.get("/staff/rosters"))) == expected_count


@pytest.mark.usefixtures("open_booking")
async def test_rosters_of_today_have_fixed_query_count(
    staff_client, create_session, create_booking, count_queries
):
    initial_count = await count_queries(staff_client, "/staff/rosters")
    await create_booking(await create_session(starts_in=timedelta(hours=2)))

    assert await count_queries(staff_client, "/staff/rosters") == initial_count


async def test_coach_roster_has_names_and_state_only(coach_client, open_session, open_booking):
    roster = read_json(await coach_client.get(f"/coach/sessions/{open_session.id}/roster"))

    assert roster["entries"] == [
        {
            "bookingId": open_booking["id"],
            "attendeeName": "Noura",
            "kind": "session",
            "teamName": None,
            "members": [],
            "personCount": 2,
            "qty": 2,
            "status": "confirmed",
            "checkedInAt": None,
        }
    ]


async def test_coach_cannot_read_roster_of_other_coach(other_coach_client, open_session):
    response = await other_coach_client.get(f"/coach/sessions/{open_session.id}/roster")

    assert get_refusal(response) == (404, "not_found")


async def test_coach_lists_only_own_sessions(coach_client, other_coach_client, open_session):
    assert get_ids(read_json(await coach_client.get("/coach/sessions"))) == [open_session.id]
    assert read_json(await other_coach_client.get("/coach/sessions")) == []


async def test_coach_gets_own_profile(coach_client, other_coach_client, coach_user, create_coach):
    coach = await create_coach(user_id=coach_user.id)

    assert read_json(await coach_client.get("/coach/profile"))["id"] == str(coach.id)


async def test_unlinked_coach_has_no_profile(coach_client, other_coach_client):
    assert read_json(await coach_client.get("/coach/profile")) is None
