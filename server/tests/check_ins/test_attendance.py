from datetime import timedelta

import pytest

from tests.support.check_ins import build_scan, fetch_roster, submit_scan
from tests.support.requests import fetch_booking, list_items, read_json
from tests.support.staff_requests import put_session
from tests.support.times import START_TIME
from yamaa.check_ins.jobs import complete_sessions
from yamaa.models.audit import AuditEntry


def build_path(booking):
    return f"/staff/bookings/{booking['id']}/check-in"


@pytest.fixture
async def checked_in_booking(staff_client, open_booking):
    await submit_scan(staff_client, build_scan(open_booking))
    return open_booking


@pytest.mark.parametrize("admitted_at", [None, START_TIME], ids=["live", "offline"])
async def test_repeated_manual_check_in_is_audited_once(
    staff_client, staff_user, open_booking, get_row, admitted_at
):
    for _ in range(2):
        await submit_scan(staff_client, build_scan(open_booking, admitted_at, isManual=True))

    assert (await get_row(AuditEntry, action="checked_in_manually")).actor_id == staff_user.id


@pytest.mark.usefixtures("checked_in_booking")
async def test_camera_scan_is_not_audited(list_rows):
    assert await list_rows(AuditEntry) == []


async def test_repeated_undo_is_audited_once(staff_client, staff_user, checked_in_booking, get_row):
    for _ in range(2):
        read_json(await staff_client.delete(build_path(checked_in_booking)))

    assert (await get_row(AuditEntry, action="check_in_undone")).actor_id == staff_user.id


async def test_ticket_is_valid_again_after_undo(staff_client, checked_in_booking):
    await staff_client.delete(build_path(checked_in_booking))

    result = await submit_scan(staff_client, build_scan(checked_in_booking))

    assert result["outcome"] == "checked_in"


async def test_undo_after_completion_gives_no_show(
    staff_client, checked_in_booking, clock, context
):
    clock.advance_time(timedelta(days=1))
    await complete_sessions(context)

    roster = read_json(await staff_client.delete(build_path(checked_in_booking)))

    assert (roster["entries"][0]["status"], roster["session"]["checkedInCount"]) == ("no_show", 0)


@pytest.mark.usefixtures("checked_in_booking")
async def test_day_schedule_counts_checked_in_places(staff_client):
    [session] = read_json(await staff_client.get("/staff/schedule?day=2027-01-11"))["sessions"]

    assert session["checkedInCount"] == 2


async def test_cancellation_removes_check_in_from_count(
    staff_client, checked_in_booking, open_session
):
    read_json(await staff_client.post(f"/staff/bookings/{checked_in_booking['id']}/cancel"))

    assert (await fetch_roster(staff_client, open_session))["session"]["checkedInCount"] == 0


@pytest.mark.parametrize(
    ("day", "expected_status"), [("2027-01-11", "checked_in"), ("2027-01-12", "confirmed")]
)
async def test_only_move_to_later_day_undoes_check_in(
    client, staff_client, checked_in_booking, open_session, day, expected_status
):
    read_json(await put_session(staff_client, open_session, day=day, time="14:00"))

    assert (await fetch_booking(client, checked_in_booking["id"]))["status"] == expected_status


@pytest.mark.usefixtures("open_booking")
@pytest.mark.parametrize(
    ("seconds_after_end", "expected"),
    [(0, ("scheduled", "confirmed")), (1, ("completed", "no_show"))],
)
async def test_session_completes_after_its_end(
    staff_client, open_session, clock, context, seconds_after_end, expected
):
    clock.freeze_time(open_session.ends_at + timedelta(seconds=seconds_after_end))

    await complete_sessions(context)

    roster = await fetch_roster(staff_client, open_session)
    assert (roster["session"]["status"], roster["entries"][0]["status"]) == expected


@pytest.mark.usefixtures("checked_in_booking")
async def test_past_tab_shows_attendance(client, create_booking, open_session, clock, context):
    await create_booking(open_session)
    clock.advance_time(timedelta(days=1))

    await complete_sessions(context)

    bookings = await list_items(client, "/bookings", tab="past")
    assert {booking["status"] for booking in bookings} == {"checked_in", "no_show"}


async def test_cancelled_session_is_not_completed(staff_client, open_session, clock, context):
    await staff_client.post(f"/staff/sessions/{open_session.id}/cancel")
    clock.advance_time(timedelta(days=1))

    await complete_sessions(context)

    assert (await fetch_roster(staff_client, open_session))["session"]["status"] == "cancelled"
