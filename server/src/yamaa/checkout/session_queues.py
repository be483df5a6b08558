"""Limits one process's concurrent bookings of a session.

Without the limit, a rush on one session fills the connection pool's queue, and every other
request waits behind it.
"""

import asyncio
from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID
from weakref import WeakValueDictionary

from fastapi import Depends

from yamaa.checkout.schemas import BookingRequest
from yamaa.core.errors import ServiceUnavailableError

MAX_CONCURRENT_BOOKINGS = 4
# Shorter than the app's 15 s timeout, so that no hold is made for a buyer who has given up.
QUEUE_TIMEOUT_SECONDS = 14

semaphores_by_session: WeakValueDictionary[UUID, asyncio.Semaphore] = WeakValueDictionary()


async def queue_booking_request(body: BookingRequest) -> AsyncIterator[BookingRequest]:
    semaphore = semaphores_by_session.setdefault(
        body.session_id, asyncio.Semaphore(MAX_CONCURRENT_BOOKINGS)
    )
    try:
        async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError as error:
        raise ServiceUnavailableError(f"queue of session {body.session_id} timed out") from error
    try:
        yield body
    finally:
        semaphore.release()


# Declare it first in a route, so that a queued request holds no database connection.
QueuedBookingRequest = Annotated[BookingRequest, Depends(queue_booking_request, scope="function")]
