"""Production entry of the worker: `yamaa worker`."""

import asyncio
import logging.config
import signal

from yamaa.adapters import Adapters
from yamaa.core.logs import LOGGING_CONFIG
from yamaa.core.settings import Settings, load_settings
from yamaa.jobs import run_scheduler
from yamaa.production import ProductionSettings, create_production_adapters
from yamaa.runtime import open_app_context

logger = logging.getLogger(__name__)


async def run_jobs_until_signal(settings: Settings, adapters: Adapters) -> None:
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)

    async with open_app_context(settings, adapters) as context, run_scheduler(context):
        logger.info("Worker started")
        await stop_requested.wait()
        logger.info("Worker is stopping")


def run_worker() -> None:
    settings, adapters = load_settings(ProductionSettings), create_production_adapters()
    logging.config.dictConfig(LOGGING_CONFIG)
    asyncio.run(run_jobs_until_signal(settings, adapters))
