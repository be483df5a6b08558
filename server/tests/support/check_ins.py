"""Scans, and a session whose check-in is open."""

import json
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.requests import JSON_HEADERS, read_json
from tests.support.times import START_TIME
from yamaa.models.users import Role


def build_scan(booking, admitted_at=None, **overrides):
    """Return a live scan of booking, or an offline one if admitted_at is given."""
    return {
        "id": str(uuid4()),
        "sessionId": booking["session"]["id"],
        "ticket": booking["ticket"]["qrPayload"],
        "scannedAt": (admitted_at or START_TIME).isoformat(),
        "admittedOffline": admitted_at is not None,
    } | overrides


async def post_scans(client, *scans):
    body = json.dumps({"scans": scans})
    return await client.post("/staff/scans", content=body, headers=JSON_HEADERS)


async def submit_scan(client, scan):
    [result] = read_json(await post_scans(client, scan))["results"]
    return result


async def fetch_roster(client, session):
    return read_json(await client.get(f"/staff/sessions/{session.id}/roster"))


@pytest.fixture
async def coach_user(create_user):
    return await create_user(name="Dalal", role=Role.COACH)


@pytest.fixture
async def coach_client(create_client, coach_user):
    return await create_client(coach_user)


@pytest.fixture
async def other_coach_client(create_client, create_user, create_coach):
    user = await create_user(role=Role.COACH)
    await create_coach(user_id=user.id)
    return await create_client(user)


@pytest.fixture
async def open_session(create_session, create_activity, create_coach, coach_user):
    """A women-only session of coach_user from 12:30 to 14:00. The time is 12:00."""
    coach = await create_coach(user_id=coach_user.id)
    activity = await create_activity(coach_id=coach.id, audience="women")
    return await create_session(activity, starts_in=timedelta(minutes=30))


@pytest.fixture
async def open_booking(create_booking, open_session):
    """Noura's two places in open_session."""
    return await create_booking(open_session, qty=2)
