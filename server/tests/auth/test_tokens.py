from datetime import timedelta
from uuid import uuid4

import jwt
import pytest

from tests.support.requests import get_refusal
from yamaa.auth.jobs import delete_expired_credentials
from yamaa.models.auth import AuthSession, VerificationCode

UNAUTHENTICATED = (401, "unauthenticated")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/me"),
        ("PATCH", "/me"),
        ("POST", "/auth/sign-out"),
        ("GET", "/quote"),
        ("GET", "/bookings"),
        ("POST", "/bookings"),
        ("GET", "/bookings/{id}"),
        ("POST", "/bookings/{id}/release"),
        ("POST", "/payments"),
        ("GET", "/payments/{id}"),
    ],
)
async def test_personal_route_refuses_guest(guest_client, method, path):
    response = await guest_client.request(method, path.format(id=uuid4()))

    assert get_refusal(response) == UNAUTHENTICATED


async def get_account(client, token):
    return await client.get("/me", headers={"Authorization": f"Bearer {token}"})


async def test_malformed_token_is_refused(guest_client):
    assert get_refusal(await get_account(guest_client, "not-a-token")) == UNAUTHENTICATED


async def test_token_signed_with_another_key_is_refused(client, get_row):
    claims = {"aud": "session", "jti": str((await get_row(AuthSession)).id)}
    token = jwt.encode(claims, jwt.Key.load(uuid4().hex, "HS256"), "HS256")

    assert get_refusal(await get_account(client, token)) == UNAUTHENTICATED


async def test_sign_up_token_is_not_session_token(guest_client, sign_up_token):
    assert get_refusal(await get_account(guest_client, sign_up_token)) == UNAUTHENTICATED


@pytest.mark.parametrize(
    ("idle_time", "expected"),
    [(timedelta(days=30), None), (timedelta(days=30, seconds=1), UNAUTHENTICATED)],
)
async def test_unused_token_lasts_30_days(client, clock, idle_time, expected):
    clock.advance_time(idle_time)

    assert get_refusal(await client.get("/me")) == expected


async def test_use_renews_token(client, clock):
    clock.advance_time(timedelta(days=29))
    await client.get("/me")

    clock.advance_time(timedelta(days=30))

    assert (await client.get("/me")).status_code == 200


async def test_sign_out_revokes_token(client):
    await client.post("/auth/sign-out")

    assert get_refusal(await client.get("/me")) == UNAUTHENTICATED


async def test_sign_out_keeps_other_device_signed_in(client, create_client, user):
    other_device = await create_client(user)

    await client.post("/auth/sign-out")

    assert (await other_device.get("/me")).status_code == 200


@pytest.mark.parametrize(
    ("model", "age", "expected_row_count"),
    [
        (VerificationCode, timedelta(days=1), 1),
        (VerificationCode, timedelta(days=1, seconds=1), 0),
        (AuthSession, timedelta(days=30), 1),
        (AuthSession, timedelta(days=30, seconds=1), 0),
    ],
)
async def test_job_deletes_only_expired_credentials(
    create_client, request_code, context, clock, list_rows, model, age, expected_row_count
):
    await create_client()
    await request_code()
    clock.advance_time(age)

    await delete_expired_credentials(context)

    assert len(await list_rows(model)) == expected_row_count
