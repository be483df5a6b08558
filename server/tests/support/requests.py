"""Requests that many tests send, with valid defaults."""

import json
from collections import Counter
from uuid import UUID, uuid4

PHONE = "+96555123456"
PROFILE = {"name": "Noura", "gender": "female", "dob": "1995-02-01", "language": "en"}
IDEMPOTENCY_KEY = "repeated-idempotency-key"
JSON_HEADERS = {"Content-Type": "application/json"}


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def get_refusal(response):
    """Return the status and error code of response, or None if it is a success."""
    return None if response.is_success else (response.status_code, response.json()["code"])


def get_ids(items):
    return [UUID(item["id"]) for item in items]


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


async def list_pages(client, path, **params):
    """Follow nextCursor from the first page of path, and return the items of each page."""
    pages = [read_json(await client.get(path, params=params))]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(read_json(await client.get(path, params=params | {"cursor": cursor})))
    return [page["items"] for page in pages]


def build_incorrect_code(code):
    return "111111" if code == "000000" else "000000"


async def post_code_request(client, destination=PHONE, channel="phone", language="en"):
    body = {"channel": channel, "destination": destination, "language": language}
    return await client.post("/auth/code", json=body)


async def post_verification(client, code, destination=PHONE, channel="phone"):
    body = {"channel": channel, "destination": destination, "code": code}
    return await client.post("/auth/verify", json=body)


async def post_sign_up(client, sign_up_token, **profile_overrides):
    # json.dumps escapes a lone surrogate as JSON.stringify does; httpx's encoder raises on it.
    body = json.dumps({"signUpToken": sign_up_token, "profile": PROFILE | profile_overrides})
    return await client.post("/auth/sign-up", content=body, headers=JSON_HEADERS)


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


async def post_purchase(client, package, idempotency_key=None):
    body = {"packageId": str(package.id), "version": package.version}
    headers = build_idempotency_header(idempotency_key)
    return await client.post("/package-ownerships", json=body, headers=headers)


async def post_package_payment(client, ownership_id):
    body = {"packageOwnershipId": ownership_id, "method": "knet"}
    return await client.post("/payments", json=body, headers=build_idempotency_header())


async def post_package_booking(client, session, ownership, qty=1, total_fils=0):
    return await post_booking(
        client, session, qty, packageOwnershipId=ownership["id"], expectedTotalFils=total_fils
    )


async def post_cancellation(client, booking):
    return await client.post(f"/bookings/{booking['id']}/cancel")


async def post_deletion(client, refund_fils=0):
    return await client.post("/me/deletion", json={"expectedRefundFils": refund_fils})


async def fetch_quote(client, session, qty=1, **params):
    params |= {"sessionId": str(session.id), "qty": qty}
    return read_json(await client.get("/quote", params=params))


async def fetch_booking(client, booking_id):
    return read_json(await client.get(f"/bookings/{booking_id}"))


async def fetch_ownership(client, ownership_id):
    return read_json(await client.get(f"/package-ownerships/{ownership_id}"))


async def list_items(client, path, **params):
    return read_json(await client.get(path, params=params))["items"]
