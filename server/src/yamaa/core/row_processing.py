"""The loop with which a job works through the rows that are due."""

import asyncio
import logging
import time
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from typing import TypeVar

RowT = TypeVar("RowT")

MAX_CONCURRENT_ROWS = 4
# A job does not start again until its run has ended, so a run must end despite a slow backlog.
CLAIM_PERIOD_SECONDS = 10

logger = logging.getLogger(__name__)


@contextmanager
def isolate_row_failure() -> Iterator[None]:
    """Log an exception instead of raising it, so that the job continues with its other rows."""
    try:
        yield
    except Exception:
        logger.exception("Processing of a row failed")


async def process_due_rows(
    claim_row: Callable[[], Awaitable[RowT | None]], process_row: Callable[[RowT], Awaitable[None]]
) -> None:
    """Call process_row for each result of claim_row, which must commit its claim."""
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_ROWS)
    deadline = time.monotonic() + CLAIM_PERIOD_SECONDS

    async def process_and_release(row: RowT) -> None:
        with isolate_row_failure():
            await process_row(row)
        semaphore.release()

    async with asyncio.TaskGroup() as tasks:
        # An exception that left this block would cancel the calls that are in progress.
        with isolate_row_failure():
            while await semaphore.acquire() and time.monotonic() < deadline:
                row = await claim_row()
                if row is None:
                    break
                tasks.create_task(process_and_release(row))
