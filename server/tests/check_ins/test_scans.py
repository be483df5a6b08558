from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.check_ins import build_scan, fetch_roster, post_scans, submit_scan
from tests.support.requests import fetch_booking, get_refusal, read_json
from tests.support.times import START_TIME, parse_kuwait_time
from yamaa.check_ins.jobs import complete_sessions


async def list_conflicts(client, session):
    conflicts = (await fetch_roster(client, session))["conflicts"]
    return [(conflict["conflictReason"], conflict["scannedAt"]) for conflict in conflicts]


async def test_result_has_name_party_size_and_audience(staff_client, open_booking):
    booking = (await submit_scan(staff_client, build_scan(open_booking)))["booking"]

    assert (booking["attendeeName"], booking["qty"], booking["audience"]) == ("Noura", 2, "women")


async def test_response_counts_whole_party(staff_client, open_booking, open_session):
    response = read_json(await post_scans(staff_client, build_scan(open_booking)))

    assert response["sessions"] == [
        {"id": str(open_session.id), "booked": 2, "checkedInCount": 2, "tournament": None}
    ]


async def test_second_scan_has_time_of_first(staff_client, open_booking, clock):
    await submit_scan(staff_client, build_scan(open_booking))
    clock.advance_time(timedelta(minutes=5))

    result = await submit_scan(staff_client, build_scan(open_booking))

    assert result["outcome"] == "already_checked_in"
    assert result["checkedInAt"] == "2027-01-11T09:00:00Z"


async def test_refused_live_scan_is_not_conflict(staff_client, open_booking, open_session):
    await post_scans(staff_client, build_scan(open_booking), build_scan(open_booking))

    assert await list_conflicts(staff_client, open_session) == []


async def test_wrong_session_result_names_session_of_ticket(
    staff_client, open_session, create_booking
):
    booking = await create_booking()

    result = await submit_scan(staff_client, build_scan(booking, sessionId=str(open_session.id)))

    assert result["booking"]["session"]["id"] == booking["session"]["id"]


async def test_repeated_id_returns_first_result(staff_client, open_booking, clock):
    scan = build_scan(open_booking)
    first_result = await submit_scan(staff_client, scan)
    clock.advance_time(timedelta(days=1))

    assert await submit_scan(staff_client, scan) == first_result


async def test_live_scan_ignores_claimed_time(staff_client, open_booking, clock):
    clock.advance_time(timedelta(hours=3))

    result = await submit_scan(
        staff_client, build_scan(open_booking, scannedAt=START_TIME.isoformat())
    )

    assert result["outcome"] == "ended"


async def test_future_scan_time_is_clamped(staff_client, open_booking):
    result = await submit_scan(
        staff_client, build_scan(open_booking, START_TIME + timedelta(days=1))
    )

    assert result["checkedInAt"] == "2027-01-11T09:00:00Z"


async def test_offline_scan_checks_no_show_in(client, staff_client, open_booking, clock, context):
    clock.advance_time(timedelta(days=1))
    await complete_sessions(context)

    await submit_scan(staff_client, build_scan(open_booking, START_TIME))

    assert (await fetch_booking(client, open_booking["id"]))["status"] == "checked_in"


@pytest.mark.parametrize("times", [("11:40", "11:45"), ("11:45", "11:40")])
async def test_earliest_offline_scan_wins(client, staff_client, open_booking, open_session, times):
    for time in times:
        admitted_at = parse_kuwait_time(f"2027-01-11 {time}")
        await submit_scan(staff_client, build_scan(open_booking, admitted_at))

    booking = await fetch_booking(client, open_booking["id"])
    conflicts = await list_conflicts(staff_client, open_session)
    assert booking["checkedInAt"] == "2027-01-11T08:40:00Z"
    assert conflicts == [("already_checked_in", "2027-01-11T08:45:00Z")]
    assert read_json(await client.get("/progress"))["sessionCount"] == 1


async def test_void_ticket_admitted_offline_is_conflict(staff_client, open_booking, open_session):
    await staff_client.post(f"/staff/bookings/{open_booking['id']}/cancel")

    await submit_scan(staff_client, build_scan(open_booking, START_TIME))

    [conflict] = (await fetch_roster(staff_client, open_session))["conflicts"]
    assert (conflict["conflictReason"], conflict["staffName"]) == ("cancelled", "Mishari")


@pytest.mark.parametrize(("scan_index", "expected_conflict_count"), [(0, 0), (1, 1)])
async def test_live_scan_admitted_after_timeout_is_conflict_only_if_refused(
    staff_client, open_booking, open_session, scan_index, expected_conflict_count
):
    scans = [build_scan(open_booking), build_scan(open_booking)]
    await post_scans(staff_client, *scans)

    await submit_scan(staff_client, scans[scan_index] | {"admittedOffline": True})

    assert len(await list_conflicts(staff_client, open_session)) == expected_conflict_count


@pytest.mark.parametrize(
    "overrides",
    [
        {"sessionId": str(uuid4())},
        {"sessionId": "session-1"},
        {"ticket": "\x00\ud83d"},
        {"ticket": "x" * 5000},
        {"scannedAt": None},
        {"scannedAt": "0001-01-01T00:00:00+03:00"},
    ],
)
async def test_invalid_scan_does_not_block_upload(staff_client, open_booking, overrides):
    scans = [
        build_scan(open_booking, START_TIME, **overrides),
        build_scan(open_booking, START_TIME),
    ]

    results = read_json(await post_scans(staff_client, *scans))["results"]

    assert [result["outcome"] for result in results] == ["unknown", "checked_in"]


@pytest.mark.parametrize(
    ("scan_count", "expected"), [(500, None), (501, (422, "validation_failed"))]
)
async def test_upload_is_limited_to_500_scans(staff_client, open_booking, scan_count, expected):
    scans = [build_scan(open_booking, START_TIME) for _ in range(scan_count)]

    assert get_refusal(await post_scans(staff_client, *scans)) == expected
