"""Staff requests with valid defaults. SESSION equals the default of the create_session fixture."""

from tests.support.requests import build_idempotency_header

ACTIVITY = {
    "titleEn": "Padel social night",
    "titleAr": "أمسية بادل",
    "descEn": "",
    "descAr": "",
    "category": "sports",
    "sport": "padel",
    "audience": "all",
    "ageMin": None,
    "coachId": None,
    "featured": False,
    "areaId": "salmiya",
    "venueNameEn": "",
    "venueNameAr": "",
    "venueAddressEn": "",
    "venueAddressAr": "",
    "lat": None,
    "lng": None,
    "images": [],
}
COACH = {
    "nameEn": "Coach Dalal",
    "nameAr": "المدربة دلال",
    "bioEn": "",
    "bioAr": "",
    "specialties": ["padel"],
    "photo": None,
}
PACKAGE = {
    "nameEn": "Sports 5-pack",
    "nameAr": "باقة الرياضة 5 حصص",
    "type": "credits",
    "credits": 5,
    "discountPct": None,
    "validDays": 30,
    "priceFils": 20_000,
    "categories": ["sports"],
    "onSale": True,
}
SESSION = {
    "day": "2027-01-14",
    "time": "12:00",
    "durationMin": 90,
    "capacity": 8,
    "priceFils": 5000,
}


async def post_activity(client, idempotency_key=None, **overrides):
    headers = build_idempotency_header(idempotency_key)
    return await client.post("/staff/activities", json=ACTIVITY | overrides, headers=headers)


async def put_activity(client, activity, **overrides):
    return await client.put(
        f"/staff/activities/{activity.id}", json=ACTIVITY | {"version": 1} | overrides
    )


async def post_coach(client, idempotency_key=None, **overrides):
    headers = build_idempotency_header(idempotency_key)
    return await client.post("/staff/coaches", json=COACH | overrides, headers=headers)


async def put_coach(client, coach, **overrides):
    return await client.put(f"/staff/coaches/{coach.id}", json=COACH | {"version": 1} | overrides)


async def post_sessions(client, activity_id, idempotency_key=None, **overrides):
    body = SESSION | {"activityId": str(activity_id)} | overrides
    return await client.post(
        "/staff/sessions", json=body, headers=build_idempotency_header(idempotency_key)
    )


async def put_session(client, session, **overrides):
    return await client.put(
        f"/staff/sessions/{session.id}", json=SESSION | {"version": 1} | overrides
    )


async def put_role(client, user, role, coach=None):
    body = {"role": role, "coachId": str(coach.id) if coach else None}
    return await client.put(f"/staff/users/{user.id}/role", json=body)


async def post_package(client, idempotency_key=None, **overrides):
    headers = build_idempotency_header(idempotency_key)
    return await client.post("/staff/packages", json=PACKAGE | overrides, headers=headers)


async def put_package(client, package_id, **overrides):
    body = PACKAGE | {"version": 1} | overrides
    return await client.put(f"/staff/packages/{package_id}", json=body)


async def post_payment_action(client, payment_id, action, **body):
    return await client.post(f"/staff/payments/{payment_id}/{action}", json=body)
