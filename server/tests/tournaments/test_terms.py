import pytest

from dev.factories import build_terms
from tests.support.requests import fetch_booking, get_refusal, read_json
from tests.support.staff_requests import post_sessions, put_activity, put_session
from tests.support.tournament_requests import build_members, post_role, post_team
from yamaa.models.audit import AuditEntry


async def put_terms(client, session, **terms):
    return await put_session(client, session, tournament=build_terms().model_dump() | terms)


async def test_session_is_created_with_terms(staff_client, tournament_activity):
    terms = build_terms().model_dump()

    [session] = read_json(
        await post_sessions(staff_client, tournament_activity.id, tournament=terms)
    )

    assert terms.items() <= session["tournament"].items()
    assert (session["priceFils"], session["capacity"]) == (1500, 8)


@pytest.mark.parametrize(
    ("category", "terms"), [("tournament", None), ("sports", build_terms().model_dump())]
)
async def test_terms_must_match_category(staff_client, create_activity, category, terms):
    activity = await create_activity(category=category)

    response = await post_sessions(staff_client, activity.id, tournament=terms)

    assert response.json()["fields"] == ["tournament"]


async def test_update_cannot_remove_terms(staff_client, tournament):
    assert (await put_session(staff_client, tournament)).json()["fields"] == ["tournament"]


async def test_category_is_fixed_once_tournament_has_sessions(
    staff_client, tournament_activity, tournament
):
    assert get_refusal(await put_activity(staff_client, tournament_activity)) == (
        409,
        "category_locked",
    )


async def test_stale_terms_edit_is_a_conflict(staff_client, tournament):
    await put_terms(staff_client, tournament, maxTeams=6)

    assert get_refusal(await put_terms(staff_client, tournament, maxTeams=8)) == (
        409,
        "edit_conflict",
    )


async def test_fee_change_is_audited(staff_client, tournament, get_row):
    await put_terms(staff_client, tournament, teamFeeFils=45_000)

    assert (await get_row(AuditEntry, action="fee_changed")).details["newFeeFils"] == 45_000


@pytest.mark.parametrize(
    ("field", "limit", "refused_value"),
    [("maxTeams", 2, 1), ("maxSupporters", 3, 2), ("teamMax", 4, 3), ("teamMin", 4, 5)],
)
async def test_edit_cannot_invalidate_bookings(
    client, staff_client, create_client, tournament, field, limit, refused_value
):
    await post_team(await create_client(), tournament, build_members(3, team_index=0))
    await post_team(await create_client(), tournament, build_members(3, team_index=1))
    await post_role(client, tournament, "supporter", 3)

    refusal = (await put_terms(staff_client, tournament, **{field: refused_value})).json()

    assert (refusal["fields"], refusal["params"]["limit"]) == ([f"tournament.{field}"], limit)
    assert (await put_terms(staff_client, tournament, **{field: limit})).is_success


async def test_audience_change_cannot_exclude_member(
    staff_client, member_client, tournament_activity, team_booking
):
    response = await put_activity(
        staff_client, tournament_activity, category="tournament", audience="women"
    )

    assert get_refusal(response) == (409, "booker_excluded")


async def test_tournament_with_abandoned_hold_can_be_deleted(client, staff_client, tournament):
    hold = read_json(await post_team(client, tournament))
    await client.post(f"/bookings/{hold['id']}/release")

    assert (await staff_client.delete(f"/staff/sessions/{tournament.id}")).status_code == 204


async def test_session_cancellation_refunds_team(
    client, staff_client, tournament, team_booking, list_violations
):
    read_json(await staff_client.post(f"/staff/sessions/{tournament.id}/cancel"))

    assert (await fetch_booking(client, team_booking["id"]))["refund"]["status"] == "queued"
    assert await list_violations() == []
