"""The WebSocket is served by a second app instance, so each update crosses PostgreSQL."""

import json

import pytest

from tests.support.check_ins import build_scan, post_scans
from tests.support.live import build_message, receive_message
from tests.support.requests import post_cancellation
from tests.support.staff_requests import put_role
from yamaa.notifications.pushes import send_pushes
from yamaa.reminders.jobs import send_reminders

UNAUTHENTICATED = {"type": "authentication", "isAuthenticated": False}


async def authenticate_socket(websocket, client):
    token = client.headers.get("Authorization", "").removeprefix("Bearer ")
    await websocket.send(json.dumps({"type": "authenticate", "token": token}))
    return await receive_message(websocket)


async def subscribe_to_roster(websocket, client, session):
    await authenticate_socket(websocket, client)
    await websocket.send(build_message([session.id], "subscribe_roster"))
    return await receive_message(websocket)


@pytest.fixture
def clients(guest_client, client, coach_client, other_coach_client, staff_client):
    return {
        "guest": guest_client,
        "participant": client,
        "coach": coach_client,
        "other_coach": other_coach_client,
        "staff": staff_client,
    }


@pytest.fixture
async def scan_and_receive(websocket, coach_client, staff_client, open_session, open_booking):
    """Subscribe as the coach. The function scans a ticket and returns the next new message."""
    initial_message = await subscribe_to_roster(websocket, coach_client, open_session)

    async def scan_ticket():
        await post_scans(staff_client, build_scan(open_booking))
        while (message := await receive_message(websocket)) == initial_message:
            pass
        return message

    return scan_ticket


async def test_revoked_token_does_not_authenticate(websocket, client):
    await client.post("/auth/sign-out")

    assert await authenticate_socket(websocket, client) == UNAUTHENTICATED


@pytest.mark.parametrize(
    ("caller", "expected_type"),
    [
        ("guest", "roster_denied"),
        ("participant", "roster_denied"),
        ("other_coach", "roster_denied"),
        ("coach", "roster"),
        ("staff", "roster"),
    ],
)
async def test_roster_subscription_needs_access(
    websocket, clients, open_session, caller, expected_type
):
    message = await subscribe_to_roster(websocket, clients[caller], open_session)

    assert message["type"] == expected_type


async def test_check_in_reaches_coach(scan_and_receive):
    [counts] = (await scan_and_receive())["sessions"]

    assert counts["checkedInCount"] == 2


async def test_demotion_ends_roster_subscription(scan_and_receive, staff_client, coach_user):
    await put_role(staff_client, coach_user, "participant")

    assert (await scan_and_receive())["type"] == "roster_denied"


async def test_sign_out_ends_roster_subscription(websocket, scan_and_receive, coach_client):
    await coach_client.post("/auth/sign-out")

    assert await scan_and_receive() == UNAUTHENTICATED
    assert (await receive_message(websocket))["type"] == "roster_denied"


async def test_pushed_reminder_identifies_booking_and_send_time(
    websocket, client, open_booking, context
):
    await authenticate_socket(websocket, client)

    await send_reminders(context)

    push = (await receive_message(websocket))["notification"]
    assert (push["bookingId"], push["sendAt"]) == (open_booking["id"], open_booking["reminderAt"])


@pytest.mark.usefixtures("open_booking")
async def test_push_of_other_user_is_not_delivered(
    websocket, staff_client, create_booking, context
):
    await authenticate_socket(websocket, staff_client)

    await send_reminders(context)
    await post_cancellation(staff_client, await create_booking(buyer=staff_client))
    await send_pushes(context)

    assert (await receive_message(websocket))["notification"]["kind"] == "booking_cancelled"


@pytest.mark.usefixtures("open_booking")
async def test_push_is_not_delivered_after_sign_out(websocket, client, context):
    await authenticate_socket(websocket, client)
    await client.post("/auth/sign-out")

    await send_reminders(context)

    assert await receive_message(websocket) == UNAUTHENTICATED
    # A push would have been queued before this reply.
    assert await authenticate_socket(websocket, client) == UNAUTHENTICATED
