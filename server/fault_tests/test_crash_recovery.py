import random

import pytest
from sqlalchemy import text

from fault_tests.faults import FaultInjector
from fault_tests.polling import iterate_attempts
from yamaa.models.bookings import Booking
from yamaa.models.payments import Refund

SKIP_INQUIRY_BACKOFF = text("""
    UPDATE payments SET next_inquiry_at = now() WHERE status = 'initiated'
""")
COUNT_PENDING_ROWS = text("""
    SELECT (SELECT count(*) FROM payments WHERE status = 'initiated')
         + (SELECT count(*) FROM refunds WHERE status = 'queued')
""")

# An outcome is: is the booking confirmed, the refund's status, the bank's count of refunds.
TICKET_OUTCOMES = {(True, None, 0)}
# An interrupted refund stays `unknown` for staff, whether or not it reached the bank.
REFUND_OUTCOMES = {(False, "succeeded", 1), (False, "unknown", 1), (False, "unknown", 0)}


async def drain_worker(context, worker):
    """Let worker settle each payment and send each refund, and then stop it."""
    async with context.create_db_session.begin() as db_session:
        await db_session.execute(SKIP_INQUIRY_BACKOFF)
    async for _ in iterate_attempts("payments and refunds to settle"):
        async with context.create_db_session() as db_session:
            if await db_session.scalar(COUNT_PENDING_ROWS) == 0:
                break
    worker.terminate()
    await worker.wait()


@pytest.fixture
def run_traffic_with_faults(deployment, traffic, bank, context, create_session, pytestconfig):
    """Inject each fault into two API processes and a worker, and return the purchases."""
    seed, round_count = pytestconfig.getoption("seed"), pytestconfig.getoption("rounds")
    generator = random.Random(seed)
    faults = FaultInjector(deployment, bank, context).list_faults() * round_count
    generator.shuffle(faults)

    async def run_traffic_with_faults():
        sessions = [await create_session(capacity=10_000) for _ in range(3 * round_count)]
        await deployment.start_worker()
        await deployment.start_api()
        await deployment.start_api()
        async with traffic.run_buyers(sessions, seed):
            for inject_fault in faults:
                await traffic.wait_for_purchases(generator.randint(12, 24))
                await inject_fault()
            await traffic.wait_for_purchases(12)
        await drain_worker(context, deployment.worker)
        return traffic.purchases

    return run_traffic_with_faults


async def test_faults_lose_no_booking_and_repeat_no_refund(
    run_traffic_with_faults, bank, list_rows, list_violations
):
    purchases = await run_traffic_with_faults()

    booking_statuses = {str(booking.id): booking.status for booking in await list_rows(Booking)}
    refund_statuses = {str(refund.payment_id): refund.status for refund in await list_rows(Refund)}
    assert await list_violations() == []
    assert booking_statuses.keys() == {purchase.booking_id for purchase in purchases}
    assert set(refund_statuses.values()) == {"succeeded", "unknown"}
    for purchase in purchases:
        assert (
            booking_statuses[purchase.booking_id] == "confirmed",
            refund_statuses.get(purchase.payment_id),
            bank.refund_counts_by_reference[purchase.reference],
        ) in (REFUND_OUTCOMES if purchase.expects_refund else TICKET_OUTCOMES), purchase
