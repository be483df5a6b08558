import csv
import io

from tests.support.requests import read_json

MARKUP_TITLE = '<script>alert("x")</script>, it\'s; {name}\nEND:VEVENT'
TODAY = {"firstDay": "2027-01-11", "lastDay": "2027-01-11"}


async def create_roster_url(client, session):
    return read_json(await client.post(f"/staff/sessions/{session.id}/roster/export-link"))["url"]


async def create_payments_url(client):
    return read_json(await client.post("/staff/payments/export-link", json=TODAY))["url"]


async def create_calendar_url(client, booking):
    return read_json(await client.post(f"/bookings/{booking['id']}/calendar-link"))["url"]


def read_csv(response):
    assert response.is_success, response.text
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))
