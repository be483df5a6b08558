from collections.abc import Callable
from datetime import datetime

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

SERVER_TIME_HEADER = "Server-Time"


class DefaultHeadersMiddleware:
    """Adds two headers to each response that has no ETag, and so is not meant for a cache.

    `no-store` keeps personal data out of the phone's HTTP cache, which outlives a sign-out. The
    server's time makes countdowns independent of the phone's clock.
    """

    def __init__(self, app: ASGIApp, get_time: Callable[[], datetime]) -> None:
        self._app = app
        self._get_time = get_time

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                self._add_headers(MutableHeaders(scope=message))
            await send(message)

        await self._app(scope, receive, send_with_headers)

    def _add_headers(self, headers: MutableHeaders) -> None:
        if "ETag" not in headers:
            headers.setdefault("Cache-Control", "no-store")
            headers.append(SERVER_TIME_HEADER, self._get_time().isoformat(timespec="milliseconds"))
