"""HTTP clients that call the app in process, and the address of its WebSocket."""

import httpx
import pytest

from tests.support.servers import serve_app
from yamaa.app import create_app
from yamaa.auth.tokens import create_session_token
from yamaa.models.users import Role


def build_client(app, headers=None):
    transport = httpx.ASGITransport(app)
    return httpx.AsyncClient(transport=transport, base_url="http://127.0.0.1", headers=headers)


@pytest.fixture
def guest_client(app):
    return build_client(app)


@pytest.fixture
def create_client(app, context, clock, create_user):
    """Create a client that is signed in as user, or as a new user with user_overrides."""

    async def create_client(user=None, **user_overrides):
        user = user or await create_user(**user_overrides)
        async with context.create_db_session.begin() as db_session:
            token = create_session_token(
                db_session, context.settings.secret_key, user, clock.get_time()
            )
        return build_client(app, headers={"Authorization": f"Bearer {token}"})

    return create_client


@pytest.fixture
async def user(create_user):
    return await create_user()


@pytest.fixture
async def client(create_client, user):
    return await create_client(user)


@pytest.fixture
async def staff_user(create_user):
    return await create_user(name="Mishari", role=Role.STAFF)


@pytest.fixture
async def staff_client(create_client, staff_user):
    return await create_client(staff_user)


@pytest.fixture(scope="module")
async def live_url(settings, fakes):
    async with serve_app(lambda _: create_app(settings, fakes.build_adapters())) as port:
        yield f"ws://127.0.0.1:{port}/live"
