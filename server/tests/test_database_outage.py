import asyncio

import pytest
from sqlalchemy import make_url

from tests.support.clients import build_client
from tests.support.requests import count_statuses
from tests.support.tcp_proxy import TcpProxy
from yamaa.app import create_app
from yamaa.core.database import POOL_SIZE

REQUEST_COUNT = 2 * POOL_SIZE


@pytest.fixture
def proxy(database_url):
    url = make_url(database_url)
    return TcpProxy(url.host or "localhost", url.port or 5432)


@pytest.fixture
async def outage_client(proxy, settings, fakes):
    """A client of an app that has used its database and then lost it."""
    async with proxy.open_listener() as port:
        url = make_url(settings.database_url).set(host="127.0.0.1", port=port)
        overrides = {"database_url": url.render_as_string(hide_password=False)}
        app = create_app(settings.model_copy(update=overrides), fakes.build_adapters())
        async with app.router.lifespan_context(app):
            client = build_client(app)
            (await client.get("/health/ready")).raise_for_status()
            proxy.cut_connections()
            yield client


async def send_concurrent_requests(client):
    return await asyncio.gather(*(client.get("/activities") for _ in range(REQUEST_COUNT)))


@pytest.mark.parametrize(("path", "expected_status"), [("/health", 204), ("/health/ready", 503)])
async def test_process_is_live_but_not_ready(outage_client, path, expected_status):
    assert (await outage_client.get(path)).status_code == expected_status


async def test_more_requests_than_connections_all_return_503(outage_client):
    responses = await send_concurrent_requests(outage_client)

    assert count_statuses(responses) == {503: REQUEST_COUNT}


async def test_first_request_after_outage_succeeds(outage_client, proxy):
    await send_concurrent_requests(outage_client)

    proxy.is_available = True

    assert (await outage_client.get("/activities")).status_code == 200
