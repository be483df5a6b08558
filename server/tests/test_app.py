import json

import pytest

from tests.support.clients import build_client
from tests.support.requests import JSON_HEADERS, PHONE, PROFILE, get_refusal
from tests.support.servers import reserve_closed_port
from yamaa.app import create_app

KILOBYTE = 1024


async def test_health_check_succeeds(guest_client):
    assert (await guest_client.get("/health")).is_success


@pytest.mark.parametrize("path", ["/health", "/me"])
async def test_response_has_server_time(guest_client, path):
    response = await guest_client.get(path)

    assert response.headers["Server-Time"] == "2027-01-11T09:00:00.000+00:00"


async def test_cacheable_response_has_no_server_time(guest_client):
    response = await guest_client.get("/search-index")

    assert "Server-Time" not in response.headers


async def test_personal_data_is_not_cacheable(client):
    assert (await client.get("/me")).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(256 * KILOBYTE, 200), (256 * KILOBYTE + 1, 413)]
)
async def test_body_is_limited_to_256_kb(client, byte_count, expected_status):
    body = json.dumps({"language": "ar"}).ljust(byte_count)

    response = await client.patch("/me", content=body, headers=JSON_HEADERS)

    assert response.status_code == expected_status


@pytest.mark.parametrize("path", ["/auth/code", "/payments/webhooks/knet"])
async def test_oversized_stream_is_refused_before_it_ends(guest_client, path):
    unread_chunks = [b" " * KILOBYTE] * 1000

    async def stream_chunks():
        while unread_chunks:
            yield unread_chunks.pop()

    response = await guest_client.post(path, content=stream_chunks(), headers=JSON_HEADERS)

    assert response.status_code == 413
    assert len(unread_chunks) == 1000 - 257


@pytest.mark.parametrize("body", ["", '{"channel": ', "[]"])
async def test_malformed_body_is_refused_without_field_names(guest_client, body):
    response = await guest_client.post("/auth/code", content=body, headers=JSON_HEADERS)

    assert get_refusal(response) == (422, "validation_failed")
    assert response.json()["fields"] == []


async def test_database_outage_returns_503(settings, fakes):
    with reserve_closed_port() as port:
        database_url = f"postgresql://127.0.0.1:{port}/yamaa"
        app = create_app(
            settings.model_copy(update={"database_url": database_url}), fakes.build_adapters()
        )
        async with app.router.lifespan_context(app):
            response = await build_client(app).get("/activities")

    assert get_refusal(response) == (503, "service_unavailable")


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/code", {"channel": "email", "destination": "\ud83d", "language": "en"}),
        ("/auth/verify", {"channel": "phone", "destination": PHONE, "code": "\ud83d"}),
        ("/auth/sign-up", {"signUpToken": "\ud83d", "profile": PROFILE}),
    ],
)
async def test_lone_surrogate_is_field_error(guest_client, path, body):
    response = await guest_client.post(path, content=json.dumps(body), headers=JSON_HEADERS)

    assert get_refusal(response) == (422, "validation_failed")
