"""Servers on loopback ports."""

import asyncio
import socket
from contextlib import asynccontextmanager, contextmanager

import uvicorn


@contextmanager
def reserve_closed_port():
    """Yield a port that refuses connections and that no other process can take."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@asynccontextmanager
async def serve_app(build_app, **options):
    """Serve build_app(port) with Uvicorn on a free port, and yield the port."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
        server = uvicorn.Server(uvicorn.Config(build_app(port), log_config=None, **options))
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield port
        finally:
            server.should_exit = True
            await task
