from datetime import timedelta

import pytest

from dev.factories import build_terms
from tests.support.requests import list_items, post_cancellation
from tests.support.staff_requests import put_activity, put_session
from tests.support.tournament_requests import BADER, FAHAD, post_team
from yamaa.adapters.senders import DeliveryError
from yamaa.notifications.jobs import send_notifications
from yamaa.reminders.jobs import send_reminders
from yamaa.tournaments.jobs import send_member_messages


@pytest.fixture
def send_messages(context, sender):
    """Run the SMS jobs, and return the destinations of the new messages."""

    async def send_messages():
        sender.messages.clear()
        await send_member_messages(context)
        await send_notifications(context)
        return sorted(message.destination for message in sender.messages)

    return send_messages


async def test_unpaid_team_invites_nobody(client, tournament, send_messages):
    await post_team(client, tournament)

    assert await send_messages() == []


async def test_confirmed_team_invites_each_member_once(member_client, team_booking, send_messages):
    assert await send_messages() == [FAHAD["phone"], BADER["phone"]]
    assert await send_messages() == []


async def test_free_team_invites_members(client, create_tournament, send_messages):
    assert (await post_team(client, await create_tournament(team_fee_fils=0))).is_success

    assert await send_messages() == [FAHAD["phone"], BADER["phone"]]


async def test_failed_invitation_is_retried(team_booking, send_messages, sender, clock):
    sender.delivery_error = DeliveryError("gateway is down")
    await send_messages()
    sender.delivery_error = None
    clock.advance_time(timedelta(minutes=1))

    assert await send_messages() == [FAHAD["phone"], BADER["phone"]]


async def test_cancellation_reaches_every_member(
    client, user, member_client, team_booking, send_messages
):
    await send_messages()

    await post_cancellation(client, team_booking)

    assert await send_messages() == [user.phone, FAHAD["phone"], BADER["phone"]]


async def test_venue_change_reaches_every_member(
    staff_client, user, member_client, tournament_activity, team_booking, send_messages
):
    await send_messages()

    await put_activity(staff_client, tournament_activity, category="tournament", areaId="mishref")

    assert await send_messages() == [user.phone, FAHAD["phone"], BADER["phone"]]


@pytest.mark.parametrize(("minutes_before", "expected_count"), [(61, 0), (60, 1)])
async def test_member_is_reminded_once_at_own_lead_time(
    member_client, tournament, team_booking, clock, context, minutes_before, expected_count
):
    await member_client.patch("/me", json={"reminderLeadMin": 60})
    clock.freeze_time(tournament.starts_at - timedelta(minutes=minutes_before))

    await send_reminders(context)
    await send_reminders(context)

    kinds = [item["kind"] for item in await list_items(member_client, "/notifications")]
    assert kinds.count("reminder") == expected_count


async def test_member_is_reminded_again_after_move(
    staff_client, member_client, tournament, team_booking, clock, context
):
    clock.freeze_time(tournament.starts_at - timedelta(hours=1))
    await send_reminders(context)
    await put_session(staff_client, tournament, time="13:00", tournament=build_terms().model_dump())

    await send_reminders(context)

    kinds = [item["kind"] for item in await list_items(member_client, "/notifications")]
    assert sorted(kinds) == ["reminder", "reminder", "team_joined", "team_rescheduled"]
