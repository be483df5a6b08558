"""Requests that many tests send, with valid defaults."""

from uuid import uuid4


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def get_refusal(response):
    return response.status_code, response.json()["code"]


def build_idempotency_header(idempotency_key=None):
    return {"Idempotency-Key": idempotency_key or str(uuid4())}


async def post_booking(client, session, qty=1, idempotency_key=None, **overrides):
    body = {"sessionId": str(session.id), "qty": qty, "expectedTotalFils": session.price_fils * qty}
    headers = build_idempotency_header(idempotency_key)
    return await client.post("/bookings", json=body | overrides, headers=headers)


async def post_payment(client, booking_id, method="knet", idempotency_key=None):
    body = {"bookingId": booking_id, "method": method}
    headers = build_idempotency_header(idempotency_key)
    return await client.post("/payments", json=body, headers=headers)


async def post_webhook(client, webhook):
    return await client.post(webhook.url, content=webhook.content, headers=webhook.headers)
