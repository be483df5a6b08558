from collections.abc import Callable
from datetime import datetime

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

SERVER_TIME_HEADER = "Server-Time"


class DefaultHeadersMiddleware:
    """Adds the server's time to each response, so countdowns do not rely on the phone's clock."""

    def __init__(self, app: ASGIApp, get_time: Callable[[], datetime]) -> None:
        self._app = app
        self._get_time = get_time

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_time(message: Message) -> None:
            if message["type"] == "http.response.start":
                server_time = self._get_time().isoformat(timespec="milliseconds")
                MutableHeaders(scope=message).append(SERVER_TIME_HEADER, server_time)
            await send(message)

        await self._app(scope, receive, send_with_time)
