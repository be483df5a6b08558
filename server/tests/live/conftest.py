import pytest
from websockets import connect


@pytest.fixture
async def websocket(live_url):
    async with connect(live_url, proxy=None) as connection:
        yield connection
