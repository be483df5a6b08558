"""Periodic jobs. Each is safe to run in several processes at once."""

from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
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


@contextmanager
def run_scheduler(context: AppContext) -> Iterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval_seconds in INTERVAL_SECONDS_BY_JOB.items():
        scheduler.add_job(job, "interval", seconds=interval_seconds, args=[context])
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
