"""Production entry of the worker: `python -m yamaa.worker`."""

import asyncio
import logging
import signal

from yamaa.core.settings import Settings
from yamaa.jobs import run_scheduler
from yamaa.production import create_production_adapters
from yamaa.runtime import open_app_context


async def run_worker() -> None:
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)

    async with open_app_context(Settings(), create_production_adapters()) as context:
        with run_scheduler(context):
            await stop_requested.wait()


if __name__ == "__main__":
    logging.basicConfig()
    asyncio.run(run_worker())
