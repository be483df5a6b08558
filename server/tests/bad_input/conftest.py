"""Existing rows and valid field values, so that bad input reaches the code behind validation."""

import itertools

import pytest
from pydantic.alias_generators import to_camel

from dev.factories import build_terms
from tests.support.check_ins import build_scan
from tests.support.requests import (
    JSON_HEADERS,
    PHONE,
    PROFILE,
    build_idempotency_header,
    list_items,
    post_verification,
    read_json,
)
from tests.support.staff_requests import ACTIVITY, COACH, PACKAGE, SESSION
from tests.support.tournament_requests import SALEM, build_members, build_team, post_team
from tests.support.waitlist import post_entry
from yamaa.models.packages import Package

CONSTANT_VALUES = {
    **ACTIVITY,
    **COACH,
    **PACKAGE,
    **SESSION,
    **SALEM,
    "channel": "phone",
    "destination": PHONE,
    "language": "en",
    "profile": PROFILE,
    "pushToken": "0123456789abcdef0123456789abcdef",
    "qty": 1,
    "expectedTotalFils": 5000,
    "expectedRefundFils": 5000,
    "method": "knet",
    "tab": "upcoming",
    "target_type": "activity",
    "role": "coach",
    "version": 1,
    "wasRefunded": True,
    "repeat": {"weekdays": ["monday"], "until": "2027-01-20"},
    "firstDay": "2027-01-01",
    "lastDay": "2027-01-11",
}


@pytest.fixture
async def row_values(
    client,
    user,
    coach_user,
    create_coach,
    create_activity,
    create_session,
    create_booking,
    buy_package,
    get_row,
):
    coach = await create_coach(user_id=coach_user.id)
    activity = await create_activity(coach_id=coach.id)
    session = await create_session(activity)
    booking = await create_booking(session)
    [payment] = await list_items(client, "/payments")
    ids = {
        "user_id": user.id,
        "coach_id": coach.id,
        "activity_id": activity.id,
        "target_id": activity.id,
        "session_id": session.id,
        "booking_id": booking["id"],
        "payment_id": payment["id"],
        "ownership_id": (await buy_package())["id"],
        "package_id": (await get_row(Package)).id,
        "entry_id": read_json(await post_entry(client, await create_session(booked=8)))["id"],
    }
    # Path parameters are in snake_case and other fields in camelCase.
    values = {key: str(row_id) for name, row_id in ids.items() for key in (name, to_camel(name))}
    return values | {"scans": [build_scan(booking)], "ids": [booking["id"]]}


@pytest.fixture
async def valid_values(
    operation,
    row_values,
    client,
    pay_for_hold,
    create_hold,
    create_session,
    create_tournament,
    request_code,
    guest_client,
):
    """A valid value for each required field of operation."""
    values = row_values | CONSTANT_VALUES
    if "/team/" in operation.path:
        team_booking = await pay_for_hold(await post_team(client, await create_tournament()))
        member_id = team_booking["team"]["members"][1]["id"]
        return values | {"booking_id": team_booking["id"], "member_id": member_id}
    match operation.path:
        case "/auth/verify" | "/me/contact":
            values["code"] = await request_code()
        case "/auth/sign-up":
            response = await post_verification(guest_client, await request_code())
            values["signUpToken"] = read_json(response)["signUpToken"]
        case "/payments":
            values["bookingId"] = (await create_hold())["id"]
        case "/waitlist-entries":
            values["sessionId"] = str((await create_session(booked=8)).id)
        case "/teams/validate":
            values["sessionId"] = str((await create_tournament()).id)
            values["team"] = build_team(build_members(2))
        case "/staff/sessions":
            values["activityId"] = str((await create_tournament()).activity_id)
            values["tournament"] = build_terms().model_dump()
    return values


@pytest.fixture
def send_request(context, monkeypatch):
    """Send a request and roll back its writes, so that each request meets the same rows."""

    async def send_request(client, method, url, body):
        if method == "GET":
            return await client.get(url)
        session_options = context.create_db_session.kw
        async with session_options["bind"].connect() as connection:
            await connection.begin()
            with monkeypatch.context() as patch:
                patch.setitem(session_options, "bind", connection)
                patch.setitem(session_options, "join_transaction_mode", "create_savepoint")
                headers = JSON_HEADERS | build_idempotency_header()
                return await client.request(method, url, content=body, headers=headers)

    return send_request


@pytest.fixture
def list_server_errors(send_request, operation):
    """Send each (url, body) of requests as each of clients, and describe those that fail."""

    async def list_errors(clients, requests):
        errors = []
        for client, (url, body) in itertools.product(clients, requests):
            try:
                response = await send_request(client, operation.method, url, body)
                assert not response.is_server_error
            except Exception as error:
                errors.append(f"{error!r:.200} for {url:.200} {body:.600}")
        return errors

    return list_errors
