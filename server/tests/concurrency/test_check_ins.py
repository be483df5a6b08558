import asyncio
from collections import Counter
from datetime import timedelta

from tests.support.check_ins import build_scan, submit_scan
from tests.support.requests import post_booking
from yamaa.models.notifications import Notification
from yamaa.models.scans import Scan
from yamaa.reminders.jobs import send_reminders


async def test_simultaneous_scans_admit_ticket_once(staff_client, open_booking, list_rows):
    await asyncio.gather(*(submit_scan(staff_client, build_scan(open_booking)) for _ in range(10)))

    outcomes = Counter(scan.outcome for scan in await list_rows(Scan))
    assert outcomes == {"checked_in": 1, "already_checked_in": 9}


async def test_simultaneous_repeats_of_one_id_store_one_scan(staff_client, open_booking, list_rows):
    scan = build_scan(open_booking)

    results = await asyncio.gather(*(submit_scan(staff_client, scan) for _ in range(10)))

    assert {result["outcome"] for result in results} == {"checked_in"}
    assert len(await list_rows(Scan)) == 1


async def test_two_workers_send_each_of_50_reminders_once(
    client, create_session, context, sender, list_rows
):
    for _ in range(5):
        session = await create_session(starts_in=timedelta(hours=1), capacity=10, price_fils=0)
        for _ in range(10):
            await post_booking(client, session)

    await asyncio.gather(send_reminders(context), send_reminders(context))

    assert len(sender.messages) == len(await list_rows(Notification)) == 50
