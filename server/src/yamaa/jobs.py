"""Periodic jobs. Each is safe to run in several processes at once."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from yamaa.auth.jobs import delete_expired_credentials
from yamaa.bookings.jobs import expire_holds
from yamaa.check_ins.jobs import complete_sessions
from yamaa.checkout.jobs import process_refunds, reconcile_payments
from yamaa.dependencies import AppContext
from yamaa.notifications.jobs import send_notifications
from yamaa.notifications.pushes import send_pushes
from yamaa.reminders.jobs import send_reminders
from yamaa.tournaments.jobs import send_member_messages
from yamaa.waitlist.jobs import advance_waitlists

Job = Callable[[AppContext], Awaitable[None]]

# Longer than a run's claim period plus one gateway or sender call.
SHUTDOWN_TIMEOUT_SECONDS = 45

INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {
    reconcile_payments: 5,
    expire_holds: 5,
    advance_waitlists: 5,
    process_refunds: 5,
    send_notifications: 5,
    send_member_messages: 5,
    send_reminders: 5,
    send_pushes: 2,
    complete_sessions: 30,
    delete_expired_credentials: 3600,
}


@asynccontextmanager
async def run_scheduler(context: AppContext) -> AsyncIterator[None]:
    """Run the jobs until the block ends, and then wait for the runs that are in progress."""
    running_tasks: set[asyncio.Future[None]] = set()

    async def run_job(job: Job) -> None:
        task = asyncio.ensure_future(job(context))
        running_tasks.add(task)
        task.add_done_callback(running_tasks.discard)
        await task

    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, seconds in INTERVAL_SECONDS_BY_JOB.items():
        scheduler.add_job(run_job, "interval", seconds=seconds, args=[job], name=job.__name__)
    scheduler.start()
    try:
        yield
    finally:
        scheduler.pause()
        # A run that was submitted before the pause starts in the next iteration of the loop.
        await asyncio.sleep(0)
        if running_tasks:
            await asyncio.wait(running_tasks, timeout=SHUTDOWN_TIMEOUT_SECONDS)
        # This cancels the runs that remain.
        scheduler.shutdown()
