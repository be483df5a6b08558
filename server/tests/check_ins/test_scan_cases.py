import json
from datetime import datetime, timedelta

import pytest

from dev.settings import SERVER_DIRECTORY
from tests.support.check_ins import build_scan, submit_scan
from tests.support.requests import fetch_booking
from yamaa.models.bookings import Booking

TABLE = json.loads((SERVER_DIRECTORY.parent / "test-data" / "scan-cases.json").read_bytes())
CASES = [TABLE["defaults"] | case for case in TABLE["cases"]]


def get_time(offset_seconds):
    return datetime.fromisoformat(TABLE["startsAt"]) + timedelta(seconds=offset_seconds)


@pytest.fixture
async def scan(case, client, create_session, create_booking, get_row, update_row):
    sessions = {
        name: await create_session(starts_at=get_time(0), duration_min=TABLE["durationMin"])
        for name in ("same", "other")
    }
    await create_booking(sessions[case["ticketSession"]])
    row = await get_row(Booking)
    await update_row(row, ticket_code=TABLE["ticketCode"])
    booking = await fetch_booking(client, row.id)
    checked_in_at = (
        get_time(TABLE["checkedInAtSeconds"]) if case["status"] == "checked_in" else None
    )
    await update_row(row, status=case["status"], checked_in_at=checked_in_at)

    payload = booking["ticket"]["qrPayload"]
    altered_payload = payload[:-1] + ("B" if payload.endswith("A") else "A")
    ticket = case["input"].format(payload=payload, alteredPayload=altered_payload)
    return build_scan(booking, ticket=ticket, sessionId=str(sessions["same"].id))


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
async def test_scan_has_outcome_of_shared_case(staff_client, clock, scan, case):
    clock.freeze_time(get_time(case["scannedAtSeconds"]))

    assert (await submit_scan(staff_client, scan))["outcome"] == case["outcome"]
