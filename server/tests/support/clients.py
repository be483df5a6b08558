"""HTTP clients that call the app in process."""

import httpx
import pytest

from yamaa.auth.tokens import create_session_token


def build_client(app, headers=None):
    transport = httpx.ASGITransport(app)
    return httpx.AsyncClient(transport=transport, base_url="http://127.0.0.1", headers=headers)


@pytest.fixture
def guest_client(app):
    return build_client(app)


@pytest.fixture
def create_client(app, context, clock, create_user):
    """Create a client that is signed in as user, or as a new user with user_overrides."""

    async def create(user=None, **user_overrides):
        user = user or await create_user(**user_overrides)
        async with context.create_db_session.begin() as db_session:
            token = create_session_token(
                db_session, context.settings.secret_key, user, clock.get_time()
            )
        return build_client(app, headers={"Authorization": f"Bearer {token}"})

    return create


@pytest.fixture
async def user(create_user):
    return await create_user()


@pytest.fixture
async def client(create_client, user):
    return await create_client(user)
