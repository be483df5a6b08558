"""Jobs that call a gateway. Each commits its claim, calls, and records the result separately."""

from yamaa.checkout import settlement
from yamaa.dependencies import AppContext
from yamaa.payments import attempts, gateway_calls, refunds


async def reconcile_payments(context: AppContext) -> None:
    """Ask the gateway about attempts with no result, in case their webhook was lost."""
    clock = context.adapters.clock
    while True:
        async with context.create_db_session.begin() as db_session:
            payment = await attempts.claim_due_inquiry(db_session, clock.get_time())
            if payment is None:
                return
            if payment.page_url is None:
                # The process that created the attempt stopped before it stored the page.
                await attempts.record_page(db_session, payment.id, None, clock.get_time())
                continue

        outcome = await gateway_calls.request_payment_outcome(context.adapters, payment)
        async with context.create_db_session.begin() as db_session:
            await settlement.settle_payment(
                db_session, context.settings, payment, outcome, clock.get_time()
            )


async def process_refunds(context: AppContext) -> None:
    """Send queued refunds and poll submitted ones."""
    clock = context.adapters.clock
    methods = list(context.adapters.payment_gateways)
    while True:
        async with context.create_db_session.begin() as db_session:
            refund = await refunds.claim_due_refund(db_session, methods, clock.get_time())
        if refund is None:
            return

        if outcome := await gateway_calls.request_refund_outcome(context.adapters, refund):
            async with context.create_db_session.begin() as db_session:
                await settlement.settle_refund(db_session, refund, outcome, clock.get_time())
