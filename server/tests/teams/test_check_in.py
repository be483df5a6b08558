import pytest

from tests.support.check_ins import build_scan, fetch_roster, submit_scan
from tests.support.requests import read_json
from tests.support.tournament_requests import get_names, post_leave, post_role


@pytest.fixture(autouse=True)
def open_check_in(team_booking, tournament, clock):
    clock.freeze_time(tournament.check_in_opens_at)


async def test_first_and_second_scan_list_members(staff_client, team_booking):
    first = await submit_scan(staff_client, build_scan(team_booking))
    second = await submit_scan(staff_client, build_scan(team_booking))

    assert (first["outcome"], second["outcome"]) == ("checked_in", "already_checked_in")
    assert get_names(first["booking"]["members"]) == ["Noura", "Fahad", "Bader"]
    assert second["booking"] == first["booking"]


async def test_roster_counts_checked_in_team(staff_client, tournament, team_booking):
    await submit_scan(staff_client, build_scan(team_booking))

    roster = await fetch_roster(staff_client, tournament)

    assert roster["session"]["tournament"] == {"confirmedTeams": 1, "checkedInTeams": 1}


async def test_check_in_counts_towards_member_progress(staff_client, member_client, team_booking):
    await submit_scan(staff_client, build_scan(team_booking))

    assert read_json(await member_client.get("/progress"))["sessionCount"] == 1


async def test_ticket_of_member_who_left_is_unknown(staff_client, member_client, team_booking):
    await post_leave(member_client, team_booking)

    assert (await submit_scan(staff_client, build_scan(team_booking)))["outcome"] == "unknown"


async def test_roster_flags_incomplete_team(staff_client, member_client, tournament, team_booking):
    await post_leave(member_client, team_booking)

    [entry] = (await fetch_roster(staff_client, tournament))["entries"]

    assert (get_names(entry["members"]), entry["missingMemberCount"]) == (["Noura", "Bader"], 1)


async def test_roster_flags_restricted_member(
    staff_client, member_client, tournament, tournament_activity, update_row
):
    await update_row(tournament_activity, audience="women")

    [entry] = (await fetch_roster(staff_client, tournament))["entries"]

    assert list(entry["memberRestrictions"]) == [entry["members"][1]["id"]]


async def test_roster_has_position_note(staff_client, create_client, tournament, pay_for_hold):
    player = await create_client(name="Dana")
    await pay_for_hold(await post_role(player, tournament, "player", positionNote="Keeper"), player)

    entry = (await fetch_roster(staff_client, tournament))["entries"][0]

    assert (entry["kind"], entry["positionNote"], entry["members"]) == ("player", "Keeper", [])
