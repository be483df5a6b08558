"""A loopback TCP proxy whose connections a test can cut."""

import asyncio
from contextlib import asynccontextmanager, suppress


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(65536):
            writer.write(chunk)
    writer.close()


class TcpProxy:
    def __init__(self, target_host, target_port):
        self.is_available = True
        self._target = (target_host, target_port)
        self._writers = []

    @asynccontextmanager
    async def open_listener(self):
        """Yield the port on which the proxy listens."""
        async with await asyncio.start_server(self._forward_connection, "127.0.0.1", 0) as server:
            yield server.sockets[0].getsockname()[1]

    def cut_connections(self):
        """Reset the open connections, and each new one until is_available is set again."""
        self.is_available = False
        for writer in self._writers:
            writer.transport.abort()

    async def _forward_connection(self, client_reader, client_writer):
        if not self.is_available:
            client_writer.transport.abort()
            return
        self._writers.append(client_writer)
        target_reader, target_writer = await asyncio.open_connection(*self._target)
        await asyncio.gather(
            copy_stream(client_reader, target_writer), copy_stream(target_reader, client_writer)
        )
