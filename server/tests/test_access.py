"""Who may call each route of the production app. A new route needs an entry here."""

import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts
from starlette.routing import Mount, WebSocketRoute
from websockets import connect

from yamaa.models.users import Role

PUBLIC_WEBSOCKET_ROUTE = "WEBSOCKET /live"
PUBLIC_ROUTES = [
    "GET /health",
    "GET /health/ready",
    "GET /openapi.json",
    "GET /media/{path}",
    "POST /auth/code",
    "POST /auth/verify",
    "POST /auth/sign-up",
    "GET /activities",
    "GET /activities/count",
    "GET /activities/{activity_id}",
    "GET /areas",
    "GET /app-settings",
    "GET /delete-account",
    "POST /delete-account",
    "GET /share/activities/{activity_id}",
    "GET /share/covers/{path}",
    # These check the token of a signed link; see tests/downloads.
    "GET /downloads/bookings/{booking_id}.ics",
    "GET /downloads/rosters/{session_id}.csv",
    "GET /downloads/payments/{first_day}/{last_day}.csv",
    "GET /search-index",
    "GET /coaches",
    "GET /coaches/{coach_id}",
    "GET /packages",
    "GET /packages/{package_id}/quote",
    "GET /payments/return",
    "POST /payments/return",
    "POST /payments/webhooks/{method}",
]
SIGNED_IN_ROUTES = [
    "POST /auth/sign-out",
    "GET /me",
    "PATCH /me",
    "PUT /me/push-token",
    "GET /notifications",
    "GET /notifications/unread-count",
    "POST /notifications/read",
    "GET /progress",
    "PUT /me/contact",
    "GET /me/deletion",
    "POST /me/deletion",
    "POST /teams/validate",
    "POST /bookings/{booking_id}/team/members",
    "PUT /bookings/{booking_id}/team/members/{member_id}",
    "DELETE /bookings/{booking_id}/team/members/{member_id}",
    "POST /bookings/{booking_id}/team/leave",
    "GET /quote",
    "GET /bookings",
    "POST /bookings",
    "GET /bookings/{booking_id}",
    "POST /bookings/{booking_id}/release",
    "POST /bookings/{booking_id}/cancel",
    "POST /bookings/{booking_id}/calendar-link",
    "GET /waitlist-entries",
    "POST /waitlist-entries",
    "DELETE /waitlist-entries/{entry_id}",
    "GET /package-ownerships",
    "POST /package-ownerships",
    "GET /package-ownerships/{ownership_id}",
    "GET /package-ownerships/{ownership_id}/credit-entries",
    "GET /payments",
    "POST /payments",
    "GET /payments/{payment_id}",
    "GET /favourites",
    "GET /favourites/ids",
    "PUT /favourites/{target_type}/{target_id}",
    "DELETE /favourites/{target_type}/{target_id}",
]
COACH_ROUTES = [
    "GET /coach/profile",
    "GET /coach/sessions",
    "GET /coach/sessions/{session_id}/roster",
]
STAFF_ROUTES = [
    "GET /staff/activities",
    "POST /staff/activities",
    "GET /staff/activities/{activity_id}",
    "PUT /staff/activities/{activity_id}",
    "DELETE /staff/activities/{activity_id}",
    "POST /staff/activities/{activity_id}/publish",
    "POST /staff/activities/{activity_id}/unpublish",
    "GET /staff/activities/{activity_id}/sessions",
    "POST /staff/sessions",
    "POST /staff/sessions/preview",
    "GET /staff/sessions/{session_id}",
    "PUT /staff/sessions/{session_id}",
    "DELETE /staff/sessions/{session_id}",
    "GET /staff/sessions/{session_id}/cancellation-preview",
    "POST /staff/sessions/{session_id}/cancel",
    "GET /staff/schedule",
    "GET /staff/rosters",
    "GET /staff/sessions/{session_id}/roster",
    "POST /staff/scans",
    "DELETE /staff/bookings/{booking_id}/check-in",
    "GET /staff/packages",
    "POST /staff/packages",
    "GET /staff/packages/{package_id}",
    "PUT /staff/packages/{package_id}",
    "GET /staff/bookings",
    "GET /staff/bookings/{booking_id}",
    "POST /staff/bookings/{booking_id}/cancel",
    "GET /staff/payments",
    "GET /staff/payments/{payment_id}",
    "POST /payments/{payment_id}/refund",
    "POST /staff/payments/{payment_id}/refund/retry",
    "POST /staff/payments/{payment_id}/refund/resolve",
    "POST /staff/payments/{payment_id}/recheck",
    "POST /staff/payments/{payment_id}/verify",
    "POST /staff/payments/{payment_id}/void",
    "POST /staff/coaches",
    "GET /staff/coaches/{coach_id}",
    "PUT /staff/coaches/{coach_id}",
    "POST /staff/images",
    "GET /staff/reports/sales",
    "GET /staff/audit-entries",
    "POST /staff/payments/export-link",
    "POST /staff/sessions/{session_id}/roster/export-link",
    "GET /staff/users",
    "PUT /staff/users/{user_id}/role",
]
HTTP_ROUTES = PUBLIC_ROUTES + SIGNED_IN_ROUTES + COACH_ROUTES + STAFF_ROUTES


def describe_route(route):
    if isinstance(route.original_route, WebSocketRoute):
        return [f"WEBSOCKET {route.path}"]
    if isinstance(route.original_route, Mount):
        return [f"GET {route.path_format}"]
    return [f"{method} {route.path}" for method in route.methods]


async def call_route(client, route):
    """Return the status of a request without a body. Access is checked before validation."""
    method, path = route.split()
    return (await client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))).status_code


@pytest.fixture
def get_denials(guest_client, create_client):
    """Call route as a guest and as each role, and return the 401 and 403 statuses by caller."""

    async def call_as_each_caller(route):
        clients = {"guest": guest_client} | {role: await create_client(role=role) for role in Role}
        statuses = {caller: await call_route(client, route) for caller, client in clients.items()}
        assert max(statuses.values()) < 500
        return {caller: status for caller, status in statuses.items() if status in (401, 403)}

    return call_as_each_caller


def test_every_route_has_declared_access(running_app):
    routes = [
        name for route in iter_route_contexts(running_app.routes) for name in describe_route(route)
    ]

    assert sorted(routes) == sorted([*HTTP_ROUTES, PUBLIC_WEBSOCKET_ROUTE])


@pytest.mark.parametrize("route", PUBLIC_ROUTES)
async def test_public_route_admits_everyone(get_denials, route):
    assert await get_denials(route) == {}


@pytest.mark.parametrize("route", SIGNED_IN_ROUTES)
async def test_signed_in_route_refuses_only_guest(get_denials, route):
    assert await get_denials(route) == {"guest": 401}


@pytest.mark.parametrize("route", COACH_ROUTES)
async def test_coach_route_admits_coach_and_staff(get_denials, route):
    assert await get_denials(route) == {"guest": 401, "participant": 403}


@pytest.mark.parametrize("route", STAFF_ROUTES)
async def test_staff_route_admits_only_staff(get_denials, route):
    assert await get_denials(route) == {"guest": 401, "participant": 403, "coach": 403}


@pytest.mark.parametrize("role", [None, *Role])
async def test_websocket_admits_everyone(live_url, create_client, role):
    headers = {}
    if role:
        headers["Authorization"] = (await create_client(role=role)).headers["Authorization"]

    async with connect(live_url, additional_headers=headers, proxy=None) as websocket:
        assert websocket.response.status_code == 101
